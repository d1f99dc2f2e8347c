import { useTranslation } from 'react-i18next';

import { FullSheet } from '../../widgets/FullSheet.js';
import { ReceiptPaper } from './ReceiptPaper.js';
import { ShareReceiptButton } from './ShareReceiptButton.js';

/** A receipt to read and share, over the page. */
export const ReceiptSheet = ({ receipt, title, onClose }) => {
  const { t } = useTranslation('sale');

  return (
    <FullSheet
      scroll
      title={title ?? t('receipt.title')}
      footer={<ShareReceiptButton receipt={receipt} />}
      onClose={onClose}
    >
      <ReceiptPaper receipt={receipt} />
    </FullSheet>
  );
};
