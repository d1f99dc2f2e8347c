import { businessDay } from '../../domain/businessDay.js';

/** A command of another format is left in storage untouched, for the version that can read it. */
export const COMMAND_FORMAT = 1;

// Today and seven days before it. Counting days of use, not time, keeps them on a wrong clock too.
const DAYS_KEPT = 8;

export const openKey = clientId => `open/${clientId}`;

/** An empty value under this key says that the copy does not show a kept write yet. */
export const unseenKey = clientId => `unseen/${clientId}`;

const FINISHED = 'settled/';

/** A finished command's key says all that is needed of it, so a start reads none of their values. */
export const finishedKey = ({ order, companyId, clientId }, now) =>
  `${FINISHED}${order}/${businessDay(now)}/${companyId}/${clientId}`;

/** The parts of a `finishedKey`. */
export const parseFinishedKey = key => {
  const [, order, day, companyId, clientId] = key.split('/');
  return { key, order: Number(order), day, companyId, clientId };
};

export const byOrder = (one, other) => one.order - other.order;

/** The `open` commands, whole, and the keys of the `finished` ones, each oldest first, and the `unseen` ids. */
export const readOutbox = async storage => {
  const keys = await storage.keys();
  const read = async wanted =>
    Object.values(await storage.read(wanted)).map(text => JSON.parse(text));
  const finished = keys.filter(key => key.startsWith(FINISHED)).map(parseFinishedKey);
  const stored = await read(keys.filter(key => key.startsWith('open/')));
  const open = new Map(stored.map(command => [command.clientId, command]));
  const isAnswer = ({ clientId }) => open.has(clientId) && open.get(clientId).answer === undefined;
  for (const answered of await read(finished.filter(isAnswer).map(({ key }) => key))) {
    open.set(answered.clientId, answered);
  }
  return {
    open: [...open.values()].filter(command => command.format === COMMAND_FORMAT).sort(byOrder),
    finished: finished.sort(byOrder),
    unseen: keys.filter(key => key.startsWith('unseen/')).map(key => key.split('/')[1]),
  };
};

/** Of finished commands in the order finished, those that need no longer be kept. */
export const expiredAmong = finished => {
  const days = new Set();
  const last = finished.findLastIndex(({ day }) => days.add(day).size > DAYS_KEPT);
  return finished.slice(0, last + 1);
};
