import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { businessDay, shiftDay } from '../../../domain/businessDay.js';
import { isReturn } from '../../../domain/returns.js';
import { usePacedText } from '../../hooks/usePacedText.js';
import { usePagedQuery, useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { QueryList } from '../../parts/queries/QueryList.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { HistoryFilters } from './HistoryFilters.js';
import { HistorySearch } from './HistorySearch.js';
import { HistoryTotals } from './HistoryTotals.js';
import { SalesChart } from './SalesChart.js';
import { chartStepOf, salesQuery } from './salesFilter.js';
import { useReportColumns } from './useReportColumns.js';
import { useSaleColumns } from './useSaleColumns.js';
import { useSalesAndReturns } from './useSalesAndReturns.js';

const SEARCH_INTERVAL_MS = 300;
const FIRST_RANGE_DAYS = 6;
const VIEWS = ['sale', 'seller', 'product'];

/** Sales by day, newest first, under their totals; or their sums by seller or product. */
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
    warehouseId: null,
    sellerId: null,
    customerId: null,
  });
  const [view, setView] = useState('sale');
  const query = salesQuery(filter, searched, today);
  const sales = useSalesAndReturns(query);
  const step = chartStepOf(query);
  const trend = useQuery(searched ? null : '/sales/report', { ...query, by: step });
  // An old copy would not match the totals beside it, which count this phone's latest sales.
  const periods = (!trend.cachedAt && trend.data?.items) || [];
  const isSummed = view !== 'sale' && !searched;
  const sums = usePagedQuery(isSummed ? '/sales/report' : null, { ...query, by: view });
  const sumColumns = useReportColumns();

  const dayOf = useCallback(
    ({ at }) => (businessDay(at) === today ? t('period.today') : format.date(at)),
    [today, t, format]
  );
  const open = useCallback(
    record =>
      isReturn(record)
        ? navigation.navigate('ReturnDetail', { returnId: record.id, record })
        : navigation.navigate('SaleDetail', { saleId: record.id, sale: record }),
    [navigation]
  );

  return (
    <PageFrame header={<HistorySearch text={text} searched={searched} onType={type} />}>
      <QueryList
        {...(isSummed
          ? { query: sums, columns: sumColumns }
          : { query: sales, columns, sectionOf: dayOf, onPressItem: open })}
        header={
          <>
            <HistoryFilters filter={filter} isSearching={Boolean(searched)} onChange={setFilter} />
            {!searched && (
              <SegmentedToggle
                label={t('view.title')}
                options={VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
                value={view}
                onChange={setView}
              />
            )}
            {!isSummed && (
              <>
                <HistoryTotals list={sales} periods={periods} isSearching={Boolean(searched)} />
                <SalesChart by={step} items={periods} from={query.from} to={query.to ?? today} />
              </>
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
