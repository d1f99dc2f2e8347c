import { screen, waitFor } from '@testing-library/react-native';

import { businessDay } from '../../domain/businessDay.js';
import { helpersFor, line } from '../api/shopFixture.js';
import {
  openSection,
  press,
  renderApp,
  startSampleShop,
  type,
  waitUntilGone,
} from '../support/renderApp.js';

const IMEI = '356938035643809';

const startShop = async () => {
  const shop = await startSampleShop();
  return { ...shop, ...helpersFor(shop, Date) };
};
const findRow = name => screen.findByRole('button', { name });

describe('Movements', () => {
  test('a row says what it was, and opens its receipt or transfer', async () => {
    const shop = await startShop();
    const sent = [{ productId: shop.phone.id, qty: 1, serialIds: [shop.serials.S2.id] }];
    const { id } = await shop.owner.post('/transfers', shop.transfer(sent));
    await shop.owner.post(`/transfers/${id}/cancel`);
    await renderApp(shop.standIn, 'storekeeper', 'Movements');

    await press(/^Phone, Cancelled transfer to Branch\sS2\s/);
    await screen.findByText('Cancelled');
    await press('Back');
    await press(/^Kettle, Receipt from Artel/);
    expect(await screen.findByText('Received by')).toBeOnTheScreen();
  });

  test.each([
    ['owner', 'Share'],
    ['storekeeper', 'Edit'],
  ])('the cover of a sale opens for the %s a page with %s', async (login, button) => {
    const shop = await startShop();
    await shop.cashier.post('/sales', shop.queued(shop.sale({ lines: [line(shop.kettle, 7)] })));
    await renderApp(shop.standIn, login, 'Movements');

    await press(/^Kettle, Added to cover offline sale №\s1\s\d/);
    expect(await findRow(new RegExp(`^${button}`))).toBeOnTheScreen();
  });
});

test('the owner corrects a sold unit, and its new code then finds it', async () => {
  const shop = await startShop();
  await shop.cashier.post('/sales', shop.sale({ lines: [shop.phoneLine('S1')] }));
  await renderApp(shop.standIn, 'owner', 'Stock');
  await press(/^Phone/);
  await press(/^S1/);
  await press('Correct the serial');
  await type('Serial or IMEI', 'S2');
  await press('Save');
  await screen.findByText('S2 has been received before');
  await type('Serial or IMEI', IMEI.slice(0, 14));
  await press('Save');
  await screen.findByText(/this has 14/);
  await press('Correct it');
  await type('Serial or IMEI', IMEI);
  await press('Save');
  await screen.findByText('Saved');
  await press('Back');
  await findRow(`${IMEI}, Sold`);

  await press('Back');
  await type('Name or barcode', 'S1');
  await screen.findByText('Nothing found');
  await type('Name or barcode', IMEI);
  await findRow(/^Phone/);
  await openSection('Movements');
  expect(await findRow(/^Phone, Serial corrected\s−\sS1\s\+\s356938035643809/)).toBeOnTheScreen();
});

test("a transfer on its way shows on the receiver's tile and tab until it is accepted", async () => {
  const shop = await startShop();
  const path = `/employees/${shop.storekeeper.employee.id}`;
  await shop.owner.patch(path, { warehouseId: shop.branch.id });
  await shop.owner.post('/transfers', shop.transfer([{ productId: shop.kettle.id, qty: 1 }]));
  await renderApp(shop.standIn, 'storekeeper');
  for (const testId of ['tile-Transfers', 'tab-Transfers']) {
    await waitFor(() => expect(screen.getByTestId(testId)).toHaveAccessibleName('Transfers, 1'));
  }

  await openSection('Transfers');
  await press(/^From Main/);
  await press('Accept all');
  await press('Accept');
  await screen.findByText('Accepted');
  await press('Back');
  await waitFor(() => expect(screen.queryAllByLabelText('Transfers, 1')).toHaveLength(0));
});

test("the owner's tile opens at the warehouse that waits for a transfer", async () => {
  const shop = await startShop();
  const zulfiya = await shop.owner.post('/warehouses', { name: 'Zulfiya' });
  const lines = [{ productId: shop.kettle.id, qty: 1 }];
  await shop.owner.post('/transfers', { ...shop.transfer(lines), toWh: zulfiya.id });
  await renderApp(shop.standIn, 'owner');
  await press('Transfers, 1');
  expect(await findRow(/^From Main/)).toBeOnTheScreen();
});

test('Stock finds an archived product by its barcode, marked, and the owner restores it', async () => {
  const { standIn, owner, kettle } = await startShop();
  await owner.delete(`/products/${kettle.id}`);
  await renderApp(standIn, 'owner', 'Stock');
  await type('Name or barcode', `0${kettle.barcode}`);
  await waitUntilGone('Phone');
  await press(/^Kettle.*Archived/);
  await press('Restore from the archive');
  await screen.findByText('Kettle was restored');
  expect(await owner.get(`/products/${kettle.id}`)).toMatchObject({ deleted: false });
});

test('a warehouse with employees is not deleted, and the message names them', async () => {
  const { standIn, owner, cashier, branch } = await startShop();
  await owner.patch(`/employees/${cashier.employee.id}`, { warehouseId: branch.id });
  await renderApp(standIn, 'owner', 'Setup');
  await press(/^Branch/);
  await press('Delete');
  await press('Delete');
  expect(await screen.findByText(/another warehouse first: Dilnoza/)).toBeOnTheScreen();
});

test('a seller who has another role now can still be chosen in Sales history', async () => {
  const shop = await startShop();
  await shop.cashier.post('/sales', shop.sale());
  await shop.owner.patch(`/employees/${shop.cashier.employee.id}`, { role: 'storekeeper' });
  await renderApp(shop.standIn, 'owner', 'SalesHistory');
  await press('Seller');
  expect(await findRow('Dilnoza')).toBeOnTheScreen();
});

test("an archived account's history opens from the archive", async () => {
  const shop = await startShop();
  await shop.owner.post('/cash-ops', shop.cashOp('income', 5000, { category: 'Scrap metal' }));
  await shop.owner.post('/cash-ops', shop.cashOp('expense', 5000));
  await shop.owner.delete(`/accounts/${shop.cashUzs.id}`);
  await renderApp(shop.standIn, 'owner', 'Setup');
  await press('Archive');
  await press('Accounts', 'radio');
  await press(/^Cash-UZS/);
  expect(await screen.findByText('Scrap metal')).toBeOnTheScreen();
});

test('nothing is shown as due on a cancelled contract', async () => {
  const shop = await startShop();
  const startDate = businessDay(Date.now());
  const terms = shop.installmentSale(await shop.addCustomer(), { startDate });
  const { id } = await shop.cashier.post('/sales', terms);
  await shop.owner.post(`/sales/${id}/void`, { reason: 'Mistake' });
  await renderApp(shop.standIn, 'owner', 'Contracts');
  await press('Cancelled', 'radio');
  await press(/Anvar Karimov/);
  await screen.findByText(/^168.000/);
  expect(screen.queryAllByText('Due')).toHaveLength(0);
});
