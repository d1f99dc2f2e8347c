import { actAs } from '../../../server/commands/actAs.js';
import { createCompany } from '../../../server/companies/createCompany.js';

export const PASSWORD = 'simulated-password';
export const OPENING = { bulk: 10_000, kettles: 4, serials: ['S1', 'S2', 'S3'] };

/** Who signs in on each phone. Two cashiers share the third. */
export const LOGINS_BY_PHONE = {
  first: ['ali'],
  second: ['bek'],
  third: ['dil', 'eldor'],
  office: ['owner'],
};

/** Opens the shop that every seed starts from. Each phone has a bulk product that only it sells. */
export const openShop = async services => {
  await createCompany(services, { name: 'Simulated shop', login: 'owner', password: PASSWORD });
  const { call } = await actAs(services, 'owner');
  await call('PUT /company/rate', { usdRate: 12_500 });
  const warehouse = await call('POST /warehouses', { name: 'Shop' });
  const supplier = await call('POST /suppliers', { name: 'Wholesaler' });

  const stocked = async (name, qty, salePrice, more = {}) => {
    const { serials, ...fields } = more;
    const prices = { salePrice, minPrice: salePrice * 0.9, installmentPrice: salePrice * 1.2 };
    const product = await call('POST /products', {
      name,
      unit: 'pcs',
      priceCurrency: 'UZS',
      ...prices,
      ...fields,
    });
    const lines = [{ productId: product.id, qty, cost: 1000, markupPct: 0, salePrice, serials }];
    await call('POST /batches', { supplierId: supplier.id, warehouseId: warehouse.id, lines });
    return product.id;
  };

  const shop = {
    warehouseId: warehouse.id,
    cashUzs: (await call('POST /accounts', { name: 'Cash', currency: 'UZS' })).id,
    cardUzs: (await call('POST /accounts', { name: 'Card', currency: 'UZS' })).id,
    cashUsd: (await call('POST /accounts', { name: 'Dollars', currency: 'USD' })).id,
    kettle: await stocked('Kettle', OPENING.kettles, 100_000),
    sofa: await stocked('Sofa', OPENING.bulk, 1_000_000),
    handset: await stocked('Handset', OPENING.serials.length, 20_000, {
      priceCurrency: 'USD',
      serialTracked: true,
      serials: OPENING.serials,
    }),
    bulk: {},
    cashierIds: [],
  };
  for (const [phone, logins] of Object.entries(LOGINS_BY_PHONE)) {
    shop.bulk[phone] = await stocked(`Nails for ${phone}`, OPENING.bulk, 1000);
    for (const login of logins.filter(each => each !== 'owner')) {
      const cashier = { name: login, login, password: PASSWORD, role: 'cashier' };
      shop.cashierIds.push((await call('POST /employees', cashier)).id);
    }
  }
  return shop;
};
