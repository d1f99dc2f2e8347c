import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { AppText } from '../AppText.js';
import { Glyph } from '../Glyph.js';
import { Tappable } from '../Tappable.js';
import { columnStyle } from './columnStyle.js';

const sortIcon = (sort, column) => {
  if (sort?.key !== column.key) return 'unfold-more-horizontal';
  return sort.descending ? 'arrow-down' : 'arrow-up';
};

const ColumnTitles = ({ columns, sort, onSort }) => {
  const { t } = useTranslation('common');
  return (
    <View style={styles.header}>
      {columns.map((column, index) => {
        const title = (
          <AppText size="small" tone="secondary" bold align={column.align} style={styles.title}>
            {column.title}
          </AppText>
        );
        return (
          <View key={column.key} style={columnStyle(column, index)}>
            {column.sortBy ? (
              <Tappable
                label={t('sortBy', { column: column.title })}
                onPress={() => onSort(column.key)}
                style={styles.sortable}
              >
                {title}
                <Glyph name={sortIcon(sort, column)} size={16} />
              </Tappable>
            ) : (
              title
            )}
          </View>
        );
      })}
    </View>
  );
};

/** The white row of column titles. A column with `sortBy` sorts when it is tapped. */
export const ColumnHeader = memo(ColumnTitles);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 40,
    paddingHorizontal: SPACE.lg,
    borderBottomWidth: 2,
    borderColor: PALETTE.panel,
    backgroundColor: PALETTE.white,
  },
  sortable: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  title: { flexShrink: 1 },
});
