import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '../../hooks/useHistory.js';
import { usePaymentColumns } from '../../parts/payments/usePaymentColumns.js';
import { useFormat } from '../../parts/wording/useFormat.js';

/** A `QueryList`'s props for a customer's credit sales. */
export const useCreditSales = customerId => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const navigation = useNavigation();
  const query = useHistory('sale', { customerId, payType: 'credit' });

  const columns = useMemo(
    () => [
      {
        key: 'sale',
        text: sale => format.dateTime(sale.at),
        subtext: sale => sale.lines.map(line => line.name).join(', '),
      },
      {
        key: 'credit',
        align: 'right',
        text: sale => format.money(sale.credit),
        tag: sale => (sale.status === 'voided' ? { label: t('voided'), tone: 'bad' } : undefined),
      },
    ],
    [t, format]
  );

  const onPressItem = useCallback(
    sale => navigation.navigate('SaleDetail', { saleId: sale.id, sale }),
    [navigation]
  );

  return { query, columns, onPressItem, empty: { text: t('debts.noSales') } };
};

/** A `QueryList`'s props for a customer's repayments. */
export const useRepayments = customerId => {
  const { t } = useTranslation('money');
  const query = useHistory('payment', { kind: 'debt', refId: customerId });
  const columns = usePaymentColumns();
  return { query, columns, empty: { text: t('payment.none') } };
};
