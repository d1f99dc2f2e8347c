import { useMemo } from 'react';

import { useServerPages } from './useServerPages.js';

/** A list from the server, a page at a time. `cachedAt` is set while `items` is an old copy. */
export const usePagedQuery = (path, params) => {
  const { pages, ...rest } = useServerPages(path, params);
  const items = useMemo(() => pages.flatMap(page => page.items), [pages]);
  return { ...rest, items, hasMore: Boolean(pages.at(-1)?.next) };
};
