import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { paymentEdited, payTypeSet } from '../../reducers/cart.js';
import { viewPayment } from '../../till/tillView.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { PageFrame } from '../../widgets/PageFrame.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { CustomerForm } from '../parts/CustomerForm.js';
import { useCustomerStanding } from '../parts/useCustomerStanding.js';
import { CartCustomerSheet } from '../sale/CartCustomerSheet.js';
import { CartTotal } from '../sale/CartTotal.js';
import { ChangeNotices } from '../sale/ChangeNotices.js';
import { useCartActions } from '../sale/useCartActions.js';
import { useTillErrorText } from '../sale/useTillErrorText.js';
import { CustomerField } from './CustomerField.js';
import { InstallmentFields } from './InstallmentFields.js';
import { PaymentOutcome } from './PaymentOutcome.js';
import { TenderFields } from './TenderFields.js';

const PAY_TYPES = ['cash', 'credit', 'installment'];

/** The refusals that a sheet of this page mends. */
const SHEET_FOR_REFUSAL = { customer_needed: 'customer', contacts_needed: 'contacts' };

/** How the cart is paid. `onComplete` rejects with a refusal, which is shown above the button. */
export const Checkout = ({ till, onComplete }) => {
  const { t } = useTranslation('sale');
  const navigation = useNavigation();
  const errorText = useTillErrorText();
  const { edit } = useCartActions();
  const standingOf = useCustomerStanding();
  const [sheet, setSheet] = useState(null);
  const [failure, setFailure] = useState(null);
  // An amount that cannot be read is stored as blank, which must not pass for "the exact total".
  const [unreadable, setUnreadable] = useState({});
  const { cart, review, context } = till;
  const { accounts, plan } = viewPayment(till, context);
  const chosen = context.shop.get('customer', cart.customerId);
  const customer = chosen && { ...chosen, ...standingOf(context.shop, chosen) };
  const isCash = cart.payType === 'cash';

  const change = (action, typing) => {
    setFailure(null);
    if (typing) setUnreadable({ ...unreadable, [typing.field]: typing.problem });
    edit(action);
  };
  const editPayment = (fields, typing) => {
    if (fields.tenders && !typing) setUnreadable({});
    change(paymentEdited(fields), typing);
  };
  const choosePayType = payType => {
    if (payType !== cart.payType) setUnreadable({});
    change(payTypeSet(payType));
  };

  const complete = async () => {
    const problem = Object.values(unreadable).find(Boolean);
    setFailure(problem ? { text: problem } : null);
    if (problem) return;
    try {
      await onComplete(till);
    } catch (error) {
      const line = cart.lines[error.details?.line] ?? review.blockedRow?.line;
      if (SHEET_FOR_REFUSAL[error.code]) setSheet(SHEET_FOR_REFUSAL[error.code]);
      setFailure({ text: [line?.name, errorText(error)].filter(Boolean).join(': '), line });
    }
  };

  const closeSheet = () => {
    setSheet(null);
    setFailure(null);
  };

  const header = (
    <>
      <CartTotal till={till}>
        <AppText>{t('common:total')}</AppText>
      </CartTotal>
      <SegmentedToggle
        label={t('pay.type')}
        options={PAY_TYPES.map(value => ({ value, label: t(`payType.${value}`) }))}
        value={cart.payType}
        onChange={choosePayType}
      />
    </>
  );

  const footer = (
    <>
      {failure ? (
        <NoticeBanner
          tone="bad"
          text={failure.text}
          action={failure.line && { label: t('pay.toCart'), onPress: () => navigation.goBack() }}
        />
      ) : null}
      <PaymentOutcome plan={plan} total={review.total} customer={customer} />
      <ActionButton label={t('pay.complete')} icon="check" onPress={complete} />
    </>
  );

  const customerField = (
    <CustomerField
      customer={customer}
      required={!isCash || plan.credit > 0}
      onPress={() => setSheet('customer')}
    />
  );

  return (
    <PageFrame scroll footer={footer}>
      {header}
      <ChangeNotices till={till} />
      {!isCash && customerField}
      {isCash && accounts.length === 0 && <NoticeBanner tone="bad" text={t('common:noAccounts')} />}
      {plan.terms ? (
        <InstallmentFields till={till} plan={plan} accounts={accounts} onEdit={editPayment} />
      ) : (
        <TenderFields
          key={cart.payType}
          plan={plan}
          accounts={accounts}
          isCash={isCash}
          onEdit={editPayment}
        />
      )}
      {isCash && customerField}
      {sheet === 'customer' && <CartCustomerSheet cart={cart} onClose={closeSheet} />}
      {sheet === 'contacts' && (
        <FullSheet title={t('refusal.contacts_needed')} onClose={closeSheet}>
          <CustomerForm customer={customer} needsContacts onDone={closeSheet} />
        </FullSheet>
      )}
    </PageFrame>
  );
};
