import { invalidField } from '../../domain/errors.js';
import { parseInput } from '../commands/parseInput.js';
import { QUEUEABLE_ROUTES } from '../commands/queueableRoutes.js';
import { findRow } from '../records/findRecord.js';
import { describeWork } from './describeWork.js';

/** A sale's request with other accounts in place of some. Each keeps its currency, as amounts stay. */
const swapAccounts = async (tables, body, swaps) => {
  if (swaps.length === 0) return body;
  const field = 'correction.accounts';
  for (const { fromId, toId } of swaps) {
    const from = await tables.find('accounts', { id: fromId });
    const to = await findRow(tables, 'account', toId, { field });
    if (from && from.currency !== to.currency) throw invalidField(field, 'must keep the currency');
  }
  const swapped = entry => {
    const swap = swaps.find(({ fromId }) => fromId === entry?.accountId);
    return swap ? { ...entry, accountId: swap.toId } : entry;
  };
  const [change, exchange] = [body.change, body.exchange].map(swapped);
  return { ...swapped(body), tenders: body.tenders?.map?.(swapped), change, exchange };
};

const accountIdsIn = ({ accountId, toAccountId, tenders, change, exchange }) =>
  [
    accountId,
    toAccountId,
    ...[tenders, change, exchange].flat().map(entry => entry?.accountId),
  ].filter(Boolean);

/** What the owner changed in a command, for its maker: its amount, and the accounts that are new. */
const changesIn = async (tables, { kind, body: first }, body) => {
  const before = await describeWork(tables, { kind, body: first });
  const { amount, currency } = await describeWork(tables, { kind, body });
  const newIds = accountIdsIn(body).filter(id => !accountIdsIn(first).includes(id));
  const accountNames = (await tables.findAll('accounts', 'id', newIds)).map(({ name }) => name);
  const changes = {
    ...((amount !== before.amount || currency !== before.currency) && { amount, currency }),
    ...(accountNames.length > 0 && { accountNames }),
  };
  return Object.keys(changes).length > 0 ? changes : null;
};

/** Posts a held command, as corrected: in its maker's name and time, on the owner's authority. */
export const postHeldCommand = async (context, review, { correction, allowOverdraft }) => {
  const route = QUEUEABLE_ROUTES.find(({ queuedAs }) => queuedAs === review.kind);
  const maker = await context.tables.find('employees', { id: review.by });
  const body = parseInput(route.input, {
    ...(await swapAccounts(context.tables, review.body, correction?.accounts ?? [])),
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
  const record = await route.run(heldContext, body);
  return { record, corrected: await changesIn(context.tables, review, body) };
};
