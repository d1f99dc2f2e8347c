import { packPatch, packRecords, unpackPatch, unpackRecords } from '../../domain/chunks.js';
import { inBatches } from '../../domain/inBatches.js';
import { inSlices } from '../utilities/inSlices.js';

const NO_PATCH = new Map();
const EMPTY = { start: '', text: '[]' };

// A change writes its chunk's whole patch, or else the chunk. On average this limit writes least.
const isWorthFolding = (patchSize, chunkSize) => patchSize ** 2 > 2 * chunkSize;

const patched = (members, patch) => {
  patch.forEach((record, id) => (record ? members.set(id, record) : members.delete(id)));
  return members;
};

/**
 * Records in chunks, each of which has the ids from its `start` to the next one's. A chunk stays
 * text until one of its ids is asked for. A change joins its chunk's patch, a patch that has grown
 * is folded into its chunk, and a chunk that has grown is split, so no cost grows with the table.
 * `stored` is the chunks' `{ start, text, patchText }`, in order.
 */
export const createChunkedTable = ({ idOf, perChunk }, stored = []) => {
  let chunks = stored[0]?.start === '' ? [...stored] : [EMPTY, ...stored];
  let list = null;

  const byId = records => {
    const members = new Map();
    for (const record of records) members.set(idOf(record), record);
    return members;
  };

  const parsed = index => {
    const { start, text, patchText } = chunks[index];
    if (text) {
      const patch = patchText ? unpackPatch(patchText, idOf) : NO_PATCH;
      chunks[index] = { start, members: patched(byId(unpackRecords(text)), patch), patch };
    }
    return chunks[index];
  };

  const chunkOf = id => {
    let [low, high] = [0, chunks.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (chunks[middle].start <= id) low = middle;
      else high = middle - 1;
    }
    return parsed(low);
  };

  /** The first `count` records, from as few chunks as hold them. */
  const some = count => {
    const found = [];
    for (let index = 0; index < chunks.length && found.length < count; index += 1) {
      parsed(index).members.forEach(record => found.push(record));
    }
    return found.slice(0, count);
  };

  /** The chunks that take one's place after some changes, each with the `texts` to store. */
  const rewrite = async ({ start, members: before, patch: earlier }, changes) => {
    const members = patched(new Map(before), changes);
    const patch = before.size > 0 && new Map([...earlier, ...changes]);
    if (patch && !isWorthFolding(patch.size, before.size)) {
      return [{ start, members, patch, texts: { patchText: packPatch(patch) } }];
    }
    const ids = Array.from(members.keys());
    const pieces = [];
    const pack = group => {
      const records = group.map(id => members.get(id));
      pieces.push({
        start: pieces.length === 0 ? start : group[0],
        members: byId(records),
        patch: NO_PATCH,
        texts: { text: packRecords(records), patchText: '' },
      });
    };
    await inSlices(
      ids.length > 2 * perChunk ? inBatches(ids.sort(), perChunk) : [ids],
      pack,
      perChunk
    );
    return pieces;
  };

  /**
   * What a map of id to record (null deletes) would make of the table: the chunks to `store`, and
   * `apply`, which makes it so once they are stored.
   */
  const plan = async changes => {
    const byChunk = new Map();
    await inSlices(Array.from(changes.keys()), id => {
      const chunk = chunkOf(id);
      byChunk.set(chunk, (byChunk.get(chunk) ?? new Map()).set(id, changes.get(id)));
    });
    const successors = new Map();
    for (const [chunk, own] of byChunk) successors.set(chunk, await rewrite(chunk, own));
    return {
      store: [...successors.values()].flat().map(({ start, texts }) => ({ start, ...texts })),
      apply: () => {
        chunks = chunks.flatMap(
          chunk => successors.get(chunk)?.map(({ texts, ...kept }) => kept) ?? chunk
        );
        list = null;
      },
    };
  };

  return {
    get: id => (id ? chunkOf(id).members.get(id) : undefined),
    all: () => (list ??= some(Infinity)),
    some,
    plan,
    /** Parses and gives each chunk's map of id to record. The table may change in between. */
    *eachChunk() {
      for (let start = ''; start !== undefined;) {
        const chunk = chunkOf(start);
        start = chunks[chunks.indexOf(chunk) + 1]?.start;
        yield chunk.members;
      }
    },
  };
};
