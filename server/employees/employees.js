import { loginKeyOf } from '../../domain/logins.js';
import { precompiled } from '../storage/companyTables.js';

const selectByLogin = precompiled((db, $) =>
  db.selectFrom('employees').selectAll().where('loginKey', '=', $.loginKey)
);

/** The row of the employee with this login, in whichever company. */
export const findByLogin = async (tables, login) =>
  (await tables.run(selectByLogin, { loginKey: loginKeyOf(login) }))[0];

/** An employee's record. To a `viewer` who is neither they nor an owner, only its public part. */
export const toEmployee = (row, viewer = row) => {
  const { id, name, role, warehouseId, companyId, phone, login } = row;
  const shared = { id, name, role, warehouseId, active: !row.archived };
  if (role === 'owner' && row.pinHash) shared.hasPin = true;
  if (viewer.role !== 'owner' && viewer.id !== id) return shared;
  return { ...shared, companyId, phone, login, biometricEnabled: Boolean(row.biometricEnabled) };
};
