import { saveApproval } from '../approvals/approvalRows.js';
import { saveCashCount } from '../cash/cashCounts.js';
import { moveCash } from '../cash/cashLedger.js';
import { openContract, payContract } from '../contracts/contracts.js';
import { CUSTOMER_KIND } from '../customers/customerKind.js';
import { savePayment } from '../payments/paymentRecords.js';
import { addToBalance } from '../records/balances.js';
import { findRow } from '../records/findRecord.js';
import { changeNamed, createNamed } from '../records/namedRecords.js';
import { hasTurnedUpSince } from '../restore/foundUnits.js';
import { saveReturn } from '../returns/returnRows.js';
import { notBeforeTaking } from '../returns/unitsBack.js';
import { saveSale } from '../sales/saleRows.js';
import { setSerials } from '../serials/placeUnits.js';
import { reviveUnit } from '../serials/serials.js';
import { matchUnits, moveGoods } from '../stock/moveGoods.js';
import { moveStock } from '../stock/stockLedger.js';

const saveCustomer = async (context, { record, before }) => {
  if (!before) return createNamed(context, CUSTOMER_KIND, record);
  const row = await findRow(context.tables, 'customer', record.id);
  const changes = Object.entries(record).filter(([field, value]) => value !== before[field]);
  return changeNamed(context, CUSTOMER_KIND, row, Object.fromEntries(changes));
};

const writeUnits = async (context, all, [{ warehouseId, refId } = {}]) => {
  const resentIds = context.isResent ? all.map(({ id }) => id) : [];
  const rows = await context.tables.findAll('serials', 'id', resentIds);
  const found = rows.filter(row => hasTurnedUpSince(context, row, warehouseId));
  const entries = all.filter(({ id }) => !found.some(row => row.id === id));
  for (const { id, wasWrittenOff } of entries) if (wasWrittenOff) await reviveUnit(context, id);
  await setSerials(
    context,
    entries.map(({ id, changes }) => [id, { ...changes, placedAt: context.at }])
  );
  // Finding them took them off this shelf already.
  for (const { productId } of found) await matchUnits(context, refId, [{ productId, warehouseId }]);
};

const RECORD_WRITERS = {
  sale: (context, { record }) => saveSale(context, record),
  payment: (context, { record }) => savePayment(context, record),
  cashCount: (context, { record }) => saveCashCount(context, record),
  return: saveReturn,
  customer: saveCustomer,
  approval: (context, { record }) => saveApproval(context, record),
};

const WRITERS = {
  cash: (context, { operation }) => moveCash(context, operation),
  balance: (context, { type, id, delta }) => addToBalance(context, type, id, delta),
  contract: (context, { contract, isNew }) =>
    (isNew ? openContract : payContract)(context, contract),
  record: (context, entry) => RECORD_WRITERS[entry.type](context, entry),
};

/** Writes a command's entries through the ledgers: its stock, its units, and the rest in order. */
export const writeEntries = async (context, entries) => {
  const ofKind = kind => entries.filter(entry => entry.kind === kind);
  const incoming = ofKind('stock').filter(entry => entry.serialIds);
  const { sale } = ofKind('record').find(entry => entry.type === 'return') ?? {};
  await moveGoods(context, await notBeforeTaking(context, sale, incoming), 'in_stock');
  await moveStock(context, ...ofKind('stock').filter(entry => !entry.serialIds));
  await writeUnits(context, ofKind('serial'), ofKind('stock'));
  for (const entry of entries.filter(({ kind }) => kind !== 'stock' && kind !== 'serial')) {
    await WRITERS[entry.kind](context, entry);
  }
};
