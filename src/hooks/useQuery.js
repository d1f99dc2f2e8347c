import { useServerPages } from './useServerPages.js';

/** One answer from the server. `cachedAt` is set while `data` is an old copy of it. */
export const useQuery = (path, params, options) => {
  const { pages, loading, error, cachedAt, mark, reload } = useServerPages(path, params, options);
  return { data: pages[0] ?? null, loading, error, cachedAt, mark, reload };
};
