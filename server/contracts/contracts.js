import { contractStatus, nextDueDate } from '../../domain/contracts.js';
import { paymentsOf } from '../payments/paymentRecords.js';
import { joinById } from '../storage/companyTables.js';

/** A contract's row in the form that the rules take. */
export const termsOf = ({ id, total, downPayment, months, startDate, paid, returned, state }) => ({
  id,
  total,
  downPayment,
  months,
  startDate,
  paid,
  ...(returned > 0 && { returned }),
  cancelled: state === 'cancelled',
});

/** The columns that follow from what is paid. They are stored so that lists can use an index. */
export const standingOf = terms => {
  const due = nextDueDate(terms);
  const uncancelled = due ? 'open' : 'closed';
  return { paid: terms.paid, nextDueDate: due, state: terms.cancelled ? 'cancelled' : uncancelled };
};

/** A query for the rows that `toContract` reads. */
export const contractRows = tables =>
  tables
    .from('contracts')
    .$call(joinById('customers', 'contracts.customerId'))
    .selectAll('contracts')
    .select(['customers.name', 'customers.phone', 'customers.address']);

// Assigned and not spread, which is several times slower, as lists make many of these.
export const toContract = (row, today) => {
  const { number, customerId, saleId, nextDueDate: due, name, phone, address } = row;
  const customer = { name, phone, address };
  const contract = Object.assign(termsOf(row), {
    number,
    customerId,
    customer,
    saleId,
    nextDueDate: due,
  });
  contract.status = contractStatus(contract, today);
  return contract;
};

/** Stores the contract that an installment sale opens. */
export const openContract = async (context, { customer, paid, cancelled, ...columns }) => {
  const { tables } = context;
  await tables.insert('contracts', { ...columns, ...standingOf({ ...columns, paid }) });
  context.touch('contract', columns.id);
};

/** Stores what is now `paid` on a contract, or `returned` in goods. */
export const payContract = (context, terms) => {
  context.touch('contract', terms.id);
  const columns = { ...standingOf(terms), returned: terms.returned ?? 0 };
  return context.tables.update('contracts', { id: terms.id }, columns);
};

/** Cancels the contract of a voided sale, whose payments have been handed back. */
export const cancelContract = async (context, id) => {
  const payments = await paymentsOf(context.tables, 'contract', id);
  for (const payment of payments) context.touch('payment', payment.id);
  await context.tables.update('payments', { refId: id, kind: 'contract' }, { voided: 1 });
  await context.tables.update('contracts', { id }, standingOf({ paid: 0, cancelled: true }));
  context.touch('contract', id);
};
