import { useTranslation } from 'react-i18next';

import { useShop } from '../../hooks/useShop.js';
import { printedReceipt } from './receiptText.js';

/** A receipt with this shop's name, header and footer. */
export const usePrintedReceipt = receipt => {
  const { t } = useTranslation('sale');
  const company = useShop(shop => shop.company(), []);
  return printedReceipt(receipt, company, t);
};
