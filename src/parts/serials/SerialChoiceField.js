import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenerField } from '../../widgets/fields/OpenerField.js';
import { SerialChoiceSheet } from './SerialChoiceSheet.js';

/** A form field whose value is the ids of some of `serials`. */
export const SerialChoiceField = ({ serials, value, onChange, ...fieldProps }) => {
  const { t } = useTranslation('stock');
  const [isOpen, setIsOpen] = useState(false);
  const count = t('serials.some', { some: value.length, all: serials.length });

  return (
    <>
      <OpenerField {...fieldProps} text={count} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SerialChoiceSheet
          title={fieldProps.label}
          serials={serials}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
