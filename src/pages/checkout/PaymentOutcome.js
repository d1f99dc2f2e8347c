import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { plannedSchedule } from '../../../domain/contracts.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { AppText } from '../../widgets/AppText.js';
import { ChoiceChip } from '../../widgets/ChoiceChips.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useTillErrorText } from '../sale/useTillErrorText.js';

const MonthlyLine = ({ terms }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const schedule = plannedSchedule(terms);
  const [first, last] = [schedule[0], schedule.at(-1)];
  const lastAmount = format.money(last.amount);

  // Under 1 000 so'm a month rounds down to nothing, and the last month takes it all.
  if (first.amount === 0 || schedule.length === 1) {
    const label = t('installment.onePayment', { day: format.day(last.dueDate) });
    return <DetailLine label={label} value={lastAmount} strong />;
  }
  return (
    <DetailLine
      label={t('installment.monthly', { months: terms.months })}
      value={format.money(first.amount)}
      note={last.amount !== first.amount && t('installment.lastMonth', { amount: lastAmount })}
      strong
    />
  );
};

const ChangeLine = ({ label, change: { way, amount, other }, onChangeFrom }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();

  return (
    <View style={styles.change}>
      <View style={styles.grow}>
        <AppText size="small">{label}</AppText>
        <AppText size="title" tone="good" bold>
          {format.money(amount, way.currency)}
        </AppText>
      </View>
      {other && (
        <ChoiceChip
          icon="swap-horizontal"
          label={t(`pay.changeIn.${other.way.currency}`)}
          onPress={() => onChangeFrom(other.way.id)}
        />
      )}
    </View>
  );
};

/** What completing would leave: something to pay, change to give, a new debt or monthly payments. */
export const PaymentOutcome = ({ plan, total, customer, onChangeFrom }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const errorText = useTillErrorText();
  const { tenders, terms, change, credit, unpaid, refusal, exchange } = plan;

  if (refusal) return <NoticeBanner tone="bad" text={errorText(refusal)} />;
  if (terms) return <MonthlyLine terms={{ ...terms, total }} />;
  if (change || exchange?.payout) {
    const from = ({ way }) => ({ name: way.account.name });
    return (
      <>
        {exchange?.payout && (
          <ChangeLine
            label={t('returns:saved.handBack', from(exchange.payout))}
            change={exchange.payout}
          />
        )}
        {change && (
          <ChangeLine
            label={t('pay.changeFrom', from(change))}
            change={change}
            onChangeFrom={onChangeFrom}
          />
        )}
      </>
    );
  }
  if (unpaid) {
    return exchange || tenders.some(({ amount }) => amount > 0) ? (
      <DetailLine label={t('pay.rest')} value={format.money(unpaid)} tone="accent" strong />
    ) : (
      <AppText size="small" tone="secondary">
        {t('pay.exactly')}
      </AppText>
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

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  grow: { flex: 1 },
});
