import { useTranslation } from 'react-i18next';

import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { useFormat } from '../parts/useFormat.js';

/** What was sold under the filter, apart from what each account took for it. */
export const HistoryTotals = ({ totals: { count, sold, credit, financed, accounts }, note }) => {
  const { t } = useTranslation('history');
  const format = useFormat();

  return (
    <DetailSection>
      <DetailLine
        label={t('totals.sold', { sales: count })}
        value={format.money(sold)}
        note={note}
        strong
      />
      {accounts.map(({ accountId, accountName, amount, currency }) => (
        <DetailLine key={accountId} label={accountName} value={format.money(amount, currency)} />
      ))}
      {credit > 0 && (
        <DetailLine label={t('sale:pay.onCredit')} value={format.money(credit)} tone="accent" />
      )}
      {financed > 0 && (
        <DetailLine label={t('totals.financed')} value={format.money(financed)} tone="accent" />
      )}
    </DetailSection>
  );
};
