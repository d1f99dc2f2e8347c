import { isDeepStrictEqual } from 'node:util';

import { RuleError, notFound } from '../../domain/errors.js';
import { CommandContext } from '../commands/CommandContext.js';
import { appendToLog, readLogHead } from '../commands/commandLog.js';
import { HELD_STATUS, parseQueued, postOrHold } from '../commands/queuedCommands.js';
import { markUsed } from '../records/referTo.js';
import { outcomeOf, readProof } from './proofs.js';

// Tills get their turn between transactions, so a large document has one to itself.
const WRITES_A_TRANSACTION = 20;
const CHARACTERS_A_TRANSACTION = 20_000;

const contextFor = async (tables, row, { by, now, status, run }, maker) =>
  new CommandContext({
    tables,
    company: await tables.find('companies', {}),
    sender: { id: by },
    // The role is the one of that time, and the warehouse was allowed then.
    actor: { ...maker, role: run.role, warehouseId: null },
    id: run.id,
    clientId: row.clientId,
    seq: (await readLogHead(tables)).seq + 1,
    now,
    at: run.at ?? now,
    delivery: 'queued',
    firstRun: run,
    wasHeld: status === HELD_STATUS,
  });

const runAsFirstTime = async (context, route, body) => {
  const { money, reasons } = context.firstRun;
  const record = await route.run(context, body);
  if (!isDeepStrictEqual(outcomeOf(context), { money, reasons })) {
    throw new RuleError('differs', 'It would not come out as it did the first time');
  }
  return { status: route.status, record };
};

/** Runs and logs one write. Unless it `isForced`, it throws if the outcome is not the first one. */
const post = async (tables, route, row, isForced) => {
  const first = readProof(row.proof);
  const body = JSON.parse(row.body);
  const maker = await tables.find('employees', { id: row.makerId });
  const noMaker = maker ? undefined : notFound('employee', { reason: 'unknownMaker' });
  const mayHold = route.queuedAs && (isForced || (maker && first.status === HELD_STATUS));
  if (noMaker && !mayHold) throw noMaker;

  const actor = maker ?? (await tables.find('employees', { id: row.sentBy }));
  const context = await contextFor(tables, row, first, actor);
  await markUsed(context, 'employee', actor);
  let outcome;
  if (mayHold) {
    outcome = await postOrHold(
      context,
      route,
      body,
      parseQueued(route, body).unreadable ?? noMaker
    );
  } else if (isForced) {
    outcome = { status: route.status, record: await route.run(context, body) };
  } else {
    outcome = await runAsFirstTime(context, route, body);
  }

  await appendToLog(tables, {
    ...outcome,
    touched: context.touched,
    seq: context.seq,
    clientId: row.clientId,
    fingerprint: row.fingerprint,
    by: first.by,
    loggedAt: first.now,
    firstRun: JSON.stringify(first.run),
  });
};

/** Resolves with whether the write no longer waits. */
const tryToPost = async (tables, routes, clientId, isForced) => {
  const row = await tables.find('resentWrites', { clientId });
  if (row.state !== 'waiting') return true;
  const { error } = (await tables.find('commands', { clientId }))
    ? {}
    : await tables.attempt(() => post(tables, routes.get(row.route), row, isForced));
  if (error && !(error instanceof RuleError)) throw error;
  if (!error) {
    await tables.update(
      'resentWrites',
      { clientId },
      { state: 'posted', body: null, problem: null }
    );
    return true;
  }
  const { code, message, details } = error;
  // Someone has voided, accepted or decided the same thing since the restore, and that stands.
  const state = code === 'already_done' ? 'failed' : 'waiting';
  const problem = JSON.stringify({ code, message, details });
  if (problem !== row.problem)
    await tables.update('resentWrites', { clientId }, { state, problem });
  return state === 'failed';
};

/** A query for the re-sent writes in some states, in the order in which they first came. */
export const resentRows = (tables, states) =>
  tables.from('resentWrites').where('state', 'in', states).orderBy('madeAt').orderBy('firstSeq');

const inTransactions = writes => {
  const groups = [];
  let size = Infinity;
  for (const write of writes) {
    size += write.size;
    if (size > CHARACTERS_A_TRANSACTION || groups.at(-1).length === WRITES_A_TRANSACTION) {
      groups.push([]);
      size = write.size;
    }
    groups.at(-1).push(write);
  }
  return groups;
};

/** Tries each in turn, and again while that gets any further. Gives those that are left. */
const postInRounds = async (write, routes, rows, isForced) => {
  const left = [];
  for (const group of inTransactions(rows)) {
    await write(async tables => {
      for (const row of group) {
        if (!(await tryToPost(tables, routes, row.clientId, isForced))) left.push(row);
      }
    });
  }
  return left.length < rows.length ? postInRounds(write, routes, left, isForced) : left;
};

/**
 * Posts the waiting writes that now come out as they first did. When `isForced`, the rest then post
 * as they can, under the rules for queued work, and those that cannot have `failed`.
 */
export const postResent = async ({ database }, routes, { tenant }, options = {}) => {
  const { isForced = false, madeSince = 0 } = options;
  const write = work => database.write(tenant, work);
  const rows = await database.read(tenant, tables =>
    resentRows(tables, ['waiting'])
      .where('madeAt', '>=', madeSince)
      .select(['clientId', tables.db.fn('length', ['body']).as('size')])
      .execute()
  );
  const waiting = await postInRounds(write, routes, rows, false);
  if (!isForced) return;
  const failed = await postInRounds(write, routes, waiting, true);
  const clientIds = failed.map(row => row.clientId);
  await write(tables =>
    tables.updateAll('resentWrites', 'clientId', clientIds, { state: 'failed' })
  );
};
