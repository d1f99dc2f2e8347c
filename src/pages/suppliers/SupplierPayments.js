import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '../../hooks/useHistory.js';
import { PaymentSheet } from '../../parts/payments/PaymentSheet.js';
import { usePaymentColumns } from '../../parts/payments/usePaymentColumns.js';
import { QueryList } from '../../parts/queries/QueryList.js';

/** What was paid to a supplier, newest first. */
export const SupplierPayments = ({ supplierId, header }) => {
  const { t } = useTranslation('stock');
  const query = useHistory('payment', { kind: 'supplier', refId: supplierId });
  const columns = usePaymentColumns();
  const [opened, setOpened] = useState(null);

  return (
    <>
      <QueryList
        query={query}
        columns={columns}
        header={header}
        onPressItem={setOpened}
        empty={{ icon: 'cash', text: t('suppliers.noPayments') }}
      />
      {opened && <PaymentSheet payment={opened} onClose={() => setOpened(null)} />}
    </>
  );
};
