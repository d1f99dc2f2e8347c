import { useTranslation } from 'react-i18next';

import { shareText } from '../../device/share.js';
import { useShop } from '../../hooks/useShop.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { useFormat } from '../wording/useFormat.js';
import { receiptText } from './receiptText.js';

/** A sale's receipt `text`, and `share`, which says so when it could only copy it. */
export const useReceipt = sale => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const toast = useToast();
  const shopName = useShop(shop => shop.company()?.name, []);
  const text = receiptText(sale, shopName, { t, format });

  const share = async () => {
    if ((await shareText(text)) === 'copied') toast(t('receipt.copied'));
  };

  return { text, share };
};
