import { restoreOf } from './restoreState.js';

// The numbers after the backup's last are printed on lost receipts, and nobody knows how many.
const ROOM_FOR_LOST_NUMBERS = 10_000;

const gapOf = async (store, name) =>
  (await store.find('numberGaps', { name })) ?? { name, unused: 0, jumpedFor: null };

const saveGap = async (store, { name, unused, jumpedFor }) => {
  await store.remove('numberGaps', { name });
  await store.insert('numberGaps', { name, unused, jumpedFor });
};

const numberAfterRestore = async ({ store, firstRun }, restore, table, next) => {
  const gap = await gapOf(store, table);
  const first = firstRun?.numbers?.[table];
  if (first && !(await store.find(table, { number: first }))) {
    await saveGap(store, { ...gap, unused: gap.unused + Math.max(first - next, -1) });
    return first;
  }
  if (!restore.mayLackNumbers || gap.jumpedFor === restore.noticedAt) return next;
  const unused = gap.unused + ROOM_FOR_LOST_NUMBERS;
  await saveGap(store, { ...gap, unused, jumpedFor: restore.noticedAt });
  return next + ROOM_FOR_LOST_NUMBERS;
};

/**
 * The number for a new row of a table, which is the next one except while a restore is open. Then a
 * re-sent write gets the number that it had, and new work leaves room for those still to come.
 */
export const takeNumber = async (context, table) => {
  const restore = restoreOf(context.company);
  const next = await context.store.nextNumber(table);
  const number = restore?.isOpen ? await numberAfterRestore(context, restore, table, next) : next;
  context.effects.numbers[table] = number;
  return number;
};

/** How many numbers below a table's last were left unused after restores. */
export const countUnusedNumbers = async (store, table) => (await gapOf(store, table)).unused;
