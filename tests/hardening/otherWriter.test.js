import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE } from '../../server/storage/openDatabase.js';
import { startShop } from '../api/shopFixture.js';
import { scratchFolder } from '../cli/runBin.js';

test('while another process writes, the server answers reads, and a sale waits its turn', async () => {
  const dataDir = scratchFolder();
  const shop = await startShop({ place: { dataDir } });
  const other = new Sqlite(join(dataDir, DATABASE_FILE));
  other.exec('begin immediate');

  let isAnswered = false;
  const selling = shop.cashier.try.post('/sales', shop.sale()).finally(() => (isAnswered = true));
  await setTimeout(50);
  expect((await shop.server.request('GET', '/health')).status).toBe(200);
  expect([await shop.list('/sales'), isAnswered]).toEqual([[], false]);

  other.exec('commit').close();
  expect(await selling).toMatchObject({ status: 201, body: { number: 1 } });
  await shop.server.close();
});
