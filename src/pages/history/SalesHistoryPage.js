import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { businessDay, shiftDay } from '../../../domain/businessDay.js';
import { useHistory } from '../../hooks/useHistory.js';
import { usePacedText } from '../../hooks/usePacedText.js';
import { useToday } from '../../hooks/useToday.js';
import { QueryList } from '../../parts/queries/QueryList.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SearchField } from '../../widgets/SearchField.js';
import { HistoryFilters } from './HistoryFilters.js';
import { HistoryTotals } from './HistoryTotals.js';
import { salesQuery } from './salesFilter.js';
import { useSaleColumns } from './useSaleColumns.js';

const SEARCH_INTERVAL_MS = 300;
const FIRST_RANGE_DAYS = 6;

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
  const sales = useHistory('sale', salesQuery(filter, searched, today));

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
        columns={columns}
        sectionOf={dayOf}
        onPressItem={open}
        header={
          <>
            <HistoryFilters filter={filter} isSearching={Boolean(searched)} onChange={setFilter} />
            <HistoryTotals list={sales} isSearching={Boolean(searched)} />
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
