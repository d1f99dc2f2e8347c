import { RuleError } from '../../domain/errors.js';
import { forbidden, requireOverridesAllowed, requireRole } from '../access/permissions.js';
import { notFound } from '../records/findRecord.js';
import { openReview } from '../reviews/reviews.js';

const HELD_STATUS = 202;

/** Who made a queued command. Only the owner sends another's, once that one cannot sign in. */
export const findMaker = async (store, sender, madeBy) => {
  if (!madeBy || madeBy === sender.id) return sender;
  requireRole(sender, ['owner']);
  const maker = await store.find('employees', { id: madeBy });
  if (!maker) throw notFound('employee', { field: 'madeBy' });
  if (!maker.archived) throw forbidden(`${maker.name} can still sign in and send this`);
  return maker;
};

const post = (context, route, body) => {
  const { actor, sender } = context;
  requireRole(actor, route.roles);
  requireOverridesAllowed(actor, body);
  // A new customer moves no goods or money, and later commands depend on them.
  if (actor !== sender && route.queuedAs !== 'customer') {
    context.tolerate(new RuleError('sent_by_owner', `Sent by the owner for ${actor.name}`));
  }
  return route.run(context, body);
};

/** Posts a command from a phone's queue, or holds it whole for review. It is never refused. */
export const postOrHold = async (context, route, body) => {
  const { value, error } = await context.store.attempt(() => post(context, route, body));
  if (!error) return { status: route.status, record: value };
  if (!(error instanceof RuleError)) throw error;

  const review = await openReview(context, {
    kind: route.queuedAs,
    refId: body.id ?? body.clientId,
    state: 'held',
    problems: [...context.problems, error],
    body,
  });
  const record = { held: true, reviewId: review.id, reasons: review.reasons };
  return { status: HELD_STATUS, record };
};
