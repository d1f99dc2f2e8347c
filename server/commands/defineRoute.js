import { z } from 'zod';

import { instant, uuid } from '../../domain/schemas/fields.js';

/** What a phone adds to a command that it sends from its queue. */
export const QUEUE_FIELDS = {
  queued: z.boolean().nullish(),
  at: instant.nullish(),
  madeBy: uuid.nullish(),
};

const addressOf = name => {
  const [method, path] = name.split(' ');
  return { name, method, path };
};

/**
 * A write, such as `command('POST /sales', {...})`.
 * - `roles` may call it, with a body that fits `schema` and has a clientId.
 * - `run(context, body)` holds its business logic, and gives the answer.
 * - `creates`: it makes a record, which may bring its own `id`.
 * - `queuedAs`: a phone may replay it from its queue, and this is its kind in a review.
 * - `prepare(services, body, sender)` gives the body to run and log, before the lock is taken.
 * - `afterwards(services, body, sender)` runs once it has committed, and before it is answered.
 * - `againWith(answer)` gives fields of its first answer to add to its body when it is re-sent.
 * - `isUnproven`: its answer has no proof, so it is not sent again after a restore.
 */
export const command = (name, { schema = z.object({}), ...definition }) => ({
  ...addressOf(name),
  ...definition,
  isCommand: true,
  status: definition.creates ? 201 : 200,
  input: schema.safeExtend({
    clientId: uuid,
    ...(definition.creates && { id: uuid.nullish() }),
    ...(definition.queuedAs && QUEUE_FIELDS),
  }),
});

/**
 * A read. `run(context, query)` sees one snapshot of the company. Long work that needs no snapshot
 * goes in `warmUp(services, query, actor)`, before it.
 */
export const lookup = (name, { schema = z.object({}), ...definition }) => ({
  ...addressOf(name),
  ...definition,
  isCommand: false,
  status: 200,
  input: schema,
});
