import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { packRecords, unpackRecords } from '../../domain/chunks.js';
import { PASSWORD } from '../support/apiClient.js';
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
import { KARIM, lateBy, stockFridges } from '../support/sampleDebts.js';
import { balances, KETTLE, scan } from './atTheCounter.js';

const addAccount = ({ owner }, name, fields) =>
  owner.post('/accounts', { name, currency: 'UZS', ...fields });
const fill = ({ owner }, { id }, amount) =>
  owner.post('/cash-ops', { type: 'income', accountId: id, amount, category: 'Float' });
const accountNamed = async ({ owner }, name) =>
  (await owner.get('/accounts')).items.find(account => account.name === name);
const settlesAt = (shop, expected) =>
  waitFor(async () => expect(await balances(shop)).toMatchObject(expected));

/** Gives the branch a drawer and a cashier, Main the sample's drawer, and the owner a safe. */
const openBranch = async shop => {
  const { owner, branch, warehouse, cashUzs } = shop;
  await owner.patch(`/accounts/${cashUzs.id}`, { warehouseId: warehouse.id });
  const till = await addAccount(shop, 'Branch till', { kind: 'drawer', warehouseId: branch.id });
  await fill(shop, till, 300_000);
  await fill(shop, await addAccount(shop, 'Safe', { kind: 'safe' }), 7_000_000);
  const person = { name: 'Zarina', role: 'cashier', warehouseId: branch.id };
  await owner.post('/employees', { ...person, login: 'zarina', password: PASSWORD });
};

test("a branch's cashier spends from its drawer only, and can hand money to the safe unseen", async () => {
  const shop = await startSampleShop();
  await openBranch(shop);
  await renderApp(shop.standIn, 'zarina', 'Cash');
  await screen.findByText('Branch till');
  expect(screen.queryByText(/^(Safe|Cash-UZS)$/)).toBeNull();

  await press('Expense');
  await press('Account: Branch till');
  expect(screen.queryByText(/^(Safe|Cash-UZS)$/)).toBeNull();
  await press(/^Branch till/);
  await press('Close');

  await press('Transfer');
  await press('To account: Choose');
  expect(screen.queryByText(/7.000.000/)).toBeNull();
  await press('Safe, Safe · UZS');
  await press(/^All: 300.000/);
  await press('Save');
  await settlesAt(shop, { 'Branch till': 0, Safe: 7_300_000 });
});

test('a new account is not saved until the owner says what it is', async () => {
  const shop = await startSampleShop();
  await renderApp(shop.standIn, 'owner', 'Setup');
  await press('Add account');
  await type('Name', 'Humo');
  await press('Save');
  expect(await screen.findByText('Required')).toBeOnTheScreen();

  await press('Cashless', 'radio');
  await press('Warehouse: All warehouses');
  await press('Branch');
  await press('Save');
  await screen.findByText('Cashless · Branch · UZS');
  expect(await accountNamed(shop, 'Humo')).toMatchObject({
    kind: 'cashless',
    warehouseId: shop.branch.id,
  });
});

test('Home asks the owner once to sort the accounts that have no kind', async () => {
  const shop = await startSampleShop();
  for (const name of ['Kassa', 'Seyf']) await addAccount(shop, name);
  await renderApp(shop.standIn, 'owner');
  await press(/^Say which accounts/);
  const choose = (kind, row) => fireEvent.press(screen.getAllByRole('radio', { name: kind })[row]);
  choose('Drawer', 0);
  await press('Save');
  expect(await screen.findByText('Required')).toBeOnTheScreen();

  choose('Safe', 1);
  await press('Warehouse of Kassa: All warehouses');
  await press('Branch');
  await press('Save');
  await waitUntilGone(/^(Say which accounts|Sort the accounts)/);
  expect([await accountNamed(shop, 'Kassa'), await accountNamed(shop, 'Seyf')]).toMatchObject([
    { kind: 'drawer', warehouseId: shop.branch.id, sorted: true },
    { kind: 'safe', sorted: true },
  ]);
});

