import { freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
const add = fields => shop.owner.try.post('/products', { name: 'Cola', salePrice: 1, ...fields });
const change = ({ id }, body) => shop.owner.try.patch(`/products/${id}`, body);
const namesWith = async barcode =>
  (await shop.list('/products', { barcode })).map(({ name }) => name);
const taken = field => refusal(409, 'duplicate', { field, name: 'Cola' });

test('any barcode finds its product, in any form, and each is kept once', async () => {
  const moreBarcodes = ['036000291452', 'can-1', 'CAN-1', 'first'];
  const { body: cola } = await add({ barcode: 'FIRST', moreBarcodes });
  expect(cola.moreBarcodes).toEqual(['036000291452', 'CAN-1']);
  for (const code of ['first', '0036000291452', 'can-1']) {
    expect(await namesWith(code)).toEqual(['Cola']);
  }
  await change(cola, { name: 'Cola 1 l' });
  expect(await namesWith('can-1')).toEqual(['Cola 1 l']);
  await change(cola, { barcode: 'CAN-1', moreBarcodes: ['FIRST'] });
  expect(await namesWith('first')).toEqual(['Cola 1 l']);
  expect(await namesWith('036000291452')).toEqual([]);
});

test('a barcode belongs to one active product, as its first or as a further one', async () => {
  const { body: cola } = await add({ barcode: 'A1', moreBarcodes: ['B2'] });
  expect(await add({ barcode: 'b2' })).toMatchObject(taken('barcode'));
  expect(await add({ moreBarcodes: ['A1'] })).toMatchObject(taken('moreBarcodes'));
  expect(await change(shop.kettle, { moreBarcodes: ['B2'] })).toMatchObject(taken('moreBarcodes'));

  await change(cola, { deleted: true });
  expect((await change(shop.kettle, { moreBarcodes: ['B2'] })).status).toBe(200);
  expect(await change(cola, { deleted: false })).toMatchObject(refusal(409, 'duplicate'));
  await change(cola, { name: 'Old cola' });
  expect(await namesWith('B2')).toEqual(['Kettle']);
});

test('products that are added together cannot share a barcode, or bring too many', async () => {
  const products = [{ moreBarcodes: ['B2'] }, { barcode: 'B2' }].map(codes => ({
    name: 'Cola',
    salePrice: 1,
    ...codes,
  }));
  const imported = await shop.owner.try.post('/product-imports', { products });
  expect(imported).toMatchObject(taken('barcode'));
  const moreBarcodes = Array.from({ length: 21 }, (_, n) => `C${n}`);
  expect(await add({ moreBarcodes })).toMatchObject(invalid('moreBarcodes'));
});

test('a sold line keeps both IMEIs, whichever was scanned', async () => {
  const codes = ['356938035643809', '356938035643817'];
  const unit = {
    productId: shop.phone.id,
    qty: 1,
    cost: 2_500_000,
    markupPct: 0,
    serials: [codes],
  };
  await shop.owner.post('/batches', shop.batch([unit]));
  const lines = [{ ...line(shop.phone, 1, 2_500_000), serialCode: codes[1] }];
  const sale = await shop.cashier.post('/sales', shop.sale({ lines }));
  expect(sale.lines).toMatchObject([{ serialCode: codes[0], moreSerialCodes: [codes[1]] }]);
  expect(await shop.owner.get(`/sales/${sale.id}`)).toEqual(sale);
});
