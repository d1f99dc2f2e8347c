import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { createPagedRead } from '../sync/pagedRead.js';
import { useReloadWhileFocused } from './useReloadWhileFocused.js';
import { useServices } from './useServices.js';

/** The pages of a `GET`, kept fresh while the screen is focused. A null path reads nothing. */
const useServerPages = (path, params = {}) => {
  const { engine } = useServices();
  const paramsText = JSON.stringify(params);
  const read = useMemo(
    () => createPagedRead(cursor => engine.read(path, { ...JSON.parse(paramsText), cursor })),
    [engine, path, paramsText]
  );
  const state = useSyncExternalStore(read.subscribe, read.get);
  const reload = useCallback(async () => path && read.reload(), [path, read]);
  useReloadWhileFocused(reload, state.cachedAt !== null || state.error?.code === 'offline');
  return { ...state, loading: Boolean(path) && state.loading, reload, loadMore: read.loadMore };
};

/** One answer from the server. `cachedAt` is set while `data` is an old copy of it. */
export const useQuery = (path, params) => {
  const { pages, loading, error, cachedAt, reload } = useServerPages(path, params);
  return { data: pages[0] ?? null, loading, error, cachedAt, reload };
};

/** A list from the server, a page at a time. `cachedAt` is set while `items` is an old copy. */
export const usePagedQuery = (path, params) => {
  const { pages, ...rest } = useServerPages(path, params);
  const items = useMemo(() => pages.flatMap(page => page.items), [pages]);
  return { ...rest, items, hasMore: Boolean(pages.at(-1)?.next) };
};
