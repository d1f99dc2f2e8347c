import { unpackRecords } from '../../domain/chunks.js';
import { signedOutError } from '../api/client.js';
import { convertOldCopy } from '../database/convertOldCopy.js';
import { openCopy } from '../database/localCopy.js';
import { createShop } from '../database/shop.js';
import { createListeners } from '../utilities/listeners.js';
import { oneAtATime } from '../utilities/mutex.js';
import { createKeptWrites } from './keptWrites.js';
import { pullChanges } from './pull.js';
import { createScheduler } from './scheduler.js';
import { createSender } from './sender.js';
import { createServerReads } from './serverReads.js';
import { createSyncRound } from './syncRound.js';
import { createStatus } from './syncStatus.js';

/** What a copy belongs to. When any part of it changes, the copy is loaded anew. */
export const scopeOf = (serverUrl, { companyId, role, warehouseId }) =>
  [serverUrl, companyId, role, warehouseId ?? ''].join(' ');

/** Keeps the signed-in employee's copy and queue in step with the server. */
export const createEngine = ({ client, outbox, copyStorage, clock, newId, onStatus }) => {
  const status = createStatus(onStatus);
  const pulled = createListeners();
  const ownRecord = createListeners();
  let active = null;
  // Begun at once, as a dismissed employee's phone never signs in again. `enter` repeats a failed try.
  const converting = convertOldCopy(copyStorage);
  converting.catch(() => {});

  const current = () => {
    if (!active) throw signedOutError();
    return active;
  };
  const isOnline = () => status.get().isOnline;
  const isIncluded = clientId => Boolean(active?.copy.includes(clientId));
  const sender = createSender({ outbox, clock, isOnline, isIncluded });
  const keptWrites = createKeptWrites({ outbox });

  const countedCommands = () =>
    outbox
      .openOf(active?.employee.companyId)
      .filter(({ clientId, answer }) => !answer?.held && !isIncluded(clientId));
  const { shop, showCopy, recount, noticeDay } = createShop({ clock, countedCommands });

  const pending = () =>
    active
      ? sender.statesFor(active.employee).filter(({ command }) => !isIncluded(command.clientId))
      : [];

  shop.subscribe(() => {
    const states = pending();
    const setAsideCount = states.filter(({ state }) => state === 'setAside').length;
    status.set({ pendingCount: states.length, setAsideCount });
  });
  outbox.subscribe(recount);
  client.onReachability((isReached, obstacle = null) =>
    status.set({ isOnline: isReached, obstacle })
  );

  const showCopyStatus = copy =>
    status.set({ isLoaded: copy.isLoaded(), lastSyncAt: copy.syncedAt(), progress: null });

  const pull = oneAtATime(async () => {
    const actor = current();
    const onPage = ({ items, chunks, progress }) => {
      if (actor !== active) return;
      if (progress) status.set({ progress });
      const own = [
        ...items.filter(({ type }) => type === 'employee').map(({ record }) => record),
        ...chunks
          .filter(({ table }) => table === 'employee')
          .flatMap(({ text }) => unpackRecords(text)),
      ].find(employee => employee?.id === actor.employee.id);
      if (!own) return;
      // A new role's records must not enter the old role's copy.
      if (scopeOf(actor.serverUrl, own) !== actor.copy.scope) actor.copy.close();
      ownRecord.notify(own);
    };
    const pullOnce = () => pullChanges({ ...actor, outbox, keptWrites, clock, newId, onPage });
    if (!actor.copy.isLoaded()) await pullOnce();
    const hasNews = await pullOnce();
    if (actor !== active) return;
    showCopyStatus(actor.copy);
    pulled.notify(hasNews);
  });

  const round = createSyncRound({ pull, sender, clock, current });
  const scheduler = createScheduler({
    clock,
    hasBacklog: () => Boolean(active) && sender.hasBacklog(active.employee),
    round: async () => {
      const actor = active;
      noticeDay();
      try {
        // The steady pull is not worth a spinner.
        if (!status.get().isLoaded || status.get().pendingCount > 0) status.set({ isBusy: true });
        const hasMore = await round.run();
        status.set({ isBusy: hasMore, problem: null });
        return hasMore;
      } catch (error) {
        status.set({
          isBusy: false,
          problem: actor === active ? (error.details?.trouble ?? error.code ?? 'internal') : null,
        });
        throw error;
      }
    },
  });

  const leave = () => {
    scheduler.stop();
    client.setSession(null);
    active?.copy.close();
    active = null;
    showCopy(null);
    status.set({ isLoaded: false, isBusy: false, lastSyncAt: null, progress: null, problem: null });
  };

  const enter = async ({ serverUrl, token, employee }) => {
    leave();
    await converting.catch(() => convertOldCopy(copyStorage));
    const copy = await openCopy(copyStorage, scopeOf(serverUrl, employee));
    client.setSession({ serverUrl, token });
    active = { serverUrl, employee, copy, request: client.pinned() };
    showCopy(copy, employee);
    // The till opens as soon as the records are in, even if the tidying after them fails.
    copy.subscribe(() => showCopyStatus(copy));
    showCopyStatus(copy);
    scheduler.start();
  };

  const thenSync = async (work, wake = scheduler.wake) => {
    try {
      return await work(current());
    } finally {
      wake();
    }
  };

  return {
    shop,
    enter,
    leave,
    pending,
    read: createServerReads({ clock, isOnline, current }),
    // A round would compete with the drawing of a sale's receipt.
    submit: draft =>
      thenSync(
        actor => sender.submit(actor, draft),
        draft.kind === 'sale' ? scheduler.wakeSoon : scheduler.wake
      ),
    retry: clientId => thenSync(actor => sender.retry(actor, clientId)),
    sendForMaker: clientId => thenSync(actor => sender.sendForMaker(actor, clientId)),
    write: async (method, path, content) => {
      const record = await keptWrites.send(current(), method, path, content);
      // The write stands even if the copy can only show it later.
      await pull().catch(() => {});
      return record;
    },
    findWrite: clientId => keptWrites.find(current(), clientId),
    syncNow: () => {
      if (active) status.set({ isBusy: true });
      round.retrySoon();
      return scheduler.wake();
    },
    /** Pulls now, with no spinner. */
    refresh: scheduler.wake,
    setConnected: isConnected => {
      if (isConnected) {
        scheduler.wake();
      } else {
        status.set({ isOnline: false });
        client.abandonAll();
      }
    },
    setForeground: scheduler.setForeground,
    /** Calls back after each pull, with whether the shop has moved on since the one before. */
    onPulled: pulled.subscribe,
    /** Calls back with the signed-in employee's own record when the feed brings it. */
    onOwnRecord: ownRecord.subscribe,
  };
};
