import { useTranslation } from 'react-i18next';

import { CustomerSheet } from '../../parts/customers/CustomerSheet.js';
import { customerSet } from '../../reducers/cart.js';
import { KeyboardScanner } from './KeyboardScanner.js';
import { useCartActions } from './useCartActions.js';

/** Picks or makes the cart's customer. */
export const CartCustomerSheet = ({ cart, onScan, onClose }) => {
  const { t } = useTranslation('sale');
  const { edit } = useCartActions();

  const pick = customer => {
    edit(customerSet(customer?.id ?? null));
    onClose();
  };

  return (
    <CustomerSheet
      canCreate
      needsContacts={cart.payType === 'installment'}
      clearLabel={cart.customerId && t('customer.clear')}
      onPick={pick}
      onClose={onClose}
    >
      <KeyboardScanner onScan={onScan} />
    </CustomerSheet>
  );
};
