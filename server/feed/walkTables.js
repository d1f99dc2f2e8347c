import { orderedFrom } from '../storage/paging.js';
import { keyOf } from './sources.js';

const rowsToLoad = (context, { rows, atFirstLoad }) =>
  atFirstLoad ? atFirstLoad(rows(context.tables, context), context) : rows(context.tables, context);

/** The start of a first load, which knows how many records it has to go. */
export const startWalk = async (context, sources) => {
  let total = 0;
  for (const source of sources) {
    const { count } = await context.tables.db
      .selectFrom(rowsToLoad(context, source).as('loaded'))
      .select(({ fn }) => fn.countAll().as('count'))
      .executeTakeFirst();
    total += count;
  }
  return { source: 0, after: null, done: 0, total };
};

/** Up to `limit` live records from where a walk stands, and where it stands then (null: the end). */
export const walkTables = async (context, sources, walk, limit) => {
  const items = [];
  for (let index = walk.source; index < sources.length; index += 1) {
    const source = sources[index];
    const after = index === walk.source ? walk.after : null;
    const room = Math.min(limit - items.length, source.mostInPage ?? limit);
    const rows = await orderedFrom(rowsToLoad(context, source), source.key, after)
      .limit(room)
      .execute();
    for (const row of rows) {
      const id = keyOf(source, row).join(':');
      items.push({ type: source.type, id, record: source.toRecord(row, context), clientId: null });
    }
    if (rows.length === room) {
      const done = walk.done + items.length;
      return { items, walk: { ...walk, source: index, after: keyOf(source, rows.at(-1)), done } };
    }
  }
  return { items, walk: null };
};
