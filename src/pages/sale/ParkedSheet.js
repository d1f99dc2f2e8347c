import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { businessDay } from '../../../domain/businessDay.js';
import { resumeCart } from '../../actions/cart.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useToday } from '../../hooks/useToday.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { parkedCartDropped } from '../../reducers/carts.js';
import { selectParkedCarts } from '../../selectors/carts.js';
import { priceCart } from '../../till/cartPricing.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { GlyphButton } from '../../widgets/GlyphButton.js';
import { RecordList } from '../../widgets/list/RecordList.js';
import { useConfirm } from '../../widgets/overlay/useConfirm.js';
import { KeyboardScanner } from './KeyboardScanner.js';
import { useCartActions } from './useCartActions.js';

const keyOfCart = cart => cart.clientId;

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
  const columns = [
    { key: 'who', text: cart => `${whoOf(cart)} · ${whenOf(cart)}` },
    { key: 'total', align: 'right', text: totalOf },
  ];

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
      <RecordList
        items={parked}
        columns={columns}
        keyOf={keyOfCart}
        onPressItem={resume}
        renderAction={cart => (
          <GlyphButton
            icon="trash-can-outline"
            label={t('cart.remove', { name: whoOf(cart) })}
            color={PALETTE.secondary}
            onPress={() => drop(cart)}
          />
        )}
        empty={{ icon: 'cart-arrow-down', text: t('parked.none') }}
      />
    </FullSheet>
  );
};
