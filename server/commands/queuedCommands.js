import { z } from 'zod';

import { RuleError, forbidden, notFound } from '../../domain/errors.js';
import { OWNER, requireRole } from '../../domain/roles.js';
import { uuid } from '../../domain/schemas/fields.js';
import { openReview } from '../reviews/reviews.js';
import { QUEUE_FIELDS } from './defineRoute.js';
import { parseInput } from './parseInput.js';

export const HELD_STATUS = 202;

// Holding a command needs only its clientId. Any of these others that is wrong is left out.
const envelopeSchema = z.looseObject({
  clientId: uuid,
  id: uuid.nullish().catch(undefined),
  at: QUEUE_FIELDS.at.catch(undefined),
  madeBy: QUEUE_FIELDS.madeBy.catch(undefined),
});

/** A queued command's body as `parsed`. One that is `unreadable`, for that reason, stays as it came. */
export const parseQueued = (route, input) => {
  try {
    return { parsed: parseInput(route.input, input) };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { parsed: parseInput(envelopeSchema, input), unreadable: error };
  }
};

/**
 * The `actor` who made a command. Only the owner sends another's, once that one cannot sign in.
 * With an `unknownMaker`, which is a problem, the sender stands in.
 */
export const findMaker = async (tables, sender, madeBy) => {
  if (!madeBy || madeBy === sender.id) return { actor: sender };
  requireRole(sender, OWNER);
  const actor = await tables.find('employees', { id: madeBy });
  if (!actor) {
    const details = { field: 'madeBy', reason: 'unknownMaker' };
    return { actor: sender, unknownMaker: notFound('employee', details) };
  }
  if (!actor.archived) throw forbidden(`${actor.name} can still sign in and send this`);
  return { actor };
};

/** Posts a command from a phone's queue, or holds it whole for review, as it does given a `problem`. */
export const postOrHold = async (context, route, body, problem) => {
  const { value, error } = problem
    ? { error: problem }
    : await context.tables.attempt(() => route.run(context, body));
  if (!error) return { status: route.status, record: value };
  if (!(error instanceof RuleError)) throw error;

  const review = await openReview(context, {
    kind: route.queuedAs,
    refId: body.id ?? body.clientId,
    state: 'held',
    problems: error.stops ?? [error],
    body,
  });
  Object.assign(context.effects, { money: new Map(), numbers: {}, reasons: review.reasons });
  const record = { held: true, reviewId: review.id, reasons: review.reasons };
  return { status: HELD_STATUS, record };
};
