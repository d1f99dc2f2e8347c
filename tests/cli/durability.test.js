import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { runBin, scratchFolder, startBin, withFileSizeLimit } from './runBin.js';
import { clientOf, serveKettles } from './shopClient.js';

const idsOf = sales => sales.map(sale => sale.id).sort();

const restart = async ({ data, owner }, options) => {
  const server = await startBin(['serve', ...data], options);
  return { server, owner: clientOf(server.url, owner.token) };
};

test('every acknowledged sale survives kill -9 in the middle of trading', async () => {
  const shop = await serveKettles(scratchFolder(), 1000);
  const acknowledged = [];
  const till = async () => {
    for (;;) {
      acknowledged.push(await shop.owner.post('/sales', shop.sale));
      if (acknowledged.length === 60) shop.server.stop('SIGKILL');
    }
  };
  await Promise.allSettled(Array.from({ length: 8 }, till));
  expect(await shop.server.ended).toMatchObject({ signal: 'SIGKILL' });

  const { owner } = await restart(shop);
  const stored = await owner.all('/sales');
  expect(idsOf(stored)).toEqual(expect.arrayContaining(idsOf(acknowledged)));
  expect(await owner.all('/stock')).toMatchObject([{ qty: 1000 - stored.length }]);
  expect(await owner.all('/accounts')).toMatchObject([{ balance: 100_000 * stored.length }]);
  expect(await runBin(['check', ...shop.data])).toMatchObject({ code: 0 });
});

test('SIGTERM finishes a sale that has only half arrived, and then exits', async () => {
  const shop = await serveKettles(scratchFolder(), 5);
  const upload = request(`${shop.server.url}/api/v1/sales`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${shop.owner.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const ended = shop.server.stop('SIGTERM');
  const isServing = () =>
    fetch(`${shop.server.url}/api/v1/health`).then(
      ({ ok }) => ok,
      () => false
    );
  while (await isServing()) await pause(20);
  upload.end(JSON.stringify({ ...shop.sale, clientId: randomUUID() }));
  const [response] = await once(upload, 'response');

  expect(response.statusCode).toBe(201);
  const sale = await json(response);
  expect(await ended).toMatchObject({ code: 0 });
  expect(idsOf(await (await restart(shop)).owner.all('/sales'))).toEqual([sale.id]);
});

test('a full disk refuses the sale, acknowledges nothing that it lost, and still reads', async () => {
  const shop = await serveKettles(scratchFolder(), 1000);
  await shop.server.stop();
  const room = Math.ceil(statSync(shop.file).size / 1024) + 200;
  const full = await restart(shop, { command: withFileSizeLimit(room) });

  const sales = Array.from({ length: 40 }, () => ({ ...shop.sale, clientId: randomUUID() }));
  const answers = [];
  for (const sale of sales) answers.push(await full.owner.send('POST', '/sales', sale));
  const acknowledged = answers.filter(({ status }) => status === 201).map(({ body }) => body);
  const refused = answers.filter(({ status }) => status !== 201);

  expect(acknowledged.length).toBeGreaterThan(0);
  expect(new Set(refused.map(({ status, body }) => `${status} ${body.error.code}`))).toEqual(
    new Set(['503 storage_failed'])
  );
  expect(idsOf(await full.owner.all('/sales'))).toEqual(idsOf(acknowledged));
  await full.server.stop('SIGKILL');

  const { owner } = await restart(shop);
  expect(idsOf(await owner.all('/sales'))).toEqual(idsOf(acknowledged));
  for (const sale of sales) await owner.post('/sales', sale);
  expect(await owner.all('/stock')).toMatchObject([{ qty: 960 }]);
  expect(await runBin(['check', ...shop.data])).toMatchObject({ code: 0 });
});
