import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CURRENCIES } from '../../../domain/money.js';
import { SPACE } from '../../globalStyles/metrics.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { discountSet } from '../../reducers/cart.js';
import { priceCart } from '../../till/cartPricing.js';
import { hagglingRange, roundFigures, verdictOn } from '../../till/haggling.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { DetailLine } from '../../widgets/DetailLine.js';
import { DoubleTapGuard } from '../../widgets/DoubleTapGuard.js';
import { AmountField } from '../../widgets/fields/AmountField.js';
import { FullSheet } from '../../widgets/FullSheet.js';
import { HiddenFigure } from '../../widgets/HiddenFigure.js';
import { NoticeBanner } from '../../widgets/NoticeBanner.js';
import { SegmentedToggle } from '../../widgets/SegmentedToggle.js';
import { KeyboardScanner } from './KeyboardScanner.js';
import { useAgreement } from './useAgreement.js';
import { useCartActions } from './useCartActions.js';

const OWN_FIGURES = 4;
const OTHER_FIGURES = 2;
const OFFER_WIDTH = 220;
const CURRENCY_OPTIONS = CURRENCIES.map(value => ({ value, label: value }));
const VERDICT_TONES = { allowed: 'good', needsOwner: 'accent', tooHigh: 'bad', tooLow: 'bad' };

const figuresFor = (cart, shop) => {
  const others = cart.rate ? CURRENCIES.filter(currency => currency !== cart.currency) : [];
  return [cart.currency, ...others].flatMap(currency => {
    const range = hagglingRange(cart, currency, shop);
    const most = currency === cart.currency ? OWN_FIGURES : OTHER_FIGURES;
    return roundFigures(priceCart({ ...cart, currency }).total, currency, range.lowest, most).map(
      amount => ({ amount, currency, isAllowed: amount >= range.lowest })
    );
  });
};

/**
 * Agrees the cart's total: a round figure in one tap, or the buyer's offer, or an amount off.
 * `onAskOwner` follows a cashier's total that is under the minimums.
 */
export const TotalSheet = ({ till, onScan, onClose, onAskOwner }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const agree = useAgreement(till);
  const { edit } = useCartActions();
  const { cart, review, context } = till;
  const [currency, setCurrency] = useState(cart.currency);
  const [typed, showTyped] = useState({});
  // A phone can hand over the last keys and Enter with no render between them.
  const latest = useRef(typed);
  const setTyped = entry => {
    latest.current = entry;
    showTyped(entry);
  };

  const range = hagglingRange(cart, currency, context.shop);
  const judge = ({ off, offer = null }) => {
    const amount = off ? range.asked - off : offer;
    const verdict = amount === null ? null : verdictOn(amount, range);
    const canAgree = verdict === 'allowed' || verdict === 'needsOwner';
    const mustAsk = verdict === 'needsOwner' && context.employee.role !== 'owner';
    return { amount, verdict, canAgree, mustAsk };
  };
  const { amount, verdict, canAgree, mustAsk } = judge(typed);
  const hasDiscount = review.total < hagglingRange(cart, cart.currency, context.shop).asked;
  const money = each => format.money(each, currency);

  const submit = async () => {
    const offer = judge(latest.current);
    if (!offer.canAgree || !(await agree({ amount: offer.amount, currency }))) return;
    onClose();
    if (offer.mustAsk) onAskOwner?.();
  };
  const pick = async figure => {
    if (figure.isAllowed) return (await agree(figure)) && onClose();
    setCurrency(figure.currency);
    return setTyped({ offer: figure.amount });
  };
  const dropDiscount = () => {
    edit(discountSet(0));
    onClose();
  };

  const footer = (
    <>
      {verdict && (
        <NoticeBanner
          tone={VERDICT_TONES[verdict]}
          text={t(`haggle.${verdict}`, { total: money(amount), off: money(range.asked - amount) })}
        />
      )}
      <ActionButton
        label={mustAsk ? t('haggle.askOwner') : t('apply')}
        disabled={!canAgree}
        onPress={submit}
      />
    </>
  );

  return (
    <FullSheet scroll white title={t('haggle.title')} footer={footer} onClose={onClose}>
      <KeyboardScanner onScan={onScan} />
      <DetailLine label={t('discount.before')} value={money(range.asked)} strong />
      <DoubleTapGuard style={styles.row}>
        {figuresFor(cart, context.shop).map(figure => {
          const label = format.money(figure.amount, figure.currency);
          return (
            <ActionButton
              key={label}
              variant="outlined"
              icon={figure.isAllowed ? undefined : 'lock-outline'}
              label={label}
              spokenLabel={figure.isAllowed ? label : `${label}: ${t('haggle.needsOwner')}`}
              onPress={() => pick(figure)}
              style={styles.figure}
            />
          );
        })}
      </DoubleTapGuard>
      <View style={styles.offer}>
        <AmountField
          label={t('haggle.offer')}
          currency={currency}
          rate={cart.rate}
          value={typed.offer}
          onChange={offer => setTyped({ offer })}
          onSubmit={submit}
          style={{ flexGrow: 1, flexBasis: OFFER_WIDTH * fontScale }}
        />
        {cart.rate ? (
          <SegmentedToggle
            label={t('currency.title')}
            options={CURRENCY_OPTIONS}
            value={currency}
            onChange={setCurrency}
            style={styles.toggle}
          />
        ) : null}
      </View>
      <AmountField
        label={t('haggle.off')}
        currency={currency}
        rate={cart.rate}
        value={typed.off}
        onChange={off => setTyped({ off })}
        onSubmit={submit}
      />
      {/* The total lies about here, and a double tap on it must not show the buyer the lowest. */}
      <DoubleTapGuard>
        <HiddenFigure label={t('haggle.lowest')} value={money(range.lowest)} />
        {hasDiscount && (
          <ActionButton variant="outlined" label={t('haggle.drop')} onPress={dropDiscount} />
        )}
      </DoubleTapGuard>
    </FullSheet>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  figure: { flexGrow: 1, minWidth: '45%', gap: 0, paddingHorizontal: SPACE.xs },
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  toggle: { minWidth: 100 },
});
