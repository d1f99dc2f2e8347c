import { openApp } from '../../support/browser/openApp.js';
import { startShop } from '../../support/browser/startShop.js';
import { handsOn } from './hands.js';

const IMEIS = ['356938035643809', '356938035643817', '490154203237518', '490154203237526'];
const BOX_BARCODE = '4780000555552';

const stockOf = async shop => {
  const { items } = await shop.owner.get('/stock');
  const held = items.filter(row => row.qty > 0);
  return Object.fromEntries(
    held.map(row => [`${row.productName} in ${row.warehouseName}`, row.qty])
  );
};

const receiveInDollars = async (user, camera) => {
  await user.goTo('GoodsReceipt');
  await user.pick('Supplier', 'Artel');
  await user.pick('Warehouse', 'Main');
  await user.choose('USD');
  await user.tap('Add product');
  await user.search('4780000123454');
  await user.tapRow('Kettle');
  await user.fill({ Quantity: '10', 'Cost price': '6,5', Markup: '30' });
  expect(await user.valueOf('Sale price')).toBe('106 000');
  await user.fill({ 'Sale price': '121 000' });
  await user.see(
    "The installment price stays at 120 000 so'm, below this sale price. The owner can raise it in Stock"
  );
  await user.fill({ 'Sale price': '109 000' });
  await user.tap('Done');

  await user.tap('Add product');
  await user.tap('New product');
  await user.fill({ Name: 'Redmi 13' });
  camera.show(BOX_BARCODE, IMEIS[0]);
  await user.tap('Scan the barcode');
  await user.flip('Track by serial number');
  await user.choose('USD');
  await user.fill({ Quantity: '2', 'Cost price': '100', Markup: '10' });
  expect(await user.valueOf('Sale price')).toBe('110.00');
  await user.flip('Two IMEIs on each unit');
  camera.show(IMEIS[0], IMEIS[1], BOX_BARCODE);
  await user.tap('Scan with the camera');
  await user.see('1 of 2');
  await user
    .text(`${IMEIS[0]} ${IMEIS[1]}`)
    .or(user.text(`${IMEIS[1]} ${IMEIS[0]}`))
    .waitFor();
  await user.tap('Done');
  await user.enter('Serials', IMEIS[2]);
  await user.enter('Serials', IMEIS[3]);
  await user.tap('Done');
  await user.see('$265.00');
  await user.tap('Save receipt');
  await user.see("3 312 500 so'm was added to what the supplier is owed");
};

const sendToBranch = async (user, addLines) => {
  await user.goTo('Transfers');
  await user.pick('Warehouse', 'Main');
  await user.tap('New transfer');
  await user.pick('To', 'Branch');
  await addLines();
  await user.tap('Send');
  await user.see('Sent');
  await user.tapRow('To Branch');
};

const addQty = async (user, name, qty) => {
  await user.tap('Add product');
  await user.tapRow(name);
  await user.fill({ Quantity: qty });
  await user.tap('Done');
};

