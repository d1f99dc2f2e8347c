// The child process that does one round of upkeep. SQLite's checks block for as long as they take,
// and a thread could not be stopped in the middle of one.
import { constants, getPriority, setPriority } from 'node:os';
import { doUpkeep } from './upkeep.js';

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

process.on('disconnect', () => process.exit());
const outcome = await doUpkeep(JSON.parse(process.argv[2]));
process.send(outcome, () => process.exit());
