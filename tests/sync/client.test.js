import { createClient, withQuery } from '../../src/api/client.js';
import { findServer } from '../../src/api/findServer.js';
import { systemClock } from '../../src/utilities/systemClock.js';
import { answerOf, loginPage, OURS, responseOf } from '../support/answers.js';

const never = () => new Promise(() => {});

const clientOn = fetch => {
  const client = createClient({ fetch, clock: systemClock });
  client.setSession({ serverUrl: 'http://shop.test', token: 'first' });
  return client;
};

afterEach(() => jest.useRealTimers());

describe('the client', () => {
  it.each([
    ['a broken connection', () => Promise.reject(new TypeError('Network request failed'))],
    ['a 500', async () => answerOf(500, 'internal')],
    ['a 503', async () => answerOf(503, 'storage_failed')],
    ['a 429', async () => answerOf(429, 'too_many_attempts')],
    ['a Wi-Fi login page', async () => loginPage()],
    ["a proxy's 401", async () => responseOf(401, {}, '{}')],
    ["a stranger's JSON", async () => responseOf(200, {}, '{"id":"1"}')],
    ['an answer cut short', async () => responseOf(201, OURS, '{"id":')],
  ])('takes %s as no answer', async (_, fetch) => {
    const client = clientOn(fetch);
    const expired = jest.fn();
    client.onExpiry(expired);
    await expect(client.request('GET', '/sales')).rejects.toMatchObject({ code: 'offline' });
    expect(expired).not.toHaveBeenCalled();
  });

  it.each([
    ['the headers', never],
    ['the body', async () => ({ ...responseOf(200, OURS), json: never })],
  ])('waits 15 seconds for %s', async (_, fetch) => {
    jest.useFakeTimers();
    const failed = jest.fn();
    clientOn(fetch).request('GET', '/sales').catch(failed);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
  });

  it.each([
    [403, 'forbidden'],
    [409, 'insufficient_stock'],
  ])("passes on a %i with the server's code", async (status, code) => {
    const client = clientOn(async () => answerOf(status, code));
    await expect(client.request('POST', '/sales')).rejects.toMatchObject({ status, code });
  });

  it("does not end one employee's session for another's 401", async () => {
    const fetch = jest.fn(async () => answerOf(401, 'unauthorized'));
    const client = clientOn(fetch);
    const expired = jest.fn();
    client.onExpiry(expired);
    const asFirst = client.pinned();
    client.setSession({ serverUrl: 'http://shop.test', token: 'second' });

    await expect(asFirst('GET', '/sales')).rejects.toMatchObject({ code: 'signed_out' });
    expect(fetch.mock.calls[0][1].headers.authorization).toBe('Bearer first');
    expect(expired).not.toHaveBeenCalled();
    await expect(client.request('GET', '/sales')).rejects.toMatchObject({ code: 'signed_out' });
    expect(expired).toHaveBeenCalledTimes(1);
  });

  it('keeps typed text as text in a query', () => {
    expect(withQuery('/sales', { q: '+998 &a=#', from: null, limit: 0 })).toBe(
      '/sales?q=%2B998%20%26a%3D%23&limit=0'
    );
  });
});

describe('a typed server address', () => {
  const healthyAt = prefix =>
    clientOn(async url => {
      if (!url.startsWith(prefix)) throw new TypeError('Network request failed');
      return responseOf(200, OURS, '{"needsCompany":true}');
    });

  it.each([
    [' Shop.Test ', 'https://shop.test'],
    ['shop.test:8080/', 'http://shop.test:8080'],
    ['HTTPS://shop.test/till/api/v1/', 'https://shop.test/till'],
  ])('%s is %s', async (text, serverUrl) => {
    expect(await findServer(healthyAt(serverUrl), text)).toEqual({ serverUrl, needsCompany: true });
  });

  it('never falls back to HTTP when HTTPS was typed', async () => {
    const found = findServer(healthyAt('http://'), 'https://shop.test');
    await expect(found).rejects.toMatchObject({ code: 'offline' });
  });

  it.each(['', 'my shop', 'ftp://shop.test', 'shop.test:99999', 'http://me:secret@shop.test'])(
    'refuses "%s"',
    text => expect(findServer(healthyAt(''), text)).rejects.toMatchObject({ code: 'bad_address' })
  );

  it('says when something else answers', () =>
    expect(
      findServer(
        clientOn(async () => loginPage()),
        'shop.test'
      )
    ).rejects.toMatchObject({
      code: 'not_our_server',
    }));
});
