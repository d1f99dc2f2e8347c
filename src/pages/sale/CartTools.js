import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { clearCart, parkCart } from '../../actions/cart.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { selectParkedCarts } from '../../selectors/carts.js';
import { AppText } from '../../widgets/AppText.js';
import { CountMark } from '../../widgets/CountMark.js';
import { Glyph } from '../../widgets/Glyph.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { Tappable } from '../../widgets/Tappable.js';
import { useCartActions } from './useCartActions.js';

const Tool = ({ icon, label, spokenLabel = label, isSet, count, onPress }) => (
  <Tappable label={spokenLabel} onPress={onPress} style={[styles.tool, isSet && styles.set]}>
    <View style={styles.icon}>
      <Glyph name={icon} size={22} />
      <CountMark count={count} />
    </View>
    <AppText
      size="tab"
      tone={isSet ? 'accent' : 'plain'}
      bold={isSet}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {label}
    </AppText>
  </Tappable>
);

const ToolRow = ({ hasLines, canDiscount, discountPct, customerName, warehouseName, onOpen }) => {
  const { t } = useTranslation('sale');
  const toast = useToast();
  const confirm = useConfirm();
  const { run } = useCartActions();
  const parkedCount = useSelector(selectParkedCarts).length;

  const park = () => {
    toast(t('parked.done'));
    run(parkCart());
  };
  const clear = async () => {
    if (await confirm({ title: t('cart.clearQuestion'), confirmLabel: t('cart.clear') }))
      run(clearCart());
  };

  return (
    <View style={styles.row}>
      <Tool
        icon="account-outline"
        label={customerName ?? t('common:customer')}
        spokenLabel={[t('common:customer'), customerName].filter(Boolean).join(': ')}
        isSet={Boolean(customerName)}
        onPress={() => onOpen('customer')}
      />
      {!hasLines && warehouseName ? (
        <Tool
          icon="warehouse"
          label={warehouseName}
          spokenLabel={`${t('common:warehouse')}: ${warehouseName}`}
          onPress={() => onOpen('warehouse')}
        />
      ) : null}
      {canDiscount && (hasLines || discountPct > 0) && (
        <Tool
          icon="sale-outline"
          label={discountPct > 0 ? `−${discountPct}%` : t('discount.title')}
          spokenLabel={t('discount.title')}
          isSet={discountPct > 0}
          onPress={() => onOpen('discount')}
        />
      )}
      {hasLines && <Tool icon="cart-arrow-down" label={t('parked.park')} onPress={park} />}
      {parkedCount > 0 && (
        <Tool
          icon="cart-arrow-up"
          label={t('parked.short')}
          spokenLabel={`${t('parked.title')}: ${parkedCount}`}
          count={parkedCount}
          onPress={() => onOpen('parked')}
        />
      )}
      {hasLines && <Tool icon="cart-remove" label={t('cart.clear')} onPress={clear} />}
    </View>
  );
};

/** What is done to the cart as a whole. `onOpen(name)` opens one of the till's sheets. */
export const CartTools = memo(ToolRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    // Runs to the edges of the page's footer.
    marginHorizontal: -SPACE.lg,
    marginTop: -SPACE.sm,
    backgroundColor: PALETTE.ground,
  },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  set: { backgroundColor: PALETTE.accentWash },
  icon: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
