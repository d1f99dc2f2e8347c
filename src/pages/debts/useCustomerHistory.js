import { byTime, joinLists } from '../../database/historyLists.js';
import { useHistory } from '../../hooks/useHistory.js';
import { usePagedQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';

// The phone may lack a finished contract, so the server is asked for all of these.
const useContractPayments = customerId => {
  const query = usePagedQuery('/payments', { kind: 'contract', customerId });
  const items = useShop(
    shop => {
      const ids = new Set(shop.contractsOf(customerId).map(({ id }) => id));
      return joinLists(
        shop.recent('payment').filter(({ refId }) => ids.has(refId)),
        query.items
      );
    },
    [customerId, query.items]
  );
  return { ...query, items };
};

/** It ends where a list with more pages ends, as that one's next page could lie among the rest. */
const joinByTime = lists => {
  const unfinished = lists.filter(({ hasMore, items }) => hasMore && items.length > 0);
  const [shortest] = unfinished.sort((one, other) => byTime(one.items.at(-1), other.items.at(-1)));
  const end = shortest?.items.at(-1).at ?? '';
  const toEntries = ({ type, items }) =>
    items.map(record => ({ id: record.id, at: record.at, pending: record.pending, type, record }));
  const errors = lists.map(({ error }) => error).filter(Boolean);
  return {
    items: lists
      .flatMap(toEntries)
      .filter(({ at }) => at >= end)
      .sort(byTime),
    loading: lists.some(list => list.loading),
    loadingMore: lists.some(list => list.loadingMore),
    error: errors.find(({ code }) => code !== 'offline'),
    isOffline: errors.some(({ code }) => code === 'offline') || lists.some(list => list.cachedAt),
    loadMore: () => shortest?.loadMore(),
    reload: () => Promise.all(lists.map(list => list.reload())),
  };
};

/**
 * A customer's purchases, returns, payments and old debts. `listOf(type)` joins those of a type, or all,
 * into one paged list of `{ id, at, type, record }`, newest first.
 */
export const useCustomerHistory = customerId => {
  const lists = [
    { ...useHistory('payment', { kind: 'debt', refId: customerId }), type: 'payment' },
    { ...useContractPayments(customerId), type: 'payment' },
    { ...useHistory('return', { customerId }), type: 'return' },
    { ...useHistory('sale', { customerId }), type: 'sale' },
    { ...usePagedQuery('/openings', { customerId }), type: 'opening' },
  ];
  return type => joinByTime(lists.filter(list => !type || list.type === type));
};
