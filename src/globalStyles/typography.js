import { PALETTE } from './palette.js';

/** Bold is a family of its own: with a bundled font, `fontWeight` differs between platforms. */
export const TYPEFACE = { regular: 'RobotoSlab-Regular', bold: 'RobotoSlab-Bold' };

/** The type scale. */
export const TEXT_SIZES = {
  tab: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24 },
  title: { fontSize: 22, lineHeight: 28 },
  total: { fontSize: 28, lineHeight: 36 },
};

/** Text inside any input. Its underline shows focus, so the browser's outline is turned off. */
export const INPUT_TEXT = {
  fontFamily: TYPEFACE.regular,
  fontSize: TEXT_SIZES.heading.fontSize,
  color: PALETTE.heading,
  paddingVertical: 0,
  paddingHorizontal: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
