import { useTranslation } from 'react-i18next';

import { PickerField } from '../../widgets/fields/PickerField.js';
import { useActiveRecords } from '../records/useRecords.js';

/** Picks a warehouse by id. `anyLabel` adds a first option whose value is null. */
export const WarehousePicker = ({ filter = () => true, anyLabel, value, ...fieldProps }) => {
  const { t } = useTranslation('common');
  const options = useActiveRecords('warehouse')
    .filter(filter)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <PickerField
      label={t('warehouse')}
      value={value ?? null}
      options={anyLabel ? [{ value: null, label: anyLabel }, ...options] : options}
      empty={{ icon: 'warehouse', text: t('noWarehouses') }}
      {...fieldProps}
    />
  );
};
