import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { QueryList } from '../parts/QueryList.js';
import { useFormat } from '../parts/useFormat.js';
import { MovementFilters } from './MovementFilters.js';

const NO_FILTERS = {};

/** The log of every change to stock, newest first. A row opens its product, archived or not. */
export const MovementsPage = ({ navigation }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = usePagedQuery('/movements', filters);
  const dayOf = useCallback(movement => format.date(movement.at), [format]);

  const columns = useMemo(
    () => [
      {
        key: 'product',
        text: movement => movement.productName,
        subtext: ({ at, warehouseName, byName, note }) =>
          [format.time(at), warehouseName, byName, note].filter(Boolean).join(' · '),
      },
      {
        key: 'change',
        align: 'right',
        text: ({ qtyDelta, unit }) =>
          `${qtyDelta > 0 ? '+' : '−'}${format.qty(Math.abs(qtyDelta), unit)}`,
        subtext: movement => t(`movements.types.${movement.type}`),
        tone: movement => (movement.qtyDelta > 0 ? 'good' : 'heading'),
      },
    ],
    [t, format]
  );

  const openProduct = useCallback(
    ({ productId, warehouseId }) => navigation.navigate('Product', { productId, warehouseId }),
    [navigation]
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
        onPressItem={openProduct}
        empty={empty}
      />
    </PageFrame>
  );
};
