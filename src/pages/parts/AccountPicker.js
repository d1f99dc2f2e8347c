import { useTranslation } from 'react-i18next';

import { PickerField } from '../../widgets/fields/PickerField.js';
import { useActiveRecords } from './useActiveRecords.js';
import { useFormat } from './useFormat.js';

/** Picks a cash account by id, showing balances to roles that have them. `filter` narrows the list. */
export const AccountPicker = ({ filter = () => true, ...fieldProps }) => {
  const { t } = useTranslation('common');
  const format = useFormat();
  const options = useActiveRecords('account')
    .filter(filter)
    .map(({ id, name, currency, balance }) => ({
      value: id,
      label: name,
      note: currency,
      aside: balance === undefined ? undefined : format.money(balance, currency),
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
