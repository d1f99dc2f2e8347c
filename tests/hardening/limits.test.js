import { once } from 'node:events';
import { request } from 'node:http';
import { openSampleShop } from '../support/sampleShop.js';
import { startTestServer } from '../support/testServer.js';
import { dumpTables } from './shopState.js';

let server;
let shop;
let state;
beforeAll(async () => {
  server = await startTestServer();
  shop = await openSampleShop(server);
  state = await dumpTables(server.database);
});
afterEach(async () => expect(await dumpTables(server.database)).toBe(state));
afterAll(() => server.close());

const refusalOf = ({ status, body }) => `${status} ${body.error.details.field}`;

test('a body over 1 MB is refused from its headers, and a stranger before any body', async () => {
  const url = `${await server.listen()}/api/v1/sales`;
  const statusWithNoBodySent = async headers => {
    const upload = request(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'content-length': 2 ** 20 + 1, ...headers },
    });
    upload.flushHeaders();
    const [{ statusCode }] = await once(upload, 'response');
    upload.destroy();
    return statusCode;
  };
  expect(await statusWithNoBodySent({ authorization: `Bearer ${shop.owner.token}` })).toBe(413);
  expect(await statusWithNoBodySent({})).toBe(401);
});

test('a sale of 501 lines is refused, and so is a megabyte of empty ones', async () => {
  const sell = lines =>
    shop.owner.try.post('/sales', {
      warehouseId: shop.warehouse.id,
      currency: 'UZS',
      payType: 'cash',
      accountId: shop.cashUzs.id,
      lines,
    });
  const line = { productId: shop.cable.id, qty: 0.001, price: 3000 };
  expect(refusalOf(await sell(Array(501).fill(line)))).toBe('400 lines');
  expect(refusalOf(await sell(Array(300_000).fill({})))).toBe('400 lines');
});

test.each([
  ['/products', { name: 'x'.repeat(201), salePrice: 1 }, 'name'],
  ['/products', { name: 'Fan', salePrice: 1e13 + 1 }, 'salePrice'],
  ['/products', { name: 'Fan', salePrice: 1, barcode: '1'.repeat(900_000) }, 'barcode'],
  ['/customers', { name: 'Olga', phone: '9 '.repeat(450_000) }, 'phone'],
  [
    '/employees',
    { name: 'Ali', role: 'cashier', login: 'ali', password: 'x'.repeat(201) },
    'password',
  ],
])('case %#: POST %s names the field that is past its limit', async (path, body, field) => {
  expect(refusalOf(await shop.owner.try.post(path, body))).toBe(`400 ${field}`);
});

test.each([
  ['/sales', { limit: 1001 }, 'limit'],
  ['/changes', { limit: 2001 }, 'limit'],
  ['/sales', { q: 'a '.repeat(5000) }, 'q'],
])('case %#: GET %s names the parameter that is past its limit', async (path, query, field) => {
  expect(refusalOf(await shop.owner.try.get(path, query))).toBe(`400 ${field}`);
});

test.each([
  ['cut short', 'application/json', '{"name": "Fan'],
  ['nested 200,000 deep', 'application/json', `${'['.repeat(200_000)}${']'.repeat(200_000)}`],
  ['setting a prototype', 'application/json', '{"__proto__": {"name": "Fan"}}'],
  ['not UTF-8', 'application/json', Buffer.from([0xff, 0xfe, 0x7b, 0x00])],
  ['a form', 'application/x-www-form-urlencoded', 'name=Fan'],
])('a body that is %s is a 400', async (_name, type, body) => {
  const options = { token: shop.owner.token, headers: { 'content-type': type }, body };
  expect(refusalOf(await server.request('POST', '/warehouses', options))).toBe('400 body');
});
