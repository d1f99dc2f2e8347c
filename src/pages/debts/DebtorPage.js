import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { PaymentForm } from '../../parts/payments/PaymentForm.js';
import { QueryList } from '../../parts/queries/QueryList.js';
import { MissingRecord } from '../../parts/records/MissingRecord.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { DebtorCard } from './DebtorCard.js';
import { useCreditSales, useRepayments } from './useDebtHistory.js';

/** One customer's page of the debt book: what they took on credit, and what they paid back. */
export const DebtorPage = ({ navigation, route }) => {
  const { customerId } = route.params;
  const { t } = useTranslation('money');
  const customer = useShop(shop => shop.get('customer', customerId), [customerId]);
  const lists = { sales: useCreditSales(customerId), repayments: useRepayments(customerId) };
  const [shown, setShown] = useState('sales');
  const [isPaying, setIsPaying] = useState(false);

  if (!customer) return <MissingRecord />;

  const showRepayment = () => {
    setIsPaying(false);
    setShown('repayments');
  };

  const header = (
    <>
      <DebtorCard customer={customer} onDeleted={navigation.goBack} />
      <SegmentedToggle
        label={t('debts.history')}
        options={Object.keys(lists).map(value => ({ value, label: t(`debts.lists.${value}`) }))}
        value={shown}
        onChange={setShown}
      />
    </>
  );
  const footer = customer.creditBalance > 0 && (
    <ActionButton icon="cash-plus" label={t('debts.accept')} onPress={() => setIsPaying(true)} />
  );

  return (
    <>
      <PageFrame footer={footer}>
        <QueryList key={shown} {...lists[shown]} header={header} />
      </PageFrame>
      {isPaying && (
        <FullSheet title={t('debts.accept')} onClose={() => setIsPaying(false)}>
          <PaymentForm kind="debt" refId={customerId} onDone={showRepayment} />
        </FullSheet>
      )}
    </>
  );
};
