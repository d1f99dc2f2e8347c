import { z } from 'zod';

import { MAX_SALE_LINES } from '../limits.js';
import { code, listOf, note, positiveAmount, rate, uuid } from './fields.js';

const realSerial = z.object({
  line: z.int().min(0),
  serialId: uuid.nullish(),
  code: code.nullish(),
});

/** `serials` completes a flagged sale. The other fields replace those of a held command. */
const correction = z.object({
  serials: listOf(realSerial, 0, MAX_SALE_LINES).optional(),
  amount: positiveAmount.optional(),
  rate: rate.optional(),
  refId: uuid.optional(),
  accountId: uuid.optional(),
  toAccountId: uuid.optional(),
  warehouseId: uuid.optional(),
  customerId: uuid.optional(),
  allowOverdraft: z.boolean().nullish(),
});

export const resolutionSchema = z.object({
  action: z.enum(['confirm', 'reject']),
  note,
  correction: correction.nullish(),
  allowOverdraft: z.boolean().nullish(),
});
