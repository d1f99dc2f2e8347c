import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { FAULT_NAMES } from './faults.js';

const USAGE = `Usage: npm run simulate -- [--seeds N] [--from K] [--workers N] [--stop-after N] [--trace]
                           [--without ${FAULT_NAMES.join(',')}]`;
const REPORT_EVERY = 500;
// A worker keeps about 2 MB of each seed's server and phones, so it is replaced now and then.
const SEEDS_A_WORKER = 250;
// A seed makes much garbage that dies young, and every core already has a worker.
const WORKER_FLAGS = [
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--single-threaded-gc',
];

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '100' },
    from: { type: 'string', default: '1' },
    workers: { type: 'string', default: String(Math.max(1, availableParallelism() - 1)) },
    'stop-after': { type: 'string', default: '100' },
    without: { type: 'string' },
    trace: { type: 'boolean', default: false },
  },
});
const numbers = [values.seeds, values.from, values.workers, values['stop-after']];
const leftOut = values.without?.split(',') ?? [];
if (
  !numbers.every(value => /^[1-9]\d{0,8}$/.test(value)) ||
  !leftOut.every(name => FAULT_NAMES.includes(name))
) {
  console.error(USAGE);
  process.exit(2);
}

const [count, from, workers, mostFailures] = numbers.map(Number);
const startedAt = Date.now();
const totals = {};
const seedsByFailure = {};
let [started, played, failed] = [0, 0, 0];

const addTo = (sums, name, value) => Object.assign(sums, { [name]: (sums[name] ?? 0) + value });

const report = ({ seed, failures, counts }) => {
  played += 1;
  for (const [name, value] of Object.entries(counts)) addTo(totals, name, value);
  for (const kind of new Set(failures.map(each => each.kind))) addTo(seedsByFailure, kind, 1);
  for (const { kind, message } of failures) console.log(`Seed ${seed}: ${kind}: ${message}`);
  if (failures.length > 0) failed += 1;
  if (played % REPORT_EVERY === 0) console.log(`${played} seeds so far: ${failed} failed`);
};

const hasMore = () => started < count && failed < mostFailures;

const playInNewWorker = async () => {
  const worker = fork(new URL('worker.js', import.meta.url), { execArgv: WORKER_FLAGS });
  worker.on('exit', code => code === 0 || process.exit(1));
  await once(worker, 'message');
  for (let own = 0; own < SEEDS_A_WORKER && hasMore(); own += 1) {
    worker.send({ seed: from + started, isTraced: values.trace, leftOut });
    started += 1;
    report((await once(worker, 'message'))[0]);
  }
  worker.disconnect();
};

const work = async () => {
  while (hasMore()) await playInNewWorker();
};

await Promise.all(Array.from({ length: values.trace ? 1 : Math.min(workers, count) }, work));

const listed = sums =>
  Object.entries(sums)
    .map(([name, value]) => `${name} ${value}`)
    .join(', ');
const seconds = Math.round((Date.now() - startedAt) / 1000);
console.log(`Played: ${listed(totals)}`);
console.log(`${played - failed} of ${played} seeds passed in ${seconds} s`);
if (failed > 0) {
  console.log(`Seeds that failed, by kind: ${listed(seedsByFailure)}`);
  console.log('To replay one: npm run simulate -- --seeds 1 --from SEED --trace');
}
process.exitCode = failed > 0 ? 1 : 0;
