import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isMeasured } from '../../../domain/quantity.js';
import { qtyLeft } from '../../../domain/returns.js';
import { useShop } from '../../hooks/useShop.js';
import { selectSeller } from '../../selectors/carts.js';
import { planReturn, refundWays, usualRefundWay } from '../../till/returnPlan.js';
import { sellingWarehouses } from '../../till/tillView.js';

/** The reasons that are a tap away. Any other is typed. */
export const REASONS = ['changedMind', 'faulty', 'other'];

/** A newly ticked line: one piece, or all of what was weighed or measured. */
export const firstPick = (sale, index) => ({
  qty: isMeasured(sale.lines[index].unit) ? qtyLeft(sale, index) : 1,
});

const firstPicks = (sale, serialId) => {
  const open = [...sale.lines.keys()].filter(index => qtyLeft(sale, index) > 0);
  const isMeant = index =>
    open.length === 1 || (serialId && sale.lines[index].serialId === serialId);
  return Object.fromEntries(open.filter(isMeant).map(index => [index, firstPick(sale, index)]));
};

const chosenIn = ({ lines, reason, accountId, warehouseId }, t) => {
  const reasonKey = REASONS.find(key => key === 'other' || t(`reasons.${key}`) === reason);
  const picks = lines.map(({ line, qty, restock }) => [line, { qty, isFaulty: restock === false }]);
  const typedReason = reasonKey === 'other' ? reason : '';
  return { picks: Object.fromEntries(picks), reasonKey, typedReason, accountId, warehouseId };
};

/**
 * What has been chosen for a return of a sale, as `draft` and `change(fields)`, with its `plan`.
 * What has not been chosen follows the sale and the till.
 */
export const useReturnDraft = (sale, { serialId, asked }) => {
  const { t } = useTranslation('returns');
  const seller = useSelector(selectSeller);
  const context = useShop(shop => ({ ...seller, shop, now: shop.now() }), [seller]);
  const [chosen, setChosen] = useState(() =>
    asked ? chosenIn(asked, t) : { picks: firstPicks(sale, serialId), typedReason: '' }
  );
  const change = fields => setChosen(before => ({ ...before, ...fields }));
  const pick = (index, fields) =>
    setChosen(before => ({
      ...before,
      picks: { ...before.picks, [index]: fields && { ...before.picks[index], ...fields } },
    }));

  const warehouses = sellingWarehouses(context);
  const warehouseId = [
    chosen.warehouseId,
    seller.chosenWarehouseId,
    sale.warehouseId,
    warehouses[0]?.id,
  ].find(wanted => warehouses.some(({ id }) => id === wanted));
  const ways = refundWays(warehouseId, context);
  const way =
    ways.find(({ account }) => account.id === chosen.accountId) ?? usualRefundWay(sale, ways);
  const picks = sale.lines.map((_, index) => {
    const own = qtyLeft(sale, index) > 0 && chosen.picks[index];
    return own ? { isFaulty: chosen.reasonKey === 'faulty', ...own } : null;
  });
  const lines = picks.flatMap((each, line) =>
    each ? { line, qty: each.qty, restock: !each.isFaulty } : []
  );
  const reason =
    chosen.reasonKey === 'other'
      ? chosen.typedReason.trim()
      : chosen.reasonKey && t(`reasons.${chosen.reasonKey}`);
  const request = { lines, reason, warehouseId, accountId: way?.account.id };

  return {
    draft: { ...chosen, ...request, picks, warehouses, ways },
    plan: lines.length > 0 ? planReturn(sale, request, context) : {},
    change,
    pick,
  };
};
