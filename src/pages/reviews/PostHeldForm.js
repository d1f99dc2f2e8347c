import { useTranslation } from 'react-i18next';

import { AccountPicker } from '../../parts/accounts/AccountPicker.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useResolveOverdrawing } from './useResolveOverdrawing.js';

const ERROR_FIELDS = { insufficient_balance: 'amount' };

/** A payment or cash operation: its amount and its accounts. */
const moneyCorrection = ({ kind, amount, accountId, toAccountId, rate }, accounts, t) => ({
  initialValues: { amount, accountId, toAccountId: toAccountId ?? undefined },
  fields: values => [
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
      currency: accounts.currencyOf(values.accountId),
      rate: rate ?? accounts.rate,
      required: true,
      hint: kind && t('payment.realAmount'),
      validate: typed => typed === 0 && t('common:numberProblem.zero'),
    },
  ],
  // A corrected account may need a rate that the entry never had.
  toCorrection: values => ({ ...values, rate: rate ?? accounts.rate ?? undefined }),
});

/** A sale or return: for each account that it names, the one of that currency where the money really is. */
const saleCorrection = ({ accountId, tenders, change, exchange }, { accountOf }, t) => {
  const entries = [{ accountId }, ...(tenders ?? []), change, exchange];
  const named = [...new Set(entries.map(entry => accountOf(entry?.accountId)))].filter(Boolean);
  return {
    initialValues: Object.fromEntries(named.map(({ id }) => [id, id])),
    fields: () =>
      named.map(({ id, name, currency }) => ({
        name: id,
        component: AccountPicker,
        label: t('realAccount', { name }),
        filter: account => account.currency === currency,
      })),
    toCorrection: values => ({
      accounts: named.map(({ id }) => ({ fromId: id, toId: values[id] })),
    }),
  };
};

const CORRECTIONS = {
  payment: moneyCorrection,
  cashOp: moneyCorrection,
  sale: saleCorrection,
  return: saleCorrection,
};

/** Posts a held command, with what the owner corrects in it. */
export const PostHeldForm = ({ review, onResolve, ...formProps }) => {
  const { t } = useTranslation('reviews');
  const accounts = useAccounts();
  const resolve = useResolveOverdrawing(onResolve);
  const {
    fields = () => [],
    toCorrection = () => null,
    initialValues,
  } = CORRECTIONS[review.kind]?.(review.body, accounts, t) ?? {};

  return (
    <ShopForm
      fields={values => [...fields(values), { name: 'note', label: t('noteToMaker') }]}
      initialValues={initialValues}
      errorFields={ERROR_FIELDS}
      submitLabel={t('post')}
      onSubmit={({ note, ...values }) =>
        resolve({ action: 'confirm', note, correction: toCorrection(values) })
      }
      {...formProps}
    />
  );
};
