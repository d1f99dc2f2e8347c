import { withSearchKey } from '../database/finders.js';

const PAGE_SIZE = 1000;
const IDS_PER_ASK = 50;

/**
 * Brings the copy up to date, and settles the commands that it now shows. Resolves with whether
 * anything had happened at the server.
 *
 * The feed names each command as it passes. A load from nothing skips the history, so it asks about
 * every command on the phone. One that the server answered and no longer has was lost to a restore
 * from backup, and returns to the queue.
 */
export const pullChanges = async ({ copy, outbox, clock, request, employee, onPage }) => {
  const { companyId } = employee;
  const answered = () => outbox.openOf(companyId).filter(command => command.answer);
  const answeredBefore = new Set(answered().map(command => command.clientId));
  const asked = new Set();
  const onServer = new Set();

  const unaccountedFor = page => {
    const ids = copy.isFresh(page)
      ? outbox.keptOf(companyId).map(({ clientId }) => clientId)
      : [...answeredBefore].filter(id => !copy.includes(id));
    return ids.filter(id => !onServer.has(id));
  };

  const readPage = async ask => {
    const query = { cursor: copy.cursor(), limit: PAGE_SIZE, ask: ask.join(',') };
    const page = await request('GET', '/changes', { query });
    if (page.reset) [asked, onServer].forEach(ids => ids.clear());
    ask.forEach(id => asked.add(id));
    page.items.forEach(({ type, id }) => type === 'command' && onServer.add(id));
    onPage(page);
    const items = page.items.filter(({ type, id }) => type !== 'command' || outbox.has(id));
    return { ...page, items: items.map(withSearchKey) };
  };

  const startCursor = copy.cursor();
  let page = await readPage([]);
  for (;;) {
    const ask = page.next ? [] : unaccountedFor(page).filter(id => !asked.has(id));
    if (!page.next && ask.length === 0) break;
    await copy.stage(page);
    page = await readPage(ask.slice(0, IDS_PER_ASK));
  }

  const isSettled = id => outbox.has(id) && !outbox.isOpen(id);
  const lost = unaccountedFor(page).filter(id => answeredBefore.has(id) || isSettled(id));
  if (lost.length > 0) {
    await copy.markIncluded(lost.filter(isSettled));
    await outbox.reopen(lost);
  }
  await copy.commit(page, { syncedAt: clock.now(), isWatched: outbox.isOpen });
  await outbox.settle(answered().filter(command => copy.includes(command.clientId)));
  return page.cursor !== startCursor;
};
