import assert from 'node:assert/strict';

const payCash = async ({ tap, see }) => {
  await tap(/^Pay\b/);
  await tap(/^Cash: /);
  await see('Sale completed');
};

const sellOffline = async (walk, product) => {
  walk.phone.isServerDown = true;
  await walk.scan([product.barcode]);
  await payCash(walk);
  await walk.tap('New sale');
  await walk.find(/^Sync: offline, 1 pending/);
};

export const SELLING = {
  'the cart outlives a kill, and is sold': async walk => {
    const { phone, shop, tap } = walk;
    phone.launch();
    await tap('tab-Sale');
    await payCash(walk);
    assert.equal((await shop.newest('/sales')).total, 29_000);
  },

  'shares the receipt': async ({ phone, tap }) => {
    await tap('Share');
    assert.match(phone.shared.join(), /Tea[^]*29\s000/);
    await tap('New sale');
  },

  'takes a part of that sale back': async ({ shop, open, tap, see }) => {
    await tap('tab-SalesHistory');
    await tap(/29 000/);
    await tap('Return or exchange');
    await tap('Not wanted');
    await tap(/^Soap/);
    await tap('Take back');
    await see('Hand back from');
    const { lines, paidOut } = await shop.newest('/returns');
    assert.deepEqual([lines.map(({ name }) => name), paidOut.amount], [['Soap'], 7000]);
    await open('Sale');
  },

  'an offer whose last keys come with its Enter is agreed whole': async walk => {
    const { shop, tap, keys } = walk;
    await tap('Name, barcode or IMEI');
    // "kettle", with the Russian layout on.
    await keys('луееду');
    await tap(/^Kettle/);
    await tap(/^Total/);
    await tap(/off$/i);
    await keys('40');
    await keys('00\n', 0);
    await payCash(walk);
    assert.equal((await shop.newest('/sales')).total, 96_000);
    await tap('New sale');
  },

  'a sale made offline outlives a kill, and is sent once': async walk => {
    const { phone, shop, tap, find } = walk;
    const before = await shop.newest('/sales');
    await sellOffline(walk, shop.soap);
    phone.isServerDown = false;
    phone.launch();
    await tap('tab-Sale');
    await find('Sync: up to date');
    const { number, total } = await shop.newest('/sales');
    assert.deepEqual([number, total], [before.number + 1, 7000]);
  },

  'a queued sale is sent as the app leaves, with its timers stopped': async walk => {
    const { phone, shop, pass } = walk;
    await sellOffline(walk, shop.tea);
    phone.isServerDown = false;
    phone.setForeground(false);
    await pass(3000);
    assert.equal((await shop.newest('/sales')).total, 5000);
    phone.setForeground(true);
  },

  'the call button opens the dialer': async ({ phone, shop, open, tap }) => {
    await open('ContractDetail', { contractId: shop.contract.id });
    await tap(/^Call/);
    assert.deepEqual(phone.openedUrls, [`tel:${shop.customer.phone}`]);
  },
};
