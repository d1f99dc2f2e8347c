import { foldEntries } from '../../domain/commands/entries.js';
import { entriesOf } from './decideCommand.js';
import { TABLE_KINDS } from './tableKinds.js';

const NONE = [];

/** For a type of record that commands make, but that the copy does not keep. */
const NO_TABLE = { get: () => undefined, all: () => NONE };

/** A copy's records with commands laid over them. It is rebuilt when the copy changes. */
export const createOverlay = copy => {
  const touched = new Map();
  const lists = new Map();
  const laid = [];

  const tableOf = type => copy.table(type) ?? NO_TABLE;

  const get = (type, id) => touched.get(type)?.get(id) ?? tableOf(type).get(id);

  const put = (type, id, record) => {
    if (!touched.has(type)) touched.set(type, new Map());
    touched.get(type).set(id, { ...record, pending: true });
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
        record => touched.get(type).get(TABLE_KINDS[type].idOf(record)) ?? record
      );
      lists.set(type, current.concat(added(type)));
    }
    return lists.get(type);
  };

  const view = { get, all, put, company: () => all('company')[0] };

  /** Lays the commands that follow those already laid. False if the list does not begin with them. */
  const extendTo = commands => {
    if (!laid.every((clientId, index) => commands[index]?.clientId === clientId)) return false;
    for (const command of commands.slice(laid.length)) {
      foldEntries(view, entriesOf(view, command), Date.parse(command.at));
      laid.push(command.clientId);
    }
    return true;
  };

  return { get, all, added, extendTo };
};
