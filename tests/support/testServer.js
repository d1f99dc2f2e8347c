import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { buildServer } from '../../server/http/buildServer.js';
import { openDatabase } from '../../server/storage/openDatabase.js';
import { PASSWORD, signInClient } from './apiClient.js';
import { emptyImage } from './emptyImage.js';

export { PASSWORD };

/** Ten in the morning in Tashkent. */
const START_TIME = '2027-03-10T05:00:00.000Z';

const QUICK_PASSWORD_COST = 4;

/** A clock that moves only when it is told to. */
const createTestClock = start => {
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
  if (!process.env.TEST_DATABASE_URL) {
    return { place: { memory: await emptyImage() }, drop: async () => {} };
  }
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name });
  return { place: { databaseUrl: url.href }, drop: () => administer(`drop database ${name}`) };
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
    signIn: (login, password) => signInClient(request, login, password),
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    close: async () => {
      await app.close();
      await database.close();
      await scratch?.drop();
    },
  };
};
