import { RuleError } from '../../domain/errors.js';
import { requireOverridesAllowed, requireRole } from '../../domain/roles.js';
import { markUsed } from '../records/referTo.js';
import { firstRunOf, keptFingerprintOf, proofOf } from '../restore/proofs.js';
import { CommandContext } from './CommandContext.js';
import { answerOf, appendToLog, fingerprintOf, readLogHead } from './commandLog.js';
import { parseInput, parsePathId } from './parseInput.js';
import { findMaker, parseQueued, postOrHold } from './queuedCommands.js';

// A phone waits 15 s for an answer. Within twice that, the server's own time is the more exact.
const DELAYS_MS = { least: 30_000, most: 24 * 60 * 60 * 1000 };

/** When a live request was made. A network may deliver one long after its phone gave up. */
const timeOfLive = (sentAt, now) =>
  now - sentAt > DELAYS_MS.least && now - sentAt < DELAYS_MS.most ? sentAt : now;

const repeatOf = async (tables, company, logged, fingerprint) => {
  if (logged.fingerprint !== fingerprint) {
    throw new RuleError('client_id_reused', 'This clientId was already used for something else');
  }
  const json = await answerOf(tables, logged);
  return { status: logged.status, json, proof: proofOf(company, logged), isRepeat: true };
};

const runOnce = async (tables, request) => {
  const { route, sender, id, body, unreadable, fingerprint, keptFingerprint, now } = request;
  const { clientId } = body;
  const queued = Boolean(body.queued);
  const company = await tables.find('companies', {});
  const logged = await tables.find('commands', { clientId });
  if (logged) return repeatOf(tables, company, logged, fingerprint);

  const seq = (await readLogHead(tables)).seq + 1;
  const { actor, unknownMaker } = await findMaker(tables, sender, queued && body.madeBy);
  const at = queued && body.at ? Date.parse(body.at) : timeOfLive(request.sentAt, now);
  const delivery = queued ? 'queued' : 'live';
  const facts = { tables, company, sender, actor, id, clientId, seq, now, at, delivery };
  const context = new CommandContext(facts);
  await markUsed(context, 'employee', actor);

  const { status, record } = queued
    ? await postOrHold(context, route, body, unreadable ?? unknownMaker)
    : { status: route.status, record: await route.run(context, body) };

  const firstRun = route.isUnproven
    ? null
    : JSON.stringify(firstRunOf(context, route, { keptFingerprint, record }));
  const entry = { seq, clientId, fingerprint, by: sender.id, loggedAt: now, status, firstRun };
  await appendToLog(tables, { touched: context.touched, record, ...entry });
  return { status, json: JSON.stringify(record), proof: proofOf(company, entry) };
};

/**
 * The way of every write: check the role, validate, take the company's lock, answer a repeat from
 * the log, run the handler, log it, and commit. It gives `{ status, json, proof }` once that is
 * durable.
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
  const keptFingerprint = route.prepare && keptFingerprintOf(route, id, parsed);
  const times = { now: services.clock.now(), sentAt: request.sentAt };
  const answer = await services.database.write(sender.tenant, tables =>
    runOnce(tables, { route, sender, id, body, unreadable, fingerprint, keptFingerprint, ...times })
  );
  if (!answer.isRepeat) await route.afterwards?.(services, body, sender);
  return answer;
};
