import { createServer } from 'node:http';

import { isPrivate } from './addresses.js';

const TLS_HANDSHAKE = 0x16;
const PLAIN_LIFE_MS = 30_000;

/**
 * Lets an HTTPS server's port take plain HTTP too, which goes to `answerPlain` alone. One port
 * means one address to tell and one firewall rule. Returns a function that ends the plain connections.
 */
export const sharePort = (httpsServer, answerPlain) => {
  const plainServer = createServer(answerPlain);
  const [startTls] = httpsServer.listeners('connection');
  const notTls = new Set();

  httpsServer.off('connection', startTls).on('connection', socket => {
    // A machine that also has a public address must not serve the internet on it.
    if (!isPrivate(socket.localAddress)) return socket.destroy();
    const end = () => socket.destroy();
    const timer = setTimeout(end, PLAIN_LIFE_MS);
    const forget = () => {
      clearTimeout(timer);
      notTls.delete(socket);
    };
    notTls.add(socket);
    socket.on('error', end).on('close', forget);
    socket.once('readable', () => {
      const start = socket.read();
      if (!start) return end();
      socket.unshift(start);
      if (start[0] !== TLS_HANDSHAKE) return plainServer.emit('connection', socket);
      forget();
      startTls.call(httpsServer, socket);
    });
  });

  return () => notTls.forEach(socket => socket.destroy());
};
