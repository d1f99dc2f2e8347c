import { changeProblem, changeShortfall } from '../accounts.js';
import { RuleError } from '../errors.js';
import { formatMoney } from '../format.js';
import { convert } from '../money.js';
import { saleConverts } from '../saleRules.js';
import { settleSale, unpaidUzs } from '../settlement.js';
import { accountFor, checkedRate, rateChanged, rateKey } from './moneyChecks.js';

/** The ids of the accounts that a sale's request names. */
export const accountIdsOf = ({ accountId, tenders, change }) =>
  [...new Set([{ accountId }, ...(tenders ?? []), change].map(each => each?.accountId))].filter(
    Boolean
  );

/** A settled sale at another rate. What was handed over stays, and only its worth in so'm changes. */
export const revalued = (money, currency, rate) => {
  const { total, prepaid = 0, entries, credit } = money;
  return {
    ...money,
    rate,
    totalUzs: convert(total, currency, 'UZS', rate),
    credit: credit && Math.max(0, unpaidUzs({ total: total - prepaid, currency, rate }, entries)),
  };
};

// The change was handed over, so it is the drawer's books that are wrong.
const shortfallProblem = (money, accounts) => {
  const shortfall = changeShortfall(money, id => accounts.get(id).balance);
  if (shortfall === 0) return null;
  const { id: accountId, name: accountName, currency } = accounts.get(money.change.accountId);
  const message = `The change is ${formatMoney(shortfall, currency)} more than ${accountName} held`;
  const details = { accountId, accountName, currency, shortfall };
  return new RuleError('change_shortfall', message, details);
};

/** A sale's totals and where its money goes. One that converts nothing keeps the rate in force. */
export const settleMoney = (books, body, products, actor, prepaid) => {
  const accounts = new Map(accountIdsOf(body).map(id => [id, accountFor(books, id, actor)]));
  const { inForce } = books.get(...rateKey(body));
  const hasDollars = [body, ...accounts.values()].some(({ currency }) => currency === 'USD');
  const rate = body.rate ?? inForce;
  if (hasDollars && !rate) throw rateChanged(null);

  const sent = {
    rate,
    accounts,
    ...settleSale({ ...body, rate }, id => accounts.get(id).currency, prepaid),
  };
  const needsRate = saleConverts(body.currency, products, sent) || (hasDollars && !inForce);
  const keptRate = needsRate ? checkedRate(books, body) : inForce;
  books.note(changeProblem(sent, id => accounts.get(id)) ?? shortfallProblem(sent, accounts));
  return keptRate === rate ? sent : revalued(sent, body.currency, keptRate);
};
