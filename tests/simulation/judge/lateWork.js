// Late work must also be dated right, and the right people must hear of it. What is right is worked
// out from when hands did it and when the network delivered it.
import { deedOfReview } from '../deeds/reviews.js';
import { DAY_MS, dayOf } from '../timeline.js';

/** A phone learns the time from answers, which may have been this long on their way. */
const CLOCK_TOLERANCE_MS = 20_000;
const PRICE_REASONS = ['below_min_price', 'price_changed', 'rate_changed'];

const checkDate = ({ fail, timeline, network }, deed, books) => {
  const { clientId, begunAt, endedAt, unsureOfTimeSince } = deed;
  const record = [...books.sales, ...books.returns, ...books.payments].find(
    each => each.clientId === clientId
  );
  if (!record) return;
  const earliest = (unsureOfTimeSince ?? begunAt) - CLOCK_TOLERANCE_MS;
  const doneBy = Math.min(endedAt, network.firstSentAt(clientId));
  const latest = (unsureOfTimeSince ? timeline.now() : doneBy) + 2 * CLOCK_TOLERANCE_MS;
  const at = Date.parse(record.at);
  if (at < earliest || at > latest) {
    fail('time', `${clientId}, made at ${new Date(begunAt).toISOString()}, is dated ${record.at}`);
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

/** Payments on the same tab that got there first, from other phones, unknown to this one. */
const crossedBy = (deed, work, books) => {
  if (!deed.payment || !deed.arrival.isQueued) return [];
  const stands = ({ clientId }) =>
    books.payments.some(each => each.clientId === clientId && !each.voided);
  return work.filter(
    other =>
      other.payment?.tab === deed.payment.tab &&
      other.phoneName !== deed.phoneName &&
      other.arrival.at > deed.lastHeardAt &&
      other.arrival.at < deed.arrival.at &&
      !other.arrival.isHeld &&
      stands(other)
  );
};

const isOverAMonthLate = ({ sale, payment, arrival, begunAt }) =>
  (sale || payment) && arrival.at - begunAt > 31 * DAY_MS;

/** What lateness made wrong with a piece of work, which the owner must then get to see. */
const faultOfLateness = (deed, crossed) => {
  if (crossed.length > 0) return 'a payment that crossed another';
  if (deed.unsureOfTimeSince) return null;
  if (isOverAMonthLate(deed)) return 'over a month old';
  return deed.isAtOldRate ? 'at an old rate' : null;
};

/** A sale that was made before a count and arrived after it changes what that count found. */
const changedACount = (world, { sale, begunAt, arrival, unsureOfTimeSince }) =>
  sale &&
  !sale.isVoided &&
  !unsureOfTimeSince &&
  world.deeds.some(
    count =>
      count.outcome === 'done' &&
      begunAt < count.begunAt &&
      count.endedAt < arrival.at &&
      sale.basket.some(({ shelf, codes }) => shelf === count.counted && !codes)
  );

/** Whether a sale's units were never in any other entry, so nothing can rightly stand in its way. */
const soldUnitsOfClearPast = (world, deed) => {
  const spots = deed.moves.map(([place]) => place).filter(({ type }) => type === 'spot');
  const isNamedBy = other => other.moves.some(([place]) => spots.includes(place));
  return (
    deed.kind === 'sell' &&
    !deed.sale.isKept &&
    !world.deeds.some(other => other !== deed && isNamedBy(other))
  );
};

/** The checks that hold only if each piece of work arrived once, so not after a restore. */
const checkFirstArrival = ({ world, fail }, deed, { own, reviews, crossed }) => {
  const { clientId, isAtPricesOfItsTime, unsureOfTimeSince } = deed;
  const fault = faultOfLateness(deed, crossed);
  if (fault && own.length === 0) {
    fail('not shown', `${clientId} (${fault}) never came before the owner`);
  }
  const unfair = [
    ...(isAtPricesOfItsTime ? PRICE_REASONS : []),
    ...(soldUnitsOfClearPast(world, deed) ? ['serial_unavailable'] : []),
  ];
  const blame = own.flatMap(({ reasons }) => reasons).find(each => unfair.includes(each));
  if (blame && !unsureOfTimeSince) {
    fail('blamed', `${clientId} was right at its time, but has ${blame}`);
  }
  const namesIt = ({ details }) => details?.refId === deed.sale.id;
  if (changedACount(world, deed) && !reviews.some(({ details }) => details.some(namesIt))) {
    fail('not shown', `${clientId} changed a count, which never came before the owner again`);
  }
};

/** Whoever is at a phone at the end must find there how each review of their work ended. */
const checkMakersTold = ({ fail }, staff, deed, makers, review) => {
  for (const { phone, signedIn } of staff.filter(each => makers.includes(each.signedIn()))) {
    const { id, name } = signedIn();
    const isAboutIt = ({ employeeId, clientId, resolution }) =>
      employeeId === id &&
      clientId === deed.clientId &&
      resolution?.action === review.resolution.action;
    if (name !== 'owner' && !phone.store().services.shop.all('notice').some(isAboutIt)) {
      fail('not told', `${name} was not told how the review of ${deed.clientId} ended`);
    }
  }
};

export const judgeLateWork = (run, books, staff) => {
  const { world, network, faults, fail } = run;
  const work = world.deeds.filter(
    ({ command, outcome, clientId }) =>
      command && outcome === 'done' && network.arrivals.has(clientId)
  );
  for (const deed of work) deed.arrival = network.arrivals.get(deed.clientId);
  const reviews = [...books.reviews, ...books.resolvedReviews];
  const wasRestored = faults.counts.restore > 0;

  checkVoidsWereInTime(run);
  for (const deed of work) {
    const own = reviews.filter(review => deedOfReview(world, review) === deed);
    const crossed = wasRestored ? [] : crossedBy(deed, work, books);
    checkDate(run, deed, books);
    if (deed.breach && own.length === 0) {
      fail('not shown', `${deed.clientId} (${deed.breach}) never came before the owner`);
    }
    if (!wasRestored) checkFirstArrival(run, deed, { own, reviews, crossed });
    for (const review of own.filter(({ resolution }) => resolution)) {
      const isCrossing = review.reasons.includes('payment_crossed');
      const makers = [deed, ...(isCrossing ? crossed : [])].map(({ maker }) => maker);
      checkMakersTold(run, staff, deed, makers, review);
    }
  }
};
