import { COPY_TABLES } from '../../domain/chunks.js';
import { mayUseAccount } from '../../domain/accounts.js';
import { foldEntries } from '../../domain/commands/entries.js';
import { HISTORY, readsWarehouse } from '../../domain/history.js';
import { entriesOf } from './decideCommand.js';

const NONE = [];

/** For a type of record that commands make, but that the copy does not keep. */
const NO_TABLE = { get: () => undefined, all: () => NONE };

/**
 * A copy's records with commands laid over them. It is rebuilt when the copy changes. The commands
 * may be another employee's, so history gains only what the server would send to this `reader`.
 */
export const createOverlay = (copy, reader) => {
  const touched = new Map();
  const lists = new Map();
  const laid = [];

  const tableOf = type => copy.table(type) ?? NO_TABLE;

  const get = (type, id) => touched.get(type)?.get(id) ?? tableOf(type).get(id);

  const mayUse = id => mayUseAccount(reader, get('account', id));

  const put = (type, id, record, isAnswered) => {
    const shown = HISTORY[type] ? HISTORY[type].shownTo(reader, record, mayUse) : record;
    if (!shown) return;
    if (!touched.has(type)) touched.set(type, new Map());
    touched.get(type).set(id, { ...shown, pending: !(isAnswered && HISTORY[type]) });
    lists.delete(type);
  };

  const added = type =>
    [...(touched.get(type) ?? [])]
      .filter(([id]) => !tableOf(type).get(id))
      .map(([, record]) => record);

  const all = type => {
    const synced = tableOf(type).all();
    if (!touched.has(type)) return synced;
    if (!lists.has(type)) {
      const current = synced.map(
        record => touched.get(type).get(COPY_TABLES[type]?.idOf(record) ?? record.id) ?? record
      );
      lists.set(type, current.concat(added(type)));
    }
    return lists.get(type);
  };

  const view = { get, all, company: () => all('company')[0] };

  // A sale's record also adds to the day's total, which is of the reader's warehouse alone.
  const isForReader = ({ type, record }) =>
    type !== 'sale' || !record || readsWarehouse(reader, record.warehouseId);

  const lay = command =>
    foldEntries(
      { ...view, put: (...change) => put(...change, Boolean(command.answer)) },
      entriesOf(view, command).filter(isForReader),
      Date.parse(command.at)
    );

  /** Lays the commands that follow those already laid. False if the list does not begin with them. */
  const extendTo = commands => {
    if (!laid.every((clientId, index) => commands[index]?.clientId === clientId)) return false;
    for (const command of commands.slice(laid.length)) {
      lay(command);
      laid.push(command.clientId);
    }
    return true;
  };

  return { get, all, added, extendTo };
};
