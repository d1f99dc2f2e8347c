import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';

/** A bar filled to `done` of `total`. */
export const ProgressTrack = ({ label, done, total }) => {
  const percent = total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: CORNER_RADIUS, backgroundColor: PALETTE.panel },
  fill: { height: 8, backgroundColor: PALETTE.accent },
});
