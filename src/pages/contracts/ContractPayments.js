import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistory } from '../../hooks/useHistory.js';
import { PaymentSheet } from '../../parts/payments/PaymentSheet.js';
import { usePaymentColumns } from '../../parts/payments/usePaymentColumns.js';
import { useQueryWords } from '../../parts/queries/useQueryWords.js';
import { AppText } from '../../widgets/AppText.js';
import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PendingTag } from '../../widgets/PendingTag.js';
import { StatusTag } from '../../widgets/StatusTag.js';

const ALL_IN_ONE_PAGE = 1000;

/** A contract's payments, newest first. */
export const ContractPayments = ({ contractId }) => {
  const { t } = useTranslation('money');
  const query = useHistory('payment', {
    kind: 'contract',
    refId: contractId,
    limit: ALL_IN_ONE_PAGE,
  });
  const { items: payments, loading: isLoading } = query;
  const [opened, setOpened] = useState(null);
  const [when, amount] = usePaymentColumns();
  const { errorText, staleText } = useQueryWords(query);

  return (
    <DetailSection title={t('contract.payments')}>
      {payments.map(payment => {
        const tag = amount.tag(payment);
        return (
          <DetailLine
            key={payment.id}
            onPress={() => setOpened(payment)}
            label={when.text(payment)}
            value={amount.text(payment)}
            note={[amount.subtext(payment), when.subtext(payment)].filter(Boolean).join(' · ')}
          >
            {payment.pending ? <PendingTag /> : tag && <StatusTag {...tag} />}
          </DetailLine>
        );
      })}
      {isLoading && <BusyIndicator />}
      {payments.length === 0 && !isLoading && !errorText && !query.onlySince && (
        <AppText tone="secondary">{t('payment.none')}</AppText>
      )}
      {staleText ? <NoticeBanner icon="history" text={staleText} /> : null}
      {errorText ? (
        <NoticeBanner
          icon="cloud-alert-outline"
          text={query.error.code === 'offline' ? t('payment.historyOffline') : errorText}
        />
      ) : null}
      {opened && <PaymentSheet payment={opened} onClose={() => setOpened(null)} />}
    </DetailSection>
  );
};
