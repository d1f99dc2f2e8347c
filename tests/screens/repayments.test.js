import { screen, waitFor } from '@testing-library/react-native';

import { press, renderApp, startSampleShop, type, waitUntilGone } from '../support/renderApp.js';
import { KARIM, stockFridges } from '../support/sampleDebts.js';

const amount = () => screen.getByLabelText('Amount').props.value.replace(/\s/g, ' ');
const chosenWays = () =>
  screen.queryAllByRole('radio', { checked: true, name: /Cash|Card|Till|Dollars/ });

let shop;

const payments = async () => (await shop.owner.get('/payments')).items;

/** Opens Karim's page of the debt book, after `sell` has put him in debt. */
const openDebtor = async (login, sell = fridges => fridges.onCredit(KARIM)) => {
  shop = await startSampleShop();
  await sell(await stockFridges(shop));
  await renderApp(shop.standIn, login, 'DebtBook');
  await type("Any customer's name or phone", 'karim');
  await press(/^Karim Aliyev/);
};

const save = async () => {
  await press('Save payment');
  await waitUntilGone('Save payment');
};

describe('a repayment of a debt of 300,000', () => {
  test('opens empty, and 20 and then dollars is $20', async () => {
    await openDebtor('cashier');
    await press('Accept repayment');
    expect(amount()).toBe('');
    await type('Amount', '20');
    await press('Dollars', 'radio');
    expect(amount()).toBe('20.00');
    await save();
    expect(await payments()).toMatchObject([{ accountName: 'Cash-USD', amount: 2000 }]);
  });

  test("is not saved while so'm that were typed could be taken for dollars", async () => {
    await openDebtor('cashier');
    await press('Accept repayment');
    await type('Amount', '20000');
    await press('Dollars', 'radio');
    await press('Save payment');
    expect(screen.getByText(/^This was typed as 20.000.so'm/)).toBeOnTheScreen();
    expect([amount(), await payments()]).toEqual(['20 000', []]);
    await press('$1.60');
    await save();
    expect(await payments()).toMatchObject([{ amount: 160, amountUzs: 20_000 }]);
  });

  test('goes to the drawer again after one by card, and all that is left is one tap', async () => {
    await openDebtor('cashier');
    await press('Accept repayment');
    await press('Card-UZS', 'radio');
    await type('Amount', '100');
    await press('000');
    await save();
    await press('Accept repayment');
    await press(/^All: 200.000/);
    await save();
    expect(await payments()).toMatchObject([
      { accountName: 'Cash-UZS', amount: 200_000 },
      { accountName: 'Card-UZS', amount: 100_000 },
    ]);
  });

  test('asks which drawer when several could be it', async () => {
    await openDebtor('cashier', async fridges => {
      await shop.owner.post('/accounts', { name: 'Till 2', currency: 'UZS', kind: 'drawer' });
      await fridges.onCredit(KARIM);
    });
    await press('Accept repayment');
    expect(chosenWays()).toEqual([]);
    await type('Amount', '5000');
    await press('Save payment');
    expect(screen.getByText('Required')).toBeOnTheScreen();
    await press('Till 2', 'radio');
    await save();
    expect(await payments()).toMatchObject([{ accountName: 'Till 2', amount: 5000 }]);
  });
});

describe('a customer who owes only on a contract', () => {
  const onContract = fridges => fridges.inInstallments(KARIM);

  test('keeps a phone and an address', async () => {
    await openDebtor('cashier', onContract);
    await press('Edit');
    await type('Phone', '');
    await type('Address', ' ');
    await press('Save');
    expect(screen.getAllByText('Required')).toHaveLength(2);

    await type('Phone', '935550011');
    await type('Address', 'Sergeli 2');
    await press('Save');
    await waitFor(async () =>
      expect((await shop.owner.get('/customers')).items).toMatchObject([
        { phone: '+998935550011', address: 'Sergeli 2' },
      ])
    );
  });

  test('is archived only after a warning of what they owe', async () => {
    await openDebtor('owner', onContract);
    await press('Delete');
    expect(await screen.findByText(/^Still owes 1.000.000.so'm/)).toBeOnTheScreen();
  });
});
