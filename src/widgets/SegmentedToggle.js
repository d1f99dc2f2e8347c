import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { AppText } from './AppText.js';
import { Tappable } from './Tappable.js';

const Segments = ({ label, options, value, onChange, style }) => (
  <View role="radiogroup" aria-label={label} style={[styles.bar, style]}>
    {options.map((option, index) => {
      const isChosen = option.value === value;
      return (
        <Tappable
          key={String(option.value)}
          role="radio"
          label={option.label}
          aria-checked={isChosen}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          style={[styles.segment, index > 0 && styles.divided, isChosen && styles.chosen]}
        >
          <AppText size="small" align="center" tone={isChosen ? 'white' : 'accent'} bold={isChosen}>
            {option.label}
          </AppText>
        </Tappable>
      );
    })}
  </View>
);

/** A bar of two to four segments, one of them chosen. Options are `{ value, label, disabled? }`. */
export const SegmentedToggle = memo(Segments);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: PALETTE.accent,
    backgroundColor: PALETTE.white,
  },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs },
  divided: { borderLeftWidth: 1, borderColor: PALETTE.accent },
  chosen: { backgroundColor: PALETTE.accentStrong },
});
