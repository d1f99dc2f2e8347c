import { invalidField } from '../../domain/errors.js';
import { precompiled } from '../storage/companyTables.js';
import { tableOf } from './findRecord.js';

const addTo = type =>
  precompiled((db, $) =>
    db
      .updateTable(tableOf(type))
      .set(eb => ({ balance: eb('balance', '+', $.delta) }))
      .where(eb => eb.and({ tenant: $.tenant, id: $.id }))
      .returning('balance')
  );

const ADD_TO = {
  account: addTo('account'),
  customer: addTo('customer'),
  supplier: addTo('supplier'),
};

/** Adds to the balance of an account, a customer (who owes it) or a supplier (who is owed it). */
export const addToBalance = async (context, type, id, delta) => {
  const [{ balance }] = await context.tables.run(ADD_TO[type], { id, delta });
  if (!Number.isSafeInteger(balance)) {
    throw invalidField('amount', 'would make the balance too large', { reason: 'tooLarge' });
  }
  context.touch(type, id);
};
