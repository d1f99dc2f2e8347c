import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices.js';
import { selectEmployee } from '../../selectors/session.js';

/**
 * `[held, dismiss]`: the employee's queued commands that the server has held for the owner since the
 * app was opened. They leave the pending list with nothing posted, so their maker has to be told.
 */
export const useHeldCommands = () => {
  const { outbox } = useServices();
  const { id, companyId } = useSelector(selectEmployee);
  const [held, setHeld] = useState([]);

  useEffect(() => {
    const seen = new Set();
    return outbox.subscribe(() => {
      const news = outbox
        .openOf(companyId)
        .filter(
          ({ answer, makerId, clientId }) => answer?.held && makerId === id && !seen.has(clientId)
        );
      news.forEach(({ clientId }) => seen.add(clientId));
      if (news.length > 0) setHeld(known => [...known, ...news]);
    });
  }, [outbox, id, companyId]);

  return [held, command => setHeld(known => known.filter(other => other !== command))];
};
