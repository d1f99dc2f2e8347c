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
  sale: (store, { number, status, at, sellerName }) => ({
    number,
    status,
    at: toInstant(at),
    byName: sellerName,
  }),
  contract: (store, row) => ({
    number: row.number,
    state: row.state,
    owed: contractRemaining(termsOf(row)),
  }),
  customer: (store, { name, phone, balance }) => ({ name, phone, owed: balance }),
  supplier: (store, { name, balance }) => ({ name, owed: balance }),
  payment: (store, { id }) => findPayment(store, id),
  transfer: (store, row) => ({ at: storedRecord(row).sentAt }),
};

const summarise = async (store, keys) => {
  const summaries = new Map();
  for (const [type, id] of keys) {
    const row = id && !summaries.has(id) && (await store.find(tableOf(type), { id }));
    if (row) summaries.set(id, { type, id, ...(await SUMMARIES[type](store, row)) });
  }
  return [...summaries.values()];
};

/** The sale or transfer that last took a product from a warehouse before a review's sale came. */
const lastTaker = async (store, review, { productId }, { warehouseId }) => {
  const movement = await store
    .from('movements')
    .select(['type', 'refId'])
    .where(eb => eb.and({ productId, warehouseId }))
    .where('seq', '<', (await store.find('reviews', { id: review.id })).seq)
    .where('type', 'in', ['sale', 'transfer_out'])
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return movement ? [[movement.type === 'sale' ? 'sale' : 'transfer', movement.refId]] : [];
};

const salesOfUnit = async (store, review, { code }) => {
  const unit = code && (await store.find('serialCodes', { key: serialKey(code) }));
  if (!unit) return [];
  const numbers = salesOfUnits(store, [{ id: unit.serialId, code }]);
  const sales = await store.from('sales').select('id').where('number', 'in', numbers).execute();
  return sales.map(({ id }) => ['sale', id]);
};

const latestPayment = async (store, review, details, { kind, refId }) => {
  if (review.reasons.includes('payment_crossed') || review.kind !== 'payment') return [];
  const others = (await paymentsOf(store, kind, refId)).filter(({ id }) => id !== review.refId);
  return others.slice(0, 1).map(({ id }) => ['payment', id]);
};

/** For a problem's code, the keys of what the work clashed with. */
const CLASHES = {
  insufficient_stock: lastTaker,
  serial_unavailable: salesOfUnit,
  excess_payment: latestPayment,
  overpayment: latestPayment,
  payment_crossed: (store, review, { paymentId }) => [['payment', paymentId]],
  count_corrected: (store, review, { type, refId }) => [
    [type.startsWith('transfer') ? 'transfer' : 'sale', refId],
  ],
};

const subjectsOf = async (store, { kind, refId }, body) => {
  if (kind === 'payment' && body.kind && body.refId) {
    const contract = await store.find('contracts', { id: body.refId });
    const debtor = [PAYMENT_KINDS[body.kind].type, body.refId];
    return [['customer', contract?.customerId], debtor, ['payment', refId]];
  }
  const sale = kind === 'sale' ? await store.find('sales', { id: refId }) : null;
  return [
    ['customer', sale?.customerId ?? body.customerId],
    ['sale', sale?.id],
    ['contract', sale?.contractId],
  ];
};

/** The `subjects` of a review, and the `clashes` behind its problems, as they stand now. */
export const findRelated = async (store, review) => {
  const body = COMMANDS[review.kind] ? readableBody(review) : review.body;
  const clashes = [];
  for (const { code, details } of review.details) {
    if (clashes.length >= MOST_CLASHES) break;
    const keys = (await CLASHES[code]?.(store, review, details, body)) ?? [];
    clashes.push(...keys.filter(([, id]) => id !== review.refId));
  }
  return {
    subjects: await summarise(store, await subjectsOf(store, review, body)),
    clashes: await summarise(store, clashes),
  };
};
