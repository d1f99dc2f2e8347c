import { findRow } from '../records/findRecord.js';
import { withoutLaterEdits } from '../restore/laterEdits.js';
import { reindexSalesOfUnit } from '../sales/saleKeys.js';
import { moveStock } from '../stock/stockLedger.js';
import { claimCodes, freeCodes, toSerial } from './serials.js';

/** Replaces a unit's codes, whatever its status. A movement of 0 keeps the old ones in sight. */
export const correctCodes = async (context, { codes, note }) => {
  const { tables, id, now } = context;
  const before = toSerial(await findRow(tables, 'serial', id), now);
  const stored = JSON.stringify(codes);
  const edit = await withoutLaterEdits(context, before, { codes });
  if (!edit.codes || stored === JSON.stringify(before.codes)) return before;

  const { productId, warehouseId } = before;
  await freeCodes(tables, before.codes);
  await claimCodes(tables, { serialId: id, productId, codes }, 'codes');
  await tables.update('serials', { id }, { codes: stored });
  context.touch('serial', id);
  await reindexSalesOfUnit(tables, before);

  const serials = { serialsOut: [before.codes], serialsIn: [codes] };
  const movement = { productId, warehouseId, refId: id, note, serials };
  await moveStock(context, { ...movement, type: 'adjust', qtyDelta: 0 });
  return { ...before, code: codes[0], codes };
};
