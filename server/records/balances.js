import { invalidField } from '../../domain/errors.js';
import { precompiled } from '../storage/companyTables.js';
import { tableOf } from './findRecord.js';

const addTo = (type, ...alsoRead) =>
  precompiled((db, $) =>
    db
      .updateTable(tableOf(type))
      .set(eb => ({ balance: eb('balance', '+', $.delta) }))
      .where(eb => eb.and({ tenant: $.tenant, id: $.id }))
      .returning(['balance', ...alsoRead])
  );

const ADD_TO = {
  account: addTo('account', 'countedAt'),
  customer: addTo('customer'),
  supplier: addTo('supplier'),
};

/**
 * Adds to the balance of an account, a customer (who owes it) or a supplier (who is owed it).
 * Gives the new `balance`, and an account's `countedAt`.
 */
export const addToBalance = async (context, type, id, delta) => {
  const [row] = await context.tables.run(ADD_TO[type], { id, delta });
  if (!Number.isSafeInteger(row.balance)) {
    throw invalidField('amount', 'would make the balance too large', { reason: 'tooLarge' });
  }
  context.touch(type, id);
  return row;
};
