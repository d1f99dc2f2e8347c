import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { runBin, scratchFolder, startBin } from '../cli/runBin.js';
import { OWNER, demoLogins, sellFromStock, signIn, stockKettles } from '../cli/shopClient.js';

const CHECKOUT = resolve(__dirname, '../..');
const INSTALL_TIMEOUT_MS = 20 * 60 * 1000;

const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'pipe', maxBuffer: 2 ** 26 });

const fromTarball = () => {
  const [packed, prefix] = [scratchFolder(), scratchFolder()];
  npm(CHECKOUT, 'pack', '--pack-destination', packed);
  npm(packed, 'install', '--global', '--prefix', prefix, join(packed, readdirSync(packed)[0]));
  return {
    bin: join(prefix, 'bin/store-warehouse'),
    modules: join(prefix, 'lib/node_modules/store-warehouse/node_modules'),
  };
};

// This installs the last commit, not the working tree.
const fromGitUrl = () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', `git+${pathToFileURL(CHECKOUT)}`);
  const modules = join(folder, 'node_modules');
  return { bin: join(modules, '.bin/store-warehouse'), modules };
};

const expectBrowserBuild = async url => {
  const page = await (await fetch(url)).text();
  const script = await fetch(new URL(/<script[^>]* src="([^"]+)"/.exec(page)[1], url));
  expect(script.headers.get('content-type')).toContain('javascript');
  expect((await script.text()).length).toBeGreaterThan(100_000);
};

describe.each([
  ['a packed tarball', fromTarball],
  ['a git URL', fromGitUrl],
])('installed from %s', (_source, install) => {
  let modules;
  let outside;
  beforeAll(() => {
    const installed = install();
    modules = installed.modules;
    outside = { command: [installed.bin], cwd: scratchFolder() };
  }, INSTALL_TIMEOUT_MS);

  test('it brings the server and nothing of React Native', () => {
    expect(existsSync(join(modules, 'fastify'))).toBe(true);
    expect(readdirSync(modules).filter(name => /react|vite/.test(name))).toEqual([]);
  });

  test('demo serves the app, and a cashier sells', async () => {
    const server = await startBin(['demo'], outside);
    await expectBrowserBuild(server.url);
    const cashier = await signIn(server.url, demoLogins(server.stdout).cashier);
    expect(await sellFromStock(cashier)).toMatchObject({ status: 'done' });
    expect(await server.stop()).toMatchObject({ code: 0 });
  });

  test('serve serves the app, and a new company sells', async () => {
    const data = ['--data', 'shop'];
    await runBin(['create-company', ...data, '--name', 'Baraka', '--login', OWNER.login], {
      ...outside,
      input: OWNER.password,
    });
    const server = await startBin(['serve', ...data], outside);
    await expectBrowserBuild(server.url);
    const owner = await signIn(server.url);
    const sale = await owner.post('/sales', await stockKettles(owner, 5));
    expect(sale).toMatchObject({ number: 1, total: 100_000 });
    expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
  });
});
