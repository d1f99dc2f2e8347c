import { cashlessOverDue, changeProblem } from '../../domain/accounts.js';
import { downPaymentProblem } from '../../domain/contracts.js';
import { convert, sumAmounts } from '../../domain/money.js';
import { accountEntries, unpaidUzs } from '../../domain/settlement.js';
import { rereadAmount } from '../../domain/typedNumbers.js';

const DEFAULT_MONTHS = 6;
const QUICK_AMOUNT_COUNT = 3;

/** In place of a way's id: what the typed amounts leave unpaid becomes the customer's debt. */
export const ON_CREDIT = 'credit';

/** The round sums that buyers hand over, in so'm and in cents. */
const NOTE_STEPS = {
  UZS: [5000, 10_000, 50_000, 100_000, 200_000, 500_000, 1_000_000],
  USD: [1000, 5000, 10_000],
};

/** The next round amounts above what is due. */
export const quickAmounts = (due, currency) => {
  const rounded = NOTE_STEPS[currency].map(step => Math.ceil(due / step) * step);
  return [...new Set(rounded)]
    .filter(amount => amount > due)
    .sort((one, other) => one - other)
    .slice(0, QUICK_AMOUNT_COUNT);
};

/**
 * `tenders` and a blank one for `way`. A number too small for so'm that was typed just before
 * dollars were chosen meant dollars, and moves to their row.
 */
export const withTenderFor = (way, tenders) => {
  const last = tenders.at(-1);
  const isSwitch = last?.amount && last.way.currency === 'UZS' && way.currency === 'USD';
  const dollars = isSwitch && rereadAmount(String(last.amount), 'UZS', 'USD').value;
  return dollars
    ? [...tenders.slice(0, -1), { way, amount: dollars }]
    : [...tenders, { way, amount: null }];
};

const entriesOf = tenders =>
  tenders.filter(({ amount }) => amount > 0).map(({ way, amount }) => ({ ...way, amount }));

/** What is left to pay after `tenders`, in the `wanted` currency; negative when change is due. */
const leftIn = (wanted, owed, tenders) => {
  const entries = entriesOf(tenders);
  const leftOf = currency =>
    (owed.currency === currency ? owed.total : 0) -
    sumAmounts(entries.filter(entry => entry.currency === currency).map(entry => entry.amount));
  const other = wanted === 'UZS' ? 'USD' : 'UZS';
  // The lines of a dollar cart were rounded up already, so this rounding favours the buyer.
  const rounding = owed.currency === 'USD' && wanted === 'USD' ? 'up' : 'halfUp';
  const converted = leftOf(other) && convert(leftOf(other), other, wanted, owed.rate, rounding);
  const left = leftOf(wanted) + converted;
  // Dollars cannot pay more finely than a cent.
  const isSettled = unpaidUzs(owed, entries) === 0 && (left > 0 || owed.currency === 'UZS');
  return isSettled ? 0 : left;
};

// A cart stored in format 1 names its drawer by account, and may give dollars by their so'm.
const typedTenders = ({ payment: { tenders = [] }, rate }, ways) =>
  tenders.map(({ wayId, amount, currency }) => {
    const way = ways.find(({ id, account }) => wayId === id || wayId === account.id);
    const isConverted = way && currency && amount;
    return { way, amount: isConverted ? convert(amount, currency, way.currency, rate) : amount };
  });

// Change comes from this phone's drawer, unless the owner put the notes into a safe.
const planChange = ({ payment }, owed, tenders, ways) => {
  const safes = entriesOf(tenders).filter(({ kind }) => kind === 'safe');
  const givers = ways.filter(way => way.isOwnDrawer || safes.some(({ id }) => id === way.id));
  const inSom = givers.filter(({ currency }) => currency === 'UZS');
  const usual = inSom.at(-1) ?? givers[0];
  const hasDollars = entriesOf(tenders).some(({ currency }) => currency === 'USD');
  const options = givers
    .filter(way => way === usual || (way.currency === 'USD' && hasDollars))
    .sort((one, other) => (other === usual) - (one === usual))
    .map(way => ({ way, amount: -leftIn(way.currency, owed, tenders) }))
    .filter(({ amount }) => amount > 0);
  const chosen = options.find(({ way }) => way.id === payment.changeWayId) ?? options[0];
  return chosen ? { ...chosen, other: options.find(option => option !== chosen) } : null;
};

