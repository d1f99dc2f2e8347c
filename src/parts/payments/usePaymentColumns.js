import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../wording/useFormat.js';

/** The columns of a list of payments. */
export const usePaymentColumns = () => {
  const { t } = useTranslation('money');
  const format = useFormat();
  return useMemo(
    () => [
      {
        key: 'when',
        text: payment => format.dateTime(payment.at),
        // A collector's pocket bears their own name.
        subtext: ({ accountName, byName, note }) =>
          [accountName, byName !== accountName && byName, note].filter(Boolean).join(' · '),
      },
      {
        key: 'amount',
        align: 'right',
        text: payment => format.money(payment.amount, payment.currency),
        subtext: ({ currency, amountUzs, excess, refunded }) => {
          if (refunded)
            return t('reversals:handedBack', { amount: format.money(refunded, currency) });
          if (excess)
            return t('reviews:payment.ofWhichExcess', { amount: format.money(excess, currency) });
          return currency === 'USD' && amountUzs ? format.money(amountUzs) : undefined;
        },
        // A payment that was handed back was a true one, and its subtext says so.
        tag: ({ voided, reversal, refunded }) =>
          voided && !refunded
            ? { label: reversal ? t('reversals:reversed') : t('voided'), tone: 'bad' }
            : undefined,
      },
    ],
    [t, format]
  );
};
