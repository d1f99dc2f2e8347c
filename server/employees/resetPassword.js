import { RuleError } from '../../domain/errors.js';
import { passwordResetSchema } from '../../domain/schemas/access.js';
import { toSlowHash } from '../access/passwords.js';
import { endSessionsOf } from '../access/sessions.js';
import { parseInput } from '../commands/parseInput.js';
import { withoutLaterEdits } from '../restore/laterEdits.js';
import { withDefaults } from '../services.js';
import { findByLogin, toEmployee } from './employees.js';

/** Sets a password for whoever runs the server, and ends that employee's sessions. */
export const resetPassword = async (given, fields) => {
  const { database, clock, passwordCost } = withDefaults(given);
  const { login, password } = parseInput(passwordResetSchema, fields);
  const employee = await findByLogin(database.committed, login);
  if (!employee) throw new RuleError('not_found', `No employee has the login ${login}`);
  const passwordHash = await toSlowHash(password, passwordCost);
  await database.write(employee.tenant, async tables => {
    const changes = await withoutLaterEdits({ tables, now: clock.now() }, employee, {
      passwordHash,
    });
    await tables.update('employees', { id: employee.id }, { ...changes, needsPassword: 0 });
    await endSessionsOf(tables, employee.id);
  });
  return toEmployee(employee);
};
