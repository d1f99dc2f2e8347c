import { sql } from 'kysely';
import { z } from 'zod';

import { RuleError, invalidField } from '../../domain/errors.js';
import { EVERYONE, OWNER } from '../../domain/roles.js';
import { MAX_PAGE_SIZE, listOf, pageSchema, queryFlag, uuid } from '../../domain/schemas/fields.js';
import { resolutionSchema } from '../../domain/schemas/reviews.js';
import { command, lookup } from '../commands/defineRoute.js';
import { limitBySize, readPage } from '../storage/paging.js';
import { keepPayment, returnPayment } from './flaggedPayments.js';
import { keepReturn } from './flaggedReturns.js';
import { confirmFlaggedSale, rejectFlaggedSale } from './flaggedSales.js';
import { postHeldCommand } from './heldCommands.js';
import { closeNotices } from './notices.js';
import { findRelated } from './relatedRecords.js';
import { closeReview, findReview, reviewRows, toReview } from './reviews.js';

const givingRecord =
  resolve =>
  async (...request) => ({ record: await resolve(...request) });

const justClose = () => ({ record: null });

const refuseRejection = () => {
  throw invalidField('action', 'this is posted, and can only be confirmed');
};

// Each action gives the `record` that results, and whatever else belongs in the resolution.
const HELD_ACTIONS = { confirm: postHeldCommand, reject: justClose };

const FLAGGED_ACTIONS = {
  sale: { confirm: givingRecord(confirmFlaggedSale), reject: givingRecord(rejectFlaggedSale) },
  payment: { confirm: keepPayment, reject: returnPayment },
  return: { confirm: keepReturn, reject: refuseRejection },
  anyOther: { confirm: justClose, reject: refuseRejection },
};

const actionsOf = ({ kind, state }) =>
  state === 'held' ? HELD_ACTIONS : (FLAGGED_ACTIONS[kind] ?? FLAGGED_ACTIONS.anyOther);

const REVIEW_SIZE = sql`octet_length(body) + octet_length(details)`;

const listReviews = async ({ tables }, { resolved, ...query }) => {
  const rows = reviewRows(tables).where('resolution', resolved ? 'is not' : 'is', null);
  const sorting = { order: ['seq', 'reviews.id'], direction: resolved ? 'desc' : 'asc' };
  const page = await limitBySize(rows, query, { ...sorting, bytes: REVIEW_SIZE });
  return readPage(rows, page, { ...sorting, toRecord: toReview });
};

const readReview = async ({ tables, id }) => {
  const review = await findReview(tables, id);
  return { ...review, ...(await findRelated(tables, review)) };
};

const resolveReview = async (context, body) => {
  const review = await findReview(context.tables, context.id);
  if (review.resolution) throw new RuleError('already_done', 'This review is already resolved');
  const { action, note = null } = body;
  const { record, ...outcome } = await actionsOf(review)[action](context, review, body);
  return { ...(await closeReview(context, review, { action, note, ...outcome })), record };
};

const closeOwnNotices = async (context, { ids }) => {
  const rows = await context.tables.findAll('notices', 'id', ids);
  const own = rows.filter(({ employeeId }) => employeeId === context.actor.id);
  await closeNotices(context, own);
  return { closed: own.length };
};

export const REVIEW_ROUTES = [
  lookup('GET /reviews', {
    summary: 'List the reviews that wait, oldest first, or the resolved ones, newest first',
    roles: OWNER,
    schema: pageSchema.extend({ resolved: queryFlag.optional() }),
    run: listReviews,
  }),
  lookup('GET /reviews/:id', {
    summary: 'Read a review, with the records that it is about and those that it clashed with',
    roles: OWNER,
    run: readReview,
  }),
  command('POST /reviews/:id/resolve', {
    summary: 'Confirm or reject what waits',
    roles: OWNER,
    schema: resolutionSchema,
    run: resolveReview,
  }),
  command('POST /notices/close', {
    summary: 'Close notices about your own work',
    roles: EVERYONE,
    schema: z.object({ ids: listOf(uuid, 1, MAX_PAGE_SIZE) }),
    run: closeOwnNotices,
  }),
];
