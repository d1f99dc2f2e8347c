import { RuleError } from '../../domain/errors.js';
import { findServer } from '../api/findServer.js';
import { scopeOf } from '../sync/engine.js';
import { createMutex } from '../utilities/mutex.js';
import { askServer, checkCredentials, explained } from './credentials.js';

const entryStage = ({ needsCompany }) => (needsCompany ? 'needsCompany' : 'signedOut');

/** Who is signed in, and every way in and out. Its steps run one at a time. */
export const createSession = ({ state, keeper, client, engine, outbox, device }) => {
  const inTurn = createMutex();
  const isAt = (...stages) => stages.includes(state.get().stage);
  const usesBiometrics = employee => state.get().biometricChoices[employee.id] === true;
  let token = null;
  // After a sign-in with no server, the password stays in memory until the server is reached:
  // the token that it unlocked may have been ended by signing out.
  let unconfirmed = null;

  const enter = async (employee, nextToken) => {
    await engine.enter({ serverUrl: state.get().serverUrl, token: nextToken, employee });
    token = nextToken;
    state.show({ stage: 'signedIn', employee, isExpired: false });
  };

  const leave = changes => {
    token = null;
    unconfirmed = null;
    state.show(changes);
    engine.leave();
  };

  const askEntryStage = () =>
    findServer(client, state.get().serverUrl).then(entryStage, () => null);

  // The server may have been emptied since, or have made a company whose answer was lost.
  const recheckEntry = async () => {
    const stage = await askEntryStage();
    if (stage && isAt('signedOut', 'needsCompany')) state.show({ stage });
  };

  const resume = async () => {
    await Promise.all([outbox.load(), state.load(), device.clock.load()]);
    const isEnrolled = await device.biometrics.isEnrolled().catch(() => false);
    const { employee, isSignedIn } = state.get();
    const serverUrl = state.get().serverUrl ?? device.defaultServerUrl;
    state.show({ serverUrl, isEnrolled, startError: null });

    if (!serverUrl) return state.show({ stage: 'needsServer' });
    if (!employee) return state.show({ stage: (await askEntryStage()) ?? 'signedOut' });
    if (isSignedIn && usesBiometrics(employee)) {
      await keeper.forgetPlain();
      return state.show({ stage: isEnrolled ? 'locked' : 'signedOut' });
    }
    // A keychain that lost its key must lead to the password, not to a dead end.
    const kept = isSignedIn && (await keeper.plain(employee).catch(() => null));
    if (kept) return enter(employee, kept);
    state.show({ stage: 'signedOut' });
    recheckEntry();
  };

  const orStartError = step =>
    step().catch(error => leave({ stage: 'starting', startError: error.code ?? 'storage_failed' }));

  const keepToken = async ({ token: nextToken, employee, isNew }, { login, password }) => {
    if (usesBiometrics(employee)) {
      await keeper.forgetPlain();
      await keeper.keepGuarded(employee, nextToken);
    } else {
      await keeper.forgetGuarded();
      await keeper.keepPlain(employee, nextToken);
    }
    await state.save({
      employee,
      lastLogin: login.trim(),
      isSignedIn: true,
      isUnconfirmed: !isNew,
    });
    // Nobody waits for the lock. Without one, the next sign-in needs the server.
    if (isNew) keeper.keepLocked(employee, nextToken, password).catch(() => {});
  };

  const admit = async (granted, credentials) => {
    await keepToken(granted, credentials);
    unconfirmed = granted.isNew ? null : { credentials };
    await enter(granted.employee, granted.token);
  };

  const signInAgain = async attempt => {
    const { serverUrl, employee } = state.get();
    try {
      const granted = await askServer(client, serverUrl, attempt.credentials);
      if (attempt !== unconfirmed || granted.employee.id !== employee.id) return null;
      ({ token } = granted);
      const kept = { token, employee, isNew: true };
      // If this is not stored, the next start asks for the password.
      inTurn(() => token === kept.token && keepToken(kept, attempt.credentials)).catch(() => {});
      return kept.token;
    } catch (error) {
      if (error.code !== 'signed_out') {
        attempt.renewal = null;
        throw error;
      }
      if (attempt === unconfirmed) state.show({ isUnconfirmed: false });
      return null;
    }
  };

  const confirm = () => {
    unconfirmed = null;
    if (state.get().isUnconfirmed)
      inTurn(() => state.save({ isUnconfirmed: false })).catch(() => {});
  };

  // Either step alone keeps the next start out, so one that fails does not stop the others.
  const forgetTokens = (...more) =>
    Promise.allSettled([
      keeper.forgetPlain(),
      keeper.forgetGuarded(),
      state.save({ isSignedIn: false }),
      ...more,
    ]);

  const expire = async () => {
    leave({ stage: 'signedOut', isExpired: true });
    // The employee may have been deactivated, so the password stops working offline too. A token
    // that the server has not accepted since a sign-out says nothing of that.
    const { isUnconfirmed } = state.get();
    await inTurn(() => forgetTokens(!isUnconfirmed && keeper.forgetLocked()));
    await recheckEntry();
  };

  const adoptOwnRecord = async record => {
    const { serverUrl, employee } = state.get();
    const next = { ...employee, ...record };
    const isSame = JSON.stringify(next) === JSON.stringify(employee);
    if (!isAt('signedIn') || record.id !== employee.id || isSame) return;
    if (scopeOf(serverUrl, next) === scopeOf(serverUrl, employee)) state.show({ employee: next });
    else await orStartError(() => enter(next, token));
    // If this is not stored, the next start learns it from the feed again.
    await state.save({}).catch(() => {});
  };

  client.onExpiry(expire);
  client.renewWith(() => unconfirmed && (unconfirmed.renewal ??= signInAgain(unconfirmed)));
  engine.onPulled(confirm);
  engine.onOwnRecord(record => inTurn(() => adoptOwnRecord(record)));

  const steps = {
    start: () => isAt('starting') && orStartError(resume),
    stop: () => leave({ stage: 'starting' }),

    chooseServer: async text => {
      const { serverUrl, ...health } = await findServer(client, text);
      if (serverUrl === state.get().serverUrl) return;
      // No token may reach a server other than the one that gave it. The queue and the carts are
      // kept by company, so they are there again after a sign-in to the same shop.
      if (isAt('signedIn', 'locked')) leave({ stage: 'signedOut' });
      await state.save({ serverUrl, isSignedIn: false, employee: null });
      state.show({ stage: entryStage(health), isExpired: false });
    },

    createCompany: async body => {
      const answer = await client
        .requestAt(state.get().serverUrl, 'POST', '/companies', { body })
        .catch(error => {
          recheckEntry();
          throw explained(error);
        });
      state.show({ stage: 'signedOut' });
      await admit({ ...answer, isNew: true }, body);
    },

    signIn: async credentials => {
      if (isAt('signedIn')) return;
      const granted = await checkCredentials({ client, keeper, session: state.get() }, credentials);
      await admit(granted, credentials);
    },

    unlock: async (...prompt) => {
      if (!isAt('locked')) return;
      const { employee } = state.get();
      const kept = await keeper.guarded(employee, ...prompt);
      if (!kept) throw new RuleError('biometrics_failed', 'Not recognised. Enter your password');
      await enter(employee, kept);
    },

    signOut: async () => {
      const request = client.pinned();
      leave({ stage: 'signedOut' });
      // With no network the token is only forgotten, and expires unused.
      request('DELETE', '/sessions/current').catch(() => {});
      await forgetTokens();
    },

    chooseBiometrics: async isOn => {
      if (!isAt('signedIn')) return;
      const { employee, biometricChoices } = state.get();
      if (!isOn) await keeper.keepPlain(employee, token);
      else if (!(await keeper.keepGuarded(employee, token))) {
        throw new RuleError('biometrics_unavailable', 'No face or fingerprint is set up here');
      }
      await state.save({ biometricChoices: { ...biometricChoices, [employee.id]: isOn } });
      await (isOn ? keeper.forgetPlain() : keeper.forgetGuarded());
    },
  };

  return Object.fromEntries(
    Object.entries(steps).map(([name, step]) => [name, (...args) => inTurn(() => step(...args))])
  );
};
