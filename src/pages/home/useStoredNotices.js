import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices.js';
import { orderedStorage } from '../../utilities/storageAccess.js';

const HELD_KEY = 'held';

// With storage out of order, a notice is missed or shown once more. The owner still has its review.
const doWithout = () => {};

/** The held commands that release 0.2.0 noted on this phone, and `forget(clientIds)`. */
export const useStoredNotices = () => {
  const { openStorage } = useServices();
  const [storage] = useState(() => orderedStorage(openStorage('notices')));
  const [commands, setCommands] = useState([]);

  useEffect(() => {
    storage.readJson(HELD_KEY).then(stored => stored && setCommands(stored), doWithout);
  }, [storage]);

  const forget = clientIds => {
    const kept = commands.filter(({ clientId }) => !clientIds.includes(clientId));
    if (kept.length === commands.length) return;
    setCommands(kept);
    storage.write({ [HELD_KEY]: JSON.stringify(kept) }).catch(doWithout);
  };

  return [commands, forget];
};
