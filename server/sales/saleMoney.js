import { saleConverts } from '../../domain/saleRules.js';
import { settleSale } from '../../domain/settlement.js';
import { checkRate, rateChanged, rateInForce } from '../companies/rates.js';
import { referTo } from '../records/referTo.js';

const referToAccounts = async (context, { accountId, tenders, change }) => {
  const accounts = new Map();
  for (const entry of [{ accountId }, ...(tenders ?? []), change]) {
    const id = entry?.accountId;
    if (id && !accounts.has(id)) {
      accounts.set(id, await referTo(context, 'account', id, { field: 'accountId' }));
    }
  }
  return accounts;
};

/**
 * Works out a sale's totals and where its money goes. A sale that converts must have been made at
 * the rate in force; a live one that does not takes the company's, whatever it sent.
 */
export const settleMoney = async (context, body, products) => {
  const accounts = await referToAccounts(context, body);
  const settleAt = rate => ({
    rate,
    accounts,
    ...settleSale({ ...body, rate }, id => accounts.get(id).currency),
  });

  const inForce = await rateInForce(context);
  const hasDollars =
    body.currency === 'USD' || [...accounts.values()].some(({ currency }) => currency === 'USD');
  if (hasDollars && !inForce && !context.queued) throw rateChanged(null);

  const asSent = settleAt(body.rate ?? inForce);
  if (saleConverts(body.currency, products, asSent)) {
    if (!body.rate || body.rate !== inForce) await checkRate(context, body.rate);
    return asSent;
  }
  return context.queued || asSent.rate === inForce ? asSent : settleAt(inForce);
};

/** A tender or the change, as a sale's record shows it. */
export const toSaleEntry = ({ accountId, currency, amount }, accounts) => ({
  accountId,
  accountName: accounts.get(accountId).name,
  currency,
  amount,
});
