const MAX_VALUE_BYTES = 2_000_000;
const MAX_KEYS = 999;

const limited = keys => {
  if (keys.length > MAX_KEYS) throw new Error('too many SQL variables');
  return keys;
};

/** Key-value storage over a Map, with Android 11's limits: 2 MB a value, and 999 keys a call. */
export const androidStorage = (values, beforeWrite = () => {}) => {
  const setMany = async entries => {
    const pairs = limited(Object.entries(entries));
    if (pairs.some(([, value]) => Buffer.byteLength(value) > MAX_VALUE_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    beforeWrite(entries);
    for (const [key, value] of pairs) values.set(key, value);
  };
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(limited(keys).map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeMany: async keys => {
      beforeWrite({});
      for (const key of limited(keys)) values.delete(key);
    },
    clear: async () => {
      beforeWrite({});
      values.clear();
    },
  };
};
