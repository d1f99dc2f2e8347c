import { actAs } from '../../server/commands/actAs.js';
import { MINUTE_MS } from './timeline.js';

/** The machine that runs the server: its restarts, backups and restores. */
export const createHost = ({ timeline, random, faults, note }, server, firstBackup) => {
  let backup = firstBackup;
  let isUp = true;
  let opening = 0;
  const restoring = { isUnfinished: false, haveAllSynced: false };

  const startOn = async image => {
    opening += 1;
    isUp = false;
    timeline.after(random.between(1000, 5000), () => {
      isUp = true;
    });
    await server.restore(image);
  };

  const backUp = async () => {
    note('the server takes a backup');
    backup = await server.backUp();
  };

  return {
    url: server.url,
    handle: server.handle,
    isUp: () => isUp,
    /** How far the owner has got with a restore. */
    restoring,
    /** Changes at each start of the server, and each morning. */
    opening: () => opening,
    /** `read(route, query, id)`: what the API tells an employee, with no network between. */
    readerFor:
      login =>
      async (...request) =>
        (await actAs(server.services(), login)).call(...request),

    act: async () => {
      if (!isUp) return;
      if (faults.strikes('serverRestart', 'server')) {
        await startOn(await server.backUp());
      } else if (faults.strikes('restore', 'server')) {
        timeline.skip(10 * MINUTE_MS);
        restoring.isUnfinished = true;
        await startOn(backup);
      } else if (random.chance(0.15)) {
        await backUp();
      }
    },

    /** Phones keep a week of work, so a backup that is older than that would lose some for good. */
    closeFor: async ({ duration, isLong }) => {
      opening += 1;
      timeline.skip(duration);
      if (isLong) await backUp();
    },
  };
};
