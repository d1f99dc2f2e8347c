import { RuleError } from '../../domain/errors.js';
import { isRightPassword, toSlowHash } from '../access/passwords.js';
import { toEmployee } from '../employees/employees.js';
import { withoutLaterEdits } from '../restore/laterEdits.js';
import { toInstant } from '../storage/columns.js';

// A right PIN gives no tries back, or each of the owner's visits would buy more guesses.
const TRIES = 5;
const TRIES_LAST_MS = 24 * 60 * 60 * 1000;

const ownersWithPins = tables =>
  tables
    .from('employees')
    .select(['id', 'pinHash'])
    .where(eb => eb.and({ role: 'owner', archived: 0 }))
    .where('pinHash', 'is not', null)
    .orderBy('id')
    .execute();

/** Counts a try before the slow check, so that a burst of guesses cannot outrun the count. */
const takeTry = async (tables, { id }, now) => {
  const owners = await ownersWithPins(tables);
  if (owners.length === 0) throw new RuleError('no_pin', 'The owner has not set a PIN in Setup');
  const { pinTries, pinTriedAt } = await tables.find('employees', { id });
  const until = pinTriedAt + TRIES_LAST_MS;
  const used = now < until ? pinTries : 0;
  if (used >= TRIES) {
    const message = 'Too many wrong PINs. The owner can answer on their own phone';
    throw new RuleError('pin_locked', message, { until: toInstant(until) });
  }
  const changes = { pinTries: used + 1, pinTriedAt: used > 0 ? pinTriedAt : now };
  await tables.update('employees', { id }, changes);
  return { owners, triesLeft: TRIES - changes.pinTries };
};

const giveTryBack = async (tables, { id }) => {
  const { pinTries } = await tables.find('employees', { id });
  await tables.update('employees', { id }, { pinTries: Math.max(0, pinTries - 1) });
};

/** The id of the owner whose PIN was typed on an employee's phone. */
export const findPinOwner = async ({ database, clock }, pin, employee) => {
  const write = work => database.write(employee.tenant, work);
  const { owners, triesLeft } = await write(tables => takeTry(tables, employee, clock.now()));
  for (const { id, pinHash } of owners) {
    if (!(await isRightPassword(pin, pinHash))) continue;
    await write(tables => giveTryBack(tables, employee));
    return id;
  }
  throw new RuleError('wrong_pin', `Wrong PIN. Tries left: ${triesLeft}`, { triesLeft });
};

/** A request to set a PIN as it is logged: with a slow hash, and the owner whose it is. */
export const hashOwnPin = async ({ passwordCost }, { pin, clientId }, sender) => ({
  clientId,
  ownerId: sender.id,
  pinHash: pin && (await toSlowHash(pin, passwordCost, clientId)),
});

/** Sets or removes an owner's PIN, which gives everyone their tries back. */
export const setOwnPin = async (context, { ownerId: id, pinHash }) => {
  const { tables, isResent } = context;
  const owner = await tables.find('employees', { id });
  // Phones keep no PIN, so a re-sent change only removes the old one, which may have been seen.
  const changes = await withoutLaterEdits(context, owner, { pinHash: isResent ? null : pinHash });
  if ('pinHash' in changes) {
    await tables.update('employees', { id }, changes);
    await tables.update('employees', {}, { pinTries: 0 });
  }
  context.touch('employee', id);
  return toEmployee({ ...owner, ...changes });
};
