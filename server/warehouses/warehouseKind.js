import { RuleError } from '../../domain/errors.js';
import { inUse } from '../records/findRecord.js';
import { holdsStock } from '../stock/shelfHistory.js';

/** The tables whose active records are kept to a warehouse, with the reason that each gives. */
const DEPENDENTS = { employees: 'hasEmployees', accounts: 'hasAccounts' };

const activeNamesIn = async (tables, table, warehouseId) => {
  const rows = tables.from(table).where(eb => eb.and({ warehouseId, archived: 0 }));
  return (await rows.select('name').orderBy('nameKey').execute()).map(({ name }) => name);
};

const checkArchivable = async ({ tables }, { id, name, used }) => {
  if (!used) return;
  if (await holdsStock(tables, id)) {
    throw inUse(`${name} still holds stock`, { reason: 'holdsStock' });
  }
  for (const side of ['fromWh', 'toWh']) {
    if (await tables.find('transfers', { status: 'sent', [side]: id })) {
      throw inUse(`${name} has a transfer on its way`, { reason: 'transferOnItsWay' });
    }
  }
  for (const [table, reason] of Object.entries(DEPENDENTS)) {
    const names = await activeNamesIn(tables, table, id);
    if (names.length > 0) {
      throw inUse(`${name} still has ${table}: ${names.join(', ')}`, { reason, names });
    }
  }
};

/** Throws for a record that is being restored to a warehouse that was archived meanwhile. */
export const checkRestoredWarehouse = async (tables, { archived, warehouseId }, before) => {
  if (!before?.archived || archived || warehouseId === null) return;
  const id = warehouseId ?? before.warehouseId;
  const warehouse = id && (await tables.find('warehouses', { id }));
  if (!warehouse?.archived) return;
  const details = { type: 'warehouse', id, reason: 'warehouseArchived', names: [warehouse.name] };
  throw new RuleError('archived', `${warehouse.name} is archived`, details);
};

export const WAREHOUSE_KIND = {
  type: 'warehouse',
  toRecord: ({ id, name, createdOrder, archived }) => ({
    id,
    name,
    createdOrder,
    active: !archived,
  }),
  toColumns: ({ seq }, body, before) => ({ createdOrder: before?.createdOrder ?? seq }),
  checkArchivable,
};
