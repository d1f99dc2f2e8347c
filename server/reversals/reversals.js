import { RuleError } from '../../domain/errors.js';
import { countAfter } from '../counts/counts.js';
import { toInstant } from '../storage/columns.js';

// A reversed entry stays where it is, with a `reversal`, and new ledger rows undo it. Unless
// something changes hands now, it never happened, so those rows take its moment among the counts.

/** Throws if this row of a payment, cash operation or goods receipt is reversed already. */
export const requireUnreversed = row => {
  if (!row.reversal) return;
  throw new RuleError('already_done', 'This is already reversed', { reason: 'alreadyReversed' });
};

/** The `reversal` that a request leaves on an entry. */
export const newReversal = ({ actor, at }, { reason, nothingChangedHands }) => ({
  reason,
  nothingChangedHands: nothingChangedHands ?? true,
  at: toInstant(at),
  by: actor.id,
  byName: actor.name,
});

/** The `{ accountId, name, at }` of each account that was counted after the `moment` of its entry. */
export const accountsCountedSince = async (tables, entries) => {
  const counted = [];
  for (const { accountId, accountName: name, moment } of entries) {
    const count = await countAfter(tables, accountId, moment);
    if (count) counted.push({ accountId, name, at: toInstant(count.at) });
  }
  return counted;
};
