import { EVERYONE, OWNER } from '../../domain/roles.js';
import { rateSchema, receiptWordsSchema } from '../../domain/schemas/setup.js';
import { command, lookup } from '../commands/defineRoute.js';
import { changeReceiptWords, readCompany } from './companies.js';
import { setRate } from './rates.js';

export const COMPANY_ROUTES = [
  lookup('GET /company', {
    summary: 'Read the company and its USD rate',
    roles: EVERYONE,
    run: ({ tables }) => readCompany(tables),
  }),
  command('PATCH /company', {
    summary: "Change the header or footer of the company's receipts",
    roles: OWNER,
    schema: receiptWordsSchema,
    run: changeReceiptWords,
  }),
  command('PUT /company/rate', {
    summary: "Set the USD rate, in so'm a dollar",
    roles: OWNER,
    schema: rateSchema,
    run: setRate,
  }),
];
