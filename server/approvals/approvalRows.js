import { storedRecord } from '../storage/columns.js';

/** A query for the approvals that phones keep. The rest stay only as a record of who allowed what. */
export const listedApprovalRows = tables =>
  tables.from('approvals').selectAll().where('listedAt', 'is not', null);

/** An approval as a phone's copy has it. Cashiers of one warehouse may share a phone. */
export const toListedApproval = (row, { actor }) =>
  actor.role === 'owner' || row.warehouseId === actor.warehouseId ? storedRecord(row) : null;

/** Stores an approval that was decided or spent, and sends it to the phones. */
export const saveApproval = async (context, record) => {
  const changes = { record: JSON.stringify(record), listedAt: context.now };
  await context.tables.update('approvals', { id: record.id }, changes);
  context.touch('approval', record.id);
  return record;
};
