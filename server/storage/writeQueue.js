import { setImmediate } from 'node:timers/promises';

const MAX_GROUP_SIZE = 500;

const runGroup = async (tables, jobs) => {
  // Alone, a job needs no savepoint: its failure rolls the transaction back.
  if (jobs.length === 1) return [{ value: await jobs[0].work(tables) }];
  const outcomes = [];
  for (const { work } of jobs) outcomes.push(await tables.attempt(() => work(tables)));
  return outcomes;
};

/**
 * Group commit. A company's writes that wait together run in order in one transaction, each in
 * its own savepoint, and share one flush to disk. None hears its outcome before that flush.
 */
export const createWriteQueue = inTransaction => {
  const lanes = new Map();

  const drain = async (tenant, waiting) => {
    while (waiting.length > 0) {
      // Lets the requests that have already arrived join this group.
      await setImmediate();
      const jobs = waiting.splice(0, MAX_GROUP_SIZE);
      const outcomes = await inTransaction(tenant, tables => runGroup(tables, jobs)).catch(error =>
        jobs.map(() => ({ error }))
      );
      outcomes.forEach(({ value, error }, index) =>
        error ? jobs[index].reject(error) : jobs[index].resolve(value)
      );
    }
    lanes.delete(tenant);
  };

  return {
    write: (tenant, work) =>
      new Promise((resolve, reject) => {
        const job = { work, resolve, reject };
        if (lanes.has(tenant)) {
          lanes.get(tenant).waiting.push(job);
        } else {
          const waiting = [job];
          lanes.set(tenant, { waiting, drained: drain(tenant, waiting) });
        }
      }),
    idle: () => Promise.all([...lanes.values()].map(({ drained }) => drained)),
  };
};
