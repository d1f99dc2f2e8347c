import { screen } from '@testing-library/react-native';

import { MAX_AMOUNT } from '../../domain/limits.js';
import { overspend, oversellKettles, sellSerialTwice } from '../support/offlineWork.js';
import { press, renderApp, startSampleShop, type } from '../support/renderApp.js';

const openReview = async (prepare, reason) => {
  const shop = await startSampleShop();
  const record = await prepare(shop);
  await renderApp(shop.standIn, 'owner', 'Reviews');
  await press(reason);
  return { ...shop, record };
};

const untilResolved = () => screen.findByText('Nothing to review');

test('an oversale is confirmed as it stands', async () => {
  const { owner, record } = await openReview(oversellKettles, /Insufficient stock/);
  expect(screen.getByText('Kettle — Insufficient stock: 5 left')).toBeOnTheScreen();
  await press('Confirm');

  await untilResolved();
  expect(await owner.get(`/sales/${record.id}`)).toMatchObject({ status: 'done', flags: [] });
});

test('a sale whose serial was gone is confirmed only with a unit that is in stock', async () => {
  const { owner, record } = await openReview(sellSerialTwice, /serial is not available/);
  await press('Confirm');
  expect(screen.getByText('Required')).toBeOnTheScreen();

  await press('Real serial: Phone: Choose');
  expect(screen.queryByRole('button', { name: 'S1' })).toBeNull();
  await press('S3');
  await press('Confirm');

  await untilResolved();
  expect((await owner.get(`/sales/${record.id}`)).lines).toMatchObject([{ serialCode: 'S3' }]);
});

test('a rejected sale says what is handed back, and is voided with the reason', async () => {
  const { owner, record, cashUzs } = await openReview(oversellKettles, /Insufficient stock/);
  await press('Reject');
  expect(await screen.findByText(/^Hand back from Cash-UZS/)).toBeOnTheScreen();
  await type('Reason', 'Typed 7 for 1');
  await press('Reject');

  await untilResolved();
  expect(await owner.get(`/sales/${record.id}`)).toMatchObject({
    void: { reason: 'Typed 7 for 1' },
  });
  expect(await owner.get(`/accounts/${cashUzs.id}`)).toMatchObject({ balance: 0 });
});

test('a held sale whose total is past the limit can still be opened and dismissed', async () => {
  await openReview(shop => oversellKettles(shop, { qty: 5, price: MAX_AMOUNT }), /Held/);
  await press('Dismiss');
  await type('Reason', 'A slip');
  await press('Dismiss');
  expect(await untilResolved()).toBeOnTheScreen();
});

describe('a held expense of 60,000 from 50,000', () => {
  const balanceOf = async ({ owner, cardUzs }) =>
    (await owner.get(`/accounts/${cardUzs.id}`)).balance;

  test('is posted as it was once the owner allows the overdraft', async () => {
    const shop = await openReview(overspend, /Insufficient balance/);
    await press('Post');
    await press('Allow');
    await untilResolved();
    expect(await balanceOf(shop)).toBe(-10_000);
  });

  test("never carries its so'm over to a dollar account", async () => {
    await openReview(overspend, /Insufficient balance/);
    await press('Account: Card-UZS');
    await press(/^Cash-USD/);
    await press('Post');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60 000');
    expect(screen.getByText(/^This was typed as 60.000.so'm/)).toBeOnTheScreen();
  });

  test('is dismissed with a note, and posts nothing', async () => {
    const shop = await openReview(overspend, /Insufficient balance/);
    await press('Dismiss');
    await type('Reason', 'Paid from her own pocket');
    await press('Dismiss');
    await untilResolved();
    expect(await balanceOf(shop)).toBe(50_000);
  });
});

test('a held sale that could not be read can still be opened and dismissed', async () => {
  await openReview(shop => oversellKettles(shop, { qty: 'two', price: {} }), /Unreadable entry/);
  await press('Dismiss');
  await type('Reason', 'Nonsense');
  await press('Dismiss');
  expect(await untilResolved()).toBeOnTheScreen();
});
