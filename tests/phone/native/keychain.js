import { createMutex } from '../../../src/utilities/mutex.js';
import { inert } from './runtime.js';

const PROMPT_MS = 700;
const ANDROID_KEY_OPEN_MS = 5000;
const NEVER = new Promise(() => {});

/** The keychain and the biometric prompt, which ends as `phone.finger` says. */
export const keychainModules = (phone, { answer }) => {
  const { keychain, timeline } = phone;
  const isAndroid = phone.platform === 'android';
  const inTurn = createMutex();

  const prompt = () => {
    if (!phone.isForeground) return isAndroid ? NEVER : answer(() => 'fails');
    phone.prompts += 1;
    return answer(() => {
      if (phone.finger === 'passes') phone.unlockedAt = timeline.now();
      return phone.finger === 'unheard' ? NEVER : phone.finger;
    }, PROMPT_MS);
  };

  const locked =
    work =>
    (...args) =>
      inTurn(() =>
        answer(() => {
          if (phone.isKeychainBroken) throw new Error('Keystore operation failed');
          return work(...args);
        })
      );

  const read = async ({ service }) => {
    const entry = keychain.get(service);
    const isKeyOpen = isAndroid && timeline.now() - phone.unlockedAt < ANDROID_KEY_OPEN_MS;
    const outcome = entry?.accessControl && !isKeyOpen ? await prompt() : 'passes';
    if (outcome !== 'passes') throw new Error(`Authentication ${outcome}`);
    return entry ?? false;
  };

  return {
    RNKeychainManager: inert({
      getGenericPasswordForOptions: locked(read),
      setGenericPasswordForOptions: locked(({ service, accessControl }, username, password) => {
        keychain.set(service, { service, accessControl, username, password });
        return { service };
      }),
      resetGenericPasswordForOptions: locked(({ service }) => keychain.delete(service)),
      getSupportedBiometryType: () => answer(() => (phone.finger ? 'Fingerprint' : null)),
    }),
    ReactNativeBiometrics: {
      isSensorAvailable: () => answer(() => ({ available: Boolean(phone.finger) })),
      simplePrompt: async () => {
        const outcome = await prompt();
        if (outcome === 'fails') throw new Error('Too many attempts');
        return { success: outcome === 'passes' };
      },
    },
  };
};
