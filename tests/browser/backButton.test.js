import { openApp } from '../support/browser/openApp.js';
import { startShop } from '../support/browser/startShop.js';

// The app answers a step back by returning to its own history entry.
const pressBack = async ({ page }) => {
  await page.evaluate(
    () =>
      new Promise(resolve => {
        window.addEventListener('popstate', () => window.history.state && resolve());
        window.history.back();
      })
  );
};

test("the browser's back button closes a question, a sheet, a page and a search, and then leaves", async () => {
  const { server } = await startShop();
  const app = await openApp(server, { login: 'owner' });
  const { page, button, field, text } = app;
  await page.reload();
  await page.getByTestId('tile-Setup').click();
  await button('Add warehouse').click();
  await page.getByRole('dialog').waitFor();
  await field('Name').fill('Depot');

  await pressBack(app);
  await text('Leave without saving?').waitFor();
  await pressBack(app);
  await page.getByRole('alertdialog').waitFor({ state: 'detached' });
  expect(await field('Name').inputValue()).toBe('Depot');

  await field('Name').fill('');
  await pressBack(app);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressBack(app);
  await text("Today's sales").waitFor();

  await app.tab('Sale').click();
  await page.getByRole('searchbox').fill('kettle');
  await pressBack(app);
  await button('Pay').waitFor();
  await pressBack(app);
  await text("Today's sales").waitFor();

  await page.evaluate(() => window.history.back());
  await page.waitForURL('about:blank');
});
