import { openApp } from '../support/browser/openApp.js';
import { startServer } from '../support/browser/startServer.js';
import { startShop } from '../support/browser/startShop.js';
import { overspend, oversellKettles, sellSerialTwice } from '../support/offlineWork.js';
import { PASSWORD } from '../support/apiClient.js';

const fill = async ({ field }, values) => {
  for (const [label, text] of Object.entries(values)) await field(label).fill(text);
};

const save = async ({ page, button }) => {
  await button('Save').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
};

const tabsOf = ({ page }) =>
  page.getByRole('tab').evaluateAll(tabs => tabs.map(tab => tab.getAttribute('aria-label')));

test('first use: from the one-time code to a shop with a cashier who can sign in', async () => {
  const server = await startServer();
  const app = await openApp(server);
  const { button, radio, text } = app;
  await fill(app, {
    'One-time code': /One-time code: (\S+)/.exec(server.output)[1],
    'Shop name': 'Baraka',
    'Your name': 'Aziz',
    Login: 'aziz',
    Password: 'short',
  });
  await button('Create shop').click();
  await app.page.getByRole('alert').getByText('At least 8 characters').waitFor();
  await fill(app, { Password: PASSWORD });
  await button('Create shop').click();

  await button('Add warehouse').click();
  await fill(app, { Name: 'Shop floor' });
  await save(app);
  await button('Add account').click();
  await fill(app, { Name: 'Dollars' });
  await radio('Drawer').click();
  await radio('USD').click();
  await save(app);
  await button('Set rate').click();
  await fill(app, { "So'm for one dollar": '12 650,5' });
  await save(app);
  await button('Add employee').click();
  await fill(app, { Name: 'Dilnoza', Phone: '901234567', Login: 'dilnoza', Password: PASSWORD });
  await button('Warehouse: Any warehouse').click();
  await button('Shop floor').click();
  await save(app);

  await button('Back').click();
  await button('Sign out').click();
  await app.signIn('Dilnoza');
  await text("$1 = 12 650.5 so'm").waitFor();
  expect(await tabsOf(app)).toContain('Debt book');

  await button('Sign out').click();
  await app.signIn('aziz');
  await button('Setup').click();
  await button('Dollars, $0.00, Drawer · USD').waitFor();
  await button(/^Dilnoza/).click();
  await button('Warehouse: Shop floor').waitFor();
  expect(await app.field('Phone').inputValue()).toBe('+998 90 123 45 67');
});

test('a wrong password keeps what was typed, and Enter signs in', async () => {
  const { server } = await startShop();
  const app = await openApp(server);
  await fill(app, { Login: 'cashier', Password: 'not the password' });
  await app.button('Sign in').click();
  await app.text('Wrong login or password').waitFor();
  expect(await app.field('Login').inputValue()).toBe('cashier');
  expect(await app.field('Password').inputValue()).toBe('not the password');

  await fill(app, { Password: PASSWORD });
  await app.page.keyboard.press('Enter');
  await app.text("Today's sales").waitFor();
});

test('each role sees only its own tabs', async () => {
  const { server } = await startShop();
  const app = await openApp(server);
  const seen = {};
  for (const role of ['owner', 'cashier', 'storekeeper', 'collector']) {
    await app.signIn(role);
    seen[role] = await tabsOf(app);
    await app.button('Sign out').click();
  }
  expect(seen).toEqual({
    owner: ['Home', 'Sale', 'Sales history', 'Stock', 'Cash'],
    cashier: ['Home', 'Sale', 'Sales history', 'Debt book', 'Contracts'],
    storekeeper: ['Home', 'Stock', 'Receipt', 'Transfers', 'Movements'],
    collector: ['Home', 'Collection'],
  });
});

test('Setup asks above its sheet before a rate jumps, and before typed text is lost', async () => {
  const { server, owner } = await startShop();
  const app = await openApp(server, { login: 'owner' });
  const { button, field, text } = app;
  await button('Setup').click();
  await button('Change rate').click();
  await field("So'm for one dollar").fill('125000');
  await button('Save').click();
  await text("It was $1 = 12 500 so'm and will be $1 = 125 000 so'm.").waitFor();
  await button('Cancel').click();

  await button('Close').click();
  await button('Stay').click();
  await field("So'm for one dollar").fill('12600');
  await save(app);
  expect(await owner.get('/company')).toMatchObject({ usdRate: 12_600 });
});

test('the owner confirms a real serial, rejects an oversale and posts a corrected expense', async () => {
  const shop = await startShop();
  const { server, owner, kettle, cardUzs, warehouse } = shop;
  const doubled = await sellSerialTwice(shop);
  await oversellKettles(shop);
  await overspend(shop);
  const app = await openApp(server, { login: 'owner' });
  const { button, field, text } = app;
  await button('Waiting for your review: 3').click();

  await button(/This serial is not available/).click();
  await text('S1 is already sold').waitFor();
  await button('Real serial: Phone: Choose').click();
  await button('S2').click();
  await button('Confirm').click();
  await text('Sale confirmed').waitFor();

  await button(/Insufficient stock/).click();
  await text('Insufficient stock: 5 left').waitFor();
  await button('Reject').click();
  await field('Reason').fill('Typed 7 for 1');
  await button('Reject').click();
  await text('Sale rejected').waitFor();

  await button(/Insufficient balance/).click();
  await field('Amount').fill('45 000');
  await button('Post').click();
  await text('Nothing to review').waitFor();

  const stock = await owner.get('/stock', { productId: kettle.id, warehouseId: warehouse.id });
  expect(stock.items).toMatchObject([{ qty: 5 }]);
  expect((await owner.get(`/sales/${doubled.id}`)).lines).toMatchObject([{ serialCode: 'S2' }]);
  expect(await owner.get(`/accounts/${cardUzs.id}`)).toMatchObject({ balance: 5000 });
  await server.check();
});

test('a toast never covers the button of a form in a sheet', async () => {
  const { server } = await startShop();
  const { page, button, field } = await openApp(server, { login: 'owner' });
  await page.getByTestId('tile-Setup').click();
  await button('Add warehouse').click();
  await field('Name').fill('Depot');
  await button('Save').click();
  await button('Depot').click();

  // Both are measured in one frame, as the sheet may still be sliding.
  const gap = await page.locator('[aria-modal]').evaluate(sheet => {
    const boxOf = selector => sheet.querySelector(selector).getBoundingClientRect();
    return boxOf('[aria-label=Save]').top - boxOf('[role=alert]').bottom;
  });
  expect(gap).toBeGreaterThan(0);
});
