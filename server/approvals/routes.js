import { APPROVAL_MS, approvalStateAt } from '../../domain/approvals.js';
import { madeFields } from '../../domain/commands/entries.js';
import { RuleError, notFound } from '../../domain/errors.js';
import { OWNER, SELLERS } from '../../domain/roles.js';
import {
  approvalSchema,
  decisionSchema,
  ownPinSchema,
  pinEntrySchema,
} from '../../domain/schemas/approvals.js';
import { command, lookup } from '../commands/defineRoute.js';
import { claimId, findRow } from '../records/findRecord.js';
import { markUsed } from '../records/referTo.js';
import { storedRecord, toInstant } from '../storage/columns.js';
import { listedApprovalRows, saveApproval } from './approvalRows.js';
import { findPinOwner, hashOwnPin, setOwnPin } from './ownerPin.js';
import { showRequest } from './showRequest.js';

const LISTED_MS = 24 * 60 * 60 * 1000;

/** Takes off the phones the approvals that are a day old, and those that a new request replaces. */
const unlistEarlier = async (context, subject) => {
  const { tables, now } = context;
  const listed = listedApprovalRows(tables).clearSelect().select('id');
  const rows = await listed
    .where('listedAt', '<', now - LISTED_MS)
    .union(listed.where('subject', '=', subject).where('listedAt', '<=', now))
    .execute();
  const ids = rows.map(({ id }) => id);
  await tables.updateAll('approvals', 'id', ids, { listedAt: null });
  for (const id of ids) context.touch('approval', id);
};

const ask = async (context, request) => {
  const { tables, actor, now } = context;
  const { command: kind, body } = request;
  const id = await claimId(context, 'approval', request.id);
  const record = {
    id,
    command: kind,
    body,
    shown: request.shown ?? (await showRequest(context, request)),
    ...madeFields(context),
    state: 'waiting',
    decision: null,
    expiresAt: toInstant(now + APPROVAL_MS),
  };
  const subject = [actor.id, kind, body.saleId ?? body.id ?? body.clientId ?? id].join(' ');
  await unlistEarlier(context, subject);
  const { warehouseId } = await tables.find('employees', { id: actor.id });
  const row = { id, subject, warehouseId, listedAt: now, record: JSON.stringify(record) };
  await tables.insert('approvals', row);
  context.touch('approval', id);
  return record;
};

/** The approval in the path, as it stands now. A cashier finds only their own. */
const findApproval = async ({ tables, id, actor, now }) => {
  const approval = storedRecord(await findRow(tables, 'approval', id));
  if (actor.role !== 'owner' && approval.by !== actor.id) throw notFound('approval');
  return { ...approval, state: approvalStateAt(approval, now) };
};

const decide = async (context, owner, { allow, byPin }) => {
  const approval = await findApproval(context);
  if (approval.decision) throw new RuleError('already_done', 'This request is already answered');
  if (approval.state === 'lapsed') {
    throw new RuleError('approval_lapsed', 'This request has lapsed: the cashier can ask again');
  }
  return saveApproval(context, {
    ...approval,
    state: allow ? 'allowed' : 'refused',
    decision: { ...madeFields({ at: context.now, actor: owner }), byPin },
    expiresAt: toInstant(context.now + APPROVAL_MS),
  });
};

const allowByPin = async (context, { ownerId }) => {
  const owner = await findRow(context.tables, 'employee', ownerId);
  await markUsed(context, 'employee', owner);
  return decide(context, owner, { allow: true, byPin: true });
};

export const APPROVAL_ROUTES = [
  command('POST /approvals', {
    summary: 'Ask the owner to allow one sale under the minimum, or one return',
    roles: SELLERS,
    schema: approvalSchema,
    creates: true,
    againWith: ({ shown }) => ({ shown }),
    run: ask,
  }),
  lookup('GET /approvals/:id', {
    summary: 'Read a request, with its state and what the owner is shown',
    roles: SELLERS,
    run: findApproval,
  }),
  command('POST /approvals/:id/decision', {
    summary: 'Allow or refuse a request',
    roles: OWNER,
    schema: decisionSchema,
    run: (context, { allow }) => decide(context, context.actor, { allow, byPin: false }),
  }),
  command('POST /approvals/:id/pin', {
    summary: "Allow your own request with an owner's PIN",
    roles: SELLERS,
    schema: pinEntrySchema,
    // A re-sent one has no PIN. Its proof vouches for the answer, which names the owner.
    prepare: async (services, { pin, clientId }, sender) => ({
      clientId,
      ownerId: sender.isResending ? null : await findPinOwner(services, pin, sender),
    }),
    againWith: ({ decision }) => ({ ownerId: decision.by }),
    run: allowByPin,
  }),
  command('PUT /employees/me/pin', {
    summary: 'Set or remove the PIN with which you approve at a till',
    roles: OWNER,
    schema: ownPinSchema,
    prepare: hashOwnPin,
    run: setOwnPin,
  }),
];
