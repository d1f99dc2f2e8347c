import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PASSWORD } from '../support/apiClient.js';
import { setConnected } from '../support/native/phone.js';
import { launchApp, openSection, press, type } from '../support/renderApp.js';
import {
  addGoods,
  addOlim,
  balances,
  chooseCustomer,
  KETTLE,
  nextSale,
  openTill,
  sales,
  scan,
  showsTotal,
  submit,
  typedIn,
  words,
} from './atTheCounter.js';

const fillDrawer = ({ owner, cashUzs }, amount) =>
  owner.post('/cash-ops', { type: 'income', accountId: cashUzs.id, amount, category: 'Float' });

test('cash and card are two taps each, and a card sale leaves nothing for the next buyer', async () => {
  const shop = await openTill();
  await scan(KETTLE);
  await press('Pay');
  await press(words("Card-UZS: 100 000 so'm"));
  await nextSale();
  await scan(KETTLE);
  await press('Pay');
  await press(words('200 000'));
  expect(screen.getByText('Change from Cash-UZS')).toBeTruthy();
  await press('Complete');
  await nextSale();
  await scan(KETTLE);
  await press('Pay');
  await press(words("Cash: 100 000 so'm"));
  await nextSale();
  expect(await balances(shop)).toMatchObject({ 'Card-UZS': 100_000, 'Cash-UZS': 200_000 });
});

test('change for a card and dollars leaves the drawer, even one newer than the card, and says so', async () => {
  const shop = await openTill(async prepared => {
    const { owner, cashUzs } = prepared;
    await owner.put('/company/rate', { usdRate: 12_650 });
    await owner.delete(`/accounts/${cashUzs.id}`);
    const drawer = await owner.post('/accounts', { name: 'Drawer', currency: 'UZS' });
    await fillDrawer({ owner, cashUzs: drawer }, 500_000);
    await addGoods(prepared, { name: 'TV', barcode: 'TV1', salePrice: 1_322_575 });
  });
  await scan('TV1');
  await press('Pay');
  await press('+ Card-UZS');
  await type('Card-UZS', '300000');
  await press('+ Dollars');
  await press('$100.00');
  expect(screen.getByText('Change from Drawer')).toBeTruthy();
  await press('Complete');
  await screen.findByText('Sale completed');
  expect(screen.getByText('Change from Drawer')).toBeTruthy();
  expect(screen.getAllByText(words("242 425 so'm"))).toHaveLength(2);
  expect(await balances(shop)).toEqual({
    'Card-UZS': 300_000,
    Drawer: 257_575,
    'Cash-USD': 10_000,
  });
});

test('a new cashier of a second branch is offered that branch’s drawer, and no other', async () => {
  const shop = await openTill(async ({ owner, warehouse, branch, cashUzs, kettle }) => {
    await owner.patch(`/accounts/${cashUzs.id}`, { warehouseId: warehouse.id });
    await owner.post('/accounts', { name: 'Safe', currency: 'UZS', kind: 'safe' });
    await owner.post('/accounts', { name: 'Branch till', currency: 'UZS', warehouseId: branch.id });
    const at = { warehouseId: branch.id };
    await owner.post('/stock-adjustments', {
      ...at,
      productId: kettle.id,
      qty: 3,
      reason: 'Count',
    });
    const cashier = { name: 'Nodira', role: 'cashier', login: 'nodira', password: PASSWORD };
    await owner.post('/employees', { ...cashier, ...at });
  }, 'nodira');
  await scan(KETTLE);
  await press('Pay');
  expect(screen.queryByText(/Safe|Cash-UZS/)).toBeNull();
  await press(/^Cash: /);
  await nextSale();
  expect(await balances(shop)).toMatchObject({ 'Branch till': 100_000, 'Cash-UZS': 0 });
});

test('among several drawers the phone asks once, and can be told otherwise', async () => {
  const shop = await openTill(({ owner }) =>
    owner.post('/accounts', { name: 'Till 2', currency: 'UZS' })
  );
  await scan(KETTLE);
  await press('Pay');
  expect(await screen.findByText("Which drawer takes this phone's cash?")).toBeTruthy();
  await press('Cash-UZS');
  await type('Cash', '200000');
  await press('Another drawer');
  await press('Till 2');
  expect(typedIn('Cash')).toBe('200 000');

  await launchApp(shop.standIn);
  await openSection('Sale');
  await press('Pay');
  await press('Complete');
  await nextSale();
  expect(await balances(shop)).toMatchObject({ 'Till 2': 100_000, 'Cash-UZS': 0 });
});

test('a tender goes, in sight, when the total changes, and a short one is a debt only on a yes', async () => {
  const shop = await openTill(async prepared => {
    await addOlim(prepared);
    await addGoods(prepared, { name: 'TV', barcode: 'TV1', salePrice: 1_000_000 });
  });
  await chooseCustomer('Olim');
  await scan(KETTLE);
  await press('Pay');
  await type('Cash', '200000');
  await press('Back');
  await scan('TV1');
  await press('Pay');
  expect(screen.getByText('The total changed. Enter what was paid again')).toBeTruthy();
  expect(typedIn('Cash')).toBe('');

  await type('Cash', '200000');
  expect(screen.queryByRole('button', { name: /^(Complete|Cash: )/ })).toBeNull();
  await press(words("On credit: 900 000 so'm"));
  expect(screen.getByText(words("Put 900 000 so'm on credit?"))).toBeTruthy();
  await press('Back');
  expect(await sales(shop)).toEqual([]);
  await press(/^On credit/);
  await press('Put on credit');
  await nextSale();
  expect(await sales(shop)).toMatchObject([{ payType: 'credit', credit: 900_000 }]);
});

