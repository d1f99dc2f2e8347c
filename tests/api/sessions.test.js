import { issueFirstUseCode } from '../../server/companies/firstUse.js';
import { resetPassword } from '../../server/employees/resetPassword.js';
import { PASSWORD } from '../support/apiClient.js';
import { openSampleShop } from '../support/sampleShop.js';
import { startTestServer } from '../support/testServer.js';
import { DAY, MINUTE, freshShop, invalid, refusal } from './shopFixture.js';

const shop = freshShop();
const signIn = (login, password, remoteAddress) =>
  shop.server.request('POST', '/sessions', { body: { login, password }, remoteAddress });
const statusFor = async client => (await client.try.get('/company')).status;
const change = ({ employee }, fields) => shop.owner.try.patch(`/employees/${employee.id}`, fields);
const guesses = (count, attempt) =>
  Promise.all(Array.from({ length: count }, (_, n) => attempt(n)));
const countOf = (answers, status) => answers.filter(answer => answer.status === status).length;

test("signing in ignores the login's case, and gives the token, employee and company", async () => {
  await shop.cashier.patch('/employees/me', { biometricEnabled: true, role: 'owner' });
  expect((await signIn(' CASHIER ', PASSWORD)).body).toEqual({
    token: expect.stringMatching(/^[\w-]{43}$/),
    employee: { ...shop.cashier.employee, role: 'cashier', biometricEnabled: true },
    company: {
      id: shop.company.id,
      name: 'Baraka',
      usdRate: 12_500,
      rateDate: '2027-03-10',
      receiptHeader: null,
      receiptFooter: null,
    },
  });
});

test('a wrong password, an unknown login and a former employee get the same answer', async () => {
  await change(shop.collector, { active: false });
  const answers = [
    await signIn('owner', 'nope'),
    await signIn('nobody', 'x'),
    await signIn('collector', PASSWORD),
  ];
  for (const answer of answers)
    expect(answer).toMatchObject({ status: 401, body: answers[0].body });
});

test('no password or token is stored as it is', async () => {
  const { db } = shop.server.database.committed;
  const tables = ['employees', 'sessions', 'commands'];
  const stored = JSON.stringify(
    await Promise.all(tables.map(table => db.selectFrom(table).selectAll().execute()))
  );
  expect(stored).toContain('scrypt$');
  for (const secret of [PASSWORD, shop.owner.token]) expect(stored).not.toContain(secret);
});

test('signing out ends that session alone', async () => {
  const second = await shop.server.signIn('cashier');
  await second.delete('/sessions/current');
  expect([await statusFor(second), await statusFor(shop.cashier)]).toEqual([401, 200]);
});

test('a session lasts while it is used, and ends after 30 idle days', async () => {
  shop.clock.advance(29 * DAY);
  expect(await statusFor(shop.cashier)).toBe(200);
  shop.clock.advance(2 * DAY);
  expect([await statusFor(shop.cashier), await statusFor(shop.owner)]).toEqual([200, 401]);
});

test('a new password, a reset and a deactivation each end sessions for good', async () => {
  await change(shop.cashier, { password: 'a new password' });
  await resetPassword(shop.server.services, { login: 'Storekeeper', password: 'a new password' });
  await change(shop.collector, { active: false });
  await change(shop.collector, { active: true });
  for (const role of ['cashier', 'storekeeper', 'collector'])
    expect(await statusFor(shop[role])).toBe(401);
  expect((await signIn('cashier', PASSWORD)).status).toBe(401);
  expect((await signIn('storekeeper', 'a new password')).status).toBe(201);
});

test('a login is unique on the server, and a password has at least 8 characters', async () => {
  await openSampleShop(shop.server, { prefix: 'other-' });
  expect(await change(shop.cashier, { login: 'OTHER-owner' })).toMatchObject(
    refusal(409, 'duplicate', { field: 'login' })
  );
  expect((await change(shop.cashier, { login: 'Cashier' })).status).toBe(200);
  expect(await change(shop.cashier, { password: '1234567' })).toMatchObject(invalid('password'));
});

test('a company keeps one active owner', async () => {
  const refused = [
    await change(shop.owner, { role: 'cashier' }),
    await change(shop.owner, { active: false }),
    await shop.owner.try.delete(`/employees/${shop.owner.employee.id}`),
  ];
  for (const answer of refused) expect(answer).toMatchObject(refusal(409, 'in_use'));
  await change(shop.cashier, { role: 'owner' });
  expect((await change(shop.owner, { role: 'cashier' })).status).toBe(200);
  expect((await shop.owner.try.get('/employees')).status).toBe(403);
});

describe('wrong passwords', () => {
  test('are limited to 5 a minute for a login at an address, however fast they come', async () => {
    const answers = await guesses(12, () => signIn('owner', 'guess'));
    expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([5, 7]);
    const limited = await signIn('owner', PASSWORD);
    expect(limited).toMatchObject(refusal(429, 'too_many_attempts', { retryAfter: 60 }));
    expect(limited.headers['retry-after']).toBe('60');
    expect((await signIn('cashier', PASSWORD)).status).toBe(201);
    shop.clock.advance(MINUTE);
    expect((await signIn('owner', PASSWORD)).status).toBe(201);
  });

  test('are limited to 30 a minute for an address, over any logins', async () => {
    expect(countOf(await guesses(40, n => signIn(`user${n}`, 'guess')), 401)).toBe(30);
  });

  test('from many other addresses do not lock the owner out', async () => {
    await guesses(60, n => signIn('owner', 'guess', `192.0.2.${n}`));
    expect((await signIn('owner', 'guess', '192.0.2.1')).status).toBe(429);
    expect((await signIn('owner', PASSWORD)).status).toBe(201);
  });

  test('are not made of right ones that arrive together', async () => {
    expect(countOf(await guesses(16, () => signIn('cashier', PASSWORD)), 201)).toBe(16);
  });
});

test('a server with no company creates one with its code, once', async () => {
  const server = await startTestServer();
  const needsCompany = async () => (await server.request('GET', '/health')).body.needsCompany;
  const create = (code, login = 'aziz') =>
    server.request('POST', '/companies', {
      body: { code, name: 'Baraka', login, password: PASSWORD },
    });
  const code = await issueFirstUseCode(server.database);
  expect(await create('AAAA-AAAA')).toMatchObject(refusal(403, 'wrong_code'));
  expect(await needsCompany()).toBe(true);

  const [first, second] = await Promise.all([create(code.toLowerCase()), create(code, 'rival')]);
  expect(first).toMatchObject({
    status: 201,
    body: { employee: { role: 'owner', login: 'aziz' } },
  });
  expect(second).toMatchObject(refusal(409, 'already_done'));
  expect([await needsCompany(), await issueFirstUseCode(server.database)]).toEqual([false, null]);
  await server.close();
});
