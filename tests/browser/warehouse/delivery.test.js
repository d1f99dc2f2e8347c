import { imeiDoubt } from '../../../domain/imei.js';
import { openApp } from '../../support/browser/openApp.js';
import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { handsOn } from './hands.js';

const PHONES = ['Galaxy A15', 'Redmi 13'];
const ACCESSORIES = ['Case', 'Charger', 'Glass', 'Earbuds', 'Holder', 'Adapter', 'Strap'];
const NEW_PHONE = 'Honor X6';

const imei = number =>
  [...'0123456789'].map(last => `356938035643${10 + number}${last}`).find(code => !imeiDoubt(code));
/** The IMEIs of a model's two boxes. */
const boxesOf = model => [0, 2].map(box => [0, 1].map(slot => imei(model * 4 + box + slot)));

test('a delivery of ten lines outlives two kills and a lost answer, and is booked once', async () => {
  const shop = await startShop();
  for (const name of [...PHONES, ...ACCESSORIES]) {
    await shop.owner.post('/products', {
      name,
      salePrice: 1000,
      serialTracked: PHONES.includes(name),
    });
  }
  const app = await openApp(shop.server, { login: 'storekeeper', size: SMALL_PHONE });
  const { page, context } = app;
  const user = handsOn(page);

  const killAndReturn = async () => {
    await page.reload();
    await user.goTo('GoodsReceipt');
  };
  const find = async name => {
    await user.tap('Add product');
    await user.search(name);
  };
  const startPhones = async () => {
    await user.fill({ Quantity: '2', 'Cost price': '1 500 000', Markup: '20' });
    await user.flip('Two IMEIs on each unit');
    await app.field('Serials').focus();
  };
  // The last code gets no Enter, as when it is typed by hand.
  const scan = codes => page.keyboard.type(codes.flat().join('\n'));

  await user.goTo('GoodsReceipt');
  await user.pick('Supplier', 'Artel');
  await user.pick('Warehouse', 'Main');
  for (const [model, name] of PHONES.entries()) {
    await find(name);
    await user.tapRow(name);
    await startPhones();
    await scan(boxesOf(model));
    await user.tap('Done');
  }

  await find(NEW_PHONE);
  await user.tap('New product');
  await user.flip('Track by serial number');
  await startPhones();
  const [firstBox, [third, fourth]] = boxesOf(PHONES.length);
  await scan([firstBox, third]);
  await app.screenshot('delivery-before-kill');
  await killAndReturn();
  await app.field('Serials').press('Enter');
  await scan([fourth]);
  await user.tap('Done');
  await app.text('Draft from').waitFor();
  await app.screenshot('delivery-resumed');

  for (const [index, name] of ACCESSORIES.entries()) {
    await find(name);
    await user.tapRow(name);
    await user.fill({ Quantity: String(index + 1), 'Cost price': '10 000', Markup: '50' });
    await user.tap('Done');
  }

  await context.route('**/writes?*', route => route.abort());
  await context.route('**/batches', route => route.fetch().then(() => route.abort()));
  await user.tap('Save receipt');
  await user.see('No connection to the server. Try again when it is back');
  await page.goto('about:blank');
  await context.unrouteAll();
  await page.goto(shop.server.url);
  await user.goTo('GoodsReceipt');
  await user.see("9 280 000 so'm was added to what the supplier is owed");
  await app.screenshot('delivery-found');

  await user.tap('New receipt');
  await killAndReturn();
  await user.seeRow('Supplier: Choose');

  const { items: receipts } = await shop.owner.get('/batches');
  expect(receipts.map(({ total }) => total)).toEqual([9_280_000, 6_424_000]);
  expect(receipts[0].lines.map(line => [line.productName, line.qty, line.serials])).toEqual([
    ...[...PHONES, NEW_PHONE].map((name, model) => [name, 2, boxesOf(model)]),
    ...ACCESSORIES.map((name, index) => [name, index + 1, []]),
  ]);
  expect((await shop.owner.get('/products', { name: NEW_PHONE })).items).toMatchObject([
    { salePrice: 1_800_000, minPrice: 1_800_000 },
  ]);
  await expect(shop.server.check()).resolves.toBeDefined();
});
