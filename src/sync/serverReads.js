import { withQuery } from '../api/client.js';
import { EMPTY_MARK } from './readMarks.js';

/**
 * Reads of what the copy does not hold. Each resolves with `{ data, cachedAt }`, where `cachedAt` is
 * null for a fresh answer. With no answer it falls back to the last one kept for that employee.
 *
 * A screen that `adds` this phone's commands to the answer also gets its `mark`, and so does the
 * error when there is no answer at all. `rows` may already hold a command that their mark leaves
 * out, which its id gives away. `sums` never do.
 */
export const createServerReads = ({ clock, marks, pull, isOnline, current }) => {
  const isExact = async (companyId, mark) => {
    if (marks.isWhole(companyId, mark)) return true;
    // A command with no answer may have arrived all the same, and the feed would name it.
    if (!marks.isOvertaken(companyId, mark)) await pull();
    return !marks.isOvertaken(companyId, mark);
  };

  const ask = async ({ employee: { companyId }, request }, path, query, adds) => {
    for (;;) {
      const mark = adds && marks.take(companyId);
      const data = await request('GET', path, { query });
      if (adds !== 'sums' || (await isExact(companyId, mark))) return { data, mark };
    }
  };

  return async (path, query, adds) => {
    const actor = current();
    const { copy, employee } = actor;
    const name = `${employee.id}${withQuery(path, query)}`;

    const cached = async () => {
      const entry = await copy.reads.get(name).catch(() => null);
      if (!adds) return entry;
      await marks.recall(employee.companyId, entry?.mark ?? EMPTY_MARK);
      return entry?.mark && entry;
    };

    const early = !isOnline() && (await cached());
    if (early) return early;
    try {
      const answer = await ask(actor, path, query, adds);
      // The answer is in hand, so a full phone only loses its fallback.
      copy.reads.set(name, { ...answer, cachedAt: clock.now() }).catch(() => {});
      return { ...answer, cachedAt: null };
    } catch (error) {
      if (error.code !== 'offline') throw error;
      const fallback = await cached();
      if (!fallback) throw Object.assign(error, adds && { mark: EMPTY_MARK });
      return fallback;
    }
  };
};
