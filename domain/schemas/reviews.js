import { z } from 'zod';

import { MAX_SALE_LINES } from '../limits.js';
import { code, countedQty, listOf, note, positiveAmount, rate, uuid } from './fields.js';

const MAX_SWAPS = 20;

const realSerial = z.object({
  line: z.int().min(0),
  serialId: uuid.nullish(),
  code: code.nullish(),
});

const shelfCount = z.object({ productId: uuid, qty: countedQty });

const accountSwap = z.object({ fromId: uuid, toId: uuid });

/**
 * `serials` completes a flagged sale and `counts` sets its goods' stock. `accounts` books a held one's
 * tenders and change to other accounts. The other fields replace those of a held command.
 */
const correction = z.object({
  serials: listOf(realSerial, 0, MAX_SALE_LINES).optional(),
  counts: listOf(shelfCount, 0, MAX_SALE_LINES).optional(),
  accounts: listOf(accountSwap, 0, MAX_SWAPS).optional(),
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
  nothingChangedHands: z.boolean().nullish(),
  shown: code.nullish(),
  allowOverdraft: z.boolean().nullish(),
});
