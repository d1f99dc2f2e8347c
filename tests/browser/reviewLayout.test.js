import { openApp } from '../support/browser/openApp.js';
import { SMALL_PHONE } from '../support/browser/openBrowser.js';
import { startShop } from '../support/browser/startShop.js';
import { overpayContract, oversellKettles, sellBeforeCount } from '../support/offlineWork.js';

test.each(['ru', 'uz'])('late payments, counts and their notices fit in %s', async language => {
  const shop = await startShop();
  const contract = await overpayContract(shop);
  await sellBeforeCount(shop);
  await oversellKettles(shop);
  const { page, button, t, ...app } = await openApp(shop.server, { language, size: SMALL_PHONE });
  const faults = [];
  const look = async name => {
    await app.screenshot(`${language}-review-${name}`);
    faults.push(...(await app.audit()).map(fault => `${name}: ${fault}`));
  };
  const tap = key => button(t(key)).click();
  const open = async key => {
    await button(new RegExp(t(key))).click();
    await app.text(t('reviews:related.clashes')).waitFor();
  };

  await app.signIn('owner');
  await page.getByTestId('tile-Reviews').click();
  await look('list');
  await open('reviews:problems.count_corrected.brief');
  await look('count');
  await tap('common:back');
  await open('errors:codes.insufficient_stock');
  await look('sale');
  await tap('common:back');
  await open('reviews:problems.excess_payment.brief');
  await look('excess');
  await button(new RegExp(`^${t('money:contract.numbered', { number: 1 })}`)).click();
  await app.text(t('money:contract.schedule')).waitFor();
  await look('contract');
  await tap('common:back');
  await app.field(t('reviews:noteToMaker')).fill('Karim aka');
  await look('excess-form');
  await tap('reviews:payment.returnAll');
  await look('hand-back');
  await tap('common:close');
  await tap('reviews:payment.returnExcess');
  await page.getByRole('radio', { name: t('reviews:lists.resolved') }).click();
  await button(/^Karim Aliyev/).waitFor();
  await look('resolved');
  await tap('common:back');
  await tap('access:signOut');

  await contract.payOffline(50_000);
  await app.signIn('collector');
  await look('notices');
  await page.getByTestId('tab-Collection').click();
  await look('collection');
  expect(faults).toEqual([]);
});
