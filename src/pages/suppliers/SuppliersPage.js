import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveRecords } from '../../parts/records/useRecords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SupplierSheet } from './SupplierSheet.js';

/** The suppliers, with what the shop owes each. */
export const SuppliersPage = ({ navigation }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const suppliers = useActiveRecords('supplier');
  const [isAdding, setIsAdding] = useState(false);

  const columns = useMemo(
    () => [
      {
        key: 'name',
        title: t('supplier'),
        text: supplier => supplier.name,
        subtext: supplier => format.phone(supplier.phone),
        sortBy: supplier => supplier.name,
      },
      {
        key: 'balance',
        title: t('suppliers.owed'),
        align: 'right',
        text: supplier => format.money(supplier.balance),
        tone: supplier => (supplier.balance > 0 ? 'heading' : 'secondary'),
        sortBy: supplier => supplier.balance,
      },
    ],
    [t, format]
  );

  const open = useCallback(
    supplier => navigation.navigate('Supplier', { supplierId: supplier.id }),
    [navigation]
  );

  return (
    <PageFrame
      footer={
        <ActionButton icon="plus" label={t('suppliers.new')} onPress={() => setIsAdding(true)} />
      }
    >
      <RecordList
        items={suppliers}
        columns={columns}
        onPressItem={open}
        empty={{ icon: 'truck-outline', text: t('suppliers.none') }}
      />
      {isAdding && <SupplierSheet onClose={() => setIsAdding(false)} />}
    </PageFrame>
  );
};
