import assert from 'node:assert/strict';

import { actAs } from '../../../server/commands/actAs.js';
import { checkBalances } from '../../../server/check/checkBalances.js';
import { syncNow } from '../../../src/actions/sync.js';
import { selectPendingCount, selectSyncProblem } from '../../../src/selectors/sync.js';
import { createRandom } from '../../../bench/data/random.js';
import { startMemoryServer } from '../../support/memoryServer.js';
import { checkConverged, readBooks } from './books.js';
import { createCashier } from './cashier.js';
import { createFaults } from './faults.js';
import { createModel } from './model.js';
import { createOwner } from './owner.js';
import { LOGINS_BY_PHONE, openShop } from './shopFixture.js';
import { createTimeline } from './timeline.js';

const START = Date.parse('2027-03-09T06:00:00Z');
const TODAY = {
  date: '2027-03-09',
  from: Date.parse('2027-03-08T19:00:00Z'),
  to: Date.parse('2027-03-09T19:00:00Z'),
};
const STORM_MS = 40_000;
const CALM_STEP_MS = 1000;
const MAX_CALM_STEPS = 300;

const storm = async ({ timeline, random }, actors, check) => {
  const end = timeline.now() + STORM_MS;
  const keepActing = act => {
    timeline.after(random.between(500, 7000), async () => {
      if (timeline.now() >= end) return;
      await act();
      keepActing(act);
    });
  };
  actors.forEach(({ act }) => keepActing(act));
  await timeline.run({ duration: STORM_MS, check });
};

/** With the faults gone, everyone signs in and syncs until a whole pass finds nothing to send. */
const calm = async ({ timeline, faults }, cashiers, check) => {
  faults.calm();
  for (const { phone } of cashiers) {
    phone.controls.setConnected(true);
    phone.controls.setForeground(true);
  }
  let quietPasses = 0;
  for (let step = 0; quietPasses < 2; step += 1) {
    assert.ok(step < MAX_CALM_STEPS, 'the queues never emptied');
    if (cashiers.map(cashier => cashier.getReady()).includes(false)) {
      quietPasses = 0;
      await timeline.run({ duration: CALM_STEP_MS, check });
      continue;
    }
    const hasPending = ({ phone }) => selectPendingCount(phone.store().getState()) > 0;
    const wasIdle = !cashiers.some(hasPending);
    let syncing = cashiers.length;
    for (const { phone } of cashiers)
      phone
        .store()
        .dispatch(syncNow())
        .then(() => (syncing -= 1));
    await timeline.run({ duration: 10 * STORM_MS, isDone: () => syncing === 0, check });
    assert.equal(syncing, 0, 'a sync never ended');

    const isWell = ({ phone }) =>
      phone.phase() === 'ready' && !selectSyncProblem(phone.store().getState());
    const stuck = cashiers.filter(hasPending);
    quietPasses = wasIdle && stuck.length === 0 && cashiers.every(isWell) ? quietPasses + 1 : 0;
    stuck.forEach(cashier => cashier.handOver());
  }
};

/** Starts the real server once. `run(seed)` then plays one storm of faults in a fresh shop. */
export const openSimulation = async () => {
  let timeline = createTimeline(START);
  const server = await startMemoryServer({ clock: { now: () => timeline.now() } });
  const fixture = await openShop(server.services());
  const opening = await server.backUp();

  const run = async (seed, onNote = () => {}) => {
    timeline = createTimeline(START);
    await server.restore(opening);
    const random = createRandom(seed);
    const note = text => onNote(`${String(timeline.now() - START).padStart(7)} ${text}`);
    const faults = createFaults(random, note);
    const model = createModel(fixture);
    const pageSize = random.pick([8, 1000, 1000]);
    const world = { timeline, random, faults, model, fixture, note, pageSize };
    const owner = createOwner(world, server, opening);
    const reachable = { url: server.url, handle: server.handle, isUp: owner.isServerUp };
    const cashiers = Object.keys(LOGINS_BY_PHONE).map(name =>
      createCashier({ ...world, server: reachable }, name)
    );

    const check = () => {
      for (const { phone } of cashiers.filter(each => each.phone.phase() === 'ready')) {
        const { shop } = phone.store().services;
        assert.notEqual(selectSyncProblem(phone.store().getState()), 'internal');
        model.checkShownStock(
          phone.name,
          shop.stock(fixture.bulk[phone.name], fixture.warehouseId)
        );
      }
    };
    await storm(world, [...cashiers, owner], check);
    await calm(world, cashiers, check);

    const books = await readBooks((await actAs(server.services(), 'owner')).call);
    model.checkBooks(books);
    assert.deepEqual(await checkBalances(server.services().database), []);
    for (const { phone } of cashiers)
      checkConverged(phone.name, phone.store().services.shop, books, TODAY);
    const done = [...model.intents.values()].filter(({ outcome }) => outcome === 'done').length;
    return { done, reviews: books.reviews.length, ...faults.counts };
  };

  return { run, close: server.close };
};
