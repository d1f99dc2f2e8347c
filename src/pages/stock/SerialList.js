import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { serialStatusAt } from '../../../domain/serialRules.js';
import { useShop } from '../../hooks/useShop.js';
import { STATUS_TONES, isOffShelves } from '../../parts/serials/serialStatus.js';
import { reserverOf } from '../../till/offers.js';
import { RecordList } from '../../widgets/list/RecordList.js';

const LISTING_ORDER = Object.keys(STATUS_TONES);

const serialRows = (shop, productId) =>
  shop
    .serialsOf(productId)
    .map(serial => ({
      ...serial,
      status: serialStatusAt(serial, shop.now()),
      place: (reserverOf(shop, serial) ?? shop.get('warehouse', serial.warehouseId))?.name,
    }))
    .sort(
      (one, other) =>
        LISTING_ORDER.indexOf(one.status) - LISTING_ORDER.indexOf(other.status) ||
        (one.code < other.code ? -1 : 1)
    );

/** Every unit of a product with its status and place, under a `header` that scrolls with them. */
export const SerialList = ({ productId, header, onPressItem }) => {
  const { t } = useTranslation('stock');
  const serials = useShop(shop => serialRows(shop, productId), [productId]);

  const columns = useMemo(
    () => [
      {
        key: 'code',
        title: t('serials.title'),
        flex: 3,
        text: serial => serial.code,
        subtext: serial => serial.codes.slice(1).join('\n'),
      },
      {
        key: 'status',
        align: 'right',
        flex: 2,
        subtext: serial => (isOffShelves(serial.status) ? null : serial.place),
        tag: ({ status }) => ({ label: t(`serialStatus.${status}`), tone: STATUS_TONES[status] }),
      },
    ],
    [t]
  );

  return (
    <RecordList
      header={header}
      items={serials}
      columns={columns}
      onPressItem={onPressItem}
      empty={{ icon: 'barcode', text: t('serials.none') }}
    />
  );
};
