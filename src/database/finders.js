import { createCustomerNameIndex } from '../../domain/search/records.js';
import { createWordIndex } from '../../domain/search/wordIndex.js';
import { searchKey } from '../../domain/searchKey.js';
import { namesWithBacklog, withBacklog } from './search/backlog.js';
import { createTailIndex } from './search/tailIndex.js';

// The first screen draws, and the first scan is taken, before any of this work begins.
const WARM_UP_AFTER_MS = 1500;
const SLICE_MS = 10;

const customerNames = options => namesWithBacklog(createCustomerNameIndex(), options);

const INDEXED = {
  product: {
    create: options => namesWithBacklog(createWordIndex(), options),
    entryOf: product => product.searchKey,
  },
  serial: {
    create: options => withBacklog(createTailIndex(), options),
    entryOf: unit => unit.codes,
  },
  customer: { create: customerNames, entryOf: customer => customer.searchKey },
  // Apart from the customers, as a collector's phone has none and a buyer may be archived.
  contract: { create: customerNames, entryOf: ({ customer }) => searchKey(customer?.name ?? '') },
};

// Parsed ahead in this order, or every scan and keystroke in a large shop would parse a chunk.
const TILL_TABLES = ['product', 'barcode', 'serialCode', 'stock', 'serial', 'customer'];

/** The search indexes of a copy. They fill in the background, or at the first search if sooner. */
export const createFinders = (copy, { clock, onReady }) => {
  const indexes = new Map();
  let timer = null;

  const put = (type, id, record) => {
    if (!record || record.deleted) indexes.get(type).remove(id);
    else indexes.get(type).put(id, INDEXED[type].entryOf(record));
  };

  function* putEachChunk(type) {
    for (const records of copy.table(type).eachChunk()) {
      yield records.forEach((record, id) => put(type, id, record));
    }
  }

  const indexOf = type => {
    if (!indexes.has(type)) {
      indexes.set(type, INDEXED[type].create({ onReady }));
      indexes.get(type).fill(putEachChunk(type));
    }
    return indexes.get(type);
  };

  function* warmUpSteps() {
    for (const type of TILL_TABLES) {
      yield* copy.table(type).eachChunk();
      if (INDEXED[type]) indexOf(type);
    }
  }

  const warmUp = steps => {
    const deadline = clock.now() + SLICE_MS;
    while (clock.now() < deadline) if (steps.next().done) return;
    timer = clock.setTimeout(() => warmUp(steps), 0);
  };

  const stop = () => clock.clearTimeout(timer);
  if (copy.isLoaded()) timer = clock.setTimeout(() => warmUp(warmUpSteps()), WARM_UP_AFTER_MS);

  return {
    /** The ids that match typed text, best first. `unsynced` records are searched too. */
    search: (type, query, limit, unsynced = []) => {
      if (!query.trim()) return [];
      const index = indexOf(type);
      for (const record of unsynced)
        put(type, record.id, { ...record, searchKey: searchKey(record.name ?? '') });
      return index.search(query, limit);
    },
    update: changes => {
      for (const type of indexes.keys()) {
        changes.get(type)?.forEach((record, id) => put(type, id, record));
      }
    },
    stop,
  };
};
