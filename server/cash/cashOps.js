import { transferredAmount } from '../../domain/payments.js';
import { checkRate } from '../companies/rates.js';
import { duplicate } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { fromRateColumn, toInstant } from '../storage/columns.js';
import { readPage } from '../storage/paging.js';
import { joinById, whereGiven } from '../storage/store.js';
import { accountForbidden, hiddenAccountIds, referToAccount } from './accountAccess.js';
import { checkFunds, moveCash } from './cashLedger.js';

const toCashOp = row => ({
  id: row.id,
  clientId: row.clientId,
  accountId: row.accountId,
  accountName: row.accountName,
  currency: row.currency,
  type: row.type,
  amount: Math.abs(row.delta),
  delta: row.delta,
  rate: fromRateColumn(row.rate),
  category: row.category,
  note: row.note,
  refId: row.refId,
  fromAccountId: row.fromAccountId,
  toAccountId: row.toAccountId,
  overdraftBy: row.overdraftBy,
  at: toInstant(row.at),
  by: row.by,
  byName: row.byName,
});

const checkIdIsFree = async (store, id) => {
  const entered = store.from('cashOps').select('seq').where('clientId', 'is not', null);
  if (await entered.where('id', '=', id).executeTakeFirst()) {
    throw duplicate('id', 'There is already a cash operation with this id');
  }
};

/** What a transfer adds to the other account, and the fields that both of its rows share. */
const planTransfer = async (context, from, { toAccountId, amount, rate }) => {
  const to = await referTo(context, 'account', toAccountId, { field: 'toAccountId' });
  const converts = to.currency !== from.currency;
  if (converts) await checkRate(context, rate);
  const received = transferredAmount(amount, from.currency, to.currency, rate);
  const shared = { fromAccountId: from.id, toAccountId, rate: converts ? rate : null };
  return { received, shared };
};

/** Posts an income, an expense, or a transfer, which is one row in each of its accounts. */
export const postCashOp = async (context, body) => {
  const { id, type, accountId, amount, note } = body;
  if (id) await checkIdIsFree(context.store, id);
  const account = await referToAccount(context, accountId);
  const transfer = type === 'transfer' ? await planTransfer(context, account, body) : null;
  const isIncome = type === 'income';
  const overdraftBy = isIncome ? null : checkFunds(context, account, amount, body.allowOverdraft);

  const { clientId } = context;
  const shared = { type, note, clientId, category: body.category ?? type, ...transfer?.shared };
  const delta = isIncome ? amount : -amount;
  const row = await moveCash(context, { ...shared, id, accountId, delta, overdraftBy });
  if (transfer) {
    const arrival = { accountId: body.toAccountId, delta: transfer.received, refId: row.id };
    await moveCash(context, { ...shared, ...arrival });
  }
  const { name: accountName, currency } = account;
  return toCashOp({ ...row, accountName, currency, byName: context.actor.name });
};

/** The operations of one account, or of all that the reader may use. */
export const listCashOps = async (context, query) => {
  const { accountId } = query;
  const hidden = await hiddenAccountIds(context);
  if (hidden.includes(accountId)) throw accountForbidden(accountId);
  return readPage(
    context.store
      .from('cashOps')
      .$call(joinById('accounts', 'cashOps.accountId'))
      .$call(joinById('employees', 'cashOps.by'))
      .selectAll('cashOps')
      .select(['accounts.name as accountName', 'accounts.currency', 'employees.name as byName'])
      .$call(whereGiven({ accountId }))
      .$if(hidden.length > 0, rows => rows.where('accountId', 'not in', hidden)),
    query,
    { order: ['seq', 'n'], direction: 'desc', toRecord: toCashOp }
  );
};
