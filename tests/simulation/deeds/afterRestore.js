// What docs/server.md asks of the owner after a restore.
import { PASSWORD } from '../openShop.js';

const readRestore = async ({ host, read }) =>
  host.restoring.isUnfinished && read ? (await read('GET /restore')).restore : null;

/** No password is sent again, so the owner sets those that are missing. */
export const setPassword = async scene => {
  const [employee] = (await readRestore(scene))?.needPasswords ?? [];
  if (!employee) return null;
  return {
    says: `sets the password of ${employee.name}`,
    write: ['PATCH', `/employees/${employee.employeeId}`, { password: PASSWORD }],
  };
};

// Prices cannot come back if a receipt has since set one below their minimum.
const enterAgain = deed => ({
  says: `again ${deed.says}`,
  write: deed.write,
  onDone: record => {
    deed.isEnteredAgain = true;
    deed.onDone(record);
  },
});

/** Once every phone has synced, what still waits is posted, and the restore is closed. */
export const finishRestore = async scene => {
  const { restoring } = scene.host;
  if (!restoring.isUnfinished || !restoring.haveAllSynced) return null;
  const restore = await readRestore(scene);
  if (restore?.needPasswords.length > 0) return null;
  if (restore?.waiting.count > 0) {
    return {
      says: `stops waiting for ${JSON.stringify(restore.waiting.items)}`,
      write: ['POST', '/restore/stop-waiting', {}],
    };
  }
  const lostPrices = scene.world
    .done('changePrice')
    .find(
      deed =>
        !deed.isEnteredAgain &&
        restore?.failed.items.some(({ clientId }) => clientId === deed.clientId)
    );
  if (lostPrices) return enterAgain(lostPrices);
  return {
    says: `finishes the restore, without ${JSON.stringify(restore?.failed.items ?? [])}`,
    write: ['POST', '/restore/finish', {}],
    onDone: () => Object.assign(restoring, { isUnfinished: false }),
  };
};
