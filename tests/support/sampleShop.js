import { createCompany } from '../../server/companies/createCompany.js';
import { PASSWORD } from './apiClient.js';

const STAFF = { cashier: 'Dilnoza', storekeeper: 'Sardor', collector: 'Bekzod' };

const PRODUCTS = {
  kettle: {
    name: 'Kettle',
    barcode: '4780000123454',
    salePrice: 100_000,
    minPrice: 90_000,
    installmentPrice: 120_000,
  },
  phone: {
    name: 'Phone',
    barcode: '4780000999998',
    serialTracked: true,
    priceCurrency: 'USD',
    salePrice: 20_000,
    minPrice: 19_000,
    installmentPrice: 24_000,
  },
  cable: { name: 'Cable', unit: 'm', salePrice: 3000, minPrice: 2500, installmentPrice: 3500 },
};

const addStaff = async (server, owner, prefix) => {
  const staff = {};
  for (const [role, name] of Object.entries(STAFF)) {
    await owner.post('/employees', { name, role, login: prefix + role, password: PASSWORD });
    staff[role] = await server.signIn(prefix + role);
  }
  return staff;
};

const addGoods = async (owner, supplier, warehouse) => {
  const goods = {};
  for (const [key, fields] of Object.entries(PRODUCTS)) {
    goods[key] = await owner.post('/products', fields);
  }
  const line = ({ id, salePrice }, qty, cost) => ({
    productId: id,
    qty,
    cost,
    markupPct: 25,
    salePrice,
  });
  await owner.post('/batches', {
    supplierId: supplier.id,
    warehouseId: warehouse.id,
    lines: [
      line(goods.kettle, 5, 80_000),
      { ...line(goods.phone, 3, 2_000_000), serials: ['S1', 'S2', 'S3'] },
      line(goods.cable, 10, 2400),
    ],
  });
  const { items } = await owner.get('/serials');
  return { ...goods, serials: Object.fromEntries(items.map(serial => [serial.code, serial])) };
};

/**
 * Adds a company with a signed-in client for each role, at a rate of 12,500 and with empty
 * accounts, which serve both warehouses. Its main warehouse holds 5 Kettles, 3 Phones and 10 m of Cable, for which the supplier
 * is owed 6,424,000. Each login is the role's name, after `prefix`.
 */
export const openSampleShop = async (server, { prefix = '' } = {}) => {
  const { company } = await createCompany(server.services, {
    name: 'Baraka',
    ownerName: 'Aziz',
    login: `${prefix}owner`,
    password: PASSWORD,
  });
  const owner = await server.signIn(`${prefix}owner`);
  await owner.put('/company/rate', { usdRate: 12_500 });
  const warehouse = await owner.post('/warehouses', { name: 'Main' });
  const supplier = await owner.post('/suppliers', { name: 'Artel' });
  const account = (name, currency, kind) => owner.post('/accounts', { name, currency, kind });
  return {
    company,
    owner,
    warehouse,
    supplier,
    branch: await owner.post('/warehouses', { name: 'Branch' }),
    cashUzs: await account('Cash-UZS', 'UZS', 'drawer'),
    cardUzs: await account('Card-UZS', 'UZS', 'cashless'),
    cashUsd: await account('Cash-USD', 'USD', 'drawer'),
    ...(await addStaff(server, owner, prefix)),
    ...(await addGoods(owner, supplier, warehouse)),
  };
};
