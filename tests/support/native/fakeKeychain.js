import { phone } from './phone.js';

export {
  ACCESS_CONTROL,
  ACCESSIBLE,
  STORAGE_TYPE,
} from '../../../node_modules/react-native-keychain/src/enums.ts';

const hasStrongBiometric = () => phone.biometrics.enrolled && phone.biometrics.strong;

export const getSupportedBiometryType = async () => (hasStrongBiometric() ? 'FaceID' : null);

// As on Android, an entry that cannot be guarded is stored all the same.
export const setGenericPassword = async (_name, password, { service, accessControl }) => {
  phone.keychain.set(service, {
    password,
    isGuarded: Boolean(accessControl) && hasStrongBiometric(),
  });
  return { service };
};

export const getGenericPassword = async ({ service, authenticationPrompt }) => {
  const entry = phone.keychain.get(service);
  if (!entry) return false;
  if (entry.isGuarded) {
    phone.biometrics.prompts.push(authenticationPrompt?.title);
    if (!phone.biometrics.passes) {
      throw Object.assign(new Error('Authentication failed'), { code: 'E_AUTH_ERROR' });
    }
  }
  return { service, password: entry.password };
};

export const resetGenericPassword = async ({ service }) => phone.keychain.delete(service);
