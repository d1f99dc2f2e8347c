import { openApp } from '../../support/browser/openApp.js';
import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { handsOn } from './hands.js';
import { startEmptyShop } from './startEmptyShop.js';

const FRIDGE = 'Холодильник Artel HD 341 серебристый';
const DEPOT = 'Оптовый склад Сергели';
const SUPPLIER = 'ООО «Восток Импорт Трейд»';
const IMEIS = ['356938035643809', '356938035643817'];

const addLongNamesAndLargeSums = async ({ owner, warehouse, branch, kettle, phone, serials }) => {
  await owner.patch(`/warehouses/${branch.id}`, { name: DEPOT });
  const supplier = await owner.post('/suppliers', { name: SUPPLIER, phone: '+998901234567' });
  const fridge = await owner.post('/products', { name: FRIDGE, salePrice: 1_000_000 });
  await owner.post('/batches', {
    supplierId: supplier.id,
    rate: 12_500,
    warehouseId: warehouse.id,
    lines: [
      { productId: fridge.id, qty: 12_500, cost: 8_000_000, markupPct: 12.5 },
      { productId: phone.id, qty: 1, cost: 2_000_000, markupPct: 25, serials: [IMEIS] },
    ],
  });
  const send = (...lines) =>
    owner.post('/transfers', { fromWh: warehouse.id, toWh: branch.id, lines });
  const short = await send({ productId: kettle.id, qty: 3 });
  await owner.post(`/transfers/${short.id}/accept`, {
    lines: [{ productId: kettle.id, qty: 2 }],
    note: 'Одна коробка осталась в машине',
  });
  await send(
    { productId: fridge.id, qty: 1200 },
    { productId: phone.id, qty: 2, serialIds: [serials.S1.id, serials.S2.id] }
  );
};

const startTour = async (shop, language) => {
  const app = await openApp(shop.server, { login: 'owner', language, size: SMALL_PHONE });
  const user = handsOn(app.page);
  const t = (key, values) => app.t(key, { ns: 'stock', ...values });
  const problems = [];
  const look = async name => {
    problems.push(...(await app.audit()).map(problem => `${name}: ${problem}`));
    await app.screenshot(`warehouse-${language}-${name}`);
  };
  const close = async isChanged => {
    await user.tap(t('common:close'));
    if (isChanged) await user.confirm(t('common:discard'));
  };
  const goTo = route => user.goTo(route, t('common:back'));
  return { ...app, user, t, problems, look, close, goTo };
};

const tourStock = async ({ user, t, look, close, goTo }) => {
  await goTo('Stock');
  await user.pick(t('common:warehouse'), 'Main');
  await look('stock');
  await user.tapRow(FRIDGE);
  await look('product');
  await user.tap(t('edit'));
  await look('product-form');
  await goTo('Stock');
  await user.tapRow('Phone');
  await user.text(IMEIS[0]).scrollIntoViewIfNeeded();
  await look('product-serials');
  await user.tapRow(IMEIS[0]);
  await look('story');
  await user.tap(t('shelves:correction.title'));
  await look('code-correction');
  await close();
  await user.tap(t('common:back'));
  await user.tap(t('adjust.title'));
  await user.tap(t('common:save'));
  await look('adjustment');
  await user.tapRow(t('adjust.missing'));
  await user.tapRow(IMEIS[0]);
  await look('serial-choice');
  await close();
  await close(true);
};

