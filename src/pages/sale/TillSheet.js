import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { warehouseChosen } from '../../reducers/carts.js';
import { sellingWarehouses } from '../../till/tillView.js';
import { PickerSheet } from '../../widgets/fields/PickerSheet.js';
import { CartCustomerSheet } from './CartCustomerSheet.js';
import { DiscountSheet } from './DiscountSheet.js';
import { ParkedSheet } from './ParkedSheet.js';
import { PriceSheet } from './PriceSheet.js';

const LONGEST_PLAIN_PRICE = 7;

/** The sheet that is open over the till: `{ name }`, with `lineId` for a price. */
export const TillSheet = ({ sheet: { name, lineId }, till, lookUp, onClose }) => {
  const { t } = useTranslation('common');
  const dispatch = useDispatch();
  const { cart, review, context } = till;

  if (name === 'customer') return <CartCustomerSheet cart={cart} onClose={onClose} />;
  if (name === 'discount') return <DiscountSheet cart={cart} onClose={onClose} />;
  if (name === 'parked') return <ParkedSheet shop={context.shop} onClose={onClose} />;
  if (name === 'price') {
    const row = review.rows.find(each => each.line.id === lineId);
    const isCode = text => text.length > LONGEST_PLAIN_PRICE && Boolean(lookUp(text).found);
    return <PriceSheet row={row} till={till} isCode={isCode} onClose={onClose} />;
  }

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
