import { screen } from '@testing-library/react-native';

import { MAX_AMOUNT } from '../../domain/limits.js';
import {
  openOverdueContract,
  overpayContract,
  overspend,
  oversellKettles,
  sellBeforeCount,
  sellSerialTwice,
} from '../support/offlineWork.js';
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

test("a sale's entry lists its money, and links to the sale that took its unit", async () => {
  await openReview(sellSerialTwice, /serial is not available/);
  expect(screen.getByText('Cash-UZS')).toBeOnTheScreen();
  await press(/^Sale № 1, /);
  expect(await screen.findByRole('button', { name: /^Void/ })).toBeOnTheScreen();
});

test('a changed warehouse is named as the reason, and not the role', async () => {
  const sellAfterMoving = async shop => {
    const { owner, cashier, branch } = shop;
    await owner.patch(`/employees/${cashier.employee.id}`, { warehouseId: branch.id });
    return oversellKettles(shop, { qty: 1 });
  };
  await openReview(sellAfterMoving, /Another warehouse/);
  expect(screen.getByText(/but the employee now belongs to another warehouse$/)).toBeOnTheScreen();
  expect(screen.queryByText(/role/)).toBeNull();
});

test('on a new phone, an excess names its customer and closed contract, and is handed back', async () => {
  const { owner, cashUzs } = await openReview(overpayContract, /^Karim Aliyev.*More than was owed/);
  expect(screen.getByText(/^200.000.so'm of it is more than was owed/)).toBeOnTheScreen();
  await screen.findByRole('button', { name: /^Contract № 1, Left to pay: 0/ });
  expect(screen.getByRole('button', { name: /^Payment, 700.000.so'm.*Dilnoza/ })).toBeOnTheScreen();
  await type('Note for the employee', 'He came in');
  await press('Hand back the excess');
  await untilResolved();
  expect(await owner.get(`/accounts/${cashUzs.id}`)).toMatchObject({ balance: 1_000_000 });

  await press('Decided', 'radio');
  await press(/^Karim Aliyev/);
  const ending = /^Payment confirmed. 200.000.so'm went back. Owner’s note: He came in/;
  expect(await screen.findByText(ending)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Hand back/ })).toBeNull();
});

test('one of two payments for the same month is handed back', async () => {
  const payTwice = async shop => {
    const contract = await openOverdueContract(shop);
    await contract.payAtDesk(333_000);
    await contract.payOffline(333_000);
    return contract;
  };
  const { owner, record } = await openReview(payTwice, /Crossed another payment/);
  await press('Hand back all');
  expect(screen.getByText(/^333.000.so'm leaves the account for Karim Aliyev/)).toBeOnTheScreen();
  await press('Hand back all');
  await untilResolved();
  expect(await owner.get(`/contracts/${record.contractId}`)).toMatchObject({ paid: 333_000 });
});

test('a count that a late sale corrected shows both differences, and is only confirmed', async () => {
  await openReview(sellBeforeCount, /^Count: Kettle/);
  expect(screen.getByText(/^An entry of .1 by Dilnoza/)).toBeOnTheScreen();
  expect(screen.getByText('Difference at first')).toBeOnTheScreen();
  await screen.findByRole('button', { name: /^Sale № 1/ });
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
  await press('Confirm');
  await untilResolved();
});

test("a sale's entry lists each tender and the change with their accounts", async () => {
  const sellForDollars = ({ cashier, warehouse, kettle, cashUzs, cashUsd }) =>
    cashier.post('/sales', {
      warehouseId: warehouse.id,
      currency: 'UZS',
      rate: 12_500,
      payType: 'cash',
      lines: [{ productId: kettle.id, qty: 1, price: 100_000 }],
      tenders: [{ accountId: cashUsd.id, amount: 1000 }],
      change: { accountId: cashUzs.id, amount: 25_000 },
    });
  await openReview(sellForDollars, /More change than the drawer held/);
  for (const text of ['Paid into: Cash-USD', '$10.00', 'Change from: Cash-UZS', /^25.000.so'm$/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
