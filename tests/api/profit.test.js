import { createRandom } from '../../bench/data/random.js';
import { DAY, MINUTE, freshShop, line } from './shopFixture.js';

const shop = freshShop({ now: '2027-03-01T04:00:00Z' });
const RATE = 12_500;
const FIGURES = ['sold', 'discount', 'returned', 'profit', 'uncosted'];

const times = (count, make) => Array.from({ length: count }, make);
const sumOf = (rows, name) => rows.reduce((sum, row) => sum + (row[name] ?? 0), 0);
const sumsOf = rows => Object.fromEntries(FIGURES.map(name => [name, sumOf(rows, name)]));

/**
 * Trades through March, and keeps a notebook of its own: a row for each line that was sold or
 * returned. It reads nothing from the server but ids.
 */
const tradeForAMonth = async seed => {
  const random = createRandom(seed);
  const { owner, cashier, warehouse, branch, cashUzs, cashUsd } = shop;
  const add = async (name, fields) => ({
    ...(await owner.post('/products', { name, salePrice: 50_000, minPrice: 1000, ...fields })),
    shelves: { [warehouse.id]: [], [branch.id]: [] },
    average: null,
  });
  const goods = [await add('Tea'), await add('Rice'), await add('Radio', { serialTracked: true })];
  const [fitting, oldStock] = [await add('Fitting', { service: true }), await add('Old stock')];
  const found = { productId: oldStock.id, warehouseId: warehouse.id, qty: 99, reason: 'Found' };
  await owner.post('/stock-adjustments', found);
  oldStock.shelves[warehouse.id] = times(99, () => ({}));
  let [notebook, sales, serialCount] = [[], [], 0];

  const receive = async () => {
    const [product, { id: warehouseId }] = [random.pick(goods), random.pick([warehouse, branch])];
    const [qty, cost] = [random.between(2, 9), random.between(20_000, 45_000)];
    const units = times(qty, () =>
      product.serialTracked ? { cost, code: `R${++serialCount}` } : {}
    );
    const serials = units.flatMap(unit => unit.code ?? []);
    const lines = [{ productId: product.id, qty, cost, markupPct: 0, salePrice: 50_000, serials }];
    await owner.post('/batches', shop.batch(lines, { warehouseId }));
    const { average } = product;
    const had = Math.min(Object.values(product.shelves).flat().length, average?.qty ?? 0);
    const worth = had && Math.round((average.worth * had) / average.qty);
    product.average = { qty: had + qty, worth: worth + qty * cost };
    product.shelves[warehouseId].push(...units);
  };

  const costOf = ({ service, serialTracked, average }, units) => {
    if (service) return 0;
    if (serialTracked) return units[0].cost;
    return average && Math.round((average.worth * units.length) / average.qty);
  };

  const sell = async day => {
    const [seller, { id: warehouseId }] = [
      random.pick([owner, cashier]),
      random.pick([warehouse, branch]),
    ];
    const inDollars = random.chance(0.25);
    const about = { day, warehouseId, seller: seller.employee.id };
    const picked = random.shuffled([...goods, fitting, oldStock]).slice(0, random.between(1, 3));
    const rows = picked.flatMap(product => {
      const shelf = product.service ? [{}] : product.shelves[warehouseId];
      const units = shelf.splice(0, product.serialTracked ? 1 : random.between(1, 3));
      if (units.length === 0) return [];
      const [price, cost] = [
        random.pick([50_000, 50_000, 47_500, 30_000, 55_000]),
        costOf(product, units),
      ];
      const sold = price * units.length;
      const discount = Math.max(0, 50_000 * units.length - sold);
      const earned = cost === null ? { uncosted: sold } : { profit: sold - cost };
      return {
        ...about,
        product: product.id,
        shelf,
        units,
        back: 0,
        price,
        cost,
        sold,
        discount,
        ...earned,
      };
    });
    if (rows.length === 0) return;
    const lines = rows.map(({ product, units, price }) => ({
      ...line({ id: product }, units.length, inDollars ? (price * 100) / RATE : price),
      serialCode: units[0].code,
    }));
    const accountId = (inDollars ? cashUsd : cashUzs).id;
    const body = shop.sale({ warehouseId, lines, accountId, currency: inDollars ? 'USD' : 'UZS' });
    sales.push({ id: (await seller.post('/sales', body)).id, day, accountId, rows });
    notebook.push(...rows);
  };

  const takeBack = async day => {
    const { id: saleId, accountId, rows } = random.pick(sales) ?? { rows: [] };
    const row = random.pick(rows.filter(({ back, units }) => back < units.length));
    if (!row) return;
    const { warehouseId, seller, product, units, price, cost } = row;
    const restock = random.chance(0.7);
    const lines = [{ line: rows.indexOf(row), qty: 1, restock }];
    const paying = { accountId, warehouseId, allowOverdraft: true };
    await owner.post('/returns', { saleId, lines, reason: 'Unwanted', ...paying });
    if (restock) row.shelf.push(units[row.back]);
    const costOfFirst = count => Math.round((cost * count) / units.length);
    const regained = restock ? costOfFirst(row.back + 1) - costOfFirst(row.back) : 0;
    const lost = cost === null ? { uncosted: -price } : { profit: regained - price };
    row.back += 1;
    notebook.push({ day, warehouseId, seller, product, returned: price, ...lost });
  };

  const voidOne = async day => {
    const sale = sales.findLast(each => each.day === day && sumOf(each.rows, 'back') === 0);
    if (!sale) return;
    await owner.post(`/sales/${sale.id}/void`, { reason: 'Mistake' });
    for (const { shelf, units } of sale.rows) shelf.push(...units);
    notebook = notebook.filter(row => !sale.rows.includes(row));
    sales = sales.filter(each => each !== sale);
  };

  for (let date = 1; date <= 31; date += 1) {
    const day = `2027-03-${String(date).padStart(2, '0')}`;
    for (let turn = 0; turn < 10; turn += 1) {
      await random.pick([receive, receive, sell, sell, sell, sell, sell, takeBack, voidOne])(day);
      shop.clock.advance(MINUTE);
      // So that what the server remembers of a day is out of date by its end.
      if (turn === 5) await owner.get('/sales/report', { by: 'product' });
    }
    shop.clock.advance(DAY - 10 * MINUTE);
  }
  return notebook;
};

