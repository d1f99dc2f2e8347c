import { actAs } from '../../server/commands/actAs.js';
import { createCompany } from '../../server/companies/createCompany.js';
import { createWorld } from './world.js';

export const PASSWORD = 'simulated-password';
export const PIN = '2468';
export const CONTACTS = { phone: '+998901234567', address: 'Chilonzor 1' };

/** Each phone, the work that is done on it, and who signs in there. */
export const POSTS = [
  { name: 'till1', role: 'cashier', branch: 'A', logins: ['ali'] },
  { name: 'till2', role: 'cashier', branch: 'A', logins: ['bek', 'dil'] },
  { name: 'till3', role: 'cashier', branch: 'B', logins: ['eldor'] },
  { name: 'store', role: 'storekeeper', logins: ['sardor'] },
  { name: 'round', role: 'collector', logins: ['kamol'] },
  { name: 'office', role: 'owner', logins: ['owner'] },
];

const RATE = 12_500;
const GOODS = [
  { name: 'kettle', salePrice: 100_000, stock: { A: 6, B: 3 } },
  { name: 'sofa', salePrice: 500_000, stock: { A: 5, B: 3 } },
  {
    name: 'handset',
    salePrice: 4000,
    priceCurrency: 'USD',
    stock: { A: ['S0', 'S1', 'S2', 'S3', 'S4'], B: ['S5', 'S6'] },
  },
  // Only one till sells each of these, so what that till shows can be checked at every moment.
  ...POSTS.filter(({ branch }) => branch).map(({ name, branch }) => ({
    name: `nails of ${name}`,
    salePrice: 1000,
    soldAt: name,
    stock: { [branch]: 1000 },
  })),
];

export const pricesFrom = salePrice => ({
  salePrice,
  minPrice: (salePrice * 9) / 10,
  installmentPrice: (salePrice * 12) / 10,
});

/** A sale from before the seed, in the form that a deed leaves. */
const asDeed = (world, { id, body, goods, tabId }) => {
  const shelf = world.shelf(world.get(body.lines[0].productId), world.named('A'));
  const money = [[world.get(body.accountId) ?? world.named('drawer A')]];
  return {
    clientId: id,
    command: { body },
    sale: { id, basket: [{ shelf, ...goods }], money, tab: world.get(tabId) },
  };
};

/**
 * Opens the shop that every seed starts from, on the server. Resolves with a function that gives
 * a fresh physical world to match it.
 */
export const openShop = async (services, today) => {
  await createCompany(services, { name: 'Simulated shop', login: 'owner', password: PASSWORD });
  const { call, employee: owner } = await actAs(services, 'owner');
  const things = [];
  const stocks = [];
  const add = (type, fields) => things.push([type, fields]) && fields;
  const idOf = name => things.find(([, thing]) => thing.name === name)?.[1].id;
  const create = async (type, path, body, fields) =>
    add(type, { id: (await call(`POST ${path}`, body)).id, name: body.name, ...fields });

  await call('PUT /employees/me/pin', { pin: PIN });
  const { id: companyId } = await call('PUT /company/rate', { usdRate: RATE });
  add('board', { id: companyId, name: 'board', usdRate: RATE, rates: [RATE] });
  for (const name of ['A', 'B']) await create('branch', '/warehouses', { name });

  for (const { name: post, role, branch, logins } of POSTS) {
    for (const name of logins) {
      const body = { name, login: name, password: PASSWORD, role, warehouseId: idOf(branch) };
      if (role === 'owner') add('employee', { id: owner.id, name, post });
      else await create('employee', '/employees', body, { post });
    }
  }

  const openAccount = async (name, amount, fields) => {
    const body = { name, currency: 'UZS', kind: 'drawer', ...fields };
    const { id } = await create('account', '/accounts', body, { currency: body.currency, amount });
    const float = { type: 'income', accountId: id, amount, category: 'float' };
    if (amount > 0) await call('POST /cash-ops', float);
  };
  for (const branch of ['A', 'B']) {
    const warehouseId = idOf(branch);
    await openAccount(`drawer ${branch}`, 200_000, { warehouseId });
    await openAccount(`dollars ${branch}`, 2000, { warehouseId, currency: 'USD' });
    await openAccount(`terminal ${branch}`, 0, { warehouseId, kind: 'cashless' });
  }
  await openAccount('safe', 1_000_000, { kind: 'safe' });
  await openAccount('pocket', 0, { holderId: idOf('kamol') });

  const supplier = await create('tab', '/suppliers', { name: 'supplier' }, { of: 'supplier' });
  supplier.amount = 0;
  for (const { stock, soldAt, salePrice, ...fields } of GOODS) {
    const serialTracked = Array.isArray(stock.A);
    const body = { ...fields, ...pricesFrom(salePrice), serialTracked };
    const product = await create('product', '/products', body, { ...body, soldAt });
    for (const [branch, held] of Object.entries(stock)) {
      const goods = serialTracked ? { qty: held.length, codes: held } : { qty: held };
      const line = { productId: product.id, qty: goods.qty, cost: 100, markupPct: 0, salePrice };
      const lines = [{ ...line, serials: goods.codes }];
      await call('POST /batches', { supplierId: supplier.id, warehouseId: idOf(branch), lines });
      supplier.amount += goods.qty * line.cost;
      stocks.push([product.id, idOf(branch), goods]);
    }
  }

  // One buyer starts with a debt and a contract, for two sofas.
  const buyer = await create('tab', '/customers', { name: 'Aziz', ...CONTACTS }, CONTACTS);
  Object.assign(buyer, { of: 'debt', amount: 500_000 });
  const sell = async (product, line, terms) => {
    const goods = { qty: line.qty, codes: line.serialCode && [line.serialCode] };
    const lines = [{ productId: idOf(product), ...line }];
    const body = { warehouseId: idOf('A'), currency: 'UZS', rate: RATE, lines, ...terms };
    const { id, contractId, customerId } = await call('POST /sales', body);
    stocks.push([idOf(product), idOf('A'), goods, -1]);
    return add('pastSale', {
      id,
      name: `the past sale of ${product}`,
      body,
      goods,
      tabId: contractId ?? customerId,
    });
  };
  const onTrust = (price, terms) =>
    sell('sofa', { qty: 1, price }, { customerId: buyer.id, ...terms });
  await onTrust(500_000, { payType: 'credit' });
  const contract = { downPayment: 0, months: 3, startDate: today };
  const { tabId: contractId } = await onTrust(600_000, { payType: 'installment', contract });
  add('tab', { id: contractId, name: 'first contract', of: 'contract', amount: 600_000 });

  // Others have paid for goods, which they may bring back.
  const paidInto = (name, amount) => {
    things.find(([, thing]) => thing.name === name)[1].amount += amount;
    return { payType: 'cash', accountId: idOf(name) };
  };
  await sell('kettle', { qty: 2, price: 100_000 }, paidInto('drawer A', 200_000));
  await sell(
    'handset',
    { qty: 1, price: 4000, serialCode: 'S0' },
    { currency: 'USD', ...paidInto('dollars A', 4000) }
  );

  return () => {
    const world = createWorld();
    for (const [type, fields] of structuredClone(things)) world.add(type, fields);
    for (const [productId, branchId, goods, sign] of stocks) {
      const shelf = world.shelf(world.get(productId), world.get(branchId));
      world.move(world.goodsMoves(shelf, goods, sign));
    }
    for (const past of world.all('pastSale')) Object.assign(past, asDeed(world, past));
    return world;
  };
};
