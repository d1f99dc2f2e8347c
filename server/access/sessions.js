import { hash, randomBytes } from 'node:crypto';

import { RuleError } from '../../domain/errors.js';
import { wrongPassword } from '../../domain/logins.js';
import { readCompany } from '../companies/companies.js';
import { findByLogin, toEmployee } from '../employees/employees.js';
import { precompiled } from '../storage/companyTables.js';
import { toSlowHash, isRightPassword } from './passwords.js';

const HOUR_MS = 60 * 60 * 1000;
const IDLE_LIMIT_MS = 30 * 24 * HOUR_MS;

const hashToken = token => hash('sha256', token, 'base64url');

const selectSession = precompiled((db, $) =>
  db
    .selectFrom('sessions')
    .innerJoin('employees', join =>
      join
        .onRef('employees.tenant', '=', 'sessions.tenant')
        .onRef('employees.id', '=', 'sessions.employeeId')
    )
    .select(['employees.tenant', 'id', 'companyId', 'name', 'role', 'warehouseId', 'used'])
    .select(['tokenHash', 'usedAt'])
    .where('tokenHash', '=', $.tokenHash)
    .where('archived', '=', 0)
);

const deleteIdleSessions = precompiled((db, $) =>
  db.deleteFrom('sessions').where('tenant', '=', $.tenant).where('usedAt', '<', $.before)
);

/** Checks a login and password, and gives `{ token, employee, company }`. */
export const signIn = async ({ database, clock, passwordCost }, { login, password }) => {
  const found = await findByLogin(database.committed, login);
  // An unknown login takes as long as a wrong password.
  if (!found) await toSlowHash(password, passwordCost);
  if (!found || !(await isRightPassword(password, found.passwordHash))) throw wrongPassword();

  const token = randomBytes(32).toString('base64url');
  return database.write(found.tenant, async tables => {
    // Read again under the lock: the password may have changed while it was being checked.
    const employee = await tables.find('employees', { id: found.id });
    if (employee.archived || employee.passwordHash !== found.passwordHash) throw wrongPassword();
    const usedAt = clock.now();
    await tables.run(deleteIdleSessions, { before: usedAt - IDLE_LIMIT_MS });
    await tables.insert('sessions', { tokenHash: hashToken(token), employeeId: found.id, usedAt });
    return { token, employee: toEmployee(employee), company: await readCompany(tables) };
  });
};

/** The employee behind a token, as they are now. `onRenewalFailure` hears of a failed write. */
export const employeeOfToken = async ({ database, clock }, token, onRenewalFailure) => {
  const tokenHash = hashToken(token);
  const [actor] = await database.committed.run(selectSession, { tokenHash });
  const now = clock.now();
  if (!actor || now - actor.usedAt > IDLE_LIMIT_MS) {
    throw new RuleError('unauthorized', 'Sign in to continue');
  }
  if (now - actor.usedAt > HOUR_MS) {
    // Not a reason to refuse the call: a shop with a full disk can still be read.
    await database
      .write(actor.tenant, tables => tables.update('sessions', { tokenHash }, { usedAt: now }))
      .catch(onRenewalFailure);
  }
  return actor;
};

export const signOut = ({ database }, { tenant, tokenHash }) =>
  database.write(tenant, tables => tables.remove('sessions', { tokenHash }));

export const endSessionsOf = (tables, employeeId) => tables.remove('sessions', { employeeId });
