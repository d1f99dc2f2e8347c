import { indexCustomer } from './customerWords.js';

// A contract's record carries its customer's name, phone and address.
const touchOpenContracts = async (context, customerId) => {
  const contracts = await context.store
    .from('contracts')
    .select('id')
    .where(eb => eb.and({ customerId, state: 'open' }))
    .execute();
  for (const { id } of contracts) context.touch('contract', id);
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
  afterSave: async (context, row, before) => {
    await indexCustomer(context.store, row, before);
    if (before) await touchOpenContracts(context, row.id);
  },
};
