import { COMMANDS } from '../../domain/commands/index.js';
import { createMutex } from '../utilities/mutex.js';
import { commandStates } from './commandStates.js';

const COMMANDS_PER_ROUND = 100;
const FAILURES_BEFORE_SETTING_ASIDE = 5;
const BUSY_STATUSES = [429, 503];

const outcomeOf = ({ answer }) =>
  answer && !answer.held ? { status: 'posted', record: answer } : { status: 'queued' };

/** The one sender of the outbox. Each call takes the `{ employee, request }` that it acts as. */
export const createSender = ({ outbox, clock, isOnline, isIncluded }) => {
  const submitInTurn = createMutex();
  const replayInTurn = createMutex();
  const submitting = new Map();
  const failures = new Map();

  const unanswered = companyId => outbox.openOf(companyId).filter(command => !command.answer);

  // Another employee's command that the server is known to have holds nothing back.
  const statesFor = ({ id, companyId }, more = []) => {
    const matters = command => command.makerId === id || !isIncluded(command.clientId);
    return commandStates([...unanswered(companyId).filter(matters), ...more], id);
  };

  const nextFor = employee => statesFor(employee).find(({ state }) => state === 'waiting')?.command;

  const post = async (request, { kind, clientId }, body) => {
    let proof;
    const onProof = given => (proof = given);
    const answer = await request('POST', COMMANDS[kind].path, { body, onProof });
    outbox.answer(clientId, answer, proof);
    return answer;
  };

  const sendLive = async (request, command) => {
    const { clientId, body } = command;
    try {
      return outcomeOf({ answer: await post(request, command, body) });
    } catch (error) {
      // A refused command that cannot be erased would be sent after a restart, so it stands.
      const isWithdrawn =
        error.code !== 'offline' &&
        (await outbox.discard(clientId).then(
          () => true,
          () => false
        ));
      if (isWithdrawn) throw error;
      outbox.release(clientId);
      return { status: 'queued' };
    }
  };

  const storeAndSend = async ({ employee, request }, { kind, body, sale }) => {
    const known = await outbox.find(body.clientId);
    if (known) return outcomeOf(known);
    const fields = {
      clientId: body.clientId,
      companyId: employee.companyId,
      makerId: employee.id,
      makerName: employee.name,
      at: new Date(clock.stamp()).toISOString(),
      kind,
      body,
      // A return brings its sale, which the copy may lack.
      ...(sale && { sale }),
    };
    const states = statesFor(employee, [fields]);
    const isFirstInLine = states.find(({ state }) => state === 'waiting')?.command === fields;
    const isLive = isOnline() && isFirstInLine;
    const command = await outbox.add(fields, { isLive });
    return isLive ? sendLive(request, command) : { status: 'queued' };
  };

  const submit = (actor, draft) => {
    const { clientId } = draft.body;
    if (!submitting.has(clientId)) {
      const result = submitInTurn(() => storeAndSend(actor, draft));
      submitting.set(
        clientId,
        result.finally(() => submitting.delete(clientId))
      );
    }
    return submitting.get(clientId);
  };

  const sendQueued = async (request, command, more) => {
    await post(request, command, { ...command.body, queued: true, at: command.at, ...more });
    failures.delete(command.clientId);
  };

  const isHopeless = ({ clientId }, error, isServerHealthy) => {
    if (error.code !== 'offline') return error.code !== 'signed_out';
    if (!isServerHealthy || BUSY_STATUSES.includes(error.status)) return false;
    failures.set(clientId, (failures.get(clientId) ?? 0) + 1);
    return failures.get(clientId) >= FAILURES_BEFORE_SETTING_ASIDE;
  };

  const replay = async ({ employee, request }, { isServerHealthy }) => {
    let count = 0;
    for (; count < COMMANDS_PER_ROUND; count += 1) {
      const command = nextFor(employee);
      if (!command) break;
      try {
        await sendQueued(request, command);
      } catch (error) {
        if (!isHopeless(command, error, isServerHealthy)) throw error;
        outbox.setAside(command.clientId, error);
      }
    }
    return count;
  };

  const retry = async ({ employee, request }, clientId) => {
    const entry = statesFor(employee).find(({ command }) => command.clientId === clientId);
    if (entry?.state === 'setAside') await sendQueued(request, entry.command);
  };

  const sendForMaker = async ({ employee, request }, clientId) => {
    const commands = unanswered(employee.companyId);
    const chosen = commands.find(command => command.clientId === clientId);
    if (!chosen) return;
    const { makerId, order } = chosen;
    for (const command of commands) {
      const isDue = command.order <= order && !command.problem && command.makerId === makerId;
      if (isDue || command === chosen) await sendQueued(request, command, { madeBy: makerId });
    }
  };

  return {
    /** Stores a command, and sends it at once if the server is in reach and nothing waits before it. */
    submit,
    statesFor,
    hasBacklog: employee => Boolean(nextFor(employee)),
    /** Sends one round of waiting commands in order. Resolves with how many left the line. */
    replay: (...round) => replayInTurn(() => replay(...round)),
    /** Sends a set-aside command once more. */
    retry: (...command) => replayInTurn(() => retry(...command)),
    /** The owner sends another employee's command, after that employee's earlier ones. */
    sendForMaker: (...command) => replayInTurn(() => sendForMaker(...command)),
  };
};
