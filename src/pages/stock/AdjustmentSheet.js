import { useTranslation } from 'react-i18next';

import { adjustmentSchema } from '../../../domain/schemas/stock.js';
import { useShop } from '../../hooks/useShop.js';
import { DraftForm } from '../../parts/drafts/DraftForm.js';
import { serialEntry } from '../../parts/serials/newSerials.js';
import { SerialChoiceField } from '../../parts/serials/SerialChoiceField.js';
import { listedIdsOf, shelvedSerials, stillAmong } from '../../parts/serials/shelvedSerials.js';
import { useNewSerialsField } from '../../parts/serials/useNewSerialsField.js';
import { WarehousePicker } from '../../parts/warehouses/WarehousePicker.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { useRefusalText } from '../../parts/wording/useRefusalText.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useToast } from '../../widgets/overlay/useToast.js';

/**
 * The owner's correction of a balance: what was counted, or which units were lost and found. The
 * form starts with any values that are `known`.
 */
export const AdjustmentSheet = ({ product, warehouseId, known, onClose }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const toast = useToast();
  // The books have it sold or on its way, and yet it is here: that entry was a mistake.
  const isAway = ({ productId: id, status }) =>
    id === product.id && ['sold', 'in_transit'].includes(status);
  const newSerialsField = useNewSerialsField([], isAway);
  const refusalText = useRefusalText();
  const { id: productId, unit, serialTracked } = product;
  const qtyIn = useShop(shop => id => shop.stock(productId, id), [productId]);
  const serialsIn = useShop(shop => id => shelvedSerials(shop, productId, id), [productId]);
  const listedIdsIn = useShop(shop => id => listedIdsOf(shop, productId, id), [productId]);

  const countField = {
    name: 'qty',
    label: t('adjust.counted'),
    type: 'quantity',
    unit,
    suffix: format.unit(unit),
    allowZero: true,
    required: true,
  };

  const unitFields = values => [
    {
      name: 'serialIds',
      label: t('adjust.missing'),
      component: SerialChoiceField,
      serials: serialsIn(values.warehouseId),
      validate: (ids, { serials }) => ids.length + serials.length === 0 && t('adjust.noUnits'),
    },
    { ...newSerialsField, name: 'serials', label: t('adjust.found') },
  ];

  const fields = values => [
    { name: 'warehouseId', component: WarehousePicker, required: true },
    ...(serialTracked ? unitFields(values) : [countField]),
    { name: 'reason', label: t('adjust.reason'), required: true },
  ];

  const toBody = ({ serialIds, serials, balanceAtCount: _, ...values }) => {
    if (!serialTracked) return { productId, ...values };
    const qty = qtyIn(values.warehouseId) - serialIds.length + serials.length;
    const listedIds = listedIdsIn(values.warehouseId);
    return { productId, ...values, qty, serialIds, serials, listedIds };
  };

  const followShelf = (values, changedName) => ({
    ...(changedName === 'warehouseId' && { serialIds: [] }),
    ...(['warehouseId', 'qty'].includes(changedName) && {
      balanceAtCount: qtyIn(values.warehouseId),
    }),
  });

  // Goods that were sold after the count would come back into stock.
  const balanceNotice = values =>
    Number.isFinite(values.qty) &&
    values.balanceAtCount !== qtyIn(values.warehouseId) &&
    t('forms:balanceChanged', {
      from: format.qty(values.balanceAtCount, unit),
      to: format.qty(qtyIn(values.warehouseId), unit),
    });

  const withoutUnitsThatLeft = values => ({
    ...values,
    serialIds: stillAmong(serialsIn(values.warehouseId), values.serialIds),
  });

  const finish = () => {
    toast(t('common:saved'));
    onClose();
  };

  return (
    <FullSheet title={t('adjust.title')} onClose={onClose}>
      <DraftForm
        name={`adjustment/${productId}`}
        path="/stock-adjustments"
        above={values => (
          <DetailLine
            strong
            label={product.name}
            value={format.qty(qtyIn(values.warehouseId), unit)}
          />
        )}
        fields={fields}
        initialValues={{ warehouseId, serialIds: [], serials: serialEntry(), ...known }}
        resume={withoutUnitsThatLeft}
        derive={followShelf}
        notice={balanceNotice}
        schema={adjustmentSchema}
        toBody={toBody}
        onSaved={finish}
        describeSaved={({ qty }) => ({
          text: t('common:saved'),
          hint: `${product.name}: ${format.qty(qty, unit)}`,
          another: t('adjust.title'),
        })}
        describeError={refusalText}
      />
    </FullSheet>
  );
};
