import { screen, waitFor } from '@testing-library/react-native';

import { openSection, press, type } from '../support/renderApp.js';
import { SEARCH, addGoods, openTill, quantityOf, scan, showsTotal, words } from './atTheCounter.js';

const IMEIS = ['356938035643809', '356938035643817'];
const LABEL = '2200345012500';
const NEW_CODE = '4780000555552';

const productWith = async ({ owner }, barcode) =>
  (await owner.get('/products', { barcode })).items[0];
const expectNoTrouble = () => expect(screen.queryByText(/No product has|Insufficient/)).toBeNull();

test("a scale's labels add up, a barcode's end finds its product, and a service needs no stock", async () => {
  await openTill(async shop => {
    await addGoods(shop, {
      name: 'Cheese',
      unit: 'kg',
      barcode: '2200345000002',
      salePrice: 80_000,
    });
    await shop.owner.post('/products', { name: 'Fitting', salePrice: 20_000, service: true });
  });
  await scan(LABEL);
  await type(SEARCH, LABEL);
  await press(/^Cheese, A scale/);
  expect(quantityOf('Cheese')).toBe('2.5');
  await type(SEARCH, '23454');
  await press(/^Kettle, 5/);
  await type(SEARCH, 'ашеештп');
  await press(/^Fitting, Service/);
  await showsTotal('320 000');
  expectNoTrouble();
});

test('a refusal names the IMEI that was scanned, and who holds the unit', async () => {
  await openTill(async ({ owner, serials }) => {
    await owner.patch(`/serials/${serials.S1.id}`, { codes: IMEIS });
    await owner.post(`/serials/${serials.S1.id}/reservation`, {});
  });
  await scan(IMEIS[0]);
  await scan('35 693803 564381 7');
  await screen.findByText(`${IMEIS[1]} is in a cart of Aziz`);
  expect(screen.queryByText(words(IMEIS[0]))).toBeNull();
});

describe('the owner, with a code that is unknown,', () => {
  let shop;
  const meet = async code => {
    shop = await openTill(null, 'owner');
    await scan(code);
    await press('Add product');
  };

  test("adds weighed goods from their label, with the shelf's stock and its cost", async () => {
    await meet(LABEL);
    await press('pcs', 'radio');
    const entered = {
      Name: 'Cheese',
      'Sale price': '80000',
      'On the shelf, with this one': '7.5',
      'Cost price': '60000',
    };
    for (const [label, text] of Object.entries(entered)) await type(label, text);
    await press('kg', 'radio');
    await press('Save');
    await showsTotal('100 000');
    expectNoTrouble();
    const { id: productId, barcode } = await productWith(shop, LABEL);
    expect(barcode).toBe('2200345000002');
    expect((await shop.owner.get('/stock', { productId })).items[0].qty).toBe(7.5);
  });

  test('gives it to a product, and can take it away again', async () => {
    await meet(NEW_CODE);
    await type('Name', 'Ket');
    await press('Give it to a listed product');
    await press(/^Kettle/);
    await press('Give the code');
    await showsTotal('100 000');
    expectNoTrouble();
    expect(await productWith(shop, NEW_CODE)).toMatchObject({
      name: 'Kettle',
      moreBarcodes: [NEW_CODE],
    });

    await openSection('Stock');
    await press(/^Kettle/);
    await press(/^Edit/);
    await type('Barcode 2', '');
    await press('Save');
    await waitFor(async () => expect(await productWith(shop, NEW_CODE)).toBeUndefined());
  });

  test('takes an IMEI for a unit, and not for a barcode', async () => {
    await meet(IMEIS[0]);
    await press('Give it to a listed product');
    await press(/^Phone/);
    await screen.findByLabelText(`Remove ${IMEIS[0]}`);
    await press('Save');
    await showsTotal('2 500 000');
    expectNoTrouble();
    expect(await productWith(shop, IMEIS[0])).toBeUndefined();
  });
});
