import { useTranslation } from 'react-i18next';

import { AppText } from '../../widgets/AppText.js';
import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PendingTag } from '../../widgets/PendingTag.js';
import { StatusTag } from '../../widgets/StatusTag.js';
import { usePaymentColumns } from '../parts/usePaymentColumns.js';
import { usePayments } from '../parts/usePayments.js';
import { useQueryWords } from '../parts/useQueryWords.js';

/** A contract's payments: those of the server's `query`, and this phone's that it lacks. */
export const ContractPayments = ({ contractId, query }) => {
  const { t } = useTranslation('money');
  const payments = usePayments('contract', contractId, query, query.data?.payments);
  const [when, amount] = usePaymentColumns();
  const { errorText, staleText } = useQueryWords(query);
  const isLoading = query.loading && !query.data;

  return (
    <DetailSection title={t('contract.payments')}>
      {payments.map(payment => {
        const tag = amount.tag(payment);
        return (
          <DetailLine
            key={payment.id}
            label={when.text(payment)}
            value={amount.text(payment)}
            note={[amount.subtext(payment), when.subtext(payment)].filter(Boolean).join(' · ')}
          >
            {payment.pending ? <PendingTag /> : tag && <StatusTag {...tag} />}
          </DetailLine>
        );
      })}
      {isLoading && <BusyIndicator />}
      {payments.length === 0 && !isLoading && !errorText && (
        <AppText tone="secondary">{t('payment.none')}</AppText>
      )}
      {staleText ? <NoticeBanner icon="history" text={staleText} /> : null}
      {errorText ? (
        <NoticeBanner
          icon="cloud-alert-outline"
          text={query.error.code === 'offline' ? t('payment.historyOffline') : errorText}
        />
      ) : null}
    </DetailSection>
  );
};
