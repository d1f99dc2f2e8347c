import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runBin, scratchFolder } from './runBin.js';
import { OWNER, changeDatabase, serveKettles, signIn } from './shopClient.js';

let shop;
beforeAll(async () => {
  shop = await serveKettles(scratchFolder(), 5);
  await shop.owner.post('/sales', shop.sale);
});

const createCompany = (login, input) =>
  runBin(['create-company', ...shop.data, '--name', 'Чорсу', '--login', login], { input });

test('create-company adds a separate company while the server is serving', async () => {
  expect(await createCompany('olga', ' two words \r\n')).toMatchObject({ code: 0, stderr: '' });
  const olga = await signIn(shop.server.url, { login: 'OLGA', password: ' two words ' });
  expect(await olga.get('/company')).toMatchObject({ name: 'Чорсу' });
  expect(await olga.all('/sales')).toEqual([]);
});

test.each([
  ['a taken login', 'Akmal', 'long-enough-1\n', /login/i],
  ['a short password', 'botir', 'abc\n', /password/i],
  ['no password', 'botir', '', /password/i],
])('create-company refuses %s in one line', async (_name, login, input, cause) => {
  const { code, stderr } = await createCompany(login, input);
  expect(code).toBe(1);
  expect(stderr).toMatch(/^error: .*\n$/);
  expect(stderr).toMatch(cause);
});

test('reset-password lets the owner back in and ends their sessions', async () => {
  const reset = login =>
    runBin(['reset-password', ...shop.data, '--login', login], { input: 'behi-uzum-1618\n' });
  expect(await reset('nobody')).toMatchObject({ code: 1, stderr: expect.stringMatching(/nobody/) });
  expect(await reset(OWNER.login)).toMatchObject({ code: 0 });

  expect(await shop.owner.send('GET', '/company')).toMatchObject({ status: 401 });
  await expect(signIn(shop.server.url)).rejects.toThrow('401');
  const owner = await signIn(shop.server.url, { ...OWNER, password: 'behi-uzum-1618' });
  expect(await owner.all('/sales')).toHaveLength(1);
});

test('check passes a sound shop, and names each balance that was changed by hand', async () => {
  expect(await runBin(['check', ...shop.data])).toMatchObject({ code: 0 });
  changeDatabase(shop.file, 'UPDATE accounts SET balance = 7; UPDATE stock SET qty = qty * 2');

  const { code, stdout } = await runBin(['check', ...shop.data]);
  expect(code).toBe(1);
  expect(stdout).toMatch(/^Baraka: account "Cash.*" is 7, but its ledger gives 100000$/m);
  expect(stdout).toMatch(/^Baraka: stock "Kettle.*" is 8, but its ledger gives 4$/m);
});

test.each([['check'], ['backup', 'copy.bak'], ['reset-password', '--login', 'akmal']])(
  '%s does not take a mistyped folder for an empty shop',
  async (...args) => {
    const cwd = scratchFolder();
    const { code, stderr } = await runBin([...args, '--data', 'typo'], { cwd });
    expect(code).toBe(1);
    expect(stderr).toContain('There is no shop in');
    expect(existsSync(join(cwd, 'typo'))).toBe(false);
  }
);