test("a copy from before accounts had kinds sells offline, and then loses the safe's balance", async () => {
  const shop = await startSampleShop();
  const { standIn, owner, cardUzs } = shop;
  await fill(shop, cardUzs, 7_000_000);
  const asBefore = ({ kind, warehouseId, holderId, sorted, ...account }) => account;
  const fetchAsBefore = async (url, options) => {
    const answer = await standIn.fetch(url, options);
    const json = await answer.json();
    const accounts = json.chunks?.find(({ table }) => table === 'account');
    if (accounts) accounts.text = packRecords(unpackRecords(accounts.text).map(asBefore));
    return { ...answer, json: async () => json };
  };
  await renderApp({ ...standIn, fetch: fetchAsBefore }, 'cashier');
  standIn.set({ offline: true });
  await launchApp(standIn);

  await openSection('Sale');
  await scan(KETTLE);
  await press('Pay');
  await press('Cash-UZS');
  await press(/^Cash: 100.000/);
  await press('New sale');
  await openSection('Cash');
  await screen.findByText("7 000 000 so'm");

  await owner.patch(`/accounts/${cardUzs.id}`, { kind: 'safe' });
  standIn.set({ offline: false });
  await setConnected(false);
  await setConnected(true);
  await waitUntilGone("7 000 000 so'm");
  await settlesAt(shop, { 'Cash-UZS': 100_000 });
});

test('what a collector takes is in their own drawer until a cashier takes it in', async () => {
  const shop = await startSampleShop();
  await (await stockFridges(shop)).inInstallments(KARIM, lateBy(1).startDate);
  const switchTo = async (login, section) => {
    await press('Back');
    fireEvent.press(await screen.findByTestId('tab-Home'));
    await press('Sign out');
    await type('Login', login);
    await type('Password', PASSWORD);
    await press('Sign in');
    await openSection(section);
  };
  await renderApp(shop.standIn, 'owner', 'Setup');
  await press('Add a drawer for Bekzod');
  await screen.findByText('Bekzod, USD');
  expect(screen.queryByText('Add a drawer for Bekzod')).toBeNull();

  await switchTo('collector', 'Collection');
  await press(/^Karim Aliyev/);
  await press(/^Due: 333.000/);
  await press('Save payment');
  await screen.findByText('Schedule');
  expect(await balances(shop)).toMatchObject({ Bekzod: 333_000, 'Cash-UZS': 0 });

  await switchTo('cashier', 'Cash');
  await press(/^Bekzod, Collector/);
  await press('Transfer');
  await press(/^All: 333.000/);
  await press('Save');
  await settlesAt(shop, { Bekzod: 0, 'Cash-UZS': 333_000 });
});

describe('Review', () => {
  const kettleSale = (shop, money) => ({
    warehouseId: shop.warehouse.id,
    currency: 'UZS',
    rate: 12_500,
    payType: 'cash',
    lines: [{ productId: shop.kettle.id, qty: 1, price: 100_000 }],
    ...money,
  });

  test('says how much more the change was than its drawer held', async () => {
    const shop = await startSampleShop();
    const tenders = [{ accountId: shop.cashUsd.id, amount: 1000 }];
    const change = { accountId: shop.cashUzs.id, amount: 25_000 };
    await shop.cashier.post('/sales', kettleSale(shop, { tenders, change }));
    await renderApp(shop.standIn, 'owner', 'Reviews');
    await press(/More change than the drawer held/);
    expect(screen.getByText(/^The change was 25.000.so'm more than Cash-UZS/)).toBeOnTheScreen();
    await press('Confirm');
    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  test('posts a sale that was queued into the safe to the drawer that has the money', async () => {
    const shop = await startSampleShop();
    const { id: accountId } = await addAccount(shop, 'Safe', { kind: 'safe' });
    await shop.cashier.post(
      '/sales',
      kettleSale(shop, { id: randomUUID(), accountId, queued: true })
    );
    await renderApp(shop.standIn, 'owner', 'Reviews');
    await press(/Not the employee’s account/);
    await press(/^The money booked to Safe is in/);
    await press(/^Cash-UZS/);
    await press('Post');
    await screen.findByText('Nothing to review');
    expect(await balances(shop)).toMatchObject({ Safe: 0, 'Cash-UZS': 100_000 });
  });
});
