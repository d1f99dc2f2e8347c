import { screen } from '@testing-library/react-native';

import { oversellKettles, sellSerialTwice } from '../support/offlineWork.js';
import { press, renderApp, startSampleShop, type } from '../support/renderApp.js';

let shop;
beforeEach(async () => {
  shop = await startSampleShop();
});

const shelfOf = product => ({ productId: product.id, warehouseId: shop.warehouse.id });
const count = (product, qty, fields) =>
  shop.owner.post('/stock-adjustments', { ...shelfOf(product), qty, reason: 'Count', ...fields });
const kettles = async () => (await shop.owner.get('/stock', shelfOf(shop.kettle))).items[0].qty;

const openReview = async reason => {
  await renderApp(shop.standIn, 'owner', 'Reviews');
  await press(reason);
};

test('confirming a short sale shows the stock that will stand, and takes a count', async () => {
  await oversellKettles(shop);
  await openReview(/Insufficient stock/);
  expect(screen.getByText(/the stock will be 0/)).toBeOnTheScreen();
  await type(/^On the shelf now: Kettle/, '4');
  await press('Confirm');
  await screen.findByText('Nothing to review');
  expect(await kettles()).toBe(4);
});

test('the unit that really left may be one that a count wrote off', async () => {
  const sale = await sellSerialTwice(shop);
  await count(shop.phone, 1, { serialIds: [shop.serials.S2.id] });
  await openReview(/serial is not available/);
  await press('Real serial: Phone: Choose');
  await press('S2 (written off)');
  await press('Confirm');
  await screen.findByText('Sale confirmed');
  expect((await shop.owner.get(`/sales/${sale.id}`)).lines).toMatchObject([{ serialCode: 'S2' }]);
});

test('rejecting a short sale says how much really comes back', async () => {
  await oversellKettles(shop);
  await openReview(/Insufficient stock/);
  await press('Reject');
  expect(await screen.findByText(/^Back in stock: Kettle/)).toBeOnTheScreen();
  expect(screen.getByText(/^5\spcs$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Counted since/)).toBeNull();
});

test.each([
  ['Yes, add them to the stock', 5],
  ['No, the count stays as it is', 3],
])('a void with a count between must be told which it is: %s', async (answer, left) => {
  await oversellKettles(shop, { qty: 2 });
  await count(shop.kettle, 3);
  await renderApp(shop.standIn, 'owner', 'SalesHistory');
  await press(/№\s1/);
  await press('Void');
  await type('Reason', 'A slip');
  await press('Void the sale');
  expect(screen.getByText('Required')).toBeOnTheScreen();
  await press(answer, 'radio');
  await press('Void the sale');
  await screen.findByText('Sale voided');
  expect(await kettles()).toBe(left);
});

test('so must the cancelling of a transfer', async () => {
  const lines = [{ productId: shop.kettle.id, qty: 2 }];
  await shop.owner.post('/transfers', { fromWh: shop.warehouse.id, toWh: shop.branch.id, lines });
  await count(shop.kettle, 5);
  await renderApp(shop.standIn, 'owner', 'Transfers');
  await press(/^From Main/);
  await press('Cancel transfer');
  await press('No, the count stays as it is', 'radio');
  await press('Cancel transfer');
  await screen.findAllByText('Cancelled');
  expect(await kettles()).toBe(5);
});
