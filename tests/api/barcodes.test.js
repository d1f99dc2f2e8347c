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

test("the Russian layout and a scale's label find a product, unless the label is another's own code", async () => {
  await add({ barcode: 'SKU-7' });
  await add({ name: 'Cheese', unit: 'kg', barcode: '2200345000002' });
  await add({ name: 'Cake', barcode: '2200345009999' });
  await add({ name: 'Bun', barcode: '2200346000001' });
  const codes = ['ЫЛГ-7', '2200345012500', '2200345009999', '2200346012509'];
  expect(await Promise.all(codes.map(namesWith))).toEqual([['Cola'], ['Cheese'], ['Cake'], []]);
});

test('a unit is received and sold by its code as it is typed', async () => {
  const receive = serials => {
    const units = {
      productId: shop.phone.id,
      qty: serials.length,
      cost: 2_500_000,
      markupPct: 0,
      serials,
    };
    return shop.owner.try.post('/batches', shop.batch([units]));
  };
  await receive(['35 693803 564380 9', 'R58N12ABC']);
  expect(await receive(['356938035643809'])).toMatchObject(refusal(409, 'duplicate'));
  const lines = ['356938-03-564380-9', 'К58Т12ФИС'].map(serialCode => ({
    ...line(shop.phone, 1, 2_500_000),
    serialCode,
  }));
  const sale = await shop.cashier.post('/sales', shop.sale({ lines }));
  expect(sale.lines.map(each => each.serialCode)).toEqual(['356938035643809', 'R58N12ABC']);
  expect(await shop.list('/sales', { q: '12фис' })).toMatchObject([{ id: sale.id }]);
});
