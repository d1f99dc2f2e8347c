import { invalidField } from '../../domain/errors.js';
import { parseInput } from '../commands/parseInput.js';
import { QUEUEABLE_ROUTES } from '../commands/queueableRoutes.js';
import { findRow } from '../records/findRecord.js';

/** A sale's request with other accounts in place of some. Each keeps its currency, as amounts stay. */
const swapAccounts = async (store, body, swaps) => {
  if (swaps.length === 0) return body;
  const field = 'correction.accounts';
  for (const { fromId, toId } of swaps) {
    const from = await store.find('accounts', { id: fromId });
    const to = await findRow(store, 'account', toId, { field });
    if (from && from.currency !== to.currency) throw invalidField(field, 'must keep the currency');
  }
  const swapped = entry => {
    const swap = swaps.find(({ fromId }) => fromId === entry?.accountId);
    return swap ? { ...entry, accountId: swap.toId } : entry;
  };
  return { ...swapped(body), tenders: body.tenders?.map?.(swapped), change: swapped(body.change) };
};

/** Posts a held command, as corrected: in its maker's name and time, on the owner's authority. */
export const postHeldCommand = async (context, review, { correction, allowOverdraft }) => {
  const route = QUEUEABLE_ROUTES.find(({ queuedAs }) => queuedAs === review.kind);
  const maker = await context.store.find('employees', { id: review.by });
  const body = parseInput(route.input, {
    ...(await swapAccounts(context.store, review.body, correction?.accounts ?? [])),
    // Only an owner's own override stands. Any other low price is flagged once the sale posts.
    allowBelowMin: maker.role === 'owner' && review.body.allowBelowMin,
    allowOverdraft,
    ...correction,
  });
  const heldContext = context.forHeldCommand({
    actor: { ...maker, role: 'owner', confirmedBy: context.actor.id },
    clientId: body.clientId,
    at: Date.parse(review.at),
  });
  return route.run(heldContext, body);
};
