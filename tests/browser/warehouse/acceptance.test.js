import { openApp } from '../../support/browser/openApp.js';
import { handsOn } from './hands.js';
import { startEmptyShop } from './startEmptyShop.js';

const KETTLE = { name: 'Kettle', salePrice: 100_000, minPrice: 90_000, installmentPrice: 120_000 };

test('acceptance 1: a new product appears in Stock with qty 0', async () => {
  const shop = await startEmptyShop();
  const user = handsOn((await openApp(shop.server, { login: 'owner' })).page);

  await user.tap('Add warehouse');
  await user.fill({ Name: 'Main' });
  await user.tap('Save');
  await user.seeRow('Main');
  await user.tap('Add account');
  await user.fill({ Name: 'Drawer' });
  await user.choose('Drawer');
  await user.tap('Save');
  await user.seeRow('Drawer');

  await user.goTo('Stock');
  await user.see('No products yet — add or receive goods');
  await user.tap('New product');
  await user.fill({
    Name: 'Kettle',
    'Sale price': '100,000',
    'Minimum price': '90,000',
    'Installment price': '120,000',
  });
  await user.tap('Save');

  await user.seeRow("Kettle, 100 000 so'm, 0 pcs");
  expect((await shop.owner.get('/products')).items).toMatchObject([KETTLE]);
  expect((await shop.owner.get('/stock')).items).toMatchObject([{ warehouseName: 'Main', qty: 0 }]);
});

test('acceptance 2: a receipt suggests the price, adds stock, a debt and one movement', async () => {
  const shop = await startEmptyShop();
  await shop.owner.post('/warehouses', { name: 'Main' });
  await shop.owner.post('/products', KETTLE);
  const user = handsOn((await openApp(shop.server, { login: 'owner' })).page);

  await user.goTo('GoodsReceipt');
  await user.pick('Supplier', 'New supplier');
  await user.fill({ Name: 'Artel' });
  await user.tap('Save');
  await user.seeRow('Supplier: Artel');
  await user.tap('Add product');
  await user.tapRow('Kettle');
  await user.fill({ Quantity: '5', 'Cost price': '80,000', Markup: '25' });
  expect(await user.valueOf('Sale price')).toBe('100 000');
  await user.tap('Done');
  await user.tap('Save receipt');
  await user.see('Goods received');

  await user.goTo('Stock');
  await user.seeRow("Kettle, 100 000 so'm, 5 pcs");
  await user.goTo('Suppliers');
  await user.seeRow("Artel, 400 000 so'm");
  await user.goTo('Movements');
  await user.see('+5 pcs');
  expect(await user.row('Kettle').count()).toBe(1);
  expect((await shop.owner.get('/movements')).items).toMatchObject([
    { type: 'receipt', qtyDelta: 5 },
  ]);
});

test('acceptance 9: a shortage returns to the sender, and the transfer is partial', async () => {
  const shop = await startEmptyShop();
  const { owner } = shop;
  const first = await owner.post('/warehouses', { name: 'A' });
  await owner.post('/warehouses', { name: 'B' });
  const kettle = await owner.post('/products', KETTLE);
  const count = { productId: kettle.id, warehouseId: first.id, qty: 3, reason: 'Opening' };
  await owner.post('/stock-adjustments', count);
  const user = handsOn((await openApp(shop.server, { login: 'owner' })).page);

  await user.goTo('Transfers');
  await user.tap('New transfer');
  await user.pick('To', 'B');
  await user.tap('Add product');
  await user.tapRow('Kettle');
  await user.fill({ Quantity: '3' });
  await user.tap('Done');
  await user.tap('Send');
  await user.seeRow('To B, Kettle');

  await user.pick('Warehouse', 'B');
  await user.choose('Incoming');
  await user.tapRow('From A, Kettle');
  await user.tap('Shortage');
  await user.fill({ Kettle: '2' });
  await user.tap('Accept');
  await user.see('Required');
  await user.fill({ 'Shortage note': 'One was left behind' });
  await user.tap('Accept');
  await user.see('Partial');
  await user.see('2 of 3 pcs');

  await user.goTo('Stock');
  await user.seeRow("Kettle, 100 000 so'm, 1 pcs");
  await user.pick('Warehouse', 'B');
  await user.seeRow("Kettle, 100 000 so'm, 2 pcs");
  expect((await owner.get('/transfers')).items).toMatchObject([
    { status: 'partial', note: 'One was left behind' },
  ]);
});
