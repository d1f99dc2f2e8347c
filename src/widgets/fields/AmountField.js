import { useTranslation } from 'react-i18next';

import { formatAmount } from '../../../domain/format.js';
import { readAmount } from '../../../domain/typedNumbers.js';
import { NumberField } from './NumberField.js';

/** Money in `currency`, as whole so'm or cents. */
export const AmountField = ({ currency = 'UZS', ...rest }) => {
  const { t } = useTranslation('common');
  return (
    <NumberField
      read={text => readAmount(text, currency)}
      show={amount => formatAmount(amount, currency)}
      suffix={currency === 'USD' ? '$' : t('som')}
      {...rest}
    />
  );
};
