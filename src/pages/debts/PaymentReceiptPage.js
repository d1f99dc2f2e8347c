import { useShop } from '../../hooks/useShop.js';
import { paymentReceipt } from '../../parts/receipts/paymentReceipt.js';
import { ReceiptPaper } from '../../parts/receipts/ReceiptPaper.js';
import { ShareReceiptButton } from '../../parts/receipts/ShareReceiptButton.js';
import { useReceiptWords } from '../../parts/receipts/useReceiptWords.js';
import { MissingRecord } from '../../parts/records/MissingRecord.js';
import { PageFrame } from '../../widgets/PageFrame.js';

/** The receipt of a payment that this phone has just taken, sent or not. */
export const PaymentReceiptPage = ({ route }) => {
  const { paymentId } = route.params;
  const words = useReceiptWords();
  const payment = useShop(shop => shop.get('payment', paymentId), [paymentId]);
  if (!payment) return <MissingRecord />;
  const receipt = paymentReceipt(payment, words);

  return (
    <PageFrame scroll footer={<ShareReceiptButton receipt={receipt} />}>
      <ReceiptPaper receipt={receipt} />
    </PageFrame>
  );
};
