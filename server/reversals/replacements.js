import { OWNER, requireRole } from '../../domain/roles.js';
import { momentOfMoney } from '../cash/accountHistory.js';
import { momentOf } from '../counts/counts.js';
import { findRow } from '../records/findRecord.js';
import { toInstant } from '../storage/columns.js';
import { findEnteredRows } from './reverseMoney.js';

/** The moment at which the goods receipt with this row put its goods on the shelves. */
export const momentOfBatch = async (tables, { id: refId, seq }) =>
  momentOf(await tables.find('movements', { seq, refId, type: 'receipt' }));

/** For each type of entry, its `row` and its `moment`. */
const FIND_ENTRY = {
  payment: async (tables, refId) => {
    const row = await findRow(tables, 'payment', refId, { field: 'replaces' });
    const made = { accountId: row.accountId, refId, at: toInstant(row.at) };
    return { row, moment: await momentOfMoney(tables, made) };
  },
  cashOp: async (tables, id) => {
    const [row] = await findEnteredRows(tables, id);
    return { row, moment: momentOf(row) };
  },
  batch: async (tables, id) => {
    const row = await findRow(tables, 'batch', id, { field: 'replaces' });
    return { row, moment: await momentOfBatch(tables, row) };
  },
};

/** Gives a command the moment of the entry that it replaces, unless that one really happened. */
export const takePlaceOf = async (context, type, id) => {
  requireRole(context.actor, OWNER);
  const { row, moment } = await FIND_ENTRY[type](context.tables, id);
  if (JSON.parse(row.reversal)?.nothingChangedHands !== false) context.replacedMoment = moment;
};
