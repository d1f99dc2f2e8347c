import { HISTORY } from '../../domain/history.js';
import { touchedBy } from '../commands/commandLog.js';
import { atMost, precompiled } from '../storage/companyTables.js';
import { keyOf } from './sources.js';

const ROWS_AT_ONCE = 100;

const selectLogRows = precompiled((db, $) =>
  db
    .selectFrom('commands')
    .select(['seq', 'clientId', 'touched'])
    .where('tenant', '=', $.tenant)
    .where('seq', '>', $.seq)
    .orderBy('seq')
    .$call(atMost(ROWS_AT_ONCE))
);

/** The item which says that the server has a command, posted or held. */
export const commandItem = clientId => ({ type: 'command', id: clientId, record: null, clientId });

const entriesOf = (row, types) => [
  ...touchedBy(row)
    .filter(({ type }) => types.has(type))
    .map(({ type, id }) => ({ type, id, record: null, clientId: row.clientId })),
  commandItem(row.clientId),
];

/** Up to `limit` distinct entries after `seq`, less the first `skip` of the row after it. */
const collectEntries = async (tables, sources, start, limit) => {
  const roomByType = new Map(sources.map(source => [source.type, source.mostInPage ?? Infinity]));
  const entries = new Map();
  let { seq, skip } = start;
  for (;;) {
    const rows = await tables.run(selectLogRows, { seq });
    for (const row of rows) {
      for (const entry of entriesOf(row, roomByType).slice(skip)) {
        const room = roomByType.get(entry.type);
        if (entries.size === limit || room === 0)
          return { entries: [...entries.values()], seq, skip };
        if (room) roomByType.set(entry.type, room - 1);
        // A record that changed again moves down, next to the latest command that changed it.
        entries.delete(`${entry.type} ${entry.id}`);
        entries.set(`${entry.type} ${entry.id}`, entry);
        skip += 1;
      }
      [seq, skip] = [row.seq, 0];
    }
    if (rows.length < ROWS_AT_ONCE) return { entries: [...entries.values()], seq, skip };
  }
};

const fillRecords = async (context, source, entries) => {
  if (entries.length === 0) return;
  const firstKeys = [...new Set(entries.map(({ id }) => id.split(':')[0]))];
  const query = source.rows(context.tables, context).where(source.key[0], 'in', firstKeys);
  const rows = await query.execute();
  const records = source.toRecords
    ? await source.toRecords(rows, context)
    : rows.map(row => source.toRecord(row, context));
  const byKey = new Map(rows.map((row, index) => [keyOf(source, row).join(':'), records[index]]));
  for (const entry of entries) entry.record = byKey.get(entry.id) ?? null;
};

/** The records that changed past `{ seq, skip }`, as they are now, and the place after them. */
export const readLog = async (context, sources, start, limit) => {
  const { entries, seq, skip } = await collectEntries(context.tables, sources, start, limit);
  for (const source of sources) {
    await fillRecords(
      context,
      source,
      entries.filter(({ type }) => type === source.type)
    );
  }
  // History is never deleted, so an entry with no record is one that the reader may not see.
  const items = entries
    .filter(({ type, record }) => record || !HISTORY[type])
    .map(entry => (HISTORY[entry.type] ? { ...entry, id: entry.record.id } : entry));
  return { items, seq, skip };
};
