import { useTranslation } from 'react-i18next';

import { plannedSchedule } from '../../../domain/contracts.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { useFormat } from '../parts/useFormat.js';

/** What completing would leave: change to give, a new debt, or a monthly payment. */
export const PaymentOutcome = ({ plan: { terms, change, credit }, total, customer }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();

  if (terms) {
    if (terms.downPayment >= total) return null;
    const monthly = plannedSchedule({ ...terms, total }).find(item => item.amount > 0);
    return (
      <DetailLine label={t('installment.monthly')} value={format.money(monthly.amount)} strong />
    );
  }
  if (change) {
    return (
      <DetailLine
        label={t('pay.change')}
        value={format.money(change.amount, change.account.currency)}
        tone="good"
        strong
      />
    );
  }
  if (!credit) return null;
  const debtAfter =
    customer && t('pay.debtAfter', { amount: format.money(customer.owed + credit) });
  return (
    <DetailLine
      label={t('pay.onCredit')}
      value={format.money(credit)}
      note={debtAfter}
      tone="accent"
      strong
    />
  );
};
