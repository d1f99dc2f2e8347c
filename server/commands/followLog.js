import { readLogHead, touchKey, touchedBy } from './commandLog.js';

// What the server keeps of a company in memory is brought up to date from the command log before
// each use. So it sees other servers' writes too.

const MOST_COMPANIES_KEPT = 100;

/** The object in which a company's indexes are kept, by name. Those longest unused are dropped. */
export const memoryOf = (memories, tenant) => {
  const memory = memories.get(tenant) ?? {};
  memories.delete(tenant);
  memories.set(tenant, memory);
  const [longestUnused] = memories.keys();
  if (memories.size > MOST_COMPANIES_KEPT) memories.delete(longestUnused);
  return memory;
};

const readChangedSince = async (tables, { seq }, types) => {
  const commands = await tables
    .from('commands')
    .select('touched')
    .where('seq', '>', seq)
    .where(eb => eb.or(types.map(type => eb('touched', 'like', `%"${touchKey(type, '%')}`))))
    .execute();
  const changed = commands.flatMap(touchedBy);
  return wanted => changed.filter(({ type }) => type === wanted).map(({ id }) => id);
};

/**
 * The index that is kept as `name`, up to date with the records of some `types`. `create()` makes an
 * empty one. Its `follow(changes)` is given `readAll(tables)` at first, and from then on
 * `readChanged(tables, idsOf)`, where `idsOf(type)` are the records that have changed.
 */
export const followLog = async ({ tables, memories }, { name, types, create, ...readers }) => {
  const memory = memoryOf(memories, tables.tenant);
  const kept = memory[name];
  const followed = kept?.head;
  const head = await readLogHead(tables);
  // After a restore, the log no longer has the row that the index followed last.
  const index = followed && (await tables.find('commands', followed)) ? kept : create();
  const isBehind = () => !index.head || index.head.seq < head.seq;
  if (isBehind()) {
    const changes = await (index.head
      ? readers.readChanged(tables, await readChangedSince(tables, index.head, types))
      : readers.readAll(tables));
    // On PostgreSQL, a read that began later may have brought newer rows meanwhile.
    if (isBehind()) Object.assign(index, { head }).follow(changes);
  }
  memory[name] = index;
  return index;
};
