import { createPrivateKey, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { connect as connectPlain } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { checkServerIdentity, connect, createServer } from 'node:tls';
import { Command } from 'commander';
import Fastify from 'fastify';

import { joinUrlOf, serverAddressIn } from '../../domain/joinAddress.js';
import { listenOptions } from '../../server/cli/options.js';
import { lanAddresses } from '../../server/lan/addresses.js';
import { signCertificate } from '../../server/lan/certificates.js';
import { openAuthority } from '../../server/lan/openAuthority.js';
import { openLan } from '../../server/lan/openLan.js';
import { runBin, scratchFolder, startBin } from './runBin.js';
import { OWNER, createCompany } from './shopClient.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const lanArgs = (dataDir, host = '127.0.0.1') => [
  'serve',
  '--lan',
  '--host',
  host,
  '--data',
  dataDir,
];
const authorityIn = dataDir => readFileSync(join(dataDir, 'lan/ca.pem'), 'utf8');

const overTls = async (url, { body, ...options }) => {
  const [response] = await once(request(url, options).end(JSON.stringify(body)), 'response');
  return { status: response.statusCode, headers: response.headers, text: await text(response) };
};

/** What OpenSSL makes of the server on a loopback port, when it is taken for `name`. */
const handshake = (port, ca, name) =>
  new Promise(resolve => {
    const options = { ca, checkServerIdentity: (_, cert) => checkServerIdentity(name, cert) };
    const socket = connect(port, '127.0.0.1', options, () => {
      resolve('trusted');
      socket.end();
    }).on('error', error => resolve(error.message));
  });

const network = (address, mac = '00:11:22:33:44:55') => [
  { address, mac, family: 'IPv4', internal: false },
];

describe('a server on the Wi-Fi', () => {
  let dataDir, server, ca, joinUrl;
  beforeAll(async () => {
    dataDir = scratchFolder();
    await createCompany(['--data', dataDir]);
    server = await startBin(lanArgs(dataDir));
    ca = authorityIn(dataDir);
    [joinUrl] = /http:\S+/.exec(server.stdout);
  });

  test('its page hands over the authority whose fingerprint it printed', async () => {
    const { fingerprint256 } = new X509Certificate(ca);
    const page = await (await fetch(joinUrl)).text();
    const download = await fetch(new URL(/href="(\S+\.crt)"/.exec(page)[1], joinUrl));
    expect(await download.text()).toBe(ca);
    expect(server.stdout).toContain(fingerprint256);
    expect(page).toContain(fingerprint256);
    expect(page).toContain(`href="${server.url}/"`);
    expect(serverAddressIn(joinUrl)).toBe(server.url);
    expect(statSync(join(dataDir, 'lan/signer-key.pem')).mode & 0o077).toBe(0);
  });

  test.each([
    ['', 'de, ru-RU;q=0.8', 'Скачать сертификат'],
    ['?lang=uz', 'ru', 'Sertifikatni yuklab olish'],
    ['?lang=constructor', 'de', 'Download the certificate'],
  ])('the page%s for a browser in %s says "%s"', async (query, language, words) => {
    const page = await fetch(joinUrl + query, { headers: { 'accept-language': language } });
    expect(await page.text()).toContain(words);
  });

  test('the owner signs in over HTTPS, and reads where phones join', async () => {
    const signedIn = await overTls(`${server.url}/api/v1/sessions`, {
      ca,
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: OWNER,
    });
    const headers = { authorization: `Bearer ${JSON.parse(signedIn.text).token}` };
    const status = await overTls(`${server.url}/api/v1/status`, { ca, headers });
    expect(JSON.parse(status.text)).toMatchObject({
      backup: { automatic: true },
      lan: { urls: [server.url], fingerprint: new X509Certificate(ca).fingerprint256 },
    });
  });

  test.each([
    ['GET', '/api/v1/health'],
    ['POST', '/api/v1/sessions'],
    ['GET', '/index.html'],
    ['GET', '/lan/signer-key.pem'],
  ])('%s %s is neither served nor redirected in the clear', async (method, path) => {
    const response = await fetch(new URL(path, joinUrl), { method, redirect: 'manual' });
    expect([response.status, await response.text()]).toEqual([404, `Use ${server.url}\n`]);
  });

  test.each([
    ['https://192.168.1.10:8080', true],
    ['http://192.168.1.10:8080', false],
    ['https://203.0.113.7', false],
    ['https://192.168.1.10.example.com', false],
  ])('a page from %s may call it: %s', async (origin, isAllowed) => {
    const { headers } = await overTls(`${server.url}/api/v1/health`, { ca, headers: { origin } });
    expect(headers['access-control-allow-origin']).toBe(isAllowed ? origin : undefined);
  });

  test('connections that are silent, cut or garbled neither harm it nor hold up its stop', async () => {
    const open = async () => {
      const socket = connectPlain(new URL(server.url).port, '127.0.0.1').on('error', () => {});
      await once(socket, 'connect');
      return socket;
    };
    await open();
    (await open()).resetAndDestroy();
    (await open()).end();
    expect(await text((await open()).end('\0hello\r\n\r\n'))).toContain('400 Bad Request');
    expect((await fetch(joinUrl)).status).toBe(200);
    expect((await server.stop()).code).toBe(0);
  }, 20_000);

  test('at a new address it is trusted under the same authority', async () => {
    const moved = await startBin(lanArgs(dataDir, '127.0.0.2'));
    expect(moved.stdout).toContain(joinUrlOf(moved.url));
    expect((await overTls(`${moved.url}/api/v1/health`, { ca })).status).toBe(200);
  });
});

