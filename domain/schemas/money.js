import { z } from 'zod';

import { note, optionalText, positiveAmount, rate, uuid } from './fields.js';

export const paymentKind = z.enum(['contract', 'debt', 'supplier']);

export const paymentSchema = z.object({
  kind: paymentKind,
  refId: uuid,
  amount: positiveAmount,
  accountId: uuid,
  rate: rate.nullish(),
  note,
  location: optionalText(200),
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
