import { useTranslation } from 'react-i18next';

import { formatDecimal } from '../../../domain/format.js';
import { readPercent, readQuantity, readRate } from '../../../domain/typedNumbers.js';
import { withDecimalMark } from '../decimalMark.js';
import { NumberField } from './NumberField.js';

const DecimalField = props => {
  const { t } = useTranslation('common');
  return <NumberField show={value => withDecimalMark(formatDecimal(value), t)} {...props} />;
};

/** A quantity, fractional if its `unit` is weighed or measured. */
export const QuantityField = ({ unit = 'pcs', allowZero, ...rest }) => (
  <DecimalField
    read={text => readQuantity(text, unit, { allowZero })}
    readAs={unit}

    {...rest}
  />
);

/** A percentage from 0 to `max`. */
export const PercentField = ({ max = 100, ...rest }) => (
  <DecimalField read={text => readPercent(text, max)} suffix="%" {...rest} />
);

/** So'm a dollar. */
export const RateField = props => {
  const { t } = useTranslation('common');
  return <DecimalField read={readRate} suffix={t('som')} {...props} />;
};
