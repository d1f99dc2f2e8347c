import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

// An IMEI's width. A button that would leave the message less goes below it.
const LEAST_TEXT_WIDTH = 120;
const ACTION_PERCENT = 45;

/** A message in the flow of a page. It may carry an `action` button, or be tappable as a whole. */
export const NoticeBanner = ({ text, tone = 'plain', icon, action, onPress, style }) => {
  const { color, wash } = TONES[tone];
  const { fontScale } = useWindowDimensions();
  const textStyle = action
    ? [styles.textByAction, { flexBasis: LEAST_TEXT_WIDTH * fontScale }]
    : styles.text;
  const bannerStyle = [styles.banner, action && styles.wrapping, { backgroundColor: wash }, style];
  const message = (
    <>
      <Glyph name={icon ?? TONE_ICONS[tone]} size={20} color={color} />
      <AppText size="small" tone={tone} role={onPress ? undefined : 'alert'} style={textStyle}>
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
      {action && (
        <ActionButton
          variant="text"
          {...action}
          style={[styles.action, { maxWidth: `${Math.min(100, ACTION_PERCENT * fontScale)}%` }]}
        />
      )}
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
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  textByAction: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.sm },
  action: { marginLeft: 'auto', paddingHorizontal: 0 },
});
