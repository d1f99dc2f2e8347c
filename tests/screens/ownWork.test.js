import { screen } from '@testing-library/react-native';

import { setConnected } from '../support/native/phone.js';
import {
  launchApp,
  openSection,
  press,
  renderApp,
  startSampleShop,
  type,
  waitUntilGone,
} from '../support/renderApp.js';
import { KARIM, stockFridges } from '../support/sampleDebts.js';
import { createGate } from '../sync/shopFloor.js';

let shop;

beforeEach(async () => {
  shop = await startSampleShop();
});

const setOffline = async offline => {
  shop.standIn.set({ offline, delay: 0 });
  await setConnected(!offline);
};

const isList = ({ method, path }) => method === 'GET' && path !== '/changes';

/** The queue is sent and the copy pulled, but no list is answered. */
const sendWithoutReading = async () => {
  const never = createGate().promise;
  shop.standIn.set({ offline: false, delay: request => (isList(request) ? never : 0) });
  await setConnected(true);
  await waitUntilGone(/^Pending/);
};

/** `texts` each show once: waiting, answered, cut off, restarted with no network, and online again. */
const expectOnceThroughout = async (texts, reopen) => {
  const expectOnce = () =>
    expect(texts.map(text => screen.queryAllByText(text).length)).toEqual(texts.map(() => 1));

  await screen.findAllByText('Pending');
  expectOnce();
  await sendWithoutReading();
  expectOnce();
  await setOffline(true);
  expectOnce();

  await launchApp(shop.standIn);
  await reopen();
  for (const text of texts) await screen.findByText(text);
  expect(screen.queryByText('Pending')).toBeNull();

  await setOffline(false);
  expectOnce();
};

const pay = async amount => {
  await type('Amount', amount);
  await press('Save payment');
};

test('a sale shows once in the history and its totals', async () => {
  await (await stockFridges(shop)).onCredit(KARIM);
  await renderApp(shop.standIn, 'cashier', 'SalesHistory');
  await screen.findByText('Sold (1)');
  await setOffline(true);
  await openSection('Sale');
  await type('Name, barcode or IMEI', 'kettle');
  await press(/^Kettle/);
  await press('Pay');
  await press(/^Cash: /);
  await screen.findByText('New sale');
  await launchApp(shop.standIn);
  await openSection('SalesHistory');
  await screen.findByText('Sold (2)');

  await expectOnceThroughout(['Kettle', 'Sold (2)', "400 000 so'm"], () =>
    openSection('SalesHistory')
  );
});

test('with no network, a list and its totals say that they start where the phone does', async () => {
  const fridges = await stockFridges(shop);
  const { lines, warehouseId } = await fridges.onCredit(KARIM);
  const old = { queued: true, at: new Date(Date.now() - 20 * 86_400_000).toISOString() };
  await shop.owner.post('/sales', {
    ...old,
    warehouseId,
    currency: 'UZS',
    payType: 'cash',
    accountId: shop.cashUzs.id,
    lines: [{ productId: shop.kettle.id, qty: 1, price: 100_000 }],
  });
  await renderApp(shop.standIn, 'cashier', 'SalesHistory');
  await screen.findByText('Sold (1)');
  await setOffline(true);
  await press('All', 'radio');
  await screen.findByText(/^Shown from .*need the connection/);
  expect(await screen.findByText(/^Only the sales since /)).toBeOnTheScreen();
  expect(screen.getByText(lines[0].name)).toBeOnTheScreen();

  await setOffline(false);
  await screen.findByText('Sold (2)');
  await screen.findByText('Kettle');
  expect(screen.queryByText(/^Only the sales|^Shown from/)).toBeNull();
});

test('a receipt that is open gains its number once the sale is sent', async () => {
  await renderApp(shop.standIn, 'cashier', 'Sale');
  await setOffline(true);
  await type('Name, barcode or IMEI', 'kettle');
  await press(/^Kettle/);
  await press('Pay');
  await press(/^Cash: /);
  await screen.findByText('New sale');
  expect(screen.queryByText(/№.1\b/)).toBeNull();
  await setOffline(false);
  expect(await screen.findByText(/№.1\b/)).toBeOnTheScreen();
});

test("a debtor's passport is read from the server, and an edit without it leaves it be", async () => {
  const { customerId } = await (await stockFridges(shop)).onCredit(KARIM);
  await shop.owner.patch(`/customers/${customerId}`, { passport: 'AA1234567' });
  await renderApp(shop.standIn, 'cashier', 'DebtBook');
  shop.standIn.set({
    offline: ({ method, path }) => method === 'GET' && path.includes(customerId),
  });
  await press(new RegExp(`^${KARIM.name}`));
  await press('Edit');
  expect(screen.queryByLabelText(/^Passport/)).toBeNull();
  await type('Address', 'Sergeli 2');
  shop.standIn.set({ offline: false });
  await press('Save');
  expect(await screen.findByText('AA1234567')).toBeOnTheScreen();
});

test("a cash operation shows once in its account's history", async () => {
  const openAccount = async () => {
    await openSection('Cash');
    await press(/^Cash-UZS/);
  };
  await renderApp(shop.standIn, 'cashier');
  await openAccount();
  await screen.findByText('No operations yet');
  await setOffline(true);
  await press('Income');
  await type('Amount', '50000');
  await type('Category', 'Float');
  await press('Save');
  await expectOnceThroughout(['Float', "50 000 so'm"], openAccount);
});

test("a repayment shows once on the debtor's page", async () => {
  const openRepayments = async () => {
    await openSection('DebtBook');
    await press(new RegExp(`^${KARIM.name}`));
    await press('Payments', 'radio');
  };
  await (await stockFridges(shop)).onCredit(KARIM);
  await renderApp(shop.standIn, 'cashier');
  await openRepayments();
  await screen.findByText('Nothing here yet');
  await setOffline(true);
  await press('Accept repayment');
  await pay('120000');
  await expectOnceThroughout(["120 000 so'm"], openRepayments);
  expect(screen.getAllByText("180 000 so'm")).toHaveLength(2);
});

test("a payment to a supplier shows once on the supplier's page", async () => {
  const openPayments = async () => {
    await openSection('Suppliers');
    await press(new RegExp(`^${shop.supplier.name}`));
    await press('Payments', 'radio');
  };
  const float = { type: 'income', amount: 50_000, category: 'Float' };
  await shop.owner.post('/cash-ops', { ...float, accountId: shop.cashUzs.id });
  await renderApp(shop.standIn, 'owner');
  await openPayments();
  await screen.findByText('No payments to this supplier yet');
  await setOffline(true);
  await press('Pay supplier');
  await pay('12000');
  await expectOnceThroughout(["12 000 so'm"], openPayments);
});

describe('a payment on a contract', () => {
  const openContract = async () => {
    await openSection('Contracts');
    await press(new RegExp(`^${KARIM.name}`));
  };

  beforeEach(async () => {
    await (await stockFridges(shop)).inInstallments(KARIM);
    await renderApp(shop.standIn, 'cashier');
    await openContract();
    await screen.findByText('Fridge');
    await setOffline(true);
    await press('Accept payment');
    await pay('120000');
  });

  test('shows once on its page', () =>
    expectOnceThroughout(['Cash-UZS · Dilnoza', "880 000 so'm"], openContract));

  test('stays counted in the list that was read before it', async () => {
    await screen.findAllByText('Pending');
    await sendWithoutReading();
    await press('Back');
    expect(await screen.findByRole('button', { name: /^Karim Aliyev.*880.000/ })).toBeOnTheScreen();
  });
});
