import { inUse } from '../records/findRecord.js';

export const SUPPLIER_KIND = {
  type: 'supplier',
  defaults: { phone: null, balance: 0 },
  toRecord: ({ id, name, phone, balance, archived }) => ({
    id,
    name,
    phone,
    balance,
    active: !archived,
  }),
  toColumns: (context, { phone }) => ({ phone }),
  checkArchivable: (context, { name, balance }) => {
    if (balance !== 0) throw inUse(`${name} is still owed money`, { reason: 'isOwed' });
  },
};
