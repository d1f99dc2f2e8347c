import { copyFileSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { businessDay } from '../../domain/businessDay.js';
import { runBin, scratchFolder, startBin, withFileSizeLimit } from './runBin.js';
import { changeDatabase, createCompany, serveKettles, signIn } from './shopClient.js';

const salesIn = async data => {
  const server = await startBin(['serve', ...data]);
  const sales = await (await signIn(server.url)).all('/sales');
  await server.stop();
  return sales;
};

const failure = cause => ({ code: 1, stderr: expect.stringContaining(cause) });

test('back up while selling, delete the data, restore, and find the sale', async () => {
  const shop = await serveKettles(scratchFolder(), 100_000);
  const first = await shop.owner.post('/sales', shop.sale);
  const file = join(scratchFolder(), 'shop.bak');
  let saved;
  runBin(['backup', file, ...shop.data]).then(result => (saved = result));
  while (!saved) await shop.owner.post('/sales', shop.sale);
  expect(saved).toMatchObject({ code: 0, stderr: '' });
  expect(readdirSync(dirname(file))).toEqual(['shop.bak']);

  await shop.server.stop();
  rmSync(dirname(shop.file), { recursive: true });
  const restored = await runBin(['restore', file, ...shop.data]);
  expect(restored.code).toBe(0);
  expect(restored.stdout).toMatch(/goes back to \d{4}-\d\d-\d\d \d\d:\d\d \(Tashkent time\)/);
  expect(await runBin(['check', ...shop.data])).toMatchObject({ code: 0 });
  expect(await salesIn(shop.data)).toContainEqual(first);
});

describe('a shop with one sale in its backup and another since', () => {
  let shop;
  let file;
  beforeAll(async () => {
    shop = await serveKettles(scratchFolder(), 5);
    file = join(scratchFolder(), 'shop.bak');
    await shop.owner.post('/sales', shop.sale);
    await runBin(['backup', file, ...shop.data]);
    await shop.owner.post('/sales', shop.sale);
  });
  const restore = (from, ...flags) => runBin(['restore', from, ...shop.data, ...flags]);

  test('backup replaces no file unasked, and never the database', async () => {
    expect(await runBin(['backup', file, ...shop.data])).toMatchObject(failure('--force'));
    const ontoItself = await runBin(['backup', shop.file, '--force', ...shop.data]);
    expect(ontoItself).toMatchObject(failure("the shop's own database"));
  });

  test('a backup that does not fit leaves the older one whole', async () => {
    const before = readFileSync(file);
    const command = withFileSizeLimit(64);
    const result = await runBin(['backup', file, '--force', ...shop.data], { command });
    expect(result).toMatchObject(failure('disk'));
    expect(readdirSync(dirname(file))).toEqual(['shop.bak']);
    expect(readFileSync(file).equals(before)).toBe(true);
  });

  test('restore refuses while serving, and once the server is dead, refuses unasked', async () => {
    expect(await restore(file, '--force')).toMatchObject(failure('Stop it first'));
    await shop.server.stop('SIGKILL');
    expect(await restore(file)).toMatchObject(failure('already holds a shop'));
  });

  test.each([
    ['cut short', copy => writeFileSync(copy, readFileSync(copy).subarray(0, 50_000)), 'damaged'],
    [
      'overwritten',
      copy => writeFileSync(copy, readFileSync(copy).fill(7, 40_000, 60_000)),
      'damaged',
    ],
    ['empty', copy => writeFileSync(copy, ''), 'damaged'],
    [
      'text',
      copy => writeFileSync(copy, 'name,price\n'.repeat(99)),
      'not a Store Warehouse backup',
    ],
    ['newer', copy => changeDatabase(copy, 'UPDATE "schemaVersion" SET version = 999'), 'newer'],
    ['missing', copy => rmSync(copy), 'does not exist'],
  ])('restore refuses a file that is %s', async (_name, spoil, cause) => {
    const copy = join(scratchFolder(), 'spoiled.bak');
    copyFileSync(file, copy);
    spoil(copy);
    const before = readFileSync(shop.file);
    expect(await restore(copy, '--force')).toMatchObject(failure(cause));
    expect(readFileSync(shop.file).equals(before)).toBe(true);
  });

  test('a forced restore goes back, and can itself be undone', async () => {
    const { stdout } = await restore(file, '--force');
    expect(await salesIn(shop.data)).toHaveLength(1);
    const [, replaced] = /is kept as (.+)$/m.exec(stdout);
    expect(await restore(replaced, '--force')).toMatchObject({ code: 0 });
    expect(await salesIn(shop.data)).toHaveLength(2);
  });

  const numbersAfterASale = async () => {
    const server = await startBin(['serve', ...shop.data]);
    const owner = await signIn(server.url);
    await owner.post('/sales', shop.sale);
    const sales = await owner.all('/sales');
    await server.stop();
    return sales.map(({ number }) => number);
  };

  test('new sales leave free just the numbers that were lost, even after two restores', async () => {
    await restore(file, '--force');
    await restore(file, '--force');
    expect(await numbersAfterASale()).toEqual([3, 1]);
    expect(await runBin(['check', ...shop.data])).toMatchObject({ code: 0 });
  });

  test('restore replaces a database that no longer opens, and guesses what numbers it had', async () => {
    writeFileSync(shop.file, 'ruined '.repeat(1000));
    expect(await restore(file, '--force')).toMatchObject({ code: 0 });
    expect(await numbersAfterASale()).toEqual([10_002, 1]);
  });
});

test("the server takes the day's backup by default, and drops only its own oldest", async () => {
  const dataDir = scratchFolder();
  const folder = join(dataDir, 'backups');
  const older = Array.from({ length: 15 }, (_, day) => `daily-2020-01-${day + 10}.sqlite`);
  await createCompany(['--data', dataDir]);
  mkdirSync(folder);
  [...older, 'mine.sqlite'].forEach(name => writeFileSync(join(folder, name), ''));

  const days = [businessDay(Date.now())];
  await (await startBin(['serve', '--data', dataDir])).stop();
  days.push(businessDay(Date.now()));

  const names = readdirSync(folder).sort();
  expect(names).toEqual([...older.slice(2), expect.any(String), 'mine.sqlite']);
  expect(days.map(day => `daily-${day}.sqlite`)).toContain(names[13]);
  const elsewhere = ['--data', scratchFolder()];
  await runBin(['restore', join(folder, names[13]), ...elsewhere]);
  expect(await salesIn(elsewhere)).toEqual([]);
});

test('an empty server does not push out the backups of a lost shop', async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'daily-2020-01-10.sqlite'), '');
  await (await startBin(['serve', '--backup-dir', folder, '--keep-backups', '1'])).stop();
  expect(readdirSync(folder)).toEqual(['daily-2020-01-10.sqlite']);
});

test('two data folders both back up to one folder', async () => {
  const folder = scratchFolder();
  for (const dataDir of [scratchFolder(), scratchFolder()]) {
    await createCompany(['--data', dataDir]);
    await (await startBin(['serve', '--data', dataDir, '--backup-dir', folder])).stop();
  }
  expect(readdirSync(folder)).toEqual(Array(2).fill(expect.stringMatching(/^daily-.*\.sqlite$/)));
});

test('a daily backup that fails is reported, and the shop keeps selling', async () => {
  const notAFolder = join(scratchFolder(), 'file');
  writeFileSync(notAFolder, '');
  const data = ['--data', scratchFolder()];
  await createCompany(data);
  const server = await startBin(['serve', ...data, '--backup-dir', notAFolder]);
  expect((await fetch(`${server.url}/api/v1/health`)).status).toBe(200);
  expect((await server.stop()).stderr).toContain('The daily backup failed');
});

test.each([
  ['backup', 'pg_dump'],
  ['restore', 'pg_restore'],
])('%s points a PostgreSQL shop to %s', async (command, tool) => {
  const result = await runBin([
    command,
    'shop.bak',
    '--database-url',
    'postgres://127.0.0.1/unused',
  ]);
  expect(result).toMatchObject(failure(tool));
});
