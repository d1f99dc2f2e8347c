import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useShop } from '../../hooks/useShop.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { AppText } from '../../widgets/AppText.js';

const Figure = ({ label, value, size = 'body', style }) => (
  <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
    <AppText size="small" tone="dim">
      {label}
    </AppText>
    <AppText size={size} tone="white" bold>
      {value}
    </AppText>
  </View>
);

/** Today's sales and returns in so'm, the number of overdue contracts, and the rate. */
export const TodayPanel = ({ overdueCount }) => {
  const { t } = useTranslation('home');
  const format = useFormat();
  const total = useShop(shop => shop.todayTotal(), []);
  const today = useToday();
  const returned = useShop(shop => shop.get('day', today)?.returned, [today]);
  const rate = useShop(shop => shop.company()?.usdRate, []);

  return (
    <View style={styles.panel}>
      <Figure label={t('todaysSales')} value={format.money(total)} size="total" />
      {returned > 0 && <Figure label={t('returns:returned')} value={format.money(returned)} />}
      <View style={styles.row}>
        <Figure label={t('overdue')} value={format.qty(overdueCount)} style={styles.cell} />
        <Figure
          label={t('rate')}
          value={rate ? format.rate(rate) : t('setup:noRate')}
          style={styles.cell}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: CORNER_RADIUS,
    backgroundColor: PALETTE.charcoal,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: PALETTE.accent,
  },
  cell: { flexGrow: 1 },
});
