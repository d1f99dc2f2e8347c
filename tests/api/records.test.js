import { randomUUID } from 'node:crypto';

import { PASSWORD } from '../support/apiClient.js';
import { freshShop, invalid, refusal } from './shopFixture.js';

const shop = freshShop();
const addProduct = fields =>
  shop.owner.try.post('/products', { name: 'Tea', salePrice: 5000, ...fields });
const editKettle = (client, fields) => client.try.patch(`/products/${shop.kettle.id}`, fields);

const NEW_RECORDS = {
  warehouses: { name: 'Yard' },
  accounts: { name: 'Safe', currency: 'USD' },
  employees: { name: 'Olim', role: 'cashier', login: 'olim', password: PASSWORD },
  products: { name: 'Tea', salePrice: 5000, barcode: '4780000000014' },
  suppliers: { name: 'Roison' },
  customers: { name: 'Zuhra' },
};

test.each(Object.entries(NEW_RECORDS))('%s with no history are removed', async (table, fields) => {
  const id = randomUUID();
  const path = `/${table}/${id}`;
  expect((await shop.owner.post(`/${table}`, { ...fields, id })).id).toBe(id);
  expect(await shop.owner.try.post(`/${table}`, { ...fields, id })).toMatchObject(
    refusal(409, 'duplicate')
  );
  const renamed = await shop.owner.patch(path, { name: `<b>"O'z"</b>; drop table` });
  expect(await shop.owner.get(path)).toEqual({ ...renamed, name: `<b>"O'z"</b>; drop table` });
  expect((await shop.owner.delete(path)).removed).toBe(true);
  expect((await shop.owner.try.get(path)).status).toBe(404);
  expect((await shop.list(`/${table}`)).map(record => record.id)).not.toContain(id);
  expect((await shop.owner.try.post(`/${table}`, fields)).status).toBe(201);
});

test('records with history are archived, and can be restored', async () => {
  const customer = await shop.addCustomer();
  const { id } = await shop.cashier.post('/sales', shop.sale({ customerId: customer.id }));
  await shop.owner.post(`/sales/${id}/void`, { reason: 'Returned' });
  const archived = [
    [`/products/${shop.kettle.id}`, { deleted: true }, { deleted: false }],
    [`/customers/${customer.id}`, { deleted: true }, { deleted: false }],
    [`/accounts/${shop.cashUzs.id}`, { active: false }, { active: true }],
    [`/employees/${shop.cashier.employee.id}`, { active: false }, { active: true }],
  ];
  for (const [path, gone, back] of archived) {
    await shop.owner.delete(path);
    expect(await shop.owner.get(path)).toMatchObject(gone);
    expect(await shop.owner.patch(path, back)).toMatchObject(back);
  }
});

test('what still holds stock or money is in use, however it is archived', async () => {
  await shop.cashier.post('/sales', shop.sale());
  const paths = [
    `/warehouses/${shop.warehouse.id}`,
    `/accounts/${shop.cashUzs.id}`,
    `/suppliers/${shop.supplier.id}`,
  ];
  for (const path of paths) {
    expect(await shop.owner.try.delete(path)).toMatchObject(refusal(409, 'in_use'));
    expect(await shop.owner.try.patch(path, { active: false })).toMatchObject(
      refusal(409, 'in_use')
    );
  }
});

test('lists are in the order of their names, whatever the case', async () => {
  for (const name of ['fanta', 'Juice', 'Water']) await addProduct({ name });
  const names = (await shop.list('/products', { limit: 2 })).map(({ name }) => name);
  expect(names).toEqual(['Cable', 'fanta', 'Juice', 'Kettle', 'Phone', 'Water']);
});

describe('a product', () => {
  test('has a minimum no higher than its other prices', async () => {
    expect(await addProduct({ minPrice: 5001 })).toMatchObject(invalid('minPrice'));
    expect(await editKettle(shop.owner, { salePrice: 89_999 })).toMatchObject(invalid('minPrice'));
    expect(await editKettle(shop.owner, { installmentPrice: 89_999 })).toMatchObject(
      invalid('minPrice')
    );
  });

  test('is edited by a storekeeper, all but its prices and its archiving', async () => {
    for (const fields of [{ salePrice: 99_000 }, { priceCurrency: 'USD' }, { deleted: true }]) {
      expect((await editKettle(shop.storekeeper, fields)).status).toBe(403);
    }
    const edited = { ...shop.kettle, name: 'Steel kettle' };
    expect((await editKettle(shop.storekeeper, edited)).body).toEqual(edited);
  });

  test('holds its barcode, in any of its forms, only while it is active', async () => {
    const { body: first } = await addProduct({ barcode: '036000291452' });
    for (const barcode of ['036000291452', '0036000291452', '00036000291452']) {
      expect(await shop.list('/products', { barcode })).toEqual([
        { ...first, barcode: '036000291452' },
      ]);
      expect(await addProduct({ barcode })).toMatchObject(
        refusal(409, 'duplicate', { field: 'barcode' })
      );
    }
    await shop.owner.delete(`/products/${shop.kettle.id}`);
    expect((await addProduct({ barcode: shop.kettle.barcode })).status).toBe(201);
    expect(await editKettle(shop.owner, { deleted: false })).toMatchObject(
      refusal(409, 'duplicate')
    );
    expect(await shop.list('/products', { name: 'Kettle' })).toEqual([]);
    expect(await shop.list('/products', { name: 'Kettle', archived: true })).toHaveLength(1);
  });

  test('keeps the way that its stock is counted', async () => {
    expect(await editKettle(shop.owner, { serialTracked: true })).toMatchObject(
      refusal(409, 'in_use')
    );
    await shop.cashier.post(
      '/sales',
      shop.sale({ lines: [{ productId: shop.cable.id, qty: 0.5, price: 3000 }] })
    );
    expect(await shop.owner.try.patch(`/products/${shop.cable.id}`, { unit: 'pcs' })).toMatchObject(
      refusal(409, 'in_use', { field: 'unit' })
    );
  });
});

describe('a customer', () => {
  test.each([
    ['901234567', '+998901234567'],
    ['998901234567', '+998901234567'],
    ['(90) 123-45-67', '+998901234567'],
    ['998123456', '+998998123456'],
    ['', null],
  ])('with the phone %p has %p', async (phone, stored) => {
    expect((await shop.addCustomer({ phone })).phone).toBe(stored);
  });

  test('is refused with a phone or a name that cannot be kept', async () => {
    const add = fields => shop.cashier.try.post('/customers', { name: 'Ali', ...fields });
    expect(await add({ phone: '12' })).toMatchObject(invalid('phone'));
    for (const name of ['', '  ', 'a\0b', '\ud83d', 'x'.repeat(201)]) {
      expect(await add({ name })).toMatchObject(invalid('name'));
    }
  });

  test('is found by the name and phone that they have now', async () => {
    const { id } = await shop.addCustomer();
    await shop.cashier.patch(`/customers/${id}`, { name: 'Anvar Tursunov 🙂', phone: '935550011' });
    const count = async q => (await shop.list('/customers', { q })).length;
    const counts = [
      await count('турсун анв'),
      await count('0011'),
      await count('karimov'),
      await count('4567'),
    ];
    expect(counts).toEqual([1, 1, 0, 0]);
  });
});
