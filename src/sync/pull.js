import { resendLost } from './resend.js';

const PAGE_SIZE = 1000;
const IDS_PER_ASK = 50;

/**
 * Brings the copy up to date, and finishes the commands that it now shows. Resolves with whether
 * anything had happened at the server.
 *
 * The feed names each command as it passes. A load from nothing skips the history, so it asks about
 * every command on the phone. One that the server answered and no longer has was lost to a restore
 * from backup. It is sent again before the pull ends, so a pull that is cut short finds it once more.
 * A command whose proof the server does not take returns to the queue.
 */
export const pullChanges = async context => {
  const { copy, outbox, keptWrites, clock, request, employee, onPage } = context;
  const { companyId } = employee;
  await keptWrites.storeProofs();
  const answered = () => outbox.openOf(companyId).filter(command => command.answer);
  const answeredBefore = new Set(
    [...answered(), ...(await keptWrites.provenOf(employee))].map(({ clientId }) => clientId)
  );
  const asked = new Set();
  const onServer = new Set();
  const notTaken = new Set();
  let syncedAt;

  const unaccountedFor = page => {
    const ids = copy.isFresh(page)
      ? outbox.keptOf(companyId).map(({ clientId }) => clientId)
      : [...answeredBefore].filter(id => !copy.includes(id));
    return ids.filter(id => !onServer.has(id));
  };

  const isFinished = id => outbox.has(id) && !outbox.isOpen(id);
  const lostBy = page =>
    unaccountedFor(page).filter(id => answeredBefore.has(id) || isFinished(id));

  /** The ids to ask the server about: those not yet asked, and then those just sent again. */
  const nextQuestions = async page => {
    const unasked = unaccountedFor(page).filter(id => !asked.has(id));
    if (unasked.length > 0) return unasked;
    const lost = lostBy(page).filter(id => !notTaken.has(id));
    const taken = await resendLost(context, lost);
    lost.forEach(id => (taken.has(id) ? asked.delete(id) : notTaken.add(id)));
    return [...taken];
  };

  // A new phone takes its history in a second pull, so that the till opens first.
  const history = copy.isLoaded();

  const readPage = async (cursor, ask) => {
    const query = {
      cursor,
      limit: PAGE_SIZE,
      ask: ask.join(','),
      history,
      passports: false,
      packed: true,
    };
    const askedAt = clock.now();
    const page = await request('GET', '/changes', { query });
    // An answer may be slow, and the copy lacks what happened meanwhile. It may also mend the clock.
    syncedAt = Math.min(askedAt, clock.now());
    if (page.reset) [asked, onServer].forEach(ids => ids.clear());
    ask.forEach(id => asked.add(id));
    for (const { id } of page.items.filter(({ type }) => type === 'command')) {
      onServer.add(id);
      keptWrites.askAgain(id);
    }
    onPage(page);
    const items = page.items.filter(({ type, id }) => type !== 'command' || outbox.has(id));
    return { ...page, items };
  };

  const startCursor = copy.cursor();
  let page = await readPage(startCursor, []);
  for (;;) {
    const ask = page.next ? [] : await nextQuestions(page);
    if (!page.next && ask.length === 0) break;
    // The server works on the next page while this one is stored.
    const reading = readPage(page.cursor, ask.slice(0, IDS_PER_ASK));
    reading.catch(() => {});
    await copy.stage(page);
    page = await reading;
  }

  await keptWrites.fetchProofs(context);
  const lost = lostBy(page).filter(id => notTaken.has(id));
  if (lost.length > 0) {
    await copy.markIncluded(lost.filter(isFinished));
    await outbox.reopen(lost);
  }
  await copy.commit(page, { syncedAt, isWatched: outbox.isOpen });
  await outbox.finish(answered().filter(command => copy.includes(command.clientId)));
  for (const write of await keptWrites.provenOf(employee)) {
    const isRefused = answeredBefore.has(write.clientId) && notTaken.has(write.clientId);
    if (onServer.has(write.clientId) || isRefused) await outbox.markSeen(write);
  }
  return page.cursor !== startCursor;
};
