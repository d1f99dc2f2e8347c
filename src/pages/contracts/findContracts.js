import { contractStatus } from '../../../domain/contracts.js';

// One that has no number yet is the newest of all.
const placeOf = contract => contract.number ?? Number.MAX_SAFE_INTEGER;

// As the server orders them, so that no row moves when its list takes over.
const newestFirst = (one, other) => placeOf(other) - placeOf(one);
const longestOverdueFirst = (one, other) =>
  Date.parse(one.nextDueDate) - Date.parse(other.nextDueDate) || placeOf(one) - placeOf(other);

const matcher = (shop, { text, status, today }) => {
  const found = new Set(shop.searchContracts(text ?? '').map(({ id }) => id));
  return contract =>
    (!text || found.has(contract.id)) && (!status || contractStatus(contract, today) === status);
};

/** The contract that a command opens or pays, if it is about one. */
export const contractIdOf = ({ body }) => body.refId ?? body.contract?.id;

/**
 * The contracts with a `status` and a number or customer that `text` names: the copy's, and those
 * that only the server has `listed`. While it `hasMore` pages, the list ends where they have got to.
 */
export const findContracts = (shop, filter, listed, hasMore) => {
  const order = filter.status === 'overdue' ? longestOverdueFirst : newestFirst;
  const isReached = contract => !hasMore || order(contract, listed.at(-1)) <= 0;
  const listedIds = new Set(listed.map(({ id }) => id));
  const isFound = matcher(shop, filter);
  const hasStatus = matcher(shop, { ...filter, text: '' });
  const own = shop
    .all('contract')
    .filter(each => (listedIds.has(each.id) ? hasStatus(each) : isReached(each) && isFound(each)));
  return [...own, ...listed.filter(({ id }) => !shop.get('contract', id))].sort(order);
};
