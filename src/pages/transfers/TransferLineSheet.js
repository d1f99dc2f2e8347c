import { useTranslation } from 'react-i18next';

import { stockProblems } from '../../../domain/saleRules.js';
import { useShop } from '../../hooks/useShop.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { ShopForm } from '../parts/ShopForm.js';
import { useErrorText } from '../parts/useErrorText.js';
import { useFormat } from '../parts/useFormat.js';
import { SerialChoiceField } from '../stock/SerialChoiceField.js';
import { shelvedSerials } from '../stock/shelvedSerials.js';

/** How much of a product is sent, or which of its units. `line` is given to edit it. */
export const TransferLineSheet = ({ product, line, warehouseId, onDone, onClose }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const errorText = useErrorText();
  const { id: productId, unit, serialTracked } = product;
  const { left, serials } = useShop(
    shop => ({
      left: shop.stock(productId, warehouseId),
      serials: serialTracked ? shelvedSerials(shop, productId, warehouseId) : [],
    }),
    [productId, serialTracked, warehouseId]
  );

  const qtyField = {
    name: 'qty',
    label: t('quantity'),
    type: 'quantity',
    unit,
    suffix: format.unit(unit),
    required: true,
    hint: `${t('inStock')}: ${format.qty(left, unit)}`,
    validate: qty => stockProblems([{ productId, qty }], () => left).map(errorText)[0],
  };

  const serialsField = {
    name: 'serialIds',
    label: t('serials.title'),
    component: SerialChoiceField,
    serials,
    required: true,
    validate: ids => ids.length === 0 && t('serials.chooseOne'),
  };

  // A unit that has left the shelf since it was ticked has no row to untick.
  const stillHere = (line?.serialIds ?? []).filter(id => serials.some(serial => serial.id === id));

  return (
    <FullSheet title={product.name} onClose={onClose}>
      <ShopForm
        fields={[serialTracked ? serialsField : qtyField]}
        initialValues={serialTracked ? { serialIds: stillHere } : { qty: line?.qty }}
        submitLabel={t('done')}
        onSubmit={({ qty, serialIds }) =>
          onDone({ product, qty: qty ?? serialIds.length, serialIds })
        }
      />
    </FullSheet>
  );
};
