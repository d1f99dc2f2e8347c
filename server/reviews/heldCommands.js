import { CASH_ROUTES } from '../cash/routes.js';
import { parseInput } from '../commands/parseInput.js';
import { CUSTOMER_ROUTES } from '../customers/routes.js';
import { PAYMENT_ROUTES } from '../payments/routes.js';
import { SALE_ROUTES } from '../sales/routes.js';

const QUEUEABLE_ROUTES = [...SALE_ROUTES, ...PAYMENT_ROUTES, ...CASH_ROUTES, ...CUSTOMER_ROUTES];

/** Posts a held command, as corrected: in its maker's name and time, on the owner's authority. */
export const postHeldCommand = async (context, review, { correction, allowOverdraft }) => {
  const route = QUEUEABLE_ROUTES.find(({ queuedAs }) => queuedAs === review.kind);
  const maker = await context.store.find('employees', { id: review.by });
  const body = parseInput(route.input, {
    ...review.body,
    // Only an owner's own override stands. Any other low price is flagged once the sale posts.
    allowBelowMin: maker.role === 'owner' && review.body.allowBelowMin,
    allowOverdraft,
    ...correction,
  });
  const heldContext = context.forHeldCommand({
    actor: { ...maker, role: 'owner' },
    clientId: body.clientId,
    at: Date.parse(review.at),
    lenient: route.postsFlagged,
  });
  return route.run(heldContext, body);
};
