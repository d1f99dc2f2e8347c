import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { syncNow } from '../../actions/sync.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useAccountNote, useAccounts } from '../../parts/accounts/useAccounts.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { CashOpButtons } from './CashOpButtons.js';

/** The accounts that the employee may use, with their balances. */
export const CashPage = ({ navigation }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const dispatch = useDispatch();
  const { canOpen, openScreen } = useScreens();
  const { usable: accounts } = useAccounts();
  const noteOf = useAccountNote();

  const columns = useMemo(
    () => [
      {
        key: 'name',
        title: t('common:account'),
        text: account => account.name,
        subtext: noteOf,
      },
      {
        key: 'balance',
        title: t('cash.balance'),
        align: 'right',
        text: account => format.money(account.balance, account.currency),
        tone: account => (account.balance < 0 ? 'bad' : undefined),
      },
    ],
    [t, format, noteOf]
  );

  const open = useCallback(
    account => navigation.navigate('AccountHistory', { accountId: account.id }),
    [navigation]
  );

  const toSetup = { label: t('common:openSetup'), onPress: () => openScreen('Setup') };

  return (
    <PageFrame footer={accounts.length > 0 && <CashOpButtons />}>
      <RecordList
        items={accounts}
        columns={columns}
        onPressItem={open}
        onRefresh={() => dispatch(syncNow())}
        empty={{
          icon: 'wallet-outline',
          text: t('common:noAccounts'),
          action: canOpen('Setup') ? toSetup : undefined,
        }}
      />
    </PageFrame>
  );
};
