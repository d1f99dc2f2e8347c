import { useTranslation } from 'react-i18next';

import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useFormat } from '../parts/useFormat.js';

/** A saved goods receipt, line by line. */
export const BatchSheet = ({ batch, onClose }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const money = amount => format.money(amount, batch.currency);

  const explain = ({ qty, unit, cost, markupPct, serials }) =>
    [
      `${format.qty(qty, unit)} × ${money(cost)}`,
      `${t('receipt.markup')} ${format.qty(markupPct)}%`,
      ...serials.flat(),
    ].join('\n');

  return (
    <FullSheet
      scroll
      title={`${t('common:sections.goodsReceipt')} · ${format.dateTime(batch.at)}`}
      onClose={onClose}
    >
      <DetailSection>
        <DetailLine label={t('common:warehouse')} value={batch.warehouseName} />
        <DetailLine label={t('receipt.receivedBy')} value={batch.byName} />
        <DetailLine
          strong
          label={t('common:total')}
          value={money(batch.total)}
          note={batch.currency === 'USD' && format.rate(batch.rate)}
        />
      </DetailSection>
      <DetailSection title={t('goods')}>
        {batch.lines.map((line, index) => (
          <DetailLine
            key={index}
            label={line.productName}
            value={money(line.total)}
            note={explain(line)}
          />
        ))}
      </DetailSection>
    </FullSheet>
  );
};
