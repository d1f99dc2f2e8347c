import { companySchema } from '../../domain/schemas/access.js';
import { toSlowHash } from '../access/passwords.js';
import { appendToLog } from '../commands/commandLog.js';
import { parseInput } from '../commands/parseInput.js';
import { EMPLOYEE_KIND, claimLogin } from '../employees/employeeKind.js';
import { toEmployee } from '../employees/employees.js';
import { newNamedRow } from '../records/namedRecords.js';
import { newProofKey } from '../restore/proofs.js';
import { withDefaults } from '../services.js';
import { orderedUuid } from '../storage/orderedUuid.js';
import { readCompany } from './companies.js';

const nextTenant = async ({ db }) => {
  const query = db.selectFrom('companies').select(db.fn.max('tenant').as('last'));
  return ((await query.executeTakeFirst()).last ?? 0) + 1;
};

// The feed's cursors rest on a log row, so a company has one from its first moment.
const startLog = (tables, ownerId, loggedAt) =>
  appendToLog(tables, {
    seq: 1,
    clientId: orderedUuid(),
    fingerprint: '',
    by: ownerId,
    loggedAt,
    status: 201,
    record: {},
    touched: new Set(),
  });

/** Adds a company and its owner. `checkAllowed(tables)` runs first, under the server's lock. */
export const createCompany = async (given, fields, checkAllowed) => {
  const { database, clock, passwordCost } = withDefaults(given);
  const { name, ownerName, login, password } = parseInput(companySchema, fields);
  const passwordHash = await toSlowHash(password, passwordCost);

  return database.write(null, async serverTables => {
    await checkAllowed?.(serverTables);
    const tables = serverTables.of(await nextTenant(serverTables));
    const companyId = orderedUuid();
    const owner = newNamedRow(EMPLOYEE_KIND, orderedUuid(), ownerName ?? login, {
      companyId,
      role: 'owner',
      login,
      loginKey: await claimLogin(tables, login),
      passwordHash,
    });
    await tables.insert('companies', { id: companyId, name, proofKey: newProofKey() });
    await tables.insert('employees', owner);
    await startLog(tables, owner.id, clock.now());
    await tables.db.deleteFrom('firstUseCodes').execute();
    return { company: await readCompany(tables), employee: toEmployee(owner) };
  });
};
