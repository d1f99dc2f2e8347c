import { invalidField } from '../errors.js';
import { SELLERS } from '../roles.js';
import { contactsSchema, customerSchema } from '../schemas/catalogue.js';
import { defineCommand } from './defineCommand.js';

const storing = (record, before) => ({
  record,
  entries: [{ kind: 'record', type: 'customer', record, before }],
});

export const CUSTOMER = defineCommand({
  kind: 'customer',
  path: '/customers',
  summary: 'Add one customer',
  roles: SELLERS,
  schema: customerSchema,
  moves: 'nothing',
  writes: ({ id }) => [['customer', id]],
  post: (books, { id, name, phone = null, address = null, passport = null }, { newId }) =>
    storing({
      id: id ?? newId(),
      name,
      phone,
      address,
      passport,
      creditBalance: 0,
      deleted: false,
    }),
  describe: ({ name }) => ({ title: 'customer', named: { name } }),
});

const changeContacts = (books, body) => {
  const before = books.need('customer', body.customerId, { field: 'customerId' });
  const record = { ...before };
  for (const field of ['phone', 'address']) {
    const [seen, wanted, current] = [body.previous?.[field], body[field], before[field]];
    if (!wanted || wanted === seen) continue;
    record[field] = wanted;
    if (current && current !== seen && current !== wanted) {
      const details = { reason: 'changedMeanwhile', names: [current] };
      books.note(invalidField(field, `is now ${current}`, details));
    }
  }
  return storing(record, before);
};

/** Gives a customer the phone or address that an installment needs. It erases neither. */
export const CONTACTS = defineCommand({
  kind: 'contacts',
  path: '/customer-contacts',
  summary: "Set a customer's phone or address, in place of the previous one that is named",
  roles: SELLERS,
  schema: contactsSchema,
  moves: 'nothing',
  reads: ({ customerId }) => [['customer', customerId, 'contacts']],
  writes: ({ customerId }) => [['customer', customerId, 'contacts']],
  post: changeContacts,
  describe: ({ customerId }, get) => ({
    title: 'contacts',
    party: get('customer', customerId)?.name,
  }),
});
