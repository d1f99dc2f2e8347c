import { weightOf } from '../../../domain/search/ranking.js';

const SLICE = 500;

/**
 * An index that is filled a slice at a time, so that a large catalogue never stalls a scan. Lighter
 * entries go first. `onReady` is called when a backlog of more than one slice is through.
 */
export const withBacklog = (index, { weigh = () => 0, onReady } = {}) => {
  const waiting = new Map();
  const idsByWeight = [];
  let isScheduled = false;

  const applySlice = () => {
    let room = SLICE;
    for (let weight = 0; weight < idsByWeight.length && room > 0; weight += 1) {
      const ids = idsByWeight[weight] ?? [];
      for (const id of ids.splice(-room)) {
        const entry = waiting.get(id);
        room -= 1;
        if (waiting.delete(id)) index.put(id, entry);
      }
    }
  };

  const work = () => {
    applySlice();
    isScheduled = waiting.size > 0;
    if (isScheduled) setTimeout(work, 0);
    else onReady?.();
  };

  return {
    /** Adds or replaces a record. */
    put(id, entry) {
      if (!waiting.has(id)) (idsByWeight[weigh(entry)] ??= []).push(id);
      waiting.set(id, entry);
      if (isScheduled || waiting.size <= SLICE) return;
      isScheduled = true;
      setTimeout(work, 0);
    },

    remove(id) {
      waiting.delete(id);
      index.remove(id);
    },

    /** Applies a short backlog first. A long one stays with its timer. */
    search(query, limit) {
      while (waiting.size > 0 && waiting.size <= SLICE) applySlice();
      return index.search(query, limit);
    },

    isReady: () => waiting.size <= SLICE,
  };
};

/** `withBacklog` for an index of names, which is quickest to fill with the shortest first. */
export const namesWithBacklog = (index, options) =>
  withBacklog(index, { ...options, weigh: weightOf });
