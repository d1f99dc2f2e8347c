import { buildServer } from '../../server/http/buildServer.js';
import { openDatabase } from '../../server/storage/openDatabase.js';
import { responseOf } from './answers.js';
import { emptyImage } from './emptyImage.js';

const ADDRESS = 'http://shop.test';

/** The real server on a database in memory, reached with no socket. */
export const startMemoryServer = async ({ clock, backup }) => {
  let services;
  let app;

  const start = async memory => {
    services = { database: await openDatabase({ memory }), clock, passwordCost: 1 };
    app = await buildServer(services);
  };
  const close = async () => {
    await app.close();
    await services.database.close();
  };
  await start(backup ?? (await emptyImage()));

  return {
    url: ADDRESS,
    services: () => services,
    /** Answers `fetch`'s arguments as `fetch` would. */
    handle: async ({ url, method, headers, body }) => {
      const answer = await app.inject({
        url: url.slice(new URL(url).origin.length),
        method,
        headers,
        payload: body,
      });
      return responseOf(answer.statusCode, answer.headers, answer.body);
    },
    backUp: () => services.database.serialize(),
    /** Stops, and starts again on what `backUp` gave. */
    restore: async image => {
      await close();
      await start(image);
    },
    close,
  };
};
