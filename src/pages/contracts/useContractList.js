import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';
import { useToday } from '../../hooks/useToday.js';
import { useQueryWords } from '../../parts/queries/useQueryWords.js';
import { findContracts } from './findContracts.js';

/**
 * A `RecordList`'s props for the contracts that match. The phone's copy, which holds the open ones,
 * answers at once and offline; the server's list adds the finished ones.
 */
export const useContractList = (text, status) => {
  const { t } = useTranslation('money');
  const today = useToday();
  const params = { q: text || undefined, status: status ?? undefined };
  const query = usePagedQuery('/contracts', params);
  const { errorText } = useQueryWords(query);
  const isOffline = Boolean(query.cachedAt) || query.error?.code === 'offline';
  const { items: listed, hasMore } = query;

  const items = useShop(
    shop => findContracts(shop, { text, status, today }, listed, hasMore && !isOffline),
    [listed, hasMore, isOffline, text, status, today]
  );

  return {
    items,
    loading: query.loadingMore || (query.loading && items.length === 0),
    errorText: isOffline ? null : errorText,
    staleText: isOffline ? t('contract.offline') : null,
    onRefresh: query.reload,
    onEndReached: query.loadMore,
  };
};
