import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { TONES } from '../globalStyles/palette.js';
import { TEXT_SIZES, TYPEFACE } from '../globalStyles/typography.js';

const StyledText = ({ size = 'body', tone = 'plain', bold, align, style, ...textProps }) => (
  <Text
    {...textProps}
    style={[bold ? styles.bold : styles.regular, sizes[size], tones[tone], styles[align], style]}
  />
);

/** All text in the app: a size from the type scale, a tone, and optionally bold. */
export const AppText = memo(StyledText);

// Declared once, as the browser build works out any other style anew at each render.
const sizes = StyleSheet.create(TEXT_SIZES);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(TONES).map(([tone, { color }]) => [tone, { color }]))
);
const styles = StyleSheet.create({
  regular: { fontFamily: TYPEFACE.regular },
  bold: { fontFamily: TYPEFACE.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
