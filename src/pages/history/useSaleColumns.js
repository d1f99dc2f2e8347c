import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../parts/wording/useFormat.js';

/** The columns of a list of sales. */
export const useSaleColumns = () => {
  const { t } = useTranslation('history');
  const format = useFormat();

  return useMemo(() => {
    const tagOf = ({ status, flags, payType }) => {
      if (status === 'voided') return { label: t('voided'), tone: 'bad', icon: 'cancel' };
      if (flags?.length) return { label: t('inReview'), tone: 'accent', icon: 'flag-outline' };
      return payType !== 'cash' && { label: t(`sale:payType.${payType}`), tone: 'plain' };
    };
    return [
      {
        key: 'sale',
        text: ({ lines: [first, ...more] }) =>
          more.length > 0
            ? t('common:andMore', { first: first.name, more: more.length })
            : first.name,
        subtext: ({ number, reference, at, customerName }) =>
          [number ? `№\u00a0${number}` : reference, format.time(at), customerName]
            .filter(Boolean)
            .join(' · '),
      },
      {
        key: 'total',
        align: 'right',
        text: sale => format.money(sale.total, sale.currency),
        tone: sale => (sale.status === 'voided' ? 'secondary' : 'heading'),
        tag: tagOf,
      },
    ];
  }, [t, format]);
};
