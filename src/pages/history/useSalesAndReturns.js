import { useMemo } from 'react';

import { byTime } from '../../database/historyLists.js';
import { useHistory } from '../../hooks/useHistory.js';

/** The time before which a list may have records that are not read yet. */
const readUntil = ({ hasMore, items }) => (hasMore ? items.at(-1).at : '');

/**
 * A `useHistory` list of sales with the returns among them. A search finds only sales, each of which
 * leads to its own returns.
 */
export const useSalesAndReturns = filter => {
  const sales = useHistory('sale', filter);
  const returns = useHistory('return', filter.q ? null : filter);
  const until = [sales, returns].map(readUntil).sort()[1];
  const items = useMemo(
    () => [...sales.items, ...returns.items].filter(({ at }) => at >= until).sort(byTime),
    [sales.items, returns.items, until]
  );

  // The server's sums have both in them, so they must start where the shorter window ends.
  const { since, olderFilter } =
    sales.since !== null && returns.since > sales.since ? returns : sales;
  const recent = useMemo(
    () =>
      [...sales.recent, ...returns.recent].filter(
        ({ at, number }) => !number || Date.parse(at) >= since
      ),
    [sales.recent, returns.recent, since]
  );

  return {
    ...sales,
    items,
    recent,
    since,
    olderFilter,
    hasRead: sales.hasRead && returns.hasRead,
    hasMore: sales.hasMore || returns.hasMore,
    loadMore: () =>
      Promise.all(
        [sales, returns].map(list => list.hasMore && readUntil(list) === until && list.loadMore())
      ),
    reload: () => Promise.all([sales.reload(), returns.reload()]),
  };
};
