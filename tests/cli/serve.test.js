import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { runBin, scratchFolder, startBin } from './runBin.js';
import { OWNER, callApi, createCompany, signIn } from './shopClient.js';

const webBuild = () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'index.html'), '<title>Till</title>');
  return ['--web-root', folder];
};

const certificate = async () => {
  const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const folder = scratchFolder();
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  writeFileSync(cert, pems.cert);
  writeFileSync(key, pems.private);
  return { cert, key, pem: pems.cert };
};

test('an empty server prints a code that creates the company once', async () => {
  const data = ['--data', scratchFolder()];
  const server = await startBin(['serve', ...data, ...webBuild()]);
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:[1-9]\d*$/);
  expect(await (await fetch(server.url)).text()).toBe('<title>Till</title>');

  const [, code] = /^One-time code: (\S+)$/m.exec(server.stdout);
  const create = login =>
    callApi(server.url, 'POST', '/companies', {
      body: { clientId: randomUUID(), code, name: 'Baraka', ...OWNER, login },
    });
  expect((await create(OWNER.login)).status).toBe(201);
  expect((await create('stranger')).status).toBeGreaterThanOrEqual(400);
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });

  expect((await startBin(['serve', ...data])).stdout).not.toContain('One-time code');
});

test('settings come from the environment, and a flag wins over it', async () => {
  const [fromEnv, fromFlag] = [scratchFolder(), scratchFolder()];
  const env = { STORE_WAREHOUSE_DATA: fromEnv, STORE_WAREHOUSE_KEEP_BACKUPS: '0' };
  const server = await startBin(['serve'], { env });
  expect(server.stdout).toContain(`Data: ${fromEnv}\nDaily backups are off.`);

  const flagged = await startBin(['serve', '--data', fromFlag], {
    env: { STORE_WAREHOUSE_DATABASE_URL: 'postgres://127.0.0.1/unused' },
  });
  expect(flagged.stdout).toContain(`Data: ${fromFlag}`);
});

test('stopping `npm start` stops the server under it', async () => {
  const server = await startBin(['--data', scratchFolder()], { command: ['npm', 'start', '--'] });
  await server.stop();
  await expect(fetch(`${server.url}/api/v1/health`)).rejects.toThrow('fetch failed');
});

test('it serves HTTPS with a certificate and its key', async () => {
  const { cert, key, pem } = await certificate();
  const tls = ['--tls-cert', cert, '--tls-key', key];
  const { url } = await startBin(['serve', '--data', scratchFolder(), ...tls]);
  const response = await new Promise((answered, failed) => {
    get(`${url}/api/v1/health`, { ca: pem }, answered).on('error', failed);
  });
  expect(response.socket.authorized).toBe(true);
  expect(JSON.parse(await text(response))).toMatchObject({ status: 'ok' });
});

test.each([
  [['--trust-proxy', '127.0.0.1'], 401],
  [[], 429],
])("with %j, a phone's wrong password after another's five is a %d", async (flags, status) => {
  const { url } = await startBin(['serve', ...flags]);
  const signInFrom = phone =>
    fetch(`${url}/api/v1/sessions`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': phone },
      body: JSON.stringify(OWNER),
    });
  await Promise.all(Array(5).fill('192.0.2.1').map(signInFrom));
  expect((await signInFrom('192.0.2.2')).status).toBe(status);
});

describe('a server that cannot start says why in one line', () => {
  const refusal = async (...args) => {
    const { code, stderr } = await runBin(['serve', '--port', '0', ...webBuild(), ...args]);
    expect(code).toBe(1);
    expect(stderr).toMatch(/^error: .*\n$/);
    return stderr;
  };

  test('a port in use', async () => {
    const { port } = new URL((await startBin(['serve'])).url);
    expect(await refusal('--port', port)).toContain(`Port ${port} is already in use`);
  });

  test('a data folder that cannot be made', async () => {
    const file = join(scratchFolder(), 'file');
    writeFileSync(file, '');
    expect(await refusal('--data', join(file, 'shop'))).toContain('a folder is needed');
  });

  test('a database that is not one', async () => {
    const data = scratchFolder();
    writeFileSync(join(data, 'shop.sqlite'), 'not a database '.repeat(100));
    expect(await refusal('--data', data)).toContain('The database is damaged');
  });

  test("another certificate's key", async () => {
    const [{ cert }, { key }] = [await certificate(), await certificate()];
    expect(await refusal('--tls-cert', cert, '--tls-key', key)).toContain(
      'certificate and its key'
    );
  });

  test.each([
    [['--port', 'eighty'], 'from 0 to 65535'],
    [['--host', ''], 'may not be empty'],
    [['--trust-proxy', 'yes'], 'IP addresses'],
    [['--tls-cert', 'cert.pem'], 'both --tls-cert and --tls-key'],
    [['--data', 'shop', '--database-url', 'postgres://127.0.0.1/unused'], 'not both'],
    [['--database-url', 'shop.sqlite'], 'must begin with postgres://'],
  ])('%j', async (args, cause) => {
    expect(await refusal(...args)).toContain(cause);
  });
});

test('everything that it writes is for its owner alone', async () => {
  const parent = scratchFolder();
  const data = ['--data', join(parent, 'shop')];
  mkdirSync(join(parent, 'copies'), { mode: 0o700 });
  await createCompany(data);
  await (await startBin(['serve', ...data])).stop();
  await startBin(['serve', ...data]);
  await runBin(['backup', join(parent, 'copies/shop.bak'), ...data]);

  const paths = readdirSync(parent, { recursive: true });
  expect(paths.join()).toMatch(/shop\.sqlite-wal.*daily-/);
  expect(paths).toContain('copies/shop.bak');
  expect(paths.filter(path => statSync(join(parent, path)).mode & 0o077)).toEqual([]);
});

test('no password, token or passport reaches the fullest log', async () => {
  const data = ['--data', scratchFolder()];
  await createCompany(data);
  const server = await startBin(['serve', ...data, '--log-level', 'info']);
  const owner = await signIn(server.url);
  const [passport, mistyped, staffPassword] = ['AB7654321', 'olma-anor-9999', 'shaftoli-3141'];

  await callApi(server.url, 'POST', '/sessions', { body: { ...OWNER, password: mistyped } });
  await fetch(`${server.url}/api/v1/sessions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${OWNER.password}}`,
  });
  await owner.post('/customers', { name: 'Olga', phone: '+998901234567', passport });
  await owner.send('POST', '/customers', { name: '', passport });
  await owner.get(`/customers?q=${passport}`);
  await owner.post('/employees', {
    name: 'Ali',
    login: 'ali',
    password: staffPassword,
    role: 'cashier',
  });

  const { stdout, stderr } = await server.stop();
  expect(stderr).toContain('"level":30');
  for (const secret of [OWNER.password, mistyped, staffPassword, owner.token, passport]) {
    expect(stdout + stderr).not.toContain(secret);
  }
});
