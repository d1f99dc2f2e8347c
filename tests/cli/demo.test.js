import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { businessDay } from '../../domain/businessDay.js';
import { isGtin } from '../../domain/gtin.js';
import { createSampleShop } from '../../server/demo/createSampleShop.js';
import { startTestServer } from '../support/testServer.js';
import { runBin, scratchFolder, startBin } from './runBin.js';
import { createCompany, demoLogins, sellFromStock, signIn } from './shopClient.js';

test('the sample shop is whole, apart from the real one, and kept between runs', async () => {
  const dataDir = scratchFolder();
  const data = ['--data', dataDir];
  await createCompany(data);
  const realShop = readFileSync(join(dataDir, 'shop.sqlite'));

  const first = await startBin(['demo', ...data]);
  const logins = demoLogins(first.stdout);
  expect(Object.keys(logins)).toEqual(['owner', 'cashier', 'storekeeper', 'collector']);
  const [owner, cashier, storekeeper, collector] = await Promise.all(
    Object.values(logins).map(login => signIn(first.url, login))
  );

  const products = await owner.all('/products');
  expect(products.length).toBeGreaterThanOrEqual(60);
  expect(products.filter(product => !isGtin(product.barcode))).toEqual([]);
  expect(new Set(products.map(product => product.unit))).toEqual(new Set(['pcs', 'm', 'kg', 'l']));
  expect(new Set((await owner.all('/serials')).map(each => each.codes.length))).toEqual(
    new Set([2])
  );
  expect(await collector.all('/contracts?status=overdue')).toHaveLength(2);
  expect(await collector.all('/contracts?status=active')).toHaveLength(2);
  expect((await cashier.all('/customers')).filter(each => each.creditBalance > 0)).toHaveLength(2);
  expect(await storekeeper.all('/transfers?status=sent')).toHaveLength(1);
  expect(await owner.all('/reviews')).toEqual([]);
  expect(await runBin(['check', '--data', join(dataDir, 'demo')])).toMatchObject({ code: 0 });

  const sale = await sellFromStock(cashier);
  expect(await runBin(['demo', '--fresh', '--port', '0', ...data])).toMatchObject({ code: 1 });
  await first.stop();
  const second = await startBin(['demo', ...data]);
  expect(demoLogins(second.stdout)).toEqual(logins);
  expect(await (await signIn(second.url, logins.owner)).get(`/sales/${sale.id}`)).toEqual(sale);
  await second.stop();

  const fresh = await startBin(['demo', '--fresh', ...data]);
  expect(demoLogins(fresh.stdout).owner.password).not.toBe(logins.owner.password);
  expect(readFileSync(join(dataDir, 'shop.sqlite')).equals(realShop)).toBe(true);
});

test('demo leaves a real shop alone even where the sample would go', async () => {
  const dataDir = scratchFolder();
  await createCompany(['--data', join(dataDir, 'demo')]);
  const { code, stderr } = await runBin(['demo', '--fresh', '--port', '0', '--data', dataDir]);
  expect(code).toBe(1);
  expect(stderr).toContain('holds a real shop');
});

test.each(['2027-02-28T19:00:30Z', '2028-05-31T18:59:00Z'])(
  'at %s the sample has sales today, and none in the future',
  async instant => {
    const server = await startTestServer({ now: instant });
    const [{ login, password }] = await createSampleShop(server.database, Date.parse(instant));
    const owner = await server.signIn(login, password);
    const { items } = await owner.get('/sales', { from: businessDay(instant) });
    await server.close();
    expect(items.length).toBeGreaterThanOrEqual(5);
    expect(items.filter(sale => Date.parse(sale.at) > Date.parse(instant))).toEqual([]);
  }
);
