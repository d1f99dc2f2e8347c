import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../globalStyles/metrics.js';

/**
 * Lays its children side by side in equal widths. In large text each is as wide as its label, and
 * takes a row of its own if it must, so that no word is broken.
 */
export const ButtonRow = ({ children }) => {
  const isTextLarge = useWindowDimensions().fontScale > 1;

  return (
    <View style={[styles.row, isTextLarge && styles.wrapping]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={isTextLarge ? styles.fittedCell : styles.equalCell}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  wrapping: { flexWrap: 'wrap' },
  equalCell: { flex: 1 },
  fittedCell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
