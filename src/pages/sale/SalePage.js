import { useTranslation } from 'react-i18next';

import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { Till } from './Till.js';
import { useTill } from './useTill.js';

/** The till, once there is a cart and a warehouse to sell from. */
export const SalePage = ({ route }) => {
  const { t } = useTranslation('common');
  const till = useTill();
  if (!till) return <BusyIndicator fill />;
  if (!till.cart.warehouseId) return <StateMessage icon="warehouse" text={t('noWarehouses')} />;
  return <Till till={till} request={route.params} />;
};
