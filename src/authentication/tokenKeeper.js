import { wrongPassword } from '../../domain/logins.js';
import { createMutex } from '../utilities/mutex.js';
import { orStorageFailure } from '../utilities/storageAccess.js';
import { lockWithPassword, openWithPassword } from './passwordLock.js';

const TOKEN = 'token';
const PASSWORD_LOCK = 'passwordLock';

// A token is kept with its employee's id. The keychain and the saved session are written apart, and
// a kill between the two must not pair one employee with another's token.
const tagged = (employee, token) => `${employee.id} ${token}`;
const tokenIn = (text, employee) => {
  const [id, token] = text?.split(' ') ?? [];
  return id === employee.id ? token : null;
};

// A lock takes a phone seconds to make, and whoever opens or erases it meanwhile must wait for it.
const createLockKeeper = ({ vault, randomBytes, passwordCost }) => {
  const inTurn = createMutex();
  const erase = () => orStorageFailure(() => vault.remove(PASSWORD_LOCK));
  return {
    keepLocked: (employee, token, password) =>
      inTurn(async () => {
        // If the app dies before the new lock is made, an older password must not go on working.
        await erase().catch(() => {});
        const options = { randomBytes, cost: passwordCost };
        const lock = await lockWithPassword(tagged(employee, token), password, options);
        await orStorageFailure(() => vault.set(PASSWORD_LOCK, JSON.stringify(lock)));
      }),
    /** Resolves with null if none is kept for this employee, and rejects a wrong password. */
    locked: (employee, password) =>
      inTurn(async () => {
        const lock = JSON.parse(await orStorageFailure(() => vault.get(PASSWORD_LOCK)));
        if (!lock) return null;
        const text = await openWithPassword(lock, password);
        if (text === null) throw wrongPassword();
        return tokenIn(text, employee);
      }),
    forgetLocked: () => inTurn(erase),
  };
};

/**
 * The session token in the keychain: encrypted under the password, for signing in with no server,
 * and either behind biometrics or, without them, as it is.
 */
export const createTokenKeeper = ({ vault, randomBytes, passwordCost }) => ({
  keepPlain: (employee, token) => orStorageFailure(() => vault.set(TOKEN, tagged(employee, token))),
  plain: async employee => tokenIn(await orStorageFailure(() => vault.get(TOKEN)), employee),
  forgetPlain: () => orStorageFailure(() => vault.remove(TOKEN)),

  /** Resolves with whether the phone could guard it. */
  keepGuarded: (employee, token) =>
    vault.setGuarded(TOKEN, tagged(employee, token)).then(
      () => true,
      () => false
    ),
  /** Prompts, and resolves with null if that fails or is cancelled. */
  guarded: async (employee, ...prompt) =>
    tokenIn(await vault.getGuarded(TOKEN, ...prompt).catch(() => null), employee),
  forgetGuarded: () => orStorageFailure(() => vault.removeGuarded(TOKEN)),

  ...createLockKeeper({ vault, randomBytes, passwordCost }),
});
