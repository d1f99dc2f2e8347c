import { inUse } from '../records/findRecord.js';
import { holdsStock } from '../stock/stockLedger.js';

const checkArchivable = async ({ store }, { id, name, used }) => {
  if (!used) return;
  if (await holdsStock(store, id)) {
    throw inUse(`${name} still holds stock`, { reason: 'holdsStock' });
  }
  for (const side of ['fromWh', 'toWh']) {
    if (await store.find('transfers', { status: 'sent', [side]: id })) {
      throw inUse(`${name} has a transfer on its way`, { reason: 'transferOnItsWay' });
    }
  }
};

export const WAREHOUSE_KIND = {
  type: 'warehouse',
  toRecord: ({ id, name, archived }) => ({ id, name, active: !archived }),
  checkArchivable,
};
