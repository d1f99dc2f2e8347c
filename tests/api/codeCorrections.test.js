import { freshShop, invalid, refusal } from './shopFixture.js';

const shop = freshShop();
const correct = (code, codes, note) =>
  shop.owner.try.patch(`/serials/${shop.serials[code].id}`, { codes, note });
const corrections = () => shop.list('/movements', { type: 'adjust' });

test('new codes find the unit, the old one is free, and a movement shows both', async () => {
  const { cursor } = await shop.cashier.get('/changes');
  expect((await correct('S1', ['N1', 'N2'], 'Mistyped')).body).toMatchObject({ code: 'N1' });

  expect(await shop.serial('n2')).toMatchObject({ id: shop.serials.S1.id, codes: ['N1', 'N2'] });
  expect(await shop.serial('S1')).toBeUndefined();
  expect(await shop.stockOf(shop.phone)).toBe(3);
  expect((await shop.cashier.get('/changes', { cursor })).items).toContainEqual(
    expect.objectContaining({ type: 'serial', record: expect.objectContaining({ code: 'N1' }) })
  );
  expect(await corrections()).toMatchObject([
    {
      cause: 'codes_corrected',
      qtyDelta: 0,
      serialsOut: [['S1']],
      serialsIn: [['N1', 'N2']],
      note: 'Mistyped',
      byName: 'Aziz',
    },
  ]);
  expect((await correct('S2', ['S1'])).status).toBe(200);
});

test("another unit's code, a repeated one or none is refused, and nothing changes", async () => {
  const taken = code => refusal(409, 'duplicate', { field: 'codes', code });
  expect(await correct('S1', ['N1', 's2'])).toMatchObject(taken('s2'));
  expect(await correct('S1', ['N1', 'n1'])).toMatchObject(taken('n1'));
  expect(await correct('S1', [])).toMatchObject(invalid('codes'));
  expect((await correct('S1', ['S1'])).status).toBe(200);

  expect(await shop.serial('S1')).toMatchObject({ codes: ['S1'] });
  expect(await shop.serial('N1')).toBeUndefined();
  expect(await corrections()).toEqual([]);
});

test("a sold unit's sale is found by its new codes and by the one on its receipt", async () => {
  const { id } = await shop.cashier.post('/sales', shop.sale({ lines: [shop.phoneLine('S1')] }));
  await correct('S1', ['X1']);
  await correct('S1', ['N1', 'N2']);
  for (const q of ['N1', 'N2', 'S1']) {
    expect([q, await shop.list('/sales', { q })]).toMatchObject([q, [{ id }]]);
  }
  await shop.owner.post(`/sales/${id}/void`, { reason: 'Mistake' });
  expect(await shop.serial('N1')).toMatchObject({ status: 'in_stock' });
});

test('a unit stays in the cart that holds it', async () => {
  await shop.cashier.post(`/serials/${shop.serials.S1.id}/reservation`, { cartId: 'cart' });
  await correct('S1', ['N1']);
  expect(await shop.serial('N1')).toMatchObject({ status: 'reserved', reservedFor: 'cart' });
});
