import { ScrollView, StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { AppText } from './AppText.js';
import { Glyph } from './Glyph.js';
import { Tappable } from './Tappable.js';

/** One chip. With `chosen` left out it is a plain button; with it, one of a set of choices. */
export const ChoiceChip = ({ label, spokenLabel = label, icon, chosen, role, ...rest }) => (
  <Tappable
    {...rest}
    label={spokenLabel}
    role={role}
    aria-checked={role === 'radio' ? chosen : undefined}
    style={styles.target}
  >
    <View style={[styles.chip, chosen && styles.chosen]}>
      {icon && <Glyph name={icon} size={18} />}
      <AppText size="small" tone={chosen ? 'accent' : 'plain'} bold={chosen} style={styles.label}>
        {label}
      </AppText>
    </View>
  </Tappable>
);

/** Chips that wrap, or `scroll` sideways in one line. Options are `{ value, label, icon? }`. */
export const ChoiceChips = ({ label, options, value, onChange, scroll }) => {
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, !scroll && styles.wrap]}>
      {options.map(option => (
        <ChoiceChip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 40,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: PALETTE.underline,
    backgroundColor: PALETTE.white,
  },
  chosen: { borderColor: PALETTE.accent, backgroundColor: PALETTE.accentWash },
  label: { flexShrink: 1 },
});
