import 'react-native-get-random-values';

/** Bytes from the system's secure generator, fit for salts and keys. */
export const randomBytes = count => globalThis.crypto.getRandomValues(new Uint8Array(count));
