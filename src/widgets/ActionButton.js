import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../globalStyles/metrics.js';
import { PALETTE, TONES } from '../globalStyles/palette.js';
import { AppText } from './AppText.js';
import { BusyIndicator } from './BusyIndicator.js';
import { Glyph } from './Glyph.js';
import { Tappable } from './Tappable.js';
import { useSingleFlight } from './useSingleFlight.js';

const VARIANT_TONES = {
  filled: 'white',
  outlined: 'accent',
  text: 'accent',
  danger: 'bad',
  light: 'white',
};

const LabelledButton = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy,
  disabled,
  spokenLabel = label,
  style,
}) => {
  const [press, isRunning] = useSingleFlight(onPress);
  const isBusy = Boolean(busy) || isRunning;
  const tone = VARIANT_TONES[variant];
  const { color } = TONES[tone];

  return (
    <Tappable
      label={spokenLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={busy ? undefined : press}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <BusyIndicator color={color} />}
      {!isBusy && icon && <Glyph name={icon} size={20} color={color} />}
      <AppText tone={tone} bold={variant === 'filled'} align="center" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
};

/** A labelled button. While the promise that `onPress` returns is open, it spins and ignores taps. */
export const ActionButton = memo(LabelledButton);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: PALETTE.accentStrong, borderColor: PALETTE.accentStrong },
  outlined: { backgroundColor: PALETTE.white, borderColor: PALETTE.accent },
  text: { borderColor: 'transparent' },
  danger: { backgroundColor: PALETTE.white, borderColor: PALETTE.bad },
  light: { borderColor: PALETTE.white },
});
