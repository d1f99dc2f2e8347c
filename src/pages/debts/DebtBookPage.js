import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { debtOf } from '../../../domain/customerDebt.js';
import { syncNow } from '../../actions/sync.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useShop } from '../../hooks/useShop.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SearchField } from '../../widgets/SearchField.js';
import { DebtLines } from './DebtLines.js';
import { NewOpeningsSheet } from './NewOpeningsSheet.js';

const MOST_FOUND = 100;

const withDebt = (shop, today) => customer => ({
  ...customer,
  ...debtOf(customer, shop.contractsOf(customer.id), today),
});

/** Those who owe on credit or a contract, largest debt first, and their sums. */
const readBook = (shop, today) => {
  const debtors = shop
    .all('customer')
    .filter(({ id, creditBalance }) => creditBalance > 0 || shop.contractsOf(id).length > 0)
    .map(withDebt(shop, today))
    .filter(({ owed }) => owed > 0)
    .sort((one, other) => other.owed - one.owed);
  const sumOf = field => debtors.reduce((sum, debtor) => sum + debtor[field], 0);
  return { debtors, owed: sumOf('owed'), overdue: sumOf('overdue') };
};

/** The customers who owe, even archived ones, from the phone's copy. Search reaches the rest. */
export const DebtBookPage = ({ navigation }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const dispatch = useDispatch();
  const { openScreen } = useScreens();
  const today = useToday();
  const isOwner = useSelector(selectIsOwner);
  const [isEntering, setIsEntering] = useState(false);
  const [typed, setTyped] = useState('');
  const text = typed.trim();

  const { debtors, ...sums } = useShop(shop => readBook(shop, today), [today]);
  const found = useShop(
    shop => (text ? shop.searchCustomers(text, MOST_FOUND).map(withDebt(shop, today)) : null),
    [text, today]
  );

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
        text: ({ owed }) => (owed > 0 ? format.money(owed) : t('debts.noDebt')),
        tone: ({ owed }) => (owed > 0 ? undefined : 'secondary'),
        tag: ({ lateDays: count }) =>
          count > 0 && { label: t('collection.daysOverdue', { count }), tone: 'bad' },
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
        <ButtonRow>
          {isOwner && (
            <ActionButton
              variant="outlined"
              label={t('debts:old.enter')}
              onPress={() => setIsEntering(true)}
            />
          )}
          <ActionButton
            label={t('debts.newSale')}
            onPress={() => openScreen('Sale', { payType: 'credit' })}
          />
        </ButtonRow>
      }
    >
      <RecordList
        items={found ?? debtors}
        columns={columns}
        header={
          !found &&
          debtors.length > 0 && (
            <DebtLines label={t('debts:total', { debtors: debtors.length })} {...sums} />
          )
        }
        onPressItem={open}
        onRefresh={() => dispatch(syncNow())}
        empty={found ? { icon: 'magnify' } : nobodyOwes}
      />
      {isEntering && <NewOpeningsSheet onClose={() => setIsEntering(false)} />}
    </PageFrame>
  );
};
