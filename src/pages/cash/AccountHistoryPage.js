import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useHistory } from '../../hooks/useHistory.js';
import { useShop } from '../../hooks/useShop.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { QueryList } from '../../parts/queries/QueryList.js';
import { MissingRecord } from '../../parts/records/MissingRecord.js';
import { RestoreButton } from '../../parts/records/RestoreButton.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { CashOpButtons } from './CashOpButtons.js';

const useHistoryColumns = currency => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const accounts = useShop(shop => shop.all('account'), []);

  return useMemo(() => {
    const nameOf = id => accounts.find(account => account.id === id)?.name;
    const titleOf = ({ type, category, refId, delta, fromAccountId, toAccountId }) => {
      if (type === 'transfer') {
        return delta < 0
          ? t('cash.transferTo', { name: nameOf(toAccountId) })
          : t('cash.transferFrom', { name: nameOf(fromAccountId) });
      }
      // A category that was typed stays as it was typed.
      return refId ? t(`cash.categories.${category}`) : category;
    };
    return [
      {
        key: 'what',
        text: titleOf,
        subtext: ({ at, byName, note }) =>
          [format.time(at), byName, note].filter(Boolean).join(' · '),
        tag: ({ overdraftBy }) => overdraftBy && { label: t('overdraft.allowed'), tone: 'bad' },
      },
      {
        key: 'amount',
        align: 'right',
        text: ({ delta }) => `${delta > 0 ? '+' : ''}${format.money(delta, currency)}`,
        tone: ({ delta }) => (delta > 0 ? 'good' : undefined),
      },
    ];
  }, [t, format, accounts, currency]);
};

/** One account: its balance, and all that went in or out, newest first. */
export const AccountHistoryPage = ({ navigation, route }) => {
  const { accountId } = route.params;
  const { t } = useTranslation('money');
  const format = useFormat();
  const isOwner = useSelector(selectIsOwner);
  const { accountOf, mayUse } = useAccounts();
  const account = accountOf(accountId);
  const query = useHistory('cashOp', { accountId });
  const columns = useHistoryColumns(account?.currency);
  const dayOf = useCallback(row => format.date(row.at), [format]);
  const title = account?.name;

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  if (!account || !mayUse(account)) return <MissingRecord />;

  const balance = (
    <DetailLine
      strong
      label={t('cash.balance')}
      value={format.money(account.balance, account.currency)}
      tone={account.balance < 0 ? 'bad' : undefined}
    />
  );

  const footer = account.active ? (
    <CashOpButtons accountId={accountId} />
  ) : (
    isOwner && <RestoreButton path={`/accounts/${accountId}`} record={account} />
  );

  return (
    <PageFrame header={balance} footer={footer}>
      <QueryList
        query={query}
        columns={columns}
        sectionOf={dayOf}
        empty={{ icon: 'history', text: t('cash.noHistory'), hint: t('cash.noHistoryHint') }}
      />
    </PageFrame>
  );
};
