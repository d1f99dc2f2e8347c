import { businessDay, dayStart, shiftDay } from './businessDay.js';
import { MONEY_TAKERS, SELLERS, STOCK_KEEPERS, boundWarehouseId } from './roles.js';

// A phone keeps a window of each type of history: every record from some time on. That time is
// its `since`, which is 0 while the window holds all that there is.

const DAYS_KEPT = 14;

/** The roles that may read each kind of payment. */
export const PAYMENT_READERS = { contract: MONEY_TAKERS, debt: SELLERS, supplier: STOCK_KEEPERS };

/** Whether a warehouse's sales and receipts are among those that an employee reads. */
export const readsWarehouse = (reader, warehouseId) =>
  (boundWarehouseId(reader) ?? warehouseId) === warehouseId;

const ofOwnTill = (reader, record) =>
  SELLERS.includes(reader.role) && readsWarehouse(reader, record.warehouseId) ? record : null;

/**
 * The types of history. A window holds at most `mostRows`, counted by `rowsIn`.
 * `shownTo(reader, record, mayUse)` is what an employee may see of a record, or null, where
 * `mayUse(accountId)` says whether they may use an account.
 */
export const HISTORY = {
  sale: {
    mostRows: 2000,
    shownTo: ofOwnTill,
  },
  return: {
    mostRows: 500,
    shownTo: ofOwnTill,
  },
  payment: {
    mostRows: 500,
    shownTo: (reader, payment, mayUse) => {
      if (!PAYMENT_READERS[payment.kind].includes(reader.role)) return null;
      // Otherwise the payments would add up to the history of the owner's safe.
      return mayUse(payment.accountId)
        ? payment
        : { ...payment, accountId: null, accountName: null };
    },
  },
  cashOp: {
    mostRows: 1000,
    shownTo: (reader, operation, mayUse) => {
      if (!SELLERS.includes(reader.role) || !mayUse(operation.accountId)) return null;
      const { refId, category, delta } = operation;
      // Of all payments, only a supplier's come back into an account.
      const isSuppliers =
        refId &&
        (category === 'supplier' || (['handBack', 'reversal'].includes(category) && delta > 0));
      return isSuppliers && reader.role !== 'owner' ? { ...operation, note: null } : operation;
    },
  },
};

/** A record is one row, and each line of a sale is another. */
export const rowsIn = record => 1 + (record.lines?.length ?? 0);

/** The `since` that leaves out whatever is too old or too much, of some records' `{ at, rows }`. */
export const windowStart = (type, records, now) => {
  const earliest = dayStart(shiftDay(businessDay(now), -DAYS_KEPT));
  let room = HISTORY[type].mostRows;
  const firstLeftOut = [...records]
    .sort((one, other) => other.at - one.at)
    .find(({ at, rows }) => at < earliest || (room -= rows) < 0);
  return firstLeftOut ? firstLeftOut.at + 1 : 0;
};
