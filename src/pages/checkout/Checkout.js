import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { drawerChosen } from '../../reducers/drawers.js';
import { viewPayment } from '../../till/tillView.js';
import { ChoiceChip } from '../../widgets/ChoiceChips.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { KeyboardScanner } from '../sale/KeyboardScanner.js';
import { DrawerQuestion } from './DrawerQuestion.js';
import { PaymentSteps } from './PaymentSteps.js';
import { usePaymentScan } from './usePaymentScan.js';

/**
 * How the cart is paid, once this phone knows its drawers. `onComplete(till, restBy)` rejects with
 * a refusal, which is shown above the buttons.
 */
export const Checkout = ({ till, onComplete }) => {
  const { t } = useTranslation('sale');
  const dispatch = useDispatch();
  const takeScan = usePaymentScan();
  const [currenciesToAsk, setCurrenciesToAsk] = useState([]);
  const payment = viewPayment(till, till.context);
  const optional = Object.values(payment.drawers).filter(({ choices }) => choices.length > 1);
  const asked = optional.find(
    ({ drawer, currency }) => !drawer || currenciesToAsk.includes(currency)
  );

  if (asked) {
    const choose = id => {
      dispatch(drawerChosen(id));
      setCurrenciesToAsk(currenciesToAsk.filter(currency => currency !== asked.currency));
    };
    return (
      <PageFrame scroll>
        <KeyboardScanner onScan={takeScan} />
        <DrawerQuestion {...asked} onChoose={choose} />
      </PageFrame>
    );
  }

  return (
    <PaymentSteps till={till} payment={payment} onComplete={onComplete}>
      {optional.length > 0 && (
        <ChoiceChip
          icon="swap-horizontal"
          label={t('drawer.change')}
          onPress={() => setCurrenciesToAsk(optional.map(({ currency }) => currency))}
        />
      )}
    </PaymentSteps>
  );
};
