import { screen } from '@testing-library/react-native';

import { businessDay, shiftDay } from '../../domain/businessDay.js';
import { answerOf } from '../support/answers.js';
import { setConnected } from '../support/native/phone.js';
import { overspend } from '../support/offlineWork.js';
import {
  openSection,
  press,
  renderApp,
  signIn,
  startSampleShop,
  type,
  waitForHome,
} from '../support/renderApp.js';

const routesOf = kind =>
  screen.getAllByTestId(new RegExp(`^${kind}-`)).map(({ props }) => props.testID.split('-')[1]);

const recordOffline = async (standIn, operation) => {
  standIn.set({ offline: true });
  await setConnected(false);
  await openSection('Cash');
  await press(operation);
  await type('Amount', '70000');
  await type('Category', 'Float');
  await press('Save');
  await screen.findByText(/^Saved on this phone/);
  await press('Back');
};

test.each([
  ['cashier', ['Sale', 'SalesHistory', 'DebtBook', 'Contracts', 'Cash']],
  ['storekeeper', ['Stock', 'GoodsReceipt', 'Transfers', 'Movements', 'Suppliers']],
  ['collector', ['Collection']],
])('a %s has tiles and tabs for their own sections only', async (role, sections) => {
  const { standIn } = await startSampleShop();
  await renderApp(standIn, role);

  expect(routesOf('tile')).toEqual(sections);
  expect(routesOf('tab')).toEqual(['Home', ...sections.slice(0, 4)]);
});

test("the owner's Home has every section, today's figures and what waits", async () => {
  const shop = await startSampleShop();
  const { standIn, owner, warehouse, kettle, cashUzs } = shop;
  const customer = await owner.post('/customers', {
    name: 'Laylo',
    phone: '901234567',
    address: 'Chilonzor 5',
  });
  await owner.post('/sales', {
    warehouseId: warehouse.id,
    currency: 'UZS',
    payType: 'installment',
    accountId: cashUzs.id,
    customerId: customer.id,
    lines: [{ productId: kettle.id, qty: 2, price: 120_000 }],
    contract: { downPayment: 0, months: 3, startDate: shiftDay(businessDay(Date.now()), -40) },
  });
  await overspend(shop);
  await renderApp(standIn, 'owner');

  expect(routesOf('tile')).toHaveLength(13);
  expect(routesOf('tab')).toHaveLength(5);
  for (const figure of ["Today's sales: 240 000 so'm", 'Overdue: 1', "Rate: $1 = 12 500 so'm"]) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
  for (const name of ['Collection, 1', 'Review, 1', 'Waiting for your review: 1']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test("a new role replaces the employee's screens at the next sync", async () => {
  const { standIn, owner, cashier } = await startSampleShop();
  await renderApp(standIn, 'cashier');
  await owner.patch(`/employees/${cashier.employee.id}`, { role: 'collector' });
  await press(/^Sync:/);
  await press('Sync now');

  await screen.findByTestId('tile-Collection');
  expect(routesOf('tab')).toEqual(['Home', 'Collection']);
});

test('offline work is counted on Home, listed, and sent on reconnecting', async () => {
  const { standIn, owner, cashUzs } = await startSampleShop();
  await renderApp(standIn, 'cashier');
  await recordOffline(standIn, 'Income');

  await press('offline, 1 pending');
  expect(await screen.findByText("70 000 so'm")).toBeOnTheScreen();

  standIn.set({ offline: false });
  await setConnected(true);
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(await owner.get(`/accounts/${cashUzs.id}`)).toMatchObject({ balance: 70_000 });
});

test("a dismissed cashier's work stays on the phone until the owner sends it for review", async () => {
  const { standIn, owner, cashier } = await startSampleShop();
  await renderApp(standIn, 'cashier');
  await recordOffline(standIn, 'Income');
  await press('Sign out');
  expect(await screen.findByText('Sign out with unsent work?')).toBeOnTheScreen();
  await press('Sign out');

  await screen.findByLabelText('Login');
  await owner.patch(`/employees/${cashier.employee.id}`, { active: false });
  standIn.set({ offline: false });
  await setConnected(true);
  await signIn('owner');
  await waitForHome();
  await press('1 pending');
  expect(await screen.findByText('Waits for sign-in')).toBeOnTheScreen();
  await press('Send');
  await press('Send');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect((await owner.get('/reviews')).items).toMatchObject([{ reasons: ['sent_by_owner'] }]);
});

test('a refused entry is set aside, and is sent when it is tried again', async () => {
  const { standIn, owner, cashUzs } = await startSampleShop();
  let isRefusing = true;
  const fetch = async (url, init) =>
    isRefusing && init.body?.includes('"queued":true')
      ? answerOf(413, 'too_large')
      : standIn.fetch(url, init);
  await renderApp({ ...standIn, fetch }, 'cashier');
  await recordOffline(standIn, 'Income');
  standIn.set({ offline: false });
  await setConnected(true);

  await press('sync problem, 1 pending');
  expect(await screen.findByText('Not accepted')).toBeOnTheScreen();
  await press('Try again');
  await screen.findByRole('alert', { name: 'Too much to send at once' });

  isRefusing = false;
  await press('Try again');
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(await owner.get(`/accounts/${cashUzs.id}`)).toMatchObject({ balance: 70_000 });
});
