import { z } from 'zod';

import { withoutPassport } from '../../domain/passports.js';
import { readLogHead } from '../commands/commandLog.js';
import { decodeCursor, encodeCursor, isPosition } from '../storage/paging.js';
import { accountsKeyOf, historySourcesFor, readWindows } from './history.js';
import { RECORDS_IN_PACKED_PAGE, codeSourcesFor, packItems } from './packedPages.js';
import { commandItem, readLog } from './readLog.js';
import { sourcesFor } from './sources.js';
import { startWalk, walkTables } from './walkTables.js';

// A reader who is further behind gets new windows of history, and not all that passed through them.
const MOST_COMMANDS_BEHIND = 1000;

const count = z.int().min(0);

// `head` is the log's last row when the page was read: the records in it were as new as that.
// `history` is there once the reader has been sent windows of history, and says of which accounts.
const cursorSchema = z.object({
  reader: z.string(),
  head: z.object({ seq: count, mark: count }),
  seq: count,
  skip: count,
  history: z.string().optional(),
  walk: z.object({ source: count, after: z.unknown(), done: count, total: count }).nullable(),
});

/** Whose copy a cursor belongs to. */
const readerOf = ({ role, warehouseId }) => `${role} ${warehouseId}`;

const isWalkable = ({ source, after }, sources) =>
  source < sources.length && isPosition(after, sources[source].key);

/** Where a cursor stands, or null when it is another's, or this log never had its head. */
const resume = async ({ tables, actor }, sources, cursor, head) => {
  const place = cursorSchema.safeParse(decodeCursor(cursor)).data;
  if (place?.reader !== readerOf(actor)) return null;
  if (place.walk && !isWalkable(place.walk, sources)) return null;
  const { seq, mark } = place.head;
  const logged = seq === head.seq ? head : await tables.find('commands', { seq });
  return logged?.mark === mark ? place : null;
};

const hasMore = (place, head) => Boolean(place.walk) || place.seq < head.seq;

const readItems = async (context, sources, place, head, { limit, packed }) => {
  if (place.walk) {
    const most = packed ? RECORDS_IN_PACKED_PAGE : limit;
    const { items, walk } = await walkTables(context, sources, place.walk, most);
    const { total } = place.walk;
    const progress = { done: Math.min(walk?.done ?? total, total), total };
    return { items, progress, place: { ...place, walk } };
  }
  if (place.seq >= head.seq) return { items: [], progress: null, place };
  const { items, seq, skip } = await readLog(context, sources, place, limit);
  return { items, progress: null, place: { ...place, seq, skip } };
};

/** `readItems`, with history for a reader who wants it: as it changes, or whole on the last page. */
const readWithHistory = async (context, sources, start, head, query) => {
  const { history } = query;
  const isBehind = start.seq < head.seq;
  const accountsKey = history && ((!isBehind && start.history) || (await accountsKeyOf(context)));
  if (start.history === accountsKey && head.seq - start.seq <= MOST_COMMANDS_BEHIND) {
    const all = [...sources, ...historySourcesFor(context.actor.role)];
    return readItems(context, all, start, head, query);
  }
  // `skip` counted the history in its log row too, so that row is read again from its start.
  const plain = { ...start, history: undefined, skip: start.history ? 0 : start.skip };
  const page = await readItems(context, sources, plain, head, query);
  if (!history || hasMore(page.place, head)) return page;
  const items = [...page.items, ...(await readWindows(context))];
  return { ...page, items, place: { ...page.place, history: accountsKey } };
};

const hidePassport = item =>
  item.record && ['customer', 'review'].includes(item.type)
    ? { ...item, record: withoutPassport(item.record) }
    : item;

const answerAsked = async (tables, clientIds) => {
  if (clientIds.length === 0) return [];
  const among = table => tables.from(table).select('clientId').where('clientId', 'in', clientIds);
  return (await among('commands').union(among('resentWrites')).execute()).map(({ clientId }) =>
    commandItem(clientId)
  );
};

/**
 * One page of the feed. With no cursor, or one that cannot be resumed, it walks the live tables,
 * and then reads the log from where the walk began. `next` is null once nothing more is waiting.
 */
export const readChanges = async (context, query) => {
  const { cursor, ask, passports, packed } = query;
  const { tables, actor } = context;
  const sources = [...sourcesFor(actor.role), ...(packed ? codeSourcesFor(actor.role) : [])];
  const head = await readLogHead(tables);
  const resumed = cursor ? await resume(context, sources, cursor, head) : null;
  const start = resumed ?? { seq: head.seq, skip: 0, walk: await startWalk(context, sources) };

  const { items, progress, place } = await readWithHistory(context, sources, start, head, query);
  const after = encodeCursor({ ...place, head, reader: readerOf(actor) });
  const sent = [
    ...(passports ? items : items.map(hidePassport)),
    ...(await answerAsked(tables, ask ?? [])),
  ];
  return {
    ...(packed ? packItems(sent, { isWalk: Boolean(start.walk) }) : { items: sent }),
    next: hasMore(place, head) ? after : null,
    cursor: after,
    reset: Boolean(cursor) && !resumed,
    progress,
  };
};
