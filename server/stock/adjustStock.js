import { serialKey } from '../../domain/codes.js';
import { invalidField, notFound } from '../../domain/errors.js';
import { checkQuantity } from '../products/productLines.js';
import { findRow } from '../records/findRecord.js';
import { markUsed, referTo } from '../records/referTo.js';
import { isOnShelf, placeUnits, unitsOn, writeOffUnits } from '../serials/placeUnits.js';
import { checkSerialCount, holdersOf, readUnits, requireFree } from '../serials/serials.js';
import { openIntake } from '../serials/unitIntake.js';
import { toInstant } from '../storage/columns.js';
import { matchUnits } from './moveGoods.js';
import { shelfId } from './shelfHistory.js';
import { countStock } from './stockLedger.js';

const codesOf = row => JSON.parse(row.codes);

const isOn = (shelf, row) => isOnShelf(row) && shelfId(row) === shelfId(shelf);

const countUntracked = (context, product, count, { serialIds, serials }) => {
  checkSerialCount(product, 0, [...(serialIds ?? []), ...(serials ?? [])], 'serials');
  return countStock(context, count, qtyDelta => [{ qtyDelta }]);
};

const checkUnitsAddUp = (qtyDelta, lost, found) => {
  if (found.length - lost.length === qtyDelta) return;
  const [field, what] = qtyDelta < 0 ? ['serialIds', 'missing'] : ['serials', 'found'];
  throw invalidField(field, `name the ${Math.abs(qtyDelta)} units that were ${what}`, {
    reason: 'serialCount',
  });
};

/** A count names only how the shelf differs from a list, so the books must still have that list. */
const checkListIsCurrent = async (tables, { listedIds, ...shelf }) => {
  if (!listedIds) return;
  const listed = new Set(listedIds);
  const units = await unitsOn(tables, shelf);
  if (units.length === listed.size && units.every(({ id }) => listed.has(id))) return;
  throw invalidField('listedIds', 'are no longer the units in this warehouse', {
    reason: 'unitsChanged',
  });
};

/** The rows of the units with these codes. */
const findCountedUnits = async (tables, productId, codes) => {
  const holders = await holdersOf(tables, codes);
  return codes.map(code => {
    const row = holders.get(serialKey(code));
    if (row?.productId !== productId) throw notFound('serial', { field: 'countedCodes', code });
    return row;
  });
};

/** The shelf's units that a count did not see: those that it names, or all but its `countedCodes`. */
const findLostUnits = async (tables, body, countedCodes) => {
  if (!countedCodes) return tables.findAll('serials', 'id', body.serialIds ?? []);
  const seen = new Set(countedCodes.map(code => serialKey(code)));
  const isLost = row => !codesOf(row).some(code => seen.has(serialKey(code)));
  return (await unitsOn(tables, body)).filter(isLost);
};

/** Puts the units that a count saw on its shelf. Gives the shelves that had some of them. */
const shelveUnits = async (context, body, found, countedCodes) => {
  const { productId, warehouseId } = body;
  const { tables, moment } = context;
  const isAway = row => !isOn(body, row);
  const intake = await openIntake(context, found, row => moment || isAway(row));
  intake.add(body, found);
  const left = await intake.save();
  const counted = await findCountedUnits(tables, productId, countedCodes ?? []);
  const serialIds = counted.filter(isAway).map(row => row.id);
  const away = { productId, warehouseId, serialIds };
  return [...left, ...(await placeUnits(context, [away], 'in_stock'))];
};

/** Writes off the lost units and records the found ones. Each side is a movement of its own. */
const countUnits = async (context, product, count, body) => {
  const { tables, moment } = context;
  const [lostIds, found] = [body.serialIds ?? [], body.serials ?? []];
  if (!moment) await checkListIsCurrent(tables, body);
  const countedCodes = moment && body.countedCodes;
  const lost = await findLostUnits(tables, body, countedCodes);
  const serialsOut = lost.map(codesOf);
  const serialsIn = found.map(unit => [unit].flat());
  const result = await countStock(context, count, qtyDelta => {
    // A late count was made on other books than these, so its units need not add up to its difference.
    if (!moment) checkUnitsAddUp(qtyDelta, lostIds, found);
    return [
      { qtyDelta: qtyDelta - found.length, serials: { serialsOut } },
      { qtyDelta: found.length, serials: { serialsIn } },
    ];
  });
  if (!moment) {
    const unitsOf = await readUnits(context, lostIds);
    await requireFree(context, unitsOf(product.id, lostIds), body.warehouseId);
  }
  await writeOffUnits(
    context,
    lost.filter(row => isOn(body, row))
  );
  const left = await shelveUnits(context, body, found, countedCodes);
  await matchUnits(context, count.id, [body, ...left]);

  const shelved = async () => (await unitsOn(tables, body)).map(row => codesOf(row)[0]);
  return { ...result, countedCodes: countedCodes ?? (await shelved()) };
};

/** Sets a product's stock to what the owner counted. An archived product can still be written off. */
export const adjustStock = async (context, body) => {
  const { productId, warehouseId, qty, reason } = body;
  const product = await findRow(context.tables, 'product', productId, { field: 'productId' });
  await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  checkQuantity(product, qty);
  await markUsed(context, 'product', product);

  const head = { id: context.newId('count'), productId, warehouseId, qty };
  const count = product.serialTracked ? countUnits : countUntracked;
  const { at, ...result } = await count(context, product, { ...head, note: reason }, body);
  return { ...head, ...result, reason, at: toInstant(at) };
};
