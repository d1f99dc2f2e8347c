import { fireEvent, screen } from '@testing-library/react-native';

import { press, type } from '../support/renderApp.js';
import {
  addOlim,
  balances,
  chooseCustomer,
  KETTLE,
  nextSale,
  openTill,
  sales,
  scan,
  showsTotal,
  typedIn,
} from './atTheCounter.js';

test('an unreadable amount stops the sale for as long as it is in sight, and no longer', async () => {
  const shop = await openTill(addOlim);
  await chooseCustomer('Olim');
  await scan(KETTLE);
  await press('Pay');
  await type('Cash', '50,5');
  await press('Installment', 'radio');
  await press('Complete');
  expect(screen.getAllByText('Whole numbers only')).not.toEqual([]);
  expect(await sales(shop)).toEqual([]);

  await type('Cash', '50000');
  await press('+ Card-UZS');
  await type('Card-UZS', '5,5');
  await press('Remove Card-UZS');
  await press('+ Card-UZS');
  await press('Complete');
  await nextSale();
  expect(await sales(shop)).toMatchObject([{ contract: { downPayment: 50_000 } }]);
});

test('a small number that is typed before dollars are chosen is dollars', async () => {
  const shop = await openTill(addOlim);
  await chooseCustomer('Olim');
  await scan('S1');
  await press('Pay');
  await press('Credit', 'radio');
  await type('Cash', '50');
  await press('+ Dollars');
  expect(typedIn('Dollars')).toBe('50.00');
  await press('Complete');
  await nextSale();
  expect(await balances(shop)).toMatchObject({ 'Cash-USD': 5000, 'Cash-UZS': 0 });
});

test('a double tap removes one tender', async () => {
  await openTill();
  await scan(KETTLE);
  await press('Pay');
  await type('Cash', '10000');
  await press('+ Card-UZS');
  await type('Card-UZS', '20000');
  await press('Remove Cash');
  fireEvent.press(screen.getByRole('button', { name: 'Remove Card-UZS' }));
  expect(typedIn('Card-UZS')).toBe('20 000');
});

test('a scan takes back the question about a sale that it changes', async () => {
  const shop = await openTill(addOlim);
  await chooseCustomer('Olim');
  await scan(KETTLE);
  await press('Pay');
  await type('Cash', '40000');
  await press(/^On credit/);
  expect(screen.getByText('Put on credit')).toBeTruthy();
  await scan(KETTLE);
  expect(screen.queryByText('Put on credit')).toBeNull();
  await showsTotal("200 000 so'm");
  expect(await sales(shop)).toEqual([]);
});

test('a scan counts while the phone asks for its drawer', async () => {
  await openTill(({ owner }) => owner.post('/accounts', { name: 'Till 2', currency: 'UZS' }));
  await scan(KETTLE);
  await press('Pay');
  await screen.findByText("Which drawer takes this phone's cash?");
  await scan(KETTLE);
  expect(await screen.findByLabelText('Quantity of Kettle')).toHaveProp('value', '2');
});

describe('a card takes no more than is due', () => {
  const expectRefusal = async card => {
    await press(`+ ${card}`);
    await type(card, '500000');
    expect(screen.getByText('A cashless payment cannot be more than the total')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled();
  };

  test('before the owner has sorted it', async () => {
    await openTill(({ owner }) => owner.post('/accounts', { name: 'Humo', currency: 'UZS' }));
    await scan(KETTLE);
    await press('Pay');
    await press('Cash-UZS');
    await expectRefusal('Humo');
  });

  test('in a shop with no drawer', async () => {
    await openTill(async ({ owner, cashUzs, cashUsd }) => {
      for (const { id } of [cashUzs, cashUsd]) await owner.delete(`/accounts/${id}`);
    });
    await scan(KETTLE);
    await press('Pay');
    await expectRefusal('Card-UZS');
  });
});
