import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../parts/wording/useFormat.js';

/** Whether any of what a report's figures count has a known cost. Only the owner's say. */
export const hasProfit = ({ profit, sold, returned, uncosted }) =>
  profit !== undefined && (profit !== 0 || uncosted !== sold - returned);

/** The columns of the totals by seller, or by product. */
export const useReportColumns = () => {
  const { t } = useTranslation('history');
  const format = useFormat();

  return useMemo(() => {
    const said = (label, amount) => `${label}: ${format.money(amount)}`;
    return [
      {
        key: 'name',
        text: item => item.name,
        subtext: ({ count, qty, unit, discount, returned }) =>
          [
            unit ? format.qty(qty, unit) : t('totals.count', { sales: format.qty(count) }),
            discount > 0 && said(t('totals.discount'), discount),
            returned > 0 && said(t('totals.returned'), returned),
          ]
            .filter(Boolean)
            .join('\n'),
      },
      {
        key: 'sold',
        align: 'right',
        text: item => format.money(item.sold),
        subtext: item => hasProfit(item) && `${t('totals.profit')}\n${format.money(item.profit)}`,
      },
    ];
  }, [t, format]);
};
