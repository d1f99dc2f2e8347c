import { useTranslation } from 'react-i18next';

import { amountDue, contractRemaining } from '../../../domain/contracts.js';
import { convert } from '../../../domain/money.js';
import { appliedPayment } from '../../../domain/payments.js';
import { paymentSchema } from '../../../domain/schemas/money.js';
import { useShop } from '../../hooks/useShop.js';
import { useToday } from '../../hooks/useToday.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { PaymentWayField } from '../accounts/PaymentWayField.js';
import { useAccounts } from '../accounts/useAccounts.js';
import { useDrawers } from '../accounts/useDrawers.js';
import { ShopForm } from '../forms/ShopForm.js';
import { useFormat } from '../wording/useFormat.js';
import { PaymentsInReview } from './PaymentsInReview.js';
import { useConversionNote } from './useConversionNote.js';
import { useMoneyCommand } from './useMoneyCommand.js';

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

/**
 * A payment on a contract, on a customer's debt or to a supplier. It works offline. The amount starts
 * empty, so that what is saved is what somebody counted. It may take the place of a `replaced` one.
 */
export const PaymentForm = ({ kind, refId, replaced, onDone, below }) => {
  const { t } = useTranslation('money');
  const format = useFormat();
  const today = useToday();
  const record = useShop(shop => shop.get(DEBTS[kind].type, refId), [kind, refId]);
  const { accountOf, currencyOf, rate } = useAccounts();
  const { drawers } = useDrawers();
  const conversionNote = useConversionNote();
  const save = useMoneyCommand('payment', { hasReceipt: kind !== 'supplier' });
  const { name, owed, due } = record ? DEBTS[kind].read(record, today) : wholeBalance('', 0);

  const offersIn = currency => {
    const offer = (key, som) => {
      // Dollars round up, or a few so'm would stay overdue.
      const amount = convert(som, 'UZS', currency, rate, 'up');
      return { amount, label: t(key, { amount: format.money(amount, currency) }) };
    };
    if (owed <= 0 || (currency === 'USD' && !rate)) return [];
    const whole = offer('wholeAmount', owed);
    return due > 0 && due < owed ? [offer('payment.due', due), whole] : [whole];
  };

  const fields = ({ accountId, amount }) => {
    const currency = currencyOf(accountId);
    return [
      {
        name: 'accountId',
        component: PaymentWayField,
        label: t('payment.paidBy'),
        required: true,
        validate: () => currency === 'USD' && !rate && t('errors:reasons.noRate'),
      },
      {
        name: 'amount',
        type: 'amount',
        label: t('common:amount'),
        currency,
        rate,
        offers: offersIn(currency),
        required: true,
        hint: conversionNote(amount, currency, 'UZS'),
      },
      { name: 'note', label: t('common:note') },
    ];
  };

  const toBody = values => ({
    kind,
    refId,
    replaces: replaced?.id,
    ...values,
    rate: currencyOf(values.accountId) === 'USD' ? rate : undefined,
  });

  const submit = async body => {
    appliedPayment({ amount: body.amount, currency: currencyOf(body.accountId), rate }, owed);
    const isSaved = await save(body, kind === 'supplier' && accountOf(body.accountId));
    if (isSaved) onDone();
    return isSaved;
  };

  return (
    <ShopForm
      fields={fields}
      initialValues={{ accountId: replaced?.accountId ?? drawers.UZS.drawer?.id }}
      toBody={toBody}
      schema={paymentSchema}
      errorFields={ERROR_FIELDS}
      onSubmit={submit}
      submitLabel={t('payment.save')}
      above={
        <>
          <PaymentsInReview contractId={refId} />
          <DetailSection title={name}>
            {due < owed && <DetailLine label={t('amountDue')} value={format.money(due)} strong />}
            <DetailLine label={t('leftToPay')} value={format.money(owed)} strong={due === owed} />
          </DetailSection>
        </>
      }
      below={below}
    />
  );
};
