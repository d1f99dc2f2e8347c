import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { businessDay, shiftDay } from '../../../domain/businessDay.js';
import { usePacedText } from '../../hooks/usePacedText.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useUnlistedCommands } from '../../hooks/useUnlistedCommands.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SearchField } from '../../widgets/SearchField.js';
import { ownSales } from '../parts/ownSales.js';
import { QueryList } from '../parts/QueryList.js';
import { useFormat } from '../parts/useFormat.js';
import { useToday } from '../parts/useToday.js';
import { HistoryFilters } from './HistoryFilters.js';
import { HistoryTotals } from './HistoryTotals.js';
import { matchesQuery, salesQuery, totalsWith } from './salesFilter.js';
import { useSaleColumns } from './useSaleColumns.js';

const SEARCH_INTERVAL_MS = 300;
const FIRST_RANGE_DAYS = 6;

const useOwnSales = (query, params) => {
  const commands = useUnlistedCommands(query, 'sale');
  const listed = query.items;
  return useMemo(
    () => ownSales(commands, listed).filter(sale => matchesQuery(sale, params)),
    [commands, listed, params]
  );
};

/** Sales by day, newest first, under the totals of what is shown. */
export const SalesHistoryPage = ({ navigation }) => {
  const { t } = useTranslation('history');
  const format = useFormat();
  const columns = useSaleColumns();
  const today = useToday();
  const { text, query: searched, type } = usePacedText(SEARCH_INTERVAL_MS);
  const [filter, setFilter] = useState({
    period: 'today',
    from: shiftDay(today, -FIRST_RANGE_DAYS),
    to: today,
    sellerId: null,
    customerId: null,
  });
  const params = useMemo(() => salesQuery(filter, searched, today), [filter, searched, today]);
  const sales = usePagedQuery('/sales', params, { adds: 'rows' });
  const sums = useQuery('/sales/totals', params, { adds: 'sums' });
  // The list and its totals are read at different moments, so each may lack other sales.
  const unlisted = useOwnSales(sales, params);
  const uncounted = useOwnSales(sums, params);

  const items = useMemo(() => [...unlisted, ...sales.items], [unlisted, sales.items]);
  const totals = totalsWith(sums.data, uncounted);
  const pendingCount = uncounted.filter(sale => sale.pending).length;
  const pendingNote = pendingCount > 0 ? t('totals.withPending', { sales: pendingCount }) : null;
  const note = sums.data ? pendingNote : t('totals.onlyOwn');

  const dayOf = useCallback(
    ({ at }) => (businessDay(at) === today ? t('period.today') : format.date(at)),
    [today, t, format]
  );
  const open = useCallback(
    sale => navigation.navigate('SaleDetail', { saleId: sale.id, sale }),
    [navigation]
  );

  return (
    <PageFrame header={<SearchField label={t('search')} value={text} onChange={type} />}>
      <QueryList
        query={sales}
        items={items}
        columns={columns}
        sectionOf={dayOf}
        onPressItem={open}
        header={
          <>
            <HistoryFilters filter={filter} isSearching={Boolean(searched)} onChange={setFilter} />
            {totals.count > 0 && <HistoryTotals totals={totals} note={note} />}
          </>
        }
        empty={
          searched
            ? { icon: 'magnify', hint: t('searchHint') }
            : { icon: 'receipt-text-outline', text: t('none'), hint: t('noneHint') }
        }
      />
    </PageFrame>
  );
};
