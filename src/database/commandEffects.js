import { businessDay } from '../../domain/businessDay.js';
import { contractRemaining, contractStatus, nextDueDate } from '../../domain/contracts.js';
import { RuleError } from '../../domain/errors.js';
import { convert } from '../../domain/money.js';
import { appliedPayment, overdraftProblem } from '../../domain/payments.js';
import { addQty } from '../../domain/quantity.js';
import { settleSale } from '../../domain/settlement.js';
import { stockId } from './tableKinds.js';

const needed = (view, type, id) => {
  const record = view.get(type, id);
  if (!record) throw new RuleError('not_found', `No such ${type}`);
  return record;
};

// A collector's accounts have no balance to add to.
const addTo = (view, type, id, field, amount) => {
  const record = view.get(type, id);
  if (typeof record?.[field] !== 'number' || amount === 0) return;
  view.put(type, id, { ...record, [field]: record[field] + amount });
};

const takeFrom = (view, account, { amount, allowOverdraft }) => {
  const problem = !allowOverdraft && overdraftProblem(account, amount);
  if (problem) throw problem;
  addTo(view, 'account', account.id, 'balance', -amount);
};

const putContract = (view, terms, at) => {
  const contract = { ...terms, nextDueDate: nextDueDate(terms) };
  const status = contractStatus(contract, businessDay(at));
  view.put('contract', contract.id, { ...contract, status });
};

const takeGoods = (view, warehouseId, { productId, serialId, qty }) => {
  const serial = view.get('serial', serialId);
  if (serial) {
    const isHere =
      serial.warehouseId === warehouseId && ['in_stock', 'reserved'].includes(serial.status);
    // A serial that is gone stays with its first sale, and changes no stock again.
    if (!isHere) return;
    view.put('serial', serialId, { ...serial, status: 'sold' });
  }
  const id = stockId(productId, warehouseId);
  const left = addQty(view.get('stock', id)?.qty ?? 0, -qty);
  view.put('stock', id, { productId, warehouseId, qty: Math.max(0, left) });
};

const openContract = (view, { id: saleId, customerId, contract }, total, at) => {
  const { name, phone, address } = needed(view, 'customer', customerId);
  const customer = { name, phone, address };
  const fresh = { number: null, paid: 0, cancelled: false };
  putContract(view, { ...contract, ...fresh, saleId, customerId, customer, total }, at);
};

const sale = (view, { body, at }) => {
  for (const line of body.lines) takeGoods(view, body.warehouseId, line);
  const settled = settleSale(body, id => needed(view, 'account', id).currency);
  const id = businessDay(at);
  const { total, count } = view.get('day', id) ?? { total: 0, count: 0 };
  view.put('day', id, { id, total: total + settled.totalUzs, count: count + 1 });
  for (const { accountId, amount } of settled.entries) {
    addTo(view, 'account', accountId, 'balance', amount);
  }
  addTo(view, 'customer', body.customerId, 'creditBalance', settled.credit);
  if (body.contract?.id) openContract(view, body, settled.total, at);
};

const payment = (view, { body, at }) => {
  const { kind, refId, amount } = body;
  const account = needed(view, 'account', body.accountId);
  const rate = body.rate ?? view.rate();
  const worthOf = owed => appliedPayment({ amount, currency: account.currency, rate }, owed);
  if (kind === 'supplier') {
    const worth = worthOf(needed(view, 'supplier', refId).balance);
    takeFrom(view, account, body);
    addTo(view, 'supplier', refId, 'balance', -worth);
    return;
  }
  if (kind === 'debt') {
    const worth = worthOf(needed(view, 'customer', refId).creditBalance);
    addTo(view, 'customer', refId, 'creditBalance', -worth);
  } else {
    const contract = needed(view, 'contract', refId);
    const paid = contract.paid + worthOf(contractRemaining(contract));
    putContract(view, { ...contract, paid }, at);
  }
  addTo(view, 'account', account.id, 'balance', amount);
};

const cashOp = (view, { body }) => {
  const account = needed(view, 'account', body.accountId);
  if (body.type === 'income') {
    addTo(view, 'account', account.id, 'balance', body.amount);
  } else if (body.type === 'expense') {
    takeFrom(view, account, body);
  } else {
    const target = needed(view, 'account', body.toAccountId);
    const amount = convert(
      body.amount,
      account.currency,
      target.currency,
      body.rate ?? view.rate()
    );
    takeFrom(view, account, body);
    addTo(view, 'account', target.id, 'balance', amount);
  }
};

const customer = (view, { body }) => {
  const { id, name, phone = null, address = '', passport = null } = body;
  view.put('customer', id, {
    id,
    name,
    phone,
    address,
    passport,
    creditBalance: 0,
    deleted: false,
  });
};

const EFFECTS = { sale, payment, cashOp, customer };

/** Makes in `view` the changes that the server will make for a command. */
export const applyCommand = (view, command) => {
  try {
    EFFECTS[command.kind](view, command);
  } catch (error) {
    // The server will hold a command that breaks a rule, so its money does not move here either.
    if (!(error instanceof RuleError)) throw error;
  }
};
