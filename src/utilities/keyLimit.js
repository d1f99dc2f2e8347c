import { inBatches } from '../../domain/inBatches.js';
import { createMutex } from './mutex.js';

// Before Android 12, SQLite takes 999 values in a query. The rest of them are for a write's bundles.
const KEYS_PER_CALL = 500;
// At three bytes a character, well under Android's 2 MB for one value.
const BUNDLE_LENGTH = 400_000;

const CONTENTS_KEY = 'overflow';
const bundleKey = (_, index) => `overflow/${index}`;
const NO_OVERFLOW = { ownKeys: [], values: new Map() };

/** `[key, value]` pairs as a few entries: bundles of joined values, and the list of their contents. */
const bundled = pairs => {
  const bundles = [];
  let room = -1;
  for (const pair of pairs) {
    if (pair[1].length > room) {
      bundles.push([]);
      room = BUNDLE_LENGTH;
    }
    bundles.at(-1).push(pair);
    room -= pair[1].length;
  }
  const contents = bundles.map(bundle => bundle.map(([key, value]) => [key, value.length]));
  const texts = bundles.map(bundle => bundle.map(([, value]) => value).join(''));
  return {
    [CONTENTS_KEY]: JSON.stringify(contents),
    ...Object.fromEntries(texts.map((text, index) => [bundleKey(text, index), text])),
  };
};

const readOverflow = async storage => {
  const contents = JSON.parse(await storage.getItem(CONTENTS_KEY));
  if (!contents) return NO_OVERFLOW;
  const keys = contents.map(bundleKey);
  const texts = await storage.getMany(keys);
  const values = new Map();
  contents.forEach((lengths, index) => {
    let end = 0;
    for (const [key, length] of lengths) {
      values.set(key, texts[keys[index]].slice(end, end + length));
      end += length;
    }
  });
  return { ownKeys: [CONTENTS_KEY, ...keys], values };
};

/**
 * A storage that takes any number of keys, over one that takes 999 a call. A larger write is still
 * one transaction: its shortest values go in bundles, and reach their own keys before the next write.
 */
export const withinKeyLimit = storage => {
  const inTurn = createMutex();
  let overflow = null;

  const reading = call => argument =>
    inTurn(async () => {
      overflow ??= await readOverflow(storage);
      return call(argument);
    });

  const writing = call =>
    reading(async argument => {
      if (overflow !== NO_OVERFLOW) {
        for (const pairs of inBatches([...overflow.values], KEYS_PER_CALL)) {
          await storage.setMany(Object.fromEntries(pairs));
        }
        await storage.removeMany(overflow.ownKeys);
        overflow = NO_OVERFLOW;
      }
      await call(argument);
    });

  const forBatches = (keys, call) => Promise.all(inBatches(keys, KEYS_PER_CALL).map(call));

  const setMany = writing(async entries => {
    const pairs = Object.entries(entries);
    if (pairs.length <= KEYS_PER_CALL) return storage.setMany(entries);
    const rest = pairs.sort((one, other) => other[1].length - one[1].length).splice(KEYS_PER_CALL);
    const bundles = bundled(rest);
    await storage.setMany({ ...Object.fromEntries(pairs), ...bundles });
    overflow = { ownKeys: Object.keys(bundles), values: new Map(rest) };
  });

  return {
    getItem: reading(key => overflow.values.get(key) ?? storage.getItem(key)),
    getMany: reading(async keys => {
      const found = Object.assign({}, ...(await forBatches(keys, some => storage.getMany(some))));
      for (const key of keys) found[key] = overflow.values.get(key) ?? found[key];
      return found;
    }),
    getAllKeys: reading(async () => {
      const keys = new Set([...(await storage.getAllKeys()), ...overflow.values.keys()]);
      overflow.ownKeys.forEach(key => keys.delete(key));
      return [...keys];
    }),
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeMany: writing(keys => forBatches(keys, some => storage.removeMany(some))),
    clear: () =>
      inTurn(async () => {
        await storage.clear();
        overflow = NO_OVERFLOW;
      }),
  };
};
