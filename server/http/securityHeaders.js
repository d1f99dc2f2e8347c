import helmet from '@fastify/helmet';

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

/** Tells a phone that an answer is ours, and not a Wi-Fi login page's. */
export const OWN_ANSWER_HEADER = 'x-store-warehouse';

/** Sets the headers that every answer carries. Behind a proxy, HSTS is the proxy's to set. */
export const addSecurityHeaders = (app, { hasTls }) => {
  app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY },
    strictTransportSecurity: hasTls && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(OWN_ANSWER_HEADER, '1').header('cache-control', 'no-store');
    done();
  });
};
