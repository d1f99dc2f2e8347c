import { useTranslation } from 'react-i18next';

import { amountDue, contractRemaining } from '../../../domain/contracts.js';
import { convert } from '../../../domain/money.js';
import { appliedPayment } from '../../../domain/payments.js';
import { paymentSchema } from '../../../domain/schemas/money.js';
import { useShop } from '../../hooks/useShop.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { AccountPicker } from './AccountPicker.js';
import { ShopForm } from './ShopForm.js';
import { useAccounts } from './useAccounts.js';
import { useConversionNote } from './useConversionNote.js';
import { useFormat } from './useFormat.js';
import { useMoneyCommand } from './useMoneyCommand.js';
import { useToday } from './useToday.js';

const wholeBalance = (name, owed) => ({ name, owed, due: owed });

/** For each kind of payment: the record that it settles, and what that record says is owed. */
const DEBTS = {
  contract: {
    type: 'contract',
    read: (contract, today) => ({
      name: contract.customer.name,
      owed: contractRemaining(contract),
      due: amountDue(contract, today),
    }),
  },
  debt: { type: 'customer', read: ({ name, creditBalance }) => wholeBalance(name, creditBalance) },
  supplier: { type: 'supplier', read: ({ name, balance }) => wholeBalance(name, balance) },
};

const ERROR_FIELDS = { overpayment: 'amount', insufficient_balance: 'amount' };

/** A payment on a contract, on a customer's debt or to a supplier. It works offline. */
export const PaymentForm = ({ kind, refId, onDone, below }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const today = useToday();
  const record = useShop(shop => shop.get(DEBTS[kind].type, refId), [kind, refId]);
  const { accountOf, obviousAccount, rate } = useAccounts();
  const conversionNote = useConversionNote();
  const save = useMoneyCommand('payment');
  const { name, owed, due } = record ? DEBTS[kind].read(record, today) : wholeBalance('', 0);

  // Dollars round up, or a few so'm would stay overdue.
  const offerIn = (currency = 'UZS') => ({
    currency,
    amount:
      due > 0 && (currency === 'UZS' || rate) ? convert(due, 'UZS', currency, rate, 'up') : null,
  });

  const fields = ({ amount, currency }) => [
    {
      name: 'accountId',
      component: AccountPicker,
      required: true,
      validate: () => currency === 'USD' && !rate && t('errors:reasons.noRate'),
    },
    {
      name: 'amount',
      type: 'amount',
      label: t('common:amount'),
      currency,
      required: true,
      hint: conversionNote(amount, currency, 'UZS'),
    },
    { name: 'note', label: t('common:note') },
  ];

  const followAccount = (values, changed) => {
    const currency = changed === 'accountId' && accountOf(values.accountId).currency;
    return currency && currency !== values.currency ? offerIn(currency) : undefined;
  };

  const toBody = ({ accountId, amount, currency, note }) => ({
    kind,
    refId,
    accountId,
    amount,
    note,
    rate: currency === 'USD' ? rate : undefined,
  });

  const submit = async (body, { currency }) => {
    appliedPayment({ amount: body.amount, currency, rate }, owed);
    const isSaved = await save(body, kind === 'supplier' && accountOf(body.accountId));
    if (isSaved) onDone();
    return isSaved;
  };

  return (
    <ShopForm
      fields={fields}
      initialValues={{ accountId: obviousAccount?.id, ...offerIn(obviousAccount?.currency) }}
      derive={followAccount}
      toBody={toBody}
      schema={paymentSchema}
      errorFields={ERROR_FIELDS}
      onSubmit={submit}
      submitLabel={t('payment.save')}
      above={
        <DetailSection title={name}>
          {due < owed && <DetailLine label={t('amountDue')} value={format.money(due)} strong />}
          <DetailLine label={t('leftToPay')} value={format.money(owed)} strong={due === owed} />
        </DetailSection>
      }
      below={below}
    />
  );
};
