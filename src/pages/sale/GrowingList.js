import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TOUCH_SIZE } from '../../globalStyles/metrics.js';
import { PALETTE } from '../../globalStyles/palette.js';

const LEAST_ROW_HEIGHT = TOUCH_SIZE + 1;
const USUAL_SCREENFUL = 10;

const rowsIn = height => Math.ceil(height / LEAST_ROW_HEIGHT);

/**
 * The rows of `ids` as far down as can be seen, and more as it is scrolled. A `FlatList` would
 * draw and measure every row again when one is added at the top. Its `ref` has `showFirst()` and
 * `show(id)`.
 */
export const GrowingList = ({ ref, label, ids, renderRow }) => {
  const scroller = useRef(null);
  const [screenful, setScreenful] = useState(USUAL_SCREENFUL);
  const [scrolledRows, setScrolledRows] = useState(0);
  const [soughtId, setSoughtId] = useState(null);
  const shownIds = ids.slice(0, scrolledRows > 0 ? scrolledRows + 2 * screenful : screenful + 1);
  const scrollTo = y => scroller.current.scrollTo({ y, animated: false });
  const reach = rows => setScrolledRows(Math.max(scrolledRows, rows));

  useImperativeHandle(ref, () => ({
    showFirst: () => {
      if (scrolledRows === 0) return;
      scrollTo(0);
      setScrolledRows(0);
    },
    show: id => {
      reach(ids.indexOf(id));
      setSoughtId(id);
    },
  }));

  const arrive = ({ nativeEvent }) => {
    scrollTo(nativeEvent.layout.y);
    setSoughtId(null);
  };

  return (
    <ScrollView
      ref={scroller}
      role="list"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => reach(rowsIn(nativeEvent.contentOffset.y))}
      onLayout={({ nativeEvent }) =>
        setScreenful(Math.max(screenful, rowsIn(nativeEvent.layout.height)))
      }
      style={styles.list}
    >
      {shownIds.flatMap(id => [
        id === soughtId && <View key="mark" onLayout={arrive} style={styles.mark} />,
        renderRow(id),
      ])}
      {ids.length > shownIds.length && (
        <View style={{ height: (ids.length - shownIds.length) * LEAST_ROW_HEIGHT }} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, backgroundColor: PALETTE.white },
  mark: { height: 1, marginBottom: -1 },
});
