import { answerOf, loginPage } from '../support/answers.js';

const NEVER = new Promise(() => {});
const HELD_STATUS = 202;

/**
 * The network between the phones and the server, which loses, repeats, delays and answers for the
 * server. `arrivals` tells the judge when each write first got through, by its clientId.
 */
export const createNetwork = ({ timeline, faults, random, host, note, fail }) => {
  const { wait } = timeline;
  const arrivals = new Map();
  const firstSentAt = new Map();
  const refused = new Set();
  const heardAt = new Map();
  const withHeldWork = new Set();
  // Short pages make a small shop's pulls long enough to interrupt.
  const pageSize = random.pick([20, 1000, 1000, 1000]);
  let writeCount = 0;

  const latency = what =>
    faults.strikes('delay', what) ? random.between(2000, 25_000) : random.between(20, 300);

  // Silence until the timeout, or a connection that breaks at once.
  const loss = () =>
    random.chance(0.3) ? NEVER : wait(50).then(() => Promise.reject(new TypeError('No route')));

  const handle = async ({ request, what, phoneName }) => {
    const answer = await host.handle(request);
    const { status } = answer;
    if (status >= 500) fail('server error', `${what} answered ${status}`);
    const { clientId, queued } = request.body ? JSON.parse(request.body) : {};
    if (!clientId) {
      note(`    ${what} -> ${status}`);
      return answer;
    }
    const outcome = status < HELD_STATUS ? '' : JSON.stringify(await answer.json());
    note(`  ${what} ${request.body} -> ${status} ${outcome}`);
    if (status === HELD_STATUS) withHeldWork.add(phoneName);
    if (status < 300) writeCount += 1;
    if (status < 300 && !arrivals.has(clientId)) {
      arrivals.set(clientId, {
        at: timeline.now(),
        isQueued: Boolean(queued),
        isHeld: status === HELD_STATUS,
      });
    }
    return answer;
  };

  // No request outlives the server that it was sent to, or a night. A refusal is final only for
  // its moment, so nothing could make an earlier copy harmless that arrived after it.
  const deliver = (packet, delay) => {
    const opening = host.opening();
    refused.delete(packet.request.body);
    return new Promise(resolve => {
      timeline.after(delay, async () => {
        const { request, what } = packet;
        const isGone = !host.isUp() || opening !== host.opening() || refused.has(request.body);
        if (isGone) return resolve(null);
        const isRepeated = faults.strikes('duplicate', what);
        const isTogether = isRepeated && random.chance(0.5);
        const [answer] = await Promise.all([handle(packet), isTogether && handle(packet)]);
        if (answer.status >= 400 && request.body) refused.add(request.body);
        else if (isRepeated && !isTogether) deliver(packet, random.between(100, 30_000));
        return resolve(answer);
      });
    });
  };

  const fetchFor = (phoneName, isConnected) => async (url, init) => {
    const request = { ...init, url: url.replace(/limit=\d+/, `limit=${pageSize}`) };
    const what = `${phoneName} ${init.method} ${new URL(url).pathname.replace('/api/v1', '')}`;
    const { clientId } = init.body ? JSON.parse(init.body) : {};
    if (!firstSentAt.has(clientId)) firstSentAt.set(clientId, timeline.now());
    if (!isConnected() || faults.strikes('lostRequest', what)) return loss();
    if (faults.strikes('loginPage', what)) return wait(50).then(loginPage);
    if (faults.strikes('unauthorized', what)) {
      return wait(50).then(() => answerOf(401, 'unauthorized'));
    }
    const isBroken = faults.strikes('serverError', what);
    const serverError = () => answerOf(random.pick([429, 500, 503]), 'internal');
    if (isBroken && random.chance(0.5)) return wait(50).then(serverError);

    const skipped = timeline.skipped();
    const answer = await deliver({ request, what, phoneName }, latency(what));
    if (!answer || faults.strikes('lostAnswer', what)) return loss();
    const answeredAt = timeline.now();
    await wait(latency(what));
    // No phone waits minutes for an answer.
    if (skipped !== timeline.skipped()) return loss();
    // A slow answer may come after a newer one.
    heardAt.set(phoneName, Math.max(answeredAt, heardAt.get(phoneName) ?? 0));
    return isBroken ? serverError() : answer;
  };

  return {
    fetchFor,
    arrivals,
    /** When a write first left its phone. */
    firstSentAt: clientId => firstSentAt.get(clientId),
    /** The server's time at the last answer that reached a phone. */
    heardAt: phoneName => heardAt.get(phoneName),
    hasHeldWork: phoneName => withHeldWork.has(phoneName),
    writeCount: () => writeCount,
  };
};
