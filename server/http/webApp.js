import { join, resolve, sep } from 'node:path';

import serveStatic from '@fastify/static';

/** Serves the browser build. Files under assets/ have a hash in their name and never change. */
export const serveWebApp = (app, webRoot) => {
  const root = resolve(webRoot);
  const assets = join(root, 'assets') + sep;
  app.register(serveStatic, {
    root,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders: (reply, path) => {
      reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
      reply.header(
        'cache-control',
        path.startsWith(assets) ? 'public, max-age=31536000, immutable' : 'no-cache'
      );
    },
  });
};
