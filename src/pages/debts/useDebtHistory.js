import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useUnlistedCommands } from '../../hooks/useUnlistedCommands.js';
import { ownSales } from '../parts/ownSales.js';
import { useFormat } from '../parts/useFormat.js';
import { usePaymentColumns } from '../parts/usePaymentColumns.js';
import { usePayments } from '../parts/usePayments.js';

/** A `QueryList`'s props for a customer's credit sales, this phone's own included. */
export const useCreditSales = customerId => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const navigation = useNavigation();
  const query = usePagedQuery('/sales', { customerId, payType: 'credit' }, { adds: 'rows' });
  const commands = useUnlistedCommands(query, 'sale');

  const items = useMemo(() => {
    const isOwed = sale => sale.customerId === customerId && sale.credit > 0;
    return [...ownSales(commands, query.items).filter(isOwed), ...query.items];
  }, [commands, query.items, customerId]);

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

  return { query, items, columns, onPressItem, empty: { text: t('debts.noSales') } };
};

/** A `QueryList`'s props for a customer's repayments. */
export const useRepayments = customerId => {
  const { t } = useTranslation('money');
  const query = usePagedQuery('/payments', { kind: 'debt', refId: customerId }, { adds: 'rows' });
  const items = usePayments('debt', customerId, query, query.items);
  const columns = usePaymentColumns();
  return { query, items, columns, empty: { text: t('payment.none') } };
};
