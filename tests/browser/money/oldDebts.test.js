import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { KARIM, lateBy } from '../../support/sampleDebts.js';
import { openDesk } from './openDesk.js';

test('the owner copies a debt and a contract in, and the Debt book and the statement have both', async () => {
  const shop = await startShop();
  await shop.owner.post('/customers', KARIM);
  const { startDate, days } = lateBy(5);
  const app = await openDesk(shop, 'owner', { size: SMALL_PHONE });
  const { t, page } = app;
  await app.openSection('DebtBook');
  await app.press('Old debts');

  await app.press(t('sale:customer.new'));
  await app.field(t('sale:customer.name')).fill('Zuhra');
  await app.press('Save');
  await app.field('Owed now').fill('850000');
  await app.press('Save');
  await app.see("Saved: Zuhra, 850 000 so'm");

  await app.row(KARIM.name).click();
  await app.radio('Old contract').click();
  await app.field('Contract total').fill('6000000');
  await app.field(t('sale:installment.months')).fill('6');
  await app.field('Paid after the down payment').fill('400000');
  await app.row('Start date').click();
  await page.locator('input[type=date]').fill(startDate);
  await app.press('Choose');
  await app.see("Left to pay: 5 600 000 so'm");
  await app.press('Save');
  await app.see('Saved: Karim');
  await app.press('Close');

  await app.see("6 450 000 so'm");
  await app.row(`${KARIM.name}.*5\\s600\\s000.*${days} days overdue`).click();
  await app.see('Old contract');
  expect(await app.audit()).toEqual([]);
  await app.press('Statement');
  await app.row('Share').click();
  expect((await app.clipboard()).replace(/\s/g, ' ')).toMatch(
    /Old contract: \+5 600 000.*Owes in all: 5 600 000.*Overdue: 600 000/
  );
  expect(await shop.owner.get('/sales/totals')).toMatchObject({ count: 0 });
});
