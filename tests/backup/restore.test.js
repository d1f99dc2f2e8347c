import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { restoreDatabase } from '../../server/backup/restoreDatabase.js';
import { saveBackup } from '../../server/backup/saveBackup.js';
import { scratchFolder } from '../cli/runBin.js';
import { openSampleShop } from '../support/sampleShop.js';
import { PASSWORD, startTestServer } from '../support/testServer.js';

/** Backs up, dismisses a cashier, and restores. Gives how the server then answers each token. */
const restoreAfterDismissal = async beforeRestore => {
  const place = { dataDir: scratchFolder() };
  const file = join(scratchFolder(), 'shop.bak');
  const before = await startTestServer({ place });
  const { owner } = await openSampleShop(before);
  await owner.post('/employees', {
    name: 'Ali',
    login: 'ali',
    password: PASSWORD,
    role: 'cashier',
  });
  const ali = await before.signIn('ali');
  await saveBackup(place.dataDir, file);
  await owner.delete(`/employees/${ali.employee.id}`);
  await before.close();

  beforeRestore?.(place.dataDir);
  await restoreDatabase(file, place.dataDir);

  const after = await startTestServer({ place });
  const statusFor = async ({ token }) => (await after.request('GET', '/company', { token })).status;
  const statuses = { owner: await statusFor(owner), ali: await statusFor(ali) };
  const { restore } = await (await after.signIn('owner')).get('/restore');
  await after.close();
  return { statuses, restore };
};

test('a token that was ended after the backup stays ended, and the owner is told at once', async () => {
  const { statuses, restore } = await restoreAfterDismissal();
  expect(statuses).toEqual({ owner: 200, ali: 401 });
  expect(restore).toMatchObject({ phones: [], waiting: { count: 0 } });
});

test('everyone signs in again when the replaced database is gone', async () => {
  const { statuses } = await restoreAfterDismissal(dataDir => rmSync(join(dataDir, 'shop.sqlite')));
  expect(statuses).toEqual({ owner: 401, ali: 401 });
});
