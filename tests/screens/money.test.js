import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { phone, setConnected } from '../support/native/phone.js';
import {
  findControl,
  press,
  renderApp,
  startSampleShop,
  type,
  waitUntilGone,
} from '../support/renderApp.js';
import { KARIM, lateBy, NODIRA, stockFridges } from '../support/sampleDebts.js';

const pick = async (label, option) => {
  await press(new RegExp(`^${label}:`));
  await press(new RegExp(`^${option},`));
};

const sent = ({ standIn }, path) =>
  standIn.requests.filter(request => request.method === 'POST' && request.path === path);

const setOffline = async ({ standIn }, offline) => {
  standIn.set({ offline });
  await setConnected(!offline);
};

// A list recycles its rows, so their order in the tree is not their order on the screen.
const placeInList = element => element.props.index ?? placeInList(element.parent);

describe('collection', () => {
  const late = lateBy(1);
  let shop;
  let contractId;

  const openPaymentEntry = async () => {
    await press(/^Karim Aliyev/);
    await press(/^Due: /);
  };

  beforeEach(async () => {
    shop = await startSampleShop();
    ({ contractId } = await (await stockFridges(shop)).inInstallments(KARIM, late.startDate));
    await renderApp(shop.standIn, 'collector', 'Collection');
  });

  test('acceptance 7: the overdue contract has its address, and call opens the dialer', async () => {
    expect(await screen.findByText(KARIM.address)).toBeOnTheScreen();
    expect(
      screen.getByText(new RegExp(`^333 000 so'm · ${late.days} days? overdue$`))
    ).toBeOnTheScreen();

    await press('Call Karim Aliyev');
    expect(phone.dialer.opened).toEqual(['tel:+998901234567']);
    expect(screen.queryByText(/Number copied/)).toBeNull();
  });

  test('acceptance 7: with no dialer the number is copied', async () => {
    phone.dialer.present = false;
    await press('Call Karim Aliyev');
    expect(await screen.findByText('Number copied: +998 90 123 45 67')).toBeOnTheScreen();
    expect(phone.clipboard).toBe('+998901234567');
  });

  test('acceptance 8: an offline payment is pending, then posts once', async () => {
    await setOffline(shop, true);
    await openPaymentEntry();
    await press('Save payment');
    expect(await screen.findByText(/^Pending: includes/)).toBeOnTheScreen();

    await setOffline(shop, false);
    await waitUntilGone(/^Pending/);
    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(sent(shop, '/payments')).toHaveLength(1);
    const contract = await shop.owner.get(`/contracts/${contractId}`);
    expect(contract).toMatchObject({ status: 'active', paid: 333_000 });
  });

  test('a payment whose answer is lost is listed and counted once', async () => {
    shop.standIn.set({ loseAnswers: true });
    await openPaymentEntry();
    await press('Save payment');
    await screen.findByText('Fridge');
    expect(screen.getAllByText('Cash-UZS · Bekzod')).toHaveLength(1);
    expect(screen.getByText("667 000 so'm")).toBeOnTheScreen();
  });

  test('two taps in one frame make one payment', async () => {
    await openPaymentEntry();
    const save = await findControl('Save payment');
    await act(async () => [1, 2].forEach(() => fireEvent.press(save)));
    await screen.findByText('Schedule');
    expect((await shop.owner.get('/payments')).items).toHaveLength(1);
  });

  test('the server refuses what was paid at the desk meanwhile, and the form stays', async () => {
    await openPaymentEntry();
    const atDesk = { kind: 'contract', refId: contractId, accountId: shop.cardUzs.id };
    await shop.cashier.post('/payments', { ...atDesk, amount: 900_000 });
    await type('Note', 'At the gate');
    await press('Save payment');
    expect(
      await screen.findByText("More than is owed: 100 000 so'm left to pay")
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('At the gate')).toBeOnTheScreen();

    await type('Amount', '100000');
    await press('Save payment');
    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });
});

test('the dollars that are offered clear the installment at an uneven rate', async () => {
  const shop = await startSampleShop();
  await shop.owner.put('/company/rate', { usdRate: 12_650 });
  await (await stockFridges(shop)).inInstallments(KARIM, lateBy(1).startDate);
  await renderApp(shop.standIn, 'collector', 'Collection');
  await press(/^Karim Aliyev/);
  await press('Dollars', 'radio');
  await press('Due: $26.33');
  await press('Save payment');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
  const { items } = await shop.owner.get('/payments');
  expect(items).toMatchObject([{ amount: 2633, amountUzs: 333_075, rate: 12_650 }]);
});

