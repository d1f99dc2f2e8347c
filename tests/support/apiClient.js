import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

const unwrap = ({ status, body }, call) => {
  if (status < 300) return body;
  throw new Error(`${call} answered ${status}: ${JSON.stringify(body)}`);
};

/** `client.post(...)` gives the answer's body or throws; `client.try.post(...)` gives the answer. */
export const createClient = (request, { token, employee }) => {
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

/** Signs in through `request(method, path, { token, body, query })`, which gives `{ status, body }`. */
export const signInClient = async (request, login, password = PASSWORD) => {
  const answer = await request('POST', '/sessions', { body: { login, password } });
  return createClient(request, unwrap(answer, `sign-in of ${login}`));
};
