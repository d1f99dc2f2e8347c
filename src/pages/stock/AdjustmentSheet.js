import { useTranslation } from 'react-i18next';

import { adjustmentSchema } from '../../../domain/schemas/stock.js';
import { useShop } from '../../hooks/useShop.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { ShopForm } from '../parts/ShopForm.js';
import { useFormat } from '../parts/useFormat.js';
import { useWrite } from '../parts/useWrite.js';
import { WarehousePicker } from '../parts/WarehousePicker.js';
import { NewSerialsField } from './NewSerialsField.js';
import { SerialChoiceField } from './SerialChoiceField.js';
import { shelvedSerials } from './shelvedSerials.js';
import { useRefusalText } from './useRefusalText.js';

const forgetOtherShelf = (_, changedName) => changedName === 'warehouseId' && { serialIds: [] };

/** The owner's correction of a balance: what was counted, or which units were lost and found. */
export const AdjustmentSheet = ({ product, warehouseId, onClose }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const toast = useToast();
  const write = useWrite();
  const refusalText = useRefusalText();
  const { id: productId, unit, serialTracked } = product;
  const qtyIn = useShop(shop => id => shop.stock(productId, id), [productId]);
  const serialsIn = useShop(shop => id => shelvedSerials(shop, productId, id), [productId]);

  const countField = values => ({
    name: 'qty',
    label: t('adjust.counted'),
    type: 'quantity',
    unit,
    suffix: format.unit(unit),
    allowZero: true,
    required: true,
    validate: qty => qty === qtyIn(values.warehouseId) && t('adjust.noChange'),
  });

  const unitFields = values => [
    {
      name: 'serialIds',
      label: t('adjust.missing'),
      component: SerialChoiceField,
      serials: serialsIn(values.warehouseId),
      validate: ids => ids.length + values.serials.length === 0 && t('adjust.noUnits'),
    },
    { name: 'serials', label: t('adjust.found'), component: NewSerialsField },
  ];

  const fields = values => [
    { name: 'warehouseId', component: WarehousePicker, required: true },
    ...(serialTracked ? unitFields(values) : [countField(values)]),
    { name: 'reason', label: t('adjust.reason'), required: true },
  ];

  const toBody = ({ serialIds, serials, ...values }) => {
    if (!serialTracked) return { productId, ...values };
    const qty = qtyIn(values.warehouseId) - serialIds.length + serials.length;
    return { productId, ...values, qty, serialIds, serials };
  };

  const save = async body => {
    await write('POST', '/stock-adjustments', body);
    toast(t('common:saved'));
    onClose();
  };

  return (
    <FullSheet title={t('adjust.title')} onClose={onClose}>
      <ShopForm
        above={values => (
          <DetailLine
            strong
            label={product.name}
            value={format.qty(qtyIn(values.warehouseId), unit)}
          />
        )}
        fields={fields}
        initialValues={{ warehouseId, serialIds: [], serials: [] }}
        derive={forgetOtherShelf}
        schema={adjustmentSchema}
        toBody={toBody}
        onSubmit={save}
        describeError={refusalText}
      />
    </FullSheet>
  );
};
