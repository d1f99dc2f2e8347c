import { useTranslation } from 'react-i18next';

import { useHistory } from '../../hooks/useHistory.js';
import { usePaymentColumns } from '../../parts/payments/usePaymentColumns.js';
import { QueryList } from '../../parts/queries/QueryList.js';

/** What was paid to a supplier, newest first. */
export const SupplierPayments = ({ supplierId, header }) => {
  const { t } = useTranslation('stock');
  const query = useHistory('payment', { kind: 'supplier', refId: supplierId });
  const columns = usePaymentColumns();

  return (
    <QueryList
      query={query}
      columns={columns}
      header={header}
      empty={{ icon: 'cash', text: t('suppliers.noPayments') }}
    />
  );
};
