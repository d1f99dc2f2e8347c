import { openSampleShop } from '../support/sampleShop.js';

/** Every row of every table as one text, which any write changes. */
export const dumpTables = async ({ committed: { db } }) => {
  const rows = [];
  for (const { name } of await db.introspection.getTables()) {
    for (const row of await db.selectFrom(name).selectAll().execute()) {
      rows.push(`${name} ${JSON.stringify(row)}`);
    }
  }
  return rows.sort().join('\n');
};

const idsOf = (...records) => records.map(record => record.id);

const trade = async ({ owner, warehouse, branch, cashUzs, kettle, cable }, customer) => {
  const sell = (product, qty, price, terms) =>
    owner.post('/sales', {
      warehouseId: warehouse.id,
      currency: 'UZS',
      customerId: customer.id,
      lines: [{ productId: product.id, qty, price }],
      ...terms,
    });
  const accountId = cashUzs.id;
  const contract = { downPayment: 0, months: 3, startDate: '2027-01-31' };
  const transfer = {
    fromWh: warehouse.id,
    toWh: branch.id,
    lines: [{ productId: cable.id, qty: 2 }],
  };
  const sales = [
    await sell(kettle, 1, 120_000, { payType: 'installment', contract }),
    await sell(kettle, 1, 100_000, { payType: 'credit' }),
    await sell(kettle, 9, 100_000, { payType: 'cash', accountId, queued: true }),
  ];
  await owner.post('/payments', {
    kind: 'debt',
    refId: customer.id,
    amount: 1e6,
    accountId,
    queued: true,
  });
  await owner.post('/stock-adjustments', {
    productId: kettle.id,
    warehouseId: warehouse.id,
    qty: 500,
    reason: 'Count',
  });
  return { sales, transfer: await owner.post('/transfers', transfer) };
};

/** The id of one entry of each kind that can be reversed, by the first word of its paths. */
const enterMistakes = async ({ owner, supplier, branch, cashUzs, cable }, customer) => {
  const enter = async (path, body) => idsOf(await owner.post(path, body));
  const money = { accountId: cashUzs.id, amount: 1000 };
  const lines = [{ productId: cable.id, qty: 1, cost: 2400, markupPct: 25 }];
  return {
    payments: await enter('/payments', { kind: 'supplier', refId: supplier.id, ...money }),
    'cash-ops': await enter('/cash-ops', { type: 'income', category: 'Other', ...money }),
    batches: await enter('/batches', { supplierId: supplier.id, warehouseId: branch.id, lines }),
    openings: await enter('/opening-debts', { customerId: customer.id, amount: 1_000_000 }),
  };
};

/**
 * A shop with a record of every kind. `known` has its ids and usual figures by the field that
 * takes them, and `byPath` has the ids by the first word of the paths that do.
 */
export const openBusyShop = async server => {
  const shop = await openSampleShop(server);
  const { owner, cashier, storekeeper, collector } = shop;
  const customer = await owner.post('/customers', {
    name: 'Olga',
    phone: '901234567',
    address: 'Chilonzor',
  });
  const { sales, transfer } = await trade(shop, customer);
  const unused = path => owner.post(path, { name: 'Unused' });
  const lines = [{ productId: shop.kettle.id, qty: 1, price: 85_000 }];
  const body = { warehouseId: shop.warehouse.id, currency: 'UZS', lines };
  const accountId = shop.cashUzs.id;
  const back = { saleId: sales[1].id, lines: [{ line: 0, qty: 1 }], accountId, reason: 'Unwanted' };
  const byPath = {
    returns: idsOf(await owner.post('/returns', back)),
    'cash-counts': idsOf(await owner.post('/cash-counts', { accountId, counted: 2_000_000 })),
    approvals: idsOf(await cashier.post('/approvals', { command: 'sale', body })),
    warehouses: idsOf(shop.warehouse, shop.branch, await unused('/warehouses')),
    accounts: idsOf(shop.cashUzs, shop.cardUzs, shop.cashUsd),
    employees: idsOf(owner.employee, storekeeper.employee, collector.employee),
    products: idsOf(shop.kettle, shop.cable, shop.phone),
    serials: idsOf(...Object.values(shop.serials)),
    suppliers: idsOf(shop.supplier, await unused('/suppliers')),
    customers: idsOf(customer),
    sales: idsOf(...sales),
    contracts: [sales[0].contractId],
    transfers: idsOf(transfer),
    ...(await enterMistakes(shop, customer)),
    reviews: idsOf(...(await owner.get('/reviews')).items),
  };
  const { warehouses, accounts, employees, products, serials, suppliers, customers } = byPath;
  const known = {
    any: Object.values(byPath).flat(),
    warehouseId: [shop.warehouse.id],
    fromWh: [shop.warehouse.id],
    toWh: warehouses,
    accountId: accounts,
    toAccountId: accounts,
    sellerId: employees,
    madeBy: employees,
    productId: products,
    serialId: serials,
    serialIds: serials,
    supplierId: suppliers,
    customerId: customers,
    body: [body],
    approvalId: byPath.approvals,
    replaces: [...byPath.payments, ...byPath['cash-ops'], ...byPath.batches],
    qty: [1, 2],
    rate: [12_500],
    price: [120_000],
    cost: [100_000],
    salePrice: [100_000],
    refId: [...suppliers, ...customers, ...byPath.contracts],
  };
  return { owner, cashier, known, byPath };
};
