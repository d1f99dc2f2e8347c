import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { movementRows, takingRows } from './summaryRows.js';
import { useCashSummary } from './useCashSummary.js';

const PERIODS = ['sinceCount', 'today'];

const Lines = ({ rows }) =>
  rows.map(({ label, value, notes }) => (
    <DetailLine key={label} label={label} value={value} note={notes?.join('\n')} />
  ));

/** How an account came to its balance: today, or since it was last counted. */
export const AccountSummary = ({ account }) => {
  const { t } = useTranslation('drawer');
  const format = useFormat();
  const [period, setPeriod] = useState('sinceCount');
  const { id, balance, currency, countedAt } = account;
  const previousAt = period === 'sinceCount' ? countedAt : null;
  const summary = useCashSummary({ accountId: id, expected: balance, previousAt });

  return (
    <>
      {countedAt ? (
        <SegmentedToggle
          label={t('period')}
          options={PERIODS.map(value => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      ) : null}
      <DetailSection>
        {summary.isReady && <Lines rows={movementRows(summary, currency, { t, format })} />}
        <DetailLine
          strong
          label={t('expected')}
          value={format.money(balance, currency)}
          tone={balance < 0 ? 'bad' : undefined}
        />
        {summary.isReady && <Lines rows={takingRows(summary, { t, format })} />}
      </DetailSection>
    </>
  );
};
