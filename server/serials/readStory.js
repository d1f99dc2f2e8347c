import { sql } from 'kysely';

import { notFound } from '../../domain/errors.js';
import { readsWarehouse } from '../../domain/history.js';
import { STOCK_KEEPERS } from '../../domain/roles.js';
import { newestEventsFirst, tradeEvents } from '../../domain/serialStory.js';
import { contractRows, toContract } from '../contracts/contracts.js';
import { returnRows, toReturns } from '../returns/returnRows.js';
import { salesOfUnits } from '../sales/saleKeys.js';
import { saleRows, toSales } from '../sales/saleRows.js';
import { storedRecord, toInstant } from '../storage/columns.js';
import { joinById, listOf } from '../storage/companyTables.js';
import { toSerial } from './serials.js';

/** A query for a product's movements of a type. There are few but for its sales. */
const movementsOf = (tables, productId, type) =>
  tables
    .from('movements')
    .where('type', '<>', sql.lit('sale'))
    .where(eb => eb.and({ productId, type }));

/** The goods receipts or transfers that name a unit, oldest first. */
const documentsOf = async (tables, { id, productId }, table, type) => {
  const rows = await tables
    .from(table)
    .select(['seq', 'record'])
    .where('id', 'in', movementsOf(tables, productId, type).select('refId'))
    .where('record', 'like', `%${id}%`)
    .execute();
  return rows.sort((one, other) => one.seq - other.seq).map(storedRecord);
};

const lineOf = ({ id }, { lines }) => lines.find(line => line.serialIds.includes(id));

const receiptEvents = (unit, batch, actor) => {
  const { id, at, warehouseId, byName, supplierName: partyName, currency, reversal } = batch;
  const line = lineOf(unit, batch);
  if (!line) return [];
  const mayRead = STOCK_KEEPERS.includes(actor.role) && readsWarehouse(actor, warehouseId);
  const common = { warehouseId, document: mayRead ? { type: 'batch', id } : null };
  const cost = actor.role === 'owner' && { amount: line.cost, currency };
  return [
    { type: 'received', at, byName, ...common, ...(mayRead && { partyName }), ...cost },
    reversal && { type: 'receiptReversed', at: reversal.at, byName: reversal.byName, ...common },
  ];
};

const transferEvents = (unit, transfer) => {
  const { id, fromWh, toWh, sentAt, acceptedAt, sentByName, closedByName } = transfer;
  const line = lineOf(unit, transfer);
  if (!line) return [];
  const outcome = line.acceptedSerialIds?.includes(unit.id) ? 'moved' : 'notMoved';
  const event = {
    type: transfer.status === 'sent' ? 'sent' : outcome,
    at: outcome === 'moved' ? acceptedAt : sentAt,
    byName: closedByName ?? sentByName,
    warehouseId: fromWh,
    toWarehouseId: toWh,
    document: { type: 'transfer', id },
  };
  return [event];
};

/** The counts that missed a unit or found it. They name it by its codes. */
const countEvents = async (tables, { productId, codes }) => {
  const rows = await movementsOf(tables, productId, 'adjust')
    .$call(joinById('employees', 'movements.by'))
    .select(['at', 'movements.warehouseId', 'serials', 'name as byName'])
    .where('cause', '=', 'count')
    .where('serials', 'is not', null)
    .execute();
  const isAmong = (units = []) => units.flat().some(code => codes.includes(code));
  return rows.map(({ at, serials, ...made }) => {
    const { serialsIn, serialsOut } = JSON.parse(serials);
    const type = isAmong(serialsIn) ? 'found' : 'writtenOff';
    const isChange = isAmong(serialsIn) !== isAmong(serialsOut);
    return isChange && { type, at: toInstant(at), ...made, document: null };
  });
};

const readTrade = async ({ tables, today }, unit) => {
  const numbers = listOf(tables, await salesOfUnits(tables, [unit]), 'bigint');
  const soldIn = saleRows(tables).where('number', 'in', numbers);
  const sales = await toSales(tables, await soldIn.orderBy('number').execute());
  const lines = tables.from('returnLines').select('returnNumber').where('serialId', '=', unit.id);
  const takenIn = returnRows(tables).where('returns.number', 'in', lines);
  const returns = await toReturns(tables, await takenIn.execute());

  const idsOf = field => sales.map(sale => sale[field]).filter(Boolean);
  const contracts = await contractRows(tables)
    .where('contracts.id', 'in', listOf(tables, idsOf('contractId')))
    .execute();
  const customers = await tables.findAll('customers', 'id', idsOf('customerId'));
  const debtors = {
    contract: contracts.map(row => toContract(row, today)),
    customer: customers.map(({ id, balance }) => ({ id, creditBalance: balance })),
  };
  return { sales, returns, get: (type, id) => debtors[type].find(each => each.id === id) };
};

/** A unit, which may be written off, with all that has happened to it. */
export const readStory = async context => {
  const { tables, id, actor, now } = context;
  const row = await tables.find('serials', { id });
  if (!row) throw notFound('serial');
  const unit = toSerial(row, now);
  const product = await tables.find('products', { id: unit.productId });
  const batches = await documentsOf(tables, unit, 'batches', 'receipt');
  const transfers = await documentsOf(tables, unit, 'transfers', 'transfer_out');
  const events = [
    ...batches.flatMap(batch => receiptEvents(unit, batch, actor)),
    ...transfers.flatMap(transfer => transferEvents(unit, transfer)),
    ...(await countEvents(tables, unit)),
    ...tradeEvents(id, await readTrade(context, unit), context),
  ];
  return { ...unit, productName: product.name, events: newestEventsFirst(events.filter(Boolean)) };
};
