import { settleSale } from '../../domain/settlement.js';

const currencyOf = accountId => (accountId === 'dollars' ? 'USD' : 'UZS');
const settle = (price, sale) =>
  settleSale(
    { currency: 'UZS', rate: 12_500, payType: 'cash', lines: [{ qty: 1, price }], ...sale },
    currencyOf
  );
const moved = ({ entries }) => entries.map(({ accountId, amount }) => [accountId, amount]);
const into = (accountId, amount) => ({ accountId, amount });

test('a dollar sale converts into a so’m account and not into a dollar one', () => {
  const inSom = settle(1600, { currency: 'USD', accountId: 'cash' });
  const inDollars = settle(1600, { currency: 'USD', accountId: 'dollars' });
  expect([moved(inSom), inSom.converts]).toEqual([[['cash', 200_000]], true]);
  expect([moved(inDollars), inDollars.converts]).toEqual([[['dollars', 1600]], false]);
});

test('change leaves the account that gave it', () => {
  const sale = { tenders: [into('dollars', 10_000)], change: into('cash', 250_000) };
  expect(moved(settle(1_000_000, sale))).toEqual([
    ['dollars', 10_000],
    ['cash', -250_000],
  ]);
});

test('a remainder makes a credit sale, which needs a customer', () => {
  const tenders = [into('dollars', 10_000), into('card', 1_000_000)];
  expect(settle(2_500_000, { tenders, customerId: 'c' })).toMatchObject({
    payType: 'credit',
    credit: 250_000,
  });
  expect(() => settle(2_500_000, { tenders })).toThrow('needs a customer');
});

test('tenders over the total need their change, and change never becomes debt', () => {
  const tenders = [into('cash', 200_000)];
  expect(() => settle(100_000, { tenders })).toThrow('over the total');
  expect(() =>
    settle(100_000, { tenders, change: into('cash', 150_000), customerId: 'c' })
  ).toThrow('change');
});

test('dollars within a cent settle a so’m sale, but a dollar sale is paid exactly', () => {
  const sale = { rate: 12_650, customerId: 'c' };
  expect(settle(100_000, { ...sale, tenders: [into('dollars', 791)] }).credit).toBe(0);
  expect(settle(800, { ...sale, currency: 'USD', tenders: [into('dollars', 799)] }).credit).toBe(
    126
  );
});

test('an installment takes only its down payment, which is less than the total', () => {
  const sale = downPayment => ({
    payType: 'installment',
    customerId: 'c',
    accountId: 'cash',
    contract: { downPayment },
  });
  expect(moved(settle(1_200_000, sale(200_000)))).toEqual([['cash', 200_000]]);
  expect(moved(settle(1_200_000, sale(0)))).toEqual([]);
  expect(() => settle(1_200_000, sale(1_200_000))).toThrow('less than the total');
});
