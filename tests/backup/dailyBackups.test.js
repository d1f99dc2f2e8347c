import { spawnSync } from 'node:child_process';
import {
  copyFileSync,
  cpSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { statusFileOf } from '../../server/status/statusFile.js';
import { scratchFolder } from '../cli/runBin.js';
import { wipeLeafOf } from '../support/damage.js';
import { goodBackupsIn, makeShop, morning, serveOn } from './shopOnDisk.js';

const MINUTE_MS = 60_000;

const allWellOn = day => ({
  automatic: true,
  lastGoodAt: new Date(morning(day)).toISOString(),
  problem: null,
});

const ownFolderOf = ({ dataDir }) => {
  mkdirSync(join(dataDir, 'backups'), { recursive: true });
  return join(dataDir, 'backups');
};

test('a server that runs on takes one backup on each new day', async () => {
  const shop = { ...(await makeShop()), keep: 2 };
  const status = await serveOn(0, shop, async ({ lookAt }) => {
    for (const day of [0.1, 1, 2, 2.1]) await lookAt(morning(day));
  });
  expect(status).toEqual(allWellOn(2));
  expect(goodBackupsIn(ownFolderOf(shop))).toEqual([
    'daily-2031-03-02.sqlite',
    'daily-2031-03-03.sqlite',
  ]);
});

test('what an interrupted backup left is cleared, and one in hand is not', async () => {
  const shop = await makeShop();
  const folder = ownFolderOf(shop);
  const leftover = `daily-2031-02-20.sqlite.${spawnSync('true').pid}.partial`;
  const kept = [`daily-2031-02-21.sqlite.${process.ppid}.partial`, 'film.9999999.partial'];
  for (const name of [leftover, `${leftover}-journal`, ...kept]) {
    writeFileSync(join(folder, name), 'half');
  }
  await serveOn(0, shop);
  expect(readdirSync(folder).sort()).toEqual([...kept, 'daily-2031-03-01.sqlite'].sort());
});

describe('a backup folder that is named', () => {
  test('can be shared, even with a copy of the same shop', async () => {
    const backupDir = scratchFolder();
    const [first, other, copy] = [await makeShop(), await makeShop(), { dataDir: scratchFolder() }];
    cpSync(first.dataDir, copy.dataDir, { recursive: true });
    for (const day of [0, 1, 2]) {
      for (const shop of [first, other, copy]) {
        expect(await serveOn(day, { ...shop, backupDir, keep: 2 })).toEqual(allWellOn(day));
      }
    }
    expect(goodBackupsIn(backupDir).map(name => name.slice(6, 16))).toEqual([
      ...Array(3).fill('2031-03-02'),
      ...Array(3).fill('2031-03-03'),
    ]);
  });

  test('is not made when it is missing, and is used once it is back', async () => {
    const disk = scratchFolder();
    const shop = { ...(await makeShop()), backupDir: join(disk, 'backups') };
    mkdirSync(shop.backupDir);
    await serveOn(0, shop);
    renameSync(shop.backupDir, join(disk, 'away'));

    expect(await serveOn(1, shop)).toEqual({ ...allWellOn(0), problem: 'folder_missing' });
    expect(readdirSync(disk)).toEqual(['away']);
    const status = await serveOn(2, shop, ({ lookAt }) => {
      renameSync(join(disk, 'away'), shop.backupDir);
      return lookAt(morning(2) + 10 * MINUTE_MS);
    });
    expect(status.problem).toBeNull();
    expect(goodBackupsIn(shop.backupDir)).toHaveLength(2);
  });

  test('is not written to when it was a mount point and is none now', async () => {
    const shop = { ...(await makeShop()), backupDir: scratchFolder() };
    const file = join(shop.backupDir, 'daily-2031-03-01-0123abcd.sqlite');
    const daily = { at: morning(0), file, mountPoint: shop.backupDir };
    statusFileOf(shop.dataDir).update({ daily });
    expect(await serveOn(1, shop)).toMatchObject({ problem: 'folder_missing' });
    expect(readdirSync(shop.backupDir)).toEqual([]);
  });
});

describe('backups that 0.2.0 took, with no tag and no test', () => {
  test("rotate with their own shop's, and another shop's are left", async () => {
    const backupDir = scratchFolder();
    const [shop, other] = [await makeShop(), await makeShop()];
    copyFileSync(other.file, join(backupDir, 'daily-2031-02-01.sqlite'));
    copyFileSync(shop.file, join(backupDir, 'daily-2031-02-02.sqlite'));
    copyFileSync(shop.file, join(backupDir, 'daily-2031-02-03.sqlite'));
    await serveOn(0, { ...shop, backupDir, keep: 2 });
    expect(goodBackupsIn(backupDir)).toEqual([
      'daily-2031-02-01.sqlite',
      'daily-2031-02-03.sqlite',
      expect.stringMatching(/^daily-2031-03-01-/),
    ]);
  });

  test("count only if they pass: a damaged shop's owner hears of the last good one", async () => {
    const shop = await makeShop();
    copyFileSync(shop.file, join(ownFolderOf(shop), 'daily-2031-02-26.sqlite'));
    wipeLeafOf(shop.file, 'commands');
    copyFileSync(shop.file, join(ownFolderOf(shop), 'daily-2031-02-27.sqlite'));
    const { problem } = await serveOn(0, shop);
    expect(problem).toBe('damaged');
    expect(statusFileOf(shop.dataDir).read().daily.file).toMatch(/02-26/);
  });

  test("today's is kept if it is good, and taken again if it is not", async () => {
    for (const isGood of [true, false]) {
      const shop = await makeShop();
      const today = join(ownFolderOf(shop), 'daily-2031-03-01.sqlite');
      copyFileSync(shop.file, today);
      if (!isGood) wipeLeafOf(today, 'commands');
      const before = readFileSync(today);
      expect(await serveOn(0, shop)).toMatchObject({ problem: null });
      expect(readFileSync(today).equals(before)).toBe(isGood);
      expect(goodBackupsIn(ownFolderOf(shop))).toContain('daily-2031-03-01.sqlite');
    }
  });
});

test('a backup that never ends is reported as stale after two days', async () => {
  const shop = await makeShop();
  await serveOn(0, shop);
  const runUpkeep = ({ now }) =>
    now === morning(0) ? Promise.resolve({ changes: { checkedAt: now } }) : new Promise(() => {});
  await serveOn(0, { ...shop, runUpkeep }, async ({ lookAt, watch }) => {
    const problemOn = day => {
      lookAt(morning(day));
      return watch.readStatus().problem;
    };
    expect([1, 1.9, 2.1].map(problemOn)).toEqual([null, null, 'stale']);
  });
});

test('with daily backups off, the owner is told unless `backup` has run lately', async () => {
  const shop = { ...(await makeShop()), keep: 0 };
  expect(await serveOn(0, shop)).toEqual({ automatic: false, lastGoodAt: null, problem: 'off' });
  statusFileOf(shop.dataDir).update({ manualAt: morning(0) });
  expect(await serveOn(1, shop)).toEqual({ ...allWellOn(0), automatic: false });
  expect(await serveOn(3, shop)).toMatchObject({ problem: 'off' });
});
