import { tableOf } from '../records/findRecord.js';
import { toSales } from '../sales/saleRows.js';
import { storedRecord } from '../storage/columns.js';

// Some tens of milliseconds of parsing, so that no page of movements holds up a till.
const MOST_CHARACTERS = 2_000_000;

// Reading a sale's line from its row takes as long as parsing about this much.
const CHARACTERS_A_LINE = 500;

/** Reads the receipts, sales and transfers behind one page of movements, each once. */
export const createDocumentReader = tables => {
  const records = new Map();
  let characters = 0;

  return {
    /** The record of a type with this id, or null. A sale's lines are read only if needed. */
    read: async (type, id, { needsLines }) => {
      const isRowEnough = type === 'return' || (type === 'sale' && !needsLines);
      if (isRowEnough) return (await tables.find(tableOf(type), { id })) ?? null;
      if (!records.has(id)) {
        const row = await tables.find(tableOf(type), { id });
        const record =
          row && (type === 'sale' ? (await toSales(tables, [row]))[0] : storedRecord(row));
        characters += row ? (row.record?.length ?? record.lines.length * CHARACTERS_A_LINE) : 0;
        records.set(id, record ?? null);
      }
      return records.get(id);
    },
    /** Whether the page has read enough, and should leave this document to the next. */
    isSpent: id => characters > MOST_CHARACTERS && !records.has(id),
  };
};
