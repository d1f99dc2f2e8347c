import { businessDay } from '../../domain/businessDay.js';
import { contractStatus, nextDueDate, startProblem } from '../../domain/contracts.js';
import { CONTRACT_TERMS, addTerms } from '../customers/customerSearch.js';
import { claimId } from '../records/findRecord.js';
import { joinById } from '../storage/store.js';

/** A contract's row in the form that the rules take. */
export const termsOf = ({ id, total, downPayment, months, startDate, paid, state }) => ({
  id,
  total,
  downPayment,
  months,
  startDate,
  paid,
  cancelled: state === 'cancelled',
});

/** The columns that follow from what is paid. They are stored so that lists can use an index. */
export const standingOf = terms => {
  const due = nextDueDate(terms);
  const uncancelled = due ? 'open' : 'closed';
  return { paid: terms.paid, nextDueDate: due, state: terms.cancelled ? 'cancelled' : uncancelled };
};

/** A query for the rows that `toContract` reads. */
export const contractRows = store =>
  store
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

/** Opens the contract of an installment sale, and gives the terms that the sale's record keeps. */
export const openContract = async (context, { saleId, customer, total }, requested) => {
  const { store } = context;
  const { downPayment, months, startDate } = requested;
  context.tolerate(startProblem(requested, businessDay(context.at), context.actor));
  const id = await claimId(store, 'contract', requested.id, 'contract.id');
  const number = await store.nextNumber('contracts');
  const terms = { id, number, total, downPayment, months, startDate };
  const parties = { saleId, customerId: customer.id };
  await store.insert('contracts', { ...terms, ...parties, ...standingOf({ ...terms, paid: 0 }) });
  await addTerms(store, CONTRACT_TERMS, terms, customer);
  context.touch('contract', id);
  return terms;
};

/** Takes so'm off a contract, oldest items first. */
export const payContract = (context, row, amountUzs) => {
  context.touch('contract', row.id);
  const standing = standingOf({ ...termsOf(row), paid: row.paid + amountUzs });
  return context.store.update('contracts', { id: row.id }, standing);
};

/** Cancels the contract of a voided sale, whose payments have been handed back. */
export const cancelContract = async (context, id) => {
  await context.store.update('payments', { refId: id, kind: 'contract' }, { voided: 1 });
  await context.store.update('contracts', { id }, standingOf({ paid: 0, cancelled: true }));
  context.touch('contract', id);
};
