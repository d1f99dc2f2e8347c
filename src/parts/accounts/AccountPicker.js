import { useTranslation } from 'react-i18next';

import { PickerField } from '../../widgets/fields/PickerField.js';
import { useFormat } from '../wording/useFormat.js';
import { useAccountNote, useAccounts } from './useAccounts.js';

/**
 * Picks by id an account that the employee may use, or any as the `destination` of a transfer.
 * `filter` narrows the list. It shows the balances that the server has sent.
 */
export const AccountPicker = ({ destination, filter = () => true, ...fieldProps }) => {
  const { t } = useTranslation('common');
  const format = useFormat();
  const noteOf = useAccountNote();
  const { active, usable } = useAccounts();
  const options = (destination ? active : usable).filter(filter).map(account => ({
    value: account.id,
    label: account.name,
    note: noteOf(account),
    aside:
      account.balance === undefined ? undefined : format.money(account.balance, account.currency),
  }));

  return (
    <PickerField
      label={t('account')}
      options={options}
      empty={{ icon: 'wallet-outline', text: t('noAccounts') }}
      {...fieldProps}
    />
  );
};
