import { contractRemaining } from '../../domain/contracts.js';
import { cancelContract, openContract } from '../contracts/contracts.js';
import { readContract } from '../contracts/routes.js';
import { addToBalance } from '../records/balances.js';
import { claimId, findRow, inUse } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { takeNumber } from '../restore/numbers.js';
import { newReversal, requireUnreversed } from '../reversals/reversals.js';
import { toInstant } from '../storage/columns.js';
import { whereGiven } from '../storage/companyTables.js';
import { readPage } from '../storage/paging.js';

// An opening is what a customer owed before these books began: a debt, or a running contract, whose
// id it shares. Its `amount` is what was still owed. It moves no goods and no money.

const toOpening = ({ id, kind, customerId, amount, note, at, by, reversal }) => ({
  id,
  kind,
  customerId,
  amount,
  note,
  at: toInstant(at),
  by,
  ...(reversal && { reversal: JSON.parse(reversal) }),
});

const saveOpening = async (context, { id, customerId, note = null }, figures) => {
  const { tables, seq, at, actor } = context;
  await referTo(context, 'customer', customerId, { field: 'customerId' });
  const row = {
    id: await claimId(context, 'opening', id),
    customerId,
    note,
    seq,
    at,
    by: actor.id,
  };
  await tables.insert('openings', { ...row, ...figures });
  return toOpening({ ...row, ...figures });
};

export const enterOldDebt = async (context, body) => {
  const { customerId, amount } = body;
  const opening = await saveOpening(context, body, { kind: 'debt', amount, paid: 0 });
  await addToBalance(context, 'customer', customerId, amount);
  return opening;
};

export const enterOldContract = async (context, body) => {
  const { customerId, total, downPayment, months, startDate, paid } = body;
  const terms = { customerId, total, downPayment, months, startDate, paid };
  const id = await claimId(context, 'contract', body.id);
  const figures = { kind: 'contract', amount: contractRemaining(terms), paid };
  await saveOpening(context, { ...body, id }, figures);
  await openContract(context, { ...terms, id, number: await takeNumber(context, 'contracts') });
  return readContract({ tables: context.tables, actor: context.actor, today: context.today, id });
};

/** Takes back an opening that was entered wrongly, unless money that was taken since rests on it. */
export const reverseOpening = async (context, body) => {
  const { tables, id } = context;
  const row = await findRow(tables, 'opening', id);
  requireUnreversed(row);
  const isDebt = row.kind === 'debt';
  const isPaidOn = isDebt
    ? (await findRow(tables, 'customer', row.customerId)).balance < row.amount
    : (await findRow(tables, 'contract', id)).paid > row.paid;
  if (isPaidOn) throw inUse('Payments on this must be reversed first', { reason: 'openingPaidOn' });

  if (isDebt) await addToBalance(context, 'customer', row.customerId, -row.amount);
  else await cancelContract(context, id);
  const reversal = JSON.stringify(newReversal(context, body));
  await tables.update('openings', { id }, { reversal });
  return toOpening({ ...row, reversal });
};

export const listOpenings = ({ tables }, { customerId, ...page }) =>
  readPage(tables.from('openings').selectAll().$call(whereGiven({ customerId })), page, {
    order: ['seq'],
    direction: 'desc',
    toRecord: toOpening,
  });

/** A query for the openings of a kind that have not been reversed. */
export const standingOpenings = (tables, kind) =>
  tables.from('openings').where('kind', '=', kind).where('reversal', 'is', null);