test('contracts are searched and filtered offline, from the copy', async () => {
  const shop = await startSampleShop();
  const sell = await stockFridges(shop);
  await sell.inInstallments(KARIM, lateBy(1).startDate);
  await sell.inInstallments(NODIRA);
  await renderApp(shop.standIn, 'cashier', 'Contracts');
  await setOffline(shop, true);

  await press('Overdue', 'radio');
  await waitUntilGone(NODIRA.name);
  expect(await screen.findByText('Offline: finished contracts may be missing')).toBeOnTheScreen();
  expect(screen.getByText(KARIM.name)).toBeOnTheScreen();

  await press('All', 'radio');
  await type('Name, phone or number', '2');
  await waitUntilGone(KARIM.name);
  await press(/^Nodira Yusupova, Contract № 2/);
  expect(await screen.findByText("334 000 so'm")).toBeOnTheScreen();
  expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
});

test('offline, contracts keep the server’s order and are found among any number of namesakes', async () => {
  const shop = await startSampleShop();
  const sell = await stockFridges(shop);
  await sell.inInstallments(KARIM, lateBy(20).startDate);
  await sell.inInstallments(NODIRA, lateBy(1).startDate);
  for (let namesake = 0; namesake < 210; namesake += 1) {
    await shop.owner.post('/customers', { name: 'Nodira', phone: `+99893${1000000 + namesake}` });
  }
  await renderApp(shop.standIn, 'cashier', 'Contracts');
  await setOffline(shop, true);

  await press('Overdue', 'radio');
  expect([KARIM, NODIRA].map(({ name }) => placeInList(screen.getByText(name)))).toEqual([0, 1]);

  await type('Name, phone or number', 'nodira');
  await waitUntilGone(KARIM.name);
  expect(screen.getByText(NODIRA.name)).toBeOnTheScreen();
});

describe('cash', () => {
  test('a shop with no accounts says where to make one', async () => {
    const shop = await startSampleShop();
    for (const { id } of [shop.cashUzs, shop.cardUzs, shop.cashUsd]) {
      await shop.owner.delete(`/accounts/${id}`);
    }
    await renderApp(shop.standIn, 'cashier', 'Cash');
    expect(await screen.findByText('No accounts — create one in Setup')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Income' })).toBeNull();
  });

  test('acceptance 11: an expense over the balance is refused before it is sent', async () => {
    const shop = await startSampleShop();
    await renderApp(shop.standIn, 'cashier', 'Cash');
    for (const [kind, amount] of [
      ['Income', '50000'],
      ['Expense', '60000'],
    ]) {
      await waitUntilGone('Category');
      await press(kind);
      await type('Amount', amount);
      await type('Category', 'Other');
      await press('Save');
    }
    const refusal = "Insufficient balance: 50 000 so'm in the account";
    expect(await screen.findByText(refusal)).toBeOnTheScreen();
    expect(sent(shop, '/cash-ops').map(({ body }) => body.type)).toEqual(['income']);
  });

  test('a transfer that is worth less than a cent is refused, offline too', async () => {
    const shop = await startSampleShop();
    await renderApp(shop.standIn, 'cashier', 'Cash');
    await setOffline(shop, true);
    await press('Transfer');
    await pick('To account', 'Cash-USD');
    await type('Amount', '62');
    await press('Save');
    expect(await screen.findByText('This is worth less than a cent')).toBeOnTheScreen();
  });

  test("so'm that were typed are neither emptied nor read as dollars when the account changes", async () => {
    const shop = await startSampleShop();
    await renderApp(shop.standIn, 'cashier', 'Cash');
    await press('Income');
    await type('Amount', '50000');
    await type('Category', 'Opening balance');
    await pick('Account', 'Cash-USD');
    await press('Save');
    expect(await screen.findByText(/^This was typed as 50.000.so'm/)).toBeOnTheScreen();

    await press('$4.00');
    await press('Save');
    await waitFor(() => expect(sent(shop, '/cash-ops')).toMatchObject([{ body: { amount: 400 } }]));
  });
});
