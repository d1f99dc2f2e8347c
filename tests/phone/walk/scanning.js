import assert from 'node:assert/strict';

const IMEIS = ['356938035643809', '356938035643817', '490154203237518'];
// Each pace ends a frame's events, and lands the emptying of the field, at another key.
const KEY_PACES_MS = [1, 3, 7, 12, 20, 45];

const quantityOf = async ({ valueOf }, { name }) => Number(await valueOf(`Quantity of ${name}`));

const costOf = async ({ phone: { react, views }, scan }, product) => {
  Object.assign(react, { renders: 0, commits: 0 });
  Object.assign(views, { made: 0, changed: 0 });
  await scan([product.barcode], 0);
  return `${react.renders} renders in ${react.commits} commits, ${views.made} native views made and ${views.changed} changed`;
};

export const SCANNING = {
  "a keyboard scanner's IMEIs are saved whole and apart": async walk => {
    const { shop, open, tap, scan, fill, until } = walk;
    await open('Product', { productId: shop.phone.id, warehouseId: shop.warehouse.id });
    await tap('Adjust stock');
    await fill('Reason', 'Found');
    await tap('Units found');
    await scan(IMEIS.slice(0, 1));
    await scan(IMEIS.slice(1));
    assert.deepEqual([...new Set(walk.screenText().match(/\d{6,}/g))].sort(), IMEIS);
    await tap('Save');
    await until('the units', () => shop.newest('/serials', { code: IMEIS[2] }));
  },

  'a scan that adds a line': async walk => {
    const { phone, shop, open, scan, pass } = walk;
    await open('Sale');
    await scan([shop.tea.barcode]);
    await pass(3000);
    phone.felt.length = 0;
    const cost = await costOf(walk, shop.soap);
    assert.equal(await quantityOf(walk, shop.soap), 1);
    assert.deepEqual(phone.felt, ['impactMedium']);
    return cost;
  },

  'a scan that raises a quantity': async walk => {
    const cost = await costOf(walk, walk.shop.soap);
    assert.equal(await quantityOf(walk, walk.shop.soap), 2);
    return cost;
  },

  'quick scans stay apart at any pace, and behind a busy app': async walk => {
    const { tea, soap } = walk.shop;
    const codes = [tea.barcode, tea.barcode, soap.barcode];
    for (const pace of KEY_PACES_MS) await walk.scan(codes, pace);
    walk.phone.views.events.stall(300);
    await walk.scan(codes);
    assert.deepEqual([await quantityOf(walk, tea), await quantityOf(walk, soap)], [15, 9]);
  },

  'quick scans into the search field all count': async walk => {
    const { tea, soap } = walk.shop;
    for (const pace of KEY_PACES_MS) {
      await walk.tap('Name, barcode or IMEI');
      await walk.scan([tea.barcode, soap.barcode], pace);
    }
    assert.deepEqual([await quantityOf(walk, tea), await quantityOf(walk, soap)], [21, 15]);
  },

  'a typed quantity replaces the old one': async walk => {
    for (const product of [walk.shop.tea, walk.shop.soap]) {
      await walk.tap(`Quantity of ${product.name}`);
      await walk.keys('2\n');
      assert.equal(await quantityOf(walk, product), 2);
    }
  },

  'the camera adds only what its strip shows': async walk => {
    const { phone, shop, tap, until, pass } = walk;
    await tap('Scan');
    await until('the camera', () => phone.showCamera);
    phone.showCamera([
      { value: shop.tea.barcode, format: 'ean-13', down: 0.5 },
      { value: shop.soap.barcode, format: 'ean-8', down: 0.01 },
    ]);
    await pass(500);
    await tap('Close the camera');
    assert.deepEqual([await quantityOf(walk, shop.tea), await quantityOf(walk, shop.soap)], [3, 2]);
    assert.equal(phone.showCamera, null);
  },
};
