import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MAX_PAGE_SIZE } from '../../../domain/schemas/fields.js';
import { serialObstacle } from '../../../domain/serialRules.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useServices } from '../../hooks/useServices.js';
import { useShop } from '../../hooks/useShop.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectEmployee } from '../../selectors/session.js';
import { PickerField } from '../../widgets/fields/PickerField.js';

const serialName = line => `serial${line}`;
const countName = productId => `count${productId}`;

/** A choice of the units on the shelf, and of those that a count missed, as this sale may be why. */
const RealSerialField = ({ productId, warehouseId, ...fieldProps }) => {
  const { t } = useTranslation('counts');
  const { shop, clock } = useServices();
  const { id: employeeId } = useSelector(selectEmployee);
  const query = { productId, warehouseId, writtenOff: true, limit: MAX_PAGE_SIZE };
  const writtenOff = useQuery('/serials', query).data?.items ?? [];
  const options = [
    ...shop
      .serialsOf(productId)
      .filter(serial => !serialObstacle(serial, { warehouseId, employeeId, now: clock.now() }))
      .map(({ id, code }) => ({ value: id, label: code })),
    ...writtenOff.map(({ id, code }) => ({ value: id, label: t('writtenOff', { code }) })),
  ];
  return <PickerField {...fieldProps} options={options} empty={{ text: t('reviews:noSerials') }} />;
};

const detailsOf = (review, code) =>
  review.details.filter(problem => problem.code === code).map(problem => problem.details);

/**
 * Confirms a flagged sale. A line whose serial was gone needs the unit that really left. Goods that
 * were short show the stock that will stand, which the owner may replace with a count.
 */
export const ConfirmSaleForm = ({ review, onResolve, ...formProps }) => {
  const { t } = useTranslation('counts');
  const format = useFormat();
  const { lines, warehouseId } = review.body;
  const shelfOf = useShop(
    shop => id => ({ ...shop.get('product', id), qty: shop.stock(id, warehouseId) }),
    [warehouseId]
  );
  const gaps = detailsOf(review, 'serial_unavailable')
    .filter(({ status }) => status !== 'reserved')
    .map(({ line }) => line);
  const shortIds = detailsOf(review, 'insufficient_stock').map(({ productId }) => productId);

  const serialField = line => ({
    name: serialName(line),
    component: RealSerialField,
    label: t('reviews:realSerial', { product: shelfOf(lines[line].productId).name }),
    required: true,
    productId: lines[line].productId,
    warehouseId,
  });

  const countField = productId => {
    const { name, unit, qty } = shelfOf(productId);
    return {
      name: countName(productId),
      type: 'quantity',
      label: t('onShelf', { name }),
      hint: t('willStand', { qty: format.qty(qty, unit) }),
      unit,
      suffix: format.unit(unit),
      allowZero: true,
    };
  };

  const confirm = values => {
    const serials = gaps.map(line => ({ line, serialId: values[serialName(line)] }));
    const counts = shortIds
      .map(productId => ({ productId, qty: values[countName(productId)] }))
      .filter(({ qty }) => qty !== null);
    return onResolve({ action: 'confirm', correction: { serials, counts } });
  };

  return (
    <ShopForm
      fields={[...gaps.map(serialField), ...shortIds.map(countField)]}
      submitLabel={t('common:confirm')}
      onSubmit={confirm}
      {...formProps}
    />
  );
};
