/**
 * A company's latest restore, or null: `{ noticedAt, isOpen, lastNumbers }`. It is open until the
 * owner has seen what came back. `lastNumbers` has, by table, the highest that lost work may have.
 */
export const restoreOf = company => JSON.parse(company.restore ?? 'null');

/** The state of a restore that has just been made, or found out. */
export const newRestore = (noticedAt, lastNumbers) => ({ noticedAt, isOpen: true, lastNumbers });

export const saveRestore = (tables, restore) =>
  tables.update('companies', {}, { restore: JSON.stringify(restore) });
