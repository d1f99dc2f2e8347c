import { useTranslation } from 'react-i18next';

import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { paymentReceipt } from '../receipts/paymentReceipt.js';
import { ReceiptPaper } from '../receipts/ReceiptPaper.js';
import { ShareReceiptButton } from '../receipts/ShareReceiptButton.js';
import { useReceiptWords } from '../receipts/useReceiptWords.js';
import { ReversalActions } from '../reversals/ReversalActions.js';
import { PaymentForm } from './PaymentForm.js';
import { usePaymentColumns } from './usePaymentColumns.js';

/** A payment that was made, with its receipt if a customer made it. The owner can reverse it. */
export const PaymentSheet = ({ payment, onClose }) => {
  const { t } = useTranslation('money');
  const [when, amount] = usePaymentColumns();
  const { kind, refId } = payment;
  const words = useReceiptWords();
  const receipt = kind !== 'supplier' && paymentReceipt(payment, words);

  return (
    <FullSheet
      scroll
      title={t(`cash.categories.${kind}`)}
      footer={receipt && <ShareReceiptButton receipt={receipt} />}
      onClose={onClose}
    >
      {receipt && <ReceiptPaper receipt={receipt} />}
      <DetailSection>
        <DetailLine
          strong
          label={when.text(payment)}
          value={amount.text(payment)}
          note={[amount.subtext(payment), when.subtext(payment)].filter(Boolean).join(' · ')}
        />
      </DetailSection>
      <ReversalActions
        type="payment"
        record={payment}
        renderReplacement={onSaved => (
          <PaymentForm kind={kind} refId={refId} replaced={payment} onDone={onSaved} />
        )}
        onReplaced={onClose}
      />
    </FullSheet>
  );
};
