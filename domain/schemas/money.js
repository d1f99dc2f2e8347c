import { z } from 'zod';

import { instant, listOf, note, optionalText, positiveAmount, rate, uuid } from './fields.js';

export const paymentKind = z.enum(['contract', 'debt', 'supplier']);

export const MAX_SEEN_PAYMENTS = 50;

/** What a payment's maker knew: all that the server had `until` then, and these payments too. */
const seenPayments = z.object({
  until: instant,
  paymentIds: listOf(uuid, 0, MAX_SEEN_PAYMENTS).optional(),
});

export const paymentSchema = z.object({
  kind: paymentKind,
  refId: uuid,
  amount: positiveAmount,
  accountId: uuid,
  rate: rate.nullish(),
  note,
  location: optionalText(200),
  seen: seenPayments.nullish(),
  replaces: uuid.nullish(),
  allowOverdraft: z.boolean().nullish(),
});

export const cashOpSchema = z
  .object({
    type: z.enum(['income', 'expense', 'transfer']),
    accountId: uuid,
    toAccountId: uuid.nullish(),
    amount: positiveAmount,
    rate: rate.nullish(),
    category: optionalText(100),
    note,
    replaces: uuid.nullish(),
    allowOverdraft: z.boolean().nullish(),
  })
  .refine(({ type, category }) => type === 'transfer' || category, {
    path: ['category'],
    message: 'is required',
    params: { reason: 'required' },
  })
  .refine(({ type, toAccountId }) => type !== 'transfer' || toAccountId, {
    path: ['toAccountId'],
    message: 'is required',
    params: { reason: 'required' },
  })
  .refine(({ type, accountId, toAccountId }) => type !== 'transfer' || toAccountId !== accountId, {
    path: ['toAccountId'],
    message: 'must differ from the account that pays',
    params: { reason: 'sameAccount' },
  });
