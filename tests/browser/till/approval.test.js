import { openApp } from '../../support/browser/openApp.js';
import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { openTill } from './atTheTill.js';

const PIN = '4829';

const typePin = async ({ button }, pin, submitLabel) => {
  for (const digit of pin) await button(digit).click();
  await button(submitLabel).click();
};

test('a phone is sold cheaply by PIN, and returned from its story once the owner allows it from afar', async () => {
  const shop = await startShop();
  const options = { size: SMALL_PHONE, language: 'ru' };
  const owner = await openApp(shop.server, { login: 'owner', ...options });
  const { t } = owner;
  const faults = [];
  const look = async (app, name) => {
    await app.screenshot(`approval-${options.language}-${name}`);
    faults.push(...(await app.audit()).map(fault => [name, fault]));
  };

  await owner.page.getByTestId('tile-Setup').click();
  await owner.button(t('approvals:pin.set')).click();
  await typePin(owner, PIN, t('approvals:pin.next'));
  await look(owner, '1-setting');
  await typePin(owner, PIN, t('common:save'));
  await owner.button(t('approvals:pin.change')).waitFor();
  await owner.button(t('common:back')).click();

  const till = await openTill(shop, 'cashier', options);
  await till.scan('S1');
  await till.row(`${t('common:total')}: `).click();
  await till.field(t('sale:haggle.offer')).fill('2300000');
  await till.button(t('sale:haggle.askOwner')).click();
  await typePin(till, '1111', t('approvals:allow'));
  await till.text(t('approvals:errors.wrong_pin', { left: 4 })).waitFor();
  await look(till, '2-asking');
  await typePin(till, PIN, t('approvals:allow'));
  await till.text(t('approvals:title')).waitFor({ state: 'hidden' });
  await look(till, '3-allowed');
  await till.pay();
  await till.complete();

  await till.scan('S1');
  await till.button(t('story:open')).click();
  await till.text(t('story:events.received')).waitFor();
  await look(till, '4-story');
  await till.button(t('story:takeBack')).click();
  await till.text(t('returns:reasons.changedMind')).click();
  await till.button(t('returns:takeBack')).click();
  await till.text(t('approvals:state.waiting')).waitFor();
  await look(till, '5-return');
  await till.button(t('common:close')).click();
  await till.button(t('common:back')).click();
  await till.button(t('story:takeBack')).waitFor();
  await till.button(t('common:back')).click();
  await till.page.getByTestId('tab-Home').click();

  // Until its next pull, the owner's Home may still show the sale that the PIN allowed.
  await owner.text(t('approvals:return.title', { number: 1 })).waitFor();
  await owner.button(t('approvals:allow')).scrollIntoViewIfNeeded();
  await look(owner, '6-home');
  await owner.button(t('approvals:allow')).click();
  await till.row(/Aziz/).waitFor();
  await look(till, '7-told');
  await till.row(/Aziz/).click();
  await till.button(t('returns:takeBack')).click();
  await till.button(t('sale:receipt.share')).waitFor();

  const parties = { by: shop.cashier.employee.id, approvedBy: shop.owner.employee.id };
  expect((await shop.owner.get('/returns')).items).toMatchObject([
    { total: 2_300_000, ...parties },
  ]);
  expect(faults).toEqual([]);
});
