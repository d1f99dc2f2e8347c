import { useTranslation } from 'react-i18next';

import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { useFormat } from '../wording/useFormat.js';

/** What reversing a sale hands back, and from where, from its void `preview`. */
export const ReversalSummary = ({ preview }) => {
  const { handBack, refund, debtReduction, contract, goods = [], countedSince = [] } = preview;
  const { t } = useTranslation('history');
  const format = useFormat();

  return (
    <DetailSection title={t('reversal.title')}>
      {handBack.map(({ accountId, accountName, amount, currency }) => (
        <DetailLine
          key={accountId}
          label={
            amount < 0
              ? t('reversal.takeBack', { accountName })
              : t('reversal.handBack', { accountName })
          }
          value={format.money(Math.abs(amount), currency)}
          strong
        />
      ))}
      {refund > 0 && (
        <DetailLine label={t('reversal.refund')} value={format.money(refund)} strong />
      )}
      {debtReduction > 0 && (
        <DetailLine label={t('reversal.debt')} value={format.money(debtReduction)} />
      )}
      {contract ? <DetailLine label={t('reversal.contract', contract)} /> : null}
      {goods.map(({ productId, name, qty, unit }) => (
        <DetailLine
          key={productId}
          label={t('counts:returns', { name })}
          value={format.qty(qty, unit)}
        />
      ))}
      {goods.length + countedSince.length === 0 && (
        <DetailLine label={t('counts:returnsNothing')} />
      )}
    </DetailSection>
  );
};
