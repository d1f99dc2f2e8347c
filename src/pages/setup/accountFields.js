import { useTranslation } from 'react-i18next';

import { ACCOUNT_KINDS } from '../../../domain/accounts.js';
import { useActiveRecords } from '../../parts/records/useRecords.js';
import { WarehousePicker } from '../../parts/warehouses/WarehousePicker.js';
import { PickerField } from '../../widgets/fields/PickerField.js';

/** The field that asks what an account is. It has no default, since a wrong kind misbooks money. */
export const kindField = t => ({
  name: 'kind',
  type: 'toggle',
  label: t('accountKind'),
  required: true,
  options: ACCOUNT_KINDS.map(value => ({ value, label: t(`money:kinds.${value}`) })),
});

/** The field that says whose staff use an account. A safe has none. */
export const branchField = t => ({
  name: 'warehouseId',
  component: WarehousePicker,
  anyLabel: t('allWarehouses'),
});

/** Picks the collector who carries a drawer's cash. A shop with no collectors is not asked. */
export const HolderPicker = ({ value, ...fieldProps }) => {
  const { t } = useTranslation('setup');
  const options = useActiveRecords('employee')
    .filter(({ id, role }) => role === 'collector' || id === value)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0 && !value) return null;

  return (
    <PickerField
      label={t('pocket.holder')}
      value={value ?? null}
      options={[{ value: null, label: t('pocket.nobody') }, ...options]}
      {...fieldProps}
    />
  );
};
