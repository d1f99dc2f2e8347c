import { amountDue, contractRemaining, daysOverdue, financedAmount } from './contracts.js';

const sumOf = (list, amountOf) => list.reduce((sum, each) => sum + amountOf(each), 0);

/** All that a customer has `owed` on credit and contracts, how much is `overdue`, and by how many `lateDays`. */
export const debtOf = ({ creditBalance }, contracts, today) => {
  const late = contracts.filter(contract => daysOverdue(contract, today) > 0);
  return {
    owed: creditBalance + sumOf(contracts, contractRemaining),
    overdue: sumOf(late, contract => amountDue(contract, today)),
    lateDays: Math.max(0, ...late.map(contract => daysOverdue(contract, today))),
  };
};

/** For each type of record, what it adds to its customer's debt as things now stand. */
const DEBT_CHANGES = {
  sale: ({ void: voiding, credit, contract }) => {
    // Repayments that a void handed back stay in the statement, and this line makes up for them.
    if (voiding) return voiding.refund ?? 0;
    return contract ? financedAmount(contract) : credit;
  },
  return: ({ offDebt }) => 0 - offDebt,
  payment: ({ voided, amountUzs, refundedUzs }) => (voided && !refundedUzs ? 0 : 0 - amountUzs),
  opening: ({ reversal, amount }) => (reversal ? 0 : amount),
};

/**
 * The `most` latest of some `{ type, record }` entries, newest first, that changed a debt. They come
 * back as `lines`, oldest first and each with its `change`, after the `earlier` sum that makes them
 * add up to what is `owed`.
 */
export const statementOf = (entries, owed, most) => {
  const lines = entries
    .map(entry => ({ ...entry, change: DEBT_CHANGES[entry.type](entry.record) }))
    .filter(({ change }) => change !== 0)
    .slice(0, most)
    .reverse();
  return { earlier: owed - sumOf(lines, ({ change }) => change), lines };
};
