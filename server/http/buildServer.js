import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';

import { notFound } from '../../domain/errors.js';
import { withDefaults } from '../services.js';
import { apiRoutes } from './apiRoutes.js';
import { sendError } from './errors.js';
import { addOpenApi } from './openApi.js';
import { securityHeaders } from './securityHeaders.js';
import { serveWebApp } from './webApp.js';

const MAX_BODY_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const COMPRESS_FROM_BYTES = 4096;

// Many clients name JSON as the type of every request, a DELETE with no body included.
const allowEmptyJson = app => {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parse(request, text, done)
  );
};

/**
 * The API, and the browser build if there is a `webRoot`, as a Fastify instance yet to listen. If it
 * `mayMove` to another address, its pages are allowed to follow it there.
 */
export const buildServer = async ({
  webRoot,
  https,
  mayMove,
  trustProxy,
  logger = false,
  ...given
}) => {
  const setHeaders = securityHeaders({ hasTls: Boolean(https), mayMove });
  const app = Fastify({
    https,
    trustProxy,
    logger,
    // A request's URL may hold a customer's name or phone.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: (error, request, reply) =>
      setHeaders(request, reply, () => sendError(error, request, reply)),
  });
  allowEmptyJson(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('route'), request, reply));
  app.addHook('onRequest', setHeaders);
  addOpenApi(app);
  app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
  app.register(apiRoutes, { prefix: '/api/v1', services: withDefaults(given) });
  if (webRoot) serveWebApp(app, webRoot);
  return app;
};
