import { useTranslation } from 'react-i18next';

import { transferredAmount } from '../../../domain/payments.js';
import { cashOpSchema } from '../../../domain/schemas/money.js';
import { AccountPicker } from '../parts/AccountPicker.js';
import { ShopForm } from '../parts/ShopForm.js';
import { useAccounts } from '../parts/useAccounts.js';
import { useConversionNote } from '../parts/useConversionNote.js';
import { useMoneyCommand } from '../parts/useMoneyCommand.js';

const ERROR_FIELDS = { insufficient_balance: 'amount' };

/** An income, an expense or a transfer, by `type`. It works offline. */
export const CashOpForm = ({ type, accountId, onDone }) => {
  const { t } = useTranslation('money');
  const { accountOf, obviousAccount, rate } = useAccounts();
  const conversionNote = useConversionNote();
  const save = useMoneyCommand('cashOp');
  const isTransfer = type === 'transfer';
  const firstAccount = accountOf(accountId) ?? obviousAccount;

  const targetCurrency = values => accountOf(values.toAccountId)?.currency ?? values.currency;
  const converts = values => targetCurrency(values) !== values.currency;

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
      label: t('cash.to'),
      required: true,
      filter: account => account.id !== values.accountId,
      validate: () => converts(values) && !rate && t('errors:reasons.noRate'),
    },
    {
      name: 'amount',
      type: 'amount',
      label: t('common:amount'),
      currency: values.currency,
      required: true,
      hint: conversionNote(values.amount, values.currency, targetCurrency(values)),
    },
    !isTransfer && {
      name: 'category',
      label: t('cash.category'),
      placeholder: t(`cash.categoryExamples.${type}`),
      required: true,
    },
    { name: 'note', label: t('common:note') },
  ];

  const followAccount = (values, changed) => {
    if (changed !== 'accountId') return undefined;
    const { currency } = accountOf(values.accountId);
    return {
      currency,
      // So'm that were typed must not turn into as many cents.
      amount: currency === values.currency ? values.amount : null,
      toAccountId: values.toAccountId === values.accountId ? undefined : values.toAccountId,
    };
  };

  const toBody = values => {
    const { currency: _currency, ...entered } = values;
    return { ...entered, type, rate: converts(values) ? rate : undefined };
  };

  const submit = async (body, values) => {
    // Throws when the amount would arrive as nothing, or above the limit.
    transferredAmount(body.amount, values.currency, targetCurrency(values), rate);
    const isSaved = await save(body, type !== 'income' && accountOf(body.accountId));
    if (isSaved) onDone();
    return isSaved;
  };

  return (
    <ShopForm
      fields={fields}
      initialValues={{ accountId: firstAccount?.id, currency: firstAccount?.currency ?? 'UZS' }}
      derive={followAccount}
      toBody={toBody}
      schema={cashOpSchema}
      errorFields={ERROR_FIELDS}
      onSubmit={submit}
    />
  );
};
