import { z } from 'zod';

import { MAX_SALE_LINES } from '../limits.js';
import { amount, listOf, qty, rate, reason, uuid } from './fields.js';

const returnLine = z.object({
  line: z.int().min(0).max(MAX_SALE_LINES),
  qty,
  restock: z.boolean().nullish(),
});

/** `amount` is what the screen showed as paid out of the account, in that account's currency. */
const whatComesBack = z.object({
  saleId: uuid,
  lines: listOf(returnLine, 1, MAX_SALE_LINES),
  reason,
  accountId: uuid.nullish(),
  amount: amount.nullish(),
  approvalId: uuid.nullish(),
});

export const returnSchema = whatComesBack.extend({
  warehouseId: uuid.nullish(),
  rate: rate.nullish(),
  allowOverdraft: z.boolean().nullish(),
});

/** The return that a sale is exchanged for. `towards` is what the screen showed it to pay of that sale. */
export const exchangeSchema = whatComesBack.extend({
  id: uuid.nullish(),
  towards: amount.nullish(),
});
