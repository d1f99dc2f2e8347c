import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { buildServer } from '../../server/http/buildServer.js';
import { openDatabase } from '../../server/storage/openDatabase.js';

export const PASSWORD = 'correct horse battery';

/** Ten in the morning in Tashkent. */
export const START_TIME = '2027-03-10T05:00:00.000Z';

const QUICK_PASSWORD_COST = 4;

/** A clock that moves only when it is told to. */
export const createTestClock = start => {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set: instant => {
      now = new Date(instant).getTime();
    },
    advance: ms => {
      now += ms;
    },
  };
};

const administer = async statement => {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty place for `openDatabase`: in memory, or on PostgreSQL if TEST_DATABASE_URL is set. */
export const scratchPlace = async () => {
  if (!process.env.TEST_DATABASE_URL) return { place: { memory: true }, drop: async () => {} };
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name });
  return { place: { databaseUrl: url.href }, drop: () => administer(`drop database ${name}`) };
};

const unwrap = ({ status, body }, call) => {
  if (status < 300) return body;
  throw new Error(`${call} answered ${status}: ${JSON.stringify(body)}`);
};

/** `client.post(...)` gives the answer's body or throws; `client.try.post(...)` gives the answer. */
const createClient = (request, { token, employee }) => {
  const withClientId = input => ({ clientId: randomUUID(), ...input });
  const write = method => (path, body) =>
    request(method, path, { token, body: withClientId(body) });
  const attempts = {
    get: (path, query) => request('GET', path, { token, query }),
    post: write('POST'),
    put: write('PUT'),
    patch: write('PATCH'),
    delete: (path, query) => request('DELETE', path, { token, query: withClientId(query) }),
  };
  const calls = Object.entries(attempts).map(([method, attempt]) => [
    method,
    async (path, input) => unwrap(await attempt(path, input), `${method} ${path}`),
  ]);
  return { token, employee, try: attempts, ...Object.fromEntries(calls) };
};

/** The real server with a test clock, on a scratch database unless it is given a `place`. */
export const startTestServer = async ({ now = START_TIME, place, ...options } = {}) => {
  const scratch = place ? null : await scratchPlace();
  const database = await openDatabase(place ?? scratch.place);
  const clock = createTestClock(now);
  const services = { database, clock, passwordCost: QUICK_PASSWORD_COST };
  const app = await buildServer({ ...services, ...options });

  const request = async (method, path, { token, body, ...rest } = {}) => {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...rest.headers };
    const url = `/api/v1${path}`;
    const answer = await app.inject({ ...rest, method, url, payload: body, headers });
    return { status: answer.statusCode, body: answer.json(), headers: answer.headers };
  };

  return {
    ...services,
    services,
    app,
    request,
    signIn: async (login, password = PASSWORD) => {
      const answer = await request('POST', '/sessions', { body: { login, password } });
      return createClient(request, unwrap(answer, `sign-in of ${login}`));
    },
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    close: async () => {
      await app.close();
      await database.close();
      await scratch?.drop();
    },
  };
};
