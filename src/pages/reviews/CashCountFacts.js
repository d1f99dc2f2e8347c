import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery.js';
import { useScreens } from '../../hooks/useScreens.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { FactLines } from './KindFacts.js';

/** A count of money as it stands now, and the way to its summary. A held one has only its request. */
export const CashCountFacts = ({ review }) => {
  const { t } = useTranslation('drawer');
  const format = useFormat();
  const { openScreen } = useScreens();
  const { refId: id, state, body } = review;
  const currency = useAccounts().currencyOf(body.accountId);
  const { data: count } = useQuery(state === 'held' ? null : `/cash-counts/${id}`);
  const { expected, counted, firstDifference, difference, handOver } = count ?? body;
  const money = amount => amount !== undefined && format.money(amount, currency);
  const signed = amount => amount !== undefined && format.signedMoney(amount, currency);

  return (
    <>
      <FactLines
        facts={[
          [t('expected'), money(expected)],
          [t('counted'), money(counted)],
          [
            t('reviews:count.firstDifference'),
            firstDifference !== difference && signed(firstDifference),
          ],
          [t('difference'), signed(difference)],
          [t('handOver'), state === 'held' && money(handOver?.amount)],
        ]}
      />
      {count && (
        <DetailLine label={t('openSummary')} onPress={() => openScreen('CashCount', { id })} />
      )}
    </>
  );
};
