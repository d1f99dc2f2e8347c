import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { businessDay, shiftDay } from '../../../domain/businessDay.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { usePendingCommands } from '../../hooks/usePendingCommands.js';
import { useQuery } from '../../hooks/useQuery.js';
import { usePacedValue } from '../../hooks/usePacedValue.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SearchField } from '../../widgets/SearchField.js';
import { QueryList } from '../parts/QueryList.js';
import { useFormat } from '../parts/useFormat.js';
import { useToday } from '../parts/useToday.js';
import { HistoryFilters } from './HistoryFilters.js';
import { HistoryTotals } from './HistoryTotals.js';
import { matchesQuery, salesQuery, totalsWith } from './salesFilter.js';
import { useSaleColumns } from './useSaleColumns.js';

const SEARCH_INTERVAL_MS = 300;
const FIRST_RANGE_DAYS = 6;

/** Sales by day, newest first, under the totals of what is shown. */
export const SalesHistoryPage = ({ navigation }) => {
  const { t } = useTranslation('history');
  const format = useFormat();
  const columns = useSaleColumns();
  const today = useToday();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState({
    period: 'today',
    from: shiftDay(today, -FIRST_RANGE_DAYS),
    to: today,
    sellerId: null,
    customerId: null,
  });
  const searched = usePacedValue(text.trim(), SEARCH_INTERVAL_MS);
  const params = useMemo(() => salesQuery(filter, searched, today), [filter, searched, today]);
  const sales = usePagedQuery('/sales', params);
  const serverTotals = useQuery('/sales/totals', params).data;
  const commands = usePendingCommands('sale');

  const waiting = useMemo(() => {
    // The server may have a sale whose answer was lost.
    const listed = new Set(sales.items.map(sale => sale.id));
    return commands
      .map(command => ({ ...command.preview, pending: true }))
      .filter(sale => !listed.has(sale.id) && matchesQuery(sale, params))
      .reverse();
  }, [commands, sales.items, params]);
  const items = useMemo(() => [...waiting, ...sales.items], [waiting, sales.items]);
  const totals = totalsWith(serverTotals, waiting);
  const waitingNote = serverTotals
    ? t('totals.withPending', { sales: waiting.length })
    : t('totals.onlyPending');

  const dayOf = useCallback(
    ({ at }) => (businessDay(at) === today ? t('period.today') : format.date(at)),
    [today, t, format]
  );
  const open = useCallback(
    sale => navigation.navigate('SaleDetail', { saleId: sale.id, sale }),
    [navigation]
  );

  return (
    <PageFrame header={<SearchField label={t('search')} value={text} onChange={setText} />}>
      <QueryList
        query={sales}
        items={items}
        columns={columns}
        sectionOf={dayOf}
        onPressItem={open}
        header={
          <>
            <HistoryFilters filter={filter} isSearching={Boolean(searched)} onChange={setFilter} />
            {totals.count > 0 && (
              <HistoryTotals totals={totals} note={waiting.length > 0 ? waitingNote : null} />
            )}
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
