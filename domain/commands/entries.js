import { businessDay } from '../businessDay.js';
import { contractStatus, nextDueDate } from '../contracts.js';
import { addQty } from '../quantity.js';
import { NO_RESERVATION } from '../serialRules.js';

// An entry is one change that a command makes. `foldEntries` makes it in a phone's copy, and
// server/commands/writeEntries.js in the database. These are all the kinds:
//
// { kind: 'stock', productId, warehouseId, type, qtyDelta, refId }   a movement; `serialIds` come in
// { kind: 'serial', id, changes, wasWrittenOff }                     a unit's status or place
// { kind: 'cash', operation }                                        from `cashEntry`
// { kind: 'balance', type, id, delta }                               of a customer or a supplier
// { kind: 'contract', contract, isNew }                              opened, or as now paid
// { kind: 'record', type, record, before }                           `before` if it is an edit

/** The id of a product's balance in a warehouse. */
export const stockId = (productId, warehouseId) => `${productId}:${warehouseId}`;

/** Whether stock or an account was counted after a time. Work from before leaves it as it is. */
export const isCountedAfter = (record, at) => Date.parse(record?.countedAt) > at;

/** The fields of a record that say when its command was made, and by whom. */
export const madeFields = ({ at, actor }) => ({
  at: new Date(at).toISOString(),
  by: actor.id,
  byName: actor.name,
});

/** The entry that changes an account by a signed `delta`. Its `operation` is a whole CashOp. */
export const cashEntry = (account, delta, fields, facts) => ({
  kind: 'cash',
  operation: {
    id: fields.id ?? facts.newId(),
    clientId: fields.clientId ?? null,
    accountId: account.id,
    accountName: account.name,
    currency: account.currency,
    type: fields.type ?? (delta > 0 ? 'income' : 'expense'),
    amount: Math.abs(delta),
    delta,
    rate: fields.rate ?? null,
    category: fields.category,
    note: fields.note ?? null,
    refId: fields.refId ?? null,
    fromAccountId: fields.fromAccountId ?? null,
    toAccountId: fields.toAccountId ?? null,
    overdraftBy: fields.overdraftBy ?? null,
    ...madeFields(facts),
  },
});

// An account comes without its balance to someone who may not see it.
const addTo = (view, type, id, delta) => {
  const record = view.get(type, id);
  const field = type === 'customer' ? 'creditBalance' : 'balance';
  if (typeof record?.[field] !== 'number') return;
  view.put(type, id, { ...record, [field]: record[field] + delta });
};

/** What else changes when a record of a type is stored. */
const CONSEQUENCES = {
  cashCount: (view, { record: { accountId } }, at) => {
    const account = view.get('account', accountId);
    if (isCountedAfter(account, at)) return;
    view.put('account', accountId, { ...account, countedAt: new Date(at).toISOString() });
  },
  sale: (view, { record }, at) => {
    const id = businessDay(at);
    const { total, count } = view.get('day', id) ?? { total: 0, count: 0 };
    view.put('day', id, { id, total: total + record.totalUzs, count: count + 1 });
  },
  return: (view, { record, sale, returned }, at) => {
    const id = businessDay(at);
    const day = view.get('day', id) ?? { id, total: 0, count: 0 };
    view.put('day', id, { ...day, returned: (day.returned ?? 0) + record.totalUzs });
    // One that was read from the server is no part of this phone's history.
    view.put(view.get('sale', sale.id) ? 'sale' : 'fetchedSale', sale.id, { ...sale, returned });
  },
  customer: (view, { record: { id, name, phone, address }, before }) => {
    if (!before) return;
    for (const contract of view.all('contract').filter(each => each.customerId === id)) {
      view.put('contract', contract.id, { ...contract, customer: { name, phone, address } });
    }
  },
};

const FOLDS = {
  // The server covers a shortage, so stock stops at 0.
  stock: (view, { productId, warehouseId, qtyDelta, serialIds = [] }, at) => {
    const changes = { status: 'in_stock', warehouseId };
    for (const serialId of serialIds) FOLDS.serial(view, { id: serialId, changes });
    const id = stockId(productId, warehouseId);
    const stock = view.get('stock', id) ?? { productId, warehouseId, qty: 0 };
    if (isCountedAfter(stock, at)) return;
    view.put('stock', id, { ...stock, qty: Math.max(0, addQty(stock.qty, qtyDelta)) });
  },
  serial: (view, { id, changes }) => {
    view.put('serial', id, { ...view.get('serial', id), ...NO_RESERVATION, ...changes });
  },
  cash: (view, { operation }, at) => {
    const { accountId: id, delta } = operation;
    if (!isCountedAfter(view.get('account', id), at)) addTo(view, 'account', id, delta);
    view.put('cashOp', operation.id, operation);
  },
  balance: (view, { type, id, delta }) => addTo(view, type, id, delta),
  contract: (view, { contract }, at) => {
    const due = { ...contract, nextDueDate: nextDueDate(contract) };
    view.put('contract', contract.id, { ...due, status: contractStatus(due, businessDay(at)) });
  },
  record: (view, entry, at) => {
    view.put(entry.type, entry.record.id, entry.record);
    CONSEQUENCES[entry.type]?.(view, entry, at);
  },
};

/** Makes the changes of a command, made `at` that time, in a `view` with `get`, `all` and `put`. */
export const foldEntries = (view, entries, at) => {
  for (const entry of entries) FOLDS[entry.kind](view, entry, at);
};
