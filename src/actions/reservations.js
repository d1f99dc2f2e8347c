import { RESERVATION_MS } from '../../domain/limits.js';
import { reservationAnswered } from '../reducers/carts.js';

const RENEW_MS = RESERVATION_MS / 3;
const RETRY_MS = 20_000;

const cartIdsBySerial = ({ current, parked }) =>
  new Map(
    [current, ...parked].flatMap(({ clientId, lines }) =>
      lines.filter(line => line.serialId).map(line => [line.serialId, clientId])
    )
  );

/** Keeps the server's reservations in step with the serials in this phone's carts. */
export const keepReservations = (store, { client, clock, outbox, newId }) => {
  const holds = new Map();
  let lastCarts = null;
  // One at a time, so that the release of a removed line cannot overtake its undo.
  let requests = Promise.resolve();

  // All of a phone's carts hold as one, so a release that was lost never blocks its own next cart.
  const holder = () => ({ clientId: newId(), cartId: lastCarts.tillId });

  const retryLater = (hold, step, delay) => {
    if (holds.get(hold.serialId) === hold)
      hold.timer = clock.setTimeout(() => enqueue(step, hold), delay);
  };

  const enqueue = (step, hold) => {
    requests = requests.then(() => holds.get(hold.serialId) === hold && step(hold));
  };

  const reserve = async hold => {
    const { serialId } = hold;
    const body = holder();
    const error = await client.request('POST', `/serials/${serialId}/reservation`, { body }).then(
      () => null,
      failure => failure
    );
    if (!error || error.code === 'serial_unavailable') {
      const refusal = error && { code: error.code, message: error.message, details: error.details };
      store.dispatch(reservationAnswered({ serialId, refusal }));
    }
    retryLater(hold, reserve, error ? RETRY_MS : RENEW_MS);
  };

  const release = async hold => {
    const query = holder();
    try {
      await client.request('DELETE', `/serials/${hold.serialId}/reservation`, { query });
    } catch (error) {
      if (error.code === 'offline') return retryLater(hold, release, RETRY_MS);
    }
    if (holds.get(hold.serialId) === hold) holds.delete(hold.serialId);
  };

  const forget = serialId => {
    clock.clearTimeout(holds.get(serialId)?.timer);
    holds.delete(serialId);
  };

  const begin = (step, hold) => {
    forget(hold.serialId);
    holds.set(hold.serialId, hold);
    enqueue(step, hold);
  };

  store.subscribe(() => {
    const { carts } = store.getState();
    if (carts === lastCarts) return;
    lastCarts = carts;
    // Signed out: the carts are kept, and their reservations run out by themselves.
    if (!carts.current) return [...holds.keys()].forEach(forget);

    const wanted = cartIdsBySerial(carts);
    for (const { serialId, cartId } of [...holds.values()]) {
      if (!cartId || wanted.has(serialId)) continue;
      if (outbox.has(cartId)) forget(serialId);
      else begin(release, { serialId });
    }
    for (const [serialId, cartId] of wanted) {
      if (holds.get(serialId)?.cartId !== cartId) begin(reserve, { serialId, cartId });
    }
  });
};
