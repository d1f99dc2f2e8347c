import { readdirSync, rmSync, statSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { wipeLeafOf } from '../support/damage.js';
import { goodBackupsIn, makeShop, morning, serveOn } from './shopOnDisk.js';

jest.mock('node:fs', () => ({ ...jest.requireActual('node:fs'), statfsSync: jest.fn() }));

const MB = 1024 * 1024;

/** A new shop on a pretend disk of `total` bytes, which holds its data folder and nothing else. */
const shopOnDiskOf = async total => {
  statfsSync.mockImplementation(jest.requireActual('node:fs').statfsSync);
  const shop = await makeShop();
  const free = () =>
    readdirSync(shop.dataDir, { recursive: true }).reduce(
      (left, name) => left - statSync(join(shop.dataDir, name)).size,
      total
    );
  statfsSync.mockImplementation(() => ({ bsize: 1, blocks: total, bavail: free() }));
  const other = join(shop.dataDir, 'film.mkv');
  return {
    ...shop,
    free,
    backups: () => goodBackupsIn(join(shop.dataDir, 'backups')),
    fillUp: () => writeFileSync(other, Buffer.alloc(free() - MB / 10)),
    clearUp: () => rmSync(other),
  };
};

test("fewer backups are kept, sales keep their room, and each day's is still taken", async () => {
  const shop = await shopOnDiskOf(3 * MB);
  let status;
  for (let day = 0; day < 16; day += 1) {
    status = await serveOn(day, shop, async ({ owner }) => {
      expect(shop.free()).toBeGreaterThanOrEqual(0.75 * MB);
      for (let count = 0; count < (day === 15 ? 60 : 2); count += 1) {
        await owner.post('/sales', shop.sale);
      }
      expect(shop.free()).toBeGreaterThan(0);
    });
  }
  expect(status).toMatchObject({
    lastGoodAt: new Date(morning(15)).toISOString(),
    problem: 'disk_nearly_full',
  });
  expect(shop.backups().at(-1)).toBe('daily-2031-03-16.sqlite');
  expect(shop.backups().length).toBeGreaterThan(1);
});

test('when other files fill the disk, backups give way, all but the last good one', async () => {
  const shop = await shopOnDiskOf(16 * MB);
  for (const day of [0, 1]) await serveOn(day, shop);
  await serveOn(2, shop, async ({ lookAt, watch }) => {
    expect(watch.readStatus().problem).toBeNull();
    wipeLeafOf(join(shop.dataDir, 'backups/daily-2031-03-03.sqlite'), 'commands');
    shop.fillUp();
    await lookAt(morning(2.1));
    expect(watch.readStatus().problem).toBe('disk_nearly_full');
    await lookAt(morning(3));
    expect(readdirSync(join(shop.dataDir, 'backups'))).toEqual(['daily-2031-03-02.sqlite']);

    shop.clearUp();
    await lookAt(morning(3.1));
    expect(watch.readStatus()).toMatchObject({ problem: null, lastGoodAt: morning(3.1) });
  });
});
