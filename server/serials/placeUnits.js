import { countAfter } from '../counts/counts.js';
import { shelfId } from '../stock/shelfHistory.js';

// A unit is where the latest word on it says, whatever the order of arrival. That is the entry which
// last moved it, made at its `placedAt`, or a later count that saw it on its shelf. A unit that was
// written off is `removed`, and keeps its codes in case it turns up.

const NO_RESERVATION = { reservedBy: null, reservedFor: null, reservedUntil: null };
const ON_SHELF = ['in_stock', 'reserved'];

/** Whether a unit's row has it on a shelf. */
export const isOnShelf = ({ status, removed }) => !removed && ON_SHELF.includes(status);

/** The rows of the units on a shelf. */
export const unitsOn = (store, { productId, warehouseId }) =>
  store
    .from('serials')
    .selectAll()
    .where(eb => eb.and({ productId, warehouseId, removed: 0 }))
    .where('status', 'in', ON_SHELF)
    .execute();

/** Sets a unit's status, and any other columns. That ends the reservation it had. */
export const setSerial = (context, id, columns) => {
  context.touch('serial', id);
  return context.store.update('serials', { id }, { ...NO_RESERVATION, ...columns });
};

const setSerials = (context, rows, columns) => {
  const ids = rows.map(row => row.id);
  for (const id of ids) context.touch('serial', id);
  return context.store.updateAll('serials', 'id', ids, { ...NO_RESERVATION, ...columns });
};

/** The units of which nothing later than a moment is known. */
const withNoLaterWord = async (store, rows, moment) => {
  if (!moment) return rows;
  const kept = [];
  for (const row of rows.filter(({ placedAt }) => placedAt <= moment.at)) {
    if (!(isOnShelf(row) && (await countAfter(store, shelfId(row), moment)))) kept.push(row);
  }
  return kept;
};

/**
 * The columns of a unit that comes to a `place` at a moment. If that is a shelf which has been
 * counted since, the count did not see the unit, and so it is written off.
 */
export const placeColumns = async ({ store, now }, productId, place, moment) => {
  const isMissed =
    isOnShelf(place) && (await countAfter(store, shelfId({ productId, ...place }), moment));
  return { ...place, placedAt: moment?.at ?? now, removed: isMissed ? 1 : 0 };
};

/** Gives units of one product a `{ status, warehouseId }`. Gives the warehouses whose shelves they left. */
export const placeUnits = async (context, ids, place, moment) => {
  const { store } = context;
  const rows = await withNoLaterWord(store, await store.findAll('serials', 'id', ids), moment);
  if (rows.length === 0) return [];
  await setSerials(context, rows, await placeColumns(context, rows[0].productId, place, moment));
  return rows.filter(isOnShelf).map(row => row.warehouseId);
};

/** Writes off units that the command's count did not see. */
export const writeOffUnits = async (context, rows) =>
  setSerials(context, await withNoLaterWord(context.store, rows, context.moment), { removed: 1 });
