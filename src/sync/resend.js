import { MOST_RESENT_AT_ONCE } from '../../domain/protocol.js';

// A third of the server's limit in bytes, as a character takes up to three.
const MOST_CHARACTERS_AT_ONCE = 300_000;

const inRequests = writes => {
  const requests = [];
  let size = Infinity;
  for (const write of writes) {
    const { length } = JSON.stringify(write);
    size += length;
    if (size > MOST_CHARACTERS_AT_ONCE || requests.at(-1).length === MOST_RESENT_AT_ONCE) {
      requests.push([]);
      size = length;
    }
    requests.at(-1).push(write);
  }
  return requests;
};

// Refused as a whole, a request must not stop every later pull.
const noneIfRefused = error =>
  ['offline', 'signed_out'].includes(error.code) ? Promise.reject(error) : { received: [] };

/**
 * Gives the server the writes that it lost to a restore, whoever made them on this phone, each with
 * its proof. Resolves with the clientIds that it took.
 */
export const resendLost = async ({ outbox, request, newId }, clientIds) => {
  const kept = await Promise.all(clientIds.map(outbox.find));
  const writes = kept
    .filter(write => write?.proof)
    .flatMap(({ proof, answer, body, bodies = [body] }) =>
      bodies.map(each => ({ proof, body: each, answer }))
    );
  const requests = inRequests(writes);
  const taken = new Set();
  for (const batch of requests) {
    const body = { clientId: newId(), writes: batch, more: batch !== requests.at(-1) };
    const { received } = await request('POST', '/restore/writes', { body }).catch(noneIfRefused);
    received.forEach(clientId => taken.add(clientId));
  }
  return taken;
};
