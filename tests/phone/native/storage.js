import { androidStorage } from '../../support/androidStorage.js';

/** async-storage, with Android 11's limits on both platforms. */
export const storageModules = (phone, { answer }) => {
  const on = work => (name, argument) =>
    answer(() => work(androidStorage((phone.databases[name] ??= new Map())), argument));

  return {
    RNAsyncStorage: {
      getValues: on(async (storage, keys) =>
        Object.entries(await storage.getMany(keys)).map(([key, value]) => ({ key, value }))
      ),
      setValues: on((storage, entries) =>
        storage
          .setMany(Object.fromEntries(entries.map(({ key, value }) => [key, value])))
          .catch(error => {
            phone.faults.push(`A write of ${entries.length} keys was refused: ${error.message}`);
            throw error;
          })
      ),
      removeValues: on((storage, keys) => storage.removeMany(keys)),
      getKeys: on(storage => storage.getAllKeys()),
      clearStorage: on(storage => storage.clear()),
    },
  };
};
