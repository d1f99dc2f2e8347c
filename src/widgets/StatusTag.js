import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../globalStyles/metrics.js';
import { TONES } from '../globalStyles/palette.js';
import { AppText } from './AppText.js';
import { Glyph } from './Glyph.js';

/** A status as a word on a wash of its tone, so that colour never speaks alone. */
export const StatusTag = ({ label, tone = 'plain', icon, style }) => (
  <View style={[styles.tag, { backgroundColor: TONES[tone].wash }, style]}>
    {icon && <Glyph name={icon} size={14} color={TONES[tone].color} />}
    <AppText size="small" tone={tone} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: CORNER_RADIUS,
  },
  label: { flexShrink: 1 },
});
