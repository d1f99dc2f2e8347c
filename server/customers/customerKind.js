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
  toColumns: (context, { phone, address, passport }) => ({ phone, address, passport }),
  afterSave: (context, row, before) =>
    before ? followChange(context, row, before) : addTerms(context.store, CUSTOMER_TERMS, row, row),
};
