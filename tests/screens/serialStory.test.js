import { screen } from '@testing-library/react-native';

import { openSection, press, renderApp, startSampleShop, type } from '../support/renderApp.js';
import { enterCode, openLine, startReceipt } from '../support/stockForms.js';
import { addOlim, nextSale, openTill, scan, words } from './atTheCounter.js';

const IMEI = '356938035643809';

const sellOnCredit = async shop => {
  const { owner, warehouse, phone, serials } = shop;
  await owner.patch(`/serials/${serials.S1.id}`, { codes: ['S1', IMEI] });
  return owner.post('/sales', {
    warehouseId: warehouse.id,
    currency: 'UZS',
    rate: 12_500,
    payType: 'credit',
    customerId: (await addOlim(shop)).id,
    lines: [{ productId: phone.id, serialId: serials.S1.id, qty: 1, price: 2_500_000 }],
  });
};

test('a sold IMEI at the till tells who has it and what they owe, and leads to its return', async () => {
  await openTill(sellOnCredit);
  await scan(IMEI);
  await press('Story');
  await screen.findByText(words("Olim still owes 2 500 000 so'm"));
  await screen.findByText('Received');
  expect(screen.queryByText(/Artel/)).toBeNull();
  await press('Take a return');
  expect(await screen.findByText('Off the debt')).toBeTruthy();
});

test('with no server, a scan in history shows a sale that is still waiting', async () => {
  const { standIn } = await openTill();
  standIn.set({ offline: true });
  await scan('S2');
  await press('Pay');
  await press(/^Cash: /);
  await nextSale();
  await openSection('SalesHistory');
  await scan('S2');
  await screen.findByText(/^With no server, this shows only/);
  expect(screen.getByRole('button', { name: /^Sold, / })).toBeTruthy();
});

test('a unit that was written off is still found in history', async () => {
  const shop = await startSampleShop();
  const { id: saleId } = await sellOnCredit(shop);
  const lines = [{ line: 0, qty: 1, restock: false }];
  await shop.owner.post('/returns', { saleId, lines, reason: 'Dead screen' });
  await renderApp(shop.standIn, 'owner', 'SalesHistory');
  await type('Product, customer, IMEI or №', IMEI);
  await press(/see its story$/);
  expect(await screen.findByText(words('Returned as faulty, № 1'))).toBeTruthy();
  expect(screen.queryByText('Take a return')).toBeNull();
});

test('a receipt buys a sold phone back, once for both its codes, after asking', async () => {
  const shop = await startSampleShop();
  await sellOnCredit(shop);
  await startReceipt(shop);
  await openLine('Phone', { Quantity: '1', 'Cost price': '2 000 000', Markup: '25' });
  await enterCode('Serials', IMEI);
  await enterCode('Serials', 'S1');
  await screen.findByText('S1 is on this list already');
  await press('Done');
  await press('Buy back');
  await press('Save receipt');
  await screen.findByText('Goods received');
  expect((await shop.owner.get('/serials', { code: 'S1' })).items[0].status).toBe('in_stock');
});
