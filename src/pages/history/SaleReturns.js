import { useTranslation } from 'react-i18next';

import { joinLists } from '../../database/historyLists.js';
import { usePagedQuery } from '../../hooks/useQuery.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useShop } from '../../hooks/useShop.js';
import { returnTitle } from '../../parts/returns/returnReceipt.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';

/** The returns of a sale that has any. The server is asked too, as one may be another warehouse's. */
export const SaleReturns = ({ sale: { id: saleId, currency, returned } }) => {
  const { t } = useTranslation('returns');
  const format = useFormat();
  const { openScreen } = useScreens();
  const recent = useShop(
    shop => shop.recent('return').filter(each => each.saleId === saleId),
    [saleId]
  );
  const { items } = usePagedQuery('/returns', { saleId });

  return (
    <DetailSection title={t('list')}>
      {joinLists(recent, items).map(record => (
        <DetailLine
          key={record.id}
          label={returnTitle(record, t)}
          value={format.money(record.total, currency)}
          note={`${format.dateTime(record.at)} · ${record.reason}`}
          onPress={() => openScreen('ReturnDetail', { returnId: record.id, record })}
        />
      ))}
      <DetailLine strong label={t('returned')} value={format.money(returned.total, currency)} />
    </DetailSection>
  );
};
