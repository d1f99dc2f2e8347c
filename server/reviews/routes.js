import { sql } from 'kysely';

import { RuleError, invalidField } from '../../domain/errors.js';
import { pageSchema } from '../../domain/schemas/fields.js';
import { resolutionSchema } from '../../domain/schemas/reviews.js';
import { OWNER } from '../access/permissions.js';
import { command, lookup } from '../commands/defineRoute.js';
import { findRow } from '../records/findRecord.js';
import { limitBySize, readPage } from '../storage/paging.js';
import { confirmFlaggedSale, rejectFlaggedSale } from './flaggedSales.js';
import { postHeldCommand } from './heldCommands.js';
import { closeReview, openReviewRows, toReview } from './reviews.js';

const RESOLVERS_BY_STATE = {
  flagged: { confirm: confirmFlaggedSale, reject: rejectFlaggedSale },
  held: { confirm: postHeldCommand, reject: () => null },
};

// Only a sale can be undone. Any other flagged command stands, and the owner confirms seeing it.
const FOR_FLAGGED_OTHERS = {
  confirm: () => null,
  reject: () => {
    throw invalidField('action', 'this is posted, and can only be confirmed');
  },
};

const resolversOf = ({ kind, state }) =>
  state === 'flagged' && kind !== 'sale' ? FOR_FLAGGED_OTHERS : RESOLVERS_BY_STATE[state];

const REVIEW_SIZE = sql`octet_length(body) + octet_length(details)`;

const listReviews = async ({ store }, query) => {
  const [rows, order] = [openReviewRows(store), ['seq', 'reviews.id']];
  const page = await limitBySize(rows, query, { order, bytes: REVIEW_SIZE });
  return readPage(rows, page, { order, toRecord: toReview });
};

const resolveReview = async (context, body) => {
  const row = await findRow(context.store, 'review', context.id);
  if (row.resolution) throw new RuleError('already_done', 'This review is already resolved');
  const review = toReview(row);
  const resolution = await closeReview(context, row.id, body.action, body.note ?? null);
  const record = await resolversOf(review)[body.action](context, review, body);
  return { ...review, resolution, record };
};

export const REVIEW_ROUTES = [
  lookup('GET /reviews', {
    summary: 'List the flagged sales and held commands that wait, oldest first',
    roles: OWNER,
    schema: pageSchema,
    run: listReviews,
  }),
  command('POST /reviews/:id/resolve', {
    summary: 'Confirm or reject what waits',
    roles: OWNER,
    schema: resolutionSchema,
    run: resolveReview,
  }),
];
