import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { convert } from '../../../domain/money.js';
import { isMeasured } from '../../../domain/quantity.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { AppText } from '../../widgets/AppText.js';
import { Tappable } from '../../widgets/Tappable.js';

const LONGEST_LARGE_TOTAL = 14;

// What is weighed or measured is one thing in the bag.
const countItems = lines =>
  lines.reduce((sum, { qty, unit }) => sum + (isMeasured(unit) ? 1 : qty), 0);

/**
 * The total, a button under the item count and the discount, with `children` to its left. Below it
 * are the rate, its date and the other currency.
 */
export const CartTotal = ({ till: { cart, review, context }, onPress, children }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { total, totalUzs, discount, currency } = review;
  const company = context.shop.company();
  const totalText = format.money(total, currency);
  const count = countItems(cart.lines);
  const canHaggle = count > 0 && cart.payType !== 'installment';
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
        <Tappable
          label={`${t('common:total')}: ${totalText}`}
          aria-live="polite"
          onPress={canHaggle ? onPress : undefined}
          style={styles.button}
        >
          <AppText size="tab" tone={discount > 0 ? 'accent' : 'secondary'} align="right">
            {t('cart.items', { count }) +
              (discount > 0 ? ` · −${format.money(discount, currency)}` : '')}
          </AppText>
          <AppText
            size={totalText.length * fontScale > LONGEST_LARGE_TOTAL ? 'title' : 'total'}
            tone="heading"
            bold
            style={canHaggle ? styles.editable : styles.fixed}
          >
            {totalText}
          </AppText>
        </Tappable>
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

const TOTAL_LINE = { lineHeight: 33, borderBottomWidth: 1 };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    minHeight: 20,
  },
  button: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%' },
  editable: { ...TOTAL_LINE, borderColor: PALETTE.accent },
  fixed: { ...TOTAL_LINE, borderColor: 'transparent' },
  value: { flexGrow: 1 },
});
