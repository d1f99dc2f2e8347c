/** Reads what the phone has stored and goes to the first phase. Also the retry after a failed start. */
export const startApp =
  () =>
  (dispatch, getState, { lifecycle }) =>
    lifecycle.start();

/** Stops every timer and watcher. What is stored stays as it is. */
export const stopApp =
  () =>
  (dispatch, getState, { lifecycle }) =>
    lifecycle.stop();

/** Checks that our server answers at a typed address, and saves it. A new one needs a sign-in. */
export const chooseServer =
  text =>
  (dispatch, getState, { session }) =>
    session.chooseServer(text);

/** Creates the first company from `{ code, name, ownerName, login, password }`, and signs in. */
export const createCompany =
  fields =>
  (dispatch, getState, { session }) =>
    session.createCompany(fields);

/** Signs in with `{ login, password }`. The last employee can do so with no server. */
export const signIn =
  credentials =>
  (dispatch, getState, { session }) =>
    session.signIn(credentials);

/** Prompts for a face or finger. Rejects with `biometrics_failed`, and the password is next. */
export const unlockWithBiometrics =
  (promptText, cancelText) =>
  (dispatch, getState, { session }) =>
    session.unlock(promptText, cancelText);

/** Ends the session. The queue, the carts and the copy stay on the phone. */
export const signOut =
  () =>
  (dispatch, getState, { session }) =>
    session.signOut();

const chooseBiometrics =
  biometricEnabled =>
  async (dispatch, getState, { session, engine, newId }) => {
    await session.chooseBiometrics(biometricEnabled);
    // The phone's own choice is what counts; the server's record of it is a courtesy to the owner.
    const body = { clientId: newId(), biometricEnabled };
    engine.write('PATCH', '/employees/me', { body }).catch(() => {});
  };

/** Puts the token behind biometrics. Rejects with `biometrics_unavailable`. */
export const enableBiometrics = () => chooseBiometrics(true);

/** Takes the token from behind biometrics. */
export const disableBiometrics = () => chooseBiometrics(false);

/** Answers the offer with no, so that it is not made again. */
export const declineBiometrics =
  () =>
  (dispatch, getState, { session }) =>
    session.chooseBiometrics(false);
