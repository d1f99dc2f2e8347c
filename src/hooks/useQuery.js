import { useServerPages } from './useServerPages.js';

/** One answer from the server. `cachedAt` is set while `data` is an old copy of it. */
export const useQuery = (path, params) => {
  const { pages, loading, error, cachedAt, reload } = useServerPages(path, params);
  return { data: pages[0] ?? null, loading, error, cachedAt, reload };
};
