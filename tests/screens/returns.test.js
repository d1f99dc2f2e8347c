import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { helpersFor, line } from '../api/shopFixture.js';
import {
  launchApp,
  openSection,
  press,
  renderApp,
  startSampleShop,
  type,
} from '../support/renderApp.js';
import { KETTLE, balances, scan, submit, words } from './atTheCounter.js';

let shop;

const returns = async () => (await shop.owner.get('/returns')).items;
const shows = text => screen.findAllByText(words(text));

/** Opens from history the sale that `sell(make)` asks for, and taps its Return. */
const openReturn = async (sell, { login = 'owner', prepare } = {}) => {
  shop = await startSampleShop();
  const make = helpersFor(shop);
  const sale = await shop.owner.post('/sales', await sell(make));
  await prepare?.(make, sale);
  await renderApp(shop.standIn, login, 'SalesHistory');
  await press(/^Kettle.*№/);
  await press('Return or exchange');
  return sale;
};

const kettlesAndCable = make => make.sale({ lines: [line(shop.kettle, 2), line(shop.cable, 2.5)] });

const enterPin = async () => {
  for (const digit of '2468') await press(digit);
  await press('Allow');
};
const asCashier = {
  login: 'cashier',
  prepare: () => shop.owner.put('/employees/me/pin', { pin: '2468' }),
};

test('one item of a found sale comes back in four taps, and shows in history and on Home', async () => {
  await openReturn(kettlesAndCable);
  await press(/^Kettle/, 'checkbox');
  await press('Faulty', 'radio');
  await press('Take back');
  await shows('Hand back from Cash-UZS');
  expect(await returns()).toMatchObject([
    { total: 100_000, reason: 'Faulty', lines: [{ name: 'Kettle', qty: 1, restock: false }] },
  ]);
  await press('Done');
  await screen.findByLabelText(/^Kettle.*100.000.*Return$/);
  await screen.findByLabelText(/^Kettle.*Part returned$/);
  fireEvent.press(screen.getByTestId('tab-Home'));
  await screen.findByLabelText(words('Returned: 100 000'));
});

test('what is missing or too much is said, and what was typed stays', async () => {
  await openReturn(kettlesAndCable);
  await press('Take back');
  await shows('Tick what came back');
  await press(/^Cable/, 'checkbox');
  await submit('Quantity returned: Cable', '3');
  await press('Other', 'radio');
  await type('What is the reason?', 'Too thin');
  await press('Take back');
  await shows('At most 2.5 m can come back');
  await submit('Quantity returned: Cable', '0.5');
  await press('Card-UZS', 'radio');
  await press('Take back');
  await shows('Insufficient balance');
  await press('Cancel');
  expect(await returns()).toEqual([]);
  await press('Cash', 'radio');
  await press('Take back');
  await shows('Return saved');
  expect(await returns()).toMatchObject([{ total: 1500, reason: 'Too thin' }]);
});

test('a debt that was repaid meanwhile shows the new refund before anything is saved', async () => {
  const sale = await openReturn(async make => make.creditSale(await make.addCustomer(), 1));
  await shows('Off the debt');
  await press('Not wanted', 'radio');
  await shop.owner.post('/payments', helpersFor(shop).payment('debt', sale.customerId, 70_000));
  await press('Take back');
  await shows('What is owed on this sale has changed');
  await shows('70 000');
  await press('Take back');
  await shows('Return saved');
  expect(await returns()).toMatchObject([{ offDebt: 30_000, paidOut: { amount: 70_000 } }]);
});

test('Review hands back what an offline return left its buyer owed', async () => {
  shop = await startSampleShop();
  const make = helpersFor(shop, Date);
  const sale = await shop.owner.post('/sales', make.creditSale(await make.addCustomer(), 1));
  await shop.owner.post('/payments', make.payment('debt', sale.customerId, 70_000));
  await shop.owner.post('/returns', make.queued(make.returnOf(sale, { amount: 0 })));
  await renderApp(shop.standIn, 'owner', 'Reviews');
  await press(/^Return of sale/);
  await shows('the buyer has yet to get 70 000');
  await press(/^Hand back from/);
  await press(/^Cash-UZS/);
  await press(words('Hand back 70 000'));
  await shows('Nothing to review');
  expect(await balances(shop)).toMatchObject({ 'Cash-UZS': 0 });
});

test("a cashier's return waits for the owner's PIN", async () => {
  await openReturn(make => make.sale(), asCashier);
  await press('Not wanted', 'radio');
  await press('Take back');
  await enterPin();
  await shows('Return saved');
  expect(await returns()).toMatchObject([{ byName: 'Dilnoza', approvedByName: 'Aziz' }]);
});

test("a cashier's exchange outlives a restart, completes offline, and takes only the difference", async () => {
  await openReturn(make => make.sale(), asCashier);
  await press('Faulty', 'radio');
  await press('Exchange');
  await enterPin();
  await shows('Towards new goods: 100 000');
  await scan(KETTLE);
  await press('Remove Kettle');
  await scan('S1');
  shop.standIn.set({ offline: true });
  await launchApp(shop.standIn);
  await openSection('Sale');
  await press('Pay');
  await press(words('Cash: 2 400 000'));
  await shows('From the return');
  await shows('Difference in the exchange');
  // In large type, and as the receipt's cash.
  expect(screen.getAllByText(/^2\s400\s000\sso'm$/)).toHaveLength(2);
  shop.standIn.set({ offline: false });
  await waitFor(async () => expect(await returns()).toHaveLength(1));
  expect(await balances(shop)).toMatchObject({ 'Cash-UZS': 2_500_000 });
  expect((await shop.owner.get('/reviews')).items).toEqual([]);
});

test('an exchange for cheaper goods hands back the difference', async () => {
  await openReturn(make => make.sale({ lines: [line(shop.kettle, 1, 130_000)] }));
  await press('Not wanted', 'radio');
  await press('Exchange');
  await shows('Exchange of Kettle');
  await scan(KETTLE);
  await press('Pay');
  await shows('Hand back from Cash-UZS');
  expect(screen.queryByLabelText('Cash')).toBeNull();
  await press('Complete');
  await shows('Sale completed');
  expect(await returns()).toMatchObject([
    { exchange: { amount: 100_000 }, paidOut: { amount: 30_000 } },
  ]);
});
