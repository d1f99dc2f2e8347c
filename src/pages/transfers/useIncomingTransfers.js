import { useQuery } from '../../hooks/useQuery.js';
import { useWorkplace } from '../../parts/warehouses/useWorkplace.js';

const ON_THEIR_WAY = { direction: 'incoming', status: 'sent' };
const NONE = [];

/** The transfers on their way to the employee's warehouse, or to any if they have none. */
export const useIncomingTransfers = () => {
  const { hasChoice } = useWorkplace();
  const query = useQuery(hasChoice ? '/transfers' : null, ON_THEIR_WAY);
  return query.data?.items ?? NONE;
};
