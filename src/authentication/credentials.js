import { RuleError } from '../../domain/errors.js';
import { loginKeyOf, wrongPassword } from '../../domain/logins.js';

const isSameLogin = (one, other) => loginKeyOf(one) === loginKeyOf(other);

/** The server's own words where it gave any, as for too many attempts. */
export const explained = error => {
  const { code, message, details } = error.details?.serverError ?? {};
  return error.status === 429 && code ? new RuleError(code, message, details) : error;
};

/** Resolves with the server's `{ token, employee }` for a login and password. */
export const askServer = (client, serverUrl, { login, password }) =>
  client.requestAt(serverUrl, 'POST', '/sessions', { body: { login, password } });

/**
 * Resolves with `{ token, employee, isNew }` for a login and password. The server decides whenever
 * it answers. When it does not, the last employee's password still opens their last token.
 */
export const checkCredentials = async ({ client, keeper, session }, { login, password }) => {
  const { serverUrl, employee, lastLogin } = session;
  try {
    return { ...(await askServer(client, serverUrl, { login, password })), isNew: true };
  } catch (error) {
    if (error.code === 'signed_out') throw wrongPassword();
    const mayFallBack =
      error.code === 'offline' && error.status !== 429 && employee && isSameLogin(login, lastLogin);
    const token = mayFallBack && (await keeper.locked(employee, password));
    if (!token) throw explained(error);
    return { token, employee, isNew: false };
  }
};
