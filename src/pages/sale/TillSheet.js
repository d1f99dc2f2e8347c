import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { warehouseChosen } from '../../reducers/carts.js';
import { sellingWarehouses } from '../../till/tillView.js';
import { PickerSheet } from '../../widgets/fields/PickerSheet.js';
import { CartApprovalSheet } from './CartApproval.js';
import { CartCustomerSheet } from './CartCustomerSheet.js';
import { DiscountSheet } from './DiscountSheet.js';
import { ParkedSheet } from './ParkedSheet.js';
import { PriceSheet } from './PriceSheet.js';
import { TotalSheet } from './TotalSheet.js';
import { TillContext } from './useTill.js';

/** The sheet of this `name` over the till. The price sheet edits the line `lineId`. */
export const TillSheet = ({ name, lineId, onScan, onRemove, onAskOwner, onClose }) => {
  const { t } = useTranslation('common');
  const dispatch = useDispatch();
  const till = use(TillContext);
  const { cart, review, context } = till;
  const row = review.rows.find(({ line }) => line.id === lineId);
  // The line may go, or its product be archived, while its price is being edited.
  const isStale = name === 'price' && (row?.minimum ?? null) === null;
  useEffect(() => {
    if (isStale) onClose();
  }, [isStale, onClose]);
  if (isStale) return null;

  if (name === 'customer')
    return <CartCustomerSheet cart={cart} onScan={onScan} onClose={onClose} />;
  if (name === 'discount') return <DiscountSheet cart={cart} onScan={onScan} onClose={onClose} />;
  if (name === 'total')
    return <TotalSheet till={till} onScan={onScan} onAskOwner={onAskOwner} onClose={onClose} />;
  if (name === 'parked')
    return <ParkedSheet shop={context.shop} onScan={onScan} onClose={onClose} />;
  if (name === 'price')
    return (
      <PriceSheet
        row={row}
        onRemove={onRemove}
        till={till}
        onAskOwner={onAskOwner}
        onClose={onClose}
      />
    );
  if (name === 'approval')
    return <CartApprovalSheet till={till} onAllowed={onClose} onClose={onClose} />;

  return (
    <PickerSheet
      title={t('warehouse')}
      options={sellingWarehouses(context).map(({ id, name: label }) => ({ value: id, label }))}
      value={cart.warehouseId}
      onPick={({ value }) => {
        dispatch(warehouseChosen(value));
        onClose();
      }}
      onClose={onClose}
    />
  );
};
