import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { exportBooks } from '../../server/export/exportBooks.js';
import { readBooks } from '../support/readBooks.js';
import { openSampleShop } from '../support/sampleShop.js';
import { DAY, MINUTE, line, startShop } from './shopFixture.js';

const [FIRST, SECOND, THIRD] = ['2027-03-10', '2027-03-11', '2027-03-12'];
let shop;

const booksOf = async (request, { server } = shop) => {
  const output = new PassThrough();
  const [bytes] = await Promise.all([
    buffer(output),
    exportBooks(server, { login: 'owner', language: 'en', ...request }, output),
  ]);
  return readBooks(bytes);
};

const sumOf = (rows, title) => rows.reduce((sum, row) => sum + (row[title] ?? 0), 0);
const figureIn = (books, name, account) =>
  books.Summary.find(row => row.Figure === name && row.Account === account).Value;

beforeAll(async () => {
  shop = await startShop();
  const { owner, clock, cable, kettle } = shop;
  await openSampleShop(shop.server, { prefix: 'other-' });
  const customer = await shop.addCustomer();
  await owner.post('/opening-debts', { customerId: customer.id, amount: 70_000 });
  const terms = { total: 900_000, downPayment: 0, months: 3, startDate: '2027-01-01' };
  await owner.post('/opening-contracts', { customerId: customer.id, ...terms, paid: 400_000 });
  const inDollars = { currency: 'USD', accountId: shop.cashUsd.id, rate: 12_650.55 };
  await owner.put('/company/rate', { usdRate: inDollars.rate });
  const lines = [line(kettle, 1, 801), line(cable, 1.5, 33), line(cable, 1, 31)];
  const first = await owner.post('/sales', shop.sale({ ...inDollars, lines }));

  clock.set('2027-03-10T19:00:00Z');
  await owner.post('/sales', shop.creditSale(customer, 2));
  await owner.post('/payments', shop.payment('debt', customer.id, 150_000));
  const mistaken = await owner.post('/sales', shop.sale());
  await owner.post(`/sales/${mistaken.id}/void`, { reason: 'Rung twice' });
  const expense = await owner.post('/cash-ops', shop.cashOp('expense', 9000, { category: 'sale' }));
  await owner.post(`/cash-ops/${expense.id}/reverse`, { reason: 'Never paid' });

  clock.advance(DAY);
  const back = { saleId: first.id, lines: [{ line: 0, qty: 1 }], reason: 'Too small' };
  await owner.post('/returns', { ...back, accountId: shop.cashUsd.id });
  await owner.post('/cash-counts', { accountId: shop.cashUzs.id, counted: 149_000 });
});
afterAll(() => shop.server.close());

test.each([{}, { to: FIRST }, { from: SECOND, to: SECOND }, { from: THIRD }, { to: '2027-01-01' }])(
  "for %j the lines and the summary add up to the API's totals",
  async period => {
    const books = await booksOf(period);
    const { count, sold, returned } = await shop.owner.get('/sales/totals', period);
    const summary = ['Number of sales', 'Sold', 'Returned'].map(name => figureIn(books, name));
    expect(summary).toEqual([count, sold, returned]);
    expect(sumOf(books.Sales, 'Total, UZS')).toBe(sold);
    expect(sumOf(books.Returns, 'Total, UZS')).toBe(returned);
  }
);

test("cash and stock end at the API's balances, and a day starts where the last one ended", async () => {
  const [before, after] = [await booksOf({ to: SECOND }), await booksOf({ from: THIRD })];
  for (const { name, currency, balance } of await shop.list('/accounts')) {
    const atEnd = books => figureIn(books, 'Balance at the end', name);
    expect(atEnd(after)).toBe(currency === 'USD' ? balance / 100 : balance);
    expect(figureIn(after, 'Balance at the start', name)).toBe(atEnd(before));
  }
  expect(before.Cash.length + after.Cash.length).toBe((await shop.list('/cash-ops')).length);

  const stockIn = (books, title) => books.Stock.map(row => [row.Product, row[title]]);
  const stock = (await shop.list('/stock')).filter(({ qty }) => qty > 0);
  expect(stockIn(after, 'At the end')).toEqual(stock.map(row => [row.productName, row.qty]));
  expect(stockIn(after, 'At the start')).toEqual(stockIn(before, 'At the end'));
  expect(sumOf(after.Stock, 'Cost, UZS')).toBe(7.5 * 2400 + 3 * 80_000 + 3 * 2_000_000);
});

