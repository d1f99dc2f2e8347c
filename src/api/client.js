import { RuleError } from '../../domain/errors.js';
import {
  OLDEST_SERVER,
  PROOF_HEADER,
  PROTOCOL,
  PROTOCOL_HEADER,
  TIME_HEADER,
  protocolIn,
} from '../../domain/protocol.js';
import { createListeners } from '../utilities/listeners.js';

const BASE_PATH = '/api/v1';
const TIMEOUT_MS = 15_000;

/** A path with its query. Parameters with no value are left out. */
export const withQuery = (path, query = {}) => {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
};

/** The refusal for anything that needs a session when there is none. */
export const signedOutError = () => new RuleError('signed_out', 'Sign in again to go on');

const noAnswer = (cause, more) =>
  new RuleError('offline', 'The server did not answer', { cause, ...more });

/** What is wrong with a server that is in reach and yet did not do as asked, by its own code. */
const TROUBLES = {
  storage_failed: 'server_storage_failed',
  too_many_attempts: 'too_many_attempts',
  app_outdated: 'app_outdated',
};

/** The app is too old, or asks too often. */
const UNHEARD_STATUSES = [426, 429];

const troubled = (trouble, serverError) => noAnswer('server', { trouble, serverError });

const errorOf = (status, error = {}) => {
  if (status === 401) return signedOutError();
  if (status >= 500 || UNHEARD_STATUSES.includes(status)) {
    return troubled(TROUBLES[error.code] ?? 'server_failed', error);
  }
  return new RuleError(error.code ?? 'invalid', error.message ?? `HTTP ${status}`, error.details);
};

const readAnswer = async (response, { onTime, onProof }) => {
  // A Wi-Fi login page or a proxy can answer with any status, 200 and 401 included.
  if (response.headers.get('x-store-warehouse') !== '1') throw noAnswer('foreign');
  const protocol = protocolIn(response.headers.get(PROTOCOL_HEADER));
  if (protocol < OLDEST_SERVER) throw troubled('server_outdated');
  const time = Date.parse(response.headers.get(TIME_HEADER));
  if (time) onTime(time);
  const json = response.status === 204 ? null : await response.json();
  if (response.status >= 300) {
    throw Object.assign(errorOf(response.status, json?.error), { status: response.status });
  }
  onProof?.(response.headers.get(PROOF_HEADER));
  return json;
};

/**
 * The one way to the server. A request resolves with the answer's JSON, or rejects with a
 * `RuleError`: `offline` when it is unknown whether the server acted, `signed_out` for a 401, and
 * otherwise the server's own refusal. An `offline` from a server that is in reach says what is wrong
 * with it in `details.trouble`, and one that the phone itself may have caused has `details.obstacle`.
 * A write's `onProof` is given the proof that came with its answer.
 * `onTime(time, sentAt)` hears the server's time from each answer. A request says when it was sent,
 * if the phone `knowsTime()`.
 */
export const createClient = ({
  fetch,
  network,
  clock,
  onTime = () => {},
  knowsTime = () => true,
}) => {
  const reachability = createListeners();
  const expiry = createListeners();
  const inFlight = new Set();
  let session = null;
  let renewToken = async () => null;

  const exchange = (url, { onProof, ...init }) =>
    new Promise((resolve, reject) => {
      const controller = new AbortController();
      const finish = () => {
        clock.clearTimeout(timer);
        inFlight.delete(giveUp);
      };
      const unanswered = (cause, error) =>
        noAnswer(cause, { obstacle: network?.obstacleTo?.(url, error?.message) });
      const giveUp = cause => {
        finish();
        reject(unanswered(cause));
        controller.abort();
      };
      const timer = clock.setTimeout(() => giveUp('timeout'), TIMEOUT_MS);
      inFlight.add(giveUp);
      const sentAt = clock.now();
      const dated = knowsTime() && { [TIME_HEADER]: new Date(sentAt).toISOString() };
      const headers = { ...init.headers, ...dated };
      fetch(url, { ...init, headers, signal: controller.signal })
        .then(response => readAnswer(response, { onTime: time => onTime(time, sentAt), onProof }))
        .finally(finish)
        .then(resolve, error =>
          reject(error instanceof RuleError ? error : unanswered('network', error))
        );
    });

  const send = ({ serverUrl, token }, method, path, { query, body, onProof } = {}) =>
    exchange(`${serverUrl}${BASE_PATH}${withQuery(path, query)}`, {
      method,
      headers: {
        [PROTOCOL_HEADER]: String(PROTOCOL),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      onProof,
    });

  const sendRenewing = async (own, ...request) => {
    const { token } = own;
    try {
      return await send(own, ...request);
    } catch (error) {
      if (error.code !== 'signed_out' || own !== session) throw error;
      if (own.token === token) own.token = (await renewToken()) ?? own.token;
      if (own.token === token) throw error;
      return send(own, ...request);
    }
  };

  const requestIn = async (own, method, ...request) => {
    if (!own) throw signedOutError();
    // An older server would drop the fields that it does not know, and post the rest.
    if (own.isServerOutdated && method !== 'GET') throw troubled('server_outdated');
    try {
      const answer = await sendRenewing(own, method, ...request);
      own.isServerOutdated = false;
      if (own === session) reachability.notify(true);
      return answer;
    } catch (error) {
      const { trouble, obstacle } = error.details ?? {};
      if (trouble === 'server_outdated') own.isServerOutdated = true;
      if (own === session)
        reachability.notify(error.code !== 'offline' || Boolean(trouble), obstacle);
      if (own === session && error.code === 'signed_out') expiry.notify();
      throw error;
    }
  };

  return {
    /** Sets the `{ serverUrl, token }` of later requests, or null when nobody is signed in. */
    setSession: next => {
      session = next && { ...next };
    },
    request: (...request) => requestIn(session, ...request),
    /** A `request` that stays with the present employee, whoever signs in later. */
    pinned: () => requestIn.bind(null, session),
    /** A request that needs no session. */
    requestAt: (serverUrl, ...request) => send({ serverUrl }, ...request),
    /** Stops waiting for every answer, as when the phone loses its network. */
    abandonAll: () => [...inFlight].forEach(giveUp => giveUp('network')),
    /** On a 401, `renew()` may resolve with a new token, and the request is then sent again. */
    renewWith: renew => {
      renewToken = renew;
    },
    onReachability: reachability.subscribe,
    onExpiry: expiry.subscribe,
  };
};
