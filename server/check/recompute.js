import { sql } from 'kysely';

import { fromThousandths } from '../../domain/quantity.js';
import { COSTED_OPENING } from '../batches/costs.js';
import { standingOf, termsOf } from '../contracts/contracts.js';
import { standingOpenings } from '../openings/openings.js';
import { countUnusedNumbers } from '../restore/numbers.js';

// Each check gives `{ kind, name, kept, recomputed }` for every figure that it compares.

const COMMANDS_AT_ONCE = 50_000;

export const sumsBy = async (rows, keys, column) => {
  const sums = await rows
    .select(keys)
    .select(({ fn }) => (column ? fn.sum(column) : fn.countAll()).as('sum'))
    .groupBy(keys)
    .execute();
  return new Map(sums.map(row => [keys.map(key => row[key]).join(':'), row.sum]));
};

// In stretches of the log, as the rows lie. Product by product, each would be a separate read.
const sumMovements = async (tables, keys) => {
  const movements = tables.from('movements');
  const { last } = await movements.select(({ fn }) => fn.max('seq').as('last')).executeTakeFirst();
  const sums = new Map();
  for (let first = 0; first <= last; first += COMMANDS_AT_ONCE) {
    const stretch = movements.where('seq', '>=', first).where('seq', '<', first + COMMANDS_AT_ONCE);
    for (const [key, sum] of await sumsBy(stretch, keys, 'qtyDelta')) {
      sums.set(key, (sums.get(key) ?? 0) + sum);
    }
  }
  return sums;
};

const namesIn = async (tables, table) => {
  const rows = await tables.from(table).select(['id', 'name']).execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
};

const paidBy = (tables, kind) =>
  sumsBy(
    tables.from('payments').where(eb => eb.and({ kind, voided: 0 })),
    ['refId'],
    'amountUzs'
  );

const compareBalances = async (tables, kind, added, subtracted = []) => {
  const rows = await tables.from(`${kind}s`).select(['id', 'name', 'balance']).execute();
  return rows.map(({ id, name, balance }) => ({
    kind,
    name,
    kept: balance,
    recomputed: subtracted.reduce((left, sums) => left - (sums.get(id) ?? 0), added.get(id) ?? 0),
  }));
};

/** Stock against its movements, and against the serials that are on the shelf. */
export const checkStock = async tables => {
  const place = ['productId', 'warehouseId'];
  const kept = await sumsBy(tables.from('stock'), place, 'qty');
  const moved = await sumMovements(tables, place);
  const onShelf = tables.from('serials').where('status', 'in', ['in_stock', 'reserved']);
  const units = await sumsBy(onShelf.where('removed', '=', 0), place);
  const tracked = await sumsBy(tables.from('products').where('serialTracked', '=', 1), ['id']);
  const products = await namesIn(tables, 'products');
  const warehouses = await namesIn(tables, 'warehouses');

  return [...new Set([...kept.keys(), ...moved.keys(), ...units.keys()])].flatMap(key => {
    const [productId, warehouseId] = key.split(':');
    const name = `${products.get(productId)} in ${warehouses.get(warehouseId)}`;
    const figure = { name, kept: fromThousandths(kept.get(key) ?? 0) };
    const byMovements = {
      ...figure,
      kind: 'stock',
      recomputed: fromThousandths(moved.get(key) ?? 0),
    };
    const bySerials = { ...figure, kind: 'serials', recomputed: units.get(key) ?? 0 };
    return tracked.has(productId) ? [byMovements, bySerials] : [byMovements];
  });
};

export const checkAccounts = async tables =>
  compareBalances(tables, 'account', await sumsBy(tables.from('cashOps'), ['accountId'], 'delta'));

export const checkSuppliers = async tables => {
  const standing = tables.from('batches').where('reversal', 'is', null);
  const received = await sumsBy(standing, ['supplierId'], 'totalUzs');
  return compareBalances(tables, 'supplier', received, [await paidBy(tables, 'supplier')]);
};

