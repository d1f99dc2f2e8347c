import { createListeners } from '../utilities/listeners.js';
import { createMutex, oneAtATime } from '../utilities/mutex.js';

/**
 * The pages read so far of one query, as an external store. `readPage(cursor)` resolves with
 * `{ data, cachedAt }`. A reload keeps the old pages in view and reads as many again.
 */
export const createPagedRead = readPage => {
  const listeners = createListeners();
  const inTurn = createMutex();
  let state = { pages: [], loading: true, loadingMore: false, error: null, cachedAt: null };

  const show = changes => {
    state = { ...state, ...changes };
    listeners.notify();
  };

  const readOn = async (start, count) => {
    let { pages, cachedAt } = start;
    try {
      do {
        const page = await readPage(pages.at(-1)?.next);
        pages = [...pages, page.data];
        cachedAt ??= page.cachedAt;
      } while (pages.length < count && pages.at(-1).next);
      return { pages, cachedAt, error: null };
    } catch (error) {
      if (error.code !== 'offline') return { error };
      if (pages.length > 0) return { pages, cachedAt, error: null };
      return state.pages.length > 0 ? { error: null } : { error };
    }
  };

  const reload = oneAtATime(() =>
    inTurn(async () => {
      if (state.error) show({ loading: state.pages.length === 0, error: null });
      show({
        ...(await readOn({ pages: [], cachedAt: null }, state.pages.length)),
        loading: false,
      });
    })
  );

  const hasMore = () => Boolean(state.pages.at(-1)?.next);

  const loadMore = async () => {
    if (state.loadingMore || !hasMore()) return;
    show({ loadingMore: true });
    await inTurn(async () =>
      show({ ...(hasMore() && (await readOn(state, 0))), loadingMore: false })
    );
  };

  return { subscribe: listeners.subscribe, get: () => state, reload, loadMore };
};
