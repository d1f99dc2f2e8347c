import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { resumeCart } from '../../actions/cart.js';
import { PALETTE } from '../../globalStyles/palette.js';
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
const goodsOf = cart => cart.lines.map(line => line.name).join(', ');

/** The carts that were set aside. A tap takes one in hand. */
export const ParkedSheet = ({ shop, onScan, onClose }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const confirm = useConfirm();
  const { run } = useCartActions();
  const parked = useSelector(selectParkedCarts);

  const totalOf = cart => {
    const { total, currency } = priceCart(cart);
    return format.money(total, currency);
  };
  const columns = [
    {
      key: 'goods',
      text: goodsOf,
      subtext: cart =>
        [format.dateTime(cart.parkedAt), shop.get('customer', cart.customerId)?.name]
          .filter(Boolean)
          .join(' · '),
    },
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
            label={t('cart.remove', { name: goodsOf(cart) })}
            color={PALETTE.secondary}
            onPress={() => drop(cart)}
          />
        )}
        empty={{ icon: 'cart-arrow-down', text: t('parked.none') }}
      />
    </FullSheet>
  );
};
