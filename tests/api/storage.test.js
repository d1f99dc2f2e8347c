import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { actAs } from '../../server/commands/actAs.js';
import { DATABASE_FILE, openDatabase } from '../../server/storage/openDatabase.js';
import { startTestServer } from '../support/testServer.js';
import { freshShop, line, refusal, startShop } from './shopFixture.js';

describe('a transaction', () => {
  const shop = freshShop();

  test('is unseen by readers until it commits, and leaves nothing if it fails', async () => {
    const owner = await actAs(shop.server.services, 'owner');
    let reading;
    const failing = owner.atomically(async call => {
      await call('POST /sales', shop.sale());
      expect((await call('GET /sales')).items).toHaveLength(1);
      reading = shop.stockOf(shop.kettle);
      await setTimeout(30);
      throw new Error('Changed its mind');
    });
    await expect(failing).rejects.toThrow('Changed its mind');
    expect([await reading, await shop.list('/sales')]).toEqual([5, []]);
  });

  test('cannot be written to once it has ended', async () => {
    const tables = await shop.server.database.write(1, async given => given);
    await expect(tables.update('companies', {}, { name: 'Late' })).rejects.toThrow(/transaction/i);
  });

  test('keeps its other commands when one of them is refused', async () => {
    const owner = await actAs(shop.server.services, 'owner');
    await owner.atomically(async call => {
      const spoiled = shop.sale({ lines: [shop.phoneLine('S1'), line(shop.kettle, 6)] });
      await expect(call('POST /sales', spoiled)).rejects.toMatchObject({
        code: 'insufficient_stock',
      });
      await call('POST /sales', shop.sale({ lines: [shop.phoneLine('S1')] }));
    });
    expect(await shop.list('/sales')).toMatchObject([{ number: 1 }]);
  });
});

describe('a mistake in the code', () => {
  const shop = freshShop();
  const write = work => shop.server.database.write(1, work);

  test('that leaves a value undefined throws, and stores no NULL', async () => {
    const { id } = shop.kettle;
    for (const work of [
      tables => tables.update('products', { id }, { barcode: undefined }),
      tables => tables.updateAll('products', 'id', [id], { barcode: undefined }),
      tables => tables.find('products', { barcode: undefined }),
      tables => tables.insertAll('serialCodes', [{ key: 'a' }, { key: 'b', barcode: 'c' }]),
    ]) {
      await expect(write(work)).rejects.toThrow('barcode is undefined');
    }
    expect((await shop.owner.get(`/products/${id}`)).barcode).toBe(shop.kettle.barcode);
  });

  test('that changes the column which finds the rows throws', async () => {
    const selling = tables => tables.update('serials', { status: 'in_stock' }, { status: 'sold' });
    await expect(write(selling)).rejects.toThrow('status finds the rows');
  });
});

describe('the embedded database', () => {
  let folder, place, shop;
  beforeEach(async () => {
    folder = mkdtempSync(join(tmpdir(), 'storage-'));
    place = { dataDir: join(folder, 'data') };
    shop = await startShop({ place });
  });
  afterEach(async () => {
    await shop.server.close();
    rmSync(folder, { recursive: true });
  });

  test('flushes every commit, in files that only their owner can read', () => {
    const setting = name => shop.server.database.sqlite.pragma(name, { simple: true });
    expect([setting('journal_mode'), setting('synchronous')]).toEqual(['wal', 2]);
    const modeOf = name => (statSync(join(place.dataDir, name)).mode & 0o777).toString(8);
    expect(['.', ...readdirSync(place.dataDir)].map(modeOf)).toEqual(['700', '600', '600', '600']);
  });

  test('stores nothing more of a transaction that SQLite has rolled back by itself', async () => {
    const { database } = shop.server;
    const writing = database.write(1, tables => {
      database.sqlite.exec('rollback');
      return tables.update('companies', {}, { name: 'Late' });
    });
    await expect(writing).rejects.toThrow('The transaction has ended');
    expect((await shop.owner.get('/company')).name).toBe('Baraka');
  });

  test('keeps sales, sessions and clientIds over a restart', async () => {
    const body = shop.sale({ clientId: randomUUID() });
    const sale = await shop.cashier.post('/sales', body);
    await shop.server.close();
    shop.server = await startTestServer({ place });
    expect(
      (await shop.server.request('POST', '/sales', { token: shop.cashier.token, body })).body
    ).toEqual(sale);
  });

  test('reads a column that a migration adds, with a statement that it has run before', async () => {
    const { db } = shop.server.database.committed;
    const readCompany = () => db.selectFrom('companies').selectAll().executeTakeFirst();
    await readCompany();
    await db.schema.alterTable('companies').addColumn('motto', 'text').execute();
    expect(await readCompany()).toMatchObject({ name: 'Baraka', motto: null });
  });

  test('from a newer version is refused untouched', async () => {
    shop.server.database.sqlite.exec('update "schemaVersion" set version = 999');
    await shop.server.close();
    const read = () => readFileSync(join(place.dataDir, DATABASE_FILE));
    const before = read();
    await expect(openDatabase(place)).rejects.toMatchObject({ code: 'database_too_new' });
    expect(read().equals(before)).toBe(true);
  });

  test('when full, acknowledges only what it stored, and recovers', async () => {
    const { sqlite } = shop.server.database;
    sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true }) + 12}`);
    const sell = () =>
      shop.cashier.try.post('/sales', shop.queued(shop.sale({ lines: [line(shop.cable, 0.01)] })));
    const answers = [];
    for (let group = 0; group < 15; group += 1)
      answers.push(...(await Promise.all([sell(), sell(), sell()])));

    const stored = answers.filter(({ status }) => status === 201).map(({ body }) => body.id);
    const failed = answers.filter(({ status }) => status !== 201);
    expect([stored.length > 0, failed.length > 0]).toEqual([true, true]);
    for (const answer of failed) expect(answer).toMatchObject(refusal(503, 'storage_failed'));
    expect((await shop.list('/sales')).map(({ id }) => id).sort()).toEqual(stored.sort());

    sqlite.pragma('max_page_count = 1000000');
    expect((await sell()).body.number).toBe(stored.length + 1);
  });
});