const problemWith = (change, tenders, ways, rate) => {
  const toEntry = ({ way, amount }) => ({ accountId: way.id, currency: way.currency, amount });
  const money = {
    tenders: tenders.filter(({ amount }) => amount > 0).map(toEntry),
    change: toEntry(change),
  };
  // An account that is not sorted yet may be the card terminal, unless it is this phone's drawer.
  const accountOf = id => {
    const { isOwnDrawer, kind } = ways.find(way => way.id === id);
    return { kind: isOwnDrawer || kind === 'safe' ? kind : 'cashless' };
  };
  return changeProblem({ ...money, entries: accountEntries(money), rate }, accountOf);
};

const planInstallment = ({ payment: { months, startDate }, rate }, tenders, today, prepaid) => {
  const downPayment = prepaid - leftIn('UZS', { total: 0, currency: 'UZS', rate }, tenders);
  return { downPayment, months: months ?? DEFAULT_MONTHS, startDate: startDate ?? today };
};

/**
 * How a priced cart is paid: the `tenders` that were typed, and an installment's `terms`, or else
 * the `change`, or the so'm that are `unpaid` with the `rests` that would pay them in one go.
 * `refusal` is what is wrong with the amounts.
 * `restBy`, the id of a way or `ON_CREDIT`, settles what is unpaid. An exchange has `prepaid` some.
 */
export const planPayment = (cart, priced, { ways, today, restBy, prepaid = 0 }) => {
  const typed = typedTenders(cart, ways);
  const known = typed.filter(({ way }) => way);
  const hasLostTender = typed.some(({ way, amount }) => !way && amount > 0);
  if (cart.payType === 'installment') {
    const terms = planInstallment(cart, known, today, prepaid);
    const refusal = downPaymentProblem(priced.total, terms.downPayment);
    return { tenders: known, hasLostTender, terms, refusal };
  }

  const owed = { total: priced.total - prepaid, currency: priced.currency, rate: cart.rate };
  const dueIn = (way, tenders) => Math.max(0, leftIn(way.currency, owed, tenders));
  // A way that has an amount is not offered again: its button would seem to confirm that amount.
  const restsAfter = tenders =>
    ways
      .filter(way => !entriesOf(tenders).some(({ id }) => id === way.id))
      .map(way => ({ way, amount: dueIn(way, tenders) }))
      .filter(({ amount }) => amount > 0);
  const rest = restsAfter(known).find(({ way }) => way.id === restBy);
  const tenders = rest ? [...known.filter(({ way }) => way !== rest.way), rest] : known;
  const left = unpaidUzs(owed, entriesOf(tenders));
  const unpaid = Math.max(0, left);
  const isOnCredit = cart.payType === 'credit' || restBy === ON_CREDIT;
  const change = unpaid === 0 && !rest ? planChange(cart, owed, tenders, ways) : null;
  // With nothing to give change from, all that was paid is cashless.
  const excessProblem = left < 0 && !rest ? cashlessOverDue() : null;

  return {
    tenders,
    hasLostTender,
    change,
    refusal: change ? problemWith(change, tenders, ways, cart.rate) : excessProblem,
    credit: isOnCredit ? unpaid : 0,
    unpaid: isOnCredit ? 0 : unpaid,
    rests: isOnCredit || unpaid === 0 ? [] : restsAfter(tenders),
    /** What a way would have to bring, were its own amount blank. */
    dueBy: way =>
      dueIn(
        way,
        known.filter(tender => tender.way !== way)
      ),
  };
};
