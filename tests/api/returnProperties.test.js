import fc from 'fast-check';

import { freshShop } from './shopFixture.js';

const shop = freshShop();

const anyLine = fc.record({
  thousandths: fc.integer({ min: 1, max: 7000 }),
  total: fc.integer({ min: 2, max: 900_000 }),
});

const anyStory = fc.record({
  lines: fc.array(anyLine, { minLength: 1, maxLength: 3 }),
  way: fc.constantFrom('cashUzs', 'cardUzs', 'cashUsd', 'credit', 'installment'),
  currency: fc.constantFrom('UZS', 'USD'),
  rates: fc.array(fc.integer({ min: 1_100_000, max: 1_400_000 }), { minLength: 2, maxLength: 2 }),
  paidNowPct: fc.nat(90),
  repaidPct: fc.nat(100),
  months: fc.integer({ min: 1, max: 12 }),
  tries: fc.array(fc.tuple(fc.nat(2), fc.integer({ min: 1, max: 4000 })), { maxLength: 6 }),
});

const percentOf = (amount, percent) => Math.floor((amount * percent) / 100);
const sum = amounts => amounts.reduce((total, each) => total + each, 0);

const requestFor = (story, product, customer) => {
  const { way, paidNowPct, months, rates } = story;
  const lines = story.lines.map(({ thousandths, total }) => ({
    productId: product.id,
    qty: thousandths / 1000,
    total,
  }));
  const paidNow = percentOf(sum(lines.map(line => line.total)), paidNowPct);
  const byWay = {
    credit: { payType: 'credit', tenders: [{ accountId: shop.cashUzs.id, amount: paidNow }] },
    installment: {
      payType: 'installment',
      currency: 'UZS',
      contract: { downPayment: paidNow, months, startDate: '2027-03-10' },
    },
  };
  const common = { lines, currency: story.currency, rate: rates[0] / 100, customerId: customer.id };
  return shop.sale({ ...common, ...(byWay[way] ?? { accountId: shop[way].id }) });
};

const repay = async ({ credit, contract, customerId }, percent) => {
  const amount = percentOf(contract ? contract.total - contract.downPayment : credit, percent);
  const [kind, refId] = contract ? ['contract', contract.id] : ['debt', customerId];
  if (amount > 0) await shop.owner.post('/payments', shop.payment(kind, refId, amount));
};

const paidMonths = async ({ contractId }) =>
  contractId
    ? (await shop.owner.get(`/contracts/${contractId}`)).schedule.filter(({ paid }) => paid > 0)
    : [];

test('returns add up to exactly their sale, leave paid months alone, and all of them undo it', async () => {
  const product = await shop.owner.post('/products', {
    name: 'Rice',
    unit: 'kg',
    salePrice: 1,
    minPrice: 0,
  });
  const stock = { productId: product.id, warehouseId: shop.warehouse.id, qty: 50, reason: 'Count' };
  await shop.owner.post('/stock-adjustments', stock);
  const customer = await shop.addCustomer();
  const books = async () => {
    const { sold, returned } = await shop.owner.get('/sales/totals');
    return {
      stock: await shop.stockOf(product),
      cash: (await shop.list('/accounts')).map(({ balance }) => balance),
      debt: await shop.debtOf(customer),
      owing: (await shop.list('/contracts')).filter(({ nextDueDate }) => nextDueDate),
      net: sold - returned,
    };
  };
  const before = await books();
  expect(before.net).toBe(0);

  const play = async story => {
    await shop.owner.put('/company/rate', { usdRate: story.rates[0] / 100 });
    // Queued, as only then may an installment's line have any total.
    const sale = await shop.owner.post('/sales', shop.queued(requestFor(story, product, customer)));
    await repay(sale, story.repaidPct);
    shop.clock.advance(1000);
    await shop.owner.put('/company/rate', { usdRate: story.rates[1] / 100 });
    const monthsBefore = await paidMonths(sale);

    const left = story.lines.map(({ thousandths }) => thousandths);
    const returns = [];
    const tryReturn = async (line, thousandths) => {
      const accountId = (shop[story.way] ?? shop.cashUzs).id;
      const lines = [{ line, qty: thousandths / 1000 }];
      const { body } = await shop.owner.try.post(
        '/returns',
        shop.returnOf(sale, { lines, accountId })
      );
      expect(body.error?.code).toBe(thousandths > left[line] ? 'over_return' : undefined);
      if (body.error) return;
      left[line] -= thousandths;
      returns.push(body);
      expect(sum(returns.map(({ total }) => total))).toBeLessThanOrEqual(sale.total);
    };
    for (const [line, thousandths] of story.tries) await tryReturn(line % left.length, thousandths);
    for (const [line, rest] of left.entries()) if (rest > 0) await tryReturn(line, rest);

    expect(sum(returns.map(({ total }) => total))).toBe(sale.total);
    expect(await books()).toEqual(before);
    const months = await paidMonths(sale);
    expect(months.map(({ paid }) => paid)).toEqual(monthsBefore.map(({ paid }) => paid));
    expect(months).toEqual(
      expect.arrayContaining(monthsBefore.filter(({ status }) => status === 'paid'))
    );
  };
  await fc.assert(fc.asyncProperty(anyStory, play), { seed: 14, numRuns: 120, endOnFailure: true });
}, 120_000);
