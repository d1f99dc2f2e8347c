import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../../globalStyles/metrics.js';
import { PALETTE, TONES } from '../../globalStyles/palette.js';
import { useKeyboardShown } from '../../hooks/useKeyboardShown.js';
import { useWayWords } from '../../parts/accounts/useWayWords.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { ON_CREDIT } from '../../till/paymentPlan.js';
import { ActionButton } from '../../widgets/ActionButton.js';
import { AppText } from '../../widgets/AppText.js';
import { BusyIndicator } from '../../widgets/BusyIndicator.js';
import { Glyph } from '../../widgets/Glyph.js';
import { Tappable } from '../../widgets/Tappable.js';
import { useSingleFlight } from '../../widgets/useSingleFlight.js';

/** Any more ways are added as rows. Above a keyboard there is room for one line of buttons. */
const MOST_WAYS = { whole: 6, short: 4 };
const MOST_ABOVE_KEYBOARD = { whole: 2, short: 1 };
const LONGEST_IN_LARGE_TYPE = 15;

const sizeOf = text => (text.length > LONGEST_IN_LARGE_TYPE ? 'small' : 'body');

const WayButton = ({ name, icon, amount, isMain, isNarrow, onPress }) => {
  const [press, isBusy] = useSingleFlight(onPress);
  const tone = isMain ? 'white' : 'accent';
  const { color } = TONES[tone];

  return (
    <Tappable
      label={`${name}: ${amount}`}
      keepsFocus
      aria-busy={isBusy}
      onPress={press}
      style={[styles.button, isMain && styles.main, isNarrow && styles.narrow]}
    >
      <View style={isNarrow ? styles.stacked : styles.name}>
        {isBusy ? <BusyIndicator color={color} /> : <Glyph name={icon} size={20} color={color} />}
        <AppText
          tone={tone}
          size={isNarrow ? 'small' : sizeOf(name)}
          align="center"
          style={styles.shrink}
        >
          {name}
        </AppText>
      </View>
      {!isNarrow && (
        <AppText tone={tone} size={sizeOf(amount)} bold>
          {amount}
        </AppText>
      )}
    </Tappable>
  );
};

/**
 * The buttons that complete a sale. While something is unpaid, each names a way to pay it and the
 * amount, and calls `onComplete` with that way's id. A short payment can also end in a discount or a debt.
 */
export const PayButtons = ({
  plan: { tenders, rests = [], unpaid, refusal },
  onComplete,
  onDiscount,
}) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const wordsOf = useWayWords();
  const isKeyboardShown = useKeyboardShown();
  if (!unpaid) {
    return (
      <ActionButton
        label={t('pay.complete')}
        icon="check"
        disabled={Boolean(refusal)}
        onPress={() => onComplete()}
      />
    );
  }

  // The owner's safe is never one tap from a till that has a drawer.
  const hasDrawer = [...rests, ...tenders].some(({ way }) => way.isOwnDrawer);
  const buttons = rests
    .filter(({ way }) => way.kind !== 'safe' || !hasDrawer)
    .map(({ way, amount }) => ({
      id: way.id,
      ...wordsOf(way),
      amount: format.money(amount, way.currency),
      isMain: way.id === 'UZS',
    }));
  const isShort = tenders.some(({ amount }) => amount > 0);
  const mostWays = isKeyboardShown ? MOST_ABOVE_KEYBOARD : MOST_WAYS;
  // The amount that is short stands just above, so beside a keyboard these two need not repeat it.
  const rest = { amount: format.money(unpaid), isNarrow: isKeyboardShown };

  return (
    <View style={styles.buttons}>
      {isShort && (
        <>
          <WayButton
            {...rest}
            name={t('discount.title')}
            icon="sale-outline"
            onPress={onDiscount}
          />
          <WayButton
            {...rest}
            name={t('pay.onCredit')}
            icon="notebook-outline"
            onPress={() => onComplete(ON_CREDIT)}
          />
        </>
      )}
      {buttons.slice(0, mostWays[isShort ? 'short' : 'whole']).map(({ id, ...button }) => (
        <WayButton key={id} {...button} onPress={() => onComplete(id)} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // The usual ways come first, and so lie lowest, under the thumb.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.sm },
  button: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: PALETTE.accent,
    backgroundColor: PALETTE.white,
  },
  narrow: { flexBasis: 'auto' },
  stacked: { alignItems: 'center' },
  main: { borderColor: PALETTE.accentStrong, backgroundColor: PALETTE.accentStrong },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});
