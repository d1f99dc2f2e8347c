import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { parkCart, resumeCart } from '../../actions/cart.js';
import { ApprovalBanner } from '../../parts/approvals/ApprovalBanner.js';
import { ApprovalSheet } from '../../parts/approvals/ApprovalSheet.js';
import { useOwnApproval } from '../../parts/approvals/useApprovals.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { selectParkedCarts } from '../../selectors/carts.js';
import { priceCart } from '../../till/cartPricing.js';
import { saleGoodsOf } from '../../till/saleGoods.js';
import { useCartActions } from './useCartActions.js';

/** Asks the owner about the cart in hand. Parking it meanwhile also calls `onClose`. */
export const CartApprovalSheet = ({ till: { cart, review }, onAllowed, onClose }) => {
  const { t } = useTranslation('approvals');
  const { run } = useCartActions();
  const park = () => {
    onClose();
    run(parkCart());
  };

  return (
    <ApprovalSheet
      command="sale"
      body={saleGoodsOf(cart, review)}
      meanwhile={{ label: t('sale.park'), onPress: park }}
      onAllowed={onAllowed}
      onClose={onClose}
    />
  );
};

/** How the request about the cart in hand stands. Until it is allowed, a tap calls `onAsk`. */
export const CartApprovalBanner = ({ till: { cart, review }, onAsk, style }) => {
  const approval = useOwnApproval('sale', saleGoodsOf(cart, review));
  const onPress = approval?.state === 'allowed' ? undefined : onAsk;
  return <ApprovalBanner approval={approval} onPress={onPress} style={style} />;
};

const ParkedRequest = ({ cart, style }) => {
  const { t } = useTranslation('approvals');
  const format = useFormat();
  const { run } = useCartActions();
  const priced = priceCart(cart);
  const approval = useOwnApproval('sale', saleGoodsOf(cart, priced));
  if (!approval || approval.state === 'lapsed') return null;

  return (
    <ApprovalBanner
      approval={approval}
      subject={t('sale.parked', { total: format.money(priced.total, priced.currency) })}
      onPress={() => run(resumeCart(cart.clientId))}
      style={style}
    />
  );
};

const RequestsOfParkedCarts = ({ style }) =>
  useSelector(selectParkedCarts).map(cart => (
    <ParkedRequest key={cart.clientId} cart={cart} style={style} />
  ));

/** Tells a cashier who serves the next buyer what the owner said of a parked cart. A tap takes it in hand. */
export const ParkedRequests = memo(RequestsOfParkedCarts);
