import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readAmount } from '../../../domain/typedNumbers.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { useCustomerStanding } from '../../parts/customers/useCustomerStanding.js';
import { paymentEdited, payTypeSet, tendersSet } from '../../reducers/cart.js';
import { splitOffScan } from '../../till/scannedAmount.js';
import { AppText } from '../../widgets/AppText.js';
import { ChoiceChip } from '../../widgets/ChoiceChips.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { CartApprovalSheet } from '../sale/CartApproval.js';
import { CartCustomerSheet } from '../sale/CartCustomerSheet.js';
import { CartTotal } from '../sale/CartTotal.js';
import { ChangeNotices } from '../sale/ChangeNotices.js';
import { ExchangeNotice } from '../sale/ExchangeNotice.js';
import { KeyboardScanner } from '../sale/KeyboardScanner.js';
import { MissNotices } from '../sale/MissNotices.js';
import { TotalSheet } from '../sale/TotalSheet.js';
import { useCartActions } from '../sale/useCartActions.js';
import { ContactsForm } from './ContactsForm.js';
import { CustomerField } from './CustomerField.js';
import { InstallmentFields } from './InstallmentFields.js';
import { PayButtons } from './PayButtons.js';
import { PaymentOutcome } from './PaymentOutcome.js';
import { TenderRows } from './TenderRows.js';
import { useCompletion } from './useCompletion.js';
import { usePaymentScan } from './usePaymentScan.js';
import { useShortDiscount } from './useShortDiscount.js';

const PAY_TYPES = ['cash', 'credit', 'installment'];

const TENDER_TITLES = {
  cash: 'pay.handedOver',
  credit: 'pay.paidNow',
  installment: 'installment.downPayment',
};

/** What is handed over and on what terms, with the buttons that complete. `children` are more chips. */
export const PaymentSteps = ({ till, payment: { ways, plan }, onComplete, children }) => {
  const { t } = useTranslation('sale');
  const navigation = useNavigation();
  const takeScan = usePaymentScan();
  const { edit } = useCartActions();
  const standingOf = useCustomerStanding();
  const { complete, failure, setFailure, sheet, setSheet } = useCompletion(till, onComplete);
  // An amount that cannot be read is stored as blank, which must not pass for "nothing".
  const [unreadable, setUnreadable] = useState({});
  const { cart, review, context } = till;
  const { shop } = context;
  const chosen = shop.get('customer', cart.customerId);
  const customer = chosen && { ...chosen, ...standingOf(shop, chosen) };
  const isInFull = cart.payType === 'cash';
  const isPaidByReturn = isInFull && plan.exchange && !plan.unpaid && plan.tenders.length === 0;

  const change = action => {
    setFailure(null);
    edit(action);
  };
  const noteProblem = useCallback(
    (field, text) => setUnreadable(known => ({ ...known, [field]: text })),
    []
  );
  const ifReadable = act => restBy => {
    const text = Object.values(unreadable).find(Boolean);
    return text ? setFailure({ text }) : act(restBy);
  };
  const backToCart = () => navigation.goBack();
  const askOwner = () => setSheet('approval');
  const giveDiscount = useShortDiscount(till, plan, { onPaid: complete, onAskOwner: askOwner });

  const takeScanFromAmount = (text, { currency }, restoreAmount) => {
    const scan = splitOffScan(shop, text.replace(/\s/g, ''));
    if (!scan) return;
    restoreAmount(readAmount(scan.before, currency).value ?? null);
    takeScan(scan.code);
  };

  const closeSheet = () => {
    setSheet(null);
    setFailure(null);
  };

  const footer = (
    <DoubleTapGuard style={styles.footer}>
      {failure ? (
        <NoticeBanner
          tone="bad"
          text={failure.text}
          action={failure.line && { label: t('pay.toCart'), onPress: backToCart }}
        />
      ) : null}
      <PaymentOutcome
        plan={plan}
        total={review.total}
        customer={customer}
        onChangeFrom={changeWayId => change(paymentEdited({ changeWayId }))}
      />
      <PayButtons
        plan={plan}
        onComplete={ifReadable(complete)}
        onDiscount={ifReadable(giveDiscount)}
      />
    </DoubleTapGuard>
  );

  const customerField = (
    <CustomerField customer={customer} required={!isInFull} onPress={() => setSheet('customer')} />
  );

  const chips = (
    <>
      {isInFull && !customer && (
        <ChoiceChip
          icon="account-outline"
          label={t('common:customer')}
          onPress={() => setSheet('customer')}
        />
      )}
      {children}
    </>
  );

  return (
    <PageFrame scroll white footer={footer}>
      {!sheet && <KeyboardScanner onScan={takeScan} />}
      <CartTotal till={till} onPress={() => setSheet('total')}>
        <AppText>{t('common:total')}</AppText>
      </CartTotal>
      <SegmentedToggle
        label={t('pay.type')}
        options={PAY_TYPES.map(value => ({ value, label: t(`payType.${value}`) }))}
        value={cart.payType}
        onChange={payType => change(payTypeSet(payType))}
      />
      <MissNotices misses={cart.misses} />
      <ChangeNotices till={till} />
      {cart.exchange && <ExchangeNotice till={till} />}
      {cart.payment.wereTendersCleared && <NoticeBanner tone="accent" text={t('pay.cleared')} />}
      {plan.hasLostTender && (
        <NoticeBanner
          tone="bad"
          text={t('refusal.tender_lost')}
          action={{ label: t('cart.clear'), onPress: () => change(tendersSet([])) }}
        />
      )}
      {!isInFull && customerField}
      {ways.length === 0 ? (
        <NoticeBanner tone={isInFull ? 'bad' : 'plain'} text={t('common:noAccounts')} />
      ) : isPaidByReturn ? (
        <View style={styles.chips}>{chips}</View>
      ) : (
        <DoubleTapGuard changedBy={cart.misses.length}>
          <TenderRows
            title={t(TENDER_TITLES[cart.payType])}
            ways={ways}
            tenders={plan.tenders}
            dueBy={isInFull && plan.dueBy}
            onChange={tenders => change(tendersSet(tenders))}
            onProblem={noteProblem}
            onEnter={takeScanFromAmount}
          >
            {chips}
          </TenderRows>
        </DoubleTapGuard>
      )}
      {plan.terms && (
        <InstallmentFields
          till={till}
          terms={plan.terms}
          onEdit={fields => change(paymentEdited(fields))}
          onProblem={noteProblem}
        />
      )}
      {isInFull && customer && customerField}
      {sheet === 'customer' && (
        <CartCustomerSheet cart={cart} onScan={takeScan} onClose={closeSheet} />
      )}
      {sheet === 'total' && (
        <TotalSheet till={till} onScan={takeScan} onClose={closeSheet} onAskOwner={askOwner} />
      )}
      {sheet === 'approval' && (
        <CartApprovalSheet
          till={till}
          onAllowed={closeSheet}
          onClose={() => {
            closeSheet();
            backToCart();
          }}
        />
      )}
      {sheet === 'contacts' && (
        <FullSheet title={t('refusal.contacts_needed')} onClose={closeSheet}>
          <ContactsForm customer={customer} onDone={closeSheet} />
        </FullSheet>
      )}
    </PageFrame>
  );
};

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
