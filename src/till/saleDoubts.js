import { changeShortfall } from '../../domain/accounts.js';
import { businessDay } from '../../domain/businessDay.js';
import { plannedSchedule, startsFarAhead } from '../../domain/contracts.js';
import { convert } from '../../domain/money.js';
import { accountEntries } from '../../domain/settlement.js';

/** Change of this much means a slip of the finger: the buyer would have kept those notes. */
const ABSURD_CHANGE = { UZS: 1_000_000, USD: 10_000 };

const isAbsurd = ({ tenders, change, rate }) => {
  const currency = tenders.some(tender => tender.currency === 'USD') ? 'USD' : 'UZS';
  return convert(change.amount, change.currency, currency, rate) >= ABSURD_CHANGE[currency];
};

const changeDoubts = (sale, shop) => {
  const { change } = sale;
  const balanceOf = id => shop.get('account', id).balance;
  const shortfall = changeShortfall({ entries: accountEntries(sale), change }, balanceOf);
  return [
    isAbsurd(sale) && { name: 'absurdTender' },
    shortfall > 0 && { name: 'shortDrawer', held: change.amount - shortfall },
  ];
};

const refundDoubt = ({ accountId, amount }, shop) => {
  const held = shop.get('account', accountId).balance;
  return amount > held && { name: 'shortRefund', held };
};

const startDoubt = (contract, today) => {
  const [{ dueDate }] = plannedSchedule(contract);
  if (contract.startDate < today) return { name: 'pastStart', dueDate };
  return startsFarAhead(contract, today) && { name: 'farStart', dueDate };
};

/**
 * What the cashier is asked before a cart becomes this `sale`, as `{ name, ...figures }`: all that
 * the rules allow, but that is more often a mistake.
 */
export const saleDoubts = (cart, sale, { shop, now }) =>
  [
    cart.misses.length > 0 && { name: 'missedScans' },
    cart.payType === 'cash' && sale.credit > 0 && { name: 'shortPayment' },
    ...(sale.change ? changeDoubts(sale, shop) : []),
    sale.exchange?.paidOut && refundDoubt(sale.exchange.paidOut, shop),
    sale.contract && startDoubt(sale.contract, businessDay(now)),
  ].filter(Boolean);
