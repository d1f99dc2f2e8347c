import { useTranslation } from 'react-i18next';

import { lineFigures } from '../../../domain/money.js';
import { useServices } from '../../hooks/useServices.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { lineSum } from '../parts/receiptText.js';
import { useCommandWords } from '../parts/useCommandWords.js';
import { useErrorText } from '../parts/useErrorText.js';
import { useFormat } from '../parts/useFormat.js';

/** Why a command waits, and what it was. */
export const ReviewSummary = ({ review }) => {
  const { t } = useTranslation('reviews');
  const { shop } = useServices();
  const format = useFormat();
  const errorText = useErrorText();
  const { party, amount } = useCommandWords()(review);
  const { body } = review;
  const productName = productId => shop.get('product', productId)?.name;

  const reasonText = refusal =>
    [productName(refusal.details.productId), errorText(refusal)].filter(Boolean).join(' — ');

  const facts = [
    [t('madeBy'), review.byName],
    [t('madeAt'), format.dateTime(review.at)],
    [t('party'), party],
    [t('category'), body.category],
    [t('common:note'), body.note],
  ];

  return (
    <>
      {review.details.map((reason, index) => (
        <NoticeBanner key={index} tone="bad" text={reasonText(reason)} />
      ))}
      <AppText size="small">{t(`meaning.${review.state}`)}</AppText>
      <DetailSection>
        {facts.map(
          ([label, value]) => value && <DetailLine key={label} label={label} value={value} />
        )}
        {/* With no amount, a line's own total may be past the limit. */}
        {body.lines?.map((line, index) => (
          <DetailLine
            key={index}
            label={productName(line.productId) ?? t('deletedProduct')}
            value={
              amount
                ? lineSum({ qty: line.qty, ...lineFigures(line) }, body.currency, format)
                : format.qty(line.qty)
            }
            note={line.serialCode}
          />
        ))}
        {amount && <DetailLine strong label={t('common:total')} value={amount} />}
      </DetailSection>
    </>
  );
};
