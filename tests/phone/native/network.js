import { inert } from './runtime.js';

const TRIP_MS = 20;

const FAILURES = {
  android: {
    plain: 'CLEARTEXT communication to 192.168.1.10 not permitted by network security policy',
    untrusted: 'CertPathValidatorException: Trust anchor for certification path not found.',
    away: 'Failed to connect to /192.168.1.10:8443',
  },
  ios: {
    plain: 'The resource could not be loaded because of the App Transport Security policy.',
    untrusted: 'The certificate for this server is invalid.',
    away: 'Could not connect to the server.',
  },
};

const failureOf = (phone, url) => {
  if (url.startsWith('http:')) return 'plain';
  if (phone.network !== 'wifi' || phone.isServerDown) return 'away';
  return phone.trustsServer ? null : 'untrusted';
};

export const networkState = ({ network }) => ({ type: network, isConnected: network !== 'none' });

/** The phone's HTTP. Whatever the address, a request is handed to the server in this process. */
export const networkModules = (phone, { answer, emit, later }) => {
  let lastId = 0;

  const exchange = async (id, { method, url, headers, data }) => {
    const failure = FAILURES[phone.platform][failureOf(phone, url)];
    if (failure) return emit('didCompleteNetworkResponse', [id, failure, false]);
    const reply = await phone.server.inject({ method, url, headers, payload: data?.string });
    if (reply.statusCode >= 400) phone.refusals.push(`${method} ${url}: ${reply.body}`);
    emit('didReceiveNetworkResponse', [id, reply.statusCode, reply.headers, url]);
    emit('didReceiveNetworkData', [id, reply.body]);
    return emit('didCompleteNetworkResponse', [id, null]);
  };
  const send = (...request) =>
    later(() => phone.timeline.standStillFor(exchange(...request)), TRIP_MS);

  const SEND_REQUEST = {
    android: (method, url, id, pairs, data) =>
      send(id, { method, url, headers: Object.fromEntries(pairs), data }),
    ios: (request, giveId) => {
      giveId((lastId += 1));
      send(lastId, request);
    },
  };

  return {
    Networking: inert({ sendRequest: SEND_REQUEST[phone.platform] }),
    RNCNetInfo: inert({ getCurrentState: () => answer(() => networkState(phone)) }),
  };
};
