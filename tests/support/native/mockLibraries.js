// Only the native libraries are replaced, so src/device/ runs as it does on a phone.
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import ReactNative, { AppState, Linking, Share } from 'react-native';

import { phone as mockPhone, resetPhone } from './phone.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-keychain', () => require('./fakeKeychain.js'));
jest.mock('react-native-vision-camera', () => require('./fakeVisionCamera.js'));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => ({
    ...options,
    currentResolution: { width: 1280, height: 720 },
  }),
}));
jest.mock(
  'react-native-biometrics',
  () =>
    class {
      isSensorAvailable = async () => ({ available: mockPhone.biometrics.enrolled });
    }
);
jest.mock('react-native-haptic-feedback', () => ({
  trigger: kind => mockPhone.haptics.push(kind),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: text => {
    mockPhone.clipboard = text;
  },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: listener => {
    const { networkListeners, isConnected } = mockPhone;
    networkListeners.add(listener);
    listener({ isConnected });
    return () => networkListeners.delete(listener);
  },
}));

// The stack navigator probes for this deprecated module, which warns in every test file.
Object.defineProperty(ReactNative, 'InteractionManager', { value: undefined });

AppState.currentState = 'active';
AppState.addEventListener = (event, listener) => {
  const { appStateListeners } = mockPhone;
  if (event === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

Linking.openURL = async url => {
  if (!mockPhone.dialer.present) throw new Error(`Unable to open URL: ${url}`);
  mockPhone.dialer.opened.push(url);
};

Share.share = async ({ message }) => {
  const { outcome, messages } = mockPhone.shareSheet;
  if (outcome === 'absent') throw new Error('No app can share this');
  messages.push(message);
  return { action: outcome };
};

beforeEach(() => {
  resetPhone();
  clearAllMockStorages();
});
