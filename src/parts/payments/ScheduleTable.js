import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { AppText } from '../../widgets/AppText.js';
import { StatusTag } from '../../widgets/StatusTag.js';
import { useFormat } from '../wording/useFormat.js';

const STATUS_TONES = { due: 'plain', partial: 'accent', paid: 'good', overdue: 'bad' };

/** A contract's items, one to a line, with their statuses where they have them. */
export const ScheduleTable = ({ schedule }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();

  return schedule.map(({ n, dueDate, amount, paid, status }) => (
    <View key={n}>
      <View style={styles.item}>
        <AppText size="small" tone="secondary" style={styles.number}>
          {n}
        </AppText>
        <AppText>{format.day(dueDate)}</AppText>
        {status && <StatusTag label={t(`schedule.status.${status}`)} tone={STATUS_TONES[status]} />}
        <AppText tone="heading" align="right" style={styles.amount}>
          {format.money(amount)}
        </AppText>
      </View>
      {paid > 0 && paid < amount && (
        <AppText size="small" tone="secondary" align="right">
          {t('schedule.partPaid', { paid: format.money(paid) })}
        </AppText>
      )}
    </View>
  ));
};

const styles = StyleSheet.create({
  item: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  number: { minWidth: 20 },
  amount: { flexGrow: 1 },
});
