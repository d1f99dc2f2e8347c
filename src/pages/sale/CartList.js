import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { removeLine } from '../../actions/cart.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { qtySet } from '../../reducers/cart.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { CartRow } from './CartRow.js';
import { useCartActions } from './useCartActions.js';
import { useTillErrorText } from './useTillErrorText.js';

const keyOfRow = row => row.line.id;

const scrollToLine = (list, lineId) => {
  const index = list.props.data.findIndex(row => row.line.id === lineId);
  if (index >= 0) list.scrollToIndex({ index, animated: false });
};

/** The cart's lines, the last one scanned first. Its `ref` has `showNewest()` and `showLine(id)`. */
export const CartList = ({ ref, cart, review, onEditPrice, onTyped }) => {
  const { t } = useTranslation('sale');
  const toast = useToast();
  const errorText = useTillErrorText();
  const { run, edit } = useCartActions();
  const list = useRef(null);
  const rows = useMemo(() => [...review.rows].reverse(), [review.rows]);
  const { refusal } = cart;

  useImperativeHandle(ref, () => ({
    showNewest: () => list.current.scrollToOffset({ offset: 0, animated: false }),
    showLine: lineId => scrollToLine(list.current, lineId),
  }));
  useEffect(() => {
    if (refusal?.lineId) scrollToLine(list.current, refusal.lineId);
  }, [refusal]);

  const handlers = useMemo(
    () => ({
      setQty: (line, qty) => edit(qtySet({ lineId: line.id, qty })),
      takeTyped: onTyped,
      editPrice: onEditPrice,
      remove: line => {
        const undo = run(removeLine(line.id));
        if (!undo) return;
        const action = { label: t('cart.undo'), onPress: () => run(undo) };
        toast(t('cart.removed', { name: line.name }), { action });
      },
    }),
    [edit, run, toast, t, onTyped, onEditPrice]
  );

  const renderRow = ({ item: row, index }) => {
    const problem = row.problem ?? (refusal?.lineId === row.line.id ? refusal : null);
    return (
      <CartRow
        line={row.line}
        price={row.price}
        total={row.total}
        currency={review.currency}
        listedPrice={row.listedPrice}
        isOverride={row.isOverride}
        problemText={problem && errorText(problem)}
        // Counted from the oldest line, so that a new one does not repaint the rest.
        isStriped={(rows.length - index) % 2 === 0}
        handlers={handlers}
      />
    );
  };

  return (
    <FlatList
      ref={list}
      role="list"
      aria-label={t('cart.title')}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOfRow}
      initialNumToRender={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
      style={styles.list}
    />
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, backgroundColor: PALETTE.white },
});
