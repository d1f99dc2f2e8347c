import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { runBin, startBin } from './runBin.js';

export const OWNER = { login: 'akmal', password: 'olma-anor-2718' };

/** Creates a company through the command line, in `['--data', dir]` or `['--database-url', url]`. */
export const createCompany = async (storage, { login, password } = OWNER) => {
  const args = ['create-company', ...storage, '--name', 'Baraka', '--login', login];
  const { code, stderr } = await runBin(args, { input: `${password}\n` });
  if (code !== 0) throw new Error(stderr);
};

/** One call to a running server: `{ status, body }`. */
export const callApi = async (url, method, path, { token, body } = {}) => {
  const response = await fetch(`${url}/api/v1${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text) };
};

const accepted = ({ status, body }) => {
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
};

/** A signed-in client. `send` answers whatever came; `get`, `post` and `all` throw on a refusal. */
export const clientOf = (url, token) => {
  const send = (method, path, body) =>
    callApi(url, method, path, { token, body: body && { clientId: randomUUID(), ...body } });
  const get = async path => accepted(await send('GET', path));
  const post = async (path, body) => accepted(await send('POST', path, body));
  const all = async path => {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const query = new URLSearchParams({ limit: 100, ...(cursor && { cursor }) });
      const page = await get(`${path}${path.includes('?') ? '&' : '?'}${query}`);
      items.push(...page.items);
      cursor = page.next;
    }
    return items;
  };
  return { token, send, get, post, all };
};

export const signIn = async (url, { login, password } = OWNER) => {
  const answer = await callApi(url, 'POST', '/sessions', { body: { login, password } });
  const { token, employee } = accepted(answer);
  return { ...clientOf(url, token), employee };
};

/** Sets up a shop that holds `qty` kettles, and returns the body of a cash sale of one. */
export const stockKettles = async (client, qty) => {
  const warehouse = await client.post('/warehouses', { name: 'Shop floor' });
  const account = await client.post('/accounts', { name: 'Cash', currency: 'UZS' });
  const supplier = await client.post('/suppliers', { name: 'Chorsu' });
  const kettle = await client.post('/products', {
    name: 'Kettle',
    unit: 'pcs',
    salePrice: 100_000,
    minPrice: 90_000,
    installmentPrice: 120_000,
    priceCurrency: 'UZS',
  });
  await client.post('/batches', {
    supplierId: supplier.id,
    warehouseId: warehouse.id,
    lines: [{ productId: kettle.id, qty, cost: 80_000, markupPct: 25 }],
  });
  return {
    warehouseId: warehouse.id,
    currency: 'UZS',
    payType: 'cash',
    accountId: account.id,
    lines: [{ productId: kettle.id, qty: 1, price: 100_000 }],
  };
};

/** A real server on a new shop with `qty` kettles: `{ data, file, server, owner, sale }`. */
export const serveKettles = async (dataDir, qty) => {
  const data = ['--data', dataDir];
  await createCompany(data);
  const server = await startBin(['serve', ...data]);
  const owner = await signIn(server.url);
  const sale = await stockKettles(owner, qty);
  return { data, file: join(dataDir, 'shop.sqlite'), server, owner, sale };
};

/** Changes a database file behind the server's back. */
export const changeDatabase = (file, statement) => new Sqlite(file).exec(statement).close();

/** The logins that `demo` printed, by role. */
export const demoLogins = stdout =>
  Object.fromEntries(
    [...stdout.matchAll(/^ +(\w+) +login: (\S+) +password: (\S+)$/gm)].map(
      ([, role, login, password]) => [role, { login, password }]
    )
  );

/** Sells one of whatever is in stock and priced in so'm, for cash. */
export const sellFromStock = async client => {
  const { warehouseId } = client.employee;
  const inStock = (await client.all(`/stock?warehouseId=${warehouseId}`)).filter(
    row => row.qty >= 1
  );
  const product = (await client.all('/products')).find(
    each => each.priceCurrency === 'UZS' && inStock.some(row => row.productId === each.id)
  );
  const account = (await client.all('/accounts')).find(each => each.currency === 'UZS');
  return client.post('/sales', {
    warehouseId,
    currency: 'UZS',
    payType: 'cash',
    accountId: account.id,
    lines: [{ productId: product.id, qty: 1, price: product.salePrice }],
  });
};
