import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices.js';
import { AccountPicker } from '../parts/AccountPicker.js';
import { ShopForm } from '../parts/ShopForm.js';
import { useOverdraftQuestion } from '../parts/useOverdraftQuestion.js';

const MONEY_KINDS = ['payment', 'cashOp'];
const ERROR_FIELDS = { overpayment: 'amount', insufficient_balance: 'amount' };

// An amount means nothing in another currency, so it is typed again.
const clearAmountOnNewCurrency = currencyOf => (values, changed, before) =>
  changed === 'accountId' && currencyOf(values.accountId) !== currencyOf(before.accountId)
    ? { amount: null }
    : null;

/** Posts a held command. The amount and accounts of a payment or cash operation can be corrected. */
export const PostHeldForm = ({ review, onResolve, ...formProps }) => {
  const { t } = useTranslation('reviews');
  const { shop } = useServices();
  const mayOverdraw = useOverdraftQuestion();
  const { amount, accountId, toAccountId } = review.body;
  const isMoney = MONEY_KINDS.includes(review.kind);
  const currencyOf = id => shop.get('account', id)?.currency;

  const moneyFields = values => [
    { name: 'accountId', component: AccountPicker, required: true },
    toAccountId && {
      name: 'toAccountId',
      component: AccountPicker,
      label: t('toAccount'),
      required: true,
    },
    {
      name: 'amount',
      type: 'amount',
      label: t('common:amount'),
      currency: currencyOf(values.accountId),
      required: true,
      validate: typed => typed === 0 && t('common:numberProblem.zero'),
    },
  ];

  const post = async values => {
    // A corrected account may need a rate that the entry never had.
    const rate = review.body.rate ?? shop.company().usdRate ?? undefined;
    const correction = isMoney ? { ...values, rate } : {};
    try {
      return await onResolve({ action: 'confirm', correction });
    } catch (error) {
      const allowed = { action: 'confirm', correction: { ...correction, allowOverdraft: true } };
      return (await mayOverdraw(error)) && onResolve(allowed);
    }
  };

  return (
    <ShopForm
      fields={isMoney ? moneyFields : []}
      initialValues={isMoney ? { amount, accountId, toAccountId: toAccountId ?? undefined } : {}}
      derive={clearAmountOnNewCurrency(currencyOf)}
      errorFields={ERROR_FIELDS}
      submitLabel={t('post')}
      onSubmit={post}
      {...formProps}
    />
  );
};
