import { businessDay } from '../../domain/businessDay.js';

/** A command of another format is left in storage untouched, for the version that can read it. */
export const COMMAND_FORMAT = 1;

// Today and seven days before it. Counting days of use, not time, keeps them on a wrong clock too.
const DAYS_KEPT = 8;

export const openKey = clientId => `open/${clientId}`;

/** An empty value under this key says that the copy does not show a kept write yet. */
export const unseenKey = clientId => `unseen/${clientId}`;

/** A settled command's key says all that is needed of it, so a start reads none of their values. */
export const settledKey = ({ order, companyId, clientId }, now) =>
  `settled/${order}/${businessDay(now)}/${companyId}/${clientId}`;

/** The parts of a `settledKey`. */
export const parseSettledKey = key => {
  const [, order, day, companyId, clientId] = key.split('/');
  return { key, order: Number(order), day, companyId, clientId };
};

export const byOrder = (one, other) => one.order - other.order;

/** The `open` commands, whole, and the keys of the `settled` ones, each oldest first, and the `unseen` ids. */
export const readOutbox = async storage => {
  const keys = await storage.keys();
  const texts = await storage.read(keys.filter(key => key.startsWith('open/')));
  const commands = Object.values(texts).map(text => JSON.parse(text));
  return {
    open: commands.filter(command => command.format === COMMAND_FORMAT).sort(byOrder),
    settled: keys
      .filter(key => key.startsWith('settled/'))
      .map(parseSettledKey)
      .sort(byOrder),
    unseen: keys.filter(key => key.startsWith('unseen/')).map(key => key.split('/')[1]),
  };
};

/** Of settled commands in the order settled, those that need no longer be kept. */
export const expiredAmong = settled => {
  const days = new Set();
  const last = settled.findLastIndex(({ day }) => days.add(day).size > DAYS_KEPT);
  return settled.slice(0, last + 1);
};
