import { act, fireEvent, screen } from '@testing-library/react-native';

import { findControl, launchApp, openSection, press, type } from '../support/renderApp.js';
import {
  addGoods,
  balances,
  chooseCustomer,
  KETTLE,
  nextSale,
  openTill,
  quantityOf,
  scan,
  SEARCH,
  showsTotal,
  submit,
  words,
} from './atTheCounter.js';

const UNKNOWN = '4780000555552';
const MISS = `No product has the code ${UNKNOWN}`;

const giveDiscount = async percent => {
  await press('Discount');
  await press(`${percent}%`, 'radio');
  await press('Apply');
};

test('in dollars it is the line’s total that converts', async () => {
  const shop = await openTill(async prepared => {
    await prepared.owner.put('/company/rate', { usdRate: 12_650 });
    await addGoods(prepared, { name: 'Screw', barcode: 'SCREW', salePrice: 150 });
  });
  await scan('SCREW');
  await submit('Quantity of Screw', '1000');
  await press('USD', 'radio');
  await showsTotal('$11.86');
  await press('Pay');
  await press(words("Cash: 150 029 so'm"));
  expect(await screen.findByText(words('1 000 pcs × ≈$0.01'))).toBeTruthy();
  expect(await balances(shop)).toMatchObject({ 'Cash-UZS': 150_029 });
});

test('an emptied cart is a new cart, and Undo brings the old one back whole', async () => {
  const shop = await openTill(({ owner }) => owner.post('/customers', { name: 'Olim' }));
  await chooseCustomer('Olim');
  await scan(KETTLE);
  await giveDiscount(5);
  await press('Pay');
  await type('Cash', '500000');
  await press('Back');
  await press('Remove Kettle');
  await press('Undo');
  await showsTotal("95 000 so'm");
  expect(screen.getByRole('button', { name: 'Customer: Olim' })).toBeTruthy();

  await press('Remove Kettle');
  await scan('S1');
  await press('Pay');
  await press(/^Cash: /);
  await nextSale();
  expect((await shop.owner.get('/sales')).items).toMatchObject([
    { total: 2_500_000, customerId: null, credit: 0, change: null },
  ]);
});

test('a typed price stands, whatever percent is applied afterwards', async () => {
  await openTill();
  await scan(KETTLE);
  await giveDiscount(3);
  await press(/^Price of Kettle/);
  await type('Price', '95000');
  await press('Save');
  for (const percent of [3, 5]) {
    await giveDiscount(percent);
    await showsTotal("95 000 so'm");
  }
});

test('a double tap on a bin removes one line', async () => {
  await openTill();
  await scan(KETTLE);
  await scan('S1');
  await press('Remove Phone S1');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Remove Kettle' })));
  expect(quantityOf('Kettle')).toBe('1');
  await press('Undo');
  await showsTotal("2 600 000 so'm");
});

test('Pay waits for a quantity that cannot be, and takes one that is still being typed', async () => {
  await openTill();
  await scan(KETTLE);
  await type('Quantity of Kettle', '2.5');
  await press('Pay');
  await press('Pay');
  expect(screen.queryByText('Handed over')).toBeNull();
  expect(screen.getByText('Whole numbers only')).toBeTruthy();
  expect(quantityOf('Kettle')).toBe('2.5');
  await type('Quantity of Kettle', '2');
  await press('Pay');
  await findControl(words("Cash: 200 000 so'm"));
});

describe('a scan that missed', () => {
  test('stays through other scans, a restart and payment, which asks about it', async () => {
    const shop = await openTill();
    await scan(UNKNOWN);
    await scan(KETTLE);
    await launchApp(shop.standIn);
    await openSection('Sale');
    expect(await screen.findByText(MISS)).toBeTruthy();
    await press('Pay');
    await press(/^Cash: /);
    expect(screen.getByText('Something scanned is not in the cart')).toBeTruthy();
    await press('Back');
    await press(`Dismiss: ${MISS}`);
    await press(/^Cash: /);
    await nextSale();
    expect(screen.queryByText(MISS)).toBeNull();
  });

  test('goes with its parked cart, and ends when its goods are added', async () => {
    await openTill();
    await scan(KETTLE);
    await scan('4780000999998');
    await press('Close');
    expect(screen.getByText('Now scan the serial of Phone')).toBeTruthy();
    await press('Park');
    expect(screen.queryByText('Now scan the serial of Phone')).toBeNull();
    await press('Parked carts: 1');
    await press(/^Kettle/);
    expect(screen.getByText('Now scan the serial of Phone')).toBeTruthy();
    await scan('S1');
    expect(screen.queryByText('Now scan the serial of Phone')).toBeNull();
  });

  test('leaves the search field, or at least spoils no later scan', async () => {
    await openTill(shop => addGoods(shop, { name: 'Bulb 6500', salePrice: 9000 }));
    await submit(SEARCH, '123');
    expect(screen.getByLabelText(SEARCH).props.value).toBe('');
    expect(screen.getByText('No product has the code 123')).toBeTruthy();

    await submit(SEARCH, '6500');
    await submit(SEARCH, `6500${KETTLE}`);
    expect(screen.getByText('No product has the code 6500')).toBeTruthy();
    await submit(SEARCH, `bul${KETTLE}`);
    expect(quantityOf('Kettle')).toBe('2');
  });
});

test('a double tap closes one missed scan, and removes no line', async () => {
  await openTill();
  for (const code of [KETTLE, '111222', UNKNOWN]) await scan(code);
  await press(`Dismiss: ${MISS}`);
  fireEvent.press(screen.getByRole('button', { name: /^Dismiss/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Remove Kettle' }));
  expect(screen.getByText('No product has the code 111222')).toBeTruthy();
  expect(quantityOf('Kettle')).toBe('1');
});

test.each(['Discount', 'Customer'])('a scan counts while the %s sheet is open', async sheet => {
  await openTill();
  await scan(KETTLE);
  await press(sheet);
  await scan(KETTLE);
  await press('Close');
  expect(quantityOf('Kettle')).toBe('2');
});
