import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER_RADIUS, SPACE } from '../../globalStyles/metrics.js';
import { PALETTE, TONES } from '../../globalStyles/palette.js';
import { AppText } from '../../widgets/AppText.js';
import { Tappable } from '../../widgets/Tappable.js';

const Row = ({ place, name, stock, price, tag, tagTone, onPress }) => (
  <Tappable
    label={[name, stock, price, tag].filter(Boolean).join(', ')}
    onPress={() => onPress(place)}
    pressedStyle={styles.pressed}
    style={[styles.row, place % 2 === 1 && styles.striped]}
  >
    <AppText tone="heading" style={styles.left}>
      {name}
    </AppText>
    <AppText tone="heading" style={styles.right}>
      {price}
    </AppText>
    <AppText size="small" tone="secondary" style={styles.left}>
      {stock}
    </AppText>
    {tag ? (
      <AppText
        size="small"
        tone={tagTone}
        style={[styles.right, styles.tag, { backgroundColor: TONES[tagTone].wash }]}
      >
        {tag}
      </AppText>
    ) : null}
  </Tappable>
);

/** Goods to tap. A keystroke rewrites every such row, so it is one view, and its props are words. */
export const OfferRow = memo(Row);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: PALETTE.panel,
    backgroundColor: PALETTE.white,
  },
  striped: { backgroundColor: PALETTE.ground },
  pressed: { backgroundColor: PALETTE.panel },
  // Two of these never share a line, so the name and the stock each start one.
  left: { flexGrow: 1, flexBasis: '50%', minWidth: 0 },
  right: { marginLeft: 'auto' },
  tag: { paddingHorizontal: 6, borderRadius: CORNER_RADIUS },
});
