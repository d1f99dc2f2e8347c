import { contractRemaining } from './contracts.js';
import { convert, scaleAmount, sumAmounts } from './money.js';
import { addQty, toThousandths } from './quantity.js';

const NO_RETURNS = { total: 0, totalUzs: 0, offDebt: 0, lines: [] };

/** Tells a return from a sale, in a list of both. */
export const isReturn = record => 'saleId' in record;

/** What all the returns of a sale come to so far. */
export const returnedOf = sale => sale.returned ?? NO_RETURNS;

/** The `{ qty, total }` that has come back of the line with this index. */
export const returnedOfLine = (sale, index) =>
  returnedOf(sale).lines.find(({ line }) => line === index) ?? { qty: 0, total: 0 };

/** How much of a line the buyer still has. */
export const qtyLeft = (sale, index) =>
  addQty(sale.lines[index].qty, -returnedOfLine(sale, index).qty);

/** Whether anything of a sale can still come back. */
export const isReturnable = sale =>
  sale.status === 'done' && sale.lines.some((_, index) => qtyLeft(sale, index) > 0);

/** The share of a `whole` `{ qty, total }` that `qty` is. The last of it takes all that is not `taken`. */
export const shareOf = (whole, taken, qty) => {
  const left = whole.total - taken.total;
  if (addQty(taken.qty, qty) >= whole.qty) return left;
  const [part, all] = [qty, whole.qty].map(each => BigInt(toThousandths(each)));
  return Math.min(left, scaleAmount(whole.total, part, all, 'halfUp'));
};

/** The `{ total, totalUzs }` of a return's lines. The running sum converts, so no rounding piles up. */
export const worthOf = (sale, lines) => {
  const before = returnedOf(sale);
  const total = sumAmounts(lines.map(line => line.total));
  const allUzs = convert(before.total + total, sale.currency, 'UZS', sale.rate);
  return { total, totalUzs: allUzs - before.totalUzs };
};

/** The so'm still owed on a sale: on its contract, or of its credit as far as the customer's debt goes. */
export const owedOnSale = (sale, { contract, customer }) =>
  contract
    ? contractRemaining(contract)
    : Math.min(sale.credit && sale.credit - returnedOf(sale).offDebt, customer?.creditBalance ?? 0);

/** A sale's `returned`, with one more return in it. */
export const withReturn = (sale, { total, totalUzs, offDebt, lines }) => {
  const before = returnedOf(sale);
  const byLine = new Map(before.lines.map(each => [each.line, each]));
  for (const { line, qty, total: worth } of lines) {
    const earlier = returnedOfLine(sale, line);
    byLine.set(line, { line, qty: addQty(earlier.qty, qty), total: earlier.total + worth });
  }
  return {
    total: before.total + total,
    totalUzs: before.totalUzs + totalUzs,
    offDebt: before.offDebt + offDebt,
    lines: [...byLine.values()].sort((one, other) => one.line - other.line),
  };
};

/** The so'm that a sale's returns have refunded beyond what was paid at the till. */
export const repaymentsRefunded = sale => {
  const { totalUzs, offDebt } = returnedOf(sale);
  const paidAtTill = sale.contract?.downPayment ?? sale.totalUzs - sale.credit;
  return Math.max(0, totalUzs - offDebt - paidAtTill);
};

const otherThan = currency => (currency === 'UZS' ? 'USD' : 'UZS');

/** Whether any of a sale was paid in a currency. What was left owing is in so'm. */
export const cameIn = (sale, currency) =>
  sale.tenders.some(tender => tender.currency === currency) ||
  (sale.exchange?.amount > 0 && sale.currency === currency) ||
  (sale.payType !== 'cash' && currency === 'UZS');

/**
 * What a refund of `refundUzs`, at the sale's rate, comes to in a currency. Money goes back as it
 * came, and into any other currency it converts at `todaysRate()`.
 */
export const refundIn = (currency, sale, refundUzs, todaysRate) => {
  if (refundUzs === 0) return 0;
  const atSaleRate = wanted => {
    const { totalUzs, offDebt } = returnedOf(sale);
    const [before, after] = [0, refundUzs].map(more =>
      convert(totalUzs - offDebt + more, 'UZS', wanted, sale.rate)
    );
    return after - before;
  };
  if (cameIn(sale, currency) || todaysRate() === sale.rate) return atSaleRate(currency);
  return convert(atSaleRate(otherThan(currency)), otherThan(currency), currency, todaysRate());
};

/** `refundIn`, less the `{ amount, currency }` that was `spent` on an exchange's new goods. */
export const refundLeftIn = (currency, sale, refundUzs, todaysRate, spent) => {
  const isConverted = spent.amount > 0 && spent.currency !== currency;
  const gone = isConverted
    ? convert(spent.amount, spent.currency, currency, todaysRate())
    : spent.amount;
  return Math.max(0, refundIn(currency, sale, refundUzs, todaysRate) - gone);
};

/** The reverse of `refundIn`: the so'm of a sale that an `{ amount, currency }` refunds. */
export const refundedBy = ({ amount, currency }, sale, todaysRate) => {
  if (amount === 0) return 0;
  const asItCame = cameIn(sale, currency) ? currency : otherThan(currency);
  const came = asItCame === currency ? amount : convert(amount, currency, asItCame, todaysRate());
  return convert(came, asItCame, 'UZS', sale.rate);
};
