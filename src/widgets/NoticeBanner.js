import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../globalStyles/metrics.js';
import { TONES } from '../globalStyles/palette.js';
import { ActionButton } from './ActionButton.js';
import { AppText } from './AppText.js';
import { Glyph } from './Glyph.js';
import { Tappable } from './Tappable.js';

const TONE_ICONS = {
  plain: 'information-outline',
  accent: 'alert-outline',
  good: 'check-circle-outline',
  bad: 'alert-circle-outline',
};

/** A message in the flow of a page. It may carry an `action` button, or be tappable as a whole. */
export const NoticeBanner = ({ text, tone = 'plain', icon, action, onPress, style }) => {
  const { color, wash } = TONES[tone];
  const bannerStyle = [styles.banner, { backgroundColor: wash }, style];
  const message = (
    <>
      <Glyph name={icon ?? TONE_ICONS[tone]} size={20} color={color} />
      <AppText size="small" tone={tone} role={onPress ? undefined : 'alert'} style={styles.text}>
        {text}
      </AppText>
    </>
  );

  return onPress ? (
    <Tappable label={text} onPress={onPress} style={bannerStyle}>
      {message}
      <Glyph name="chevron-right" size={20} color={color} />
    </Tappable>
  ) : (
    <View aria-live="polite" style={bannerStyle}>
      {message}
      {action && <ActionButton variant="text" {...action} style={styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER_RADIUS,
  },
  text: { flex: 1, paddingVertical: SPACE.sm },
  action: { maxWidth: '45%', paddingHorizontal: 0 },
});
