import { openApp } from '../support/browser/openApp.js';
import { LARGE_PHONE, SMALL_PHONE } from '../support/browser/openBrowser.js';
import { startServer } from '../support/browser/startServer.js';
import { startShop } from '../support/browser/startShop.js';
import { overspend, oversellKettles, sellSerialTwice } from '../support/offlineWork.js';
import { PASSWORD } from '../support/apiClient.js';

const PHONES = [
  ...['en', 'uz', 'ru'].map(language => ({ language, size: SMALL_PHONE })),
  { language: 'ru', size: LARGE_PHONE },
];

/** Opens the app with `look(name)`, which takes a picture and notes what is wrong with the screen. */
const openTour = async (server, options) => {
  const app = await openApp(server, options);
  const faults = [];
  const look = async name => {
    await app.screenshot(`${options.language}-${options.size.width}-${name}`);
    faults.push(...(await app.audit()).map(fault => `${name}: ${fault}`));
  };
  const tap = key => app.button(app.t(key)).click();
  const tapRow = key => app.button(new RegExp(app.t(key))).click();
  const enter = (key, text) => app.field(app.t(key)).fill(text);
  return { ...app, faults, look, tap, tapRow, enter };
};

const sellABillion = async ({ owner, warehouse, cashUzs, cable }) =>
  owner.post('/sales', {
    warehouseId: warehouse.id,
    currency: 'UZS',
    payType: 'cash',
    accountId: cashUzs.id,
    lines: [{ productId: cable.id, qty: 1, price: 1_000_000_000 }],
  });

describe.each(PHONES)('in $language, $size.width wide', phone => {
  test('first use and an empty shop fit', async () => {
    const server = await startServer();
    const { faults, look, tap, enter, page } = await openTour(server, phone);
    await tap('access:createShop');
    await look('new-company-faults');
    await enter('access:oneTimeCode', /One-time code: (\S+)/.exec(server.output)[1]);
    await enter('access:shopName', 'Baraka Savdo Maishiy Texnika');
    await enter('access:yourName', 'Abdurahmon Toʻxtasinov');
    await enter('access:login', 'aziz');
    await enter('access:password', PASSWORD);
    await tap('access:createShop');
    await page.getByTestId('tab-Home').waitFor({ state: 'attached' });
    await look('setup-empty');
    await tap('setup:add.account');
    await look('account-form');
    await tap('common:close');
    await tap('common:back');
    await look('home-empty');
    await tap('common:sections.reviews');
    await look('reviews-empty');
    expect(faults).toEqual([]);
  });

  test('sign-in, Home, Setup, reviews and sync fit', async () => {
    const shop = await startShop();
    for (const prepare of [sellABillion, sellSerialTwice, oversellKettles, overspend]) {
      await prepare(shop);
    }
    const tour = await openTour(shop.server, phone);
    const { faults, look, tap, tapRow, enter, page, button, text, t } = tour;
    await enter('access:login', 'owner');
    await enter('access:password', 'not the password');
    await tap('access:signIn');
    await text(t('errors:codes.wrong_password')).waitFor();
    await look('sign-in-refused');
    for (const role of ['collector', 'storekeeper', 'cashier']) {
      await tour.signIn(role);
      await look(`home-${role}`);
      await tap('access:signOut');
    }
    await tour.signIn('owner');
    await look('home-owner');

    await tap('common:sections.setup');
    await look('setup');
    await tap('setup:changeRate');
    await enter('setup:somPerDollar', '125000');
    await tap('common:save');
    await look('rate-question');
    await tap('common:cancel');
    await tap('common:close');
    await tap('common:discard');
    await button(/^Dilnoza/).click();
    await enter('common:phone', '12');
    await tap('common:save');
    await look('employee-form');
    await tapRow('setup:role');
    await look('role-picker');
    await tap('common:close');
    await tap('common:close');
    await tap('common:discard');
    await tap('common:back');

    await page.getByTestId('tile-Reviews').click();
    await look('reviews');
    await tapRow('errors:codes.serial_unavailable');
    await look('review-flagged');
    await tap('reviews:reject.flagged');
    await tour.field(t('reviews:reason')).waitFor();
    await look('review-reject');
    await tap('common:close');
    await tap('common:back');
    await tapRow('errors:codes.insufficient_balance');
    await look('review-held');
    await tap('common:back');
    await tap('common:back');

    await tour.context.setOffline(true);
    await page.getByTestId('tab-Cash').click();
    await tap('money:cash.types.income');
    await enter('common:amount', '1000000000');
    await enter('money:cash.category', 'Float');
    await tap('common:save');
    await page.getByTestId('tab-Home').click();
    await look('home-offline');
    await button(t('sync:indicator', { state: t('sync:status.offline', { pending: 1 }) })).click();
    await look('sync');
    await tap('sync:showPending');
    await look('pending');
    expect(faults).toEqual([]);
  });
});
