import { randomBytes } from 'node:crypto';

import { cameraModules } from './camera.js';
import { keychainModules } from './keychain.js';
import { networkModules } from './network.js';
import { inert } from './runtime.js';
import { storageModules } from './storage.js';
import { MEASURING, SCREEN } from './views.js';

const ANIMATION_MS = 200;

/** Modules that are there, but whose work shows nowhere in a walk. Any other is absent. */
const SILENT = [
  'AccessibilityInfo',
  'AccessibilityManager',
  'DeviceEventManager',
  'ImageLoader',
  'KeyboardObserver',
  'ModalManager',
  'RNCClipboard',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNGestureHandlerModule',
  'RNSModule',
  'SoundManager',
];

const constants = values => inert({ getConstants: () => values });

const installing = (global, name) =>
  inert({
    installTurboModule: () => {
      global[name] = new Proxy({}, { get: (_, key) => () => key !== 'getStaticFeatureFlag' && {} });
      return true;
    },
  });

const coreModules = (phone, { global, later }) => {
  const animated = inert({
    startAnimatingNode: (_id, _node, { toValue }, end) =>
      later(() => end({ finished: true, value: toValue }), ANIMATION_MS),
    getValue: (_node, give) => give(0),
  });
  return {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      Version: 30,
      osVersion: '18.0',
      interfaceIdiom: 'phone',
    }),
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    StatusBarManager: constants({ HEIGHT: 24 }),
    AppState: inert({
      getConstants: () => ({ initialAppState: phone.isForeground ? 'active' : 'background' }),
    }),
    ExceptionsManager: inert({ reportException: ({ message }) => phone.faults.push(message) }),
    NativeReactNativeFeatureFlagsCxx: inert({ enableBridgelessArchitecture: () => true }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: run =>
        global.setTimeout(() => {
          let left = 50;
          run({ timeRemaining: () => Math.max((left -= 1), 0) });
        }),
      cancelIdleCallback: global.clearTimeout,
    },
    NativeDOMCxx: inert({ ...MEASURING, linkRootNode: () => ({}), isConnected: () => true }),
    NativeAnimatedModule: animated,
    NativeAnimatedTurboModule: animated,
    WorkletsModule: installing(global, '__workletsModuleProxy'),
    ReanimatedModule: installing(global, '__reanimatedModuleProxy'),
  };
};

const systemModules = (phone, { answer, later }) => {
  const linking = inert({
    getInitialURL: () => answer(() => null),
    openURL: url => answer(() => phone.openedUrls.push(url)),
  });
  return {
    IntentAndroid: linking,
    LinkingManager: linking,
    ShareModule: {
      share: ({ message }) => {
        phone.shared.push(message);
        return answer(() => ({ action: 'sharedAction' }));
      },
    },
    ActionSheetManager: {
      showShareActionSheetWithOptions: ({ message }, _fail, end) => {
        phone.shared.push(message);
        later(() => end(true, 'Messages'));
      },
    },
    RNCDatePicker: {
      open: () => new Promise(resolve => (phone.endDateDialog = resolve)),
      dismiss: () => answer(() => true),
    },
    RNHapticFeedback: inert({
      // This phone is on silent.
      trigger: (kind, { ignoreAndroidSystemSettings }) =>
        (phone.platform === 'ios' || ignoreAndroidSystemSettings) && phone.felt.push(kind),
    }),
    RNGetRandomValues: { getRandomBase64: count => randomBytes(count).toString('base64') },
  };
};

/** Gives a runtime its native modules. */
export const installModules = (phone, runtime) => {
  const groups = [
    coreModules,
    systemModules,
    cameraModules,
    keychainModules,
    networkModules,
    storageModules,
  ];
  runtime.global.nativeModuleProxy = Object.assign(
    Object.fromEntries(SILENT.map(name => [name, inert()])),
    ...groups.map(modulesOf => modulesOf(phone, runtime))
  );
};
