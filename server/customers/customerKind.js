import { invalidField } from '../../domain/errors.js';
import { CUSTOMER_TERMS, addTerms, reindexCustomer } from './customerSearch.js';

const followChange = async (context, customer, before) => {
  const contracts = await context.store
    .from('contracts')
    .select(['id', 'number', 'state'])
    .where('customerId', '=', customer.id)
    .execute();
  await reindexCustomer(context.store, customer, before, contracts);
  // A contract's record carries its customer's name, phone and address.
  for (const { id, state } of contracts) if (state === 'open') context.touch('contract', id);
};

const owesAnything = async (store, { id, balance }) =>
  balance > 0 || Boolean(await store.find('contracts', { customerId: id, state: 'open' }));

const toColumns = async ({ store }, { phone, address, passport }, before) => {
  const contacts = { phone, address };
  const erased = Object.keys(contacts).find(field => before?.[field] && contacts[field] === null);
  if (erased && (await owesAnything(store, before))) {
    throw invalidField(erased, 'cannot be erased while the customer owes money', {
      reason: 'neededWhileOwing',
    });
  }
  return { ...contacts, passport };
};

export const CUSTOMER_KIND = {
  type: 'customer',
  defaults: { phone: null, address: null, passport: null, balance: 0 },
  toRecord: ({ id, name, phone, address, passport, balance, archived }) => ({
    id,
    name,
    phone,
    address,
    passport,
    creditBalance: balance,
    deleted: Boolean(archived),
  }),
  toColumns,
  afterSave: (context, row, before) =>
    before ? followChange(context, row, before) : addTerms(context.store, CUSTOMER_TERMS, row, row),
};
