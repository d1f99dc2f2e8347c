import { memo, useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { completeSale } from '../../actions/checkout.js';
import { selectIsCompleting } from '../../selectors/carts.js';
import { useTill } from '../sale/useTill.js';
import { Checkout } from './Checkout.js';
import { SaleReceipt } from './SaleReceipt.js';

const SteadyCheckout = memo(Checkout);

const Payment = ({ navigation, onSold }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const liveTill = useTill();
  // Held still from the tap on, or the page would show the emptied cart before the receipt.
  const [sentTill, setSentTill] = useState(null);

  // The answer, a receipt or a refusal, must have this page to come back to.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (selectIsCompleting(store.getState())) event.preventDefault();
      }),
    [navigation, store]
  );

  const complete = useCallback(
    async (shownTill, restBy) => {
      if (Keyboard.isVisible()) Keyboard.dismiss();
      setSentTill(shownTill);
      try {
        const sale = await dispatch(completeSale(restBy));
        if (sale) onSold(sale);
      } catch (error) {
        setSentTill(null);
        throw error;
      }
    },
    [dispatch, onSold]
  );

  const till = sentTill ?? liveTill;
  return till && <SteadyCheckout till={till} onComplete={complete} />;
};

/** Takes payment for the cart in hand. Its receipt follows in the same page, with no slide to wait for. */
export const CheckoutPage = ({ navigation }) => {
  const [sale, setSale] = useState(null);
  return sale ? <SaleReceipt sale={sale} /> : <Payment navigation={navigation} onSold={setSale} />;
};
