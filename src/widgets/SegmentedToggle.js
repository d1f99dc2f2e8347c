import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { AppText } from './AppText.js';
import { Tappable } from './Tappable.js';

const Segments = ({ label, options, value, onChange, style }) => (
  <View role="radiogroup" aria-label={label} style={[styles.bar, style]}>
    {options.map(option => {
      const isChosen = option.value === value;
      return (
        <Tappable
          key={String(option.value)}
          role="radio"
          label={option.label}
          aria-checked={isChosen}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          style={[styles.segment, segmentWidths[options.length], isChosen && styles.chosen]}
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

// The least width of a segment, by how many there are. A long label makes its own segment wider than
// the rest, or takes a row of its own, so that no word is broken in large text.
const segmentWidths = StyleSheet.create({
  2: { minWidth: '40%' },
  3: { minWidth: '26%' },
  4: { minWidth: '19%' },
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: PALETTE.accent,
    backgroundColor: PALETTE.white,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    // Dividers, which the bar clips at its own edges.
    borderLeftWidth: 1,
    borderTopWidth: 1,
    marginLeft: -1,
    marginTop: -1,
    borderColor: PALETTE.accent,
  },
  chosen: { backgroundColor: PALETTE.accentStrong },
});
