import { DAY, MINUTE, freshShop, refusal } from './shopFixture.js';

const shop = freshShop();

const later = (step, ms = MINUTE) => {
  shop.clock.advance(ms);
  return step();
};

const sell = fields =>
  later(() => shop.owner.post('/sales', shop.sale({ lines: [shop.phoneLine('S1')], ...fields })));

const buyBack = (productId = shop.phone.id) => {
  const lines = [{ productId, qty: 1, cost: 1_500_000, markupPct: 100, serials: ['S1'] }];
  return later(() => shop.storekeeper.try.post('/batches', shop.batch(lines)));
};

const storyFor = role => shop[role].get(`/serials/${shop.serials.S1.id}/story`);
const typesIn = ({ events }) => events.map(({ type }) => type).reverse();

describe('a phone that is bought back', () => {
  it('is the same unit on the shelf again, at its new cost', async () => {
    expect(await buyBack()).toMatchObject(refusal(409, 'duplicate'));
    const first = await sell();
    expect((await buyBack()).status).toBe(201);
    expect(await shop.serial('S1')).toMatchObject({ id: shop.serials.S1.id, status: 'in_stock' });
    expect(await shop.stockOf(shop.phone)).toBe(3);

    const costOf = async ({ id }) => (await shop.owner.get(`/sales/${id}/costs`)).lines[0].cost;
    expect([await costOf(first), await costOf(await sell())]).toEqual([2_000_000, 1_500_000]);
  });

  it('cannot also be refunded, by a return or a void, even once it is sold again', async () => {
    const first = await sell();
    await buyBack();
    const expectRefused = async () => {
      expect(await shop.owner.try.post('/returns', shop.returnOf(first))).toMatchObject(
        refusal(409, 'over_return')
      );
      expect(await shop.owner.try.post(`/sales/${first.id}/void`, { reason: 'No' })).toMatchObject(
        refusal(409, 'has_return', { reason: 'boughtBack', names: ['S1'] })
      );
    };
    await expectRefused();
    const second = await sell();
    await expectRefused();
    await shop.owner.post('/returns', shop.returnOf(second));
  });

  it('is sold again if its receipt is reversed', async () => {
    await sell();
    const { body: batch } = await buyBack();
    await later(() => shop.owner.post(`/batches/${batch.id}/reverse`, { reason: 'Wrong box' }));
    const story = await storyFor('owner');
    expect(story.status).toBe('sold');
    expect(typesIn(story)).toEqual(['received', 'sold', 'received', 'receiptReversed']);
  });

  it('does not become another product', async () => {
    await sell();
    const other = { name: 'Tablet', salePrice: 1, serialTracked: true };
    const { id } = await shop.owner.post('/products', other);
    expect(await buyBack(id)).toMatchObject(refusal(409, 'duplicate', { code: 'S1' }));
  });
});

describe("a serial's story", () => {
  it('has all that happened to it, and nothing of other units', async () => {
    const { owner, phone, serials, branch } = shop;
    const unit = [{ productId: phone.id, qty: 1, serialIds: [serials.S1.id] }];
    await sell({ lines: [shop.phoneLine('S2')] });
    const mistake = await sell();
    await later(() => owner.post(`/sales/${mistake.id}/void`, { reason: 'Mistake' }));
    const returned = await sell();
    await later(() => owner.post('/returns', shop.returnOf(returned)));
    await sell();
    await buyBack();
    const { id } = await later(() => owner.post('/transfers', shop.transfer(unit)));
    expect(typesIn(await storyFor('owner')).at(-1)).toBe('sent');
    await later(() => owner.post(`/transfers/${id}/accept`));
    const count = { productId: phone.id, warehouseId: branch.id, qty: 0, reason: 'Count' };
    await later(() => owner.post('/stock-adjustments', { ...count, serialIds: [serials.S1.id] }));

    const story = await storyFor('owner');

    expect(story.removed).toBe(true);
    expect(typesIn(story).join(' ')).toBe(
      'received sold voided sold returned sold received moved writtenOff'
    );
  });

  it('tells each role only what it may know', async () => {
    const customer = await shop.addCustomer();
    const lines = [{ ...shop.phoneLine('S1'), price: shop.phone.installmentPrice * 125 }];
    const sale = await sell({ ...shop.installmentSale(customer), lines });
    for (let day = 0; day < 2; day += 1) {
      shop.clock.advance(20 * DAY);
      await Promise.all(['owner', 'cashier', 'storekeeper'].map(storyFor));
    }
    const debt = { owed: sale.total - 100_000, contractId: sale.contractId, daysOverdue: 9 };
    const deal = { partyName: customer.name, amount: sale.total, debt };
    const secretsOf = async role =>
      (await storyFor(role)).events.map(({ partyName, amount, debt: owed }) => ({
        partyName,
        amount,
        debt: owed,
      }));
    const supplier = { partyName: shop.supplier.name };

    expect(await secretsOf('owner')).toEqual([deal, { ...supplier, amount: 2_000_000 }]);
    expect(await secretsOf('cashier')).toEqual([deal, {}]);
    expect(await secretsOf('storekeeper')).toEqual([{}, supplier]);
  });
});