test.each([
  ['192.168.1.10', 'trusted'],
  ['10.1.2.3', 'trusted'],
  ['172.31.255.254', 'trusted'],
  ['localhost', 'trusted'],
  ['bank.example.com', 'permitted subtree violation'],
  ['localhost.example.com', 'permitted subtree violation'],
  ['203.0.113.7', 'permitted subtree violation'],
  ['172.32.0.1', 'permitted subtree violation'],
  ['2001:db8::1', 'permitted subtree violation'],
])('to a TLS client, what the authority signs for %s is: %s', async (name, verdict) => {
  const authority = await openAuthority(scratchFolder());
  const impostor = createServer(await signCertificate(authority, [name], Date.now()));
  await once(impostor.listen(0, '127.0.0.1'), 'listening');
  const found = await handshake(impostor.address().port, authority.cert, name);
  impostor.close();
  expect(found).toBe(verdict);
});

test('no key is kept that could sign directly under the certificate that phones install', async () => {
  const dataDir = scratchFolder();
  const { cert, key } = await openAuthority(dataDir);
  expect(readdirSync(join(dataDir, 'lan'))).toEqual(['ca.pem', 'signer-key.pem', 'signer.pem']);
  expect(new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))).toBe(false);
});

test('a running server renews its certificate as days pass, and when its address changes', async () => {
  const dataDir = scratchFolder();
  let now = Date.now() - 365 * DAY_MS;
  let wlan0 = network('192.168.1.10');
  const machine = { clock: { now: () => now }, readInterfaces: () => ({ wlan0 }) };
  const lan = await openLan({ dataDir, host: '0.0.0.0', ...machine });
  const app = Fastify({ https: lan.https });
  lan.attach(app);
  await app.listen({ host: '127.0.0.1', port: 0 });
  const { port } = app.server.address();
  const verdictFor = name => handshake(port, authorityIn(dataDir), name);
  try {
    expect(await verdictFor('192.168.1.10')).toBe('certificate has expired');
    now = Date.now();
    await lan.renew();
    expect(await verdictFor('192.168.1.10')).toBe('trusted');

    wlan0 = network('192.168.1.23');
    expect(await verdictFor('192.168.1.23')).toContain('does not match');
    await lan.renew();
    expect(await verdictFor('192.168.1.23')).toBe('trusted');
    expect(lan.describe().urls).toEqual([`https://192.168.1.23:${port}`]);
  } finally {
    await app.close();
  }
});

test("phones are given the Wi-Fi's address before a virtual one, and never a public one", () => {
  const interfaces = {
    docker0: network('172.17.0.1'),
    'vEthernet (WSL)': network('172.20.0.1'),
    'Ethernet 2': network('192.168.56.1', '0a:00:27:00:00:05'),
    eth0: network('203.0.113.7'),
    'Wi-Fi': network('192.168.1.10'),
  };
  const { forPhones, certified } = lanAddresses(interfaces, '0.0.0.0');
  expect(forPhones).toEqual(['192.168.1.10', '172.17.0.1', '172.20.0.1', '192.168.56.1']);
  expect(certified).toEqual([...forPhones, '127.0.0.1', '::1']);
});

test.each([
  [[], '127.0.0.1'],
  [['--lan'], '0.0.0.0'],
  [['--host', '127.0.0.1', '--lan'], '127.0.0.1'],
])('with %j the host is %s', (args, host) => {
  const command = new Command();
  listenOptions('dist').forEach(option => command.addOption(option));
  expect(command.parse(args, { from: 'user' }).opts().host).toBe(host);
});

test.each([
  ['lost', file => rmSync(file)],
  ['emptied', file => writeFileSync(file, '')],
])('an authority whose key is %s is not replaced unasked', async (_, damage) => {
  const dataDir = scratchFolder();
  const { cert } = await openAuthority(dataDir);
  damage(join(dataDir, 'lan/signer-key.pem'));
  await expect(openAuthority(dataDir)).rejects.toThrow('is damaged');
  expect(authorityIn(dataDir)).toBe(cert);
});

test.each([
  [['--host', 'localhost'], 'a private address'],
  [['--tls-cert', 'cert.pem'], 'cannot be used with'],
])('--lan with %j is refused', async (args, cause) => {
  const { code, stderr } = await runBin([...lanArgs(scratchFolder()), ...args]);
  expect([code, stderr]).toEqual([1, expect.stringContaining(cause)]);
});
