import { RuleError } from '../../domain/errors.js';
import { inBatches } from './batches.js';
import { createMutex } from './mutex.js';

// Android's SQLite takes at most 999 values in one query.
const KEYS_PER_CALL = 500;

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
  const forKeys = (keys, call) => run(() => Promise.all(inBatches(keys, KEYS_PER_CALL).map(call)));
  return {
    keys: () => run(() => storage.getAllKeys()),
    read: async keys => Object.assign({}, ...(await forKeys(keys, some => storage.getMany(some)))),
    readJson: async key => JSON.parse(await run(() => storage.getItem(key))),
    write: entries => run(() => storage.setMany(entries)),
    remove: keys => forKeys(keys, some => storage.removeMany(some)),
    clear: () => run(() => storage.clear()),
  };
};
