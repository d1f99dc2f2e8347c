import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/useScreens.js';
import { useShop } from '../../hooks/useShop.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';

/** Leads a shop that has no products yet, to its first goods receipt. */
export const FirstGoodsNotice = () => {
  const { t } = useTranslation('setup');
  const { openScreen } = useScreens();
  const hasProducts = useShop(shop => shop.some('product', 1).length > 0, []);
  if (hasProducts) return null;

  return (
    <NoticeBanner
      tone="accent"
      icon="package-variant"
      text={t('firstGoods')}
      onPress={() => openScreen('GoodsReceipt')}
    />
  );
};
