import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { serialObstacle } from '../../../domain/serialRules.js';
import { useServices } from '../../hooks/useServices.js';
import { selectEmployee } from '../../selectors/session.js';
import { ShopForm } from '../parts/ShopForm.js';

const fieldNameOf = line => `serial${line}`;

/** Confirms a flagged sale. A line whose serial was gone needs the unit that really left. */
export const ConfirmSaleForm = ({ review, onResolve, ...formProps }) => {
  const { t } = useTranslation('reviews');
  const { shop, clock } = useServices();
  const { id: employeeId } = useSelector(selectEmployee);
  const { lines, warehouseId } = review.body;
  const gaps = review.details
    .filter(({ code, details }) => code === 'serial_unavailable' && details.status !== 'reserved')
    .map(({ details }) => details.line);

  const fields = gaps.map(line => {
    const { productId } = lines[line];
    return {
      name: fieldNameOf(line),
      type: 'picker',
      label: t('realSerial', { product: shop.get('product', productId)?.name }),
      required: true,
      options: shop
        .serialsOf(productId)
        .filter(serial => !serialObstacle(serial, { warehouseId, employeeId, now: clock.now() }))
        .map(serial => ({ value: serial.id, label: serial.code })),
      empty: { text: t('noSerials') },
    };
  });

  const confirm = values => {
    const serials = gaps.map(line => ({ line, serialId: values[fieldNameOf(line)] }));
    return onResolve({ action: 'confirm', correction: { serials } });
  };

  return (
    <ShopForm fields={fields} submitLabel={t('common:confirm')} onSubmit={confirm} {...formProps} />
  );
};
