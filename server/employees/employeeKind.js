import { loginKeyOf } from '../../domain/logins.js';
import { endSessionsOf } from '../access/sessions.js';
import { duplicate, inUse } from '../records/findRecord.js';
import { toFlag } from '../records/namedRecords.js';
import { referTo } from '../records/referTo.js';
import { touchNoticesOf } from '../reviews/notices.js';
import { checkRestoredWarehouse } from '../warehouses/warehouseKind.js';
import { findByLogin, toEmployee } from './employees.js';

/** The key of a login that no other employee on this server has. */
export const claimLogin = async (tables, login, employee) => {
  const holder = await findByLogin(tables, login);
  if (holder && !(holder.tenant === employee?.tenant && holder.id === employee.id)) {
    throw duplicate('login', `The login ${login} is taken`);
  }
  return loginKeyOf(login);
};

const isActiveOwner = ({ role, archived }) => role === 'owner' && !archived;

const checkAnOwnerStays = async (tables, before, { role = before.role, archived }) => {
  if (!isActiveOwner(before) || isActiveOwner({ role, archived })) return;
  const other = await tables
    .from('employees')
    .select('id')
    .where(eb => eb.and({ role: 'owner', archived: 0 }))
    .where('id', '!=', before.id)
    .executeTakeFirst();
  if (!other) throw inUse('A company keeps one active owner', { reason: 'lastOwner' });
};

// A re-sent write has a password that nobody knows. An owner keeps the old one, to be able to sign in.
const passwordColumns = ({ isResent }, { passwordHash }, before) => ({
  passwordHash: isResent && before?.role === 'owner' ? undefined : passwordHash,
  needsPassword: passwordHash && toFlag(isResent),
});

const toColumns = async (context, body, before) => {
  const { tables, actor } = context;
  const { phone, role, warehouseId, login } = body;
  if (before) await checkAnOwnerStays(tables, before, body);
  await checkRestoredWarehouse(tables, body, before);
  if (warehouseId && warehouseId !== before?.warehouseId) {
    await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  }
  // A deleted employee gave up their login, and needs it again if they are ever restored.
  const wanted = login ?? (body.archived || before.loginKey ? undefined : before.login);
  const loginKey = body.removed ? null : wanted && (await claimLogin(tables, wanted, before));
  const biometricEnabled = toFlag(body.biometricEnabled);
  const { companyId } = actor;
  const password = passwordColumns(context, body, before);
  return { companyId, phone, role, warehouseId, login, loginKey, biometricEnabled, ...password };
};

const afterSave = async (context, row, before) => {
  if (!before) return;
  const changed = column => row[column] !== before[column];
  if (row.archived || changed('passwordHash')) await endSessionsOf(context.tables, row.id);
  if (changed('role') || changed('warehouseId')) await touchNoticesOf(context, row.id);
};

export const EMPLOYEE_KIND = {
  type: 'employee',
  defaults: { phone: null, warehouseId: null, biometricEnabled: 0 },
  toRecord: toEmployee,
  toColumns,
  afterSave,
};