test('a part payment and a down payment take dollars as they were typed', async () => {
  const shop = await openTill(addOlim);
  await chooseCustomer('Olim');
  await scan('S1');
  await press('Pay');
  await press('Credit', 'radio');
  await press('+ Dollars');
  await type('Dollars', '50');
  await press('Complete');
  await nextSale();

  await chooseCustomer('Olim');
  await scan('S2');
  await press('Pay');
  await press('Installment', 'radio');
  await type('Cash', '50000');
  await press('+ Dollars');
  await type('Dollars', '100');
  await press('Complete');
  await nextSale();
  expect(await sales(shop)).toMatchObject([
    { contract: { downPayment: 1_300_000 } },
    { credit: 1_875_000 },
  ]);
  expect(await balances(shop)).toMatchObject({ 'Cash-USD': 15_000, 'Cash-UZS': 50_000 });
});

test('an absurd tender, and change that the drawer does not hold, ask first', async () => {
  const shop = await openTill();
  await scan(KETTLE);
  await press('USD', 'radio');
  await press('Pay');
  await press('+ Dollars');
  await type('Dollars', '100000');
  await press('Complete');
  expect(screen.getByText(words('Did the buyer really give $100 000.00?'))).toBeTruthy();
  await press('Back');

  await type('Dollars', '10');
  await press('Complete');
  expect(screen.getByText(words("Cash-UZS holds only 0 so'm"))).toBeTruthy();
  await press('Back');
  expect(await sales(shop)).toEqual([]);
  await press('In dollars');
  await press('Complete');
  await nextSale();
  expect(await balances(shop)).toMatchObject({ 'Cash-USD': 800, 'Cash-UZS': 0 });
});

test('an amount that cannot be read stops every way of completing', async () => {
  const shop = await openTill();
  await scan(KETTLE);
  await press('Pay');
  await type('Cash', '50,5');
  await press(/^Card-UZS: /);
  expect(screen.getAllByText('Whole numbers only')).not.toEqual([]);
  expect(await sales(shop)).toEqual([]);
});

test('a scan on the payment page goes to the cart, from a tender’s field too', async () => {
  await openTill();
  await scan(KETTLE);
  await press('Pay');
  await scan('4780000555552');
  expect(await screen.findByText('No product has the code 4780000555552')).toBeTruthy();
  await press('Pay');
  await submit('Cash', `200000${KETTLE}`);
  await showsTotal("200 000 so'm");
  expect(await screen.findByLabelText('Quantity of Kettle')).toBeTruthy();
});

describe('an installment', () => {
  const openTerms = async (login, code = KETTLE) => {
    const shop = await openTill(async prepared => {
      await addOlim(prepared);
      await addGoods(prepared, { name: 'Cup', barcode: 'CUP', salePrice: 16_000 });
    }, login);
    await chooseCustomer('Olim');
    await scan(code);
    await press('Pay');
    await press('Installment', 'radio');
    return shop;
  };
  const startOn = async date => {
    await press(/^Start date/);
    const timestamp = Date.parse(`${date}T12:00`);
    fireEvent(screen.getByTestId('calendar'), 'change', { nativeEvent: { timestamp } });
    await press('Choose');
    await press('Complete');
  };

  test('asks about a start in the past, and leaves one far ahead to the owner', async () => {
    const shop = await openTerms('cashier');
    await startOn('2072-01-01');
    expect(screen.getByText(/^Only the owner can start a contract/)).toBeTruthy();
    await startOn('2020-01-10');
    expect(screen.getByText(/first payment is due on 10.02.2020/)).toBeTruthy();
    expect(await sales(shop)).toEqual([]);
    await press('Keep the date');
    await nextSale();
    expect(await sales(shop)).toMatchObject([{ contract: { startDate: '2020-01-10' } }]);
  });

  test('asks the owner too about a start far ahead', async () => {
    await openTerms('owner');
    await startOn('2072-01-01');
    expect(screen.getByText('Start the contract so far ahead?')).toBeTruthy();
  });

  test('says below what its schedule says', async () => {
    await openTerms('cashier', 'CUP');
    await type('Months', '18');
    expect(screen.queryByText(/^Each of/)).toBeNull();
    expect(screen.getByText(/^One payment, on/)).toBeTruthy();
    await type('Months', '3');
    expect(screen.getByText(words("The last month: 6 000 so'm"))).toBeTruthy();
  });
});

test('offline, a customer is given the address that an installment needs', async () => {
  const shop = await openTill(({ owner }) =>
    owner.post('/customers', { name: 'Olim', phone: '901234567' })
  );
  await chooseCustomer('Olim');
  await scan(KETTLE);
  shop.standIn.set({ offline: true });
  await setConnected(false);
  await press('Pay');
  await press('Installment', 'radio');
  await press('Complete');
  await type('Address', 'Sergeli 2');
  await press('Save');
  await press('Complete');
  await nextSale();

  shop.standIn.set({ offline: false });
  await setConnected(true);
  await waitFor(async () => expect(await sales(shop)).toMatchObject([{ flags: [] }]));
  expect((await shop.owner.get('/contracts')).items).toMatchObject([
    { customer: { phone: '+998901234567', address: 'Sergeli 2' } },
  ]);
});
