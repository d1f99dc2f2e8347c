import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { createPagedRead } from '../sync/pagedRead.js';
import { useReloadWhileFocused } from './useReloadWhileFocused.js';
import { useServices } from './useServices.js';

/**
 * The pages of a `GET`, kept fresh while the screen is focused. A null path reads nothing. For
 * `useUnlistedCommands`, say what the screen `adds` this phone's commands to: `rows` or `sums`.
 */
export const useServerPages = (path, params = {}, { adds } = {}) => {
  const { engine } = useServices();
  const paramsText = JSON.stringify(params);
  const read = useMemo(
    () => createPagedRead(cursor => engine.read(path, { ...JSON.parse(paramsText), cursor }, adds)),
    [engine, path, paramsText, adds]
  );
  const state = useSyncExternalStore(read.subscribe, read.get);
  const reload = useCallback(async () => path && read.reload(), [path, read]);
  useReloadWhileFocused(reload, state.cachedAt !== null || state.error?.code === 'offline');
  return { ...state, loading: Boolean(path) && state.loading, reload, loadMore: read.loadMore };
};
