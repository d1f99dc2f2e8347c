/** Every colour in the app. `accent` is for icons and lines; text and fills take `accentStrong`. */
export const PALETTE = {
  accent: '#e95c30',
  accentStrong: '#bf4018',
  accentWash: '#fdf1ec',
  selection: 'rgba(233, 92, 48, 0.45)',
  heading: '#333333',
  text: '#4a4a4a',
  secondary: '#6b6d6f',
  ground: '#f8fbfe',
  panel: '#ecf3fc',
  white: '#ffffff',
  hairline: 'rgba(0, 0, 0, 0.1)',
  underline: '#909192',
  charcoal: '#333333',
  onCharcoal: '#d6d8d9',
  accentOnCharcoal: '#ffa685',
  scrim: 'rgba(51, 51, 51, 0.45)',
  good: '#187a14',
  goodWash: '#eef8ed',
  bad: '#c62828',
  badWash: '#fef0ef',
};

/** What a `tone` prop means: the colour of the words, and the wash that may lie behind them. */
export const TONES = {
  plain: { color: PALETTE.text, wash: PALETTE.panel },
  heading: { color: PALETTE.heading, wash: PALETTE.panel },
  secondary: { color: PALETTE.secondary, wash: PALETTE.panel },
  accent: { color: PALETTE.accentStrong, wash: PALETTE.accentWash },
  good: { color: PALETTE.good, wash: PALETTE.goodWash },
  bad: { color: PALETTE.bad, wash: PALETTE.badWash },
  white: { color: PALETTE.white, wash: PALETTE.charcoal },
  dim: { color: PALETTE.onCharcoal, wash: PALETTE.charcoal },
};
