import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER_RADIUS } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { BusyIndicator } from './BusyIndicator.js';
import { Glyph } from './Glyph.js';
import { Tappable } from './Tappable.js';
import { useSingleFlight } from './useSingleFlight.js';

const IconOnlyButton = ({ icon, onPress, outlined, color = PALETTE.accent, ...rest }) => {
  const [press, isRunning] = useSingleFlight(onPress);

  return (
    <Tappable {...rest} onPress={press} style={[styles.button, outlined && styles.outlined]}>
      {isRunning ? <BusyIndicator color={color} /> : <Glyph name={icon} color={color} />}
    </Tappable>
  );
};

/** An icon-only button; `label` is what a screen reader says. */
export const GlyphButton = memo(IconOnlyButton);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS },
  outlined: { borderWidth: 1, borderColor: PALETTE.accent, backgroundColor: PALETTE.white },
});
