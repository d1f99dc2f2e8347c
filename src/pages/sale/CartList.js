import { createContext, memo, use, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { removeLine, setLineQty } from '../../actions/cart.js';
import { PALETTE } from '../../globalStyles/palette.js';
import { useServices } from '../../hooks/useServices.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { qtyRefused } from '../../reducers/cart.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { CartRow } from './CartRow.js';
import { useCartActions } from './useCartActions.js';
import { useTillErrorText } from './useTillErrorText.js';

/** Gives the props of a line's row. The list holds only ids, so an edit does not render it. */
const RowPropsContext = createContext(null);

const RowOfLine = ({ lineId }) => <CartRow {...use(RowPropsContext)(lineId)} />;
const renderRow = ({ item }) => <RowOfLine lineId={item} />;
const itself = lineId => lineId;

const scrollToLine = (list, lineId) => {
  const index = list.props.data.indexOf(lineId);
  if (index >= 0) list.scrollToIndex({ index, animated: false });
};

const LineIdList = ({ ref, label, lineIds }) => (
  <FlatList
    ref={ref}
    role="list"
    aria-label={label}
    data={lineIds}
    renderItem={renderRow}
    keyExtractor={itself}
    initialNumToRender={6}
    windowSize={3}
    keyboardShouldPersistTaps="handled"
    onScrollToIndexFailed={({ index, averageItemLength }) =>
      ref.current.scrollToOffset({ offset: index * averageItemLength, animated: false })
    }
    style={styles.list}
  />
);

const SteadyList = memo(
  LineIdList,
  (before, after) => before.label === after.label && shallowEqual(before.lineIds, after.lineIds)
);

const CartLines = ({ ref, cart: { refusal }, review, onEditPrice, onRemoved, onTyped }) => {
  const { t } = useTranslation('sale');
  const format = useFormat();
  const words = useMemo(() => ({ t, format }), [t, format]);
  const { shop } = useServices();
  const toast = useToast();
  const errorText = useTillErrorText();
  const { run, edit } = useCartActions();
  const list = useRef(null);
  const commitTyping = useRef(null);
  const lineIds = review.rows.map(row => row.line.id);

  useImperativeHandle(ref, () => ({
    showNewest: () => list.current.scrollToOffset({ offset: 0, animated: false }),
    showLine: lineId => scrollToLine(list.current, lineId),
    finishTyping: () => commitTyping.current?.(),
  }));
  useEffect(() => {
    if (refusal?.lineId) scrollToLine(list.current, refusal.lineId);
  }, [refusal]);

  const handlers = useMemo(
    () => ({
      setQty: (line, qty) => run(setLineQty(line.id, qty)),
      refuseQty: (line, refused) => edit(qtyRefused({ lineId: line.id, ...refused })),
      noteTyping: commit => {
        commitTyping.current = commit;
      },
      takeTyped: onTyped,
      editPrice: onEditPrice,
      remove: line => {
        const undo = run(removeLine(line.id));
        if (!undo) return;
        onRemoved();
        const action = { label: t('cart.undo'), onPress: () => run(undo) };
        toast(t('cart.removed', { name: line.name }), { action });
      },
    }),
    [edit, run, toast, t, onTyped, onEditPrice, onRemoved]
  );

  const rowProps = lineId => {
    const index = lineIds.indexOf(lineId);
    const { line, price, total, listedPrice, discount, isOverride, problem } = review.rows[index];
    const cause = problem ?? (refusal?.lineId === lineId ? refusal : null);
    return {
      ...{ line, price, total, isOverride, handlers, words },
      serialCodes:
        line.serialId && (shop.get('serial', line.serialId)?.codes.join('\n') ?? line.serialCode),
      struckPrice: discount > 0 ? listedPrice : null,
      currency: review.currency,
      problemText: cause && errorText(cause),
      // Counted from the oldest line, so that a new one does not repaint the rest.
      isStriped: index % 2 === 1,
    };
  };

  return (
    <RowPropsContext value={rowProps}>
      <SteadyList ref={list} label={t('cart.title')} lineIds={[...lineIds].reverse()} />
    </RowPropsContext>
  );
};

/**
 * The cart's lines, the last one scanned first. Its `ref` has `showNewest()`, `showLine(id)`, and
 * `finishTyping()`, which makes a quantity that is being typed count.
 */
export const CartList = memo(CartLines);

const styles = StyleSheet.create({
  list: { flex: 1, backgroundColor: PALETTE.white },
});
