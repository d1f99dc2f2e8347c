import { useTranslation } from 'react-i18next';

import { sellsUnderCost } from '../../../domain/costWarning.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';

/** A receipt sets only the sale price, so a product's other two can fall behind a `line`. */
export const PriceWarnings = ({ product, line, currency, rate }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const price = field => format.money(product[field], product.priceCurrency);
  const cost = { amount: line.cost ?? 0, currency };

  return [
    sellsUnderCost(product, cost, rate) &&
      t('forms:receipt.minimumUnderCost', { price: price('minPrice') }),
    line.salePrice > product.installmentPrice &&
      t('receipt.installmentLower', { price: price('installmentPrice') }),
  ]
    .filter(Boolean)
    .map(text => <NoticeBanner key={text} tone="accent" text={text} />);
};
