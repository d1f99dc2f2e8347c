import { changeProblem, changeShortfall } from '../../domain/accounts.js';
import { RuleError } from '../../domain/errors.js';
import { formatMoney } from '../../domain/format.js';
import { saleConverts } from '../../domain/saleRules.js';
import { settleSale } from '../../domain/settlement.js';
import { referToAccount } from '../cash/accountAccess.js';
import { checkRate, rateChanged, rateInForce } from '../companies/rates.js';

const referToAccounts = async (context, { accountId, tenders, change }) => {
  const accounts = new Map();
  for (const entry of [{ accountId }, ...(tenders ?? []), change]) {
    const id = entry?.accountId;
    if (id && !accounts.has(id)) accounts.set(id, await referToAccount(context, id));
  }
  return accounts;
};

/**
 * A sale that converts must have been made at the rate in force; a live one that does not takes the
 * company's, whatever it sent.
 */
const settleAtRate = async (context, body, products) => {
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

// The change was handed over, so it is the drawer's books that are wrong: even a live sale posts.
const flagShortfall = (context, money) => {
  const { accounts, change } = money;
  const shortfall = changeShortfall(money, id => accounts.get(id).balance);
  if (shortfall === 0) return;
  const { accountId, accountName, currency } = toSaleEntry(change, accounts);
  const message = `The change is ${formatMoney(shortfall, currency)} more than ${accountName} held`;
  const details = { accountId, accountName, currency, shortfall };
  context.problems.push(new RuleError('change_shortfall', message, details));
};

/** Works out a sale's totals and where its money goes, by the rules of each kind of account. */
export const settleMoney = async (context, body, products) => {
  const money = await settleAtRate(context, body, products);
  const problem = changeProblem(money, id => money.accounts.get(id));
  context.tolerate(problem);
  if (!problem) flagShortfall(context, money);
  return money;
};
