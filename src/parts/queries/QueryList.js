import { RecordList } from '../../widgets/list/RecordList.js';
import { useQueryWords } from './useQueryWords.js';

/** A `RecordList` of a `usePagedQuery`, with its paging, refresh, error and "as of" states. */
export const QueryList = ({ query, ...listProps }) => {
  const words = useQueryWords(query);
  return (
    <RecordList
      items={query.items}
      loading={query.loadingMore || (query.loading && query.items.length === 0)}
      onRefresh={query.reload}
      onEndReached={query.loadMore}
      {...words}
      {...listProps}
    />
  );
};
