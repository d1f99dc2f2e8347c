import { networkInterfaces } from 'node:os';
import cors from '@fastify/cors';

import { JOIN_PATH } from '../../domain/joinAddress.js';
import { isPrivate, lanAddresses, originOf } from './addresses.js';
import { signCertificate } from './certificates.js';
import { answerJoinRequests } from './joinPage.js';
import { openAuthority } from './openAuthority.js';
import { sharePort } from './sharePort.js';

// A browser keeps its queue under the address that it was installed from, and must be able to send
// it when the server has moved. Tokens go in a header, so another site gains nothing by this.
const FORMER_ADDRESSES = {
  origin: async (origin = '') => isPrivate(/^https:\/\/([\d.]+)(:\d+)?$/.exec(origin)?.[1]),
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: '*',
  maxAge: 7200,
};

/**
 * HTTPS for the shop's Wi-Fi. Build the server with its `https` and `attach` it. `renew` then gives
 * that server a new certificate if the day or an address has changed.
 */
export const openLan = async ({
  dataDir,
  host,
  clock = Date,
  readInterfaces = networkInterfaces,
}) => {
  const authority = await openAuthority(dataDir);
  let server;
  let signed;

  const renew = async () => {
    const now = clock.now();
    const { forPhones, certified } = lanAddresses(readInterfaces(), host);
    const basis = `${new Date(now).toDateString()} ${certified}`;
    if (basis === signed?.basis) return;
    const https = await signCertificate(authority, [...certified, 'localhost'], now);
    server?.setSecureContext(https);
    signed = { basis, https, forPhones };
  };
  await renew();

  return {
    https: signed.https,
    renew,
    attach: app => {
      ({ server } = app);
      const endPlainConnections = sharePort(server, answerJoinRequests(authority));
      app.addHook('preClose', async () => endPlainConnections());
      app.register(cors, FORMER_ADDRESSES);
      // A browser that reaches the page over HTTPS has the certificate already.
      app.get(JOIN_PATH, { schema: { hide: true } }, (request, reply) => reply.redirect('/'));
    },
    /** Where phones find the server once it listens, and its authority's SHA-256 fingerprint. */
    describe: () => ({
      urls: signed.forPhones.map(address => originOf('https', address, server.address().port)),
      fingerprint: authority.fingerprint,
    }),
  };
};
