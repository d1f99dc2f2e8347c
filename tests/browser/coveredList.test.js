import { openApp } from '../support/browser/openApp.js';
import { startShop } from '../support/browser/startShop.js';

test('a long list under another page keeps only the rows that were in view', async () => {
  const { server, owner } = await startShop();
  const products = Array.from({ length: 90 }, (_, n) => ({
    name: `Bolt ${n + 10}`,
    salePrice: 500,
  }));
  await owner.post('/product-imports', { products });
  const { page, button } = await openApp(server, { login: 'owner' });
  const rows = page.locator('[aria-label^="Bolt "]');

  await page.getByTestId('tile-Stock').click();
  await rows.first().click();
  await button('Back').waitFor();
  await page.waitForTimeout(1000);

  expect(await rows.count()).toBeLessThan(40);
});
