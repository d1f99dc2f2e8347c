import ReactNativeBiometrics from 'react-native-biometrics';
import { getSupportedBiometryType } from 'react-native-keychain';

const sensor = new ReactNativeBiometrics();

export const biometrics = {
  /** Whether a face or finger is enrolled that is strong enough to guard a keychain entry. */
  isEnrolled: async () => {
    const { available } = await sensor.isSensorAvailable();
    return available && Boolean(await getSupportedBiometryType());
  },
};
