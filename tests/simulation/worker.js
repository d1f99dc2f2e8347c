// Plays each seed that `main.js` sends, and sends back the result.
import { openSimulation } from './simulate.js';

const simulation = await openSimulation();

process.on('message', async ({ seed, isTraced, leftOut }) => {
  const result = await simulation
    .play(seed, { leftOut, onLine: isTraced ? console.log : undefined })
    .catch(error => ({ failures: [{ kind: 'crash', message: error.stack }], counts: {} }));
  process.send({ seed, ...result });
});
process.on('disconnect', simulation.close);
process.send('ready');
