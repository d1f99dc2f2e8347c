const LOCK_NAME = 'only-tab';

// Held for the page's life: a connection that is garbage collected would let the next tab in.
const heldConnections = [];

const openLock = version =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open(LOCK_NAME, version);
    let isUpgraded = false;
    request.onupgradeneeded = () => (isUpgraded = true);
    request.onsuccess = () => resolve({ connection: request.result, isUpgraded });
    request.onerror = () => reject(request.error);
  });

/**
 * Resolves once no other tab of this browser runs the app, as two would overwrite each other's
 * queue. A database's upgrade waits for all other connections to close, which makes it a lock
 * that, unlike a Web Lock, exists over plain HTTP too.
 */
export const becomeOnlyTab = async () => {
  let lock = await openLock();
  while (!lock.isUpgraded) {
    lock.connection.close();
    lock = await openLock(lock.connection.version + 1);
  }
  heldConnections.push(lock.connection);
};
