import { screen } from '@testing-library/react-native';

import {
  press,
  renderApp,
  startSampleShop,
  startStandIn,
  type,
  waitUntilGone,
} from '../support/renderApp.js';
import { PASSWORD } from '../support/apiClient.js';

const openSetup = async prepare => {
  const shop = await startSampleShop();
  await prepare?.(shop);
  await renderApp(shop.standIn, 'owner', 'Setup');
  return shop;
};

const namesAt = async (owner, path) => (await owner.get(path)).items.map(({ name }) => name).sort();

const remove = async name => {
  await press(name);
  await press('Delete');
  await screen.findByLabelText(/^Delete .*\?$/);
  await press('Delete');
};

test('a warehouse is created, renamed and deleted', async () => {
  const { owner } = await openSetup();
  await press('Add warehouse');
  await type('Name', 'Depo');
  await press('Save');
  await press('Depo');
  await type('Name', 'Depot');
  await press('Save');
  await screen.findByRole('button', { name: 'Depot' });
  expect(await namesAt(owner, '/warehouses')).toEqual(['Branch', 'Depot', 'Main']);

  await remove('Depot');
  await waitUntilGone('Depot');
  expect(await namesAt(owner, '/warehouses')).toEqual(['Branch', 'Main']);
});

test.each([
  ['Main', 'This warehouse still holds stock'],
  [/^Aziz/, 'A shop must keep one active owner'],
])('deleting %s is refused with the cause', async (name, cause) => {
  await openSetup();
  await remove(name);
  expect(await screen.findByText(cause)).toBeOnTheScreen();
});

test('an account with history is archived, keeps its history in reach, and can be restored', async () => {
  const { owner, cashUzs } = await openSetup(async shop => {
    const operation = { accountId: shop.cashUzs.id, amount: 1000, category: 'Float' };
    await shop.owner.post('/cash-ops', { ...operation, type: 'income' });
    await shop.owner.post('/cash-ops', { ...operation, type: 'expense' });
  });
  await remove(/^Cash-UZS/);
  await screen.findByRole('button', { name: /^Cash-UZS, Archived/ });
  await press('Archive');
  await press('Accounts', 'radio');
  await press('Cash-UZS');
  expect(await screen.findAllByText('Float')).toHaveLength(2);
  await press('Restore from the archive');

  expect(await screen.findByRole('button', { name: 'Income' })).toBeOnTheScreen();
  expect(await owner.get(`/accounts/${cashUzs.id}`)).toMatchObject({ active: true });
});

test('a login that is taken is refused, and the form keeps the rest', async () => {
  const { owner } = await openSetup();
  await press('Add employee');
  await type('Name', 'Nodira');
  await type('Login', 'CASHIER');
  await type('Password', PASSWORD);
  await press('Save');
  expect(await screen.findByText('This login is taken. Choose another')).toBeOnTheScreen();

  await type('Login', 'nodira');
  await press('Save');
  await screen.findByRole('button', { name: 'Nodira, Cashier · nodira' });
  expect(await namesAt(owner, '/employees')).toContain('Nodira');
});

test('an employee changes role and keeps their password', async () => {
  const { cashier } = await openSetup();
  await press(/^Dilnoza/);
  await press('Role: Cashier');
  await press(/^Collector/);
  await press('Save');

  await screen.findByRole('button', { name: 'Dilnoza, Collector · cashier' });
  // A new password would have ended this session.
  expect((await cashier.try.get('/company')).status).toBe(200);
});

test('with no server a save says so and keeps the form; a lost answer saves once', async () => {
  const { standIn, owner } = await openSetup();
  await press('Add account');
  await type('Name', 'Bank');
  await press('Cashless', 'radio');
  standIn.set({ loseAnswers: true, offline: ({ method }) => method === 'GET' });
  await press('Save');
  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();

  standIn.set({ loseAnswers: false, offline: false });
  await press('Save');
  await waitUntilGone('New account');
  expect(await namesAt(owner, '/accounts')).toEqual(['Bank', 'Card-UZS', 'Cash-USD', 'Cash-UZS']);
});

test('a rate 5% from the last is saved at once, and one further off only when confirmed', async () => {
  const { owner } = await openSetup();
  const rate = async () => (await owner.get('/company')).usdRate;
  const enter = async text => {
    await press('Change rate');
    await type("So'm for one dollar", text);
    await press('Save');
  };

  await enter('13125');
  await screen.findByText("$1 = 13 125 so'm");
  await enter('1312');
  await press('Cancel');
  expect(await rate()).toBe(13_125);

  await press('Save');
  await press('Set rate');
  await screen.findByText("$1 = 1 312 so'm");
  expect(await rate()).toBe(1312);
});

test('a shop that is set up is led on to its first goods', async () => {
  const standIn = await startStandIn({ password: PASSWORD });
  await standIn.call('POST', '/warehouses', { name: 'Main' });
  await renderApp(standIn, 'owner', 'Setup');
  expect(screen.queryByText('Next, receive your first goods')).toBeNull();

  await press('Add account');
  await type('Name', 'Drawer');
  await press('Drawer', 'radio');
  await press('Save');
  await press('Next, receive your first goods');
  expect(await screen.findByText('Save receipt')).toBeOnTheScreen();
});
