import { businessDay, shiftDay } from '../../../domain/businessDay.js';
import { formatDay } from '../../../domain/format.js';
import { DAY, helpersFor, line } from '../../api/shopFixture.js';
import { SMALL_PHONE } from '../../support/browser/openBrowser.js';
import { startShop } from '../../support/browser/startShop.js';
import { openDesk } from '../money/openDesk.js';

test.each(['ru'])('history is summed, charted and searched in %s', async language => {
  const shop = await startShop();
  const { owner, cashier } = shop;
  const { sale, queued, addCustomer, phoneLine } = helpersFor(shop, Date);
  const name = 'Установка защитного стекла на телефон';
  const film = await owner.post('/products', { name, salePrice: 300_000, service: true });
  for (const ago of [1, 2, 3, 5, 6]) {
    await cashier.post('/sales', queued(sale({ lines: [line(film, ago)] }), ago * DAY));
  }
  await owner.post(
    '/sales',
    sale({ customerId: (await addCustomer()).id, lines: [phoneLine('S1')] })
  );
  const { id: saleId } = await cashier.post(
    '/sales',
    sale({ lines: [line(shop.kettle, 3, 95_000)] })
  );
  const lines = [{ line: 0, qty: 1 }];
  await owner.post('/returns', { saleId, lines, reason: 'Xato', accountId: shop.cashUzs.id });

  const app = await openDesk(shop, 'owner', { size: SMALL_PHONE, language });
  const { t, page } = app;
  const look = async (state, words) => {
    await app.text(words).scrollIntoViewIfNeeded();
    await app.screenshot(`history-${language}-${state}`);
    expect([state, await app.audit()]).toEqual([state, []]);
  };
  await app.openSection('SalesHistory');
  await look('today', /530\s000/);
  await app.radio(t('history:period.range')).click();
  await page.getByRole('slider').click({ position: { x: 5, y: 30 } });
  await look('chart', /: 1\s800\s000/);
  expect(await page.getByRole('slider').getAttribute('aria-valuetext')).toContain(
    formatDay(shiftDay(businessDay(Date.now()), -6))
  );
  await app.radio(t('history:view.seller')).click();
  await look('sellers', 'Dilnoza');
  await app.radio(t('history:view.product')).click();
  await app.see(/5\s100\s000/);
  await look('products', name);

  await app.press(t('history:branch'));
  await app.row('Branch').click();
  await look('branch', t('history:none'));
  await app.press('Branch');
  await app.row(t('history:allBranches')).click();
  await page.getByLabel(t('history:search')).fill('каримов');
  await look('search', 'Anvar Karimov');
  await app.seeNo('Kettle');
});
