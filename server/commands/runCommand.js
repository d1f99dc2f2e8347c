import { RuleError } from '../../domain/errors.js';
import { requireOverridesAllowed, requireRole } from '../access/permissions.js';
import { markUsed } from '../records/referTo.js';
import { CommandContext } from './CommandContext.js';
import { answerOf, appendToLog, fingerprintOf, readLogHead } from './commandLog.js';
import { parseInput, parsePathId } from './parseInput.js';
import { findMaker, parseQueued, postOrHold } from './queuedCommands.js';

const repeatOf = async (store, logged, fingerprint) => {
  if (logged.fingerprint !== fingerprint) {
    throw new RuleError('client_id_reused', 'This clientId was already used for something else');
  }
  return { status: logged.status, json: await answerOf(store, logged) };
};

const runOnce = async (store, { route, sender, id, body, unreadable, fingerprint, now }) => {
  const { clientId } = body;
  const queued = Boolean(body.queued);
  const logged = await store.find('commands', { clientId });
  if (logged) return repeatOf(store, logged, fingerprint);

  const seq = (await readLogHead(store)).seq + 1;
  const { actor, unknownMaker } = await findMaker(store, sender, queued && body.madeBy);
  const at = queued && body.at ? Date.parse(body.at) : now;
  const delivery = queued ? 'queued' : 'live';
  const facts = { store, sender, actor, id, clientId, seq, now, at, delivery };
  const context = new CommandContext(facts);
  await markUsed(context, 'employee', actor);

  const { status, record } = queued
    ? await postOrHold(context, route, body, unreadable ?? unknownMaker)
    : { status: route.status, record: await route.run(context, body) };

  const { touched } = context;
  const entry = { seq, clientId, fingerprint, by: sender.id, loggedAt: now, status, record };
  await appendToLog(store, { touched, ...entry });
  return { status, json: JSON.stringify(record) };
};

/**
 * The way of every write: check the role, validate, take the company's lock, answer a repeat from
 * the log, run the handler, log it, and commit. It gives `{ status, json }` once that is durable.
 */
export const runCommand = async (services, route, sender, request) => {
  // A queued command outside its maker's role is held for the owner rather than refused.
  const isQueued = route.queuedAs && request.input?.queued === true;
  if (!isQueued) requireRole(sender, route.roles);
  const id = parsePathId(route, request.id);
  const { parsed, unreadable } = isQueued
    ? parseQueued(route, request.input)
    : { parsed: parseInput(route.input, request.input) };
  if (!isQueued) requireOverridesAllowed(sender, parsed);

  const body = route.prepare ? await route.prepare(services, parsed, sender) : parsed;
  const fingerprint = fingerprintOf(route, id, body);
  const now = services.clock.now();
  return services.database.write(sender.tenant, store =>
    runOnce(store, { route, sender, id, body, unreadable, fingerprint, now })
  );
};
