const REFUSE = 'refuse';
const HOLD = 'hold';
const FLAG = 'flag';
const ACCEPT = 'accept';

/**
 * What each problem means, by its `details.reason` or else its code:
 * - refuse: the caller gets the error, and nothing is kept
 * - flag: the command posts, and waits in Review
 * - hold: it posts nothing until the owner confirms it in Review
 *
 * The columns are a live command; a queued one that moves goods, which have already left; any other
 * queued one; and a held one that the owner confirms, which is still flagged for what it would have
 * been flagged for.
 */
// prettier-ignore
const MEANINGS = {
  //                   live    goods  other  confirmed
  insufficient_stock: [REFUSE, FLAG,  HOLD,  REFUSE],
  serial_unavailable: [REFUSE, FLAG,  HOLD,  REFUSE],
  below_min_price:    [REFUSE, FLAG,  HOLD,  REFUSE],
  price_changed:      [REFUSE, FLAG,  HOLD,  REFUSE],
  customerIncomplete: [REFUSE, FLAG,  HOLD,  REFUSE],
  startTooFar:        [REFUSE, FLAG,  HOLD,  REFUSE],
  cashlessChange:     [REFUSE, FLAG,  HOLD,  REFUSE],
  cashlessOverDue:    [REFUSE, FLAG,  HOLD,  REFUSE],
  archived:           [REFUSE, FLAG,  HOLD,  REFUSE],
  rate_changed:       [REFUSE, FLAG,  HOLD,  ACCEPT],
  implausible_time:   [REFUSE, FLAG,  HOLD,  ACCEPT],
  timeAhead:          [REFUSE, FLAG,  FLAG,  ACCEPT],
  sent_by_owner:      [REFUSE, FLAG,  HOLD,  ACCEPT],
  changedMeanwhile:   [REFUSE, HOLD,  HOLD,  ACCEPT],
  change_shortfall:   [FLAG,   FLAG,  FLAG,  REFUSE],
  excess_payment:     [REFUSE, FLAG,  FLAG,  REFUSE],
  payment_crossed:    [ACCEPT, FLAG,  FLAG,  ACCEPT],
  count_difference:   [FLAG,   FLAG,  FLAG,  ACCEPT],
  handed_over:        [FLAG,   FLAG,  FLAG,  ACCEPT],
  // Work that is already done is judged as if it had named no approval.
  notApproved:        [REFUSE, ACCEPT, ACCEPT, ACCEPT],
  refund_changed:     [REFUSE, ACCEPT, HOLD, ACCEPT],
  refund_short:       [REFUSE, FLAG,  HOLD,  REFUSE],
  refund_over:        [REFUSE, FLAG,  HOLD,  REFUSE],
  debt_differs:       [REFUSE, FLAG,  HOLD,  REFUSE],
  anyOther:           [REFUSE, HOLD,  HOLD,  REFUSE],
};

/** A `refusal` that is worded as `flag`, and takes its row of the table, when the command posts. */
export const readsInReviewAs = (flag, refusal) => Object.assign(refusal, { flag });

const meaningOf = ({ code, details }, moves, delivery) => {
  const [live, goods, other, confirmed] =
    MEANINGS[details.reason] ?? MEANINGS[code] ?? MEANINGS.anyOther;
  if (delivery === 'live') return live;
  const queued = moves === 'goods' ? goods : other;
  return delivery === 'confirmed' && queued === HOLD ? confirmed : queued;
};

/**
 * Sorts a decision's problems into the `flags` that it posts with and the `stops` that refuse or
 * hold it. `delivery` is `live`, `queued` or `confirmed`.
 */
export const sortProblems = ({ moves }, { record, problems }, delivery) => {
  const sorted = { flags: [], stops: [] };
  for (const problem of problems) {
    const flag = problem.flag ?? problem;
    const leftNothing = !record && problem === problems.at(-1);
    const meaning = leftNothing ? REFUSE : meaningOf(flag, moves, delivery);
    if (meaning === FLAG) sorted.flags.push(flag);
    else if (meaning !== ACCEPT) sorted.stops.push(problem);
  }
  return sorted;
};
