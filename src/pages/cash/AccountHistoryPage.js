import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useHistory } from '../../hooks/useHistory.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { QueryList } from '../../parts/queries/QueryList.js';
import { MissingRecord } from '../../parts/records/MissingRecord.js';
import { RestoreButton } from '../../parts/records/RestoreButton.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { AccountSummary } from './AccountSummary.js';
import { CashOpButtons } from './CashOpButtons.js';
import { CashOpSheet } from './CashOpSheet.js';
import { useOperationRows } from './useOperationRows.js';

/** One account: how it came to its balance, and all that went in or out, newest first. */
export const AccountHistoryPage = ({ navigation, route }) => {
  const { accountId } = route.params;
  const { t } = useTranslation('money');
  const format = useFormat();
  const isOwner = useSelector(selectIsOwner);
  const { accountOf, mayUse } = useAccounts();
  const account = accountOf(accountId);
  const query = useHistory('cashOp', { accountId });
  const { columns, openSubject } = useOperationRows();
  const [entered, setEntered] = useState(null);
  const open = useCallback(
    row => (row.clientId ? setEntered(row) : openSubject(row)),
    [openSubject]
  );
  const dayOf = useCallback(row => format.date(row.at), [format]);
  const title = account?.name;

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  if (!account || !mayUse(account)) return <MissingRecord />;

  const footer = account.active ? (
    <CashOpButtons accountId={accountId} />
  ) : (
    isOwner && <RestoreButton path={`/accounts/${accountId}`} record={account} />
  );

  return (
    <PageFrame footer={footer}>
      <QueryList
        query={query}
        columns={columns}
        header={<AccountSummary account={account} />}
        onPressItem={open}
        sectionOf={dayOf}
        empty={{ icon: 'history', text: t('cash.noHistory'), hint: t('cash.noHistoryHint') }}
      />
      {entered && <CashOpSheet operation={entered} onClose={() => setEntered(null)} />}
    </PageFrame>
  );
};
