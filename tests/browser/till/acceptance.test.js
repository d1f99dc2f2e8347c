import { startShop } from '../../support/browser/startShop.js';
import { figuresOf, KETTLE, openTill } from './atTheTill.js';

let shop;
let figures;

beforeEach(async () => {
  shop = await startShop();
  figures = figuresOf(shop);
});

test('acceptance 3: a barcode from the camera, then a cashier’s price under the minimum is blocked', async () => {
  const till = await openTill(shop, 'cashier');
  await till.button('Scan').click();
  till.camera.show(KETTLE);
  await till.showsTotal("100 000 so'm");

  await till.typePrice('Kettle', '85,000');
  await till.text('Below the minimum price').waitFor();
  expect(await till.field('Price').inputValue()).toMatch(/^85.000$/);
  till.camera.show();
  await till.button('Close').click();
  await till.showsTotal("100 000 so'm");
  expect(await figures.sales()).toEqual([]);
});

test('acceptance 4: two sold for cash in USD at 12,500, and still there after kill -9', async () => {
  const till = await openTill(shop, 'cashier');
  await till.pick('kett', /^Kettle/);
  await till.button('Increase: Quantity of Kettle').click();
  await till.radio('USD').click();
  await till.pay();
  const receipt = await till.complete({ way: 'Dollars' });
  expect(receipt).toContain("Total: $16.00\nTotal in so'm: 200 000 so'm\nRate: $1 = 12 500 so'm");
  expect(receipt).toContain('This is not a fiscal receipt.');

  await shop.server.restart();
  await till.page.reload();
  await till.open('SalesHistory');
  await till.row(/^Kettle, №\s1.*\$16\.00/).waitFor();
  expect(await figures.sales()).toMatchObject([{ rate: 12_500, total: 1600, currency: 'USD' }]);
  expect(await figures.stockOf(shop.kettle)).toBe(3);
  expect(await figures.balanceOf(shop.cashUsd)).toBe(1600);
});

test('acceptance 5: a sold serial says "already sold" and adds nothing', async () => {
  const till = await openTill(shop, 'cashier');
  await till.scan('S1');
  await till.pay();
  expect(await till.complete()).toContain('Serial: S1');

  await till.button('Scan').click();
  till.camera.show('S1');
  await till.text('S1 is already sold').waitFor();
  expect(await till.lines().count()).toBe(0);
});

test('acceptance 6: 1,200,000 with 200,000 down over 3 months is 333,000, 333,000 and 334,000', async () => {
  await shop.owner.patch(`/products/${shop.kettle.id}`, { installmentPrice: 1_200_000 });
  const till = await openTill(shop, 'cashier');
  await till.scan(KETTLE);
  await till.pay('installment');
  await till.createCustomer({ name: 'Olim', phone: '90 123 45 67', address: 'Chilonzor 9' });
  await till.tender('Cash', '200 000');
  await till.field('Months').fill('37');
  await till.button('Complete').click();
  await till.text('This number is too large').waitFor();
  await till.field('Months').fill('3');
  await till.text("334 000 so'm").waitFor();
  expect(await till.complete()).toMatch(
    /1\. .* 333 000 so'm\n2\. .* 333 000 so'm\n3\. .* 334 000 so'm/
  );

  const [{ contractId }] = await figures.sales();
  const { schedule } = await shop.owner.get(`/contracts/${contractId}`);
  expect(schedule.map(item => item.amount)).toEqual([333_000, 333_000, 334_000]);
  expect(await figures.balanceOf(shop.cashUzs)).toBe(200_000);
});

test('too little stock is told on the line, keeps the cart and sells nothing', async () => {
  const till = await openTill(shop, 'cashier', { camera: 'denied' });
  await till.pick('kettle', /^Kettle/);
  await till.field('Quantity of Kettle').fill('6');
  await till.field('Quantity of Kettle').press('Enter');
  await till.pay();
  await till.text('Kettle: Insufficient stock: 5 left').waitFor();
  expect(await till.field('Quantity of Kettle').inputValue()).toBe('6');
  expect(await till.button('Scan').count()).toBe(0);
  expect(await figures.sales()).toEqual([]);
});

test('an amount that cannot be read is never taken for the exact total', async () => {
  const till = await openTill(shop, 'cashier');
  await till.scan(KETTLE);
  await till.pay();
  await till.tender('Cash', '50,5');
  await till.payBy('Cash').click();
  await till.text('Whole numbers only').waitFor();
  expect(await figures.sales()).toEqual([]);
  await till.tender('Cash', '150.000');
  expect(await till.complete()).toContain("Change: 50 000 so'm");
});
