import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreens } from '../../hooks/useScreens.js';
import { sellingWarehouses } from '../../till/tillView.js';
import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { Till } from './Till.js';
import { TillContext, useTill } from './useTill.js';

const SteadyTill = memo(Till);

const NoWarehouse = () => {
  const { t } = useTranslation('common');
  const { canOpen, openScreen } = useScreens();
  const action = canOpen('Setup')
    ? { label: t('openSetup'), onPress: () => openScreen('Setup') }
    : undefined;
  return <StateMessage icon="warehouse" text={t('noWarehouses')} action={action} />;
};

/** The till, once there is a cart and a warehouse to sell from. */
export const SalePage = ({ route }) => {
  const till = useTill();
  if (!till) return <BusyIndicator fill />;
  const { cart, context } = till;
  const { shop } = context;
  if (!cart.warehouseId) return <NoWarehouse />;
  const hasOtherWarehouse = sellingWarehouses(context).length > 1;

  return (
    <TillContext value={till}>
      <SteadyTill
        hasLines={cart.lines.length > 0}
        isInstallment={cart.payType === 'installment'}
        discountPct={cart.discountPct}
        misses={cart.misses}
        customerName={shop.get('customer', cart.customerId)?.name}
        warehouseName={hasOtherWarehouse ? shop.get('warehouse', cart.warehouseId).name : null}
        request={route.params}
      />
    </TillContext>
  );
};
