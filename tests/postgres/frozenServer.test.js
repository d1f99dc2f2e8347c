import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { connectPostgres } from '../../server/storage/postgres.js';
import { openDatabase } from '../../server/storage/openDatabase.js';
import { runBin, startBin } from '../cli/runBin.js';
import { clientOf, createCompany, signIn, stockKettles } from '../cli/shopClient.js';
import { administer, scratchDatabase } from './scratchDatabase.js';

const LONGER_THAN_A_WRITE_MAY_IDLE_MS = 4000;

let databaseUrl, storage, first, tills, sale;
beforeEach(async () => {
  databaseUrl = await scratchDatabase();
  storage = ['--database-url', databaseUrl];
  await createCompany(storage);
  const servers = await Promise.all([1, 2].map(() => startBin(['serve', ...storage])));
  [first] = servers;
  const { token } = await signIn(first.url);
  tills = servers.map(server => clientOf(server.url, token));
  sale = { ...(await stockKettles(tills[0], 10)), clientId: randomUUID() };
});

/** Runs a statement that takes a lock, and gives the function that frees it. */
const holdLock = async statement => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`begin; ${statement}`);
  return () => client.end();
};

const untilOneWaitsForALock = async () => {
  const waiting = "select 1 from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'";
  const name = new URL(databaseUrl).pathname.slice(1);
  while ((await administer(waiting, [name])).rowCount === 0) await setTimeout(20);
};

test('a server that freezes in a sale holds up no other, and on waking has sold nothing', async () => {
  // The sale stops at its last row, with its stock and money moved.
  const release = await holdLock('lock table commands in share mode');
  const frozenSale = tills[0].send('POST', '/sales', sale);
  await untilOneWaitsForALock();
  first.child.kill('SIGSTOP');
  await release();

  expect(await tills[1].post('/sales', { ...sale, clientId: randomUUID() })).toMatchObject({
    number: 1,
  });

  first.child.kill('SIGCONT');
  expect(await frozenSale).toMatchObject({
    status: 503,
    body: { error: { code: 'storage_failed' } },
  });
  expect(await tills[0].all('/stock')).toMatchObject([{ qty: 9 }]);
  expect(await tills[0].post('/sales', sale)).toMatchObject({ number: 2 });
  expect(await runBin(['check', ...storage])).toMatchObject({ code: 0 });
});

test('a sale behind a lock that is never freed is told to try again', async () => {
  const release = await holdLock('select 1 from companies for update');
  expect(await tills[0].send('POST', '/sales', sale)).toMatchObject({ status: 503 });
  await release();
  expect(await tills[0].post('/sales', sale)).toMatchObject({ number: 1 });
});

test('a migration and a long read may pause for longer than a write', async () => {
  const pauseAndCount = async db => {
    await setTimeout(LONGER_THAN_A_WRITE_MAY_IDLE_MS);
    return (await db.selectFrom('companies').select('id').execute()).length;
  };
  const connection = connectPostgres(databaseUrl);
  const database = await openDatabase({ databaseUrl });
  // A write's limits must not stay on the connection that it leaves in the pool.
  await Promise.all([connection, database].map(each => each.write(1, async () => {})));
  const counts = await Promise.all([
    connection.migrate(pauseAndCount),
    database.read(1, tables => pauseAndCount(tables.db)),
  ]);
  await Promise.all([connection.db.destroy(), database.close()]);
  expect(counts).toEqual([1, 1]);
});
