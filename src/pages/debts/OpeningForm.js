import { useTranslation } from 'react-i18next';

import { contractRemaining, financedAmount, scheduleOn } from '../../../domain/contracts.js';
import { MAX_MONTHS } from '../../../domain/limits.js';
import { openingContractSchema, openingDebtSchema } from '../../../domain/schemas/openings.js';
import { useShop } from '../../hooks/useShop.js';
import { useToday } from '../../hooks/useToday.js';
import { useCustomerStanding } from '../../parts/customers/useCustomerStanding.js';
import { ShopForm } from '../../parts/forms/ShopForm.js';
import { useWrite } from '../../parts/forms/useWrite.js';
import { ScheduleTable } from '../../parts/payments/ScheduleTable.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { DateField } from '../../widgets/fields/DateField.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';

const KINDS = ['debt', 'contract'];

/** One old debt or running contract of a customer. `onSaved` gets its `kind` and the `amount` owed. */
export const OpeningForm = ({ customer, firstKind = 'debt', onSaved }) => {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const today = useToday();
  const write = useWrite();
  const standingOf = useCustomerStanding();
  const { owesText } = useShop(shop => standingOf(shop, customer), [standingOf, customer]);
  const money = (name, label, more) => ({ name, label, type: 'amount', ...more });

  const toBody = ({ kind, amount, note, downPayment, paid, ...terms }) => ({
    customerId: customer.id,
    note,
    ...(kind === 'debt'
      ? { amount }
      : { ...terms, downPayment: downPayment ?? 0, paid: paid ?? 0 }),
  });
  const schemaOf = body => ('amount' in body ? openingDebtSchema : openingContractSchema);
  const termsOf = values => openingContractSchema.safeParse(toBody(values), { jitless: true }).data;

  const contractFields = [
    money('total', t('old.total'), { required: true, autoFocus: true }),
    money('downPayment', t('money:contract.downPayment'), { placeholder: '0' }),
    {
      name: 'months',
      type: 'quantity',
      label: t('sale:installment.months'),
      hint: t('sale:installment.monthsRange', { most: MAX_MONTHS }),
      required: true,
    },
    money('paid', t('old.paid'), {
      placeholder: '0',
      validate: (paid, values) =>
        paid > 0 && paid >= financedAmount(toBody(values)) && t('old.nothingLeft'),
    }),
    {
      name: 'startDate',
      component: DateField,
      label: t('money:contract.startDate'),
      hint: t('old.startHint'),
      question: day => day >= today && { title: t('old.notStarted', { day: format.day(day) }) },
    },
  ];

  const fields = ({ kind }) => [
    {
      name: 'kind',
      type: 'toggle',
      label: t('old.what'),
      options: KINDS.map(value => ({ value, label: t(`old.kinds.${value}`) })),
    },
    ...(kind === 'debt'
      ? [money('amount', t('old.amount'), { required: true, autoFocus: true })]
      : contractFields),
    { name: 'note', label: t('common:note'), placeholder: t('old.noteExample') },
  ];

  const leftToPay = values => {
    const terms = termsOf(values);
    return terms && `${t('money:leftToPay')}: ${format.money(contractRemaining(terms))}`;
  };

  const save = async (body, { kind }) => {
    const { amount, remaining } = await write('POST', `/opening-${kind}s`, body);
    onSaved({ kind, amount: amount ?? remaining });
  };

  return (
    <ShopForm
      above={owesText && <NoticeBanner text={owesText} />}
      below={values =>
        termsOf(values) && <ScheduleTable schedule={scheduleOn(termsOf(values), today)} />
      }
      notice={leftToPay}
      fields={fields}
      initialValues={{ kind: firstKind, startDate: today }}
      toBody={toBody}
      schema={{ safeParse: (body, options) => schemaOf(body).safeParse(body, options) }}
      onSubmit={save}
    />
  );
};
