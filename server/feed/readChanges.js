import { z } from 'zod';

import { readLogHead } from '../commands/commandLog.js';
import { decodeCursor, encodeCursor, isPosition } from '../storage/paging.js';
import { commandItem, readLog } from './readLog.js';
import { sourcesFor } from './sources.js';
import { startWalk, walkTables } from './walkTables.js';

const count = z.int().min(0);

// `head` is the log's last row when the page was read: the records in it were as new as that.
const cursorSchema = z.object({
  reader: z.string(),
  head: z.object({ seq: count, mark: count }),
  seq: count,
  skip: count,
  walk: z.object({ source: count, after: z.unknown(), done: count, total: count }).nullable(),
});

/** Whose copy a cursor belongs to. */
const readerOf = ({ role, warehouseId }) => `${role} ${warehouseId}`;

const isWalkable = ({ source, after }, sources) =>
  source < sources.length && isPosition(after, sources[source].key);

/** Where a cursor stands, or null when it is another's, or this log never had its head. */
const resume = async ({ store, actor }, sources, cursor, head) => {
  const place = cursorSchema.safeParse(decodeCursor(cursor)).data;
  if (place?.reader !== readerOf(actor)) return null;
  if (place.walk && !isWalkable(place.walk, sources)) return null;
  const { seq, mark } = place.head;
  const logged = seq === head.seq ? head : await store.find('commands', { seq });
  return logged?.mark === mark ? place : null;
};

const readItems = async (context, sources, place, head, limit) => {
  if (place.walk) {
    const { items, walk } = await walkTables(context, sources, place.walk, limit);
    const { total } = place.walk;
    const progress = { done: Math.min(walk?.done ?? total, total), total };
    return { items, progress, place: { ...place, walk } };
  }
  if (place.seq >= head.seq) return { items: [], progress: null, place };
  const { items, seq, skip } = await readLog(context, sources, place, limit);
  return { items, progress: null, place: { ...place, seq, skip } };
};

const answerAsked = async (store, clientIds) => {
  if (clientIds.length === 0) return [];
  const among = table => store.from(table).select('clientId').where('clientId', 'in', clientIds);
  return (await among('commands').union(among('resentWrites')).execute()).map(({ clientId }) =>
    commandItem(clientId)
  );
};

/**
 * One page of the feed. With no cursor, or one that cannot be resumed, it walks the live tables,
 * and then reads the log from where the walk began. `next` is null once nothing more is waiting.
 */
export const readChanges = async (context, { cursor, limit, ask }) => {
  const { store, actor } = context;
  const sources = sourcesFor(actor.role);
  const head = await readLogHead(store);
  const resumed = cursor ? await resume(context, sources, cursor, head) : null;
  const start = resumed ?? { seq: head.seq, skip: 0, walk: await startWalk(context, sources) };

  const { items, progress, place } = await readItems(context, sources, start, head, limit);
  const after = encodeCursor({ ...place, head, reader: readerOf(actor) });
  return {
    items: [...items, ...(await answerAsked(store, ask ?? []))],
    next: place.walk || place.seq < head.seq ? after : null,
    cursor: after,
    reset: Boolean(cursor) && !resumed,
    progress,
  };
};
