import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../globalStyles/metrics.js';
import { PALETTE } from '../globalStyles/palette.js';
import { AppText } from './AppText.js';

/** A white bordered section, under an orange ruled `title` that may have an `aside` to its right. */
export const DetailSection = ({ title, aside, children, style }) => (
  <View style={[styles.section, style]}>
    {title ? (
      <View style={styles.titleRow}>
        <AppText role="heading" tone="accent" bold style={styles.title}>
          {title}
        </AppText>
        {aside ? <View>{aside}</View> : null}
      </View>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: PALETTE.hairline,
    backgroundColor: PALETTE.white,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: PALETTE.accent,
  },
  title: { flex: 1 },
});
