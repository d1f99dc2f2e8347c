import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery.js';
import { QueryView } from '../../parts/queries/QueryView.js';
import { ReversalActions } from '../../parts/reversals/ReversalActions.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { GoodsReceiptPage } from '../goodsReceipt/GoodsReceiptPage.js';

const BatchDetails = ({ batch, onReplaced }) => {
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
    <PageFrame scroll>
      <DetailSection>
        <DetailLine label={t('supplier')} value={batch.supplierName} />
        <DetailLine label={t('common:warehouse')} value={batch.warehouseName} />
        <DetailLine
          label={t('receipt.receivedBy')}
          value={batch.byName}
          note={format.dateTime(batch.at)}
        />
        <DetailLine
          strong
          label={t('common:total')}
          value={money(batch.total)}
          note={batch.currency === 'USD' && format.rate(batch.rate)}
        />
      </DetailSection>
      <ReversalActions
        type="batch"
        record={batch}
        renderReplacement={onSaved => <GoodsReceiptPage replaced={batch} onSaved={onSaved} />}
        onReplaced={onReplaced}
      />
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
    </PageFrame>
  );
};

/** A saved goods receipt. A list passes the `batch` that it has, so it opens at once and offline. */
export const BatchPage = ({ navigation, route }) => {
  const { batchId, batch: listed } = route.params;
  const query = useQuery(listed ? null : `/batches/${batchId}`);

  return (
    <QueryView query={{ ...query, data: listed ?? query.data }}>
      {batch => <BatchDetails batch={batch} onReplaced={navigation.goBack} />}
    </QueryView>
  );
};
