import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ACCOUNT_KINDS } from '../../../domain/accounts.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { useActiveRecords } from '../../parts/records/useRecords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { AppText } from '../../widgets/AppText.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { branchField, kindField } from './accountFields.js';

const kindName = ({ id }) => `kind ${id}`;
const branchName = ({ id }) => `warehouse ${id}`;

const SortingSheet = ({ accounts, onClose }) => {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const write = useWrite();
  const toast = useToast();
  const hasBranches = useActiveRecords('warehouse').length > 1;
  const asksBranch = kind => hasBranches && kind && kind !== 'safe';

  const fields = values =>
    accounts.flatMap(account => [
      {
        ...kindField(t),
        name: kindName(account),
        label: `${account.name}, ${format.money(account.balance, account.currency)}`,
      },
      asksBranch(values[kindName(account)]) && {
        ...branchField(t),
        name: branchName(account),
        label: t('sorting.branchOf', { name: account.name }),
      },
    ]);

  const save = async values => {
    for (const account of accounts) {
      const kind = values[kindName(account)];
      const warehouseId = asksBranch(kind) ? values[branchName(account)] : undefined;
      await write('PATCH', `/accounts/${account.id}`, { kind, warehouseId });
    }
    onClose();
    toast(t('common:saved'));
  };

  return (
    <FullSheet title={t('sorting.title')} onClose={onClose}>
      <ShopForm
        fields={fields}
        initialValues={Object.fromEntries(
          accounts.map(each => [branchName(each), each.warehouseId])
        )}
        onSubmit={save}
        above={ACCOUNT_KINDS.map(kind => (
          <AppText key={kind} size="small">
            {`${t(`money:kinds.${kind}`)}. ${t(`kindNotes.${kind}`)}`}
          </AppText>
        ))}
      />
    </FullSheet>
  );
};

/** Asks the owner what each account is, for as long as any has never been given a kind. */
export const UnsortedAccounts = () => {
  const { t } = useTranslation('setup');
  const isOwner = useSelector(selectIsOwner);
  const unsorted = useActiveRecords('account').filter(({ sorted }) => !sorted);
  // Kept as they were, so that the rows stay in place while they are saved one by one.
  const [sorting, setSorting] = useState(null);

  return (
    <>
      {isOwner && unsorted.length > 0 && (
        <NoticeBanner
          tone="accent"
          icon="wallet-outline"
          text={t('sorting.notice')}
          onPress={() => setSorting(unsorted)}
        />
      )}
      {sorting && <SortingSheet accounts={sorting} onClose={() => setSorting(null)} />}
    </>
  );
};
