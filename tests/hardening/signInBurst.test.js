import crypto from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { freshShop, refusal } from '../api/shopFixture.js';
import { PASSWORD } from '../support/apiClient.js';

const shop = freshShop();
const { scrypt } = crypto;

const signIn = (password, nth) =>
  shop.server.request('POST', '/sessions', {
    body: { login: 'owner', password },
    remoteAddress: `192.0.2.${nth}`,
  });

const guess = count => Array.from({ length: count }, (_, nth) => signIn('guess', nth));

/** The passwords whose hashes have started, in order. None of them ends before `letThemEnd`. */
let hashed;
let letThemEnd;
let lookUps;
beforeEach(() => {
  hashed = [];
  const mayEnd = new Promise(resolve => (letThemEnd = resolve));
  jest.spyOn(crypto, 'scrypt').mockImplementation((...args) => {
    hashed.push(args[0]);
    mayEnd.then(() => scrypt(...args));
  });
  lookUps = 0;
  const { committed } = shop.server.database;
  const run = committed.run.bind(committed);
  committed.run = (...args) => run(...args).finally(() => (lookUps += 1));
});
afterEach(() => jest.restoreAllMocks());

// A sign-in looks its login up, and then asks for a hash.
const untilAsked = async count => {
  while (lookUps < count) await setTimeout(5);
};

test('a burst of guesses takes two threads, and a sign-in that follows it goes next', async () => {
  const guesses = guess(40);
  await untilAsked(40);
  const right = signIn(PASSWORD, 200);
  await untilAsked(41);
  const hashingAtOnce = hashed.length;

  letThemEnd();
  expect((await right).status).toBe(201);
  await Promise.all(guesses);
  expect([hashingAtOnce, hashed.indexOf(PASSWORD)]).toEqual([2, 2]);
});

test('guesses past the 64 that may wait are refused, and count against nobody', async () => {
  const guesses = guess(70);
  await untilAsked(70);
  letThemEnd();
  const refused = (await Promise.all(guesses)).filter(({ status }) => status !== 401);
  expect(refused).toMatchObject(
    Array(4).fill(refusal(429, 'too_many_attempts', { retryAfter: 1 }))
  );
  expect((await signIn(PASSWORD, 69)).status).toBe(201);
});
