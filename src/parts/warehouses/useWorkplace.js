import { useSelector } from 'react-redux';

import { boundWarehouseId } from '../../../domain/roles.js';
import { selectEmployee } from '../../selectors/session.js';
import { useActiveRecords } from '../records/useRecords.js';

/** Where the employee works: the warehouse to offer first, and whether they are kept to it. */
export const useWorkplace = () => {
  const employee = useSelector(selectEmployee);
  const warehouses = useActiveRecords('warehouse');
  const boundId = employee && boundWarehouseId(employee);

  return {
    isBound: Boolean(boundId),
    hasChoice: warehouses.length > 1,
    warehouseId: employee?.warehouseId ?? warehouses[0]?.id ?? null,
    /** Whether `warehouseId` is merely the first of several. */
    isGuess: !employee?.warehouseId && warehouses.length > 1,
    worksIn: warehouseId => !boundId || boundId === warehouseId,
  };
};
