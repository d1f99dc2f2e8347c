import { sql } from 'kysely';

import { openReview } from '../reviews/reviews.js';
import { toInstant } from '../storage/columns.js';
import { atMost, precompiled } from '../storage/companyTables.js';

// A count is the truth at its moment: a balance is its latest count plus everything dated after it.
// Nothing here knows what is counted. A count's `subject` is the id of a balance, and its figures
// are in the whole units of that balance's ledger.
//
// A moment is `{ at, seq }`, where the place in the log settles a tie. A ledger row has its
// moment in `datedAt` and `datedSeq`, or else in its own `at` and `seq`.

/** Sorts moments, earliest first. */
export const byMoment = (a, b) => a.at - b.at || a.seq - b.seq;

/** When a ledger row happened, as far as counts go. */
export const momentOf = row => ({ at: row.datedAt ?? row.at, seq: row.datedSeq ?? row.seq });

/**
 * Whether a ledger row comes after a count, where one with no `datedAt` was made as it arrived and
 * goes by its place in the log alone. No row up to the count's `sinceSeq` does.
 */
export const isAfter = (row, count) =>
  row.seq > count.sinceSeq && (row.datedAt === null || byMoment(momentOf(row), count) >= 0);

/** What the books had just before a count, by all that has arrived so far. */
export const expectedBy = count => count.counted - count.difference;

const selectNearest = (operator, direction) =>
  precompiled((db, $) =>
    db
      .selectFrom('counts')
      .selectAll()
      .where(eb => eb.and({ tenant: $.tenant, subject: $.subject }))
      .where(sql`(at, seq)`, operator, sql`(${$.at}, ${$.seq})`)
      .orderBy('at', direction)
      .orderBy('seq', direction)
      .$call(atMost(1))
  );

const selectNext = selectNearest('>', 'asc');
const selectPrevious = selectNearest('<=', 'desc');

const END_OF_TIME = { at: Number.MAX_SAFE_INTEGER, seq: 0 };

/** The first count after a moment, if any. A null moment is the present. */
export const countAfter = async (tables, subject, moment) =>
  moment ? (await tables.run(selectNext, { ...moment, subject }))[0] : undefined;

/** The last count up to a moment, if any. */
export const countBefore = async (tables, subject, moment) =>
  (await tables.run(selectPrevious, { ...(moment ?? END_OF_TIME), subject }))[0];

/** Stores `{ id, subject, at, sinceSeq, counted, note }`, and its difference from what was `expected`. */
export const saveCount = async ({ tables, seq, actor }, fields, expected) => {
  const difference = fields.counted - expected;
  const count = { ...fields, seq, by: actor.id, difference, firstDifference: difference };
  await tables.insert('counts', count);
  return count;
};

const withEntry = (problems, { actor, at }, entry, { toAmount, toStored }) => {
  const { type, refId, delta } = entry;
  const isSame = ({ details }) => details.refId === refId && details.type === type;
  const earlier = toStored(problems.find(isSame)?.details.delta ?? 0);
  const message = `An entry by ${actor.name} is dated before this count`;
  const made = { at: toInstant(at), by: actor.id, byName: actor.name };
  const details = { ...entry, delta: toAmount(earlier + delta), ...made };
  return [...problems.filter(each => !isSame(each)), { code: 'count_corrected', message, details }];
};

const describeCount = async (tables, count, { about, toAmount }) => ({
  id: count.id,
  ...about(count.subject),
  at: toInstant(count.at),
  by: count.by,
  byName: (await tables.find('employees', { id: count.by })).name,
  reason: count.note,
  counted: toAmount(count.counted),
  firstDifference: toAmount(count.firstDifference),
  difference: toAmount(count.difference),
});

/** Whether a re-sent entry had reached the server before a count, and is late only by a restore. */
const firstCameBefore = async ({ tables, isResent, now }, count) => {
  const logged = isResent && (await tables.find('commands', { seq: count.seq }));
  if (!logged || logged.loggedAt < now) return false;
  return Boolean(await tables.find('resentWrites', { clientId: logged.clientId }));
};

/**
 * Takes a late `{ type, refId, delta }` out of the difference of the count after it, and puts that
 * count before the owner, once for all such entries. The `ledger` says what a subject is `about`,
 * and converts figures `toAmount` and `toStored`.
 */
export const correctCount = async (context, count, entry, ledger) => {
  const { tables } = context;
  const { subject, at, seq } = count;
  const difference = count.difference - entry.delta;
  await tables.update('counts', { subject, at, seq }, { difference });

  const reviews = await tables.findAll('reviews', 'refId', [count.id]);
  const open = reviews.find(row => !row.resolution);
  const wasOnTime = await firstCameBefore(context, count);
  if (wasOnTime && !open) return;
  // The owner is shown the difference as it was first found, which had the work that was on time.
  const shown = JSON.parse((open ?? reviews[0])?.body ?? '{}').firstDifference;
  const unshown = reviews.length > 0 ? count.firstDifference : count.difference;
  const found = shown === undefined ? unshown : ledger.toStored(shown);
  const firstDifference = found - (wasOnTime ? entry.delta : 0);
  const body = await describeCount(tables, { ...count, difference, firstDifference }, ledger);
  const earlier = JSON.parse(open?.details ?? '[]');
  const problems = wasOnTime ? earlier : withEntry(earlier, context, entry, ledger);
  if (!open) {
    await openReview(context, { kind: 'count', refId: count.id, state: 'flagged', problems, body });
    return;
  }
  // A count that was flagged as a command keeps that request's fields.
  const merged = { ...JSON.parse(open.body), ...body };
  const content = { details: JSON.stringify(problems), body: JSON.stringify(merged) };
  await tables.update('reviews', { id: open.id }, content);
  context.touch('review', open.id);
};
