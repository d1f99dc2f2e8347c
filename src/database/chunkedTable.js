import { chunkOf, packRecords, unpackRecords } from './chunkFormat.js';

const chunksFor = (size, perChunk) => 2 ** Math.max(0, Math.ceil(Math.log2(size / perChunk)));

/**
 * Records spread over chunks by the hash of their id. A chunk stays text until one of its ids is
 * asked for, and a change rewrites only its own chunk, so neither cost grows with the table.
 */
export const createChunkedTable = ({ idOf, perChunk }, stored = { size: 0, texts: ['[]'] }) => {
  const records = new Map();
  let { size } = stored;
  let chunks = [...stored.texts];
  let unparsedCount = chunks.length;
  let list = null;

  const parsed = index => {
    if (typeof chunks[index] === 'string') {
      chunks[index] = unpackRecords(chunks[index]);
      for (const record of chunks[index]) records.set(idOf(record), record);
      unparsedCount -= 1;
    }
    return chunks[index];
  };

  const get = id => {
    if (unparsedCount > 0 && id && !records.has(id)) parsed(chunkOf(id, chunks.length));
    return records.get(id);
  };

  const all = () => {
    list ??= chunks.flatMap((_, index) => parsed(index));
    return list;
  };

  /** Any `count` records, from as few chunks as hold them. */
  const some = count => {
    const found = [];
    for (let index = 0; index < chunks.length && found.length < count; index += 1) {
      found.push(...parsed(index));
    }
    return found.slice(0, count);
  };

  const spread = (changes, count) => {
    const touched = new Map();
    const put = (id, record) => {
      const index = chunkOf(id, count);
      if (!touched.has(index)) touched.set(index, new Map(parsed(index).map(withId)));
      if (record) touched.get(index).set(id, record);
      else touched.get(index).delete(id);
    };
    const withId = record => [idOf(record), record];
    if (count > chunks.length) {
      for (let index = 0; index < count; index += 1) touched.set(index, new Map());
      for (const record of all()) put(idOf(record), record);
    }
    changes.forEach((record, id) => put(id, record));
    return [...touched].map(([index, members]) => [index, [...members.values()]]);
  };

  /**
   * What a map of id to record (null deletes) would make of the table: its `shape`, the `texts` to
   * store by chunk, and `apply`, which makes it so once they are stored.
   */
  const plan = changes => {
    let nextSize = size;
    changes.forEach((record, id) => {
      nextSize += Number(Boolean(record)) - Number(Boolean(get(id)));
    });
    const count = Math.max(chunks.length, chunksFor(nextSize, perChunk));
    const touched = spread(changes, count);
    return {
      shape: { size: nextSize, chunks: count },
      texts: touched.map(([index, members]) => [index, packRecords(members)]),
      apply: () => {
        if (count > chunks.length) chunks = new Array(count);
        for (const [index, members] of touched) chunks[index] = members;
        changes.forEach((record, id) => (record ? records.set(id, record) : records.delete(id)));
        size = nextSize;
        list = null;
      },
    };
  };

  /** Parses one more chunk ahead of need. False when none was left. */
  const parseNext = () => {
    if (unparsedCount === 0) return false;
    parsed(chunks.findIndex(chunk => typeof chunk === 'string'));
    return true;
  };

  return { get, all, some, plan, parseNext };
};
