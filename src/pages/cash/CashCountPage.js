import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { QueryView } from '../../parts/queries/QueryView.js';
import { ReceiptPaper } from '../../parts/receipts/ReceiptPaper.js';
import { ShareReceiptButton } from '../../parts/receipts/ShareReceiptButton.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { differenceText, movementRows, takingRows } from './summaryRows.js';
import { useCashSummary } from './useCashSummary.js';

const CountSlip = ({ count }) => {
  const { t } = useTranslation('drawer');
  const format = useFormat();
  const { accountOf } = useAccounts();
  const summary = useCashSummary(count);
  const words = { t, format };
  const { currency, counted, difference, firstDifference, handOver, note } = count;
  const row = (label, amount) => ({ label, value: format.money(amount, currency) });
  const signedRow = (label, amount) => ({ label, value: format.signedMoney(amount, currency) });

  const receipt = {
    title: t('sync:command.cashCount', { name: count.accountName }),
    sections: [
      [{ label: format.dateTime(count.at), value: count.byName, notes: [note] }],
      summary.isReady ? movementRows(summary, currency, words) : [],
      [
        row(t('expected'), count.expected),
        { ...row(t('counted'), counted), isTotal: true },
        signedRow(t('difference'), difference),
        firstDifference !== difference &&
          signedRow(t('reviews:count.firstDifference'), firstDifference),
      ],
      handOver
        ? [
            row(t('handedTo', { name: accountOf(handOver.toAccountId)?.name }), handOver.amount),
            row(t('left'), counted - handOver.amount),
          ]
        : [],
      summary.isReady ? takingRows(summary, words) : [],
      [count.pending && { label: t('unsent') }],
    ],
  };

  return (
    <PageFrame scroll footer={<ShareReceiptButton receipt={receipt} />}>
      <NoticeBanner tone={difference === 0 ? 'good' : 'bad'} text={differenceText(count, words)} />
      <ReceiptPaper receipt={receipt} />
    </PageFrame>
  );
};

/** One count, with all that led up to it, to share. One that was just `made` is shown at once. */
export const CashCountPage = ({ route }) => {
  const { id, made } = route.params;
  const waiting = useShop(shop => shop.get('cashCount', id), [id]);
  const query = useQuery(waiting ? null : `/cash-counts/${id}`);
  const data = query.data ?? made ?? waiting;
  return <QueryView query={{ ...query, data }}>{count => <CountSlip count={count} />}</QueryView>;
};
