import { sendForMaker, submitCommand } from '../../src/actions/commands.js';
import { signIn, signOut, startApp } from '../../src/actions/session.js';
import { syncNow } from '../../src/actions/sync.js';
import { sendOrFind } from '../../src/actions/writes.js';
import { selectEmployee, selectStartError } from '../../src/selectors/session.js';
import { selectPendingCount, selectSyncProblem } from '../../src/selectors/sync.js';
import { choresOf, deedsOf } from './deeds/index.js';
import { PASSWORD } from './openShop.js';
import { createSimulatedPhone } from './simulatedPhone.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './timeline.js';

const TRIES_TO_FIND_WORK = 4;
/** Errors after which nobody knows whether a write was saved, so it is tried again. */
const UNKNOWN_OUTCOMES = ['offline', 'signed_out', 'storage_failed'];

/** The people at one phone. They do one deed at a time, and hands move by what the phone showed. */
export const createStaff = (run, post) => {
  const { timeline, random, faults, world, host, network, note, fail } = run;
  const { name } = post;
  let turn = 0;
  let isWaiting = false;
  let isSynced = false;
  let inHand = null;
  let nextDeed = null;

  const phone = createSimulatedPhone(run, {
    name,
    onKill: () => {
      isWaiting = false;
    },
  });
  const { controls } = phone;
  const select = selector => selector(phone.store().getState());
  const services = () => phone.store().services;
  const signedIn = () => world.get(select(selectEmployee).id);

  const waitFor = async action => {
    isWaiting = true;
    const [result] = await Promise.allSettled([phone.store().dispatch(action)]);
    isWaiting = false;
    if (result.reason && !result.reason.code) fail('app error', `${name}: ${result.reason.stack}`);
    return result;
  };

  const end = (outcome, { record, error }) => {
    const deed = Object.assign(inHand, { endedAt: timeline.now(), error });
    inHand = null;
    note(`${name}: ${deed.clientId} is ${outcome}${error ? `: ${error.message}` : ''}`);
    world.end(deed, outcome);
    if (outcome === 'done') deed.onDone?.(record);
    nextDeed = deed.next;
    if (deed.takesMinutes) timeline.skip(MINUTE_MS);
  };

  const submit = async () => {
    const { command, clientId } = inHand;
    const action = submitCommand({ ...command, body: { id: clientId, ...command.body, clientId } });
    const store = phone.store();
    // The second tap of a double tap.
    if (random.chance(0.1)) queueMicrotask(() => store.dispatch(action).catch(() => {}));
    const { value, reason } = await waitFor(action);
    end(value ? 'done' : 'refused', { error: reason });
  };

  const save = async () => {
    const [method, path, body] = inHand.write;
    const action = sendOrFind(method, path, { ...body, clientId: inHand.clientId });
    const { value, reason } = await waitFor(action);
    if (value) end('done', value);
    else if (!UNKNOWN_OUTCOMES.includes(reason.code)) end('refused', { error: reason });
  };

  /** Begins the first of these deeds that there is occasion for. */
  const beginOneOf = async plans => {
    const { shop, newId } = services();
    const read = controls.isConnected && host.isUp() ? host.readerFor('owner') : null;
    const scene = { ...run, post, branch: world.named(post.branch), shop, newId, read };
    scene.employee = select(selectEmployee);
    for (const plan of plans) {
      const planned = await plan(scene);
      if (!planned || (planned.write && !controls.isConnected)) continue;
      const maker = signedIn();
      const deed = { kind: plan.name, holds: [], ...planned, maker, phoneName: name };
      deed.moves = [...(planned.moves ?? []), [maker, 0]];
      if (!world.begin(deed)) continue;
      if (deed.takesMinutes) timeline.skip(2 * MINUTE_MS);
      inHand = Object.assign(deed, {
        clientId: newId(),
        begunAt: timeline.now(),
        lastHeardAt: network.heardAt(name),
        unsureOfTimeSince: deed.command ? phone.unsureOfTimeSince() : null,
      });
      note(`${name}: ${maker.name} ${deed.says} (${deed.clientId})`);
      (deed.command ? submit : save)();
      return true;
    }
    return false;
  };

  /** The owner comes by only to send the work of someone who was dismissed. */
  const whoseTurn = () => {
    const own = world.all('employee').filter(employee => employee.post === name);
    const present = own.filter(employee => !employee.isDismissed);
    if (run.isCalm && present.length < own.length) present.push(world.named('owner'));
    return present[turn % present.length];
  };

  const signInNext = async () => {
    const employee = inHand?.maker ?? whoseTurn();
    note(`${name}: ${employee.name} signs in`);
    const { reason } = await waitFor(signIn({ login: employee.name, password: PASSWORD }));
    isSynced = false;
    if (reason) turn += 1;
  };

  const handOver = () => {
    note(`${name}: ${signedIn().name} signs out`);
    turn += 1;
    waitFor(signOut());
  };

  /** Gets the app to its first screen, and sees the deed in hand through. True once both are so. */
  const getReady = () => {
    const phase = phone.phase();
    if (isWaiting || phase === 'dead') return false;
    if (phase === 'starting' && select(selectStartError)) waitFor(startApp());
    if (phase === 'signedOut') signInNext();
    if (phase !== 'ready') return false;
    // After a kill, the cart is gone exactly if the outbox has its command.
    if (inHand?.command) end(services().outbox.has(inHand.clientId) ? 'done' : 'refused', {});
    if (inHand) save();
    else if (signedIn().isDismissed) handOver();
    return !isWaiting;
  };

  const act = async () => {
    if (!controls.isConnected) controls.setConnected(random.chance(0.15));
    else if (faults.strikes('outage', name)) controls.setConnected(false);
    if (faults.strikes('wrongClock', name)) {
      phone.setClockError(random.between(-400, 400) * random.pick([MINUTE_MS, HOUR_MS, DAY_MS]));
    }
    if (!getReady()) return;

    const roll = random.between(1, 40);
    if (roll === 1) handOver();
    else if (roll <= 4) controls.setForeground(random.chance(0.6));
    else if (roll === 5) phone.store().dispatch(syncNow());
    else {
      const deeds = deedsOf(post.role);
      const anyOthers = Array.from({ length: TRIES_TO_FIND_WORK }, () => random.pick(deeds));
      await beginOneOf(nextDeed ? [nextDeed, ...anyOthers] : anyOthers);
    }
  };

  const sync = async () => {
    await waitFor(syncNow());
    isSynced = !select(selectSyncProblem);
  };

  const passOnWaitingWork = () => {
    isSynced = false;
    const left = services()
      .engine.pending()
      .find(({ command }) => world.get(command.makerId).isDismissed);
    if (left && signedIn().name === 'owner') waitFor(sendForMaker(left.command.clientId));
    else handOver();
  };

  /** One step towards a phone with nothing to send and nothing left to do. True once it is there. */
  const windDown = async () => {
    if (phone.phase() === 'loading' && !isWaiting) sync();
    if (!getReady()) return false;
    if (!isSynced) sync();
    else if (await beginOneOf(random.shuffled(choresOf(post.role, host.restoring)))) return false;
    else if (select(selectPendingCount) > 0) passOnWaitingWork();
    return !isWaiting;
  };

  return {
    phone,
    post,
    signedIn,
    getReady,
    act,
    windDown,
    syncAgain: () => {
      isSynced = false;
    },
  };
};
