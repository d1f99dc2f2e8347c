import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { payTypeSet } from '../../reducers/cart.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { CartApprovalBanner, ParkedRequests } from './CartApproval.js';
import { ChangeNotices } from './ChangeNotices.js';
import { ExchangeNotice } from './ExchangeNotice.js';
import { useCartActions } from './useCartActions.js';
import { TillContext } from './useTill.js';

const InstallmentNotice = () => {
  const { t } = useTranslation('sale');
  const { edit } = useCartActions();

  return (
    <NoticeBanner
      icon="calendar-clock"
      text={t('installment.pricesShown')}
      action={{ label: t('installment.leave'), onPress: () => edit(payTypeSet('cash')) }}
      style={styles.notice}
    />
  );
};

/** What stands above the cart's lines when it is no ordinary cart. */
export const TillNotices = ({ onAskOwner }) => {
  const till = use(TillContext);
  const { cart, review } = till;

  return (
    <>
      <ChangeNotices till={till} style={styles.notice} />
      <ParkedRequests style={styles.notice} />
      {review.needsOwner && (
        <CartApprovalBanner till={till} onAsk={onAskOwner} style={styles.notice} />
      )}
      {cart.exchange && <ExchangeNotice till={till} style={styles.notice} />}
      {cart.payType === 'installment' && <InstallmentNotice />}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { borderRadius: 0, paddingHorizontal: SPACE.lg },
});
