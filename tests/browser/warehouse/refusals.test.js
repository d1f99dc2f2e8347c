import { openApp } from '../../support/browser/openApp.js';
import { startShop } from '../../support/browser/startShop.js';
import { handsOn } from './hands.js';

const openAsStorekeeper = async route => {
  const shop = await startShop();
  await shop.owner.patch(`/employees/${shop.storekeeper.employee.id}`, {
    warehouseId: shop.warehouse.id,
  });
  const app = await openApp(shop.server, { login: 'storekeeper' });
  const user = handsOn(app.page);
  await user.goTo(route);
  return { shop, user, ...app };
};

test('a product is refused for a taken barcode and a high minimum, and keeps its fields', async () => {
  const { shop, user } = await openAsStorekeeper('Stock');
  await user.tap('New product');
  await user.fill({ Name: 'Iron', Barcode: '04780000123454', 'Sale price': '50 000' });
  await user.tap('Save');
  await user.see('This barcode belongs to Kettle');

  await user.fill({ Barcode: '', 'Minimum price': '50 001' });
  await user.tap('Save');
  await user.see('The minimum may not exceed the sale or installment price');
  expect(await user.valueOf('Name')).toBe('Iron');
  expect((await shop.owner.get('/products')).items).toHaveLength(3);

  await user.tap('Back');
  await user.confirm('Stay');
  await user.fill({ 'Minimum price': '' });
  await user.tap('Save');
  await user.seeRow("Iron, 50 000 so'm, 0 pcs");
});

test('a receipt line names the minimum price, a known serial and a wrong count', async () => {
  const { shop, user } = await openAsStorekeeper('GoodsReceipt');
  await user.tap('Save receipt');
  await user.see('Required');
  await user.see('Add at least one product');

  await user.pick('Supplier', 'Artel');
  await user.tap('Add product');
  await user.tapRow('Phone');
  await user.fill({ Quantity: '2', 'Cost price': '2 000 000', Markup: '10' });
  await user.enter('Serials', 's1');
  await user.see('s1 has been received before');
  await user.enter('Serials', shop.phone.barcode);
  await user.see(`${shop.phone.barcode} is a product's barcode, not a serial`);
  await user.enter('Serials', 'S4');
  await user.enter('Serials', ' s4 ');
  await user.see('s4 is on this list already');
  await user.tap('Done');
  await user.see('Below the minimum price of $190.00');
  await user.see('s4 is on this list already');
  await user.see('Enter one serial for each unit: 1 of 2');
  expect(await user.valueOf('Cost price')).toBe('2 000 000');
});

test('a receipt outlives a lost connection and a serial taken meanwhile, and posts once', async () => {
  const { shop, user, context } = await openAsStorekeeper('GoodsReceipt');
  await user.pick('Supplier', 'Artel');
  await user.tap('Add product');
  await user.tapRow('Phone');
  await user.fill({ Quantity: '1', 'Cost price': '2 000 000', Markup: '25' });
  await user.enter('Serials', 'S4');
  await user.tap('Done');

  const { phone, warehouse } = shop;
  const found = { productId: phone.id, warehouseId: warehouse.id, qty: 4, serials: ['S4'] };
  await shop.owner.post('/stock-adjustments', { ...found, reason: 'Found' });
  await user.tap('Save receipt');
  await user.see('Phone: S4 has been received before');
  await user.tapRow("Phone, 2 000 000 so'm");
  await user.tap('Remove S4');
  await user.enter('Serials', 'S5');
  await user.tap('Done');

  const loseAnswer = route => route.fetch().then(() => route.abort());
  await context.route('**/batches', loseAnswer, { times: 1 });
  await user.tap('Save receipt');
  await user.see('Goods received');
  expect((await shop.owner.get('/batches')).items.map(batch => batch.total)).toEqual([
    2_000_000, 6_424_000,
  ]);
});

test('a transfer of more than is left is refused on the phone and by the server', async () => {
  const { shop, user } = await openAsStorekeeper('Transfers');
  await user.tap('New transfer');
  await user.pick('To', 'Branch');
  await user.tap('Add product');
  await user.tapRow('Kettle');
  await user.fill({ Quantity: '6' });
  await user.tap('Done');
  await user.see('Insufficient stock: 5 left');
  await user.fill({ Quantity: '5' });
  await user.tap('Done');

  const count = { productId: shop.kettle.id, warehouseId: shop.warehouse.id, qty: 3 };
  await shop.owner.post('/stock-adjustments', { ...count, reason: 'Broken' });
  await user.tap('Send');
  await user.see('Kettle: Insufficient stock: 3 left');
  await user.seeRow('Kettle, 5 pcs');
  expect((await shop.owner.get('/transfers')).items).toEqual([]);
});

test('a supplier who is still owed cannot be deleted', async () => {
  const shop = await startShop();
  const user = handsOn((await openApp(shop.server, { login: 'owner' })).page);
  await user.goTo('Suppliers');
  await user.tapRow('Artel');
  await user.tap('Edit');
  await user.fill({ Phone: '90 123' });
  await user.tap('Save');
  await user.see('Enter a full number, like 90 123 45 67');
  await user.tap('Delete');
  await user.confirm('Delete');
  await user.see('This supplier is still owed money');
  await user.fill({ Phone: '901234567' });
  await user.tap('Save');
  await user.see('+998 90 123 45 67');
  expect((await shop.owner.get('/suppliers')).items).toMatchObject([{ active: true }]);
});