test('each sheet says what happened', async () => {
  const books = await booksOf();
  expect(Object.keys(books).join()).toBe('Summary,Sales,Returns,Cash,Stock,Debts,Voided');
  // 46457 is 11 March 2027 to a spreadsheet: that sale was at midnight in Tashkent.
  expect(books.Sales).toMatchObject([
    { 'No.': 1, Barcode: '4780000123454', Currency: 'USD', Total: 8.01, 'Cost, UZS': 80_000 },
    { 'No.': 1, Product: 'Cable', Quantity: 1.5, Unit: 'm', Price: 0.33, Rate: 12_650.55 },
    { 'No.': 1 },
    { 'No.': 2, Time: 46_457, Customer: 'Anvar Karimov', Payment: 'Credit', Total: 200_000 },
  ]);
  expect(books.Voided).toMatchObject([{ 'No.': 3, Reason: 'Rung twice' }]);
  expect(books.Returns).toMatchObject([{ 'Sale no.': 1, Total: 8.01, Goods: 'Back in stock' }]);
  expect(books.Cash.filter(row => row.Account === 'Cash-UZS')).toMatchObject([
    { Operation: 'Debt repayment', Customer: 'Anvar Karimov', In: 150_000, Balance: 150_000 },
    { Operation: 'Sale', 'No.': 3, In: 100_000 },
    { Operation: 'Voided sale', Out: 100_000 },
    { Operation: 'Expense', Category: 'sale', Out: 9000 },
    { Operation: 'Reversal', In: 9000, Note: 'Never paid' },
    { Operation: 'Count', Out: 1000, Balance: 149_000 },
  ]);
  expect(books.Debts).toMatchObject([
    { Debt: 'Credit', Phone: '+998901234567', 'Owes us, UZS': 120_000 },
    { Debt: 'Contract', 'Owes us, UZS': 500_000, 'Overdue, UZS': 200_000, 'Next due': 46_447 },
    { Debt: 'Supplier', Name: 'Artel', 'We owe, UZS': 6_424_000 },
  ]);
});

test('a return that arrives after the next count still ends its own day right', async () => {
  const other = await startShop();
  const { owner, kettle, cashUzs, warehouse } = other;
  const fitting = await owner.post('/products', {
    name: 'Fitting',
    salePrice: 5000,
    service: true,
  });
  const sale = await owner.post('/sales', other.sale({ lines: [line(kettle, 3), line(fitting)] }));
  const lines = [0, 1].map(index => ({ line: index, qty: 1 }));
  const offline = other.queued(other.returnOf(sale, { lines }));
  other.clock.advance(DAY);
  await owner.post('/cash-counts', { accountId: cashUzs.id, counted: 200_000 });
  const shelf = { productId: kettle.id, warehouseId: warehouse.id };
  await owner.post('/stock-adjustments', { ...shelf, qty: 3, reason: 'Count' });
  other.clock.advance(MINUTE);
  await owner.post('/cash-ops', other.cashOp('expense', 9000));
  await owner.post('/returns', offline);
  const first = await booksOf({ to: FIRST }, other);
  const second = await booksOf({ from: SECOND }, other);
  await other.server.close();

  const balancesIn = books => books.Cash.map(row => [row.Operation, row.Balance]);
  const kettlesIn = books => books.Stock.find(row => row.Product === 'Kettle');
  expect(balancesIn(first)).toEqual([
    ['Sale', 305_000],
    ['Return', 200_000],
  ]);
  expect(balancesIn(second)).toEqual([
    ['Count', 95_000],
    ['Count corrected', 200_000],
    ['Expense', 191_000],
  ]);
  expect([kettlesIn(first)['At the end'], kettlesIn(second)['At the start']]).toEqual([3, 3]);
  expect(first.Returns.map(row => row.Goods)).toEqual(['Back in stock', undefined]);
});

test("another company's owner gets their own books, in the language that they ask for", async () => {
  const books = await booksOf({ login: 'other-owner', language: 'ru' });
  expect([books.Продажи, books.Возвраты, books.Касса]).toEqual([[], [], []]);
  expect(books.Остатки.map(row => row['На конец'])).toEqual([10, 5, 3]);
});

test.each([
  [{ login: 'cashier' }, 'Only an owner'],
  [{ login: 'nobody' }, 'Only an owner'],
  [{ from: SECOND, to: FIRST }, 'is after'],
])('%j is refused', (request, message) => expect(booksOf(request)).rejects.toThrow(message));
