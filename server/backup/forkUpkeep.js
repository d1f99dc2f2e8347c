import { fork } from 'node:child_process';
import { once } from 'node:events';
import { RuleError } from '../../domain/errors.js';

const PROGRAM = new URL('./upkeepProcess.js', import.meta.url);

/** `doUpkeep` in a process of its own, so that no till waits for it. `signal` kills it. */
export const forkUpkeep = async (job, signal) => {
  const child = fork(PROGRAM, [JSON.stringify(job)], {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    // Ctrl+C is for the server, which gives a backup in hand some time to finish.
    detached: true,
    signal,
    killSignal: 'SIGKILL',
  });
  let outcome;
  child.on('message', message => (outcome = message));
  const [code, killedBy] = await once(child, 'close');
  if (outcome) return outcome;
  throw new RuleError('internal', `The backup's process ended early (${killedBy ?? code}).`);
};
