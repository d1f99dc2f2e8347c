import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/useScreens.js';
import { useShop } from '../../hooks/useShop.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';

/** For each type of document, its screen and the name of that screen's parameter. */
const SCREENS = {
  sale: ['SaleDetail', 'saleId'],
  return: ['ReturnDetail', 'returnId'],
  batch: ['Batch', 'batchId'],
  transfer: ['Transfer', 'transferId'],
};

/** One thing that happened to a unit. It opens its document, for a role that has that screen. */
export const StoryEvent = ({ event, isBuyBack }) => {
  const { t } = useTranslation('story');
  const format = useFormat();
  const { canOpen, openScreen } = useScreens();
  const { type, at, document, byName, partyName, amount, currency, payType, note } = event;
  const { warehouseId, toWarehouseId } = event;
  const place = useShop(
    shop =>
      [warehouseId, toWarehouseId]
        .filter(Boolean)
        .map(id => shop.get('warehouse', id)?.name)
        .join(' → '),
    [warehouseId, toWarehouseId]
  );
  const [screen, param] = SCREENS[document?.type] ?? [];
  const terms = payType && payType !== 'cash' && t(`sale:payType.${payType}`);
  const number = document?.number ? `№\u00a0${document.number}` : document?.reference;
  const lines = [
    [partyName, amount !== undefined && format.money(amount, currency), terms],
    [place, byName, format.time(at)],
    [note],
  ];

  return (
    <DetailLine
      strong
      label={[isBuyBack ? t('boughtBack') : t(`events.${type}`), number].filter(Boolean).join(', ')}
      value={format.date(at)}
      note={lines
        .map(parts => parts.filter(Boolean).join(' · '))
        .filter(Boolean)
        .join('\n')}
      onPress={canOpen(screen) ? () => openScreen(screen, { [param]: document.id }) : undefined}
    />
  );
};
