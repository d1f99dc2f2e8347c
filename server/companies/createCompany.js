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
const startLog = (store, ownerId, loggedAt) =>
  appendToLog(store, {
    seq: 1,
    clientId: orderedUuid(),
    fingerprint: '',
    by: ownerId,
    loggedAt,
    status: 201,
    record: {},
    touched: new Set(),
  });

/** Adds a company and its owner. `checkAllowed(store)` runs first, under the server's lock. */
export const createCompany = async (given, fields, checkAllowed) => {
  const { database, clock, passwordCost } = withDefaults(given);
  const { name, ownerName, login, password } = parseInput(companySchema, fields);
  const passwordHash = await toSlowHash(password, passwordCost);

  return database.write(null, async serverStore => {
    await checkAllowed?.(serverStore);
    const store = serverStore.of(await nextTenant(serverStore));
    const companyId = orderedUuid();
    const owner = newNamedRow(EMPLOYEE_KIND, orderedUuid(), ownerName ?? login, {
      companyId,
      role: 'owner',
      login,
      loginKey: await claimLogin(store, login),
      passwordHash,
    });
    await store.insert('companies', { id: companyId, name, proofKey: newProofKey() });
    await store.insert('employees', owner);
    await startLog(store, owner.id, clock.now());
    await store.db.deleteFrom('firstUseCodes').execute();
    return { company: await readCompany(store), employee: toEmployee(owner) };
  });
};
