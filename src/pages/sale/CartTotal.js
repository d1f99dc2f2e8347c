import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convert } from '../../../domain/money.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { AppText } from '../../widgets/AppText.js';

const LONGEST_LARGE_TOTAL = 14;

/** The total, with `children` to its left; below it the rate, its date and the other currency. */
export const CartTotal = ({ till: { cart, review, context }, children }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const { total, totalUzs, currency } = review;
  const company = context.shop.company();
  const totalText = format.money(total, currency);
  const rateDate =
    company?.rateDate && company.usdRate === cart.rate && format.day(company.rateDate);
  const inOtherCurrency = () =>
    currency === 'USD'
      ? format.money(totalUzs)
      : format.money(convert(total, 'UZS', 'USD', cart.rate), 'USD');

  return (
    <View>
      <View style={styles.row}>
        {children}
        <AppText
          aria-label={`${t('common:total')}: ${totalText}`}
          aria-live="polite"
          size={totalText.length > LONGEST_LARGE_TOTAL ? 'title' : 'total'}
          tone="heading"
          bold
          align="right"
          style={styles.value}
        >
          {totalText}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText size="tab" tone="secondary">
          {cart.rate
            ? [format.rate(cart.rate), rateDate].filter(Boolean).join(' · ')
            : t('currency.noRate')}
        </AppText>
        {cart.rate && total > 0 ? (
          <AppText size="small" align="right" style={styles.value}>
            {`≈\u00a0${inOtherCurrency()}`}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    minHeight: 20,
  },
  value: { flexGrow: 1 },
});
