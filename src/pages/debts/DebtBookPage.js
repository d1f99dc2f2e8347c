import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { syncNow } from '../../actions/sync.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useShop } from '../../hooks/useShop.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SearchField } from '../../widgets/SearchField.js';

const MOST_FOUND = 100;

const largestDebtsFirst = customers =>
  customers
    .filter(customer => customer.creditBalance > 0)
    .sort((one, other) => other.creditBalance - one.creditBalance);

/** The customers who owe, even archived ones, from the phone's copy. Search reaches the rest. */
export const DebtBookPage = ({ navigation }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const dispatch = useDispatch();
  const { openScreen } = useScreens();
  const [typed, setTyped] = useState('');
  const text = typed.trim();

  const customers = useShop(shop => shop.all('customer'), []);
  const debtors = useMemo(() => largestDebtsFirst(customers), [customers]);
  const found = useShop(shop => (text ? shop.searchCustomers(text, MOST_FOUND) : null), [text]);

  const columns = useMemo(
    () => [
      {
        key: 'name',
        title: t('common:customer'),
        text: customer => customer.name,
        subtext: customer => format.phone(customer.phone),
        tag: customer => (customer.deleted ? { label: t('common:archived') } : undefined),
      },
      {
        key: 'debt',
        title: t('debts.debt'),
        align: 'right',
        text: ({ creditBalance }) =>
          creditBalance > 0 ? format.money(creditBalance) : t('debts.noDebt'),
        tone: ({ creditBalance }) => (creditBalance > 0 ? undefined : 'secondary'),
      },
    ],
    [t, format]
  );

  const open = useCallback(
    customer => navigation.navigate('Debtor', { customerId: customer.id }),
    [navigation]
  );

  const nobodyOwes = { icon: 'notebook-outline', text: t('debts.none'), hint: t('debts.noneHint') };

  return (
    <PageFrame
      header={<SearchField label={t('debts.search')} value={typed} onChange={setTyped} />}
      footer={
        <ActionButton
          icon="plus"
          label={t('debts.newSale')}
          onPress={() => openScreen('Sale', { payType: 'credit' })}
        />
      }
    >
      <RecordList
        items={found ?? debtors}
        columns={columns}
        onPressItem={open}
        onRefresh={() => dispatch(syncNow())}
        empty={found ? { icon: 'magnify' } : nobodyOwes}
      />
    </PageFrame>
  );
};
