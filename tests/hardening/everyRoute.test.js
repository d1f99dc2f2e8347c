import fc from 'fast-check';
import { checkBalances } from '../../server/check/checkBalances.js';
import { startTestServer } from '../support/testServer.js';
import { fromSchema } from './fromSchema.js';
import { oddText, oddValue, seeded, spoiled } from './oddValues.js';
import { dumpTables, openBusyShop } from './shopState.js';

jest.setTimeout(10 * 60 * 1000);

const ERROR_STATUSES = [400, 401, 403, 404, 409, 413, 429];

const withServer = async work => {
  const server = await startTestServer();
  return work(server).finally(server.close);
};

const routesOf = method =>
  withServer(async server => {
    const { body } = await server.request('GET', '/openapi.json');
    return Object.entries(body.paths)
      .filter(([, methods]) => methods[method.toLowerCase()])
      .map(([path, methods]) => ({
        method,
        path: path.replace('/api/v1', ''),
        ...methods[method.toLowerCase()],
      }));
  });

const inputSchema = ({ requestBody, parameters = [] }) => {
  if (requestBody) return requestBody.content['application/json'].schema;
  const query = parameters.filter(each => each.in === 'query');
  return {
    type: 'object',
    properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
    required: query.filter(each => each.required).map(each => each.name),
  };
};

const asText = value => (typeof value === 'string' ? value : JSON.stringify(value));

// A list repeats its parameter.
const queryOf = input =>
  new URLSearchParams(
    Object.entries(input ?? {})
      .filter(([, value]) => value !== undefined)
      .flatMap(([name, value]) => [value].flat().map(each => [name, asText(each)]))
  );

// Cursors are JSON in base64url, so a spoiled one can still get past the decoding.
const oddCursor = fc
  .oneof(oddValue, fc.array(oddValue, { maxLength: 4 }))
  .map(value => Buffer.from(JSON.stringify(value ?? null)).toString('base64url'));

const requestsFor = (route, shop) => {
  const schema = inputSchema(route);
  const fitting = fromSchema(schema, shop.known);
  const inputs = [fitting, fitting, spoiled(fitting), spoiled(fitting)];
  if (schema.properties.cursor) inputs.push(fc.record({ cursor: oddCursor }));
  const ownIds = fc.constantFrom(...(shop.byPath[route.path.split('/')[1]] ?? shop.known.any));
  return fc.record({
    token: fc.constantFrom(...[shop.owner, shop.owner, shop.owner, shop.cashier].map(c => c.token)),
    id: fc.oneof({ weight: 8, arbitrary: ownIds }, fc.constantFrom(...shop.known.any), oddText),
    input: fc.oneof(...inputs.map(arbitrary => ({ weight: 4, arbitrary })), oddValue),
  });
};

const send = (server, { method, path, requestBody }, { token, id, input }) => {
  const url = path.replace('{id}', encodeURIComponent(id.toWellFormed()));
  if (!requestBody && method !== 'POST')
    return server.request(method, `${url}?${queryOf(input)}`, { token });
  const headers = { 'content-type': 'application/json' };
  return server.request(method, url, { token, headers, body: JSON.stringify(input) });
};

/** Resolves with how many of the requests were accepted. */
const strain = (route, runs) =>
  withServer(async server => {
    const shop = await openBusyShop(server);
    let state = await dumpTables(server.database);
    let accepted = 0;
    const property = fc.asyncProperty(requestsFor(route, shop), async request => {
      const { status, body } = await send(server, route, request);
      if (status >= 300) {
        expect(ERROR_STATUSES).toContain(status);
        expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      }
      accepted += Number(status < 300);
      if (route.method === 'GET') return;
      const before = state;
      state = await dumpTables(server.database);
      if (status >= 300) expect(state).toBe(before);
    });
    await fc.assert(property, seeded(runs));
    expect(await dumpTables(server.database)).toBe(state);
    expect(await checkBalances(server.database)).toEqual([]);
    return accepted;
  });

test.each([
  ['GET', 40, []],
  ['POST', 80, ['/companies', '/sessions', '/approvals/{id}/pin']],
  ['PUT', 40, []],
  ['PATCH', 80, []],
  ['DELETE', 20, []],
])('no %s route fails, or writes when it refuses', async (method, runs, needingASecret) => {
  const routes = await routesOf(method);
  const [failures, neverAccepted] = [[], []];
  for (const route of routes) {
    try {
      if ((await strain(route, runs)) === 0) neverAccepted.push(route.path);
    } catch (error) {
      failures.push(`${route.path}: ${error.message}\n${error.cause?.message ?? ''}`);
    }
  }
  expect(routes.length).toBeGreaterThan(0);
  expect(failures).toEqual([]);
  // Otherwise the requests would be testing a route's validation and nothing behind it.
  expect(neverAccepted).toEqual(needingASecret);
});
