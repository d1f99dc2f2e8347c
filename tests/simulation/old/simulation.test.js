import { FAULT_NAMES } from './faults.js';
import { openSimulation } from './simulate.js';

const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);

let simulation;
beforeAll(async () => {
  simulation = await openSimulation();
});
afterAll(() => simulation.close());

describe('four phones and a server in a storm of faults', () => {
  it('lose and double nothing, through every kind of fault', async () => {
    const runs = [];
    for (const seed of SEEDS) {
      const counts = await simulation.run(seed).catch(error => {
        throw new Error(`npm run simulate -- --seeds 1 --from ${seed} --trace\n${error.stack}`);
      });
      runs.push(counts);
    }
    const neverSeen = name => runs.every(counts => counts[name] === 0);
    expect(['done', 'reviews', ...FAULT_NAMES].filter(neverSeen)).toEqual([]);
  }, 180_000);

  it('play a seed the same way twice', async () => {
    const traces = [[], []];
    for (const trace of traces) await simulation.run(7, line => trace.push(line));
    expect(traces[0].length).toBeGreaterThan(50);
    expect(traces[1]).toEqual(traces[0]);
  });
});