const tourReceipt = async ({ page, user, t, look, close, goTo }) => {
  await goTo('GoodsReceipt');
  await user.tap(t('receipt.save'));
  await look('receipt-errors');
  await user.pick(t('supplier'), SUPPLIER);
  await user.pick(t('common:warehouse'), DEPOT);
  await user.tap(t('addProduct'));
  await look('product-choice');
  await user.tapRow(FRIDGE);
  await user.fill({ [t('quantity')]: '125', [t('receipt.cost')]: '8000000' });
  await user.fill({ [t('receipt.markup')]: '25' });
  await look('receipt-line');
  await user.tap(t('done'));
  await user.tap(t('addProduct'));
  await user.tapRow('Phone');
  await user.fill({ [t('quantity')]: '1', [t('receipt.cost')]: '2000000' });
  await user.fill({ [t('receipt.markup')]: '25' });
  await user.enter(t('serials.title'), '490154203237518');
  await user.tap(t('scan'));
  await look('receipt-camera');
  await user.tap(t('done'));
  await look('receipt-serials');
  await user.tap(t('done'));
  await user.text(t('common:total')).scrollIntoViewIfNeeded();
  await look('receipt');
  await user.tap(t('addProduct'));
  await user.search(FRIDGE.toUpperCase());
  await user.tap(t('newProduct'));
  await look('receipt-new-product');
  await user.flip(t('serialTracked'));
  await user.enter(t('serials.title'), '49015420323751');
  await look('receipt-doubt');
  await page.reload();
  await goTo('GoodsReceipt');
  await close(true);
  await look('receipt-draft');
  await user.tap(t('receipt.save'));
  await user.see(t('receipt.saved'));
  await look('receipt-saved');
};

const tourTransfers = async ({ user, t, look, close, goTo }) => {
  await goTo('Transfers');
  await user.pick(t('common:warehouse'), 'Main');
  await user.choose(t('transfers.directions.outgoing'));
  const toDepot = t('transfers.toNamed', { name: DEPOT });
  await user.seeRow(toDepot);
  await look('transfers');
  await user.tapRow(`${toDepot}, Kettle`);
  await user.see(t('transfers.acceptedAt'));
  await look('transfer-partial');
  await user.tap(t('common:back'));
  await user.tapRow(`${toDepot}, ${FRIDGE}`);
  await user.see(t('transfers.acceptAll'));
  await look('transfer');
  await user.tap(t('transfers.shortage'));
  await look('shortage');
  for (const code of [IMEIS[0], 'S1']) await user.enter(t('shelves:arrival.code'), code);
  await look('shortage-counted');
  await close(true);
  await user.tap(t('common:back'));
  await user.tap(t('transfers.new'));
  await user.tap(t('transfers.send'));
  await look('new-transfer');
};

const tourHistories = async ({ user, t, look, goTo }) => {
  await goTo('Movements');
  await user.seeRow(FRIDGE);
  await look('movements');
  await user.tap(t('product'));
  await user.tapRow(FRIDGE);
  await user.tap(t('common:warehouse'));
  await user.tapRow('Main');
  await look('movements-filtered');
  await goTo('Suppliers');
  await look('suppliers');
  await user.tapRow(SUPPLIER);
  await user.see('Main');
  await look('supplier');
  await user.text('Main').click();
  await look('batch');
  await user.tap(t('common:back'));
  await user.tap(t('edit'));
  await look('supplier-form');
};

describe.each(['en', 'uz', 'ru'])('at 360 x 640 in %s', language => {
  test('long names and large sums fit every screen of the warehouse', async () => {
    const shop = await startShop();
    await addLongNamesAndLargeSums(shop);
    const tour = await startTour(shop, language);
    for (const part of [tourStock, tourReceipt, tourTransfers, tourHistories]) await part(tour);
    expect(tour.problems).toEqual([]);
  });

  test('an empty shop, and one that cannot be reached, say what to do next', async () => {
    const { user, t, look, goTo, context, problems } = await startTour(
      await startEmptyShop(),
      language
    );
    const emptyTexts = {
      Stock: 'noProducts',
      Transfers: 'transfers.noOtherWarehouse',
      Suppliers: 'suppliers.none',
      Movements: 'movements.none',
    };
    for (const [route, key] of Object.entries(emptyTexts)) {
      await goTo(route);
      await user.see(t(key));
      await look(`empty-${route}`);
    }
    await context.setOffline(true);
    await user.tap(t('movements.type'));
    await user.tapRow(t('movements.types.sale'));
    await user.see(t('errors:codes.offline'));
    await look('empty-offline');
    expect(problems).toEqual([]);
  });
});
