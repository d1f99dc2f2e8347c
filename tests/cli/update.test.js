import { cpSync, readFileSync, readdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createFirstTables } from '../../server/storage/migrations/1-firstTables.js';
import { openDatabase } from '../../server/storage/openDatabase.js';
import { tables } from '../api/storedShop.json';
import { wipeLeafOf } from '../support/damage.js';
import { expectNothingLost, storeTables } from '../support/storeTables.js';
import { runBin, scratchFolder, startBin } from './runBin.js';
import { createCompany } from './shopClient.js';

const CHECKOUT = resolve(__dirname, '../..');

/** The `command` of a copy of this program that has one more migration. */
const nextVersion = (migration = 'db => sql`create table extra (id text)`.execute(db)') => {
  const copy = scratchFolder();
  for (const part of ['server', 'domain', 'package.json']) {
    cpSync(join(CHECKOUT, part), join(copy, part), { recursive: true });
  }
  symlinkSync(join(CHECKOUT, 'node_modules'), join(copy, 'node_modules'));
  const file = join(copy, 'server/storage/migrate.js');
  const added = `MIGRATIONS.push(${migration});\n`;
  writeFileSync(
    file,
    readFileSync(file, 'utf8').replace(/^(?=export const SCHEMA_VERSION)/m, added)
  );
  return [process.execPath, join(copy, 'server/cli/main.js')];
};

test('an update keeps a backup that the old version can go back to', async () => {
  const dataDir = scratchFolder();
  const data = ['--data', dataDir];
  await createCompany(data);
  const updated = await runBin(['check', ...data], { command: nextVersion() });
  const [name] = readdirSync(join(dataDir, 'backups'));
  expect(updated).toMatchObject({ code: 0, stderr: expect.stringContaining(name) });

  const before = readFileSync(join(dataDir, 'shop.sqlite'));
  const refused = await runBin(['serve', '--port', '0', ...data]);
  expect(refused).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^error: .*newer.*\n$/m),
  });
  expect(readFileSync(join(dataDir, 'shop.sqlite')).equals(before)).toBe(true);

  await runBin(['restore', join(dataDir, 'backups', name), '--force', ...data]);
  expect(await runBin(['check', ...data])).toMatchObject({ code: 0 });
});

test('an update waits until the old server is stopped, and then shares the folder again', async () => {
  const data = ['--data', scratchFolder()];
  const updated = { command: nextVersion() };
  await createCompany(data);
  const oldServer = await startBin(['serve', ...data]);
  expect(await runBin(['check', ...data], updated)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/must update the database.*Stop it first/),
  });
  expect(await runBin(['check', ...data])).toMatchObject({ code: 0 });
  await oldServer.stop();

  await startBin(['serve', ...data], updated);
  expect(await runBin(['check', ...data], updated)).toMatchObject({ code: 0 });
});

test('an update that is cut short again and again keeps one copy', async () => {
  const dataDir = scratchFolder();
  const data = ['--data', dataDir];
  await createCompany(data);
  const cutShort = { command: nextVersion("() => process.kill(process.pid, 'SIGKILL')") };
  for (let tries = 0; tries < 2; tries += 1) {
    expect(await runBin(['check', ...data], cutShort)).toMatchObject({ signal: 'SIGKILL' });
  }
  expect(await runBin(['check', ...data], { command: nextVersion() })).toMatchObject({ code: 0 });
  expect(readdirSync(join(dataDir, 'backups'))).toHaveLength(1);
});

test('a shop of the first release is whole after an update that was killed', async () => {
  const dataDir = scratchFolder();
  const { memory } = await storeTables({}, [createFirstTables], tables);
  writeFileSync(join(dataDir, 'shop.sqlite'), memory);
  // With no cache, every page that the migrations changed is on disk when the process dies.
  const command = nextVersion(`async db => {
    await sql\`pragma cache_size = 0\`.execute(db);
    await sql\`delete from "saleLines"\`.execute(db);
    process.kill(process.pid, 'SIGKILL');
  }`);
  const check = options => runBin(['check', '--data', dataDir], options);
  expect(await check({ command })).toMatchObject({ signal: 'SIGKILL' });
  expect(await check()).toMatchObject({ code: 0 });
  const database = await openDatabase({ dataDir });
  await expectNothingLost(database, tables).finally(database.close);
});

test('a damaged database is not updated, and no copy of it passes for a backup', async () => {
  const dataDir = scratchFolder();
  const file = join(dataDir, 'shop.sqlite');
  await createCompany(['--data', dataDir]);
  wipeLeafOf(file, 'commands_tenant_clientId');
  const before = readFileSync(file);
  const starting = startBin(['serve', '--data', dataDir], { command: nextVersion() });
  await expect(starting).rejects.toThrow('The database is damaged');
  expect(readFileSync(file).equals(before)).toBe(true);
  expect(readdirSync(join(dataDir, 'backups'))).toEqual([]);
});
