import { useTranslation } from 'react-i18next';

import { transferredAmount } from '../../../domain/payments.js';
import { cashOpSchema } from '../../../domain/schemas/money.js';
import { AccountPicker } from '../../parts/accounts/AccountPicker.js';
import { useAccounts } from '../../parts/accounts/useAccounts.js';
import { useDrawers } from '../../parts/accounts/useDrawers.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useConversionNote } from '../../parts/payments/useConversionNote.js';
import { useMoneyCommand } from '../../parts/payments/useMoneyCommand.js';
import { useFormat } from '../../parts/wording/useFormat.js';

const ERROR_FIELDS = { insufficient_balance: 'amount' };

/** An income, an expense or a transfer, by `type`, perhaps in place of a `replaced` one. It works offline. */
export const CashOpForm = ({ type, accountId, replaced, onDone }) => {
  const { t } = useTranslation('money');
  const { accountOf, currencyOf, rate } = useAccounts();
  const { drawers } = useDrawers();
  const format = useFormat();
  const conversionNote = useConversionNote();
  const save = useMoneyCommand('cashOp');
  const isTransfer = type === 'transfer';
  const firstAccount = accountOf(accountId) ?? drawers.UZS.drawer;
  // What a collector hands in goes into this phone's drawer.
  const firstTarget = isTransfer && firstAccount?.holderId && drawers[firstAccount.currency].drawer;

  const currenciesOf = values => [
    currencyOf(values.accountId),
    currencyOf(values.toAccountId ?? values.accountId),
  ];
  const converts = values => new Set(currenciesOf(values)).size > 1;

  const wholeBalance = ({ balance, currency } = {}) =>
    isTransfer && balance > 0
      ? [{ amount: balance, label: t('wholeAmount', { amount: format.money(balance, currency) }) }]
      : [];

  const fields = values => [
    {
      name: 'accountId',
      component: AccountPicker,
      label: isTransfer ? t('cash.from') : t('common:account'),
      required: true,
    },
    isTransfer && {
      name: 'toAccountId',
      component: AccountPicker,
      destination: true,
      label: t('cash.to'),
      required: true,
      filter: account => account.id !== values.accountId,
      validate: () => converts(values) && !rate && t('errors:reasons.noRate'),
    },
    {
      name: 'amount',
      type: 'amount',
      label: t('common:amount'),
      currency: currencyOf(values.accountId),
      rate,
      offers: wholeBalance(accountOf(values.accountId)),
      required: true,
      hint: conversionNote(values.amount, ...currenciesOf(values)),
    },
    !isTransfer && {
      name: 'category',
      label: t('cash.category'),
      placeholder: t(`cash.categoryExamples.${type}`),
      required: true,
    },
    { name: 'note', label: t('common:note') },
  ];

  const keepAccountsApart = ({ accountId: fromId, toAccountId }) =>
    fromId === toAccountId ? { toAccountId: undefined } : undefined;

  const toBody = values => ({
    ...values,
    type,
    replaces: replaced?.id,
    rate: converts(values) ? rate : undefined,
  });

  const submit = async body => {
    // Throws when the amount would arrive as nothing, or above the limit.
    transferredAmount(body.amount, ...currenciesOf(body), rate);
    const isSaved = await save(body, type !== 'income' && accountOf(body.accountId));
    if (isSaved) onDone();
    return isSaved;
  };

  return (
    <ShopForm
      fields={fields}
      initialValues={{
        accountId: firstAccount?.id,
        toAccountId: replaced?.toAccountId ?? firstTarget?.id,
        category: replaced?.category,
        note: replaced?.note,
      }}
      derive={keepAccountsApart}
      toBody={toBody}
      schema={cashOpSchema}
      errorFields={ERROR_FIELDS}
      onSubmit={submit}
    />
  );
};
