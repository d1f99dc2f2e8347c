import { serialKey } from '../../../domain/codes.js';
import { codeSearch, tailOf } from '../../../domain/search/numbers.js';

/** Finds units by the `codeSearch` rule. It files each under the tails of its codes. */
export const createTailIndex = () => {
  const keysById = new Map();
  const idsByTail = new Map();

  const remove = id => {
    for (const key of keysById.get(id) ?? []) idsByTail.get(tailOf(key)).delete(id);
    keysById.delete(id);
  };

  return {
    /** Adds or replaces a unit. */
    put(id, codes) {
      remove(id);
      keysById.set(id, codes.map(serialKey));
      for (const tail of keysById.get(id).map(tailOf)) {
        idsByTail.set(tail, (idsByTail.get(tail) ?? new Set()).add(id));
      }
    },

    remove,

    /** The ids with such a code, whole matches first. */
    search(query, limit) {
      const { wholes, matches } = codeSearch(query);
      const found = wholes
        .flatMap(key => [...(idsByTail.get(tailOf(key)) ?? [])])
        .filter(id => keysById.get(id).some(matches));
      const whole = found.filter(id => keysById.get(id).some(key => wholes.includes(key)));
      return [...new Set([...whole, ...found])].slice(0, limit);
    },
  };
};
