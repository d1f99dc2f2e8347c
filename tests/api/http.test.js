import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { sql } from 'kysely';

import { PASSWORD } from '../support/apiClient.js';
import { freshShop, invalid, refusal } from './shopFixture.js';

const webRoot = mkdtempSync(join(tmpdir(), 'web-root-'));
mkdirSync(join(webRoot, 'assets'));
writeFileSync(join(webRoot, 'index.html'), '<!doctype html>');
writeFileSync(join(webRoot, 'assets', 'app-1a2b.js'), '');
writeFileSync(join(webRoot, '.secret'), '');
afterAll(() => rmSync(webRoot, { recursive: true }));

const logged = [];
const shop = freshShop({
  webRoot,
  logger: { level: 'info', stream: { write: text => logged.push(text) } },
});

const send = (method, path, body, type = 'application/json') =>
  shop.server.request(method, path, {
    token: shop.owner.token,
    body,
    headers: { 'content-type': type },
  });

test('every answer is marked as ours and is not cached; plain HTTP is never upgraded', async () => {
  for (const url of [
    '/api/v1/health',
    '/api/v1/sales',
    '/api/v1/nowhere',
    '/',
    '/api/v1/sales/%E0',
  ]) {
    const { headers } = await shop.server.app.inject(url);
    expect([url, headers['x-store-warehouse']]).toEqual([url, '1']);
    expect(headers['strict-transport-security']).toBeUndefined();
  }
  expect((await shop.owner.try.get('/company')).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('the browser build is served with a policy that allows only its own code', async () => {
  const { app } = shop.server;
  const { body, headers } = await app.inject('/');
  expect([body, headers['cache-control']]).toEqual(['<!doctype html>', 'no-cache']);
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect((await app.inject('/assets/app-1a2b.js')).headers['cache-control']).toContain('immutable');
  expect((await app.inject('/.secret')).statusCode).toBe(404);
});

test('a request that cannot be read gets an error of the usual shape', async () => {
  for (const body of ['{', '[]', '"text"', '{"__proto__":{"role":"owner"}}']) {
    expect(await send('POST', '/warehouses', body)).toMatchObject(invalid('body'));
  }
  expect(await send('POST', '/warehouses', 'name=Yard', 'text/plain')).toMatchObject(
    invalid('body')
  );
  expect(await send('POST', '/warehouses', '')).toMatchObject(invalid('name'));
  expect(await send('GET', '/nowhere')).toMatchObject(refusal(404, 'not_found'));
  expect(await send('GET', '/sales/%00')).toMatchObject(refusal(404, 'not_found'));
  expect((await send('DELETE', '/sessions/current')).status).toBe(200);
});

test('a large answer is compressed, and a small one is not', async () => {
  const headers = { authorization: `Bearer ${shop.owner.token}`, 'accept-encoding': 'gzip' };
  const get = path => shop.server.app.inject({ url: `/api/v1${path}`, headers });
  expect(JSON.parse(gunzipSync((await get('/changes')).rawPayload)).next).toBeNull();
  expect((await get('/company')).headers['content-encoding']).toBeUndefined();
});

test('the OpenAPI document has the limits of the schemas that validate', async () => {
  const { paths } = (await shop.server.request('GET', '/openapi.json')).body;
  const sale = paths['/api/v1/sales'].post.requestBody.content['application/json'].schema;
  expect(sale.required.sort()).toEqual(['clientId', 'currency', 'lines', 'payType', 'warehouseId']);
  expect(sale.properties.lines).toMatchObject({
    maxItems: 500,
    items: { properties: { price: { anyOf: [{ type: 'integer', maximum: 1e13 }, {}] } } },
  });
  const { parameters } = paths['/api/v1/products/{id}'].delete;
  expect(parameters.map(({ name }) => name).sort()).toEqual(['clientId', 'id']);
});

test('a failure is a 500 that is logged, with no password, token or passport', async () => {
  const { db } = shop.server.database.committed;
  await sql`alter table customers rename column passport to "lostColumn"`.execute(db);
  const answer = await shop.owner.try.post('/customers?q=901234567', {
    name: 'Ali',
    passport: 'AB1234567',
  });
  expect(answer).toMatchObject(refusal(500, 'internal'));
  expect(JSON.stringify(answer.body)).not.toContain('passport');
  expect(await shop.list('/customers')).toEqual([]);
  expect(logged.join()).toContain('POST /api/v1/customers');
  for (const secret of [PASSWORD, shop.owner.token, 'AB1234567', '901234567']) {
    expect(logged.join()).not.toContain(secret);
  }
});
