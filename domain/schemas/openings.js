import { z } from 'zod';

import { financedAmount } from '../contracts.js';
import { amount, note, positiveAmount, uuid } from './fields.js';
import { contractTermsSchema } from './sales.js';

export const openingDebtSchema = z.object({ customerId: uuid, amount: positiveAmount, note });

export const openingContractSchema = contractTermsSchema
  .extend({ customerId: uuid, total: positiveAmount, paid: amount, note })
  .refine(terms => financedAmount(terms) > 0, {
    path: ['downPayment'],
    message: 'must be less than the total',
    params: { reason: 'downPaymentTooLarge' },
    abort: true,
  })
  .refine(terms => terms.paid <= financedAmount(terms), {
    path: ['paid'],
    message: 'is more than the total less the down payment',
  });
