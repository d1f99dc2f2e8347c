import { parseArgs } from 'node:util';

import { openSimulation } from './simulate.js';

const USAGE = 'Usage: npm run simulate -- --seeds N [--from K] [--trace]';
const REPORT_EVERY = 500;

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '100' },
    from: { type: 'string', default: '1' },
    trace: { type: 'boolean', default: false },
  },
});
if (![values.seeds, values.from].every(value => /^[1-9]\d{0,8}$/.test(value))) {
  console.error(USAGE);
  process.exit(2);
}

const [count, from] = [Number(values.seeds), Number(values.from)];
const simulation = await openSimulation();
const startedAt = Date.now();
const totals = {};
let failed = 0;

for (let seed = from; seed < from + count; seed += 1) {
  try {
    const counts = await simulation.run(seed, values.trace ? console.log : undefined);
    for (const [name, value] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + value;
  } catch (error) {
    failed += 1;
    console.error(`Seed ${seed} failed: ${values.trace ? error.stack : error.message}`);
    console.error(`  Replay it: npm run simulate -- --seeds 1 --from ${seed} --trace`);
  }
  if ((seed - from + 1) % REPORT_EVERY === 0) console.log(`Up to seed ${seed}: ${failed} failed`);
}

await simulation.close();
console.table(totals);
console.log(
  `${count - failed} of ${count} seeds passed in ${Math.round((Date.now() - startedAt) / 1000)} s`
);
process.exitCode = failed > 0 ? 1 : 0;
