import { randomUUID } from 'node:crypto';

import { checkBalances } from '../../server/check/checkBalances.js';
import { openSampleShop } from '../support/sampleShop.js';
import { startTestServer } from '../support/testServer.js';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** A sale line at a product's list price, unless another is given. */
export const line = (product, qty = 1, price = product.salePrice) => ({
  productId: product.id,
  qty,
  price,
});

/** What `toMatchObject` expects of a refusal. */
export const refusal = (status, code, details = {}) => ({
  status,
  body: { error: { code, message: expect.any(String), details } },
});

export const invalid = field => refusal(400, 'invalid', { field });

/** Every item of a list, through its pages. */
const everyItem = async (client, path, query = {}) => {
  const items = [];
  let page = { next: '' };
  while (page.next !== null) {
    page = await client.get(path, { ...query, ...(page.next && { cursor: page.next }) });
    items.push(...page.items);
  }
  return items;
};

/** Request bodies and readings for a sample shop. */
export const helpersFor = (shop, clock) => {
  const helpers = {
    /** One Kettle for cash, with any fields replaced. */
    sale: fields => ({
      warehouseId: shop.warehouse.id,
      currency: 'UZS',
      rate: 12_500,
      payType: 'cash',
      accountId: shop.cashUzs.id,
      lines: [line(shop.kettle)],
      ...fields,
    }),
    phoneLine: code => ({ ...line(shop.phone, 1, 2_500_000), serialId: shop.serials[code].id }),
    creditSale: (customer, qty = 3) =>
      helpers.sale({
        payType: 'credit',
        accountId: undefined,
        customerId: customer.id,
        lines: [line(shop.kettle, qty)],
      }),
    /** 5 Kettles for 600,000: 100,000 down, then 166,000, 166,000 and 168,000. */
    installmentSale: (customer, terms) =>
      helpers.sale({
        payType: 'installment',
        customerId: customer.id,
        lines: [line(shop.kettle, 5, 120_000)],
        contract: { downPayment: 100_000, months: 3, startDate: '2027-03-10', ...terms },
      }),
    /** One unit of a sale's first line, with any fields replaced. */
    returnOf: (sale, fields) => ({
      saleId: sale.id,
      lines: [{ line: 0, qty: 1 }],
      reason: 'Changed their mind',
      ...fields,
    }),
    payment: (kind, refId, amount, fields) => ({
      kind,
      refId,
      amount,
      accountId: shop.cashUzs.id,
      ...fields,
    }),
    cashOp: (type, amount, fields) => ({
      type,
      amount,
      accountId: shop.cashUzs.id,
      category: 'Other',
      ...fields,
    }),
    batch: (lines, fields) => ({
      supplierId: shop.supplier.id,
      warehouseId: shop.warehouse.id,
      lines,
      ...fields,
    }),
    transfer: lines => ({ fromWh: shop.warehouse.id, toWh: shop.branch.id, lines }),
    /** A body as a phone's queue replays it, made `ago` milliseconds back. */
    queued: (body, ago = 0) => ({
      clientId: randomUUID(),
      ...body,
      queued: true,
      at: new Date(clock.now() - ago).toISOString(),
    }),
    addCustomer: fields =>
      shop.owner.post('/customers', {
        name: 'Anvar Karimov',
        phone: '901234567',
        address: 'Chilonzor 5',
        ...fields,
      }),
    stockOf: async (product, warehouse = shop.warehouse) => {
      const query = { productId: product.id, warehouseId: warehouse.id };
      return (await shop.owner.get('/stock', query)).items[0].qty;
    },
    balanceOf: async account => (await shop.owner.get(`/accounts/${account.id}`)).balance,
    debtOf: async customer => (await shop.owner.get(`/customers/${customer.id}`)).creditBalance,
    serial: async code => (await shop.owner.get('/serials', { code })).items[0],
    list: (path, query) => everyItem(shop.owner, path, query),
  };
  return helpers;
};

/** A sample shop on a server of its own, with its helpers. */
export const startShop = async options => {
  const server = await startTestServer(options);
  const records = await openSampleShop(server);
  return { ...records, ...helpersFor(records, server.clock), server, clock: server.clock };
};

/** A sample shop that is new for each test, after which its ledgers must equal its balances. */
export const freshShop = options => {
  const shop = {};
  beforeEach(async () => Object.assign(shop, await startShop(options)));
  afterEach(async () => {
    const mismatches = await checkBalances(shop.server.database);
    await shop.server.close();
    expect(mismatches).toEqual([]);
  });
  return shop;
};
