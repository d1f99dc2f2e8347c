import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { haptics } from '../../device/haptics.js';
import { useScreens } from '../../hooks/useScreens.js';
import { selectIsCompleting } from '../../selectors/carts.js';
import { useToast } from '../../widgets/overlay/useToast.js';

/** `takeScan(text)` goes back to the cart, which adds the item and shows the new total. */
export const usePaymentScan = () => {
  const { t } = useTranslation('sale');
  const store = useStore();
  const toast = useToast();
  const { openScreen } = useScreens();

  return scanned => {
    if (!scanned.trim()) return;
    if (selectIsCompleting(store.getState())) {
      haptics.miss();
      toast(t('refusal.completing'), { tone: 'bad' });
    } else {
      openScreen('Sale', { scanned });
    }
  };
};
