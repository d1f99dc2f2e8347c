import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { HISTORY_PATHS, joinLists, splitList } from '../database/historyLists.js';
import { usePagedQuery } from './useQuery.js';
import { useServices } from './useServices.js';
import { useShop } from './useShop.js';

const splitOrNone = (shop, type, filter) =>
  filter ? splitList(shop, type, filter) : { recent: [], since: null, olderFilter: null };

/**
 * The sales, returns, payments or cash operations that pass a `filter`, as a `usePagedQuery` gives them, with
 * the fields of `splitList`. `onlySince` is set while older ones are out of reach. A null
 * filter reads nothing.
 */
export const useHistory = (type, filter) => {
  const { engine } = useServices();
  const hasRead = useShop(shop => shop.hasRead(type), [type]);
  const filterText = JSON.stringify(filter);
  const split = useShop(
    shop => splitOrNone(shop, type, JSON.parse(filterText)),
    [type, filterText]
  );
  const { recent, since, olderFilter } = split;
  const older = usePagedQuery(olderFilter && HISTORY_PATHS[type], olderFilter ?? {});
  const items = useMemo(() => joinLists(recent, older.items), [recent, older.items]);
  const isCutOff = since !== null && older.error?.code === 'offline';

  useFocusEffect(useCallback(() => void engine.refresh(), [engine]));

  return {
    ...older,
    ...split,
    hasRead,
    items: hasRead ? items : recent,
    loading: !hasRead || older.loading,
    error: isCutOff ? null : older.error,
    onlySince: isCutOff ? since : null,
    reload: () => Promise.all([engine.refresh(), older.reload()]),
  };
};
