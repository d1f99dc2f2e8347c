import { StyleSheet, Text } from 'react-native';

import { TONES } from '../globalStyles/palette.js';
import { TEXT_SIZES, TYPEFACE } from '../globalStyles/typography.js';

/** All text in the app: a size from the type scale, a tone, and optionally bold. */
export const AppText = ({ size = 'body', tone = 'plain', bold, align, style, ...textProps }) => (
  <Text
    {...textProps}
    style={[
      bold ? styles.bold : styles.regular,
      TEXT_SIZES[size],
      { color: TONES[tone].color, textAlign: align },
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  regular: { fontFamily: TYPEFACE.regular },
  bold: { fontFamily: TYPEFACE.bold },
});
