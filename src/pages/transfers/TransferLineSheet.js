import { useTranslation } from 'react-i18next';

import { stockProblems } from '../../../domain/saleRules.js';
import { useShop } from '../../hooks/useShop.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useLineDraft } from '../../parts/products/useLineDraft.js';
import { SerialChoiceField } from '../../parts/serials/SerialChoiceField.js';
import { shelvedSerials, stillAmong } from '../../parts/serials/shelvedSerials.js';
import { useErrorText } from '../../parts/wording/useErrorText.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { FullSheet } from '../../widgets/FullSheet.js';

/** How much of a product is sent, or which of its units. */
export const TransferLineSheet = ({ line, warehouseId, onDone, onClose }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const errorText = useErrorText();
  const { kept, formProps } = useLineDraft();
  const { productId, name, unit, serialTracked } = line;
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

  const start = kept ?? line;

  return (
    <FullSheet title={name} onClose={onClose}>
      <ShopForm
        {...formProps}
        fields={[serialTracked ? serialsField : qtyField]}
        initialValues={{ ...start, serialIds: stillAmong(serials, start.serialIds) }}
        submitLabel={t('done')}
        onSubmit={values =>
          onDone(serialTracked ? { ...values, qty: values.serialIds.length } : values)
        }
      />
    </FullSheet>
  );
};
