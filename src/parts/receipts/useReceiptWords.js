import { useTranslation } from 'react-i18next';

import { kindOf } from '../../../domain/accounts.js';
import { useShop } from '../../hooks/useShop.js';
import { useCustomerStanding } from '../customers/useCustomerStanding.js';
import { useFormat } from '../wording/useFormat.js';

/**
 * What a receipt is written with: `t`, `format` and `shop`; `wayOf({ accountId, currency })`, a way
 * of payment as a buyer would name it; and `debtRow(customerId)`, all that they owe today.
 */
export const useReceiptWords = () => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const standingOf = useCustomerStanding();

  return useShop(
    shop => {
      const wayOf = ({ accountId, currency }) => {
        const account = shop.get('account', accountId);
        // An account that the owner has not sorted may be a drawer or a card terminal.
        if (!account?.sorted) return t('receipt.paid');
        return kindOf(account) === 'cashless' ? t('receipt.cashless') : t(`way.${currency}`);
      };
      const debtRow = (customerId, { isShownAtZero = false } = {}) => {
        const customer = shop.get('customer', customerId);
        if (!customer) return null;
        const { owed } = standingOf(shop, customer);
        return (
          (owed > 0 || isShownAtZero) && { label: t('receipt.owesNow'), value: format.money(owed) }
        );
      };
      return { t, format, shop, wayOf, debtRow };
    },
    [t, format, standingOf]
  );
};
