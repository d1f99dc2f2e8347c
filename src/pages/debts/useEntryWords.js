import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaymentColumns } from '../../parts/payments/usePaymentColumns.js';
import { useFormat } from '../../parts/wording/useFormat.js';

const MOST_NAMED = 3;

/** `wordsOf(entry)` gives an entry of a customer's history its `{ title, note, amount, aside, isVoid }`. */
export const useEntryWords = () => {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const [paidWhen, paidAmount] = usePaymentColumns();

  return useMemo(() => {
    const ofGoods = (type, { number, reference, lines, total, currency }) => {
      const first = lines
        .slice(0, MOST_NAMED)
        .map(({ name }) => name)
        .join(', ');
      const more = lines.length - MOST_NAMED;
      return {
        title: t(`entries.${type}`, { number: number ?? reference }),
        note: more > 0 ? t('common:andMore', { first, more }) : first,
        amount: format.money(total, currency),
      };
    };

    const words = {
      sale: sale => ({
        ...ofGoods('sale', sale),
        aside: sale.payType !== 'cash' && t(`sale:payType.${sale.payType}`),
        isVoid: sale.status === 'voided',
      }),
      return: record => ofGoods('return', record),
      payment: payment => ({
        title: t(`money:cash.categories.${payment.kind}`),
        note: paidWhen.subtext(payment),
        amount: paidAmount.text(payment),
        aside: paidAmount.subtext(payment),
        isVoid: payment.voided && !payment.refunded,
      }),
      opening: ({ kind, note, amount, reversal }) => ({
        title: t(`old.kinds.${kind}`),
        note,
        amount: format.money(amount),
        isVoid: Boolean(reversal),
      }),
    };

    return ({ type, record }) => words[type](record);
  }, [t, format, paidWhen, paidAmount]);
};
