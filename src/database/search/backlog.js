const SLICE = 500;

/**
 * Holds an index's entries and has it `list` them a slice at a time, so that a large catalogue never
 * stalls a scan. Lighter entries go first. A backlog of one slice waits for the next search.
 */
export const createBacklog = ({ list, unlist, weigh = () => 0, onReady }) => {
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
        if (!waiting.delete(id)) continue;
        unlist(id);
        list(id, entry);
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
      unlist(id);
    },

    /** Applies a short backlog now. A long one stays with its timer. */
    settle() {
      while (waiting.size > 0 && waiting.size <= SLICE) applySlice();
    },

    isShort: () => waiting.size <= SLICE,
  };
};
