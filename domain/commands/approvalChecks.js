import { approvalStateAt, isAskedFor } from '../approvals.js';
import { forbidden } from '../errors.js';

const WHY_NOT = {
  other: 'The owner was not asked about this',
  waiting: 'The owner has not answered yet',
  refused: 'The owner refused this',
  spent: 'This approval has been used',
  lapsed: 'This approval has lapsed: ask again',
};

const UNAPPROVED = { approver: null, entries: [] };

/** The key of the approval that a command names, for its `reads`. */
export const approvalKey = ({ approvalId }) => ['approval', approvalId];

/**
 * The owner who allowed a `command` with this body, as `approver`, and the `entries` that spend
 * their approval. One that does not cover it at its own time is noted, and gives no approver.
 */
export const checkApproval = (books, command, body, { at, actor }) => {
  if (!body.approvalId) return UNAPPROVED;
  const approval = books.get(...approvalKey(body));
  const isItsOwn = approval?.by === actor.id && isAskedFor(approval, command, body);
  const state = isItsOwn ? approvalStateAt(approval, at) : 'other';
  if (state !== 'allowed') {
    books.note(forbidden(WHY_NOT[state], { field: 'approvalId', reason: 'notApproved', state }));
    return UNAPPROVED;
  }
  const { by: id, byName: name } = approval.decision;
  const spent = { kind: 'record', type: 'approval', record: { ...approval, state: 'spent' } };
  return { approver: { id, name }, entries: [spent] };
};
