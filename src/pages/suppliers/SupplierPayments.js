import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { QueryList } from '../parts/QueryList.js';
import { usePaymentColumns } from '../parts/usePaymentColumns.js';
import { usePayments } from '../parts/usePayments.js';

/** What was paid to a supplier, newest first. */
export const SupplierPayments = ({ supplierId, header }) => {
  const { t } = useTranslation('stock');
  const query = usePagedQuery(
    '/payments',
    { kind: 'supplier', refId: supplierId },
    { adds: 'rows' }
  );
  const payments = usePayments('supplier', supplierId, query, query.items);
  const columns = usePaymentColumns();

  return (
    <QueryList
      query={query}
      items={payments}
      columns={columns}
      header={header}
      empty={{ icon: 'cash', text: t('suppliers.noPayments') }}
    />
  );
};
