import { phoneTermIn, termsIn, termsOfCustomer } from './searchTerms.js';

// Each table has a row for every term of every record, keyed by the term and then by the order of
// its list. So a search reads the rows of one page, however many records it finds.

/** The table that finds customers. */
export const CUSTOMER_TERMS = { table: 'customerTerms', order: ['nameKey', 'id'] };

/** The table that finds contracts by their customer. */
export const CONTRACT_TERMS = { table: 'contractTerms', order: ['number'] };

const rowsFor = ({ order }, record, customer) => {
  const place = Object.fromEntries(order.map(column => [column, record[column]]));
  return [...termsOfCustomer(customer)].map(term => ({ term, ...place }));
};

/** Makes a record findable in a table of terms by a customer's name and phone. */
export const addTerms = (store, terms, record, customer) =>
  store.insertAll(terms.table, rowsFor(terms, record, customer));

const removeTerms = async (store, terms, record, customer) => {
  for (const row of rowsFor(terms, record, customer)) await store.remove(terms.table, row);
};

/** Keeps the terms of a customer and of their `contracts` in step with their name and phone. */
export const reindexCustomer = async (store, customer, before, contracts) => {
  if (customer.name === before.name && customer.phone === before.phone) return;
  await removeTerms(store, CUSTOMER_TERMS, before, before);
  await addTerms(store, CUSTOMER_TERMS, customer, customer);
  for (const contract of contracts) {
    await removeTerms(store, CONTRACT_TERMS, contract, before);
    await addTerms(store, CONTRACT_TERMS, contract, customer);
  }
};

/** A subquery of the `order` columns of the records that `text` finds in a table of terms. */
export const recordsFound = (store, { table, order }, text) => {
  // The longest is likely the rarest, so the others are looked up for few rows.
  const [longest = '', ...others] = termsIn(text).sort((a, b) => b.length - a.length);
  const sameRecord = ['tenant', ...order].reduce(
    (rows, column) => rows.whereRef(`other.${column}`, '=', `${table}.${column}`),
    store.db.selectFrom(`${table} as other`).select('other.term')
  );
  return others.reduce(
    (found, term) => found.where(eb => eb.exists(sameRecord.where('other.term', '=', term))),
    store.from(table).select(order).where('term', '=', longest)
  );
};

/** A subquery of the `customerId`s whose phone `text` finds, or null if it is no phone. */
export const customersByPhone = (store, text) => {
  const term = phoneTermIn(text);
  return term && store.from('customerTerms').select('id as customerId').where('term', '=', term);
};
