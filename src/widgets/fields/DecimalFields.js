import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../domain/format.js';
import { readPercent, readQuantity, readRate } from '../../../domain/typedNumbers.js';
import { NumberField } from './NumberField.js';

/** A quantity, fractional if its `unit` is weighed or measured. */
export const QuantityField = ({ unit = 'pcs', allowZero, ...rest }) => (
  <NumberField
    read={text => readQuantity(text, unit, { allowZero })}
    readAs={unit}
    show={formatDecimal}
    {...rest}
  />
);

/** A percentage from 0 to `max`. */
export const PercentField = ({ max = 100, ...rest }) => (
  <NumberField read={text => readPercent(text, max)} show={formatDecimal} suffix="%" {...rest} />
);

/** So'm a dollar. */
export const RateField = props => {
  const { t } = useTranslation('common');
  return <NumberField read={readRate} show={formatDecimal} suffix={t('som')} {...props} />;
};
