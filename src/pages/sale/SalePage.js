import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/useScreens.js';
import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { Till } from './Till.js';
import { useTill } from './useTill.js';

const SteadyTill = memo(Till);

/** The till, once there is a cart and a warehouse to sell from. */
export const SalePage = ({ route }) => {
  const { t } = useTranslation('common');
  const { canOpen, openScreen } = useScreens();
  const liveTill = useTill();
  const isInView = useIsFocused();
  // Under payment or a receipt, the till catches up after the page on top has drawn.
  const laggingTill = useDeferredValue(liveTill);
  const till = isInView ? liveTill : laggingTill;
  if (!till) return <BusyIndicator fill />;
  if (!till.cart.warehouseId) {
    const action = canOpen('Setup')
      ? { label: t('openSetup'), onPress: () => openScreen('Setup') }
      : undefined;
    return <StateMessage icon="warehouse" text={t('noWarehouses')} action={action} />;
  }
  return <SteadyTill till={till} request={route.params} />;
};
