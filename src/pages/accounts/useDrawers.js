import { useDispatch, useSelector } from 'react-redux';

import { boundWarehouseId } from '../../../domain/roles.js';
import { useShop } from '../../hooks/useShop.js';
import { drawerChosen } from '../../reducers/drawers.js';
import { selectSeller } from '../../selectors/carts.js';
import { phoneDrawers, tillAccounts } from '../../till/drawers.js';

/**
 * The `accounts` that take money where this employee works, this phone's `drawers` among them by
 * currency (see `phoneDrawers`), and `chooseDrawer(id)`, which the phone remembers.
 */
export const useDrawers = () => {
  const dispatch = useDispatch();
  const seller = useSelector(selectSeller);

  const found = useShop(
    shop => {
      const { employee, chosenWarehouseId } = seller;
      const warehouseId = employee && (boundWarehouseId(employee) ?? chosenWarehouseId);
      const accounts = employee ? tillAccounts({ shop, employee }, warehouseId) : [];
      return { accounts, drawers: phoneDrawers(accounts, seller) };
    },
    [seller]
  );

  return { ...found, chooseDrawer: id => dispatch(drawerChosen(id)) };
};
