import { answerOf, loginPage } from '../../support/answers.js';

const NEVER = new Promise(() => {});

/** A `fetch` for one phone, over a network that loses, repeats, delays and answers for the server. */
export const createFaultyFetch = (
  { timeline, faults, random, server, pageSize, note, model },
  phone
) => {
  const wait = delay => new Promise(resolve => timeline.after(delay, resolve));
  const latency = what =>
    faults.strikes('delay', what) ? random.between(2000, 25_000) : random.between(20, 300);

  // Silence until the timeout, or a connection that breaks at once.
  const loss = () =>
    random.chance(0.3) ? NEVER : wait(50).then(() => Promise.reject(new TypeError('No route')));

  const arrive = async (request, what) => {
    const isRepeated = faults.strikes('duplicate', what);
    const isTogether = isRepeated && random.chance(0.5);
    const [answer] = await Promise.all([
      server.handle(request),
      isTogether && server.handle(request),
    ]);
    note(`${what} -> ${answer.status}`);
    if (answer.status >= 500) model.fail(`${what} answered ${answer.status}`);
    // A refusal is final only for its moment, so nothing can make a late copy of it harmless.
    if (isRepeated && !isTogether && answer.status < 300) {
      timeline.after(random.between(100, 30_000), () => server.handle(request));
    }
    return answer;
  };

  return async (fullUrl, init) => {
    // Short pages make a small shop's pulls long enough to interrupt.
    const request = { ...init, url: fullUrl.replace(/limit=\d+/, `limit=${pageSize}`) };
    const what = `${phone.name} ${init.method} ${new URL(fullUrl).pathname}`.replace(
      /[\da-f-]{36}/,
      ':id'
    );
    if (!phone.isConnected() || faults.strikes('lostRequest', what)) return loss();
    if (faults.strikes('loginPage', what)) return wait(50).then(loginPage);
    if (faults.strikes('unauthorized', what))
      return wait(50).then(() => answerOf(401, 'unauthorized'));

    const isBroken = faults.strikes('serverError', what);
    const serverError = () => answerOf(random.pick([429, 500, 503]), 'internal');
    if (isBroken && random.chance(0.5)) return wait(50).then(serverError);

    const answer = await new Promise(resolve => {
      timeline.after(latency(what), async () =>
        resolve(server.isUp() && (await arrive(request, what)))
      );
    });
    if (!answer || faults.strikes('lostAnswer', what)) return loss();
    await wait(latency(what));
    return isBroken ? serverError() : answer;
  };
};
