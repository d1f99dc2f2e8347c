import { withoutLaterEdits } from '../restore/laterEdits.js';
import { fromRateColumn } from '../storage/columns.js';

export const toCompany = ({ id, name, rate, rateDate, receiptHeader, receiptFooter }) => ({
  id,
  name,
  usdRate: fromRateColumn(rate),
  rateDate,
  receiptHeader,
  receiptFooter,
});

export const readCompany = async tables => toCompany(await tables.find('companies', {}));

/** Changes the words at the top or bottom of the company's receipts. */
export const changeReceiptWords = async (context, { receiptHeader, receiptFooter }) => {
  const { tables, company } = context;
  const words = await withoutLaterEdits(context, company, { receiptHeader, receiptFooter });
  const changes = Object.entries(words).filter(([, text]) => text !== undefined);
  if (changes.length > 0) await tables.update('companies', {}, Object.fromEntries(changes));
  context.touch('company', company.id);
  return readCompany(tables);
};

/** Whether this server has a company yet. */
export const hasCompany = async ({ db }) =>
  Boolean(await db.selectFrom('companies').select('tenant').limit(1).executeTakeFirst());
