import { withQuery } from '../api/client.js';

/**
 * Reads of what the copy does not hold. Each resolves with `{ data, cachedAt }`, where `cachedAt` is
 * null for a fresh answer. With no answer it falls back to the last one kept for that employee.
 */
export const createServerReads =
  ({ clock, isOnline, current }) =>
  async (path, query) => {
    const { copy, employee, request } = current();
    const name = `${employee.id}${withQuery(path, query)}`;
    const cached = () => copy.reads.get(name).catch(() => null);

    const early = !isOnline() && (await cached());
    if (early) return early;
    try {
      const data = await request('GET', path, { query });
      // The answer is in hand, so a full phone only loses its fallback.
      copy.reads.set(name, { data, cachedAt: clock.now() }).catch(() => {});
      return { data, cachedAt: null };
    } catch (error) {
      const fallback = error.code === 'offline' && (await cached());
      if (!fallback) throw error;
      return fallback;
    }
  };
