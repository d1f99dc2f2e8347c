import { cpSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';

import { findFault } from '../../server/check/findFault.js';
import { scratchFolder } from '../cli/runBin.js';
import { changeDatabase } from '../cli/shopClient.js';
import { pagesOf, wipeLeafOf, wipePage } from '../support/damage.js';
import { goodBackupsIn, makeShop, morning, serveOn } from './shopOnDisk.js';

const FIRST_BACKUP = 'daily-2031-03-01.sqlite';

let original;
let pages;
beforeAll(async () => {
  original = await makeShop();
  await serveOn(0, original, async ({ owner }) => {
    for (let count = 0; count < 20; count += 1) await owner.post('/sales', original.sale);
    // A held command is kept whole, in a row too long for one page.
    const lines = Array(100).fill(original.sale.lines[0]);
    await owner.post('/sales', { ...original.sale, lines, payType: 'credit', queued: true });
  });
  pages = pagesOf(original.file);
});

const copyOfShop = () => {
  const dataDir = scratchFolder();
  cpSync(original.dataDir, dataDir, { recursive: true });
  return { ...original, dataDir, file: join(dataDir, 'shop.sqlite') };
};

const backupsOf = ({ dataDir }) => goodBackupsIn(join(dataDir, 'backups'));

test('with any page wiped, the owner is told for 30 days and the good backup stays', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom(...pages), async page => {
      const shop = { ...copyOfShop(), keep: 2 };
      wipePage(shop.file, page);
      for (let day = 1; day <= 30; day += 1) {
        const told = await serveOn(day, shop).then(
          ({ problem }) => problem,
          refusal => refusal.message
        );
        expect(told).toMatch(/damaged/);
      }
      expect(backupsOf(shop)).toEqual([FIRST_BACKUP]);
    }),
    { seed: 12, numRuns: 8, endOnFailure: true }
  ));

test("the wiped end of a long row is found, though SQLite's own check passes it", () => {
  const ends = pages.filter(({ pagetype }) => pagetype === 'overflow');
  expect(ends.length).toBeGreaterThan(0);
  for (const page of ends) {
    const { file } = copyOfShop();
    wipePage(file, page);
    expect(findFault(file)).toBe('damaged');
  }
});

test.each(['companies', 'employees', 'employees_loginKey', 'sessions'])(
  'the server does not start when damage to %s would keep the owner from signing in',
  async name => {
    const shop = copyOfShop();
    wipeLeafOf(shop.file, name);
    await expect(serveOn(1, shop)).rejects.toThrow('damaged');
  }
);

test.each([
  [
    'a wiped page',
    file =>
      wipePage(
        file,
        pages.findLast(({ name }) => name === 'commands')
      ),
  ],
  ['a file cut to nothing', file => truncateSync(file)],
  ['an emptied database', file => changeDatabase(file, 'DELETE FROM companies')],
])('%s under a running server is reported by the next day', async (_name, spoil) => {
  const shop = { ...copyOfShop(), keep: 1 };
  await serveOn(0, shop, async ({ lookAt, watch }) => {
    expect(watch.readStatus().problem).toBeNull();
    spoil(shop.file);
    await lookAt(morning(1));
    expect(watch.readStatus().problem).toBe('damaged');
  });
  expect(backupsOf(shop)).toEqual([FIRST_BACKUP]);
});
