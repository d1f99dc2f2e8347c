import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { contractRemaining, plannedSchedule, scheduleOn } from '../../../domain/contracts.js';
import { usePendingCommands } from '../../hooks/usePendingCommands.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useShop } from '../../hooks/useShop.js';
import { useToday } from '../../hooks/useToday.js';
import { PaymentForm } from '../../parts/payments/PaymentForm.js';
import { PaymentsInReview } from '../../parts/payments/PaymentsInReview.js';
import { ScheduleTable } from '../../parts/payments/ScheduleTable.js';
import { QueryView } from '../../parts/queries/QueryView.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { ContractGoods } from './ContractGoods.js';
import { ContractPayments } from './ContractPayments.js';
import { ContractSummary } from './ContractSummary.js';
import { contractIdOf } from './findContracts.js';
import { useContractWords } from './useContractWords.js';

/** Nothing is due on a cancelled contract, and what was paid went back, so its rows have no status. */
const shownSchedule = (contract, today) =>
  contract.cancelled
    ? plannedSchedule(contract)
    : scheduleOn(contract, today).filter(({ amount }) => amount > 0 || !contract.returned);

/** One contract with its schedule and payments. An open one is read from the phone's copy. */
export const ContractDetailPage = ({ navigation, route }) => {
  const { contractId } = route.params;
  const { t } = useTranslation('money');
  const words = useContractWords();
  const today = useToday();
  const copied = useShop(shop => shop.get('contract', contractId), [contractId]);
  const isUnsent = copied?.number === null;
  const query = useQuery(isUnsent ? null : `/contracts/${contractId}`);
  const hasUnsentWork = usePendingCommands().some(command => contractIdOf(command) === contractId);
  const [isPaying, setIsPaying] = useState(false);
  const contract = copied ?? query.data;
  const sale = useShop(
    shop => contract?.saleId && shop.get('sale', contract.saleId),
    [contract?.saleId]
  );
  const lines = (sale ?? query.data)?.lines;
  const title = contract && words.title(contract);

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  if (!contract) return <QueryView query={query} />;

  const stopPaying = () => setIsPaying(false);
  const footer = copied && contractRemaining(copied) > 0 && (
    <ActionButton icon="cash-plus" label={t('payment.accept')} onPress={() => setIsPaying(true)} />
  );

  return (
    <>
      <PageFrame scroll footer={footer}>
        {hasUnsentWork && (
          <NoticeBanner tone="accent" icon="clock-outline" text={t('contract.pending')} />
        )}
        <PaymentsInReview contractId={contractId} />
        <ContractSummary contract={contract} />
        <DetailSection title={t('contract.schedule')}>
          <ScheduleTable schedule={shownSchedule(contract, today)} />
        </DetailSection>
        <ContractPayments contractId={contractId} />
        {lines?.length > 0 && <ContractGoods lines={lines} saleId={contract.saleId} />}
        {!contract.saleId && <DetailLine label={t('debts:old.noSale')} note={query.data?.note} />}
      </PageFrame>
      {isPaying && (
        <FullSheet title={t('payment.accept')} onClose={stopPaying}>
          <PaymentForm kind="contract" refId={contractId} onDone={stopPaying} />
        </FullSheet>
      )}
    </>
  );
};
