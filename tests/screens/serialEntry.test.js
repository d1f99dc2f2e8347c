import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, startSampleShop, type } from '../support/renderApp.js';
import {
  enterCode,
  finishReceipt,
  openLine,
  scanInOneBatch,
  startReceipt,
} from '../support/stockForms.js';

const IMEIS = ['356938035643809', '356938035643817'];
const PHONE_LINE = { Quantity: '1', 'Cost price': '2 000 000', Markup: '25' };

const openPhoneLine = async fields => {
  const shop = await startSampleShop();
  await startReceipt(shop);
  await openLine('Phone', { ...PHONE_LINE, ...fields });
  return shop;
};
const savedUnits = async shop => (await finishReceipt(shop)).lines.at(-1).serials;

test('a second IMEI that is typed with no Enter is saved', async () => {
  const shop = await openPhoneLine();
  await press('Two IMEIs on each unit', 'switch');
  await enterCode('Serials', IMEIS[0]);
  await type('Serials', IMEIS[1]);
  expect(await savedUnits(shop)).toEqual([IMEIS]);
});

test('in an adjustment a typed code counts too, and one that is refused stops the save', async () => {
  const { standIn, owner } = await startSampleShop();
  await renderApp(standIn, 'owner', 'Stock');
  await press(/^Phone/);
  await press('Adjust stock');
  await enterCode('Units found', 'S8');
  await type('Units found', 'S1');
  await type('Reason', 'Recount');
  await press('Save');
  await screen.findByText('S1 has been received before');

  await type('Units found', 'S9');
  await press('Save');
  await screen.findByText('Saved');
  const codes = (await owner.get('/serials')).items.map(({ code }) => code);
  expect(codes.sort()).toEqual(['S1', 'S2', 'S3', 'S8', 'S9']);
});

test('an adjustment is refused if the units changed before the phone heard of it', async () => {
  const { standIn, owner } = await startSampleShop();
  await renderApp(standIn, 'owner', 'Stock');
  await press(/^Phone/);
  await press('Adjust stock');
  await press(/^Warehouse: /);
  await press('Main');
  await enterCode('Units found', 'S8');
  await type('Reason', 'Recount');
  const [{ id, productId, warehouseId }] = (await owner.get('/serials')).items;
  const swap = { productId, warehouseId, qty: 3, serialIds: [id], serials: ['S9'] };
  await owner.post('/stock-adjustments', { ...swap, reason: 'Swapped' });
  await press('Save');
  await screen.findByText(/The units in this warehouse have changed/);
});

test('codes that a scanner hands over in one batch are saved whole and apart', async () => {
  const shop = await openPhoneLine({ Quantity: '2' });
  await scanInOneBatch('Serials', ...IMEIS);
  expect(await savedUnits(shop)).toEqual(IMEIS.map(imei => [imei]));
});

test('a code that begins with the one before it is taken whole, and a refusal stays in sight', async () => {
  const shop = await openPhoneLine({ Quantity: '2' });
  for (const code of ['S1', 'A7', 'A7-B']) await enterCode('Serials', code);
  expect(screen.getByText('S1 has been received before')).toBeOnTheScreen();
  expect(await savedUnits(shop)).toEqual([['A7'], ['A7-B']]);
});

test('an IMEI of the wrong length or check digit is questioned, and can be kept', async () => {
  const shop = await openPhoneLine();
  await enterCode('Serials', '35693803564380');
  await screen.findByText('35693803564380: an IMEI has 15 digits, and this has 14');
  await press('Done');
  await press('Correct it');
  await press('Remove 35693803564380');

  await type('Serials', '356938035643808');
  await press('Done');
  await screen.findByText('356938035643808: if this is an IMEI, one of its digits is wrong');
  await press('Yes, keep it');
  await press('Save receipt');
  await screen.findByText('Goods received');
  expect((await shop.owner.get('/serials', { code: '356938035643808' })).items).toHaveLength(1);
});

test('an IMEI that another line has is refused as it is entered', async () => {
  const shop = await startSampleShop();
  await shop.owner.post('/products', { name: 'Tablet', serialTracked: true, salePrice: 1000 });
  await startReceipt(shop);
  await openLine('Phone', { ...PHONE_LINE, Serials: IMEIS[0] });
  await press('Done');
  await openLine('Tablet', PHONE_LINE);
  await enterCode('Serials', IMEIS[0]);
  expect(screen.getByText(`${IMEIS[0]} is already entered for Phone`)).toBeOnTheScreen();
  expect(screen.getByText('0 of 1')).toBeOnTheScreen();
});

test('at the till, a batch of keys never picks the last unit in place of the one that was scanned', async () => {
  const { standIn, owner, phone, warehouse, serials } = await startSampleShop();
  const serialIds = [serials.S2.id, serials.S3.id];
  const count = { productId: phone.id, warehouseId: warehouse.id, qty: 1, serialIds };
  await owner.post('/stock-adjustments', { ...count, reason: 'Lost' });
  await renderApp(standIn, 'cashier', 'Sale');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'Phone');
  await press(/^Phone/);
  await scanInOneBatch('Serial or IMEI', 'X999');
  expect(await screen.findByText(/X999/)).toBeOnTheScreen();
});
