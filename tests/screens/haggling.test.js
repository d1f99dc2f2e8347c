import { fireEvent, screen } from '@testing-library/react-native';

import { press, type } from '../support/renderApp.js';
import {
  balances,
  KETTLE,
  openTill,
  quantityOf,
  sales,
  scan,
  showsTotal,
  words,
} from './atTheCounter.js';

const openTotal = () => press(/^Total: /);

const soldSale = async shop => {
  await screen.findByText('Sale completed');
  return (await sales(shop))[0];
};

test('the usual deal is two taps, and the lowest total shows only when asked for', async () => {
  const shop = await openTill();
  await scan(KETTLE);
  await openTotal();
  expect(screen.queryByText(/^Lowest total: /)).toBeNull();
  await press('Lowest total');
  expect(screen.getByText(words("Lowest total: 90 000 so'm"))).toBeTruthy();
  await press(words("95 000 so'm"));
  await showsTotal("95 000 so'm");
  await press('Pay');
  await press(/^Cash: /);
  expect(await soldSale(shop)).toMatchObject({ total: 95_000, overrides: [] });
});

test('an offer in dollars puts the cart in dollars, and an amount off counts from the full price', async () => {
  await openTill();
  await scan(KETTLE);
  await openTotal();
  await type("Buyer's offer", '1000000');
  expect(screen.getByText('That is more than the goods cost')).toBeTruthy();
  await type('Or take off', '3500');
  await press('Apply');
  await showsTotal("96 500 so'm");
  await openTotal();
  const [sheetsDollars] = screen.getAllByRole('radio', { name: 'USD' });
  fireEvent.press(sheetsDollars);
  await type("Buyer's offer", '7.5');
  await press('Apply');
  await showsTotal('$7.50');
});

test('the owner confirms a total under the minimums, and it is logged', async () => {
  const shop = await openTill(undefined, 'owner');
  await scan(KETTLE);
  await openTotal();
  await type("Buyer's offer", '80000');
  await press('Apply');
  await press('Allow');
  await press('Pay');
  await press(/^Cash: /);
  expect(await soldSale(shop)).toMatchObject({ total: 80_000, overrides: [{ price: 80_000 }] });
});

test('a line’s minimum is not shown, even when a price is refused', async () => {
  await openTill();
  await scan(KETTLE);
  await press(/^Price of Kettle/);
  await type('Price', '85000');
  await press('Save');
  expect(await screen.findByText('Below the minimum price')).toBeTruthy();
  expect(screen.queryByText(words('90 000'))).toBeNull();
  expect(screen.getByRole('button', { name: 'Ask the owner' })).toBeTruthy();
});

test.each([
  ['UZS', 'Cash', '97000', { currency: 'UZS', total: 97_000 }, { 'Cash-UZS': 97_000 }],
  ['USD', 'Cash', '97000', { currency: 'UZS', total: 97_000 }, { 'Cash-UZS': 97_000 }],
  ['USD', 'Dollars', '7.5', { currency: 'USD', total: 750 }, { 'Cash-USD': 750 }],
  ['UZS', 'Dollars', '7.5', { currency: 'UZS', total: 93_750 }, { 'Cash-USD': 750 }],
])('a %s cart paid short in %s can end in a discount', async (currency, way, text, sale, held) => {
  const shop = await openTill();
  await scan(KETTLE);
  await press(currency, 'radio');
  await press('Pay');
  if (screen.queryByRole('button', { name: `+ ${way}` })) await press(`+ ${way}`);
  await type(way, text);
  expect(screen.getByRole('button', { name: /^On credit: / })).toBeTruthy();
  await press(/^Discount: /);
  await press('Give the discount');
  expect(await soldSale(shop)).toMatchObject({ ...sale, credit: 0, change: null });
  expect(await balances(shop)).toMatchObject(held);
});

test('a best seller is one tap away from a cart with lines, and items are counted', async () => {
  await openTill();
  await scan('S1');
  await press('Add Kettle');
  await press('Add Kettle');
  expect(quantityOf('Kettle')).toBe('2');
  expect(screen.getByText('3 items')).toBeTruthy();
});
