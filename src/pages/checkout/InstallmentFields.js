import { useTranslation } from 'react-i18next';

import { plannedSchedule } from '../../../domain/contracts.js';
import { MAX_MONTHS } from '../../../domain/limits.js';
import { readQuantity } from '../../../domain/typedNumbers.js';
import { ScheduleTable } from '../../parts/payments/ScheduleTable.js';
import { lineSum } from '../../parts/receipts/saleReceipt.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ChoiceChips } from '../../widgets/ChoiceChips.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { DateField } from '../../widgets/fields/DateField.js';
import { NumberField } from '../../widgets/fields/NumberField.js';
import { useProblemReset } from './useProblemReset.js';

const USUAL_TERMS = [3, 6, 9, 12].map(value => ({ value, label: String(value) }));

const readMonths = text => {
  const read = readQuantity(text, 'pcs');
  return read.value > MAX_MONTHS ? { reason: 'tooLarge' } : read;
};

/** A contract's terms, with its goods at their installment prices and the schedule as it changes. */
export const InstallmentFields = ({ till: { cart, review }, terms, onEdit, onProblem }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  useProblemReset('months', onProblem);
  const { downPayment } = terms;
  const isFinanced = downPayment < review.total;
  const setMonths = (months, problem) => {
    onProblem('months', problem);
    onEdit({ months });
  };

  return (
    <>
      <DetailSection>
        <NumberField
          label={t('installment.months')}
          read={readMonths}
          show={String}
          value={cart.payment.months}
          placeholder={String(terms.months)}
          hint={t('installment.monthsRange', { most: MAX_MONTHS })}
          onChange={setMonths}
        />
        <ChoiceChips
          label={t('installment.usualTerms')}
          options={USUAL_TERMS}
          value={terms.months}
          onChange={months => setMonths(months)}
        />
        <DateField
          label={t('installment.startDate')}
          value={terms.startDate}
          onChange={startDate => onEdit({ startDate })}
        />
      </DetailSection>
      {isFinanced && (
        <DetailSection title={t('schedule.title')}>
          <DetailLine label={t('installment.downPayment')} value={format.money(downPayment)} />
          <DetailLine
            label={t('installment.financed')}
            value={format.money(review.total - downPayment)}
            strong
          />
          <ScheduleTable schedule={plannedSchedule({ ...terms, total: review.total })} />
        </DetailSection>
      )}
      <DetailSection title={t('installment.pricesShown')}>
        {review.rows.map(({ line, price, total }) => (
          <DetailLine
            key={line.id}
            label={line.name}
            value={format.money(total)}
            note={lineSum({ ...line, price, total }, 'UZS', format)}
          />
        ))}
      </DetailSection>
    </>
  );
};
