import { findReturn, settleOwedBack } from '../returns/returnRows.js';
import { reopenHolders } from '../sales/reopenHolders.js';
import { handBack } from './flaggedPayments.js';

/** Accepts a flagged return, and hands back the so'm that its buyer has yet to get. */
export const keepReturn = async (context, review, body) => {
  const record = await findReturn(context.tables, review.refId);
  await settleOwedBack(context, record);
  await reopenHolders(context, {
    entries: record.paidOut ? [record.paidOut] : [],
    warehouseId: record.warehouseId,
  });
  const source = { id: record.id, currency: 'UZS' };
  return {
    record,
    handedBack: await handBack(context, source, Math.max(0, record.owedBack), body),
  };
};
