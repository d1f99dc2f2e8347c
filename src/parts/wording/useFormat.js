import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { businessDay, businessTime } from '../../../domain/businessDay.js';
import { formatDay, formatDecimal, formatMoney } from '../../../domain/format.js';
import { formatPhone } from '../../../domain/phone.js';
import { standardUnit, UNITS } from '../../../domain/quantity.js';
import { withDecimalMark } from '../../widgets/decimalMark.js';

const NO_BREAK = '\u00a0';

const createFormat = t => {
  const unit = text => {
    const standard = standardUnit(text);
    return UNITS.includes(standard) ? t(`units.${standard}`) : standard;
  };
  const date = instant => formatDay(businessDay(instant));
  const decimal = value => withDecimalMark(formatDecimal(value), t);
  const money = (amount, currency = 'UZS') =>
    withDecimalMark(formatMoney(amount, currency, t('som')), t);

  return {
    money,
    signedMoney: (amount, currency) => `${amount > 0 ? '+' : ''}${money(amount, currency)}`,
    qty: (qty, unitText) =>
      unitText ? `${decimal(qty)}${NO_BREAK}${unit(unitText)}` : decimal(qty),
    unit,
    rate: rate => `$1${NO_BREAK}=${NO_BREAK}${decimal(rate)}${NO_BREAK}${t('som')}`,
    day: formatDay,
    date,
    time: businessTime,
    dateTime: instant => `${date(instant)} ${businessTime(instant)}`,
    phone: e164 => (e164 ? formatPhone(e164) : ''),
  };
};

/** Money, quantities and times in the app's language and on the shop's clock. */
export const useFormat = () => {
  const { t } = useTranslation('common');
  return useMemo(() => createFormat(t), [t]);
};
