import { createBacklog } from './backlog.js';

const TAIL = 4;

/**
 * Finds records by a whole code, or by its last four or more characters, without case. `codesOf`
 * turns what is put into its codes, as part of the sliced work.
 */
export const createTailIndex = ({ onReady, codesOf = codes => codes } = {}) => {
  const codesById = new Map();
  const idsByTail = new Map();

  const unlist = id => {
    for (const code of codesById.get(id) ?? []) {
      const tail = code.slice(-TAIL);
      idsByTail.set(
        tail,
        idsByTail.get(tail).filter(other => other !== id)
      );
    }
    codesById.delete(id);
  };

  const list = (id, entry) => {
    const codes = codesOf(entry).map(code => code.toUpperCase());
    codesById.set(id, codes);
    for (const code of codes) {
      const tail = code.slice(-TAIL);
      const ids = idsByTail.get(tail);
      if (!ids) idsByTail.set(tail, [id]);
      else if (ids[ids.length - 1] !== id) ids.push(id);
    }
  };

  const { settle, put, remove } = createBacklog({ list, unlist, onReady });

  return {
    put,
    remove,

    /** The ids with such a code, whole matches first. */
    search(query, limit) {
      settle();
      const text = query.trim().toUpperCase();
      const whole = [];
      const partial = [];
      for (const id of idsByTail.get(text.slice(-TAIL)) ?? []) {
        const codes = codesById.get(id);
        if (codes.includes(text)) whole.push(id);
        else if (codes.some(code => code.endsWith(text))) partial.push(id);
      }
      return whole.concat(partial).slice(0, limit);
    },
  };
};
