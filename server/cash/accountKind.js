import { invalidField } from '../../domain/errors.js';
import { inUse } from '../records/findRecord.js';

const toAccount = ({ id, name, currency, balance, archived }, viewer) => ({
  id,
  name,
  currency,
  ...(viewer.role !== 'collector' && { balance }),
  active: !archived,
});

export const ACCOUNT_KIND = {
  type: 'account',
  defaults: { balance: 0 },
  toRecord: toAccount,
  toColumns: (context, { currency }, before) => {
    if (before && currency && currency !== before.currency) {
      throw invalidField('currency', "an account's currency never changes");
    }
    return { currency };
  },
  checkArchivable: (context, { name, balance }) => {
    if (balance !== 0) throw inUse(`${name} still holds money`, { reason: 'holdsMoney' });
  },
};
