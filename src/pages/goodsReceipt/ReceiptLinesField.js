import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets/ActionButton.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useFormat } from '../parts/useFormat.js';
import { LinesField, withLine } from '../stock/LinesField.js';
import { ProductChoiceSheet } from '../stock/ProductChoiceSheet.js';
import { ProductForm } from '../stock/ProductForm.js';
import { costOfLines } from './receiptLines.js';
import { ReceiptLineSheet } from './ReceiptLineSheet.js';

/** A receipt's lines. A product is picked, or added on the spot, and then costed in a sheet. */
export const ReceiptLinesField = ({
  value: lines,
  onChange,
  error,
  warehouseId,
  currency,
  rate,
}) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const [step, setStep] = useState(null);
  const close = () => setStep(null);
  const cost = product => setStep({ name: 'cost', product });

  const describe = line => ({
    value: format.money(costOfLines([line]), currency),
    note: [
      `${format.qty(line.qty, line.product.unit)} × ${format.money(line.cost, currency)}`,
      t('receipt.sellsAt', { price: format.money(line.salePrice, line.product.priceCurrency) }),
    ].join('\n'),
  });

  const keep = line => {
    onChange(withLine(lines, line));
    close();
  };

  return (
    <>
      <LinesField
        value={lines}
        error={error}
        describe={describe}
        onChange={onChange}
        onEdit={cost}
        onAdd={() => setStep({ name: 'pick' })}
      />
      {step?.name === 'pick' && (
        <ProductChoiceSheet
          warehouseId={warehouseId}
          onPick={cost}
          onClose={close}
          footer={
            <ActionButton
              variant="outlined"
              icon="plus"
              label={t('newProduct')}
              onPress={() => setStep({ name: 'create' })}
            />
          }
        />
      )}
      {step?.name === 'create' && (
        <FullSheet title={t('newProduct')} onClose={close}>
          <ProductForm onSaved={cost} />
        </FullSheet>
      )}
      {step?.name === 'cost' && (
        <ReceiptLineSheet
          product={step.product}
          line={lines.find(line => line.product.id === step.product.id)}
          currency={currency}
          rate={rate}
          onDone={keep}
          onClose={close}
        />
      )}
    </>
  );
};
