import { useTranslation } from 'react-i18next';

import { AccountPicker } from '../../parts/accounts/AccountPicker.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { AppText } from '../../widgets/AppText.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { useResolveOverdrawing } from './useResolveOverdrawing.js';

/** False once the void of its sale has handed a review's payment back, all but its excess. */
export const isStanding = ({ refId, subjects }) =>
  !subjects?.find(({ id }) => id === refId)?.voided;

/** A form that resolves with an `action` which moves `amount` back, if that is over 0. */
export const HandBackForm = ({
  review,
  action,
  amount,
  currency = review.about.currency,
  onResolve,
  ...formProps
}) => {
  const { t } = useTranslation('reviews');
  const { active } = useAccounts();
  const resolve = useResolveOverdrawing(onResolve);

  return (
    <ShopForm
      fields={[
        amount > 0 && {
          name: 'accountId',
          component: AccountPicker,
          label: t('payment.account', { context: review.body.kind }),
          filter: account => account.currency === currency,
          required: true,
        },
        { name: 'note', label: t('noteToMaker') },
      ]}
      initialValues={{ accountId: active.find(({ id }) => id === review.body.accountId)?.id }}
      onSubmit={({ accountId, note }) => resolve({ action, note, correction: { accountId } })}
      {...formProps}
    />
  );
};

/** Keeps a flagged payment. Its excess, if it has one, goes back. */
export const KeepPaymentForm = ({ review, ...formProps }) => {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const { accountOf } = useAccounts();
  const excess = review.details.find(({ code }) => code === 'excess_payment')?.details.excess ?? 0;
  const figures = {
    amount: format.money(excess, review.about.currency),
    context: review.body.kind,
  };
  const keepLabel = isStanding(review) ? t('payment.keep') : t('common:confirm');

  const meaning = ({ accountId }) => {
    const name = accountOf(accountId)?.name ?? '…';
    if (excess > 0) return t('payment.excessMeaning', { ...figures, name });
    return isStanding(review) ? t('payment.keepMeaning') : t('payment.voidedMeaning');
  };

  return (
    <HandBackForm
      review={review}
      action="confirm"
      amount={excess}
      notice={meaning}
      submitLabel={excess > 0 ? t('payment.returnExcess', figures) : keepLabel}
      {...formProps}
    />
  );
};

/** Hands a flagged payment back whole. */
export const ReturnPaymentSheet = ({ review, onResolve, onClose }) => {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const { amount, currency, party } = review.about;
  const figures = { amount: format.money(amount, currency), party, context: review.body.kind };
  const title = t('payment.returnAll', figures);

  return (
    <FullSheet title={title} onClose={onClose}>
      <HandBackForm
        review={review}
        action="reject"
        amount={amount}
        onResolve={onResolve}
        above={<AppText>{t('payment.returnMeaning', figures)}</AppText>}
        submitLabel={title}
      />
    </FullSheet>
  );
};
