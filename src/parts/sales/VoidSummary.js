import { useTranslation } from 'react-i18next';

import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { useFormat } from '../wording/useFormat.js';

/** What voiding a sale hands back, and from where. Its props are the void's preview. */
export const VoidSummary = props => {
  const { handBack, refunds, debtReduction, contract, goods = [], countedSince = [] } = props;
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
      {refunds.map(({ accountId, accountName, amount, currency }) => (
        <DetailLine
          key={accountId}
          label={t('reversal.refund', { accountName })}
          value={format.money(amount, currency)}
          strong
        />
      ))}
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
      {goods.length === 0 && !countedSince.some(each => each.productId) && (
        <DetailLine label={t('counts:returnsNothing')} />
      )}
    </DetailSection>
  );
};
