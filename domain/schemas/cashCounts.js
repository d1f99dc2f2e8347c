import { z } from 'zod';

import { MAX_SUMMARY_DAYS, earliestSummaryStart } from '../cashSummary.js';
import { amount, instant, note, positiveAmount, rate, uuid } from './fields.js';

export const cashCountSchema = z
  .object({
    accountId: uuid,
    counted: amount,
    handOver: z
      .object({ toAccountId: uuid, amount: positiveAmount, rate: rate.nullish() })
      .nullish(),
    note,
  })
  .refine(({ counted, handOver }) => !handOver || handOver.amount <= counted, {
    path: ['handOver'],
    message: 'is more than was counted',
  })
  .refine(({ accountId, handOver }) => handOver?.toAccountId !== accountId, {
    path: ['handOver'],
    message: 'must go to another account',
    params: { reason: 'sameAccount' },
  });

export const cashTotalsSchema = z
  .object({ from: instant, before: instant })
  .refine(({ from, before }) => Date.parse(from) >= earliestSummaryStart(Date.parse(before)), {
    path: ['from'],
    message: `must be within ${MAX_SUMMARY_DAYS} days of the end`,
  });
