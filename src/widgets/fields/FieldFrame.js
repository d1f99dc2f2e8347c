import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { AppText } from '../AppText.js';

/** What every field shares: the label above, an asterisk if required, the error or hint below. */
export const FieldFrame = ({ label, required, error, hint, style, children }) => (
  <View style={[styles.frame, style]}>
    {label ? (
      <AppText size="small" tone="secondary">
        {label}
        {required && (
          <AppText size="small" tone="accent">
            {' *'}
          </AppText>
        )}
      </AppText>
    ) : null}
    {children}
    {error || hint ? (
      <AppText
        size="small"
        tone={error ? 'bad' : 'secondary'}
        role={error ? 'alert' : undefined}
        aria-live="polite"
        style={styles.note}
      >
        {error || hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  frame: { marginBottom: SPACE.xs },
  note: { marginTop: SPACE.xs },
});
