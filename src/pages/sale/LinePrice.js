import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatAmount } from '../../../domain/format.js';
import { standardUnit } from '../../../domain/quantity.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { AppText } from '../../widgets/AppText.js';
import { Tappable } from '../../widgets/Tappable.js';

const UnitPrice = ({ name, unit, price, isRounded, struckPrice, currency, onPress }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const priceText = format.money(price, currency);

  return (
    <Tappable
      label={t('cart.priceOf', { name, price: priceText })}
      onPress={onPress}
      style={styles.price}
    >
      <AppText size="small" tone="heading" style={styles.underline}>
        {isRounded && '≈'}
        {currency === 'USD' ? priceText : formatAmount(price, currency)}
      </AppText>
      {struckPrice ? (
        <AppText size="tab" tone="secondary" style={styles.struck}>
          {formatAmount(struckPrice, currency)}
        </AppText>
      ) : (
        <AppText size="tab" tone="secondary">
          {standardUnit(unit) === 'pcs'
            ? t('cart.each')
            : t('cart.perUnit', { unit: format.unit(unit) })}
        </AppText>
      )}
    </Tappable>
  );
};

/** A cart line's price for one unit, over the listed price if that was higher. */
export const LinePrice = memo(UnitPrice);

const styles = StyleSheet.create({
  price: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
  underline: { borderBottomWidth: 1, borderColor: PALETTE.accent },
  struck: { textDecorationLine: 'line-through' },
});
