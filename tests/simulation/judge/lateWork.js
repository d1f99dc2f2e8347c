// Late work must also be dated right and brought before the owner. What must be is worked out
// from when hands did it and when the network delivered it.
import { deedOfReview } from '../deeds/reviews.js';
import { DAY_MS, dayOf } from '../timeline.js';

/** A phone learns the time from answers, which may have been this long on their way. */
const CLOCK_TOLERANCE_MS = 20_000;
const PRICE_REASONS = ['below_min_price', 'price_changed', 'rate_changed'];

const checkTimes = ({ fail, timeline }, work, books) => {
  for (const { clientId, begunAt, endedAt, arrival, unsureOfTimeSince } of work) {
    const record = [...books.sales, ...books.payments].find(each => each.clientId === clientId);
    if (!record) continue;
    const earliest = unsureOfTimeSince ?? begunAt;
    const latest = unsureOfTimeSince
      ? timeline.now()
      : Math.max(endedAt, arrival.at * !arrival.isQueued);
    const at = Date.parse(record.at);
    if (at < earliest - CLOCK_TOLERANCE_MS || at > latest + CLOCK_TOLERANCE_MS) {
      fail(
        'time',
        `${clientId}, made at ${new Date(begunAt).toISOString()}, is dated ${record.at}`
      );
    }
  }
};

const checkVoidsWereInTime = ({ world, network, fail }) => {
  for (const { undoes, error, begunAt, endedAt } of world.deeds) {
    if (error?.code !== 'void_too_late') continue;
    const arrivedAt = network.arrivals.get(undoes.clientId).at;
    if ([begunAt, endedAt].every(at => dayOf(at) === dayOf(arrivedAt))) {
      fail('time', `${undoes.clientId} could not be voided on the day that it arrived`);
    }
  }
};

/** Another phone's payment on the same tab got there first, and this phone had not heard of it. */
const crossedPayment = (deed, work) =>
  deed.payment &&
  deed.arrival.isQueued &&
  work.some(
    ({ payment, phoneName, arrival }) =>
      payment?.tab === deed.payment.tab &&
      phoneName !== deed.phoneName &&
      !arrival.isHeld &&
      arrival.at > deed.lastHeardAt &&
      arrival.at < deed.arrival.at
  );

/** Why the owner must get to see a piece of work, if they must. */
const whyToShow = (deed, work) => {
  if (deed.arrival.at - deed.begunAt > 31 * DAY_MS && !deed.unsureOfTimeSince) return 'a month old';
  if (deed.isAtOldRate && !deed.unsureOfTimeSince) return 'at an old rate';
  return crossedPayment(deed, work) ? 'a payment that crossed another' : null;
};

const checkOwnerSaw = (run, work, reviews) => {
  const { world, faults, fail } = run;
  // After a restore, work arrives a second time and in another order.
  const arrivedOnce = faults.counts.restore === 0;
  for (const deed of work) {
    const own = reviews.filter(review => deedOfReview(world, review) === deed);
    const why = deed.breach || (arrivedOnce && whyToShow(deed, work));
    if (why && own.length === 0 && !deed.sale?.isVoided) {
      fail('not shown', `${deed.clientId} (${why}) never came before the owner`);
    }
    const isFair = arrivedOnce && deed.isAtPricesOfItsTime && !deed.unsureOfTimeSince;
    const blame = own.flatMap(({ reasons }) => reasons).find(each => PRICE_REASONS.includes(each));
    if (isFair && blame) fail('blamed', `${deed.clientId} was right at its time, but has ${blame}`);
  }
};

export const judgeLateWork = (run, books) => {
  const { world, network } = run;
  const work = world.deeds.filter(
    ({ command, outcome, clientId }) =>
      command && outcome === 'done' && network.arrivals.has(clientId)
  );
  for (const deed of work) deed.arrival = network.arrivals.get(deed.clientId);
  const seen = [...world.deeds.map(deed => deed.review).filter(Boolean), ...books.reviews];
  checkTimes(run, work, books);
  checkVoidsWereInTime(run);
  checkOwnerSaw(run, work, seen);
};
