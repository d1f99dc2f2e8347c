import { readableBody } from '../../domain/commands/storedCommands.js';
import { notFound } from '../../domain/errors.js';
import { toInstant } from '../storage/columns.js';
import { joinById } from '../storage/companyTables.js';
import { describeWork } from './describeWork.js';
import { tellMakers } from './notices.js';

/** A query for the rows that `toReview` reads. */
export const reviewRows = tables =>
  tables
    .from('reviews')
    .$call(joinById('employees', 'reviews.by'))
    .selectAll('reviews')
    .select('employees.name as byName');

export const openReviewRows = tables => reviewRows(tables).where('resolution', 'is', null);

export const toReview = ({ id, kind, refId, state, by, byName, ...row }) => {
  const details = JSON.parse(row.details);
  return {
    id,
    kind,
    refId,
    state,
    reasons: [...new Set(details.map(({ code }) => code))],
    details,
    body: JSON.parse(row.body),
    about: JSON.parse(row.about ?? null),
    at: toInstant(row.at),
    by,
    byName,
    resolution: JSON.parse(row.resolution ?? null),
  };
};

/** What anyone who takes money may know of a contract's payment that waits in Review, or null. */
export const toPaymentInReview = row => {
  const review = toReview(row);
  const { kind, refId, amount, accountId } = readableBody(review);
  if (kind !== 'contract' || !refId) return null;
  const { id, state, at, byName } = review;
  return { id, state, contractId: refId, amount, accountId, at, byName };
};

export const findReview = async (tables, id) => {
  const row = await reviewRows(tables).where('reviews.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('review');
  return toReview(row);
};

const announce = async (context, review) => {
  context.touch('review', review.id);
  if (review.kind === 'payment') context.touch('paymentInReview', review.id);
  await tellMakers(context, review);
  return review;
};

/**
 * Puts work that is `flagged` or `held` before the owner, with its `problems`. Unless it was
 * `made` by another `actor` `at` another time, it is this command's.
 */
export const openReview = async (
  context,
  { kind, refId, state, problems, body },
  made = context
) => {
  const { tables, seq } = context;
  const { actor, at } = made;
  const refusals = problems.map(({ code, message, details }) => ({ code, message, details }));
  const content = {
    details: JSON.stringify(refusals),
    body: JSON.stringify(body),
    about: JSON.stringify(await describeWork(tables, { kind, body })),
  };
  const id = context.newId(`${state} review of ${refId}`);
  const row = { id, kind, refId, state, ...content, seq, at, by: actor.id };
  await tables.insert('reviews', row);
  return announce(context, toReview({ ...row, byName: actor.name }));
};

/** Closes a review with its `{ action, note, ... }`, and gives it with that resolution. */
export const closeReview = async (context, review, outcome) => {
  const { tables, actor, now } = context;
  const resolution = { ...outcome, by: actor.id, byName: actor.name, at: toInstant(now) };
  await tables.update('reviews', { id: review.id }, { resolution: JSON.stringify(resolution) });
  return announce(context, { ...review, resolution });
};

/** The row of the review in which a posted record waits, if it does. */
export const findOpenFlag = (tables, refId) =>
  openReviewRows(tables)
    .where(eb => eb.and({ refId, state: 'flagged' }))
    .executeTakeFirst();

/** Closes the review of a sale or a payment that was undone while it was flagged. */
export const closeReviewOf = async (context, refId, note) => {
  const row = await findOpenFlag(context.tables, refId);
  if (row) await closeReview(context, toReview(row), { action: 'reject', note });
};
