import { mayUseAccount } from '../../domain/accounts.js';
import { forbidden } from '../access/permissions.js';
import { referTo } from '../records/referTo.js';

export const accountForbidden = accountId =>
  forbidden("This account is the owner's, or another warehouse's", {
    field: 'accountId',
    reason: 'notYourAccount',
    accountId,
  });

/** The row of an account whose money a command is about to move. Its maker must be one who may. */
export const referToAccount = async (context, id) => {
  const account = await referTo(context, 'account', id, { field: 'accountId' });
  if (!mayUseAccount(context.actor, account)) throw accountForbidden(id);
  return account;
};

/** The ids of the accounts whose history is kept from the reader. */
export const hiddenAccountIds = async ({ store, actor }) => {
  if (actor.role === 'owner') return [];
  const accounts = store.from('accounts').select(['id', 'kind', 'warehouseId', 'holderId']);
  return (await accounts.execute()).filter(row => !mayUseAccount(actor, row)).map(({ id }) => id);
};
