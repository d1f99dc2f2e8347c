import { emptyImage } from '../support/emptyImage.js';
import { ROUTE_TABLE, addBusiness, callRoute } from './routeTable.js';
import { line, startShop } from './shopFixture.js';

// The planner's statistics are fixed, so a small shop's plans are a large one's.

/** Tables, and subqueries, that hold a handful of rows in any shop. */
const SMALL_TABLES =
  /^\w+ (companies|warehouses|accounts|employees|sessions|recent|latest|buyers|listed|CONSTANT)\b/;

let shop;
let statements;

beforeEach(async () => {
  shop = await addBusiness(await startShop({ place: { memory: await emptyImage() } }));
  const { sqlite } = shop.server.database;
  const prototype = Object.getPrototypeOf(sqlite.prepare('select 1'));
  statements = [];
  for (const method of ['all', 'run']) {
    const original = prototype[method];
    jest.spyOn(prototype, method).mockImplementation(function record(parameters) {
      statements.push({ text: this.source, parameters });
      return original.call(this, parameters);
    });
  }
});

afterEach(() => {
  jest.restoreAllMocks();
  return shop.server.close();
});

const plansOf = async work => {
  statements.length = 0;
  await work();
  const { sqlite } = shop.server.database;
  return statements
    .filter(({ text }) => /^(select|update|delete)/.test(text))
    .map(({ text, parameters }) => ({
      text,
      steps: [...sqlite.prepare(`explain query plan ${text}`).iterate(parameters)].map(
        ({ detail }) => detail
      ),
    }));
};

/** A step that reads a whole table, or all of one company's rows with nothing to stop it early. */
const isScan = (step, { text, steps }) => {
  if (SMALL_TABLES.test(step)) return false;
  const sorts = steps.includes('USE TEMP B-TREE FOR ORDER BY') && !text.includes('"recent"');
  const stopsEarly = /limit|max\(/.test(text) && !sorts;
  return step.startsWith('SCAN') || (step.endsWith('(tenant=?)') && !stopsEarly);
};

const scansIn = plans => plans.filter(plan => plan.steps.some(step => isScan(step, plan)));

// A first load counts what it has to send, so it is the one call that reads whole tables.
test.each(ROUTE_TABLE.filter(({ name }) => name !== 'GET /changes'))(
  '$name scans no table',
  async ({ name, callIn }) => {
    const plans = await plansOf(() => callRoute(shop.owner, name, callIn(shop)));
    expect(plans.length).toBeGreaterThan(0);
    expect(scansIn(plans)).toEqual([]);
  }
);

test('each filter and search seeks its own index, on the first page and the next', async () => {
  await shop.cashier.post('/sales', shop.sale({ customerId: shop.customer.id }));
  const [productId, warehouseId] = [shop.kettle.id, shop.warehouse.id];
  const [sellerId, customerId] = [shop.cashier.employee.id, shop.customer.id];
  await shop.owner.get('/customers', { q: 'builds the index' });
  const from = '2027-03-01';
  const expected = [
    ['/sales', {}, /sales_tenant_at/],
    ['/sales', { from, to: '2027-03-31' }, /at>\? AND/],
    ['/sales', { from, sellerId }, /sellerId=\? AND at>/],
    ['/sales', { sellerId, customerId }, /customerId=\?/],
    ['/sales', { payType: 'installment' }, /payType=\?/],
    ['/sales', { sellerId, payType: 'installment' }, /sellerId=\? AND payType=\?/],
    [
      '/sales',
      { q: '4567', sellerId, payType: 'credit', from },
      /COVERING .*customerId=\? AND at>/,
    ],
    ['/sales', { q: '901234567' }, /^SEARCH sales .*number=\?\)/],
    ['/sales', { q: 'K7M2QXA', from }, /^SEARCH sales .*number=\?\)/],
    ['/sales', { q: '643809' }, /^SEARCH serialCodes .*<expr>=\?\)/],
    ['/sales', { q: 'S1' }, /^SEARCH saleCodes .*tail=\?\)/],
    ['/sales/totals', { from, sellerId }, /period>/],
    ['/sales/totals', {}, /period>/],
    ['/sales/totals', { customerId }, /period>/],
    ['/sales/totals', { q: '4567', from }, /period>/],
    ['/movements', { type: 'receipt' }, /type=\?/],
    ['/movements', { warehouseId }, /warehouseId=\?/],
    ['/movements', { warehouseId, type: 'receipt' }, /warehouseId=\? AND type=\?/],
    ['/movements', { productId }, /productId=\? AND warehouseId=\?/],
    ['/movements', { productId, type: 'void' }, /productId=\? AND type=\?/],
    ['/movements', { productId, warehouseId, type: 'receipt' }, /productId=\?/],
    ['/stock', {}, /products_tenant_nameKey/],
    ['/stock', { warehouseId }, /products_tenant_nameKey/],
    ['/products', { barcode: shop.kettle.barcode }, /barcodeKey=\?/],
    ['/customers', { q: 'anvar kar' }, /^SEARCH customers .*id=\?\)/],
    ['/serials', { code: 'S1' }, /^SEARCH serials .* id=\?\)/],
    ['/serials', { productId: shop.phone.id, warehouseId }, /productId=\?/],
    ['/contracts', { status: 'overdue' }, /nextDueDate</],
    ['/contracts', { status: 'active' }, /state=\?/],
    ['/contracts', { status: 'overdue', q: 'anvar' }, /^SEARCH contracts .*number=\?\)/],
    ['/transfers', { status: 'sent' }, /status=\?/],
    ['/transfers', { direction: 'incoming', warehouseId }, /toWh=\?/],
    ['/payments', {}, /^SEARCH payments/],
    ['/payments', { kind: 'supplier' }, /kind=\?/],
    ['/cash-ops', { accountId: shop.cashUzs.id }, /accountId=\?/],
  ];
  for (const [path, query, seek] of expected) {
    const plans = await plansOf(async () => {
      const { next } = await shop.owner.get(path, { ...query, limit: 1 });
      if (next) await shop.owner.get(path, { ...query, cursor: next });
    });
    const steps = plans.flatMap(plan => plan.steps);
    expect({ path, query, steps, scans: scansIn(plans) }).toMatchObject({
      steps: expect.arrayContaining([expect.stringMatching(seek)]),
      scans: [],
    });
  }
});

test('a search reads every customer and contract only the first time', async () => {
  const search = () => plansOf(() => shop.owner.get('/customers', { q: 'anvar' }));
  expect(scansIn(await search())).toHaveLength(2);
  await shop.addCustomer({ name: 'Anvar Soliyev' });
  expect(scansIn(await search())).toEqual([]);
});

test('a pull reads only what changed, and with nothing new only the head of the log', async () => {
  const { cursor } = await shop.owner.get('/changes');
  const pull = () => plansOf(() => shop.owner.get('/changes', { cursor }));
  expect((await pull()).map(({ text }) => /from "(\w+)"/.exec(text)[1])).toEqual([
    'sessions',
    'commands',
  ]);
  const lines = [line(shop.kettle, 9, 120_000), shop.phoneLine('S1')];
  await shop.owner.post('/sales', shop.queued({ ...shop.installmentSale(shop.customer), lines }));
  expect(scansIn(await pull())).toEqual([]);
});

test('a list that has lost its index is seen as a scan', async () => {
  shop.server.database.sqlite.exec('drop index "products_tenant_nameKey_id"');
  expect(scansIn(await plansOf(() => shop.owner.get('/products')))).toHaveLength(1);
});
