import { useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices.js';
import { selectLastCompanyId } from '../../selectors/session.js';

/** How many commands of the last company used here are unsent, and the names of their makers. */
export const useWaitingWork = () => {
  const { outbox } = useServices();
  const unsent = outbox.openOf(useSelector(selectLastCompanyId)).filter(({ answer }) => !answer);
  return { pending: unsent.length, names: [...new Set(unsent.map(each => each.makerName))] };
};
