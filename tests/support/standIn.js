import { randomUUID } from 'node:crypto';

import { createClient } from '../../src/api/client.js';
import { createCompany } from '../../server/companies/createCompany.js';
import { answerOf } from './answers.js';
import { startMemoryServer } from './memoryServer.js';

const NO_SWITCHES = { offline: false, delay: 0, unauthorized: false, loseAnswers: false };
const NO_TIMEOUT = { setTimeout: () => null, clearTimeout: () => {} };

const noRoute = () => new TypeError('Network request failed');

/**
 * The real server in memory, behind a `fetch` with switches. It has a company whose owner signs in as
 * `owner`: a new one, the one in `backup`, or none if `isEmpty`.
 *
 * Each switch is a value, or a function of `{ method, path, body }`:
 * `offline` and `unauthorized` stop a request, `delay` holds it for that many milliseconds or until
 * that promise resolves, and `loseAnswers` drops the answer to a write after the server has acted.
 */
export const createStandIn = async ({
  clock = { now: () => Date.now() },
  isEmpty = false,
  backup,
  password = 'stand-in-password',
} = {}) => {
  const server = await startMemoryServer({ clock, backup });
  const requests = [];
  let switches = NO_SWITCHES;

  const direct = (url, init) => server.handle({ url, ...init });

  const fetch = async (url, init) => {
    const path = new URL(url).pathname.replace('/api/v1', '');
    const request = { method: init.method, path, url, body: init.body && JSON.parse(init.body) };
    const setting = name =>
      typeof switches[name] === 'function' ? switches[name](request) : switches[name];

    if (setting('offline')) throw noRoute();
    requests.push(request);
    const delay = setting('delay');
    if (typeof delay !== 'number') await delay;
    else if (delay > 0) await new Promise(resolve => setTimeout(resolve, delay));
    if (setting('unauthorized') && init.headers.authorization) return answerOf(401, 'unauthorized');
    const answer = await direct(url, init);
    if (init.method !== 'GET' && setting('loseAnswers')) throw noRoute();
    return answer;
  };

  const owner = createClient({ fetch: direct, clock: { now: () => clock.now(), ...NO_TIMEOUT } });
  if (!isEmpty) {
    const credentials = { login: 'owner', password };
    if (!backup) await createCompany(server.services(), { name: 'Baraka', ...credentials });
    const { token } = await owner.requestAt(server.url, 'POST', '/sessions', { body: credentials });
    owner.setSession({ serverUrl: server.url, token });
  }

  return {
    ...server,
    password,
    fetch,
    /** Every request that got past `offline`, oldest first. */
    requests,
    set: changes => {
      switches = { ...switches, ...changes };
    },
    /** Acts as the owner, past every switch. `content` is a GET's query or a write's body. */
    call: (method, path, content) => {
      const fields = method === 'GET' ? content : { clientId: randomUUID(), ...content };
      const isInQuery = method === 'GET' || method === 'DELETE';
      return owner.request(method, path, isInQuery ? { query: fields } : { body: fields });
    },
  };
};
