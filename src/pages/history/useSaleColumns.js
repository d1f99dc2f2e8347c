import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isReturn, isReturnable } from '../../../domain/returns.js';
import { useFormat } from '../../parts/wording/useFormat.js';

/** The columns of a list of sales and returns. */
export const useSaleColumns = () => {
  const { t } = useTranslation('history');
  const format = useFormat();

  return useMemo(() => {
    const tagOf = record => {
      const { status, flags, payType, returned } = record;
      if (isReturn(record))
        return { label: t('returns:title'), tone: 'bad', icon: 'keyboard-return' };
      if (status === 'voided') return { label: t('voided'), tone: 'bad', icon: 'cancel' };
      if (flags?.length) return { label: t('inReview'), tone: 'accent', icon: 'flag-outline' };
      if (returned)
        return {
          label: isReturnable(record) ? t('returns:partReturned') : t('returns:returned'),
          tone: 'plain',
        };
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
        text: record =>
          format.money(isReturn(record) ? -record.total : record.total, record.currency),
        tone: sale => (sale.status === 'voided' ? 'secondary' : 'heading'),
        tag: tagOf,
      },
    ];
  }, [t, format]);
};
