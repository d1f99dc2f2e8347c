import { createRandom } from '../../bench/data/random.js';
import { startMemoryServer } from '../support/memoryServer.js';
import { slip } from './deeds/goods.js';
import { createFaults } from './faults.js';
import { createNetwork } from './faultyNetwork.js';
import { createHost } from './host.js';
import { judgeBooks, readBooks } from './judge/books.js';
import { judgeLateWork } from './judge/lateWork.js';
import { judgePhone, watchPhone } from './judge/phones.js';
import { POSTS, openShop } from './openShop.js';
import { createStaff } from './staff.js';
import { DAY_MS, HOUR_MS, createTimeline, dayOf } from './timeline.js';
import { createTrace } from './trace.js';

const OPENED_AT = Date.parse('2027-03-09T04:00:00Z');
const STORM_MS = [15_000, 40_000];
const STEP_MS = 1000;
const MAX_CALM_STEPS = 120;

/** The least and most milliseconds between two deeds. */
const PAUSES = {
  cashier: [500, 6000],
  storekeeper: [500, 10_000],
  collector: [500, 20_000],
  owner: [500, 4000],
};

/** Some seeds close the shop in mid-storm, with work still waiting on the phones. */
const CLOSURES = [
  { name: 'the night', duration: 22 * HOUR_MS },
  { name: 'the night', duration: 22 * HOUR_MS },
  { name: 'three days', duration: 3 * DAY_MS },
  { name: 'five weeks', duration: 35 * DAY_MS, isLong: true },
];

/** The owner, one till and two other phones. Few phones meet each other more, and cost less. */
const postsInUse = random => {
  const others = random.shuffled(POSTS.filter(({ role }) => role !== 'owner'));
  const till = others.find(({ role }) => role === 'cashier');
  const inUse = [till, ...others.filter(post => post !== till).slice(0, 2)];
  return POSTS.filter(post => post.role === 'owner' || inUse.includes(post));
};

const storm = async (run, staff, watch) => {
  const { timeline, random, faults, host, note } = run;
  const duration = random.between(...STORM_MS);
  const keepDoing = (act, [least, most]) =>
    timeline.after(random.between(least, most), async () => {
      if (run.isCalm) return;
      await act();
      keepDoing(act, [least, most]);
    });
  for (const { act, post } of staff) keepDoing(act, PAUSES[post.role]);
  keepDoing(host.act, [500, 7000]);
  keepDoing(() => slip(run, -1), [0, duration]);
  for (let extra = random.between(0, 2); extra > 0; extra -= 1) slip(run, 1);

  run.isLastDay = random.chance(0.7);
  if (!run.isLastDay) {
    timeline.after(random.between(5000, duration - 5000), async () => {
      const closure = random.pick(CLOSURES);
      note(`the shop closes for ${closure.name}`);
      await host.closeFor(closure);
      run.isLastDay = true;
    });
  }
  faults.setStorm(true);
  await timeline.run(duration, watch);
  faults.setStorm(false);
};

/** With the faults gone, everyone sends and decides what is left, until a round finds nothing. */
const calm = async (run, staff, watch) => {
  const { timeline, network, host, world, note, fail } = run;
  note('the calm begins');
  run.isCalm = true;
  for (const { phone } of staff) {
    if (!phone.controls.isConnected) phone.controls.setConnected(true);
    // From here on a phone syncs when it has work to send, or when it is told to.
    phone.controls.setForeground(false);
  }
  let busy = [];
  let writesBefore = network.writeCount();
  for (let step = 0; step < MAX_CALM_STEPS; step += 1) {
    await timeline.run(STEP_MS, watch);
    busy = [];
    for (const each of staff) if (!(await each.windDown())) busy.push(each.post.name);
    if (busy.length > 0) continue;
    if (writesBefore === network.writeCount()) {
      if (!host.restoring.isUnfinished) return true;
      host.restoring.haveAllSynced = true;
    }
    writesBefore = network.writeCount();
    staff.forEach(each => each.syncAgain());
  }
  const last = world.deeds.findLast(({ phoneName, error }) => busy.includes(phoneName) && error);
  const why =
    last?.endedAt > timeline.now() - 10 * STEP_MS && `${last.says}: ${last.error.message}`;
  fail('stuck', `${busy.join(', ')} never finished${why ? `: ${why}` : ''}`);
  return false;
};

const countsOf = ({ world, faults }) => {
  const counts = { ...faults.counts };
  for (const { kind, outcome } of world.deeds) {
    const name = outcome === 'done' ? kind : 'refused';
    counts[name] = (counts[name] ?? 0) + 1;
  }
  return counts;
};

/**
 * Starts the real server once. `play(seed)` then plays one storm of faults in a fresh shop, and
 * resolves with its `failures`, each `{ kind, message }`, and the `counts` of its deeds and faults.
 */
export const openSimulation = async () => {
  let timeline = createTimeline(OPENED_AT);
  const server = await startMemoryServer({ clock: { now: () => timeline.now() } });
  const newWorld = await openShop(server.services(), dayOf(OPENED_AT));
  const opening = await server.backUp();

  const play = async (seed, { onLine, leftOut = [] } = {}) => {
    timeline = createTimeline(OPENED_AT + HOUR_MS);
    await server.restore(opening);
    const world = newWorld();
    const failures = new Map();
    const { note, plain } = createTrace(timeline, world.nameOf, onLine);
    const fail = (kind, message) => {
      if (!failures.has(message)) note(`FAILS ${kind}: ${message}`);
      failures.set(message, { kind, message: plain(message) });
    };
    const run = { timeline, world, note, fail, random: createRandom(seed), isCalm: false };
    run.faults = createFaults(run, leftOut);
    run.host = createHost(run, server, opening);
    run.network = createNetwork(run);

    const staff = postsInUse(run.random).map(post => createStaff(run, post));
    const watchers = staff.flatMap(each => [each.phone.noticeSync, watchPhone(run, each)]);
    const watch = () => watchers.forEach(watcher => watcher());
    while (staff.map(each => each.getReady()).includes(false)) await timeline.run(STEP_MS, watch);
    await storm(run, staff, watch);
    const isAtRest = await calm(run, staff, watch);

    const books = await readBooks(run.host.readerFor('owner'));
    await judgeBooks(run, books, server.services().database);
    const atRest = isAtRest ? staff : [];
    judgeLateWork(run, books, atRest);
    for (const each of atRest) await judgePhone(run, each);
    return { failures: [...failures.values()], counts: countsOf(run) };
  };

  return { play, close: server.close };
};
