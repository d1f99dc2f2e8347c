import { serialKey } from '../../domain/codes.js';
import { readShelves } from '../stock/shelfHistory.js';
import { placeColumns, placeUnits } from './placeUnits.js';
import { openClaims } from './serials.js';

// A unit with two IMEIs may be found by either.
const addCodes = async (tables, { id, codes, row }) => {
  const known = JSON.parse(row.codes);
  const added = codes.filter(code => !known.some(each => serialKey(each) === serialKey(code)));
  if (added.length === 0) return;
  await tables.update('serials', { id }, { codes: JSON.stringify([...known, ...added]) });
};

const insertFresh = async (context, lines) => {
  const rowOf = await readShelves(context.tables, lines);
  const rows = [];
  for (const line of lines) {
    const { productId, warehouseId, origin, units } = line;
    const shelf = { status: 'in_stock', warehouseId };
    const place = await placeColumns(context, shelf, rowOf(line), context.moment);
    for (const { id, codes } of units.filter(unit => !unit.row)) {
      rows.push({ id, codes: JSON.stringify(codes), productId, ...origin, ...place });
      context.touch('serial', id);
    }
  }
  await context.tables.insertAll('serials', rows);
};

const shelveKnown = async (context, lines) => {
  const placings = [];
  for (const { origin, units, ...shelf } of lines) {
    const known = units.filter(unit => unit.row);
    const serialIds = known.map(unit => unit.id);
    for (const unit of known) await addCodes(context.tables, unit);
    for (const id of serialIds) context.touch('serial', id);
    if (origin) await context.tables.updateAll('serials', 'id', serialIds, origin);
    placings.push({ ...shelf, serialIds });
  }
  return placeUnits(context, placings, 'in_stock');
};

/**
 * Puts a document's units on shelves, each given as its code or codes. A code that is on record is
 * refused, unless `isBack(row)` says that its unit has turned up.
 * - `add(shelf, given, origin)` checks some of `allGiven`, and gives their ids. A goods receipt's
 *   units have the `origin` `{ batchId, cost }`.
 * - `save()` stores them all, and gives the shelves that any of them left.
 * - `earlierUnits` has, by id, the place and origin that those which were on record had before.
 */
export const openIntake = async (context, allGiven, isBack) => {
  const claims = await openClaims(context.tables, allGiven.flat());
  const lines = [];
  const earlierUnits = {};

  const recognise = (productId, unit) => {
    // Taken for each, so that a write which is sent again gives its new units the same ids.
    const id = context.newId('serial');
    const codes = [unit].flat();
    const row = codes
      .map(claims.holderOf)
      .find(each => each?.productId === productId && !earlierUnits[each.id] && isBack(each));
    if (!row) return { id, codes };
    const { status, warehouseId, removed, batchId, cost } = row;
    earlierUnits[row.id] = { status, warehouseId, removed, batchId, cost };
    return { id: row.id, codes, row };
  };

  return {
    earlierUnits,
    add: ({ productId, warehouseId }, given, origin) => {
      const units = given.map(unit => recognise(productId, unit));
      for (const unit of units) claims.claim(unit, productId, 'serials');
      // A unit that is back keeps its other codes from the lines that follow.
      for (const { row } of units) if (row) row.removed = 0;
      if (units.length > 0) lines.push({ productId, warehouseId, origin, units });
      return units.map(unit => unit.id);
    },
    save: async () => {
      await claims.save();
      await insertFresh(context, lines);
      return shelveKnown(context, lines);
    },
  };
};
