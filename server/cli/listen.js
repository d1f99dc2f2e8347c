import { existsSync, readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { RuleError } from '../../domain/errors.js';
import { buildServer } from '../http/buildServer.js';
import { isEveryAddress, isPrivate, originOf } from '../lan/addresses.js';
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

const lanSettings = ({ host, data }) => {
  if (isEveryAddress(host) || isPrivate(host)) return { host, dataDir: resolve(data) };
  throw new RuleError('invalid', 'With --lan, --host is a private address, such as 192.168.1.10.');
};

/** Checks the listening options and reads their files, before any data is touched. */
export const readListenSettings = options => {
  const { host, port, lan, webRoot, trustProxy, logLevel } = options;
  return {
    host,
    port,
    lan: lan && lanSettings(options),
    server: {
      https: readCertificate(options),
      webRoot: findWebRoot(webRoot),
      trustProxy,
      logger: { level: logLevel, stream: process.stderr },
    },
  };
};

const networkLines = (scheme, { address, port }) => {
  const isLocal = address === '::1' || address.startsWith('127.');
  const outward = Object.values(networkInterfaces())
    .flat()
    .filter(each => isEveryAddress(address) && each.family === 'IPv4' && !each.internal);
  return [
    ...outward.map(each => `On the network: ${originOf(scheme, each.address, port)}`),
    ...(scheme === 'https' || isLocal
      ? []
      : ['Without HTTPS, anyone on the network can read the passwords. Use --lan.']),
  ];
};

const buildAsGiven = async options => {
  const app = await buildServer(options);
  const scheme = options.https ? 'https' : 'http';
  return { app, scheme, reachLines: () => networkLines(scheme, app.server.address()) };
};

// Loaded only when needed, as the certificate library would slow the start of every command.
const buildForLan = async (...given) => (await import('./lanServer.js')).buildLanServer(...given);

/**
 * Serves until SIGTERM or SIGINT, then answers the requests in hand. Once the port is held,
 * `onListening` runs, and the lines that it resolves with are printed under the address. `onError`
 * hears of each error that a request meets.
 */
export const listenUntilStopped = async (
  database,
  { host, port, lan, server, onError },
  onListening
) => {
  const build = lan ? buildForLan : buildAsGiven;
  const { app, scheme, reachLines } = await build({ database, ...server }, lan);
  if (onError) app.addHook('onError', async (_request, _reply, error) => onError(error));
  const stopped = whenToldToStop();
  try {
    await app.listen({ host, port });
    const lines = await onListening();
    const { address, port: heldPort } = app.server.address();
    const url = originOf(scheme, isEveryAddress(address) ? '127.0.0.1' : address, heldPort);
    console.log([`Listening on ${url}`, ...reachLines(), ...lines].join('\n'));
    await stopped;
  } finally {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SLOW_CLIENT_MS);
    await app.close();
    clearTimeout(cutOff);
  }
};
