import { foldEntries } from '../../domain/commands/entries.js';
import { entriesOf } from './decideCommand.js';
import { TABLE_KINDS } from './tableKinds.js';

/** A copy's records with commands laid over them. It is rebuilt when the copy changes. */
export const createOverlay = copy => {
  const touched = Object.fromEntries(Object.keys(TABLE_KINDS).map(type => [type, new Map()]));
  const lists = new Map();
  const laid = [];

  const get = (type, id) => touched[type]?.get(id) ?? copy.table(type)?.get(id);

  const put = (type, id, record) => {
    touched[type]?.set(id, { ...record, pending: true });
    lists.delete(type);
  };

  const added = type =>
    [...touched[type]].filter(([id]) => !copy.table(type).get(id)).map(([, record]) => record);

  const all = type => {
    const synced = copy.table(type).all();
    if (touched[type].size === 0) return synced;
    if (!lists.has(type)) {
      const { idOf } = TABLE_KINDS[type];
      const current = synced.map(record => touched[type].get(idOf(record)) ?? record);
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
