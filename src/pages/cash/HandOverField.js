import { useTranslation } from 'react-i18next';

import { useFormat } from '../../parts/wording/useFormat.js';
import { AmountField } from '../../widgets/fields/AmountField.js';
import { useCashSummary } from './useCashSummary.js';

/** How much of what was `counted` goes to the safe. One tap gives all, or all but the opening float. */
export const HandOverField = ({ account, counted, ...fieldProps }) => {
  const { t } = useTranslation('drawer');
  const format = useFormat();
  const { id, balance, currency, countedAt } = account;
  const { opening, isReady } = useCashSummary({
    accountId: id,
    expected: balance,
    previousAt: countedAt,
  });
  const money = amount => ({ amount: format.money(amount, currency) });
  const { value } = fieldProps;

  const offers = [
    isReady && opening > 0 && { amount: counted - opening, label: t('leave', money(opening)) },
    { amount: counted, label: t('all') },
  ];

  return (
    <AmountField
      label={t('handOver')}
      currency={currency}
      offers={offers.filter(offer => offer.amount > 0)}
      hint={value > 0 && value <= counted ? t('willStay', money(counted - value)) : undefined}
      {...fieldProps}
    />
  );
};
