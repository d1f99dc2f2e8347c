import { NO_RESERVATION } from '../../domain/serialRules.js';
import { isCountedSince, readShelves, shelfId } from '../stock/shelfHistory.js';
import { precompiledForList } from '../storage/companyTables.js';

// A unit is where the latest word on it says, whatever the order of arrival. That is the entry which
// last moved it, made at its `placedAt`, or a later count that saw it on its shelf. A unit that was
// written off is `removed`, and keeps its codes in case it turns up.

const ON_SHELF = ['in_stock', 'reserved'];

/** Whether a unit's row has it on a shelf. */
export const isOnShelf = ({ status, removed }) => !removed && ON_SHELF.includes(status);

/** The rows of the units on a shelf. */
export const unitsOn = (tables, { productId, warehouseId }) =>
  tables
    .from('serials')
    .selectAll()
    .where(eb => eb.and({ productId, warehouseId, removed: 0 }))
    .where('status', 'in', ON_SHELF)
    .execute();

const selectUnitCounts = precompiledForList((db, $, productIds) =>
  db
    .selectFrom('serials')
    .select(['productId', 'warehouseId', db.fn.countAll().as('units')])
    .where(eb => eb.and({ tenant: $.tenant, removed: 0 }))
    .where('productId', 'in', productIds)
    .where('status', 'in', ON_SHELF)
    .groupBy(['productId', 'warehouseId'])
);

/** Counts the units on some shelves together, and gives `unitsOn(shelf)`. */
export const countUnitsOn = async (tables, shelves) => {
  const productIds = shelves.map(shelf => shelf.productId);
  const rows = await tables.runForList(selectUnitCounts, productIds);
  const counts = new Map(rows.map(row => [shelfId(row), row.units]));
  return shelf => counts.get(shelfId(shelf)) ?? 0;
};

/** Sets a unit's status, and any other columns. That ends the reservation it had. */
export const setSerial = (context, id, columns) => {
  context.touch('serial', id);
  return context.tables.update('serials', { id }, { ...NO_RESERVATION, ...columns });
};

/** `setSerial` for each `[id, columns]`. Those with the same columns share a statement. */
export const setSerials = async (context, changes) => {
  const groups = new Map();
  for (const [id, columns] of changes) {
    const key = JSON.stringify(columns);
    if (!groups.has(key)) groups.set(key, { columns, ids: [] });
    groups.get(key).ids.push(id);
    context.touch('serial', id);
  }
  for (const { columns, ids } of groups.values()) {
    await context.tables.updateAll('serials', 'id', ids, { ...NO_RESERVATION, ...columns });
  }
};

/** Whether something later than a moment is known of a unit. `shelfRow` is its shelf's `stock`. */
const hasLaterWord = async (tables, row, shelfRow, moment) =>
  Boolean(moment) &&
  (row.placedAt > moment.at ||
    (isOnShelf(row) && (await isCountedSince(tables, shelfRow, moment))));

/**
 * The columns of a unit that comes to a `place` at a moment. If that is a shelf which has been
 * counted since, the count did not see the unit, and so it is written off.
 */
export const placeColumns = async ({ tables, now }, place, shelfRow, moment) => {
  const isMissed = isOnShelf(place) && (await isCountedSince(tables, shelfRow, moment));
  return { ...place, placedAt: moment?.at ?? now, removed: isMissed ? 1 : 0 };
};

/**
 * Gives the units of each `{ productId, warehouseId, serialIds }` this `status` in that warehouse, at
 * its `moment` or else the command's. Gives the shelves that they left.
 */
export const placeUnits = async (context, placings, status) => {
  const { tables } = context;
  const ids = placings.flatMap(placing => placing.serialIds);
  if (ids.length === 0) return [];
  const units = await tables.findByKey('serials', 'id', ids);
  const rowOf = await readShelves(tables, placings);
  const [changes, left] = [[], []];
  for (const placing of placings) {
    const { warehouseId, serialIds, moment = context.moment } = placing;
    const columns = await placeColumns(context, { status, warehouseId }, rowOf(placing), moment);
    for (const row of serialIds.map(id => units.get(id))) {
      if (await hasLaterWord(tables, row, rowOf(row), moment)) continue;
      changes.push([row.id, columns]);
      if (isOnShelf(row)) left.push({ productId: row.productId, warehouseId: row.warehouseId });
    }
  }
  await setSerials(context, changes);
  return left;
};

/** Writes off units that the command's count did not see. */
export const writeOffUnits = async (context, rows) => {
  const { tables, moment } = context;
  const rowOf = await readShelves(tables, rows);
  const changes = [];
  for (const row of rows) {
    if (!(await hasLaterWord(tables, row, rowOf(row), moment)))
      changes.push([row.id, { removed: 1 }]);
  }
  await setSerials(context, changes);
};
