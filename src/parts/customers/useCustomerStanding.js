import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { contractRemaining, daysOverdue } from '../../../domain/contracts.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../wording/useFormat.js';

/** `standingOf(shop, customer)`: what they owe on credit and contracts, and how late, in words. */
export const useCustomerStanding = () => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const today = useToday();

  return useCallback(
    (shop, customer) => {
      const contracts = shop.contractsOf(customer.id);
      const owed = contracts.reduce(
        (sum, each) => sum + contractRemaining(each),
        customer.creditBalance
      );
      const lateDays = Math.max(0, ...contracts.map(contract => daysOverdue(contract, today)));
      return {
        owed,
        owesText: owed > 0 ? t('customer.owes', { amount: format.money(owed) }) : null,
        overdueText: lateDays > 0 ? t('customer.overdue', { count: lateDays }) : null,
      };
    },
    [t, format, today]
  );
};
