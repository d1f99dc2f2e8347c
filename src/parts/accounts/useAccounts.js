import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { kindOf, mayUseAccount } from '../../../domain/accounts.js';
import { useShop } from '../../hooks/useShop.js';
import { selectEmployee } from '../../selectors/session.js';
import { useActiveRecords } from '../records/useRecords.js';

/** The `active` accounts by name, those of them that are `usable` by this employee, and the USD rate. */
export const useAccounts = () => {
  const employee = useSelector(selectEmployee);
  const all = useShop(shop => shop.all('account'), []);
  const active = useActiveRecords('account');
  const rate = useShop(shop => shop.company().usdRate, []);

  return useMemo(() => {
    const mayUse = account => Boolean(employee) && mayUseAccount(employee, account);
    const accountOf = id => all.find(account => account.id === id);
    const currencyOf = id => accountOf(id)?.currency ?? 'UZS';
    return { active, usable: active.filter(mayUse), mayUse, accountOf, currencyOf, rate };
  }, [employee, all, active, rate]);
};

/** `noteOf(account)` says what an account is and whose: `Drawer · Main · UZS`. */
export const useAccountNote = () => {
  const { t } = useTranslation('money');
  const warehouses = useShop(shop => shop.all('warehouse'), []);

  return useCallback(
    account => {
      const kind = account.sorted && t(`kinds.${account.holderId ? 'pocket' : kindOf(account)}`);
      const warehouse = warehouses.find(({ id }) => id === account.warehouseId);
      return [kind, warehouse?.name, account.currency].filter(Boolean).join(' · ');
    },
    [t, warehouses]
  );
};
