import { matchesQuery, salesQuery, totalsWith } from '../../src/pages/history/salesFilter.js';

const waiting = {
  at: '2027-03-09T19:01:00Z',
  reference: 'K7F2ABC',
  sellerId: 'ali',
  customerPhone: '+998901234567',
  lines: [{ serialCode: 'rf8n12abc' }],
  totalUzs: 1_200_000,
  credit: 0,
  tenders: [{ accountId: 'dollars', amount: 10_000 }],
  change: { accountId: 'cash', amount: 50_000 },
};

const isShown = (filter, text = '') =>
  matchesQuery(waiting, salesQuery(filter, text, '2027-03-10'));

test('a waiting sale is filed under its Tashkent day and its seller', () => {
  expect(isShown({ period: 'today' })).toBe(true);
  expect(isShown({ period: 'yesterday' })).toBe(false);
  expect(isShown({ period: 'all', sellerId: 'bek' })).toBe(false);
});

test('a search finds a waiting sale on any day, by reference, serial or phone', () => {
  const found = ['k7f2abc', 'RF8N12ABC', '(90) 123-45-67', 'S1'].map(text =>
    isShown({ period: 'yesterday' }, text)
  );
  expect(found).toEqual([true, true, true, false]);
});

test('totals count waiting sales by account, change included', () => {
  const posted = {
    count: 1,
    sold: 300_000,
    credit: 100_000,
    financed: 0,
    accounts: [{ accountId: 'cash', amount: 200_000 }],
  };
  expect(totalsWith(posted, [waiting])).toEqual({
    count: 2,
    sold: 1_500_000,
    credit: 100_000,
    financed: 0,
    accounts: [
      { accountId: 'cash', amount: 150_000 },
      { accountId: 'dollars', amount: 10_000 },
    ],
  });
});
