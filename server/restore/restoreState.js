/**
 * A company's latest restore, or null: `{ noticedAt, isOpen, mayLackNumbers }`. It is open until the
 * owner has seen what came back.
 */
export const restoreOf = company => JSON.parse(company.restore ?? 'null');

/** The state of a restore that has just been made, or found out. */
export const newRestore = noticedAt => ({ noticedAt, isOpen: true, mayLackNumbers: true });

export const saveRestore = (store, restore) =>
  store.update('companies', {}, { restore: JSON.stringify(restore) });
