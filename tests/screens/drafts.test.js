import { screen } from '@testing-library/react-native';

import { adapters } from '../../src/device/adapters.js';
import {
  openSection,
  press,
  renderApp,
  signIn,
  startSampleShop,
  type,
  waitUntilGone,
} from '../support/renderApp.js';
import {
  enterCode,
  finishReceipt,
  loseNextAnswer,
  NO_CONNECTION,
  openLine,
  reconnect,
  relaunchInto,
  startReceipt,
} from '../support/stockForms.js';
import storedDrafts from './storedDrafts.json';

const KETTLES = { Quantity: '4', 'Cost price': '80 000', Markup: '25' };
const KEPT = /^Draft from \d/;

const storage = () => adapters.openStorage('drafts');
const keyOf = ({ employee }, name) => `${employee.companyId}/${employee.id}/${name}`;
const newReceipts = async ({ owner }) =>
  (await owner.get('/batches')).items
    .slice(0, -1)
    .map(({ lines }) => lines.map(line => `${line.qty} ${line.productName}`));

const startKettles = async () => {
  const shop = await startSampleShop();
  await startReceipt(shop);
  await openLine('Kettle', KETTLES);
  await press('Done');
  return shop;
};

const saveUnanswered = async ({ standIn }, button = 'Save receipt') => {
  loseNextAnswer(standIn);
  await press(button);
  await screen.findByText(NO_CONNECTION);
};

test('a receipt outlives a kill with its half-entered line, and is gone once it is saved', async () => {
  const shop = await startKettles();
  await openLine('Phone', { Quantity: '2', 'Cost price': '2 000 000', Markup: '25' });
  await enterCode('Serials', 'S4');
  await type('Serials', 'S5');

  await relaunchInto(shop.standIn, 'GoodsReceipt');
  expect((await finishReceipt(shop)).lines).toMatchObject([
    { productName: 'Kettle', qty: 4 },
    { productName: 'Phone', serials: [['S4'], ['S5']] },
  ]);
  expect(await storage().getAllKeys()).toEqual([]);
});

test("a draft is its maker's alone, says that it was kept, and can be discarded", async () => {
  const shop = await startKettles();
  const takeOver = async login => {
    await press('Home');
    await press('Sign out');
    await signIn(login);
    await openSection('GoodsReceipt');
    await screen.findByText('Add product');
  };
  await takeOver('owner');
  expect(screen.queryByText('Kettle')).toBeNull();
  await press('Back');
  await takeOver('storekeeper');
  await screen.findByText(KEPT);

  await press('Discard');
  await screen.findByText('Discard this draft?');
  await press('Discard');
  await waitUntilGone('Kettle');
  expect(await storage().getAllKeys()).toEqual([]);
  expect(await newReceipts(shop)).toEqual([]);
});

test('a transfer outlives a kill, and is sent once although its answer was lost', async () => {
  const shop = await startSampleShop();
  const reopen = async () => {
    await relaunchInto(shop.standIn, 'Transfers');
    await press('New transfer');
  };
  await renderApp(shop.standIn, 'storekeeper', 'Transfers');
  await press('Warehouse: Branch');
  await press('Main');
  await press('New transfer');
  await press('To: Choose');
  await press('Branch');
  await openLine('Kettle', { Quantity: '2' });

  await reopen();
  await press('Done');
  await saveUnanswered(shop, 'Send');
  await reopen();
  await screen.findByText(KEPT);
  await reconnect(shop.standIn);
  await screen.findByText(/^Its answer was lost, but it reached the server/);
  expect((await shop.owner.get('/transfers')).items).toMatchObject([{ lines: [{ qty: 2 }] }]);
});

test('a receipt that is changed after a lost answer shows what was saved, and keeps the new goods', async () => {
  const shop = await startKettles();
  await saveUnanswered(shop);
  await openLine('Cable', { Quantity: '3', 'Cost price': '2 400', Markup: '25' });
  await press('Done');
  await press('Discard the draft');
  await screen.findByText(/so it may be saved already/);
  await press('Cancel');

  await reconnect(shop.standIn);
  await screen.findByText(/Changes made after that are not in it. The goods that you added wait/);
  expect(screen.getByText('4 pcs')).toBeOnTheScreen();
  await press('New receipt');
  await press('Save receipt');
  await screen.findByText('Goods received');
  expect(await newReceipts(shop)).toEqual([['3 Cable'], ['4 Kettle']]);
});

test('saving a changed receipt again finds the first, when no pull has', async () => {
  const shop = await startKettles();
  await saveUnanswered(shop);
  await press(/^Kettle/);
  await type('Quantity', '5');
  await press('Done');
  shop.standIn.set({ loseAnswers: false, offline: ({ path }) => path === '/changes' });
  await press('Save receipt');
  await screen.findByText(/Changes made after that are not in it.$/);
  expect(await newReceipts(shop)).toEqual([['4 Kettle']]);
});

test('drafts in format 1 open whole', async () => {
  const shop = await startSampleShop();
  const records = { ...shop, ...shop.serials };
  const text = JSON.stringify(storedDrafts).replace(/<(\w+)>/g, (_, name) => records[name].id);
  for (const [name, draft] of Object.entries(JSON.parse(text))) {
    await storage().setItem(keyOf(shop.owner, name), JSON.stringify(draft));
  }

  await renderApp(shop.standIn, 'owner', 'GoodsReceipt');
  expect((await finishReceipt(shop)).lines).toMatchObject([
    { productName: 'Kettle', qty: 4, cost: 80_000, salePrice: 100_000 },
    { productName: 'Redmi 13', serials: [['356938035643809', '356938035643817']] },
  ]);
  expect((await shop.owner.get('/products', { barcode: '4780000555552' })).items).toMatchObject([
    { salePrice: 1_100_000, minPrice: 1_050_000, installmentPrice: 1_100_000 },
  ]);

  await relaunchInto(shop.standIn, 'Transfers');
  await press('New transfer');
  await screen.findByText('Draft from 06.01.2027 14:30');
  await press('Send');
  await screen.findByText('The transfer is on its way');
  expect((await shop.owner.get('/transfers')).items).toMatchObject([
    { toName: 'Branch', note: 'By taxi', lines: [{ serialCodes: ['S1'] }] },
  ]);

  await relaunchInto(shop.standIn, 'Stock');
  await press(/^Cable/);
  await press('Adjust stock');
  await screen.findByText(/^The balance went from 12 m to 10 m after this was counted/);
  await press('Save');
  await screen.findByText('Saved');
  const [movement] = (await shop.owner.get('/movements', { productId: shop.cable.id })).items;
  expect(movement).toMatchObject({ qtyDelta: -2.5, note: 'Offcuts' });
});

test('a draft in a newer format is left untouched, and the form works and says so', async () => {
  const shop = await startSampleShop();
  const key = keyOf(shop.storekeeper, 'receipt');
  await storage().setItem(key, '{"format":2}');
  await startReceipt(shop);
  await screen.findByText(/^This phone cannot keep a draft/);
  await openLine('Kettle', KETTLES);
  await finishReceipt(shop);
  expect(await storage().getItem(key)).toBe('{"format":2}');
});