/** A debt is a customer's old debts and what their sales put on credit, less what voids and payments took off. */
export const checkCustomers = async tables => {
  const onCredit = tables.from('sales').where('credit', '>', 0);
  const added = await sumsBy(onCredit, ['customerId'], 'credit');
  for (const [id, old] of await sumsBy(
    standingOpenings(tables, 'debt'),
    ['customerId'],
    'amount'
  )) {
    added.set(id, (added.get(id) ?? 0) + old);
  }
  return compareBalances(tables, 'customer', added, [
    await sumsBy(onCredit, ['customerId'], 'debtReduction'),
    await paidBy(tables, 'debt'),
  ]);
};

/** What the sold lines and the average costs count of each product, against its movements. */
export const checkProducts = async tables => {
  const moved = await sumMovements(tables, ['productId', 'type']);
  const movedBy = (id, type) => moved.get(`${id}:${type}`) ?? 0;
  const voided = tables.from('sales').select('number').where('status', '=', 'voided');
  const taken = tables.from('saleLines').where(eb => eb.and({ serialMissing: 0, service: 0 }));
  const sold = await sumsBy(taken.where('saleNumber', 'not in', voided), ['productId'], 'qty');
  const costed = await sumsBy(tables.from('productCosts'), ['productId'], 'qty');
  const openings = tables
    .from('movements')
    .where('type', '<>', sql.lit('sale'))
    .where('cause', '=', COSTED_OPENING);
  const opened = await sumsBy(openings, ['productId'], 'qtyDelta');
  const figure = (kind, name, kept, recomputed) => ({
    kind,
    name,
    kept: fromThousandths(kept ?? 0),
    recomputed: fromThousandths(recomputed),
  });
  return [...(await namesIn(tables, 'products'))].flatMap(([id, name]) => [
    figure(
      'sale lines',
      `${name} sold`,
      sold.get(id),
      0 - movedBy(id, 'sale') - movedBy(id, 'void')
    ),
    figure(
      'cost',
      `${name} received`,
      costed.get(id),
      movedBy(id, 'receipt') + (opened.get(id) ?? 0)
    ),
  ]);
};

export const checkContracts = async tables => {
  const paid = await paidBy(tables, 'contract');
  const paidBefore = await sumsBy(standingOpenings(tables, 'contract'), ['id'], 'paid');
  const paidOn = ({ id }) => (paid.get(id) ?? 0) + (paidBefore.get(id) ?? 0);
  return (await tables.from('contracts').selectAll().execute()).flatMap(row =>
    Object.entries(standingOf({ ...termsOf(row), paid: paidOn(row) })).map(
      ([column, recomputed]) => ({
        kind: 'contract',
        name: `No. ${row.number} ${column}`,
        kept: row[column],
        recomputed,
      })
    )
  );
};

/** What was paid above a debt must either wait in Review or have been handed back. */
export const checkExcesses = async tables => {
  const standing = tables.from('payments').where('reversal', 'is', null);
  const payments = await standing.selectAll().where('excess', '>', 0).execute();
  if (payments.length === 0) return [];
  const waiting = await sumsBy(tables.from('reviews').where('resolution', 'is', null), ['refId']);
  const handBacks = tables.from('cashOps').where('category', '=', 'handBack');
  const handedBack = await sumsBy(handBacks, ['refId'], 'delta');
  return payments.map(({ id, excess }) => ({
    kind: 'excess',
    name: `payment ${id}`,
    kept: excess,
    recomputed: waiting.has(id) ? excess : Math.min(excess, Math.abs(handedBack.get(id) ?? 0)),
  }));
};

/** Sales and contracts are numbered from 1 on, so the last number is their count plus the gaps that restores left. */
export const checkNumbering = async (tables, table) => {
  const { count } = await tables
    .from(table)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirst();
  const last = (await tables.nextNumber(table)) - 1;
  const recomputed = count + (await countUnusedNumbers(tables, table));
  return [{ kind: 'numbering', name: table, kept: last, recomputed }];
};
