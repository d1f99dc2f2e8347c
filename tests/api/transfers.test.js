import { freshShop, invalid, refusal } from './shopFixture.js';

const shop = freshShop();
const kettles = qty => ({ productId: shop.kettle.id, qty });
const phones = (...codes) => ({
  productId: shop.phone.id,
  qty: codes.length,
  serialIds: codes.map(code => shop.serials[code].id),
});
const trySend = (lines, fields) =>
  shop.storekeeper.try.post('/transfers', { ...shop.transfer(lines), ...fields });
const send = async (...lines) => (await trySend(lines)).body;
const accept = ({ id }, body) => shop.storekeeper.try.post(`/transfers/${id}/accept`, body);
const cancel = ({ id }) => shop.storekeeper.try.post(`/transfers/${id}/cancel`);
const inBoth = async product => [
  await shop.stockOf(product),
  await shop.stockOf(product, shop.branch),
];

test('stock leaves when it is sent and arrives when it is accepted, once', async () => {
  const transfer = await send(kettles(1), kettles(2), phones('S1'));
  expect(await inBoth(shop.kettle)).toEqual([2, 0]);
  expect((await shop.serial('S1')).status).toBe('in_transit');
  expect((await accept(transfer)).body).toMatchObject({
    status: 'accepted',
    acceptedAt: '2027-03-10T05:00:00.000Z',
  });
  expect(await accept(transfer)).toMatchObject(refusal(409, 'already_done'));
  expect(await cancel(transfer)).toMatchObject(refusal(409, 'already_done'));
  expect(await inBoth(shop.kettle)).toEqual([2, 3]);
  expect(await shop.serial('S1')).toMatchObject({
    status: 'in_stock',
    warehouseId: shop.branch.id,
  });
});

test('a transfer needs two warehouses, the stock, and each tracked unit', async () => {
  expect(await trySend([kettles(1)], { toWh: shop.warehouse.id })).toMatchObject(invalid('toWh'));
  expect(await trySend([phones('S1'), kettles(3), kettles(3)])).toMatchObject(
    refusal(409, 'insufficient_stock', { line: 1, left: 5 })
  );
  expect(await trySend([{ ...phones('S1'), qty: 2 }])).toMatchObject(invalid('serialIds'));
  expect(await trySend([phones('S1', 'S1')])).toMatchObject(invalid('serialIds'));
  expect((await shop.serial('S1')).status).toBe('in_stock');
});

test('a shortage needs a note, and returns to the source unit by unit', async () => {
  const transfer = await send(kettles(2), phones('S1', 'S2'));
  const note = 'Lost on the road';
  const wrong = [
    [{ lines: [phones('S2')] }, 'note'],
    [{ lines: [kettles(3)], note }, 'qty'],
    [{ lines: [kettles(0.5)], note }, 'qty'],
    [{ lines: [phones('S3')], note }, 'serialIds'],
    [{ lines: [{ productId: shop.phone.id, qty: 1 }], note }, 'serialIds'],
    [{ lines: [{ productId: shop.cable.id, qty: 1 }], note }, 'productId'],
  ];
  for (const [body, field] of wrong)
    expect(await accept(transfer, body)).toMatchObject(invalid(field));

  expect((await accept(transfer, { lines: [phones('S2')], note })).body).toMatchObject({
    status: 'partial',
    lines: [{ acceptedQty: 0 }, { acceptedQty: 1 }],
  });
  expect([await inBoth(shop.kettle), await inBoth(shop.phone)]).toEqual([
    [5, 0],
    [2, 1],
  ]);
  expect((await shop.serial('S1')).warehouseId).toBe(shop.warehouse.id);
});

test('cancelling puts everything back', async () => {
  expect((await cancel(await send(kettles(5), phones('S1')))).body.status).toBe('cancelled');
  expect(await inBoth(shop.kettle)).toEqual([5, 0]);
  expect((await shop.serial('S1')).status).toBe('in_stock');
});

test('a storekeeper with a warehouse sends, cancels and accepts only there', async () => {
  const assign = ({ id }) =>
    shop.owner.patch(`/employees/${shop.storekeeper.employee.id}`, { warehouseId: id });
  const listed = async direction => (await shop.storekeeper.get('/transfers', { direction })).items;
  await assign(shop.warehouse);
  const transfer = await send(kettles(1));
  expect((await accept(transfer)).status).toBe(403);
  expect([await listed('outgoing'), await listed('incoming')]).toEqual([[transfer], []]);
  await assign(shop.branch);
  expect([(await trySend([kettles(1)])).status, (await cancel(transfer)).status]).toEqual([
    403, 403,
  ]);
  expect((await accept(transfer)).status).toBe(200);
  expect(await shop.list('/transfers', { status: 'sent' })).toEqual([]);
});

test('a warehouse cannot be deleted with goods on their way to it', async () => {
  await send(kettles(1));
  expect(await shop.owner.try.delete(`/warehouses/${shop.branch.id}`)).toMatchObject(
    refusal(409, 'in_use')
  );
});
