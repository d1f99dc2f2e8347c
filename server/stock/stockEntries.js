import { stockId } from '../../domain/commands/entries.js';
import { addQty } from '../../domain/quantity.js';
import { moveStock } from './stockLedger.js';

const COVER_NOTE = 'Covers a sale made offline';

/**
 * Writes a command's stock entries, whose balances are among the `records` that it read. Stock that
 * would go below 0 is first adjusted up. Gives each `{ productId, qty }` that was so added.
 */
export const writeStockEntries = async (context, entries, records) => {
  const ends = new Map();
  for (const entry of entries) {
    const id = stockId(entry.productId, entry.warehouseId);
    const { qty } = ends.get(id) ?? records.get('stock', id);
    ends.set(id, { entry, qty: addQty(qty, entry.qtyDelta) });
  }
  const shortages = [...ends.values()].filter(({ qty }) => qty < 0);
  for (const { entry, qty } of shortages) {
    await moveStock(context, { ...entry, type: 'adjust', qtyDelta: -qty, note: COVER_NOTE });
  }
  for (const entry of entries) await moveStock(context, entry);
  return shortages.map(({ entry, qty }) => ({ productId: entry.productId, qty: -qty }));
};