test("a storekeeper's day, and the owner's settling of it, leave the books clean", async () => {
  const shop = await startShop();
  const { page, camera } = await openApp(shop.server, { login: 'storekeeper' });
  const user = handsOn(page);

  await receiveInDollars(user, camera);
  const { items: units } = await shop.owner.get('/serials', { code: IMEIS[1] });
  expect(units.map(unit => unit.codes.sort())).toEqual([IMEIS.slice(0, 2)]);
  const { items: boxed } = await shop.owner.get('/products', { barcode: BOX_BARCODE });
  expect(boxed).toMatchObject([{ name: 'Redmi 13', salePrice: 11_000, priceCurrency: 'USD' }]);

  await sendToBranch(user, async () => {
    await addQty(user, 'Cable', '2.5');
    await user.tap('Add product');
    await user.tapRow('Phone');
    await user.tapRow('Serials: 0 of 3');
    await user.tapRow('S1');
    await user.tapRow('S2');
    await user.tap('Done: 2 chosen');
    await user.tap('Done');
  });
  await user.tap('Shortage');
  await user.enter('Barcode, serial or IMEI', 'S1');
  await user.seeRow('Phone: 1 of 2');
  await user.fill({ Cable: '2.5' });
  await user.fill({ 'Shortage note': 'Not in the box' });
  await user.tap('Accept');
  await user.see('S1 S2 — did not arrive');

  await sendToBranch(user, () => addQty(user, 'Kettle', '4'));
  await user.tap('Accept all');
  await user.confirm('Accept');
  await user.see('Accepted');

  await sendToBranch(user, () => addQty(user, 'Kettle', '7'));
  await user.tap('Cancel transfer');
  await user.confirm('Cancel transfer');
  await user.see('Cancelled');

  await user.goTo('Movements');
  await user.tap('Product');
  await user.tapRow('Kettle');
  await user.tap('Warehouse');
  await user.tapRow('Branch');
  await user.see('+4 pcs');
  await user.tap('Type');
  await user.tapRow('Receipt');
  await user.see('Nothing found');

  await user.goTo('Suppliers');
  await user.tapRow("Artel, 9 736 500 so'm");
  await user.see('$265.00');
  expect(await user.button('Pay supplier').count()).toBe(0);

  const income = { type: 'income', accountId: shop.cashUzs.id, category: 'Opening' };
  await shop.owner.post('/cash-ops', { ...income, amount: 5_000_000 });
  const owner = handsOn((await openApp(shop.server, { login: 'owner' })).page);
  await owner.goTo('Suppliers');
  await owner.tapRow('Artel');
  await owner.tap('Pay supplier');
  await owner.fill({ Amount: '736 500' });
  await owner.tap('Save payment');
  await owner.see("9 000 000 so'm");
  await owner.see("736 500 so'm");

  await owner.goTo('Stock');
  await owner.pick('Warehouse', 'Main');
  await owner.tapRow('Cable');
  await owner.tap('Adjust stock');
  await owner.fill({ 'Counted quantity': '7,2', Reason: 'Offcuts' });
  await owner.tap('Save');
  await owner.see('Saved');
  await owner.tap('Back');
  await owner.tapRow('Phone');
  await owner.tap('Adjust stock');
  await owner.tapRow('Units to write off');
  await owner.tapRow('S2');
  await owner.tap('Done: 1 chosen');
  await owner.enter('Units found', 'S8');
  await owner.enter('Units found', 'S9');
  await owner.fill({ Reason: 'Recount' });
  await owner.tap('Save');
  await owner.see('3 pcs');

  expect(await stockOf(shop)).toEqual({
    'Cable in Main': 7.2,
    'Cable in Branch': 2.5,
    'Kettle in Main': 11,
    'Kettle in Branch': 4,
    'Phone in Main': 3,
    'Phone in Branch': 1,
    'Redmi 13 in Main': 2,
  });
  expect(await shop.owner.get(`/products/${shop.kettle.id}`)).toMatchObject({ salePrice: 109_000 });
  await expect(shop.server.check()).resolves.toBeDefined();
});

test('the owner edits prices, deletes a product with no history and archives one with it', async () => {
  const shop = await startShop();
  await shop.owner.post('/products', { name: 'Typo', salePrice: 1000 });
  const user = handsOn((await openApp(shop.server, { login: 'owner' })).page);

  await user.goTo('Stock');
  await user.tapRow('Typo');
  await user.tap('Delete');
  await user.confirm('Delete');
  await user.see('Typo was deleted');

  await user.tapRow('Kettle');
  await user.tap('Edit');
  await user.choose('USD');
  await user.tap('Save');
  await user.button('$8.00').waitFor();
  await user.choose('UZS');
  await user.fill({ 'Minimum price': '95 000' });
  await user.tap('Save');
  await user.see("95 000 so'm");
  await user.tap('Delete');
  await user.confirm('Delete');
  await user.see('Kettle was archived');
  await user.row('Kettle').waitFor({ state: 'detached' });
  expect(await user.row('Kettle').count()).toBe(0);

  await user.search(shop.kettle.barcode);
  await user.tapRow('Kettle');
  await user.tap('Restore from the archive');
  await user.button('Edit').waitFor();
  expect((await shop.owner.get('/products')).items).toMatchObject([
    { name: 'Cable' },
    { name: 'Kettle', salePrice: 100_000, minPrice: 95_000, installmentPrice: 120_000 },
    { name: 'Phone' },
  ]);
});

test('the owner adds a product for a code that the till did not know, and is back at the till', async () => {
  const shop = await startShop();
  const { page } = await openApp(shop.server, { login: 'owner' });
  const user = handsOn(page);

  await user.goTo('Sale');
  await user.search(BOX_BARCODE);
  await page.keyboard.press('Enter');
  await user.tap('Add product');
  await user.fill({ Name: 'Iron', 'Sale price': '50 000', 'On the shelf, with this one': '3' });
  await user.tap('Save');

  await page.getByRole('tab', { name: 'Sale', exact: true, selected: true }).waitFor();
  await page.getByLabel('Quantity of Iron', { exact: true }).waitFor();
  expect((await shop.owner.get('/products', { barcode: BOX_BARCODE })).items).toMatchObject([
    { name: 'Iron', salePrice: 50_000, minPrice: 50_000, installmentPrice: 50_000 },
  ]);
});
