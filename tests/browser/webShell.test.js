import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { auditLayout } from '../support/browser/auditLayout.js';
import { buildFolder } from '../support/browser/buildApp.js';
import { closeAll, scratchFolder } from '../support/browser/cleanUp.js';
import { openApp } from '../support/browser/openApp.js';
import { startServer } from '../support/browser/startServer.js';
import { startShop } from '../support/browser/startShop.js';

const rewrite = (file, change) => writeFileSync(file, change(readFileSync(file, 'utf8')));

test('the app reloads with the server gone, and with the network off', async () => {
  const { server } = await startShop();
  const { page, context, tab, whenInstalled } = await openApp(server, { login: 'cashier' });
  await whenInstalled();

  await server.kill();
  await page.reload();
  await tab('Home').waitFor();

  await context.setOffline(true);
  await page.reload();
  await tab('Home').waitFor();
  const fonts = await page.evaluate(async () =>
    [...(await document.fonts.ready)].map(font => font.status)
  );
  expect([...fonts]).toEqual(['loaded', 'loaded', 'loaded']);
});

test('a reload brings a new build, which then replaces the kept one', async () => {
  const webRoot = scratchFolder();
  cpSync(buildFolder(), webRoot, { recursive: true });
  const server = await startServer({ webRoot });
  const { page, whenInstalled } = await openApp(server);
  await whenInstalled();

  rewrite(join(webRoot, 'index.html'), html => html.replace('<title>', '<title>New '));
  rewrite(join(webRoot, 'serviceWorker.js'), code => code.replace(/"id":"\w+"/, '"id":"new"'));
  await server.restart();
  await page.reload();
  expect(await page.title()).toBe('New Store Warehouse');

  while ((await page.evaluate(async () => (await caches.keys()).join())) !== 'new') {
    await page.waitForTimeout(100);
  }
  await server.kill();
  await page.reload();
  expect(await page.title()).toBe('New Store Warehouse');
});

test('a second tab waits, and takes over when the first is closed', async () => {
  const { server } = await startShop();
  const { page, context } = await openApp(server, { login: 'cashier' });
  const secondTab = await context.newPage();
  await secondTab.goto(server.url);

  await secondTab.getByText('The till is open in another tab').waitFor();
  expect(await secondTab.getByRole('button').count()).toBe(0);

  await page.close();
  await secondTab.getByRole('tab', { name: 'Home', exact: true }).waitFor();
});

test('in a large window the app is centred at the width of a phone', async () => {
  const { page, button } = await openApp(await startServer(), {
    size: { width: 1430, height: 900 },
  });
  await button('Create shop').waitFor();

  expect(await page.locator('#root').boundingBox()).toMatchObject({
    x: 500,
    width: 430,
    height: 900,
  });
});

test('the date dialog gives the day that was typed, and takes no half-typed year', async () => {
  const { server } = await startShop();
  const { page, button, radio, tab } = await openApp(server, { login: 'cashier' });
  await tab('Sales history').click();
  await radio('Dates').click();
  await button(/^From/).click();

  await page.locator('input[type=date]').fill('0020-02-29');
  expect(await button('Choose').isDisabled()).toBe(true);
  await page.locator('input[type=date]').fill('2024-02-29');
  await button('Choose').click();
  await button('From: 29.02.2024').waitFor();
});

describe('the harness', () => {
  test('finds each kind of layout fault, and none in what is hidden or sound', async () => {
    const { page } = await openApp(await startServer());
    await page.goto('about:blank');
    await page.setContent(`<body style="height: 600px; white-space: nowrap">
      <div style="width: 20px; overflow: hidden">Cut off</div>
      <div style="width: 20px; overflow: hidden; text-overflow: ellipsis">Long name</div>
      <div style="position: absolute; left: 370px">Off the side</div>
      <button style="height: 30px">Small</button>
      <button style="height: 48px"></button>
      <button style="height: 48px">Sound</button>
      <button aria-hidden="true">Hidden</button>`);

    expect([...(await auditLayout(page))]).toEqual([
      'clipped: Cut off',
      'shortened: Long name',
      'clipped: Off the side',
      'only 30 high: Small',
      expect.stringMatching(/^no accessible name/),
    ]);
  });

  test('fails on a page error and on a request to another origin', async () => {
    const [server, other] = [await startServer(), await startServer()];
    const { page } = await openApp(server);
    await Promise.all([
      page.waitForEvent('pageerror'),
      page.evaluate(() => setTimeout(() => window.missing())),
    ]);
    await page.goto(`${other.url}/api/v1/health`);

    await expect(closeAll()).rejects.toThrow(/Page error.*Request to another host/s);
  });
});
