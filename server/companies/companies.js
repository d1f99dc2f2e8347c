import { fromRateColumn } from '../storage/columns.js';

export const toCompany = ({ id, name, rate, rateDate }) => ({
  id,
  name,
  usdRate: fromRateColumn(rate),
  rateDate,
});

export const readCompany = async tables => toCompany(await tables.find('companies', {}));

/** Whether this server has a company yet. */
export const hasCompany = async ({ db }) =>
  Boolean(await db.selectFrom('companies').select('tenant').limit(1).executeTakeFirst());
