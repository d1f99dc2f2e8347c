import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices.js';
import { LinesField } from '../../parts/products/LinesField.js';
import { knownFromSearch } from '../../parts/products/productFields.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { costOfLines, lineFor, lineForNew } from './receiptLines.js';
import { ReceiptLineSheet } from './ReceiptLineSheet.js';

/** A receipt's lines, each shown `asOfNow`. A product is picked, or added on the spot. */
export const ReceiptLinesField = ({ currency, rate, asOfNow, ...field }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { newId } = useServices();

  const describe = line => {
    const { qty, unit, cost, salePrice, priceCurrency } = asOfNow(line);
    const price =
      salePrice === null
        ? t('errors:reasons.noRate')
        : t('receipt.sellsAt', { price: format.money(salePrice, priceCurrency) });
    return {
      value: format.money(costOfLines([line]), currency),
      note: `${format.qty(qty, unit)} × ${format.money(cost, currency)}\n${price}`,
    };
  };

  return (
    <LinesField
      {...field}
      describe={describe}
      lineFor={product => lineFor(product, rate)}
      lineForNew={searched => lineForNew(newId(), knownFromSearch(searched), rate)}
      renderLineSheet={sheet => (
        <ReceiptLineSheet
          {...sheet}
          otherLines={field.value.filter(({ productId }) => productId !== sheet.line.productId)}
          currency={currency}
          rate={rate}
        />
      )}
    />
  );
};
