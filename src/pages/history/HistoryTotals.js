import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { totalOfSales } from '../../../domain/salesTotals.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { useAllRecords } from '../../parts/records/useRecords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { hasProfit } from './useReportColumns.js';

/** What the totals of a `useHistory` list add up: the phone's sales and the server's sums for the rest. */
const useTotals = (list, isSearching) => {
  const { mayUse } = useAccounts();
  const accounts = useAllRecords('account');
  // What a search finds on the two sides overlaps, so its rows are added up instead.
  const path = list.olderFilter && !isSearching ? '/sales/totals' : null;
  const older = useQuery(path, list.olderFilter ?? {});
  const sales = path ? list.recent : list.items;
  const totals = useMemo(
    () => totalOfSales(sales, accounts.filter(mayUse), older.data),
    [sales, accounts, mayUse, older.data]
  );
  return {
    ...totals,
    isReady: list.hasRead && !(path ? older : list).loading,
    isPartial: path ? !older.data : Boolean(list.hasMore || list.error || list.onlySince),
    pendingCount: sales.filter(({ pending, number }) => pending && !number).length,
  };
};

/** The owner's profit over a report's `periods`, and how much of the sales it leaves out. */
const ProfitLine = ({ periods }) => {
  const { t } = useTranslation('history');
  const format = useFormat();
  const sumOf = name => periods.reduce((sum, period) => sum + period[name], 0);
  if (periods[0]?.profit === undefined) return null;
  const [profit, uncosted] = ['profit', 'uncosted'].map(sumOf);

  return (
    <DetailLine
      strong
      label={t('totals.profit')}
      value={periods.some(hasProfit) ? format.money(profit) : '—'}
      tone={profit < 0 ? 'bad' : 'good'}
      note={uncosted > 0 && t('totals.uncosted', { amount: format.money(uncosted) })}
    />
  );
};

/** What was sold under a list's filter, apart from what each account took for it. */
export const HistoryTotals = ({ list, periods, isSearching }) => {
  const { t } = useTranslation('history');
  const format = useFormat();
  const totals = useTotals(list, isSearching);
  const { count, sold, returned, discount, credit, financed, accounts, pendingCount } = totals;
  if (!totals.isReady || count + returned === 0) return null;

  const partialNote = () => {
    if (isSearching) return t('totals.onlyListed');
    if (list.since === null) return t('totals.onlyPending');
    return t('totals.onlySince', { time: format.dateTime(list.since) });
  };
  const notes = [
    totals.isPartial && partialNote(),
    pendingCount > 0 && t('totals.withPending', { sales: pendingCount }),
  ];

  return (
    <DetailSection>
      <DetailLine
        label={t('totals.sold', { sales: count })}
        value={format.money(sold)}
        note={notes.filter(Boolean).join(' · ')}
        strong
      />
      {returned > 0 && (
        <DetailLine label={t('totals.returned')} value={format.money(-returned)} tone="bad" />
      )}
      {accounts.map(({ accountId, accountName, amount, currency }) => (
        <DetailLine key={accountId} label={accountName} value={format.money(amount, currency)} />
      ))}
      {credit !== 0 && (
        <DetailLine label={t('sale:pay.onCredit')} value={format.money(credit)} tone="accent" />
      )}
      {financed !== 0 && (
        <DetailLine label={t('totals.financed')} value={format.money(financed)} tone="accent" />
      )}
      {discount > 0 && <DetailLine label={t('totals.discount')} value={format.money(discount)} />}
      <ProfitLine periods={periods} />
    </DetailSection>
  );
};
