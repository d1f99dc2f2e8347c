import { useTranslation } from 'react-i18next';

import { useFormat } from '../parts/useFormat.js';
import { LinesField } from '../stock/LinesField.js';
import { costOfLines } from './receiptLines.js';
import { ReceiptLineSheet } from './ReceiptLineSheet.js';

/** A receipt's lines. A product is picked, or added on the spot, and then costed in a sheet. */
export const ReceiptLinesField = ({ currency, rate, ...field }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();

  const describe = line => ({
    value: format.money(costOfLines([line]), currency),
    note: [
      `${format.qty(line.qty, line.product.unit)} × ${format.money(line.cost, currency)}`,
      t('receipt.sellsAt', { price: format.money(line.salePrice, line.product.priceCurrency) }),
    ].join('\n'),
  });

  return (
    <LinesField
      {...field}
      canCreate
      describe={describe}
      renderLineSheet={sheet => <ReceiptLineSheet {...sheet} currency={currency} rate={rate} />}
    />
  );
};
