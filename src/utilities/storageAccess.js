import { RuleError } from '../../domain/errors.js';
import { createMutex } from './mutex.js';

/** Runs a call to the phone's storage or keychain, and rejects with `storage_failed` if it fails. */
export const orStorageFailure = async call => {
  try {
    return await call();
  } catch (error) {
    throw new RuleError('storage_failed', 'This phone could not read or save its data', {
      cause: error.message,
    });
  }
};

/** A key-value storage whose calls run in the order made. One `write` is stored whole or not at all. */
export const orderedStorage = storage => {
  const inTurn = createMutex();
  const run = call => inTurn(() => orStorageFailure(call));
  return {
    keys: () => run(() => storage.getAllKeys()),
    read: keys => run(() => storage.getMany(keys)),
    readJson: async key => JSON.parse(await run(() => storage.getItem(key))),
    write: entries => run(() => storage.setMany(entries)),
    remove: keys => run(() => keys.length > 0 && storage.removeMany(keys)),
    clear: () => run(() => storage.clear()),
  };
};
