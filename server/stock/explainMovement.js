import { stockedLines } from '../../domain/commands/saleGoods.js';
import { COSTED_OPENING } from '../batches/costs.js';

// What a movement was is worked out from its document as it is read, so a sale writes no more for it.
// Each explainer gives a `cause`, and may give a `partyName` and the `units` (lists of codes) moved.

/** The note that an import leaves on its movements. */
const OPENING_NOTE = 'Opening stock';

const ofProduct = (lines, { productId }) => lines.filter(line => line.productId === productId);

/** A command writes a movement for each line, in the order of its `lines`. */
const lineOf = async (tables, row, lines) => {
  const own = ofProduct(lines, row);
  if (own.length === 1) return own[0];
  const { productId, warehouseId, seq, type } = row;
  const { earlier } = await tables
    .from('movements')
    .select(({ fn }) => fn.countAll().as('earlier'))
    .where(eb => eb.and({ productId, warehouseId, seq, type }))
    .where('n', '<', row.n)
    .executeTakeFirst();
  return own[earlier];
};

/** A line whose serial was gone leaves stock later than the rest, when the owner confirms it. */
const linesSoldWith = async (tables, row, { id, lines }) => {
  const review =
    ofProduct(lines, row).length > 1 &&
    (await tables.find('reviews', { refId: id, state: 'flagged' }));
  if (!review) return lines;
  const lateLines = JSON.parse(review.details)
    .filter(({ code }) => code === 'serial_unavailable')
    .map(({ details }) => details.line);
  const isLate = row.seq !== review.seq;
  return lines.filter((_, index) => lateLines.includes(index) === isLate);
};

const explainReceipt = async (tables, row, batch) => ({
  cause: row.qtyDelta < 0 ? 'receipt_reversed' : 'receipt',
  partyName: batch.supplierName,
  units: row.serialTracked
    ? (await lineOf(tables, row, batch.lines)).serials.map(unit => [unit].flat())
    : [],
});

const explainSale = async (tables, row, sale) => {
  if (!row.serialTracked) return { cause: row.type };
  const lines =
    row.type === 'void' ? stockedLines(sale.lines) : await linesSoldWith(tables, row, sale);
  return { cause: row.type, units: [[(await lineOf(tables, row, lines)).serialCode]] };
};

const explainReturn = (tables, { qtyDelta }) => ({ cause: qtyDelta > 0 ? 'return' : 'faulty' });

const explainTransfer = (tables, row, { status, lines, fromName, toWh, toName }) => {
  const [{ serialIds, serialCodes, acceptedSerialIds }] = ofProduct(lines, row);
  const units = serialCodes.map(code => [code]);
  if (row.type === 'transfer_out') return { cause: 'transfer_out', partyName: toName, units };

  const hasArrived = row.warehouseId === toWh;
  const arrived = new Set(acceptedSerialIds);
  const returnCause = status === 'cancelled' ? 'transfer_cancelled' : 'shortage';
  return {
    cause: hasArrived ? 'transfer_in' : returnCause,
    partyName: hasArrived ? fromName : toName,
    units: units.filter((_, index) => arrived.has(serialIds[index]) === hasArrived),
  };
};

const explainAdjustment = (tables, { cause, qtyDelta, note }) => {
  if (cause === 'cover') return { cause: qtyDelta > 0 ? 'cover' : 'cover_taken_back' };
  if (cause && cause !== COSTED_OPENING) return { cause: cause === 'count' ? 'adjustment' : cause };
  if (qtyDelta === 0) return { cause: 'codes_corrected' };
  return { cause: note === OPENING_NOTE ? 'opening_stock' : 'adjustment' };
};

const BY_MOVEMENT_TYPE = {
  receipt: ['batch', explainReceipt],
  sale: ['sale', explainSale],
  void: ['sale', explainSale],
  return: ['return', explainReturn],
  transfer_out: ['transfer', explainTransfer],
  transfer_in: ['transfer', explainTransfer],
  adjust: ['sale', explainAdjustment],
};

/** What a stored movement was: its cause, its document, the other party, and the units' codes. */
export const explainMovement = async (tables, documents, row) => {
  const [type, explain] = BY_MOVEMENT_TYPE[row.type];
  const record = await documents.read(type, row.refId, { needsLines: row.serialTracked });
  const { cause, partyName = null, units = [] } = await explain(tables, row, record);
  return {
    cause,
    document: record && { type, id: record.id, number: record.number ?? null },
    partyName,
    serialsIn: row.qtyDelta > 0 ? units : [],
    serialsOut: row.qtyDelta < 0 ? units : [],
    ...JSON.parse(row.serials),
  };
};
