import { StyleSheet } from 'react-native';

import { CORNER_RADIUS } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { BusyIndicator } from './BusyIndicator.js';
import { Glyph } from './Glyph.js';
import { Tappable } from './Tappable.js';
import { useSingleFlight } from './useSingleFlight.js';

/** An icon-only button; `label` is what a screen reader says. */
export const GlyphButton = ({ icon, onPress, variant = 'bare', color, style, ...rest }) => {
  const [press, isRunning] = useSingleFlight(onPress);
  const tint = color ?? (variant === 'filled' ? PALETTE.white : PALETTE.accent);

  return (
    <Tappable {...rest} onPress={press} style={[styles.bare, styles[variant], style]}>
      {isRunning ? <BusyIndicator color={tint} /> : <Glyph name={icon} color={tint} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  bare: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
  outlined: { borderWidth: 1, borderColor: PALETTE.accent, backgroundColor: PALETTE.white },
  filled: { backgroundColor: PALETTE.accentStrong },
});
