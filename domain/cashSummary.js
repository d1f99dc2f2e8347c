// What an account's operations come to, kind by kind. One that was entered by hand has no `refId`,
// and its category is whatever was typed.

/** The category of a count's own row, whose `delta` is its first difference. */
export const COUNT = 'count';
/** The category of a row that makes up for an operation from before a count. */
export const COUNT_CORRECTED = 'countCorrected';

/** The category of a transfer that was made with a count. */
export const HAND_OVER = 'handOver';

export const MAX_SUMMARY_DAYS = 32;

/** The earliest start of a summary that ends at a time. */
export const earliestSummaryStart = end => end - MAX_SUMMARY_DAYS * 24 * 60 * 60 * 1000;

const FIRST_KINDS = ['sale', 'debt', 'contract', 'income', 'transferIn'];
const LAST_KINDS = ['expense', 'supplier', 'transferOut', COUNT];

/** The line of a summary that an operation belongs to. Sales are net of their change. */
export const cashKindOf = ({ type, category, refId, delta }) => {
  if (type === 'transfer') return delta > 0 ? 'transferIn' : 'transferOut';
  if (!refId) return type;
  return category === 'change' ? 'sale' : category;
};

/** Whether an operation is part of a count's difference, and so no money that anyone moved. */
export const isCountRow = operation => [COUNT, COUNT_CORRECTED].includes(cashKindOf(operation));

/** Whether a count made an operation, which then lies in neither the period before it nor the next. */
export const isPartOfCount = operation =>
  isCountRow(operation) || (operation.type === 'transfer' && operation.category === HAND_OVER);

const sumsBy = (operations, keyOf) => {
  const sums = new Map();
  for (const each of operations) sums.set(keyOf(each), (sums.get(keyOf(each)) ?? 0) + each.delta);
  return sums;
};

/** The `net` of some operations, and lists of `[name, sum]` for their `kinds` and their `expenses`. */
export const summariseCash = operations => {
  const sums = sumsBy(operations, each => (isCountRow(each) ? COUNT : cashKindOf(each)));
  if (sums.get(COUNT) === 0) sums.delete(COUNT);
  const others = [...sums.keys()].filter(kind => !LAST_KINDS.includes(kind)).sort();
  const order = [...new Set([...FIRST_KINDS, ...others, ...LAST_KINDS])];
  const expenses = operations.filter(each => cashKindOf(each) === 'expense');
  return {
    net: operations.reduce((sum, { delta }) => sum + delta, 0),
    kinds: order.filter(kind => sums.has(kind)).map(kind => [kind, sums.get(kind)]),
    expenses: [...sumsBy(expenses, ({ category }) => category)].sort((a, b) => a[1] - b[1]),
  };
};

const OWN_BUSINESS = ['income', 'transferIn', ...LAST_KINDS];

/** What buyers paid in, less what went back to them: the figure on a terminal's slip. */
export const takingsOf = operations =>
  summariseCash(operations.filter(each => !OWN_BUSINESS.includes(cashKindOf(each)))).net;
