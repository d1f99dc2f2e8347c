import { useTranslation } from 'react-i18next';

import { sumAmounts } from '../../../domain/money.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { useFormat } from '../wording/useFormat.js';

const AskedSale = ({ shown: { lines, total, currency, customerName } }) => {
  const { t } = useTranslation('approvals');
  const format = useFormat();
  const money = amount => format.money(amount, currency);
  const listTotal = sumAmounts(lines.map(line => line.listTotal));

  return (
    <>
      <DetailLine
        strong
        label={t('sale.total')}
        value={money(total)}
        note={listTotal > total && t('sale.listed', { total: money(listTotal) })}
      />
      {lines.map((line, index) => {
        const under = line.minTotal - line.total;
        return (
          <DetailLine
            key={index}
            label={`${line.name} × ${format.qty(line.qty, line.unit)}`}
            value={money(line.total)}
            tone={under > 0 ? 'bad' : 'heading'}
            note={under > 0 && t('sale.under', { amount: money(under) })}
          />
        );
      })}
      {customerName && <DetailLine label={t('common:customer')} value={customerName} />}
    </>
  );
};

/** What the owner is asked to allow, as the server worked it out. */
export const RequestSummary = ({ approval: { shown } }) => <AskedSale shown={shown} />;
