import { z } from 'zod';

import { MAX_MONTHS, MAX_SALE_LINES, MAX_TENDERS } from '../limits.js';
import {
  amount,
  calendarDate,
  code,
  currency,
  listOf,
  qty,
  rate,
  reason,
  requiredText,
  uuid,
} from './fields.js';
import { exchangeSchema } from './returns.js';

export const payType = z.enum(['cash', 'credit', 'installment']);

const tender = z.object({ accountId: uuid, amount });

const saleLine = z
  .object({
    productId: uuid,
    serialId: uuid.nullish(),
    serialCode: code.nullish(),
    qty,
    price: amount.nullish(),
    total: amount.nullish(),
  })
  .refine(line => typeof (line.total ?? line.price) === 'number', {
    path: ['price'],
    message: 'is required, unless the line has a total',
  });

export const contractTermsSchema = z.object({
  id: uuid.nullish(),
  downPayment: amount,
  months: z.int().min(1).max(MAX_MONTHS),
  startDate: calendarDate,
});

export const saleSchema = z.object({
  reference: requiredText(40).nullish(),
  warehouseId: uuid,
  currency,
  rate: rate.nullish(),
  payType,
  accountId: uuid.nullish(),
  tenders: listOf(tender, 0, MAX_TENDERS).nullish(),
  change: tender.nullish(),
  customerId: uuid.nullish(),
  lines: listOf(saleLine, 1, MAX_SALE_LINES),
  contract: contractTermsSchema.nullish(),
  exchange: exchangeSchema.nullish(),
  allowBelowMin: z.boolean().nullish(),
  allowOverdraft: z.boolean().nullish(),
  approvalId: uuid.nullish(),
});

/** `accountId` hands back what the customer had already repaid of a credit. */
export const voidSchema = z.object({
  reason,
  accountId: uuid.nullish(),
  nothingChangedHands: z.boolean().nullish(),
  shown: code.nullish(),
});
