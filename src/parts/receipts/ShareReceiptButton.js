import { useTranslation } from 'react-i18next';

import { shareText } from '../../device/share.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { receiptText } from './receiptText.js';
import { usePrintedReceipt } from './usePrintedReceipt.js';

/** Shares a receipt as text, and says so when it could only copy it. */
export const ShareReceiptButton = ({ receipt, variant }) => {
  const { t } = useTranslation('sale');
  const toast = useToast();
  const printed = usePrintedReceipt(receipt);

  const share = async () => {
    if ((await shareText(receiptText(printed))) === 'copied') toast(t('receipt.copied'));
  };

  return (
    <ActionButton
      variant={variant}
      icon="share-variant-outline"
      label={t('receipt.share')}
      onPress={share}
    />
  );
};
