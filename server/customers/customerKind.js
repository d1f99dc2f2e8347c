import { invalidField } from '../../domain/errors.js';

// A contract's record carries its customer's name, phone and address.
const touchContracts = async (context, customer) => {
  const contracts = await context.tables.findAll('contracts', 'customerId', [customer.id]);
  for (const { id, state } of contracts) if (state === 'open') context.touch('contract', id);
};

const owesAnything = async (tables, { id, balance }) =>
  balance > 0 || Boolean(await tables.find('contracts', { customerId: id, state: 'open' }));

const toColumns = async ({ tables }, { phone, address, passport }, before) => {
  const contacts = { phone, address };
  const erased = Object.keys(contacts).find(field => before?.[field] && contacts[field] === null);
  if (erased && (await owesAnything(tables, before))) {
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
  afterSave: (context, row, before) => before && touchContracts(context, row),
};
