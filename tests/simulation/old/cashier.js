import { submitCommand } from '../../../src/actions/commands.js';
import { signIn, signOut, startApp } from '../../../src/actions/session.js';
import { syncNow } from '../../../src/actions/sync.js';
import { selectStartError } from '../../../src/selectors/session.js';
import { inventCommand } from './intents.js';
import { LOGINS_BY_PHONE, PASSWORD } from './shopFixture.js';
import { createSimulatedPhone } from './simulatedPhone.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The people at one phone. They do one thing at a time, and tell the model what they were shown. */
export const createCashier = (world, name) => {
  const { random, faults, model, fixture, note } = world;
  const logins = LOGINS_BY_PHONE[name];
  let turn = 0;
  let isWaiting = false;
  let inHand = null;

  const phone = createSimulatedPhone(world, {
    name,
    onKill: () => {
      isWaiting = false;
    },
  });

  const waitFor = async action => {
    isWaiting = true;
    const [result] = await Promise.allSettled([phone.store().dispatch(action)]);
    isWaiting = false;
    if (result.reason && !result.reason.code) model.fail(`${name}: ${result.reason.stack}`);
    return result;
  };

  const conclude = (outcome, how) => {
    note(`${name} ${inHand.kind} ${inHand.body.clientId}: ${how}`);
    model.conclude(inHand.body.clientId, outcome);
    inHand = null;
  };

  const submit = async () => {
    const { shop, newId } = phone.store().services;
    const number = model.intents.size;
    inHand = inventCommand({ shop, newId, number, fixture, random, phoneName: name });
    model.begin(name, inHand);
    // The second tap of a double tap.
    if (random.chance(0.1))
      queueMicrotask(() =>
        phone
          .store()
          .dispatch(submitCommand(inHand))
          .catch(() => {})
      );
    const { value, reason } = await waitFor(submitCommand(inHand));
    conclude(value ? 'done' : 'refused', value?.status ?? reason.code);
  };

  /** Gets the app to its till. True once it is there and nothing is in hand. */
  const getReady = () => {
    const phase = phone.phase();
    if (isWaiting || phase === 'dead') return false;
    if (phase === 'starting' && selectStartError(phone.store().getState())) waitFor(startApp());
    if (phase === 'signedOut')
      waitFor(signIn({ login: logins[turn % logins.length], password: PASSWORD }));
    if (phase !== 'ready') return false;
    // After a kill, the cart is gone exactly if the outbox has its command.
    const { outbox } = phone.store().services;
    if (inHand)
      conclude(outbox.has(inHand.body.clientId) ? 'done' : 'refused', 'found after a kill');
    return true;
  };

  const handOver = () => {
    turn += 1;
    waitFor(signOut());
  };

  const act = () => {
    const { controls } = phone;
    if (faults.strikes('outage', name)) controls.setConnected(false);
    else if (!controls.isConnected && random.chance(0.15)) controls.setConnected(true);
    if (faults.strikes('wrongClock', name)) phone.setClockError(random.between(-400, 400) * DAY_MS);
    if (!getReady()) return;

    const roll = random.between(1, 20);
    if (roll === 1) handOver();
    else if (roll <= 3) controls.setForeground(random.chance(0.6));
    else if (roll === 4) phone.store().dispatch(syncNow());
    else submit();
  };

  return { phone, act, getReady, handOver };
};
