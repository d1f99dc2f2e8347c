import { sql } from 'kysely';

import { addAdjustedSerials } from '../../server/storage/migrations/4-adjustedSerials.js';
import { freshShop, line } from './shopFixture.js';

const shop = freshShop();
const phones = (...codes) => ({
  productId: shop.phone.id,
  qty: codes.length,
  serialIds: codes.map(code => shop.serials[code].id),
});
const movementsOf = async (product, query) =>
  (await shop.list('/movements', { productId: product.id, ...query })).reverse();
const inBrief = ({ cause, qtyDelta, partyName, serialsIn, serialsOut }) => [
  cause,
  qtyDelta,
  partyName,
  [...serialsOut, ...serialsIn].map(codes => codes.join('/')).join(' '),
];
const adjustPhones = (qty, lost, serials) =>
  shop.owner.post('/stock-adjustments', {
    ...phones(...lost),
    warehouseId: shop.warehouse.id,
    qty,
    serials,
    reason: 'Wrong box',
  });

test('a cancelled transfer, an arrival and a shortage each say so, with their units', async () => {
  const send = () => shop.owner.post('/transfers', shop.transfer([phones('S1', 'S2')]));
  await shop.owner.post(`/transfers/${(await send()).id}/cancel`);
  const { id } = await send();
  await shop.owner.post(`/transfers/${id}/accept`, { lines: [phones('S2')], note: 'In the van' });

  const movements = await movementsOf(shop.phone);
  expect(movements.map(inBrief)).toEqual([
    ['receipt', 3, 'Artel', 'S1 S2 S3'],
    ['transfer_out', -2, 'Branch', 'S1 S2'],
    ['transfer_cancelled', 2, 'Branch', 'S1 S2'],
    ['transfer_out', -2, 'Branch', 'S1 S2'],
    ['transfer_in', 1, 'Main', 'S2'],
    ['shortage', 1, 'Branch', 'S1'],
  ]);
  expect(movements[0].document).toMatchObject({ type: 'batch', id: movements[0].refId });
  expect(movements.at(-1)).toMatchObject({
    type: 'transfer_in',
    note: 'In the van',
    document: { type: 'transfer', id },
  });
});

test('each line of a receipt, a sale and its void has its own units, on any page', async () => {
  const receive = (...serials) => ({ ...line(shop.phone), cost: 1, markupPct: 0, serials });
  const lines = [receive(['A1', 'A2']), receive('B')].map(each => ({ ...each, salePrice: 20_000 }));
  await shop.owner.post('/batches', shop.batch(lines));
  const sold = [shop.phoneLine('S3'), line(shop.kettle), shop.phoneLine('S1')];
  const { id } = await shop.cashier.post('/sales', shop.sale({ lines: sold }));
  await shop.owner.post(`/sales/${id}/void`, { reason: 'Mistake' });

  const movements = (await movementsOf(shop.phone, { limit: 1 })).slice(1);
  expect(movements.map(inBrief)).toEqual([
    ['receipt', 1, 'Artel', 'A1/A2'],
    ['receipt', 1, 'Artel', 'B'],
    ['sale', -1, null, 'S3'],
    ['sale', -1, null, 'S1'],
    ['void', 1, null, 'S3'],
    ['void', 1, null, 'S1'],
  ]);
  expect(movements[2].document).toEqual({ type: 'sale', id, number: 1 });
});

test('a line whose serial the owner named later has that serial', async () => {
  await shop.cashier.post('/sales', shop.sale({ lines: [shop.phoneLine('S1')] }));
  const lines = [shop.phoneLine('S1'), shop.phoneLine('S2')];
  await shop.cashier.post('/sales', shop.queued(shop.sale({ lines })));
  const soldCodes = async () =>
    (await movementsOf(shop.phone, { type: 'sale' })).flatMap(each => each.serialsOut.flat());
  expect(await soldCodes()).toEqual(['S1', 'S2']);

  const [review] = await shop.list('/reviews');
  const correction = { serials: [{ line: 0, code: 'S3' }] };
  await shop.owner.post(`/reviews/${review.id}/resolve`, { action: 'confirm', correction });
  expect(await soldCodes()).toEqual(['S1', 'S2', 'S3']);
});

test('covers, opening stock and counts are told apart', async () => {
  const warehouseId = shop.warehouse.id;
  const short = shop.queued(shop.sale({ lines: [line(shop.kettle, 7)] }));
  const { id } = await shop.cashier.post('/sales', short);
  await shop.owner.post(`/sales/${id}/void`, { reason: 'Mistake' });
  const products = [{ name: 'Iron', salePrice: 1000, qty: 4 }];
  await shop.owner.post('/product-imports', { warehouseId, products });
  const count = { productId: shop.kettle.id, warehouseId, qty: 4, reason: 'Broken' };
  await shop.owner.post('/stock-adjustments', count);

  expect((await shop.list('/movements', { type: 'adjust' })).reverse()).toMatchObject([
    { cause: 'cover', qtyDelta: 2, document: { type: 'sale', id } },
    { cause: 'cover_taken_back', qtyDelta: -2, document: { type: 'sale', id } },
    { cause: 'opening_stock', qtyDelta: 4, document: null },
    { cause: 'adjustment', qtyDelta: -1, document: null, note: 'Broken' },
  ]);
});

test('writing off one unit and finding another leaves both, with the reason', async () => {
  await adjustPhones(3, ['S1'], [['N1', 'N2']]);
  expect(await movementsOf(shop.phone, { type: 'adjust' })).toMatchObject([
    { qtyDelta: -1, note: 'Wrong box', serialsOut: [['S1']], serialsIn: [] },
    { qtyDelta: 1, note: 'Wrong box', serialsOut: [], serialsIn: [['N1', 'N2']] },
  ]);
});

test('an adjustment that was stored as one bare movement gains its units', async () => {
  await adjustPhones(2, ['S1', 'S3'], [['N1', 'N2']]);
  const { db } = shop.server.database.committed;
  await db.deleteFrom('movements').where('type', '=', 'adjust').where('n', '=', 2).execute();
  await db.updateTable('movements').set({ qtyDelta: -1000 }).where('type', '=', 'adjust').execute();
  await sql`alter table movements drop column serials`.execute(db);

  await addAdjustedSerials(db);
  expect(await movementsOf(shop.phone, { type: 'adjust' })).toMatchObject([
    { qtyDelta: -1, serialsOut: [['S1'], ['S3']], serialsIn: [['N1', 'N2']] },
  ]);
});

test('a page ends early among large documents, and the next one goes on from there', async () => {
  const receive = () =>
    shop.owner.post(
      '/batches',
      shop.batch([{ productId: shop.kettle.id, qty: 1, cost: 80_000, markupPct: 25 }])
    );
  const batches = [await receive(), await receive(), await receive()];
  const record = JSON.stringify({ ...batches[1], padding: 'x'.repeat(3_000_000) });
  await shop.server.database.committed.of(1).update('batches', { id: batches[1].id }, { record });

  expect((await shop.owner.get('/movements', { type: 'receipt' })).items).toHaveLength(2);
  const movements = await movementsOf(shop.kettle, { type: 'receipt' });
  expect(movements.slice(1).map(({ document }) => document.id)).toEqual(
    batches.map(({ id }) => id)
  );
});
