import { useState } from 'react';

import { useShop } from '../../hooks/useShop.js';
import { useFormat } from '../parts/useFormat.js';
import { LinesField, withLine } from '../stock/LinesField.js';
import { ProductChoiceSheet } from '../stock/ProductChoiceSheet.js';
import { TransferLineSheet } from './TransferLineSheet.js';

/** A transfer's lines, taken from what `warehouseId` holds. */
export const TransferLinesField = ({ value: lines, onChange, error, warehouseId }) => {
  const format = useFormat();
  const codeOf = useShop(shop => id => shop.get('serial', id)?.code, []);
  const [step, setStep] = useState(null);
  const close = () => setStep(null);
  const count = product => setStep({ name: 'count', product });

  const describe = ({ product, qty, serialIds }) => ({
    value: format.qty(qty, product.unit),
    note: serialIds?.map(codeOf).join(', '),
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
        onEdit={count}
        onAdd={() => setStep({ name: 'pick' })}
      />
      {step?.name === 'pick' && (
        <ProductChoiceSheet warehouseId={warehouseId} onPick={count} onClose={close} />
      )}
      {step?.name === 'count' && (
        <TransferLineSheet
          product={step.product}
          line={lines.find(line => line.product.id === step.product.id)}
          warehouseId={warehouseId}
          onDone={keep}
          onClose={close}
        />
      )}
    </>
  );
};
