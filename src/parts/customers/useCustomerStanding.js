import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { debtOf } from '../../../domain/customerDebt.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../wording/useFormat.js';

/** `standingOf(shop, customer)`: what they owe on credit and contracts, and how late, in words. */
export const useCustomerStanding = () => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const today = useToday();

  return useCallback(
    (shop, customer) => {
      const { owed, lateDays } = debtOf(customer, shop.contractsOf(customer.id), today);
      return {
        owed,
        owesText: owed > 0 ? t('customer.owes', { amount: format.money(owed) }) : null,
        overdueText: lateDays > 0 ? t('customer.overdue', { count: lateDays }) : null,
      };
    },
    [t, format, today]
  );
};
