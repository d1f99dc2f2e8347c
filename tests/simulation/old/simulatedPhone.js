import { startApp } from '../../../src/actions/session.js';
import { createStore } from '../../../src/createStore.js';
import { selectSessionPhase } from '../../../src/selectors/session.js';
import { createFakeDevice } from '../../support/fakeDevice.js';
import { createFaultyFetch } from './faultyNetwork.js';

const NEVER = new Promise(() => {});
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

/**
 * A phone that runs the real store. Each call to its storage, keychain or network takes fake time,
 * and the app can be killed before the call takes effect or before its result arrives. A killed app's
 * promises never settle and its timers never fire; only what it stored meets the next one.
 */
export const createSimulatedPhone = (world, { name, onKill }) => {
  const { timeline, faults, random, server } = world;
  const device = createFakeDevice();
  const fetch = createFaultyFetch(world, { name, isConnected: () => device.controls.isConnected });
  let app = null;
  let clockError = 0;

  const kill = () => {
    app.isDead = true;
    app.watchers.forEach(unsubscribe => unsubscribe());
    app = null;
    onKill();
    timeline.after(random.between(500, 4000), launch);
  };

  const adaptersFor = life => {
    const survives = what => {
      if (!life.isDead && faults.strikes('kill', `${name} at ${what}`)) kill();
      return !life.isDead;
    };
    const wait = () => new Promise(resolve => timeline.after(random.between(1, 40), resolve));
    const mortal =
      (what, call) =>
      async (...args) => {
        await wait();
        if (!survives(`the start of ${what}`)) return NEVER;
        const [result] = await Promise.allSettled([call(...args)]);
        if (!survives(`the end of ${what}`)) return NEVER;
        if (result.status === 'rejected') throw result.reason;
        return result.value;
      };
    const unreliable = (label, calls) =>
      mapValues(calls, (call, method) =>
        mortal(`${label}.${method}`, async (...args) => {
          const fault = method.startsWith('get') ? 'failedRead' : 'failedWrite';
          if (faults.strikes(fault, `${name} ${label}.${method}`)) throw new Error('I/O error');
          return call(...args);
        })
      );
    const watched = source => ({
      watch: onChange => {
        life.watchers.push(source.watch(onChange));
        return life.watchers.at(-1);
      },
    });

    return {
      ...device,
      defaultServerUrl: server.url,
      fetch: mortal('a request', fetch),
      openStorage: storage => unreliable(storage, device.openStorage(storage)),
      vault: unreliable('vault', device.vault),
      network: watched(device.network),
      appState: watched(device.appState),
      randomBytes: length => Uint8Array.from({ length }, () => random.between(0, 255)),
      clock: {
        now: () => timeline.now() + clockError,
        setTimeout: (run, delay) => timeline.after(delay, () => void (life.isDead || run())),
        clearTimeout: timeline.cancel,
      },
    };
  };

  const launch = () => {
    app = { isDead: false, watchers: [] };
    app.store = createStore(adaptersFor(app));
    app.store.dispatch(startApp());
  };

  launch();

  return {
    name,
    controls: device.controls,
    /** The running app's store, or null between a kill and the next launch. */
    store: () => app?.store ?? null,
    phase: () => (app ? selectSessionPhase(app.store.getState()) : 'dead'),
    setClockError: error => {
      clockError = error;
    },
  };
};
