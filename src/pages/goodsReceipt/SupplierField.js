import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveRecords } from '../../parts/records/useRecords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { PickerField } from '../../widgets/fields/PickerField.js';
import { SupplierSheet } from '../suppliers/SupplierSheet.js';

/** Picks a supplier by id, or adds one without leaving the form. */
export const SupplierField = ({ onChange, ...fieldProps }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const [isAdding, setIsAdding] = useState(false);
  const options = useActiveRecords('supplier').map(({ id, name, phone }) => ({
    value: id,
    label: name,
    note: format.phone(phone),
  }));

  return (
    <>
      <PickerField
        {...fieldProps}
        options={options}
        onChange={onChange}
        empty={{ icon: 'truck-outline', text: t('suppliers.none') }}
        action={{ label: t('suppliers.new'), onPress: () => setIsAdding(true) }}
      />
      {isAdding && (
        <SupplierSheet onSaved={({ id }) => onChange(id)} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
};
