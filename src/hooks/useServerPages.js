import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { createPagedRead } from '../sync/pagedRead.js';
import { useReloadWhileFocused } from './useReloadWhileFocused.js';
import { useServices } from './useServices.js';

/** The pages of a `GET`, kept fresh while the screen is focused. A null path reads nothing. */
export const useServerPages = (path, params = {}) => {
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
