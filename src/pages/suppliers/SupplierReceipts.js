import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/useQuery.js';
import { QueryList } from '../../parts/queries/QueryList.js';
import { useFormat } from '../../parts/wording/useFormat.js';

/** What a supplier delivered, newest first. A row opens its lines. */
export const SupplierReceipts = ({ supplierId, header }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const query = usePagedQuery('/batches', { supplierId });
  const navigation = useNavigation();
  const open = useCallback(batch => navigation.navigate('Batch', { batch }), [navigation]);

  const columns = useMemo(
    () => [
      {
        key: 'at',
        text: batch => format.dateTime(batch.at),
        subtext: batch => batch.warehouseName,
      },
      {
        key: 'total',
        align: 'right',
        text: batch => format.money(batch.totalUzs),
        subtext: batch => batch.currency === 'USD' && format.money(batch.total, 'USD'),
        tag: batch => batch.reversal && { label: t('reversals:reversed'), tone: 'bad' },
      },
    ],
    [t, format]
  );

  return (
    <QueryList
      query={query}
      columns={columns}
      header={header}
      onPressItem={open}
      empty={{ icon: 'package-variant', text: t('suppliers.noReceipts') }}
    />
  );
};
