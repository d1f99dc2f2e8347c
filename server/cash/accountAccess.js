import { mayUseAccount } from '../../domain/accounts.js';
import { HISTORY } from '../../domain/history.js';

/** The ids of the accounts whose history is kept from the reader. */
export const hiddenAccountIds = async ({ tables, actor }) => {
  if (actor.role === 'owner') return [];
  const accounts = tables.from('accounts').select(['id', 'kind', 'warehouseId', 'holderId']);
  return (await accounts.execute()).filter(row => !mayUseAccount(actor, row)).map(({ id }) => id);
};

/** A function that gives what the reader may see of a record of history, or null. */
export const showingHistory = async (context, type) => {
  const hidden = await hiddenAccountIds(context);
  return record => HISTORY[type].shownTo(context.actor, record, id => !hidden.includes(id));
};

export const usableAccountIds = async context => {
  const hidden = await hiddenAccountIds(context);
  const accounts = await context.tables.from('accounts').select('id').execute();
  return accounts.map(({ id }) => id).filter(id => !hidden.includes(id));
};