test.each([1, 2])(
  'seed %i: every total of a month equals that of a separate notebook',
  async seed => {
    const notebook = await tradeForAMonth(seed);
    expect(Math.min(...Object.values(sumsOf(notebook)))).toBeGreaterThan(100_000);
    const { id: sellerId } = shop.cashier.employee;
    const filters = [
      [{}, () => true],
      [{ from: '2027-03-08', to: '2027-03-14' }, ({ day }) => /03-(0[89]|1[0-4])/.test(day)],
      [{ warehouseId: shop.branch.id }, row => row.warehouseId === shop.branch.id],
      [{ sellerId }, row => row.seller === sellerId],
    ];
    for (const [filter, keeps] of filters) {
      const rows = notebook.filter(keeps).map(row => ({ ...row, month: '2027-03' }));
      expect(await shop.owner.get('/sales/totals', filter)).toMatchObject(sumsOf(rows));
      for (const by of ['day', 'month', 'seller', 'product']) {
        const ids = [...new Set(rows.map(row => row[by]))].sort();
        const items = await shop.list('/sales/report', { ...filter, by, limit: 2 });
        expect(items.sort((a, b) => (a.id < b.id ? -1 : 1))).toMatchObject(
          ids.map(id => ({ id, ...sumsOf(rows.filter(row => row[by] === id)) }))
        );
      }
    }
  },
  60_000
);

test('a reversed receipt mends the profit of what was sold and returned since', async () => {
  const lines = [
    { productId: shop.kettle.id, qty: 5, cost: 800_000, markupPct: 0, salePrice: 100_000 },
  ];
  const wrong = await shop.owner.post('/batches', shop.batch(lines));
  const sale = await shop.owner.post('/sales', shop.sale({ lines: [line(shop.kettle, 3)] }));
  const back = { lines: [{ line: 0, qty: 1 }], reason: 'Unwanted', accountId: shop.cashUzs.id };
  await shop.owner.post('/returns', { saleId: sale.id, ...back });
  const profits = async () => [
    (await shop.owner.get('/sales/totals')).profit,
    (await shop.list('/sales/report', { by: 'product' }))[0].profit,
  ];
  expect(await profits()).toEqual([-680_000, -680_000]);
  await shop.owner.post(`/batches/${wrong.id}/reverse`, { reason: 'Mistyped' });
  expect(await profits()).toEqual([40_000, 40_000]);
});

test('no cost or profit reaches a cashier', async () => {
  await shop.cashier.post('/sales', shop.sale());
  const answers = [await shop.cashier.get('/sales/totals'), await shop.cashier.get('/changes')];
  for (const by of ['day', 'month', 'seller', 'product']) {
    answers.push(await shop.cashier.get('/sales/report', { by }));
    expect(answers.at(-1).items).toMatchObject([{ sold: 100_000 }]);
  }
  expect(JSON.stringify(answers)).not.toMatch(/"\w*(cost|profit)\w*":/i);
});
