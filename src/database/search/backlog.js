import { weightOf } from '../../../domain/search/ranking.js';

// A backlog as short as this is applied by the next search, all at once.
const SHORT_BACKLOG = 500;
const ENTRIES_A_STEP = 32;
const SLICE_MS = 10;

/**
 * An index that is filled a slice at a time, so that a large catalogue never stalls a scan. Lighter
 * entries go first. `onReady` is called when a backlog that is not short is through.
 */
export const withBacklog = (index, { weigh = () => 0, onReady } = {}) => {
  const waiting = new Map();
  const idsByWeight = [];
  let unread = [].values();
  let isScheduled = false;

  const applyStep = () => {
    let room = ENTRIES_A_STEP;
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
    const deadline = Date.now() + SLICE_MS;
    do {
      if (!unread.next().done) continue;
      applyStep();
      isScheduled = waiting.size > 0;
    } while (isScheduled && Date.now() < deadline);
    if (isScheduled) setTimeout(work, 0);
    else onReady?.();
  };

  return {
    /** Takes an iterator whose every step `put`s some records, and runs it in slices too. */
    fill(steps) {
      unread = steps;
      while (!isScheduled && !unread.next().done);
    },

    /** Adds or replaces a record. */
    put(id, entry) {
      if (!waiting.has(id)) (idsByWeight[weigh(entry)] ??= []).push(id);
      waiting.set(id, entry);
      if (isScheduled || waiting.size <= SHORT_BACKLOG) return;
      isScheduled = true;
      setTimeout(work, 0);
    },

    remove(id) {
      waiting.delete(id);
      index.remove(id);
    },

    /** Applies a short backlog first. A long one stays with its timer. */
    search(query, limit) {
      while (waiting.size > 0 && waiting.size <= SHORT_BACKLOG) applyStep();
      return index.search(query, limit);
    },

    isReady: () => waiting.size <= SHORT_BACKLOG,
  };
};

/** `withBacklog` for an index of names, which is quickest to fill with the shortest first. */
export const namesWithBacklog = (index, options) =>
  withBacklog(index, { ...options, weigh: weightOf });
