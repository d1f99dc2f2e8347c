import { existsSync, readFileSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { RuleError } from '../../domain/errors.js';
import { buildServer } from '../http/buildServer.js';
import { whenToldToStop } from './whenToldToStop.js';

const SLOW_CLIENT_MS = 20_000;

const readCertificate = ({ tlsCert, tlsKey }) => {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) {
    throw new RuleError('invalid', 'HTTPS needs both --tls-cert and --tls-key.');
  }
  const https = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
  try {
    createSecureContext(https);
  } catch (error) {
    throw new RuleError(
      'invalid',
      `${tlsCert} and ${tlsKey} are not a PEM certificate and its key (${error.reason}).`
    );
  }
  return https;
};

const findWebRoot = webRoot => {
  if (existsSync(join(webRoot, 'index.html'))) return resolve(webRoot);
  console.error(`warning: There is no browser build in ${webRoot}, so only the API is served.`);
  return undefined;
};

/** Checks the listening options and reads their files, before any data is touched. */
export const readListenSettings = ({ host, port, webRoot, trustProxy, logLevel, ...tls }) => ({
  host,
  port,
  server: {
    https: readCertificate(tls),
    webRoot: findWebRoot(webRoot),
    trustProxy,
    logger: { level: logLevel, stream: process.stderr },
  },
});

const addressLines = ({ address, port }, https) => {
  const urlOf = host =>
    `${https ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  const isEveryAddress = ['0.0.0.0', '::'].includes(address);
  const isLocal = address === '::1' || address.startsWith('127.');
  const outward = Object.values(networkInterfaces())
    .flat()
    .filter(each => isEveryAddress && each.family === 'IPv4' && !each.internal);
  return [
    `Listening on ${urlOf(isEveryAddress ? '127.0.0.1' : address)}`,
    ...outward.map(each => `On the network: ${urlOf(each.address)}`),
    ...(https || isLocal ? [] : ['Without HTTPS, anyone on the network can read the passwords.']),
  ];
};

/**
 * Serves until SIGTERM or SIGINT, then answers the requests in hand. Once the port is held,
 * `onListening` runs, and the lines that it resolves with are printed under the address. `onError`
 * hears of each error that a request meets.
 */
export const listenUntilStopped = async (
  database,
  { host, port, server, onError },
  onListening
) => {
  const app = await buildServer({ database, ...server });
  if (onError) app.addHook('onError', async (_request, _reply, error) => onError(error));
  const stopped = whenToldToStop();
  try {
    await app.listen({ host, port });
    const lines = await onListening();
    console.log([...addressLines(app.server.address(), server.https), ...lines].join('\n'));
    await stopped;
  } finally {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SLOW_CLIENT_MS);
    await app.close();
    clearTimeout(cutOff);
  }
};
