import { MISTAKE, lateWorkIn } from './lateWork.js';
import { MINUTE, freshShop, line, refusal } from './shopFixture.js';

const shop = freshShop();
const { post, deliver, ringUp, count, countOf, receiptOf, voidSale, ...review } = lateWorkIn(shop);
const { reviews, differences, resolve } = review;

const shelved = async () =>
  (await shop.list('/serials', { warehouseId: shop.warehouse.id }))
    .filter(({ status }) => status === 'in_stock')
    .map(({ code }) => code)
    .sort();
const writeOff = (code, qty = 2) => count(shop.phone, qty, { serialIds: [shop.serials[code].id] });
const sellUnit = code => post('/sales', shop.sale({ lines: [shop.phoneLine(code)] }));

test.each([
  ['id', () => shop.phoneLine('S1')],
  ['code', () => ({ ...line(shop.phone, 1, 2_500_000), serialCode: 's1' })],
])('a late sale of one that a count wrote off, named by its %s, sells it', async (_, lineOf) => {
  const send = ringUp([lineOf()]);
  await writeOff('S1');
  expect(await send()).toMatchObject({ flags: [], lines: [{ serialId: shop.serials.S1.id }] });
  expect(await shop.serial('S1')).toMatchObject({ status: 'sold' });
  expect([await shelved(), await differences()]).toEqual([['S2', 'S3'], [0]]);
});

test('one that is written off is not sold live', async () => {
  await writeOff('S1');
  const sale = shop.sale({ lines: [shop.phoneLine('S1')] });
  expect(await shop.cashier.try.post('/sales', sale)).toMatchObject(refusal(404, 'not_found'));
});

describe('when a count saw the one that was rung up, and missed another', () => {
  let sale;
  beforeEach(async () => {
    const send = ringUp([shop.phoneLine('S1')]);
    await writeOff('S2');
    sale = await send();
  });
  const confirmAs = code =>
    resolve(sale, 'confirm', { correction: { serials: [{ line: 0, code }] } });

  test('the owner is asked, and can name the one that was written off', async () => {
    expect(await reviews('sale')).toMatchObject([
      { details: [{ code: 'serial_unavailable', details: { status: 'counted' } }] },
    ]);
    await confirmAs('S2');
    expect([await shelved(), await differences()]).toEqual([['S1', 'S3'], [0]]);
  });

  test('or say that the count was wrong', async () => {
    await confirmAs('S1');
    expect(await shelved()).toEqual(['S3']);
  });
});

test('one that was sold and returned offline, and then counted, stays on the shelf', async () => {
  const send = ringUp([shop.phoneLine('S1')]);
  const back = shop.queued({ lines: [{ line: 0, qty: 1 }], reason: 'Not wanted' });
  shop.clock.advance(MINUTE);
  await count(shop.phone, 3);
  const sale = await send();
  const { reviewId } = await post('/returns', { ...back, saleId: sale.id });

  await resolve(sale, 'confirm');
  await post(`/reviews/${reviewId}/resolve`, { action: 'confirm' });

  expect([await shelved(), await shop.stockOf(shop.phone)]).toEqual([['S1', 'S2', 'S3'], 3]);
});

test.each([[MISTAKE], [{}]])(
  'a count finds one that the books had sold, and a void with %j adds no second',
  async fields => {
    const sale = await sellUnit('S1');
    await count(shop.phone, 3, { serials: ['S1'] });
    await voidSale(sale, fields);
    expect(await shop.serial('S1')).toMatchObject({ id: shop.serials.S1.id, status: 'in_stock' });
    expect(await shop.stockOf(shop.phone)).toBe(3);
  }
);

test('voiding a mistake leaves the unit with the buyer who took it since', async () => {
  const mistake = await sellUnit('S1');
  await count(shop.phone, 3, { serials: ['S1'] });
  await sellUnit('S1');
  await voidSale(mistake, MISTAKE);
  expect(await shelved()).toEqual(['S2', 'S3']);
});

test.each([
  ['found it', 3, ['S1'], ['S1', 'S2', 'S3']],
  ['did not', 2, [], ['S2', 'S3']],
])('one that a transfer was short of, where a count %s', async (_, qty, serials, left) => {
  const productId = shop.phone.id;
  const lines = [{ productId, qty: 1, serialIds: [shop.serials.S1.id] }];
  const { id } = await post('/transfers', shop.transfer(lines));
  await count(shop.phone, qty, { serials });
  await post(`/transfers/${id}/accept`, { lines: [{ productId, qty: 0 }], note: 'Not packed' });
  expect(await shelved()).toEqual(left);
});

test('one that a count finds in another warehouse leaves the first', async () => {
  await count(shop.phone, 1, { warehouseId: shop.branch.id, serials: ['S1'] });
  expect([await shelved(), await shop.stockOf(shop.phone)]).toEqual([['S2', 'S3'], 2]);
});

test('one that is on the shelf cannot also be found', async () => {
  const twice = countOf(shop.phone, 4, { serials: ['S1'] });
  expect((await shop.owner.try.post('/stock-adjustments', twice)).status).toBe(409);
});

test('a late receipt takes over the one that a count found first', async () => {
  const at = shop.clock.now();
  shop.clock.advance(MINUTE);
  await count(shop.phone, 4, { serials: ['N1'] });
  const { cursor } = await shop.owner.get('/changes');
  const { body } = await deliver(at, '/batches', receiptOf(shop.phone, 2, ['N1', 'N2']));
  const { items } = await shop.owner.get('/changes', { cursor });
  expect(items.find(({ record }) => record?.code === 'N1').record.batchId).toBe(body.id);
  expect([await shelved(), await differences()]).toEqual([['N1', 'S1', 'S2', 'S3'], [-1]]);
});

test('a count made on a list of units that has since changed is refused, though it adds up', async () => {
  const listedIds = ['S1', 'S2', 'S3'].map(code => shop.serials[code].id);
  const lostS3 = { serialIds: [shop.serials.S3.id], listedIds };
  const sale = await sellUnit('S1');
  await post('/batches', receiptOf(shop.phone, 1, ['N1']));
  const refused = await shop.owner.try.post('/stock-adjustments', countOf(shop.phone, 2, lostS3));
  expect(refused.body.error.details).toMatchObject({ reason: 'unitsChanged' });
  expect(await shelved()).toEqual(['N1', 'S2', 'S3']);

  await voidSale(sale);
  await count(shop.phone, 3, { serialIds: [(await shop.serial('N1')).id] });
  await count(shop.phone, 2, lostS3);
  expect(await shelved()).toEqual(['S1', 'S2']);
});
