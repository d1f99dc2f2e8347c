import fc from 'fast-check';

import { businessDay, shiftDay } from '../../domain/businessDay.js';
import { actAs } from '../../server/commands/actAs.js';
import { readLogHead } from '../../server/commands/commandLog.js';
import { DAY, freshShop, line } from './shopFixture.js';

const FIRST_DAY = '2026-12-29';

const shop = freshShop({ now: `${FIRST_DAY}T05:00:00Z` });

const openContract = customer =>
  shop.owner.post('/sales', {
    ...shop.installmentSale(customer, { downPayment: 0, startDate: FIRST_DAY }),
    lines: [line(shop.cable, 0.1, 3500)],
  });

const namesFound = async q =>
  (await shop.list('/customers', { q, limit: 1 })).map(({ name }) => name);

const numbersFound = async (path, q) =>
  (await shop.list(path, { q, limit: 1 })).map(({ number }) => number);

test('customers and contracts are found once each, in order, page after page', async () => {
  for (const name of ['Zuhra Aliyeva', 'Aziz Aliyev', 'Botir Karimov', 'Anvar Karimov']) {
    await openContract(await shop.addCustomer({ name }));
  }
  expect(await namesFound('a')).toEqual(['Anvar Karimov', 'Aziz Aliyev', 'Zuhra Aliyeva']);
  expect(await namesFound('a kar')).toEqual(['Anvar Karimov']);
  expect(await numbersFound('/contracts', 'a')).toEqual([4, 2, 1]);
  expect(await numbersFound('/contracts', 'ali z')).toEqual([1]);
  expect(await numbersFound('/contracts', '4567')).toEqual([4, 3, 2, 1]);
});

test('a new name or phone finds a customer and all their contracts, and the old one does not', async () => {
  const customer = await shop.addCustomer();
  const { id } = await openContract(customer);
  await openContract(customer);
  await shop.owner.post(`/sales/${id}/void`, { reason: 'Mistake' });
  await shop.owner.patch(`/customers/${customer.id}`, { name: 'Anvar Soliyev' });
  await shop.owner.patch(`/customers/${customer.id}`, { phone: '935550011' });

  for (const q of ['anvar', 'sol', '0011']) {
    expect([await namesFound(q), await numbersFound('/contracts', q)]).toEqual([
      ['Anvar Soliyev'],
      [2, 1],
    ]);
  }
  for (const q of ['kar', '4567']) {
    expect([await namesFound(q), await numbersFound('/contracts', q)]).toEqual([[], []]);
  }
});

test("a search follows another server's writes", async () => {
  const other = await actAs(shop.server.services, 'owner');
  expect(await namesFound('botir')).toEqual([]);
  const { id } = await other.call('POST /customers', { name: 'Botir' });
  expect(await namesFound('botir')).toEqual(['Botir']);
  await other.call('PATCH /customers/:id', { name: 'Zuhra', deleted: true }, id);
  expect([await namesFound('botir'), await namesFound('zuhra')]).toEqual([[], []]);
  expect(await shop.list('/customers', { q: 'zuhra', archived: true })).toMatchObject([{ id }]);
});

test('a search forgets what a restore undid under a running server', async () => {
  const customer = await shop.addCustomer({ name: 'Anvar' });
  await shop.owner.patch(`/customers/${customer.id}`, { name: 'Botir' });
  expect(await namesFound('botir')).toEqual(['Botir']);
  await shop.server.database.write(1, async tables => {
    await tables.remove('commands', await readLogHead(tables));
    await tables.update('customers', { id: customer.id }, { name: 'Anvar', nameKey: 'anvar' });
  });
  await shop.addCustomer({ name: 'Zuhra' });
  expect([await namesFound('botir'), await namesFound('anvar')]).toEqual([[], ['Anvar']]);
});

test('pages of a search keep the order of the list, whatever the characters', async () => {
  for (const end of ['😀', '～', 'я', 'z', '', ' a']) await shop.addCustomer({ name: `Ali${end}` });
  expect(await shop.list('/customers', { q: 'ali', limit: 1 })).toEqual(
    await shop.list('/customers')
  );
});

test("a phone is found by four digits that are not the country's", async () => {
  await shop.addCustomer({ name: 'Anvar', phone: '901234567' });
  await shop.addCustomer({ name: 'Botir', phone: '998912345' });
  await shop.addCustomer({ name: 'Ivan', phone: '+7 912 000 99 89' });
  const expected = [
    ['+998 90 12', ['Anvar']],
    ['90 123', ['Anvar']],
    ['1234', ['Anvar']],
    ['+998 90 1', []],
    ['9989', ['Botir', 'Ivan']],
    ['+7 912', ['Ivan']],
  ];
  for (const [q, names] of expected) expect([q, await namesFound(q)]).toEqual([q, names]);
});

describe('over several months', () => {
  const DAYS_BETWEEN_SALES = [0, 2, 1, 0, 14, 16, 1, 27, 1, 0, 20, 10];
  let customers, sales;

  // Both phones end in 4567, which is also the reference of every fourth sale.
  beforeEach(async () => {
    customers = [await shop.addCustomer(), await shop.addCustomer({ phone: '935554567' }), null];
    sales = [];
    for (const [at, days] of DAYS_BETWEEN_SALES.entries()) {
      shop.clock.advance(days * DAY);
      // Keeps both sessions from going idle.
      await Promise.all([shop.owner, shop.cashier].map(client => client.get('/company')));
      const customerId = customers[at % 3]?.id;
      const body = shop.sale({
        customerId,
        reference: at % 4 === 0 ? '4567' : 'OTHER',
        lines: [line(shop.cable, 0.5, 4000 + 2 ** (at + 1))],
        ...(customerId && at % 2 === 1 && { payType: 'credit', accountId: null }),
      });
      sales.unshift(await shop[at % 2 === at % 3 ? 'cashier' : 'owner'].post('/sales', body));
    }
  });

  const isKept = (sale, { from = '0', to = '9', q, ...equal }) =>
    businessDay(sale.at) >= from &&
    businessDay(sale.at) <= to &&
    (!q || sale.reference === q || Boolean(sale.customerPhone?.endsWith(q))) &&
    Object.entries(equal).every(([field, value]) => sale[field] === value);

  test('any filters list and total exactly the sales that they keep', () => {
    const day = fc.integer({ min: -5, max: 100 }).map(days => shiftDay(FIRST_DAY, days));
    const filters = fc.record(
      {
        from: day,
        to: day,
        q: fc.constantFrom('4567', '901234567'),
        customerId: fc.constant(customers[0].id),
        sellerId: fc.constant(shop.owner.employee.id),
        payType: fc.constantFrom('cash', 'credit'),
      },
      { requiredKeys: [] }
    );
    const sparse = fc
      .tuple(filters, fc.subarray(['from', 'to', 'q', 'customerId', 'sellerId', 'payType']))
      .map(([all, names]) =>
        Object.fromEntries(Object.entries(all).filter(([name]) => names.includes(name)))
      );
    const listsAndTotals = async query => {
      const kept = sales.filter(sale => isKept(sale, query));
      expect(await shop.list('/sales', { ...query, limit: 3 })).toEqual(kept);
      expect(await shop.owner.get('/sales/totals', query)).toMatchObject({
        count: kept.length,
        sold: kept.reduce((sum, { totalUzs }) => sum + totalUzs, 0),
      });
    };
    return fc.assert(fc.asyncProperty(sparse, listsAndTotals), { seed: 1, numRuns: 200 });
  }, 60_000);
});
