import { toInstant } from '../storage/columns.js';
import { joinById } from '../storage/store.js';

/** A query for the reviews that wait, as the rows that `toReview` reads. */
export const openReviewRows = store =>
  store
    .from('reviews')
    .$call(joinById('employees', 'reviews.by'))
    .selectAll('reviews')
    .select('employees.name as byName')
    .where('resolution', 'is', null);

export const toReview = ({ id, kind, refId, state, by, byName, ...row }) => {
  const details = JSON.parse(row.details);
  const reasons = [...new Set(details.map(({ code }) => code))];
  const body = JSON.parse(row.body);
  return { id, kind, refId, state, reasons, details, body, at: toInstant(row.at), by, byName };
};

/** Puts a `flagged` sale, or a `held` command, before the owner with its `problems`. */
export const openReview = async (context, { kind, refId, state, problems, body }) => {
  const { actor, seq, at } = context;
  const refusals = problems.map(({ code, message, details }) => ({ code, message, details }));
  const content = { details: JSON.stringify(refusals), body: JSON.stringify(body) };
  const id = context.newId(`${state} review of ${refId}`);
  const row = { id, kind, refId, state, ...content, seq, at, by: actor.id };
  await context.store.insert('reviews', row);
  context.touch('review', row.id);
  return toReview({ ...row, byName: actor.name });
};

/** Closes a review, and gives the resolution that is logged with it. */
export const closeReview = async (context, id, action, note) => {
  const resolution = { action, note, by: context.actor.id, at: toInstant(context.now) };
  await context.store.update('reviews', { id }, { resolution: JSON.stringify(resolution) });
  context.touch('review', id);
  return resolution;
};

/** Closes the review of a sale that was voided while it was flagged. */
export const closeReviewOfSale = async (context, refId, note) => {
  const review = await context.store.find('reviews', { refId, state: 'flagged' });
  if (review && !review.resolution) await closeReview(context, review.id, 'reject', note);
};
