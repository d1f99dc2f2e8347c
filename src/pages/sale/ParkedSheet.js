import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { businessDay } from '../../../domain/businessDay.js';
import { resumeCart } from '../../actions/cart.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { parkedCartDropped } from '../../reducers/carts.js';
import { selectParkedCarts } from '../../selectors/carts.js';
import { priceCart } from '../../till/cartPricing.js';
import { AppText } from '../../widgets/AppText.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { StateMessage } from '../../widgets/StateMessage.js';
import { Tappable } from '../../widgets/Tappable.js';
import { KeyboardScanner } from './KeyboardScanner.js';
import { useCartActions } from './useCartActions.js';

/** The carts that were set aside. A tap takes one in hand. */
export const ParkedSheet = ({ shop, onScan, onClose }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const confirm = useConfirm();
  const { run } = useCartActions();
  const today = useToday();
  const parked = useSelector(selectParkedCarts);

  const totalOf = cart => {
    const { total, currency } = priceCart(cart);
    return format.money(total, currency);
  };
  const whenOf = ({ parkedAt }) =>
    businessDay(parkedAt) === today ? format.time(parkedAt) : format.date(parkedAt);
  // A buyer with no name is known by the first thing that they brought.
  const whoOf = ({ customerId, exchange, lines: [first, ...others] }) =>
    shop.get('customer', customerId)?.name ??
    (exchange &&
      t('returns:exchange.of', { goods: exchange.sale.lines[exchange.lines[0].line].name })) ??
    (others.length > 0 ? `${first.name} +${others.length}` : first.name);

  const resume = cart => {
    run(resumeCart(cart.clientId));
    onClose();
  };
  const drop = async cart => {
    const question = {
      title: t('parked.dropQuestion'),
      text: totalOf(cart),
      confirmLabel: t('common:delete'),
    };
    if (await confirm(question)) run(parkedCartDropped(cart.clientId));
  };

  return (
    <FullSheet title={t('parked.title')} onClose={onClose}>
      <KeyboardScanner onScan={onScan} />
      <ScrollView>
        {parked.map(cart => (
          <View key={cart.clientId} style={styles.row}>
            <Tappable
              label={`${whoOf(cart)} · ${whenOf(cart)}, ${totalOf(cart)}`}
              onPress={() => resume(cart)}
              style={styles.cart}
            >
              <AppText size="small" tone="heading" numberOfLines={1} style={styles.who}>
                {whoOf(cart)}
              </AppText>
              <AppText size="small" tone="secondary">
                {whenOf(cart)}
              </AppText>
              <AppText size="small" tone="heading" bold>
                {totalOf(cart)}
              </AppText>
            </Tappable>
            <GlyphButton
              icon="trash-can-outline"
              label={t('cart.remove', { name: whoOf(cart) })}
              color={PALETTE.secondary}
              onPress={() => drop(cart)}
            />
          </View>
        ))}
        {parked.length === 0 && <StateMessage icon="cart-arrow-down" text={t('parked.none')} />}
      </ScrollView>
    </FullSheet>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: PALETTE.panel,
    backgroundColor: PALETTE.white,
  },
  cart: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  who: { flexGrow: 1, flexBasis: 96, minWidth: 0 },
});
