import { firstInOrder } from '../../domain/search/firstInOrder.js';
import { phoneSearch } from '../../domain/search/numbers.js';
import { findContracts, findCustomers, findCustomersByPhone } from '../../domain/search/records.js';
import { isNameSearch } from '../../domain/search/saleNames.js';
import { listOf } from '../storage/companyTables.js';
import { readPosition } from '../storage/paging.js';
import { readCustomerIndex, sortKeyOf } from './customerIndex.js';

const idsOf = customers => customers.map(({ id }) => id);

/** The ids of the customers that `q` finds on one page of the list, and one more if there is one. */
export const customersFound = async (context, { q, archived, cursor, limit }) => {
  const after = cursor ? sortKeyOf(...readPosition(cursor, ['nameKey', 'id'])) : '';
  const found = findCustomers(q, (await readCustomerIndex(context)).customers).filter(
    each => !each.removed && (archived || !each.archived) && each.sortKey > after
  );
  // One letter finds thousands, which take the database 10 ms to look up and sort.
  return listOf(context.tables, idsOf(firstInOrder(found, limit + 1, each => each.sortKey)));
};

/** The numbers of the contracts that text finds. */
export const contractsFound = async (context, text) => {
  const found = findContracts(text, (await readCustomerIndex(context)).contracts);
  const numbers = found.map(({ number }) => number);
  return listOf(context.tables, numbers, 'bigint');
};

/** The ids of the customers whose sales text finds, by phone or name, or null if there are none. */
export const buyersFound = async (context, text) => {
  if (!phoneSearch(text) && !isNameSearch(text)) return null;
  const { customers } = await readCustomerIndex(context);
  const found = (isNameSearch(text) ? findCustomers : findCustomersByPhone)(text, customers);
  return found.length > 0 ? listOf(context.tables, idsOf(found)) : null;
};
