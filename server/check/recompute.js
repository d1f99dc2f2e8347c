import { fromThousandths } from '../../domain/quantity.js';
import { standingOf, termsOf } from '../contracts/contracts.js';
import { countUnusedNumbers } from '../restore/numbers.js';

// Each check gives `{ kind, name, kept, recomputed }` for every figure that it compares.

const COMMANDS_AT_ONCE = 50_000;

const sumsBy = async (rows, keys, column) => {
  const sums = await rows
    .select(keys)
    .select(({ fn }) => (column ? fn.sum(column) : fn.countAll()).as('sum'))
    .groupBy(keys)
    .execute();
  return new Map(sums.map(row => [keys.map(key => row[key]).join(':'), row.sum]));
};

// In stretches of the log, as the rows lie. Product by product, each would be a separate read.
const sumMovements = async (store, keys) => {
  const movements = store.from('movements');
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

const namesIn = async (store, table) => {
  const rows = await store.from(table).select(['id', 'name']).execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
};

const paidBy = (store, kind) =>
  sumsBy(
    store.from('payments').where(eb => eb.and({ kind, voided: 0 })),
    ['refId'],
    'amountUzs'
  );

const compareBalances = async (store, kind, added, subtracted = []) => {
  const rows = await store.from(`${kind}s`).select(['id', 'name', 'balance']).execute();
  return rows.map(({ id, name, balance }) => ({
    kind,
    name,
    kept: balance,
    recomputed: subtracted.reduce((left, sums) => left - (sums.get(id) ?? 0), added.get(id) ?? 0),
  }));
};

/** Stock against its movements, and against the serials that are on the shelf. */
export const checkStock = async store => {
  const place = ['productId', 'warehouseId'];
  const kept = await sumsBy(store.from('stock'), place, 'qty');
  const moved = await sumMovements(store, place);
  const onShelf = store.from('serials').where('status', 'in', ['in_stock', 'reserved']);
  const units = await sumsBy(onShelf.where('removed', '=', 0), place);
  const tracked = await sumsBy(store.from('products').where('serialTracked', '=', 1), ['id']);
  const products = await namesIn(store, 'products');
  const warehouses = await namesIn(store, 'warehouses');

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

export const checkAccounts = async store =>
  compareBalances(store, 'account', await sumsBy(store.from('cashOps'), ['accountId'], 'delta'));

export const checkSuppliers = async store => {
  const received = await sumsBy(store.from('batches'), ['supplierId'], 'totalUzs');
  return compareBalances(store, 'supplier', received, [await paidBy(store, 'supplier')]);
};

/** A debt is what a customer's sales put on credit, less what voids and payments took off. */
export const checkCustomers = async store => {
  const onCredit = store.from('sales').where('credit', '>', 0);
  return compareBalances(store, 'customer', await sumsBy(onCredit, ['customerId'], 'credit'), [
    await sumsBy(onCredit, ['customerId'], 'debtReduction'),
    await paidBy(store, 'debt'),
  ]);
};

/** What the sold lines and the average costs count of each product, against its movements. */
export const checkProducts = async store => {
  const moved = await sumMovements(store, ['productId', 'type']);
  const movedBy = (id, type) => moved.get(`${id}:${type}`) ?? 0;
  const voided = store.from('sales').select('number').where('status', '=', 'voided');
  const taken = store.from('saleLines').where('serialMissing', '=', 0);
  const sold = await sumsBy(taken.where('saleNumber', 'not in', voided), ['productId'], 'qty');
  const costed = await sumsBy(store.from('productCosts'), ['productId'], 'qty');
  const figure = (kind, name, kept, recomputed) => ({
    kind,
    name,
    kept: fromThousandths(kept ?? 0),
    recomputed: fromThousandths(recomputed),
  });
  return [...(await namesIn(store, 'products'))].flatMap(([id, name]) => [
    figure(
      'sale lines',
      `${name} sold`,
      sold.get(id),
      0 - movedBy(id, 'sale') - movedBy(id, 'void')
    ),
    figure('cost', `${name} received`, costed.get(id), movedBy(id, 'receipt')),
  ]);
};

export const checkContracts = async store => {
  const paid = await paidBy(store, 'contract');
  return (await store.from('contracts').selectAll().execute()).flatMap(row =>
    Object.entries(standingOf({ ...termsOf(row), paid: paid.get(row.id) ?? 0 })).map(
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
export const checkExcesses = async store => {
  const payments = await store.from('payments').selectAll().where('excess', '>', 0).execute();
  if (payments.length === 0) return [];
  const waiting = await sumsBy(store.from('reviews').where('resolution', 'is', null), ['refId']);
  const handBacks = store.from('cashOps').where('category', '=', 'handBack');
  const handedBack = await sumsBy(handBacks, ['refId'], 'delta');
  return payments.map(({ id, excess }) => ({
    kind: 'excess',
    name: `payment ${id}`,
    kept: excess,
    recomputed: waiting.has(id) ? excess : Math.min(excess, Math.abs(handedBack.get(id) ?? 0)),
  }));
};

/** Sales and contracts are numbered from 1 on, so the last number is their count plus the gaps that restores left. */
export const checkNumbering = async (store, table) => {
  const { count } = await store
    .from(table)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirst();
  const last = (await store.nextNumber(table)) - 1;
  const recomputed = count + (await countUnusedNumbers(store, table));
  return [{ kind: 'numbering', name: table, kept: last, recomputed }];
};
