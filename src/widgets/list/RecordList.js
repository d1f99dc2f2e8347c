import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { AppText } from '../AppText.js';
import { BusyIndicator } from '../BusyIndicator.js';
import { NoticeBanner } from '../NoticeBanner.js';
import { StateMessage } from '../StateMessage.js';
import { useSingleFlight } from '../useSingleFlight.js';
import { sortItems, withSectionTitles } from './arrangeRows.js';
import { ColumnHeader } from './ColumnHeader.js';
import { RecordRow } from './RecordRow.js';

const idOf = item => item.id;
const isSectionTitle = row => row.sectionTitle !== undefined;
const rowType = row => (isSectionTitle(row) ? 'section' : 'record');
// Rows are drawn this far past the screen. Every search and filter draws them all again.
const DRAW_DISTANCE = 150;
// New rows at the top, and new search results, must come into view.
const FOLLOW_THE_TOP = { disabled: true };

/**
 * A virtualised table of two-line rows. A column is `{ key, title?, text, subtext?, tag?, tone?,
 * sortBy?, align?, flex? }`, where all from `text` to `sortBy` are functions of the item.
 */
export const RecordList = ({
  items,
  columns,
  keyOf = idOf,
  onPressItem,
  renderAction,
  sectionOf,
  initialSort = null,
  header,
  empty,
  loading,
  errorText,
  staleText,
  onRefresh,
  onEndReached,
}) => {
  const { t } = useTranslation('common');
  const [sort, setSort] = useState(initialSort);
  const [refresh, isRefreshing] = useSingleFlight(onRefresh);
  const sortBy = columns.find(column => column.key === sort?.key)?.sortBy;

  const rows = useMemo(() => {
    const sorted = sortBy ? sortItems(items, sortBy, sort.descending) : items;
    return sectionOf ? withSectionTitles(sorted, sectionOf) : sorted;
  }, [items, sortBy, sort, sectionOf]);

  const renderRow = useCallback(
    ({ item, index }) =>
      isSectionTitle(item) ? (
        <AppText role="heading" size="small" tone="heading" bold style={styles.section}>
          {item.sectionTitle}
        </AppText>
      ) : (
        <RecordRow
          item={item}
          columns={columns}
          isStriped={index % 2 === 1}
          pendingLabel={t('pending')}
          onPress={onPressItem}
          renderAction={renderAction}
        />
      ),
    [columns, onPressItem, renderAction, t]
  );

  const toggleSort = key => setSort({ key, descending: sort?.key === key && !sort.descending });
  const retry = onRefresh && { label: t('retry'), onPress: onRefresh };
  const hasRows = rows.length > 0;
  const titles = hasRows && columns.some(column => column.title) && (
    <ColumnHeader columns={columns} sort={sort} onSort={toggleSort} />
  );

  const renderEmpty = () => {
    if (loading) return <BusyIndicator fill />;
    if (errorText)
      return <StateMessage icon="cloud-alert-outline" text={errorText} action={retry} />;
    return <StateMessage text={t('nothingFound')} {...empty} />;
  };

  return (
    <View style={styles.list}>
      {staleText ? <NoticeBanner icon="history" text={staleText} style={styles.notice} /> : null}
      {hasRows && errorText ? (
        <NoticeBanner tone="bad" text={errorText} action={retry} style={styles.notice} />
      ) : null}
      {!header && titles}
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row, index) => (isSectionTitle(row) ? `section ${index}` : keyOf(row))}
        getItemType={rowType}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          header ? (
            <>
              <View style={styles.header}>{header}</View>
              {titles}
            </>
          ) : null
        }
        ListEmptyComponent={<View style={styles.empty}>{renderEmpty()}</View>}
        ListFooterComponent={hasRows && loading ? <BusyIndicator fill /> : null}
        onRefresh={onRefresh && refresh}
        refreshing={isRefreshing}
        onEndReached={onEndReached}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, backgroundColor: PALETTE.white },
  header: { gap: SPACE.md, padding: SPACE.lg, backgroundColor: PALETTE.ground },
  notice: { borderRadius: 0, paddingHorizontal: SPACE.lg },
  section: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
    backgroundColor: PALETTE.panel,
  },
  empty: { paddingTop: SPACE.xl },
});
