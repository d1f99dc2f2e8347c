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
 * The contracts with a `status` and a number or customer that `text` names: those that the server
 * has `listed`, under those that `unlisted` commands changed, or else those of the phone's copy.
 */
export const findContracts = (shop, filter, listed, unlisted) => {
  const changedIds = new Set(unlisted.map(contractIdOf));
  const isChanged = ({ id }) => changedIds.has(id) && Boolean(shop.get('contract', id));
  const candidates = shop.all('contract').filter(contract => !listed || isChanged(contract));
  if (listed && candidates.length === 0) return listed;
  const own = candidates
    .filter(matcher(shop, filter))
    .sort(filter.status === 'overdue' ? longestOverdueFirst : newestFirst);
  return listed ? [...own, ...listed.filter(contract => !isChanged(contract))] : own;
};
