import { useSelector } from 'react-redux';

import { boundWarehouseId } from '../../../domain/roles.js';
import { useShop } from '../../hooks/useShop.js';
import { selectSeller } from '../../selectors/carts.js';
import { phoneDrawers, tillAccounts } from '../../till/drawers.js';

/**
 * The `accounts` that take money where this employee works, and this phone's `drawers` among them by
 * currency (see `phoneDrawers`).
 */
export const useDrawers = () => {
  const seller = useSelector(selectSeller);

  return useShop(
    shop => {
      const { employee, chosenWarehouseId } = seller;
      const warehouseId = employee && (boundWarehouseId(employee) ?? chosenWarehouseId);
      const accounts = employee ? tillAccounts({ shop, employee }, warehouseId) : [];
      return { accounts, drawers: phoneDrawers(accounts, seller) };
    },
    [seller]
  );
};
