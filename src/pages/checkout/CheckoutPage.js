import { memo, useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { completeSale } from '../../actions/checkout.js';
import { selectIsCompleting } from '../../selectors/carts.js';
import { useTill } from '../sale/useTill.js';
import { Checkout } from './Checkout.js';

const SteadyCheckout = memo(Checkout);

/** Takes payment for the cart in hand, and leads to its receipt. */
export const CheckoutPage = ({ navigation }) => {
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
    async shownTill => {
      Keyboard.dismiss();
      setSentTill(shownTill);
      try {
        const sale = await dispatch(completeSale());
        if (!sale) return;
        if (navigation.isFocused()) navigation.replace('SaleReceipt', { sale });
        else navigation.navigate('SaleReceipt', { sale });
      } catch (error) {
        setSentTill(null);
        throw error;
      }
    },
    [dispatch, navigation]
  );

  const till = sentTill ?? liveTill;
  return till && <SteadyCheckout till={till} onComplete={complete} />;
};
