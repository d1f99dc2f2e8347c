import { mayUseAccount } from '../../domain/accounts.js';

/** The ids of the accounts whose history is kept from the reader. */
export const hiddenAccountIds = async ({ store, actor }) => {
  if (actor.role === 'owner') return [];
  const accounts = store.from('accounts').select(['id', 'kind', 'warehouseId', 'holderId']);
  return (await accounts.execute()).filter(row => !mayUseAccount(actor, row)).map(({ id }) => id);
};
