import { StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';

/** The underlined row of a field: grey at rest, orange in focus, red in error. */
export const underlineStyle = ({ isFocused, error }) => [
  styles.row,
  isFocused && styles.focused,
  error ? styles.refused : null,
];

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    // The target is taller than its text, which would otherwise float away from the label.
    marginTop: -SPACE.xs,
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderColor: PALETTE.underline,
  },
  focused: { paddingBottom: 0, borderBottomWidth: 2, borderColor: PALETTE.accent },
  refused: { borderColor: PALETTE.bad },
});
