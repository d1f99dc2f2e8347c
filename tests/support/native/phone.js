import { act } from '@testing-library/react-native';

const freshState = () => ({
  /** `strong` is false for a sensor too weak for the keychain; `passes` is the next prompt's fate. */
  biometrics: { enrolled: false, strong: true, passes: true, prompts: [] },
  /** service -> `{ password, isGuarded }` */
  keychain: new Map(),
  /** Set these before rendering. `live` holds the props of the mounted camera view. */
  camera: { present: true, hasTorch: true, permission: 'authorized', grants: true, live: null },
  dialer: { present: true, opened: [] },
  shareSheet: { outcome: 'sharedAction', messages: [] },
  clipboard: '',
  haptics: [],
  isConnected: true,
  networkListeners: new Set(),
  appStateListeners: new Set(),
});

/** The pretend phone behind the mocked native libraries. Each test starts with a fresh one. */
export const phone = freshState();

export const resetPhone = () => Object.assign(phone, freshState());

/** Shows the running camera one frame that holds these codes, each `{ value, format }`. */
export const showFrame = (...codes) =>
  act(async () => {
    const { live } = phone.camera;
    if (!live?.isActive) throw new Error('The camera is not running');
    live.outputs[0].onBarcodeScanned(
      codes.map(({ value, format }) => ({ rawValue: value, format }))
    );
  });

export const setConnected = isConnected =>
  act(async () => {
    phone.isConnected = isConnected;
    phone.networkListeners.forEach(listener => listener({ isConnected }));
  });

/** Moves the app to 'active', 'inactive' or 'background'. */
export const setAppState = state =>
  act(async () => phone.appStateListeners.forEach(listener => listener(state)));
