import { randomUUID } from 'node:crypto';
import { freshShop, line, refusal } from '../api/shopFixture.js';

const MEGABYTE = 2 ** 20;

const shop = freshShop();

const times = (count, make) => Array.from({ length: count }, (_, nth) => make(nth));

const pagesOf = async (path, query) => {
  const pages = [await shop.owner.get(path, query)];
  while (pages.at(-1).next) {
    pages.push(await shop.owner.get(path, { ...query, cursor: pages.at(-1).next }));
  }
  return pages;
};

describe('serials', () => {
  const receive = (...counts) =>
    shop.owner.try.post(
      '/batches',
      shop.batch(
        counts.map((qty, at) => ({
          productId: shop.phone.id,
          qty,
          cost: 100,
          markupPct: 0,
          salePrice: shop.phone.salePrice,
          serials: times(qty, nth => `U${at}X${nth}`),
        }))
      )
    );
  const TOO_MANY = refusal(400, 'invalid', { field: 'lines', reason: 'tooManySerials' });

  test('are received and sent 2,000 at once, and no more', async () => {
    expect(await receive(1000, 1001)).toMatchObject(TOO_MANY);
    const lines = (await receive(1000, 1000)).body.lines.map(({ productId, qty, serialIds }) => ({
      productId,
      qty,
      serialIds,
    }));
    const oneMore = { productId: shop.phone.id, qty: 1, serialIds: [shop.serials.S1.id] };
    const tooMany = [...lines, oneMore];
    expect(await shop.owner.try.post('/transfers', shop.transfer(tooMany))).toMatchObject(TOO_MANY);

    const accept = `/transfers/${(await shop.owner.post('/transfers', shop.transfer(lines))).id}/accept`;
    expect(await shop.owner.try.post(accept, { lines: tooMany })).toMatchObject(TOO_MANY);
    await shop.owner.post(accept, { lines });
    expect(await shop.stockOf(shop.phone, shop.branch)).toBe(2000);
  });

  test('are counted before they are read', async () => {
    const lines = times(200, () => ({ serials: Array(2000).fill(1) }));
    expect(await shop.owner.try.post('/batches', shop.batch(lines))).toMatchObject(TOO_MANY);
  });
});

test('a page of large sales or reviews ends at 4 MB, and the next one goes on', async () => {
  await shop.owner.patch(`/products/${shop.phone.id}`, { name: 'Ж'.repeat(200) });
  const unknownUnit = nth => ({
    ...line(shop.phone, 1, 2_500_000),
    serialCode: `${nth}`.padEnd(200, 'X'),
  });
  const ids = times(16, () => randomUUID());
  for (const id of ids) {
    await shop.cashier.post(
      '/sales',
      shop.queued(shop.sale({ id, lines: times(500, unknownUnit) }))
    );
  }

  for (const [path, field] of [
    ['/sales', 'id'],
    ['/reviews', 'refId'],
  ]) {
    const pages = await pagesOf(path, { limit: 1000 });
    for (const page of pages) {
      expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(4.1 * MEGABYTE);
    }
    const listed = pages.flatMap(page => page.items.map(item => item[field]));
    expect(listed.sort()).toEqual(ids.sort());
  }
});

test('the feed gives 20 reviews to a page, in a first load and later', async () => {
  const { cursor } = (await pagesOf('/changes')).at(-1);
  for (let nth = 0; nth < 45; nth += 1) {
    await shop.cashier.post(
      '/sales',
      shop.queued(shop.sale({ lines: [line(shop.cable, 0.01, 1)] }))
    );
  }
  const reviewsIn = page => page.items.filter(item => item.type === 'review' && item.record);
  for (const query of [{}, { cursor }]) {
    const reviews = (await pagesOf('/changes', query)).map(reviewsIn);
    expect(reviews.map(page => page.length)).toEqual([20, 20, 5]);
    expect(new Set(reviews.flat().map(item => item.id)).size).toBe(45);
  }
});
