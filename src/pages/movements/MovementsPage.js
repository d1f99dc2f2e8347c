import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/useQuery.js';
import { useScreens } from '../../hooks/useScreens.js';
import { QueryList } from '../../parts/queries/QueryList.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { MovementFilters } from './MovementFilters.js';
import { causeText, detailsText, serialsText } from './movementWords.js';

const NO_FILTERS = {};

const PAGE_OF_DOCUMENT = {
  batch: id => ['Batch', { batchId: id }],
  sale: id => ['SaleDetail', { saleId: id }],
  return: id => ['ReturnDetail', { returnId: id }],
  transfer: id => ['Transfer', { transferId: id }],
};

/** The page of a movement's document, or of its product if it has none that this role may see. */
const pageOf = ({ document, productId, warehouseId }, canOpen) => {
  const page = document && PAGE_OF_DOCUMENT[document.type](document.id);
  return page && canOpen(page[0]) ? page : ['Product', { productId, warehouseId }];
};

/** The log of every change to stock, newest first. */
export const MovementsPage = ({ navigation }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { canOpen } = useScreens();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = usePagedQuery('/movements', filters);
  const dayOf = useCallback(movement => format.date(movement.at), [format]);

  const columns = useMemo(
    () => [
      {
        key: 'product',
        text: movement => movement.productName,
        subtext: movement =>
          [causeText(movement, t), serialsText(movement, t), detailsText(movement, format)]
            .filter(Boolean)
            .join('\n'),
      },
      {
        key: 'change',
        align: 'right',
        text: ({ qtyDelta, unit }) =>
          qtyDelta !== 0 && `${qtyDelta > 0 ? '+' : '−'}${format.qty(Math.abs(qtyDelta), unit)}`,
        tone: movement => (movement.qtyDelta > 0 ? 'good' : 'heading'),
      },
    ],
    [t, format]
  );

  const open = useCallback(
    movement => navigation.navigate(...pageOf(movement, canOpen)),
    [navigation, canOpen]
  );

  const showAll = { label: t('movements.showAll'), onPress: () => setFilters(NO_FILTERS) };
  const empty = Object.values(filters).some(Boolean)
    ? { icon: 'filter-outline', action: showAll }
    : { icon: 'history', text: t('movements.none') };

  return (
    <PageFrame header={<MovementFilters filters={filters} onChange={setFilters} />}>
      <QueryList
        query={query}
        columns={columns}
        sectionOf={dayOf}
        onPressItem={open}
        empty={empty}
      />
    </PageFrame>
  );
};
