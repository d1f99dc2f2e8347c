import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { plannedSchedule } from '../../../domain/contracts.js';
import { MAX_MONTHS } from '../../../domain/limits.js';
import { convert } from '../../../domain/money.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DetailSection } from '../../widgets/DetailSection.js';
import { AmountField } from '../../widgets/fields/AmountField.js';
import { DateField } from '../../widgets/fields/DateField.js';
import { QuantityStepper } from '../../widgets/QuantityStepper.js';
import { ScheduleTable } from '../parts/ScheduleTable.js';
import { useFormat } from '../parts/useFormat.js';
import { AccountChips } from './AccountChips.js';

/** A contract's terms, with its goods at their installment prices and the schedule as it changes. */
export const InstallmentFields = ({
  till: { cart, review },
  plan: { terms, account },
  accounts,
  onEdit,
}) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const { downPayment } = terms;
  const isFinanced = downPayment < review.total;

  return (
    <>
      <DetailSection>
        <AmountField
          label={t('installment.downPayment')}
          value={cart.payment.downPayment}
          placeholder="0"
          error={isFinanced ? undefined : t('refusal.downPaymentTooLarge')}
          onChange={(amount, problem) =>
            onEdit({ downPayment: amount }, { field: 'downPayment', problem })
          }
        />
        {downPayment > 0 && account ? (
          <AccountChips
            label={t('common:account')}
            accounts={accounts}
            account={account}
            onChange={({ id }) => onEdit({ accountId: id })}
          />
        ) : null}
        {downPayment > 0 && account?.currency === 'USD' && (
          <DetailLine
            label={t('installment.inDollars')}
            value={format.money(convert(downPayment, 'UZS', 'USD', cart.rate), 'USD')}
            strong
          />
        )}
        <View style={styles.months}>
          <AppText>{t('installment.months')}</AppText>
          <QuantityStepper
            label={t('installment.months')}
            value={terms.months}
            max={MAX_MONTHS}
            onChange={months => onEdit({ months })}
          />
        </View>
        <DateField
          label={t('installment.startDate')}
          value={terms.startDate}
          onChange={startDate => onEdit({ startDate })}
        />
      </DetailSection>
      {isFinanced && (
        <DetailSection title={t('schedule.title')}>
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
            note={`${format.qty(line.qty, line.unit)} × ${format.money(price)}`}
          />
        ))}
      </DetailSection>
    </>
  );
};

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
