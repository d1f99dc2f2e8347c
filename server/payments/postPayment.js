import { contractRemaining } from '../../domain/contracts.js';
import { appliedPayment } from '../../domain/payments.js';
import { MONEY_TAKERS, OWNER, SELLERS, requireRole } from '../access/permissions.js';
import { referToAccount } from '../cash/accountAccess.js';
import { checkFunds, moveCash } from '../cash/cashLedger.js';
import { checkRate } from '../companies/rates.js';
import { payContract, termsOf } from '../contracts/contracts.js';
import { addToBalance } from '../records/balances.js';
import { claimId, findRow } from '../records/findRecord.js';
import { toRateColumn } from '../storage/columns.js';
import { toPayment } from './paymentRecords.js';

const onBalanceOf = type => ({
  type,
  owed: row => row.balance,
  apply: (context, row, amountUzs) => addToBalance(context, type, row.id, -amountUzs),
});

const KINDS = {
  contract: {
    type: 'contract',
    roles: MONEY_TAKERS,
    owed: row => contractRemaining(termsOf(row)),
    apply: payContract,
  },
  debt: { ...onBalanceOf('customer'), roles: SELLERS },
  supplier: { ...onBalanceOf('supplier'), roles: OWNER, paysOut: true },
};

/** Takes a payment on a contract or a debt, or makes one to a supplier. */
export const postPayment = async (context, body) => {
  const { store, actor, clientId, seq, at } = context;
  const { kind, refId, accountId, amount, note = null, location = null } = body;
  const { type, roles, owed, apply, paysOut } = KINDS[kind];
  requireRole(actor, roles);
  const debtor = await findRow(store, type, refId, { field: 'refId' });
  const account = await referToAccount(context, accountId);
  const { name: accountName, currency } = account;
  const rate = currency === 'UZS' ? null : body.rate;
  if (currency !== 'UZS') await checkRate(context, rate);
  const amountUzs = appliedPayment({ amount, currency, rate }, owed(debtor));
  const overdraftBy = paysOut ? checkFunds(context, account, amount, body.allowOverdraft) : null;

  const id = await claimId(store, 'payment', body.id);
  const amounts = { amount, amountUzs, rate: toRateColumn(rate), accountId };
  const origin = { seq, at, by: actor.id, clientId, note, location };
  const row = { id, kind, refId, ...amounts, ...origin, voided: 0 };
  await store.insert('payments', row);
  await apply(context, debtor, amountUzs);
  const delta = paysOut ? -amount : amount;
  await moveCash(context, { accountId, delta, category: kind, refId: id, note, rate, overdraftBy });
  return toPayment({ ...row, accountName, currency, byName: actor.name });
};
