import { MINUTE, freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
const receive = (serials, qty = serials.length, { id: productId } = shop.phone) =>
  shop.storekeeper.try.post(
    '/batches',
    shop.batch([{ productId, qty, cost: 1, markupPct: 0, salePrice: 100_000, serials }])
  );
const reservation = () => `/serials/${shop.serials.S1.id}/reservation`;
const sell = (client, ...lines) => client.try.post('/sales', shop.sale({ lines }));
const unavailable = status => refusal(409, 'serial_unavailable', { code: 'S1', status });

describe('codes', () => {
  test('are trimmed and compared without case, and only whole', async () => {
    await receive([' rf8n12abc \n', '00123']);
    expect((await shop.serial('RF8N12ABC')).code).toBe('rf8n12abc');
    expect((await shop.serial('00123')).code).toBe('00123');
    expect([await shop.serial('8N12'), await shop.serial('123')]).toEqual([undefined, undefined]);
  });

  test('of a marking keep their case, and are found from the whole GS1 code', async () => {
    const marking = serial => `010478000012345421${serial}\u001d91UZF0`;
    await receive([marking('Ab3-xY9'), marking('AB3-XY9')]);
    expect((await shop.serial(`]d2${marking('Ab3-xY9')}`)).code).toBe(marking('Ab3-xY9'));
    expect(await shop.serial(marking('ab3-xy9'))).toBeUndefined();
  });

  test('may be two for a unit, and either finds it and its sale', async () => {
    await receive([['356938035643809', '356938035643817']]);
    const unit = await shop.serial('356938035643817');
    expect(unit).toEqual(await shop.serial('356938035643809'));
    await sell(shop.cashier, { ...line(shop.phone, 1, 2_500_000), serialCode: '356938035643817' });
    expect(await shop.list('/sales', { q: '356938035643817' })).toMatchObject([
      { lines: [{ serialId: unit.id }] },
    ]);
  });

  test('are unique: one known serial refuses the whole receipt, by name', async () => {
    const answer = await receive(['S4', 's1']);
    expect(answer).toMatchObject(refusal(409, 'duplicate', { line: 0, code: 's1' }));
    expect(answer.body.error.message).toContain('s1');
    expect((await receive(['S5', 'S5'])).status).toBe(409);
    expect(await shop.serial('S4')).toBeUndefined();
    expect(await shop.stockOf(shop.phone)).toBe(3);
  });

  test('are as many as the quantity, and only for tracked goods', async () => {
    expect(await receive(['S4'], 2)).toMatchObject(invalid('serials'));
    expect(await receive(['S4'], 1, shop.kettle)).toMatchObject(invalid('serials'));
  });
});

test('a serial line is one unit of its own product, named once', async () => {
  const s1 = shop.phoneLine('S1');
  expect(await sell(shop.cashier, { ...s1, qty: 2 })).toMatchObject(invalid('qty'));
  expect(await sell(shop.cashier, { ...s1, serialId: null })).toMatchObject(invalid('serialId'));
  expect(await sell(shop.cashier, { ...s1, productId: shop.kettle.id })).toMatchObject(
    invalid('serialId')
  );
  expect(await sell(shop.cashier, s1, s1)).toMatchObject(
    refusal(409, 'serial_unavailable', { line: 1 })
  );
  expect((await shop.serial('S1')).status).toBe('in_stock');
});

describe('a reservation', () => {
  beforeEach(() => shop.cashier.post(reservation(), { cartId: 'first' }));

  test('keeps out other people, other carts and transfers, but not its holder', async () => {
    const lines = [{ productId: shop.phone.id, qty: 1, serialIds: [shop.serials.S1.id] }];
    const refused = [
      await shop.owner.try.post(reservation()),
      await shop.cashier.try.post(reservation(), { cartId: 'second' }),
      await sell(shop.owner, shop.phoneLine('S1')),
      await shop.storekeeper.try.post('/transfers', shop.transfer(lines)),
    ];
    for (const answer of refused) expect(answer).toMatchObject(unavailable('reserved'));
    await sell(shop.cashier, shop.phoneLine('S1'));
    expect(await shop.serial('S1')).toMatchObject({ status: 'sold', reservedBy: null });
  });

  test('ends 30 minutes after it was last renewed', async () => {
    shop.clock.advance(20 * MINUTE);
    await shop.cashier.post(reservation(), { cartId: 'first' });
    shop.clock.advance(29 * MINUTE);
    expect((await shop.serial('S1')).status).toBe('reserved');
    shop.clock.advance(MINUTE);
    expect((await shop.serial('S1')).status).toBe('in_stock');
    expect((await shop.owner.try.post(reservation(), { cartId: 'other' })).status).toBe(200);
  });

  test('is released only by its holder, from its own cart', async () => {
    expect((await shop.owner.delete(reservation())).status).toBe('reserved');
    expect((await shop.cashier.delete(reservation(), { cartId: 'second' })).status).toBe(
      'reserved'
    );
    expect((await shop.cashier.delete(reservation())).status).toBe('in_stock');
  });
});

test('a serial in transit or in another warehouse says where it is', async () => {
  const lines = [{ productId: shop.phone.id, qty: 1, serialIds: [shop.serials.S1.id] }];
  const { id } = await shop.storekeeper.post('/transfers', shop.transfer(lines));
  expect(await sell(shop.cashier, shop.phoneLine('S1'))).toMatchObject(unavailable('in_transit'));
  await shop.storekeeper.post(`/transfers/${id}/accept`);
  const answer = await sell(shop.cashier, shop.phoneLine('S1'));
  expect(answer).toMatchObject(unavailable('elsewhere'));
  expect(answer.body.error.message).toContain('Branch');
  await shop.owner.patch(`/employees/${shop.cashier.employee.id}`, {
    warehouseId: shop.warehouse.id,
  });
  expect(await shop.cashier.try.post(reservation())).toMatchObject(unavailable('elsewhere'));
});
