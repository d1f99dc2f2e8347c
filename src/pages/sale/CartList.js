import { memo, use, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { removeLine, setLineQty } from '../../actions/cart.js';
import { useFormat } from '../../parts/wording/useFormat.js';
import { qtyRefused } from '../../reducers/cart.js';
import { useToast } from '../../widgets/overlay/useToast.js';
import { CartRow } from './CartRow.js';
import { GrowingList } from './GrowingList.js';
import { useCartActions } from './useCartActions.js';
import { TillContext } from './useTill.js';
import { useTillErrorText } from './useTillErrorText.js';

const CartLines = ({ ref, onEditPrice, onRemoved, onTyped }) => {
  const {
    cart: { refusal },
    review,
    context: { shop },
  } = use(TillContext);
  const { t } = useTranslation('sale');
  const format = useFormat();
  const words = useMemo(() => ({ t, format }), [t, format]);
  const toast = useToast();
  const errorText = useTillErrorText();
  const { run, edit } = useCartActions();
  const list = useRef(null);
  const commitTyping = useRef(null);
  const lineIds = review.rows.map(row => row.line.id);

  useEffect(() => {
    if (refusal?.lineId) list.current.show(refusal.lineId);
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

  useImperativeHandle(ref, () => ({
    showNewest: () => list.current.showFirst(),
    showLine: lineId => list.current.show(lineId),
    finishTyping: () => commitTyping.current?.(),
    remove: handlers.remove,
  }));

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
    <GrowingList
      ref={list}
      label={t('cart.title')}
      ids={[...lineIds].reverse()}
      renderRow={lineId => <CartRow key={lineId} {...rowProps(lineId)} />}
    />
  );
};

/**
 * The cart's lines, the last one scanned first. Its `ref` has `showNewest()`, `showLine(id)`, `remove(line)`, and
 * `finishTyping()`, which makes a quantity that is being typed count.
 */
export const CartList = memo(CartLines);
