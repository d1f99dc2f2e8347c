import { createContext, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices.js';
import { selectEmployee } from '../../selectors/session.js';
import { orderedStorage } from '../../utilities/storageAccess.js';

const HELD_KEY = 'held';

/** `{ held, dismiss }`: the signed-in employee's held commands that they have yet to dismiss. */
export const HeldCommandsContext = createContext(null);

// With storage out of order, the notices last until the app closes.
const doWithout = () => {};

const joined = (older, newer) => [
  ...new Map([...older, ...newer].map(command => [command.clientId, command])).values(),
];

const useStoredCommands = () => {
  const { openStorage } = useServices();
  const [storage] = useState(() => orderedStorage(openStorage('notices')));
  const [commands, setCommands] = useState([]);
  const [isRead, setIsRead] = useState(false);

  useEffect(() => {
    storage.readJson(HELD_KEY).then(stored => {
      setCommands(known => joined(stored ?? [], known));
      setIsRead(true);
    }, doWithout);
  }, [storage]);

  useEffect(() => {
    if (isRead) storage.write({ [HELD_KEY]: JSON.stringify(commands) }).catch(doWithout);
  }, [storage, isRead, commands]);

  return [commands, setCommands];
};

/**
 * Keeps the queued commands that the server held for the owner. They leave the pending list with
 * nothing posted, often before Home is open, so their maker has to be told. An owner has Review.
 */
export const HeldCommandsProvider = ({ children }) => {
  const { outbox } = useServices();
  const { id, companyId, role } = useSelector(selectEmployee) ?? {};
  const [commands, setCommands] = useStoredCommands();

  useEffect(() => {
    if (!id || role === 'owner') return undefined;
    const seen = new Set();
    return outbox.subscribe(() => {
      const news = outbox
        .openOf(companyId)
        .filter(({ answer, clientId }) => answer?.held && !seen.has(clientId))
        .map(({ clientId, makerId, kind, body }) => ({ clientId, makerId, kind, body }));
      news.forEach(({ clientId }) => seen.add(clientId));
      if (news.length > 0) setCommands(known => joined(known, news));
    });
  }, [outbox, id, companyId, role, setCommands]);

  const value = useMemo(
    () => ({
      held: commands.filter(command => command.makerId === id),
      dismiss: ({ clientId }) =>
        setCommands(known => known.filter(other => other.clientId !== clientId)),
    }),
    [commands, setCommands, id]
  );

  return <HeldCommandsContext value={value}>{children}</HeldCommandsContext>;
};
