import { EVERYONE, OWNER } from '../../domain/roles.js';
import {
  employeeChangesSchema,
  employeeSchema,
  ownSettingsSchema,
} from '../../domain/schemas/setup.js';
import { toSlowHash } from '../access/passwords.js';
import { command } from '../commands/defineRoute.js';
import { findRow } from '../records/findRecord.js';
import { namedRecordRoutes } from '../records/namedRecordRoutes.js';
import { changeNamed } from '../records/namedRecords.js';
import { EMPLOYEE_KIND } from './employeeKind.js';

// Salted with the clientId, a repeat hashes the same, and the log never holds a quick hash of it.
const replacePassword = async ({ passwordCost }, { password, ...body }) =>
  password
    ? { ...body, passwordHash: await toSlowHash(password, passwordCost, body.clientId) }
    : body;

export const EMPLOYEE_ROUTES = [
  ...namedRecordRoutes(EMPLOYEE_KIND, {
    readers: OWNER,
    editors: OWNER,
    schema: employeeSchema,
    changesSchema: employeeChangesSchema,
    prepare: replacePassword,
  }),
  command('PATCH /employees/me', {
    summary: 'Turn your own biometric unlock on or off',
    roles: EVERYONE,
    schema: ownSettingsSchema,
    // Part of the content, or another's repeat of this clientId would be given this one's record.
    prepare: (services, body, sender) => ({ ...body, employeeId: sender.id }),
    run: async (context, body) => {
      const before = await findRow(context.tables, 'employee', body.employeeId);
      return changeNamed(context, EMPLOYEE_KIND, before, body);
    },
  }),
];
