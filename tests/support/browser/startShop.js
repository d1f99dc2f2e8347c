import { openSampleShop } from '../sampleShop.js';
import { startTestServer } from '../testServer.js';
import { onClose } from './cleanUp.js';
import { startServer } from './startServer.js';

/**
 * A second server, in this process and on the real clock, that shares a running server's database.
 * Its API clients are the rest of the shop: they work on while the browser's server is down.
 */
export const openBackOffice = async ({ dataDir }) => {
  const backOffice = await startTestServer({ place: { dataDir }, now: Date.now(), clock: Date });
  onClose(backOffice.close);
  return backOffice;
};

/** A real server that holds the sample shop: all that `openSampleShop` gives, and `server`. */
export const startShop = async serverOptions => {
  const server = await startServer(serverOptions);
  return { server, ...(await openSampleShop(await openBackOffice(server))) };
};
