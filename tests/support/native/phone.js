import { act, fireEvent, screen } from '@testing-library/react-native';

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

const STRIP = { width: 360, height: 180 };

/** A code's box as iOS gives it, on a sensor that lies on its side: `along` runs down the screen. */
const boxAt = along => ({ left: along - 40, right: along + 40, top: 200, bottom: 520 });

/** Shows the running camera one frame that holds these codes, each `{ value, format, along }`. */
export const showFrame = (...codes) =>
  act(async () => {
    const { live } = phone.camera;
    if (!live?.isActive) throw new Error('The camera is not running');
    fireEvent(screen.getAllByTestId('camera', { includeHiddenElements: true }).at(-1), 'layout', {
      nativeEvent: { layout: STRIP },
    });
    live.outputs[0].onBarcodeScanned(
      codes.map(({ value, format, along = 640 }) => ({
        rawValue: value,
        format,
        boundingBox: boxAt(along),
      }))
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
