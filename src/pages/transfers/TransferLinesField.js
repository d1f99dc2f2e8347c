import { useShop } from '../../hooks/useShop.js';
import { LinesField } from '../../parts/products/LinesField.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { TransferLineSheet } from './TransferLineSheet.js';

const lineFor = ({ id, name, unit, serialTracked }) => ({
  productId: id,
  name,
  unit,
  serialTracked,
  qty: null,
  serialIds: [],
});

/** A transfer's lines, taken from what `warehouseId` holds. */
export const TransferLinesField = field => {
  const format = useFormat();
  const codeOf = useShop(shop => id => shop.get('serial', id)?.code, []);

  const describe = ({ qty, unit, serialIds }) => ({
    value: format.qty(qty, unit),
    note: serialIds.map(codeOf).join(', '),
  });

  return (
    <LinesField
      {...field}
      describe={describe}
      lineFor={lineFor}
      renderLineSheet={sheet => <TransferLineSheet {...sheet} warehouseId={field.warehouseId} />}
    />
  );
};
