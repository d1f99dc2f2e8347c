import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RuleError } from '../../../domain/errors.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { cartReducer, pricesApplied, rateApplied } from '../../reducers/cart.js';
import { selectCartsUnsaved } from '../../selectors/carts.js';
import { priceCart } from '../../till/cartPricing.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { useCartActions } from './useCartActions.js';

const MOST_NAMED = 2;

/** Tells of a rate or price that changed in mid-sale, with the total that applying it would give. */
export const ChangeNotices = ({ till: { cart, review }, style }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const { edit } = useCartActions();
  const isUnsaved = useSelector(selectCartsUnsaved);
  const { newRate, repricedRows } = review;

  const describeOutcome = action => {
    try {
      const { total, currency } = priceCart(cartReducer(cart, action));
      return t('changed.newTotal', { total: format.money(total, currency) });
    } catch (error) {
      // Applying it says what is wrong.
      if (error instanceof RuleError) return '';
      throw error;
    }
  };

  const notice = (text, action) => (
    <NoticeBanner
      tone="accent"
      text={`${text} ${describeOutcome(action)}`}
      action={{ label: t('apply'), onPress: () => edit(action) }}
      style={style}
    />
  );

  const names = [...new Set(repricedRows.map(row => row.line.name))];
  const named = names.slice(0, MOST_NAMED).join(', ') + (names.length > MOST_NAMED ? '…' : '');
  const newPrices = Object.fromEntries(repricedRows.map(row => [row.line.id, row.newPrices]));

  return (
    <>
      {newRate
        ? notice(t('changed.rate', { rate: format.rate(newRate) }), rateApplied(newRate))
        : null}
      {names.length > 0 && notice(t('changed.prices', { names: named }), pricesApplied(newPrices))}
      {isUnsaved && <NoticeBanner tone="bad" text={t('cart.unsaved')} style={style} />}
    </>
  );
};
