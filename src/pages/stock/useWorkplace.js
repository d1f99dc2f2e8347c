import { useSelector } from 'react-redux';

import { boundWarehouseId } from '../../../domain/roles.js';
import { selectEmployee } from '../../selectors/session.js';
import { useActiveRecords } from '../parts/useActiveRecords.js';

/** Where the employee works: the warehouse to offer first, and whether they are kept to it. */
export const useWorkplace = () => {
  const employee = useSelector(selectEmployee);
  const warehouses = useActiveRecords('warehouse');
  const boundId = employee && boundWarehouseId(employee);

  return {
    isOwner: employee?.role === 'owner',
    isBound: Boolean(boundId),
    warehouseId: employee?.warehouseId ?? warehouses[0]?.id ?? null,
    worksIn: warehouseId => !boundId || boundId === warehouseId,
  };
};
