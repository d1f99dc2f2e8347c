import { once } from 'node:events';
import { createServer } from 'node:https';
import { join } from 'node:path';

import { signCertificate } from '../../server/lan/certificates.js';
import { openAuthority } from '../../server/lan/openAuthority.js';
import { onClose } from '../support/browser/cleanUp.js';
import { openApp } from '../support/browser/openApp.js';
import { openBrowser, SMALL_PHONE } from '../support/browser/openBrowser.js';
import { createPhoneProfile } from '../support/browser/phoneProfile.js';
import { startShop } from '../support/browser/startShop.js';
import { figuresOf, KETTLE, openTill } from './till/atTheTill.js';

const ON_LAN = { flags: ['--lan', '--host', '127.0.0.1'] };

const joinUrlIn = output => /http:\S+/.exec(output)[0];

test('a phone joins, sells from a cold start with no server, and follows it to a new address', async () => {
  const shop = await startShop(ON_LAN);
  const { server } = shop;
  const joinUrl = joinUrlIn(server.output);
  const { home, trust } = createPhoneProfile();
  const phone = { home, otherUrls: [joinUrl, server.url, server.url.replace('.1:', '.2:')] };

  const visit = await openBrowser(joinUrl, phone);
  const link = (page, name) => page.getByRole('link', { name }).click();
  const [download] = await Promise.all([
    visit.page.waitForEvent('download'),
    link(visit.page, 'Download the certificate'),
  ]);
  await expect(visit.page.goto(server.url)).rejects.toThrow('ERR_CERT_AUTHORITY_INVALID');
  trust(await download.path());
  await visit.context.close();

  const first = await openApp({ url: joinUrl }, phone);
  await link(first.page, 'Open the till');
  await first.signIn('cashier');
  await first.whenInstalled();
  const devTools = await first.context.newCDPSession(first.page);
  expect((await devTools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  await first.context.close();

  await server.kill();
  const till = await openTill(shop, undefined, phone);
  await till.scan(KETTLE);
  await till.pay();
  await till.complete();
  await till.scan(KETTLE);
  await till.scan(KETTLE);

  const output = await server.restart(['--host', '127.0.0.2']);
  till.camera.show({ value: joinUrlIn(output), format: 'qr-code' });
  await till.row(/^Sync: offline/).click();
  await till.button('The server has a new address').click();
  await till.button('Scan the QR code').click();
  await till.signIn('cashier');
  await till.button('Sync: up to date').waitFor();
  expect(await figuresOf(shop).sales()).toMatchObject([{ total: 100_000 }]);
  await till.open('Sale');
  await till.showsTotal("200 000 so'm");
});

test("Setup shows the server's own join address and fingerprint", async () => {
  const { server } = await startShop(ON_LAN);
  const { home, trust } = createPhoneProfile();
  trust(join(server.dataDir, 'lan/ca.pem'));
  const app = await openApp(server, { login: 'owner', home, size: SMALL_PHONE, language: 'ru' });
  await app.page.getByTestId('tab-Home').click();
  await app.page.getByTestId('tile-Setup').click();
  await app.button(app.t('access:addPhone.title')).click();

  await app.text(joinUrlIn(server.output)).waitFor();
  await app.text(/SHA-256\): (.{24})/.exec(server.output)[1]).waitFor();
  expect(await app.audit()).toEqual([]);
});

test.each([
  ['192.168.1.10', 'opened'],
  ['bank.example.com', 'ERR_CERT_INVALID'],
  ['203.0.113.7', 'ERR_CERT_INVALID'],
])("in Chromium, the authority's certificate that also names %s: %s", async (name, verdict) => {
  const { home, trust } = createPhoneProfile();
  const authority = await openAuthority(home);
  trust(join(home, 'lan/ca.pem'));
  const pems = await signCertificate(authority, ['127.0.0.1', name], Date.now());
  const site = createServer(pems, (request, response) => response.end());
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onClose(() => site.close());

  const outcome = await openBrowser(`https://127.0.0.1:${site.address().port}`, { home }).then(
    () => 'opened',
    error => error.message
  );
  expect(outcome).toContain(verdict);
});
