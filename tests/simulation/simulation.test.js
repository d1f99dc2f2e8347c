import { DEED_NAMES } from './deeds/index.js';
import { FAULT_NAMES } from './faults.js';
import { openSimulation } from './simulate.js';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);
const RARE_DEEDS = ['pickWrongUnit', 'setPassword'];

let simulation;
beforeAll(async () => {
  simulation = await openSimulation();
});
afterAll(() => simulation.close());

describe('a shop in a storm of faults', () => {
  it('ends with books that equal its shelves, drawers and debts', async () => {
    const seen = new Set();
    for (const seed of SEEDS) {
      const { failures, counts } = await simulation.play(seed);
      const replay = `npm run simulate -- --seeds 1 --from ${seed} --trace`;
      expect({ replay, failures }).toEqual({ replay, failures: [] });
      Object.entries(counts).forEach(([name, count]) => count > 0 && seen.add(name));
    }
    const expected = [...FAULT_NAMES, ...DEED_NAMES.filter(name => !RARE_DEEDS.includes(name))];
    expect(expected.filter(name => !seen.has(name))).toEqual([]);
  }, 300_000);

  it('plays a seed the same way twice', async () => {
    const traces = [[], []];
    for (const trace of traces) await simulation.play(7, { onLine: line => trace.push(line) });
    expect(traces[0].length).toBeGreaterThan(50);
    expect(traces[1]).toEqual(traces[0]);
  });
});
