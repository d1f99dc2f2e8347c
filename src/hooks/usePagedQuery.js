import { useMemo } from 'react';

import { useServerPages } from './useServerPages.js';

/** A list from the server, a page at a time. `cachedAt` is set while `items` is an old copy. */
export const usePagedQuery = (path, params, options) => {
  const { pages, ...rest } = useServerPages(path, params, options);
  const items = useMemo(() => pages.flatMap(page => page.items), [pages]);
  return { ...rest, items };
};
