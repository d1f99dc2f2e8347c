import { createMutex } from '../utilities/mutex.js';

const INDEX_KEY = 'reads';
const MAX_ENTRIES = 100;
const MAX_ENTRY_LENGTH = 200_000;

const withoutPassports = (field, value) => (field === 'passport' ? undefined : value);

const entryKey = name => `read/${name}`;

/** The last answers to the most recent reads, for when the server is out of reach. No passport. */
export const createReadCache = storage => {
  const inTurn = createMutex();
  const storedNames = async () => (await storage.readJson(INDEX_KEY)) ?? [];

  const keep = async (name, text) => {
    const stored = await storedNames();
    // A name that is far from being dropped keeps its place, which saves writing the whole index.
    if (stored.slice(0, MAX_ENTRIES / 2).includes(name)) {
      return storage.write({ [entryKey(name)]: text });
    }
    const names = [name, ...stored.filter(other => other !== name)];
    await storage.remove(names.slice(MAX_ENTRIES).map(entryKey));
    await storage.write({
      [entryKey(name)]: text,
      [INDEX_KEY]: JSON.stringify(names.slice(0, MAX_ENTRIES)),
    });
  };

  return {
    /** The `{ data, cachedAt }` kept under a name, or null. */
    get: name => inTurn(() => storage.readJson(entryKey(name))),
    set: async (name, entry) => {
      const text = JSON.stringify(entry, withoutPassports);
      if (text.length <= MAX_ENTRY_LENGTH) await inTurn(() => keep(name, text));
    },
    clear: () =>
      inTurn(async () => storage.remove([...(await storedNames()).map(entryKey), INDEX_KEY])),
  };
};
