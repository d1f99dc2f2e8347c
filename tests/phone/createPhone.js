import { watchFibers } from './fibers.js';
import { installModules } from './native/modules.js';
import { networkState } from './native/network.js';
import { createRuntime } from './native/runtime.js';
import { createViews } from './native/views.js';

/** A pretend phone that runs a release `bundle`. Its storage and keychain outlive a `launch`. */
export const createPhone = ({ platform, bundle, server, timeline }) => {
  const phone = {
    platform,
    server,
    timeline,
    databases: {},
    keychain: new Map(),

    isForeground: true,
    network: 'wifi',
    trustsServer: true,
    isServerDown: false,
    isKeychainBroken: false,
    /** How a prompt ends: 'passes', 'fails', 'cancelled' or 'unheard'. Null if none is enrolled. */
    finger: null,
    /** When the phone's PIN or a finger was last accepted. */
    unlockedAt: 0,

    prompts: 0,
    felt: [],
    shared: [],
    openedUrls: [],
    refusals: [],
    /** Exceptions, warnings and misuses of the native side. Any of them fails the walk. */
    faults: [],

    /** Kills the app, if it runs, and starts it. */
    launch: () => {
      phone.runtime?.kill();
      const runtime = createRuntime(phone);
      installModules(phone, runtime);
      Object.assign(phone, {
        runtime,
        views: createViews(phone, runtime),
        react: watchFibers(runtime),
      });
      bundle.runInContext(runtime.context);
      runtime.global.RN$AppRegistry.runApplication('StoreWarehouse', {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      });
    },
    setForeground: isForeground => {
      phone.isForeground = isForeground;
      phone.runtime.emit('appStateDidChange', {
        app_state: isForeground ? 'active' : 'background',
      });
    },
    setNetwork: network => {
      phone.network = network;
      phone.runtime.emit('netInfo.networkStatusDidChange', networkState(phone));
    },
  };
  return phone;
};
