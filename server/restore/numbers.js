import { restoreOf } from './restoreState.js';

/** The tables whose rows are numbered from 1. */
export const NUMBERED_TABLES = ['sales', 'contracts', 'returns'];

/** How many numbers are left free for lost receipts, when nobody knows how many there were. */
export const ROOM_FOR_LOST_NUMBERS = 10_000;

/** A restore's `lastNumbers`, when the database that was lost cannot be asked. */
export const guessLastNumbers = async tables => {
  const lastNumbers = {};
  for (const table of NUMBERED_TABLES) {
    lastNumbers[table] = (await tables.nextNumber(table)) - 1 + ROOM_FOR_LOST_NUMBERS;
  }
  return lastNumbers;
};

/** How many numbers below a table's last were left unused after restores. */
export const countUnusedNumbers = async (tables, name) =>
  (await tables.find('numberGaps', { name }))?.unused ?? 0;

const addUnusedNumbers = async (tables, name, count) => {
  const unused = (await countUnusedNumbers(tables, name)) + count;
  await tables.remove('numberGaps', { name });
  await tables.insert('numberGaps', { name, unused });
};

const numberAfterRestore = async ({ tables, firstRun }, { lastNumbers }, table, next) => {
  const first = firstRun?.numbers?.[table];
  const isFree = first && !(await tables.find(table, { number: first }));
  const number = isFree ? first : Math.max(next, (lastNumbers?.[table] ?? 0) + 1);
  // A number past the next one opens a gap, and an earlier one fills a place in it.
  if (number !== next) await addUnusedNumbers(tables, table, Math.max(number - next, -1));
  return number;
};

/**
 * The number for a new row of a table, which is the next one except while a restore is open. Then a
 * re-sent write gets the number that it had, and new work leaves room for those still to come.
 */
export const takeNumber = async (context, table) => {
  const restore = restoreOf(context.company);
  const next = await context.tables.nextNumber(table);
  const number = restore?.isOpen ? await numberAfterRestore(context, restore, table, next) : next;
  context.effects.numbers[table] = number;
  return number;
};
