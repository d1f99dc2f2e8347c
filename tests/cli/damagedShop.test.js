import {
  existsSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { wipeLeafOf } from '../support/damage.js';
import { runBin, scratchFolder, startBin } from './runBin.js';
import { changeDatabase, clientOf, createCompany, serveKettles } from './shopClient.js';

const failure = cause => ({ code: 1, stderr: expect.stringMatching(cause) });

/** Options that put a command's clock some days ahead. */
const daysLater = days => {
  const script = `const now = Date.now; Date.now = () => now() + ${days} * 864e5`;
  return { env: { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(script)}` } };
};

const stoppedShop = async () => {
  const shop = await serveKettles(scratchFolder(), 5);
  await shop.owner.post('/sales', shop.sale);
  await shop.server.stop();
  return shop;
};

/** Serves until the owner's status satisfies `isSettled`: its `backup`, and the server's output. */
const serveUntil = async (shop, isSettled, flags = [], options = {}) => {
  const server = await startBin(['serve', ...shop.data, ...flags], options);
  let backup;
  do ({ backup } = await clientOf(server.url, shop.owner.token).get('/status'));
  while (!isSettled(backup));
  return { backup, ...(await server.stop()) };
};

test('one wiped page is reported day after day, and its good backup stays and mends it', async () => {
  const shop = await stoppedShop();
  const folder = join(dirname(shop.file), 'backups');
  const [good] = readdirSync(folder);
  wipeLeafOf(shop.file, 'commands_tenant_clientId');

  for (const days of [1, 2]) {
    const flags = ['--keep-backups', '1'];
    const day = await serveUntil(shop, ({ problem }) => problem, flags, daysLater(days));
    expect(day.backup).toMatchObject({ problem: 'damaged', lastGoodAt: expect.any(String) });
    expect(day.stderr).toContain('The database is damaged');
  }
  expect(await runBin(['check', ...shop.data])).toMatchObject(failure('damaged'));
  expect(readdirSync(folder)).toEqual([good]);

  await runBin(['restore', join(folder, good), '--force', ...shop.data]);
  expect(await runBin(['check', ...shop.data])).toMatchObject({ code: 0 });
  const server = await startBin(['serve', ...shop.data]);
  expect((await server.stop()).stderr).not.toContain('damaged');
});

test('damage that a request meets is in the status at once, and after a restart', async () => {
  const shop = await stoppedShop();
  wipeLeafOf(shop.file, 'movements');
  const start = async () => {
    const server = await startBin(['serve', ...shop.data, '--keep-backups', '0']);
    return { server, owner: clientOf(server.url, shop.owner.token) };
  };
  const damaged = { backup: { problem: 'damaged' } };

  const { server, owner } = await start();
  expect(await owner.get('/status')).toMatchObject({ backup: { problem: null } });
  expect(await owner.send('GET', '/movements')).toMatchObject({ status: 500 });
  expect(await owner.get('/status')).toMatchObject(damaged);
  await server.stop('SIGKILL');
  expect(await (await start()).owner.get('/status')).toMatchObject(damaged);
});

test('a missing backup folder is an error, whose path the owner is not given', async () => {
  const shop = await stoppedShop();
  const folder = join(scratchFolder(), 'usb/backups');
  const run = await serveUntil(shop, ({ problem }) => problem, ['--backup-dir', folder]);
  expect(run.backup).toEqual({
    automatic: true,
    lastGoodAt: expect.stringMatching(/^\d{4}-.*Z$/),
    problem: 'folder_missing',
  });
  expect(run.stderr).toContain(`${folder} is not there`);
  expect(existsSync(dirname(folder))).toBe(false);
});

test.each([
  ['damaged', file => wipeLeafOf(file, 'commands'), /damaged/],
  ['cut to 0 bytes', file => truncateSync(file), /empty/],
  ['emptied', file => changeDatabase(file, 'DELETE FROM companies'), /empty/],
])(
  'check and backup refuse a database that was %s, and keep the older file',
  async (_name, spoil, cause) => {
    const data = ['--data', scratchFolder()];
    const copy = join(scratchFolder(), 'shop.bak');
    await createCompany(data);
    await runBin(['backup', copy, ...data]);
    const before = readFileSync(copy);
    spoil(join(data[1], 'shop.sqlite'));

    expect(await runBin(['backup', copy, '--force', ...data])).toMatchObject(failure(cause));
    expect(readFileSync(copy).equals(before)).toBe(true);
    expect(readdirSync(dirname(copy))).toEqual(['shop.bak']);
    expect(await runBin(['check', ...data])).toMatchObject(failure(cause));
  }
);

test.each([
  ['cut to 0 bytes', file => truncateSync(file)],
  ['emptied', file => changeDatabase(file, 'DELETE FROM companies')],
  ['deleted', file => rmSync(file)],
])('a database that was %s is not served as a new shop', async (_name, spoil) => {
  const data = ['--data', scratchFolder()];
  await createCompany(data);
  spoil(join(data[1], 'shop.sqlite'));
  await expect(startBin(['serve', ...data])).rejects.toThrow(/empty or gone.*restore/);
  await expect(createCompany(data)).rejects.toThrow('empty or gone');
});

test('the log beside a database of 0 bytes is left as it is', async () => {
  const file = join(scratchFolder(), 'shop.sqlite');
  writeFileSync(file, '');
  writeFileSync(`${file}-wal`, 'the last sales');
  await expect(startBin(['serve', '--data', dirname(file)])).rejects.toThrow('empty or gone');
  expect([file, `${file}-wal`].map(each => statSync(each).size)).toEqual([0, 14]);
});

test('a server that never had a company starts again, and has nothing to check or save', async () => {
  const data = ['--data', scratchFolder()];
  await (await startBin(['serve', ...data])).stop();
  expect(await runBin(['check', ...data])).toMatchObject(failure('no company'));
  const copy = join(scratchFolder(), 'shop.bak');
  expect(await runBin(['backup', copy, ...data])).toMatchObject(failure('no company'));
  expect((await startBin(['serve', ...data])).stdout).toContain('One-time code');
});
