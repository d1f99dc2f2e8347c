import { RuleError } from '../../domain/errors.js';
import { fingerprintOf } from '../commands/commandLog.js';
import { parseInput } from '../commands/parseInput.js';
import { parseQueued } from '../commands/queuedCommands.js';
import { guessLastNumbers } from './numbers.js';
import { digestOf, isSigned, keptFingerprintOf, readProof, sign } from './proofs.js';
import { newRestore, restoreOf, saveRestore } from './restoreState.js';

// Only fills the place of a PIN. No re-sent write checks it or stores it.
const UNREAD_PIN = '0000';

/** A re-sent body as its route reads it: `{ parsed, unreadable }`. */
const parseResent = (route, body) =>
  route.queuedAs ? parseQueued(route, body) : { parsed: parseInput(route.input, body) };

const proveWrite = async (services, routes, company, { proof, body, answer }) => {
  const { run, by } = readProof(proof) ?? {};
  const route = routes.get(run?.route);
  if (!route) return null;
  // Phones keep no password, so one that nobody knows stands in for it.
  const password = body.password === true ? sign(company, `password ${proof}`) : body.password;
  const pin = body.pin === true ? UNREAD_PIN : body.pin;
  const { parsed } = parseResent(route, { ...body, password, pin });
  const kept = (route.prepare ? keptFingerprintOf : fingerprintOf)(route, run.id, parsed);
  if (!isSigned(company, proof, kept)) return null;
  if (run.answer && run.answer !== digestOf(answer ?? null)) return null;
  const sender = { id: by, isResending: true };
  const ready = route.prepare ? await route.prepare(services, parsed, sender) : parsed;
  return {
    proof,
    fingerprint: fingerprintOf(route, run.id, ready),
    body: { ...ready, ...(run.answer && route.againWith(answer)) },
  };
};

const nullIfRefused = error => (error instanceof RuleError ? null : Promise.reject(error));

/** Of some `{ proof, body, answer }`, those that this company did accept, each with its body ready to run. */
export const proveWrites = async (services, routes, { tenant }, writes) => {
  const company = await services.database.read(tenant, tables => tables.find('companies', {}));
  const proven = [];
  for (const write of writes) {
    proven.push(await proveWrite(services, routes, company, write).catch(nullIfRefused));
  }
  return proven.filter(Boolean);
};

/** Opens the restore that lost these rows. A phone that is late opens the last one again. */
const noticeRestore = async ({ tables, company, now }, rows) => {
  const known = restoreOf(company);
  const isKnown = known && rows.every(({ madeAt }) => madeAt <= known.noticedAt);
  const restore = isKnown ? known : newRestore(now, await guessLastNumbers(tables));
  await saveRestore(tables, { ...restore, isOpen: true });
};

/** Keeps the proven writes that the server lacks, to be posted. Gives the clientIds that it now has. */
export const receiveWrites = async (context, { writes }) => {
  const { tables, actor, now } = context;
  const received = writes.map(({ body }) => body.clientId);
  const logged = await tables.findByKey('commands', 'clientId', received);
  const kept = await tables.findByKey('resentWrites', 'clientId', received);
  const lost = new Map();
  for (const { proof, fingerprint, body } of writes) {
    const { clientId } = body;
    if (logged.has(clientId) || kept.has(clientId)) continue;
    const first = readProof(proof);
    lost.set(clientId, {
      clientId,
      route: first.run.route,
      makerId: first.run.makerId ?? first.by,
      madeAt: first.now,
      firstSeq: first.seq,
      sentBy: actor.id,
      arrivedAt: now,
      state: 'waiting',
      proof,
      fingerprint,
      body: JSON.stringify(body),
    });
  }
  const rows = [...lost.values()];
  await tables.insertAll('resentWrites', rows);
  if (rows.length > 0) await noticeRestore(context, rows);
  return { received };
};
