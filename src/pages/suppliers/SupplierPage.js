import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useShop } from '../../hooks/useShop.js';
import { PaymentForm } from '../../parts/payments/PaymentForm.js';
import { DeleteButton } from '../../parts/records/DeleteButton.js';
import { MissingRecord } from '../../parts/records/MissingRecord.js';
import { RestoreButton } from '../../parts/records/RestoreButton.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectIsOwner } from '../../selectors/session.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { ButtonRow } from '../../widgets/ButtonRow.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { StatusTag } from '../../widgets/StatusTag.js';
import { SupplierPayments } from './SupplierPayments.js';
import { SupplierReceipts } from './SupplierReceipts.js';
import { SupplierSheet } from './SupplierSheet.js';

const HISTORIES = { receipts: SupplierReceipts, payments: SupplierPayments };

/** One supplier: what is owed, the receipts and payments behind it, and the owner's "Pay supplier". */
export const SupplierPage = ({ navigation, route }) => {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { supplierId } = route.params;
  const isOwner = useSelector(selectIsOwner);
  const supplier = useShop(shop => shop.get('supplier', supplierId), [supplierId]);
  const [history, setHistory] = useState('receipts');
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const showPayment = () => {
    close();
    setHistory('payments');
  };

  if (!supplier) return <MissingRecord />;
  const History = HISTORIES[history];
  const path = `/suppliers/${supplierId}`;

  const summary = (
    <>
      <DetailSection>
        <AppText role="heading" size="heading" tone="heading" bold>
          {supplier.name}
        </AppText>
        {!supplier.active && <StatusTag label={t('common:archived')} icon="archive-outline" />}
        {supplier.phone ? (
          <DetailLine label={t('common:phone')} value={format.phone(supplier.phone)} />
        ) : null}
        <DetailLine strong label={t('suppliers.owed')} value={format.money(supplier.balance)} />
      </DetailSection>
      <SegmentedToggle
        label={t('suppliers.history')}
        options={Object.keys(HISTORIES).map(value => ({
          value,
          label: t(`suppliers.histories.${value}`),
        }))}
        value={history}
        onChange={setHistory}
      />
    </>
  );

  const actions = (
    <ButtonRow>
      <ActionButton variant="outlined" label={t('edit')} onPress={() => setSheet('edit')} />
      {isOwner && supplier.balance > 0 && (
        <ActionButton label={t('suppliers.pay')} onPress={() => setSheet('pay')} />
      )}
    </ButtonRow>
  );

  const deleteButton = isOwner && (
    <DeleteButton path={path} name={supplier.name} onDeleted={navigation.goBack} />
  );

  const restoreButton = isOwner && <RestoreButton path={path} record={supplier} />;

  return (
    <PageFrame footer={supplier.active ? actions : restoreButton}>
      <History supplierId={supplierId} header={summary} />
      {sheet === 'edit' && (
        <SupplierSheet supplier={supplier} below={deleteButton} onClose={close} />
      )}
      {sheet === 'pay' && (
        <FullSheet title={t('suppliers.pay')} onClose={close}>
          <PaymentForm kind="supplier" refId={supplierId} onDone={showPayment} />
        </FullSheet>
      )}
    </PageFrame>
  );
};
