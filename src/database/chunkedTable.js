import { inSlices } from '../utilities/batches.js';
import { chunkOf, packPatch, packRecords, unpackPatch, unpackRecords } from './chunkFormat.js';

const NO_PATCH = new Map();

const chunksFor = (size, perChunk) => 2 ** Math.max(0, Math.ceil(Math.log2(size / perChunk)));

// A change writes its chunk's whole patch, or else the chunk. On average this limit writes least.
const isWorthFolding = (patchSize, chunkSize) => patchSize ** 2 > 2 * chunkSize;

/**
 * Records spread over chunks by the hash of their id. A chunk stays text until one of its ids is
 * asked for. A change joins its chunk's patch, and a patch that has grown is folded into its chunk,
 * so neither cost grows with the table. `stored.chunks` are `{ text, patchText }`.
 */
export const createChunkedTable = (
  { idOf, perChunk },
  stored = { size: 0, chunks: [{ text: '[]' }] }
) => {
  const records = new Map();
  let { size } = stored;
  let chunks = [...stored.chunks];
  let unparsedCount = chunks.length;
  let list = null;

  const patched = (members, patch) => {
    const byId = new Map();
    for (const record of members) byId.set(idOf(record), record);
    patch.forEach((record, id) => (record ? byId.set(id, record) : byId.delete(id)));
    return Array.from(byId.values());
  };

  const parsed = index => {
    const { text, patchText } = chunks[index];
    if (text) {
      const patch = patchText ? unpackPatch(patchText, idOf) : NO_PATCH;
      const members = patchText ? patched(unpackRecords(text), patch) : unpackRecords(text);
      for (const record of members) records.set(idOf(record), record);
      chunks[index] = { members, patch };
      unparsedCount -= 1;
    }
    return chunks[index];
  };

  const get = id => {
    if (unparsedCount > 0 && id && !records.has(id)) parsed(chunkOf(id, chunks.length));
    return records.get(id);
  };

  const all = () => {
    list ??= chunks.flatMap((_, index) => parsed(index).members);
    return list;
  };

  /** Any `count` records, from as few chunks as hold them. */
  const some = count => {
    const found = [];
    for (let index = 0; index < chunks.length && found.length < count; index += 1) {
      found.push(...parsed(index).members);
    }
    return found.slice(0, count);
  };

  /** What is stored for a chunk after some changes, and what is then kept in memory. */
  const rewrite = (chunk, changes) => {
    const members = patched(chunk.members, changes);
    const patch = chunk.members.length > 0 && new Map([...chunk.patch, ...changes]);
    return !patch || isWorthFolding(patch.size, chunk.members.length)
      ? { texts: { text: packRecords(members), patchText: '' }, members, patch: NO_PATCH }
      : { texts: { patchText: packPatch(patch) }, members, patch };
  };

  const planInPlace = async changes => {
    const byChunk = new Map();
    changes.forEach((record, id) => {
      const index = chunkOf(id, chunks.length);
      byChunk.set(index, (byChunk.get(index) ?? new Map()).set(id, record));
    });
    const rewritten = [];
    const rewriteAt = index => rewritten.push([index, rewrite(parsed(index), byChunk.get(index))]);
    await inSlices([...byChunk.keys()], rewriteAt, perChunk);
    return {
      texts: rewritten.map(([index, { texts }]) => [index, texts]),
      show: () => {
        for (const [index, { members, patch }] of rewritten) chunks[index] = { members, patch };
        changes.forEach((record, id) => (record ? records.set(id, record) : records.delete(id)));
      },
    };
  };

  // The new chunks are kept as text, as after a start, so that showing them takes no time.
  const planGrowth = async (changes, count) => {
    const groups = Array.from({ length: count }, () => []);
    const place = (id, record) => record && groups[chunkOf(id, count)].push(record);
    const keep = record => changes.has(idOf(record)) || place(idOf(record), record);
    await inSlices([...chunks.keys()], index => parsed(index).members.forEach(keep), perChunk);
    await inSlices(Array.from(changes.keys()), id => place(id, changes.get(id)));
    const grown = [];
    const pack = members => grown.push({ text: packRecords(members), patchText: '' });
    await inSlices(groups, pack, perChunk);
    return {
      texts: [...grown.entries()],
      show: () => {
        records.clear();
        chunks = grown;
        unparsedCount = count;
      },
    };
  };

  /**
   * What a map of id to record (null deletes) would make of the table: its `shape`, the `texts` to
   * store by chunk, and `apply`, which makes it so once they are stored.
   */
  const plan = async changes => {
    let nextSize = size;
    await inSlices(Array.from(changes.keys()), id => {
      nextSize += Number(Boolean(changes.get(id))) - Number(size > 0 && Boolean(get(id)));
    });
    const count = Math.max(chunks.length, chunksFor(nextSize, perChunk));
    const { texts, show } = await (count > chunks.length
      ? planGrowth(changes, count)
      : planInPlace(changes));
    return {
      shape: { size: nextSize, chunks: count },
      texts,
      apply: () => {
        show();
        size = nextSize;
        list = null;
      },
    };
  };

  /** Parses one more chunk ahead of need. False when none was left. */
  const parseNext = () => {
    if (unparsedCount === 0) return false;
    parsed(chunks.findIndex(chunk => chunk.text));
    return true;
  };

  return { get, all, some, plan, parseNext };
};
