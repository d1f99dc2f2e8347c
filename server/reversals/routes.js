import { OWNER } from '../../domain/roles.js';
import { reversalSchema } from '../../domain/schemas/reversals.js';
import { command, lookup } from '../commands/defineRoute.js';
import { previewBatchReversal, reverseBatch } from './reverseBatch.js';
import {
  previewCashOpReversal,
  previewPaymentReversal,
  reverseCashOp,
  reversePayment,
} from './reverseMoney.js';

const routesFor = (path, what, preview, reverse, againWith) => [
  lookup(`GET ${path}/:id/reverse-preview`, {
    summary: `See what reversing ${what} would change`,
    roles: OWNER,
    run: preview,
  }),
  command(`POST ${path}/:id/reverse`, {
    summary: `Reverse ${what}, on any day`,
    roles: OWNER,
    schema: reversalSchema,
    run: reverse,
    againWith,
  }),
];

const withFirstPrices = ({ reversal }) => ({ firstPrices: reversal.prices });

export const REVERSAL_ROUTES = [
  ...routesFor('/payments', 'a payment', previewPaymentReversal, reversePayment),
  ...routesFor('/cash-ops', 'an income, expense or transfer', previewCashOpReversal, reverseCashOp),
  ...routesFor('/batches', 'a goods receipt', previewBatchReversal, reverseBatch, withFirstPrices),
];
