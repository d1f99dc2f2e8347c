import helmet from 'helmet';

import { PROTOCOL, PROTOCOL_HEADER } from '../../domain/protocol.js';

const SELF = "'self'";

// Named one by one, as the defaults would upgrade to HTTPS a shop that serves its LAN without it.
const PAGE_POLICY = {
  defaultSrc: [SELF],
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF, 'data:'],
  mediaSrc: [SELF, 'blob:'],
  workerSrc: [SELF],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: [SELF],
  frameAncestors: ["'none'"],
};

/**
 * Middleware for the headers that every answer carries. It is built once, where Fastify's own
 * plugin would parse the policy for each request. Behind a proxy, HSTS is the proxy's to set.
 */
export const securityHeaders = ({ hasTls, mayMove }) => {
  const directives = { ...PAGE_POLICY, ...(mayMove && { connectSrc: [SELF, 'https:'] }) };
  const setHelmetHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: hasTls && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  return (request, reply, done) => {
    // Tells a phone that the answer is ours, and not a Wi-Fi login page's.
    reply.header('x-store-warehouse', '1').header(PROTOCOL_HEADER, String(PROTOCOL));
    reply.header('cache-control', 'no-store');
    setHelmetHeaders(request.raw, reply.raw, done);
  };
};
