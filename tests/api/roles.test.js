import { ROUTE_TABLE, addBusiness, callRoute } from './routeTable.js';
import { freshShop, refusal } from './shopFixture.js';

const ROLES = ['collector', 'storekeeper', 'cashier', 'owner'];
const OPEN_ROUTES = ['GET /health', 'GET /openapi.json', 'POST /companies', 'POST /sessions'];

// The sample shop's costs, and what it owes its supplier.
const COSTS = /"(cost|markupPct)"|\b(80000|2000000|2400|642[34]000)[,}]/;

const shop = freshShop();

test('every route that the server has is in the table', async () => {
  const { paths } = (await shop.server.request('GET', '/openapi.json')).body;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace('/api/v1', '').replace('{id}', ':id')}`
    )
  );
  expect(served.sort()).toEqual([...OPEN_ROUTES, ...ROUTE_TABLE.map(row => row.name)].sort());
});

test.each(ROUTE_TABLE)('$name is for $roles', async ({ name, roles, callIn }) => {
  const call = callIn(await addBusiness(shop));
  const [method, path] = name.replace(':id', call.id).split(' ');
  for (const token of [undefined, 'not-a-token']) {
    expect(await shop.server.request(method, path, { token })).toMatchObject(
      refusal(401, 'unauthorized')
    );
  }

  const statuses = [];
  for (const role of ROLES) {
    const { status, body } = await callRoute(shop[role], name, call);
    expect([role, status === 403]).toEqual([role, !roles.includes(role)]);
    if (status !== 403) statuses.push(status);
    if (role === 'cashier' || role === 'collector') expect(JSON.stringify(body)).not.toMatch(COSTS);
    if (role === 'collector') expect(JSON.stringify(body)).not.toMatch(/"(balance|passport)"/);
  }
  // A later role may find the deed already done by an earlier one.
  expect(statuses[0]).toBeLessThan(300);
  expect(statuses.filter(status => status >= 300 && status !== 409)).toEqual([]);
});

test('the pattern for costs finds them where they are allowed', async () => {
  for (const path of ['/batches', '/suppliers', '/changes']) {
    expect(JSON.stringify(await shop.storekeeper.get(path))).toMatch(COSTS);
  }
});
