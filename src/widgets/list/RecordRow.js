import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { AppText } from '../AppText.js';
import { PendingTag } from '../PendingTag.js';
import { StatusTag } from '../StatusTag.js';
import { Tappable } from '../Tappable.js';
import { columnStyle } from './columnStyle.js';

const readCell = (column, item) => ({
  text: column.text?.(item),
  subtext: column.subtext?.(item),
  tag: column.tag?.(item),
  tone: column.tone?.(item) ?? 'heading',
});

const cellWords = ({ text, subtext, tag, tone }, align) => (
  <>
    {text ? (
      <AppText tone={tone} align={align} style={styles.words}>
        {text}
      </AppText>
    ) : null}
    {subtext ? (
      <AppText size="small" tone="secondary" align={align} style={styles.words}>
        {subtext}
      </AppText>
    ) : null}
    {tag ? <StatusTag {...tag} style={[styles.tag, align === 'right' && styles.tagRight]} /> : null}
  </>
);

const RowOfCells = ({ item, columns, isStriped, pendingLabel, onPress, renderAction }) => {
  const cells = columns.map(column => readCell(column, item));
  const spoken = cells.flatMap(({ text, subtext, tag }) => [text, subtext, tag?.label]);
  const action = renderAction?.(item);

  const content = columns.map((column, index) => (
    <View key={column.key} style={columnStyle(column, index)}>
      {cellWords(cells[index], column.align)}
      {index === 0 && item.pending && <PendingTag style={styles.tag} />}
    </View>
  ));

  return (
    <View style={[styles.row, isStriped && styles.striped]}>
      {onPress ? (
        <Tappable
          label={[...spoken, item.pending && pendingLabel].filter(Boolean).join(', ')}
          onPress={() => onPress(item)}
          pressedStyle={styles.pressed}
          style={styles.cells}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.cells}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
};

// A search or a sync hands over new objects for rows that have not changed.
const isSameRow = ({ item, ...props }, { item: nextItem, ...nextProps }) =>
  shallowEqual(item, nextItem) && shallowEqual(props, nextProps);

/** One row of a `RecordList`. It renders again only when its item or the columns change. */
export const RecordRow = memo(RowOfCells, isSameRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: PALETTE.panel,
    backgroundColor: PALETTE.white,
  },
  striped: { backgroundColor: PALETTE.ground },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  pressed: { backgroundColor: PALETTE.panel },
  words: { maxWidth: '100%' },
  tag: { marginTop: 2 },
  tagRight: { alignSelf: 'flex-end' },
  action: { justifyContent: 'center', paddingRight: SPACE.sm },
});
