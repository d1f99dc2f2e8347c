import { withoutPassport } from '../../domain/passports.js';
import { inBatches } from '../../domain/inBatches.js';
import { createListeners } from '../utilities/listeners.js';
import {
  COMMAND_FORMAT,
  byOrder,
  expiredAmong,
  openKey,
  parseFinishedKey,
  readOutbox,
  finishedKey,
  unseenKey,
} from './outboxStorage.js';

const COMMANDS_PER_CALL = 100;

// A passport that was typed here stays in its body, which may have to be sent again.
const toText = command =>
  JSON.stringify({ ...command, answer: command.answer && withoutPassport(command.answer) });

const entriesOf = (commands, keyOf) =>
  Object.fromEntries(commands.map(command => [keyOf(command), toText(command)]));

const ownOpenKey = ({ clientId }) => openKey(clientId);

/**
 * Every command made on this phone, under a key of its own. A command is open until the server has
 * answered it and the copy shows its result. It is then finished, and kept for a week in case the
 * server is restored from a backup. A write that needs the server is never open: it is kept
 * among the finished from the start. An answer is written under the finished key at once, so finishing
 * only removes the open one.
 */
export const createOutbox = ({ storage, clock }) => {
  const listeners = createListeners();
  const live = new Set();
  let open = new Map();
  let finished = new Map();
  let unseen = new Set();
  let lastOrder = 0;

  const write = commands => storage.write(entriesOf(commands, ownOpenKey));

  const load = async () => {
    const stored = await readOutbox(storage);
    open = new Map(stored.open.map(command => [command.clientId, command]));
    finished = new Map(stored.finished.map(entry => [entry.clientId, entry]));
    unseen = new Set(stored.unseen);
    lastOrder = Math.max(stored.open.at(-1)?.order ?? 0, stored.finished.at(-1)?.order ?? 0);
  };

  const add = async (fields, { isLive }) => {
    lastOrder += 1;
    const command = { format: COMMAND_FORMAT, order: lastOrder, ...fields };
    await write([command]);
    open.set(command.clientId, command);
    // Nothing counts a live command, so nobody needs to hear of it yet.
    if (isLive) live.add(command.clientId);
    else listeners.notify();
    return command;
  };

  const keptKeyOf = command =>
    finished.get(command.clientId)?.key ?? finishedKey(command, clock.now());

  const writeAnswered = async commands => {
    const keys = new Map(commands.map(command => [command, keptKeyOf(command)]));
    await storage.write(entriesOf(commands, command => keys.get(command)));
    keys.forEach((key, command) =>
      finished.set(command.clientId, { ...command, ...parseFinishedKey(key) })
    );
  };

  const update = (clientId, changes, save) => {
    const command = { ...open.get(clientId), ...changes };
    open.set(clientId, command);
    live.delete(clientId);
    // If this note is lost, the command is sent once more after a restart, which does no harm.
    save([command]).catch(() => {});
    listeners.notify();
  };

  const discard = async clientId => {
    await storage.remove([openKey(clientId)]);
    open.delete(clientId);
    live.delete(clientId);
  };

  const forget = async entries => {
    if (entries.length === 0) return;
    const marks = entries.map(({ clientId }) => clientId).filter(id => unseen.has(id));
    await storage.remove([...entries.map(({ key }) => key), ...marks.map(unseenKey)]);
    for (const { clientId } of entries) [finished, unseen].forEach(ids => ids.delete(clientId));
  };

  const forgetExpired = () => forget(expiredAmong([...finished.values()]));

  const keep = async ({ clientId, companyId, makerId, bodies, answer, proof }) => {
    const order = finished.get(clientId)?.order ?? (lastOrder += 1);
    const kept = {
      format: COMMAND_FORMAT,
      order,
      clientId,
      companyId,
      makerId,
      bodies,
      answer,
      proof,
    };
    const key = keptKeyOf(kept);
    finished.set(clientId, { ...kept, ...parseFinishedKey(key) });
    unseen.add(clientId);
    await storage.write({ [key]: toText(kept), [unseenKey(clientId)]: '' });
  };

  const markSeen = async write => {
    await storage.remove([unseenKey(write.clientId)]);
    unseen.delete(write.clientId);
    await forgetExpired();
  };

  const finish = async commands => {
    for (const batch of inBatches(commands, COMMANDS_PER_CALL)) {
      const unwritten = batch.filter(each => finished.get(each.clientId)?.answer !== each.answer);
      if (unwritten.length > 0) await writeAnswered(unwritten);
      await storage.remove(batch.map(ownOpenKey));
      for (const { clientId } of batch) open.delete(clientId);
    }
    if (commands.length > 0) await forgetExpired();
  };

  const find = async clientId => {
    if (open.has(clientId)) return open.get(clientId);
    const entry = finished.get(clientId);
    if (!entry) return null;
    return entry.bodies ? entry : storage.readJson(entry.key);
  };

  // All in one write, so that the sender never meets a sale before the customer made for it.
  const reopen = async clientIds => {
    const found = (await Promise.all(clientIds.map(find))).filter(command => command?.kind);
    if (found.length === 0) return;
    const commands = found.map(({ answer, proof, ...command }) => ({
      ...command,
      at: answer?.at ?? command.at,
      // Null, so that a start does not take up the lost answer that is still under its finished key.
      answer: null,
    }));
    await write(commands);
    const all = [...open.values(), ...commands].sort(byOrder);
    open = new Map(all.map(command => [command.clientId, command]));
    listeners.notify();
  };

  const ofCompany = (entries, companyId) =>
    [...entries.values()].filter(entry => entry.companyId === companyId);

  const keptOf = companyId =>
    ofCompany(finished, companyId)
      .filter(({ clientId }) => !open.has(clientId))
      .concat(ofCompany(open, companyId))
      .sort(byOrder);

  return {
    load,
    /** Whether a command was stored here and not refused. */
    has: clientId => open.has(clientId) || finished.has(clientId),
    isOpen: clientId => open.has(clientId),
    isLive: clientId => live.has(clientId),
    find,
    /** A company's open commands, oldest first, less one whose maker still waits for its answer. */
    openOf: companyId => ofCompany(open, companyId).filter(({ clientId }) => !live.has(clientId)),
    /** All that is kept for a company, oldest first. One finished before this start is only its key. */
    keptOf,
    /** Stores a command. A live one is not pending until `release`, as it may yet be refused. */
    add,
    release: clientId => {
      live.delete(clientId);
      listeners.notify();
    },
    /** Erases a live command. */
    discard,
    /** Notes the server's answer and its proof. */
    answer: (clientId, answer, proof) =>
      update(clientId, { answer, proof, problem: null }, writeAnswered),
    setAside: (clientId, { code, message, details }) =>
      update(clientId, { problem: { code, message, details } }, write),
    finish,
    /** Stores a write that needs the server, with the `bodies` sent and, once known, its `answer` and `proof`. */
    keep,
    /** Erases such a write. */
    drop: clientId => forget([finished.get(clientId)].filter(Boolean)),
    /** The clientIds of such writes that the copy does not show, until `markSeen`. */
    unseen: () => [...unseen],
    markSeen,
    /** Returns answered commands to the queue, in their first order and at the server's time.
     * It is for those that have no proof, as from release 0.2.0. */
    reopen,
    subscribe: listeners.subscribe,
  };
};
