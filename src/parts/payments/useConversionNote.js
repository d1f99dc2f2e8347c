import { useTranslation } from 'react-i18next';

import { MAX_AMOUNT } from '../../../domain/limits.js';
import { convert, isWorthLess } from '../../../domain/money.js';
import { useShop } from '../../hooks/useShop.js';
import { useFormat } from '../wording/useFormat.js';

/** `note(amount, from, to)` says what a typed amount becomes at the shop's rate, if it converts. */
export const useConversionNote = () => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const rate = useShop(shop => shop.company().usdRate, []);

  return (amount, from, to) => {
    if (!rate || !to || from === to) return undefined;
    // Past the limit `convert` throws, and the form refuses the amount when it is saved.
    const isShown =
      amount && isWorthLess({ amount, currency: from }, { amount: MAX_AMOUNT, currency: to }, rate);
    if (!isShown) return format.rate(rate);
    const converted = format.money(convert(amount, from, to, rate), to);
    return t('converted', { amount: converted, rate: format.rate(rate) });
  };
};
