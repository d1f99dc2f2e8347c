import { screen } from '@testing-library/react-native';

import { press, renderApp, startSampleShop, type, waitUntilGone } from '../support/renderApp.js';
import { fill, finishReceipt, openLine, startReceipt, syncNow } from '../support/stockForms.js';

const IN_DOLLARS = { priceCurrency: 'USD', salePrice: 900, minPrice: 800, installmentPrice: 1000 };

const openDollarLine = async () => {
  const shop = await startSampleShop();
  await shop.owner.put('/company/rate', { usdRate: 13_000 });
  await startReceipt(shop);
  await press('USD', 'radio');
  await openLine('Kettle', { Quantity: '1', 'Cost price': '10', Markup: '20' });
  await press('Done');
  return shop;
};
const saveAndReadKettle = async ({ owner, kettle }) => {
  await press('Save receipt');
  await screen.findByText('Goods received');
  return owner.get(`/products/${kettle.id}`);
};

test('a product made inside a receipt has the searched name and the prices of its line', async () => {
  const shop = await startSampleShop();
  await startReceipt(shop);
  await press('Add product');
  await type('Name or barcode', 'Iron');
  await press('New product');
  await fill({ Barcode: shop.kettle.barcode, Quantity: '3', 'Cost price': '40 000', Markup: '25' });
  await press('Done');
  await screen.findByText('This barcode belongs to Kettle');
  await type('Barcode', '');
  await press('Done');

  await press(/^Iron/);
  await type('Cost price', '32 000');
  await finishReceipt(shop);
  expect((await shop.owner.get('/products', { name: 'Iron' })).items).toMatchObject([
    { salePrice: 40_000, minPrice: 40_000, installmentPrice: 40_000 },
  ]);
});

test('a marked-up price follows a new rate, and the form says so', async () => {
  const shop = await openDollarLine();
  await shop.owner.put('/company/rate', { usdRate: 13_500 });
  await syncNow();
  await screen.findByText(/^The rate has changed: \$1 = 13 500 so'm\. The receipt/);
  expect(await saveAndReadKettle(shop)).toMatchObject({ salePrice: 162_000 });
});

test('a typed price stands when the rate changes', async () => {
  const shop = await openDollarLine();
  await press(/^Kettle/);
  await type('Sale price', '159 000');
  await press('Done');
  await shop.owner.put('/company/rate', { usdRate: 13_500 });
  await syncNow();
  await screen.findByText(/The receipt and its marked-up prices/);
  expect(await saveAndReadKettle(shop)).toMatchObject({ salePrice: 159_000 });
});

test("so'm are never saved as cents when the product's currency changes unseen", async () => {
  const shop = await openDollarLine();
  await shop.owner.patch(`/products/${shop.kettle.id}`, IN_DOLLARS);
  await press('Save receipt');
  await screen.findByText(/^Now priced in another currency: Kettle/);
  expect(await saveAndReadKettle(shop)).toMatchObject({ salePrice: 1200, priceCurrency: 'USD' });
});

test("a line that is open takes the product's new currency, and keeps the rest", async () => {
  const shop = await openDollarLine();
  await press(/^Kettle/);
  await type('Markup', '30');
  await shop.owner.patch(`/products/${shop.kettle.id}`, IN_DOLLARS);
  await syncNow();
  await screen.findByDisplayValue('13.00');
  expect((await finishReceipt(shop)).lines).toMatchObject([{ markupPct: 30, salePrice: 1300 }]);
});

test('a line says when its cost is above the minimum price', async () => {
  await openDollarLine();
  await press(/^Kettle/);
  const warning = await screen.findByText(/^The minimum price, 90 000 so'm, is under this cost/);
  expect(warning).toBeOnTheScreen();
});

test('Home names what can sell under cost, until the owner mends or keeps its prices', async () => {
  const { standIn, owner, storekeeper, supplier, warehouse, kettle, cable } =
    await startSampleShop();
  const lines = [kettle, cable].map(({ id }) => ({
    productId: id,
    qty: 1,
    cost: 130_000,
    markupPct: 20,
  }));
  await storekeeper.post('/batches', { supplierId: supplier.id, warehouseId: warehouse.id, lines });
  await renderApp(standIn, 'owner');

  await press(/^Can sell under cost: \w+ and 1 more$/);
  await press('Edit');
  await fill({ 'Minimum price': '140 000', 'Installment price': '180 000' });
  await press('Save');
  await press(/^Can sell under cost: \w+$/);
  await press('Keep as is');
  await waitUntilGone('Prices under cost');
  expect((await owner.get('/cost-warnings')).items).toEqual([]);
});
