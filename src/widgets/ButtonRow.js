import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../globalStyles/metrics.js';

/** Lays its children side by side in equal widths. */
export const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map(child => (
      <View key={child.key} style={styles.cell}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  cell: { flex: 1 },
});
