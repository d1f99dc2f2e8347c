import { RuleError } from '../../domain/errors.js';

const STATUS_BY_CODE = {
  invalid: 400,
  unauthorized: 401,
  wrong_password: 401,
  forbidden: 403,
  wrong_code: 403,
  wrong_pin: 403,
  pin_locked: 403,
  not_found: 404,
  archived: 404,
  too_large: 413,
  app_outdated: 426,
  too_many_attempts: 429,
  internal: 500,
  storage_failed: 503,
};
const RULE_STATUS = 409;

// SQLite's disk and lock errors; PostgreSQL's classes for connections, resources, shutdown and I/O,
// and its two timeouts.
const STORAGE_FAILURE =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN|NOMEM)|(08|53|57|58)\w{3}$|25P03|55P03|E(CONN|PIPE|TIMEDOUT))/;

// The pg driver gives a lost connection no code.
const LOST_CONNECTION = /^Connection terminated|connection error|when trying to connect/;

// Two companies can take one login at the same moment, each under its own lock.
const LOGIN_INDEX = 'employees_loginKey';

const toRuleError = error => {
  if (error instanceof RuleError) return error;
  const { statusCode, code, constraint } = error;
  if (statusCode === 413) return new RuleError('too_large', 'The request is over 1 MB');
  if (statusCode === 403 || statusCode === 404) return new RuleError('not_found', 'Not found');
  if (statusCode >= 400 && statusCode < 500) {
    const isAboutBody = !code || code.startsWith('FST_ERR_CTP');
    const [field, message] = isAboutBody ? ['body', 'must be JSON'] : ['url', 'cannot be read'];
    return new RuleError('invalid', `${field}: ${message}`, { field });
  }
  if (constraint === LOGIN_INDEX) {
    return new RuleError('duplicate', 'This login is taken', { field: 'login' });
  }
  return STORAGE_FAILURE.test(code) || LOST_CONNECTION.test(error.message)
    ? new RuleError('storage_failed', 'The server cannot use its storage now. Try again')
    : new RuleError('internal', 'The server failed. Try again');
};

/** Logs a failure without the request or the database's own details, which hold people's data. */
export const logFailure = (request, { code, stack }) =>
  request.log.error({ route: `${request.method} ${request.routeOptions.url}`, code, stack });

/** Answers any error as `{ error: { code, message, details } }`. */
export const sendError = (error, request, reply) => {
  const { code, message, details } = toRuleError(error);
  const status = STATUS_BY_CODE[code] ?? RULE_STATUS;
  if (status >= 500) logFailure(request, error);
  if (details.retryAfter) reply.header('retry-after', details.retryAfter);
  reply.code(status).send({ error: { code, message, details } });
};
