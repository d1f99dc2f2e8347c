import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/**
 * A view that takes no taps just after it appears, or after `changedBy` changes. What one tap
 * brings under the finger would otherwise get the second half of a double tap.
 */
export const DoubleTapGuard = ({ changedBy = 0, style, ...viewProps }) => {
  const [settledAt, setSettledAt] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettledAt(changedBy), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [changedBy]);

  return <View {...viewProps} style={[style, settledAt !== changedBy && styles.untouchable]} />;
};

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
