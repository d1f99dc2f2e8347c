import { useTranslation } from 'react-i18next';

import { useFormat } from '../../parts/wording/useFormat.js';
import { BarChart } from '../../widgets/BarChart.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { periodsBetween } from './salesFilter.js';

/** What was sold on each day or in each month, `by` a report's `items`, up to the day `to`. */
export const SalesChart = ({ by, items, from, to }) => {
  const { t } = useTranslation('history');
  const format = useFormat();
  const periods = items.length > 0 ? periodsBetween(by, from ?? `${items[0].id}-01`, to) : [];
  if (periods.length < 2) return null;

  const bars = periods.map(id => {
    const { sold = 0, profit } = items.find(item => item.id === id) ?? {};
    const label = id.split('-').reverse().join('.');
    return {
      value: sold,
      label,
      tick: by === 'day' ? id.slice(-2) : label.replace('.20', '.'),
      text: format.money(sold),
      note: profit ? `${t('totals.profit')}: ${format.money(profit)}` : null,
    };
  });

  return (
    <DetailSection>
      <BarChart key={periods[0]} label={t(`chart.${by}`)} bars={bars} />
    </DetailSection>
  );
};
