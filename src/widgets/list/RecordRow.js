import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import useLatestCallback from 'use-latest-callback';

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

const RowOfCells = ({ cells, columns, isStriped, pendingLabel, onPress, action }) => {
  const spoken = cells.flatMap(({ text, subtext, tag }) => [text, subtext, tag?.label]);

  const content = columns.map((column, index) => (
    <View key={column.key} style={columnStyle(column, index)}>
      {cellWords(cells[index], column.align)}
      {index === 0 && pendingLabel && <PendingTag style={styles.tag} />}
    </View>
  ));

  return (
    <View style={[styles.row, isStriped && styles.striped]}>
      {onPress ? (
        <Tappable
          label={[...spoken, pendingLabel].filter(Boolean).join(', ')}
          onPress={onPress}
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

// A search, a sync or a reload hands over new objects for rows that read the same.
const readsTheSame = ({ cells, ...props }, { cells: nextCells, ...nextProps }) =>
  shallowEqual(props, nextProps) && JSON.stringify(cells) === JSON.stringify(nextCells);

const SteadyRow = memo(RowOfCells, readsTheSame);

const RowOfItem = ({ item, columns, isStriped, pendingLabel, onPress, renderAction }) => {
  const press = useLatestCallback(() => onPress(item));
  return (
    <SteadyRow
      cells={columns.map(column => readCell(column, item))}
      columns={columns}
      isStriped={isStriped}
      pendingLabel={item.pending ? pendingLabel : null}
      onPress={onPress && press}
      action={renderAction?.(item)}
    />
  );
};

/** One row of a table. It is drawn again only when its words change. */
export const RecordRow = memo(RowOfItem);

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
