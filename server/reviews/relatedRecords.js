import { serialKey } from '../../domain/codes.js';
import { COMMANDS } from '../../domain/commands/index.js';
import { readableBody } from '../../domain/commands/storedCommands.js';
import { PAYMENT_KINDS } from '../../domain/commands/payment.js';
import { contractRemaining } from '../../domain/contracts.js';
import { termsOf } from '../contracts/contracts.js';
import { findPayment, paymentsOf } from '../payments/paymentRecords.js';
import { tableOf } from '../records/findRecord.js';
import { salesOfUnits } from '../sales/saleKeys.js';
import { storedRecord, toInstant } from '../storage/columns.js';

// Records are named by keys, `[type, id]`, until `summarise` reads them.

const MOST_CLASHES = 10;

const SUMMARIES = {
  sale: (tables, { number, status, at, sellerName }) => ({
    number,
    status,
    at: toInstant(at),
    byName: sellerName,
  }),
  contract: (tables, row) => ({
    number: row.number,
    state: row.state,
    owed: contractRemaining(termsOf(row)),
  }),
  customer: (tables, { name, phone, balance }) => ({ name, phone, owed: balance }),
  supplier: (tables, { name, balance }) => ({ name, owed: balance }),
  payment: (tables, { id }) => findPayment(tables, id),
  return: (tables, { number, at, byName }) => ({ number, at: toInstant(at), byName }),
  transfer: (tables, row) => ({ at: storedRecord(row).sentAt }),
};

const summarise = async (tables, keys) => {
  const summaries = new Map();
  for (const [type, id] of keys) {
    const row = id && !summaries.has(id) && (await tables.find(tableOf(type), { id }));
    if (row) summaries.set(id, { type, id, ...(await SUMMARIES[type](tables, row)) });
  }
  return [...summaries.values()];
};

/** The sale or transfer that last took a product from a warehouse before a review's sale came. */
const lastTaker = async (tables, review, { productId }, { warehouseId }) => {
  const movement = await tables
    .from('movements')
    .select(['type', 'refId'])
    .where(eb => eb.and({ productId, warehouseId }))
    .where('seq', '<', (await tables.find('reviews', { id: review.id })).seq)
    .where('type', 'in', ['sale', 'transfer_out'])
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return movement ? [[movement.type === 'sale' ? 'sale' : 'transfer', movement.refId]] : [];
};

const salesOfUnit = async (tables, review, { code }) => {
  const unit = code && (await tables.find('serialCodes', { key: serialKey(code) }));
  if (!unit) return [];
  const numbers = await salesOfUnits(tables, [{ id: unit.serialId, code }]);
  const sales = await tables.findAll('sales', 'number', numbers);
  return sales.map(({ id }) => ['sale', id]);
};

const latestPayment = async (tables, review, details, { kind, refId }) => {
  if (review.reasons.includes('payment_crossed') || review.kind !== 'payment') return [];
  const others = (await paymentsOf(tables, kind, refId)).filter(({ id }) => id !== review.refId);
  return others.slice(0, 1).map(({ id }) => ['payment', id]);
};

const returnsOfSale = async (tables, review, details, { saleId, exchange }) => {
  const rows = await tables.findAll('returns', 'saleId', [exchange?.saleId ?? saleId]);
  return rows.slice(-MOST_CLASHES).map(({ id }) => ['return', id]);
};

/** For a problem's code, the keys of what the work clashed with. */
const CLASHES = {
  insufficient_stock: lastTaker,
  serial_unavailable: salesOfUnit,
  excess_payment: latestPayment,
  overpayment: latestPayment,
  over_return: returnsOfSale,
  payment_crossed: (tables, review, { paymentId }) => [['payment', paymentId]],
  count_corrected: (tables, review, { type, refId }) => [
    [type.startsWith('transfer') ? 'transfer' : 'sale', refId],
    ['return', refId],
  ],
};

const subjectsOf = async (tables, { kind, refId }, body) => {
  if (kind === 'payment' && body.kind && body.refId) {
    const contract = await tables.find('contracts', { id: body.refId });
    const debtor = [PAYMENT_KINDS[body.kind].type, body.refId];
    return [['customer', contract?.customerId], debtor, ['payment', refId]];
  }
  const saleId = { sale: refId, return: body.saleId }[kind];
  const sale = saleId && (await tables.find('sales', { id: saleId }));
  return [
    ['customer', sale?.customerId ?? body.customerId],
    ['sale', sale?.id],
    ['contract', sale?.contractId],
  ];
};

/** The `subjects` of a review, and the `clashes` behind its problems, as they stand now. */
export const findRelated = async (tables, review) => {
  const body = COMMANDS[review.kind] ? readableBody(review) : review.body;
  const clashes = [];
  for (const { code, details } of review.details) {
    if (clashes.length >= MOST_CLASHES) break;
    const keys = (await CLASHES[code]?.(tables, review, details, body)) ?? [];
    clashes.push(...keys.filter(([, id]) => id !== review.refId));
  }
  return {
    subjects: await summarise(tables, await subjectsOf(tables, review, body)),
    clashes: await summarise(tables, clashes),
  };
};
