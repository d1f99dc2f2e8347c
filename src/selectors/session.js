/** `starting`, `needsServer`, `needsCompany`, `signedOut`, `locked`, `loading` or `ready`. */
export const selectSessionPhase = ({ session, sync }) => {
  if (session.stage !== 'signedIn') return session.stage;
  return sync.isLoaded ? 'ready' : 'loading';
};

/** The signed-in employee, or null. */
export const selectEmployee = ({ session }) =>
  session.stage === 'signedIn' ? session.employee : null;

export const selectIsOwner = state => selectEmployee(state)?.role === 'owner';

/** Names the signed-in employee for what is stored for them. It outlives a change of address. */
export const selectSessionKey = state => {
  const employee = selectEmployee(state);
  return employee && `${employee.companyId}/${employee.id}`;
};

export const selectServerUrl = ({ session }) => session.serverUrl;
export const selectLastCompanyId = ({ session }) => session.employee?.companyId;
export const selectLastLogin = ({ session }) => session.lastLogin;

/** Whether the server, and not the employee, ended the last session. */
export const selectSessionExpired = ({ session }) => session.isExpired;

/** The code of what kept the app from reading its storage, or null. */
export const selectStartError = ({ session }) => session.startError;

const biometricChoice = ({ session }) => session.biometricChoices[session.employee?.id];

export const selectBiometricsEnrolled = ({ session }) => session.isEnrolled;
export const selectBiometricsOn = state => biometricChoice(state) === true;

/** Whether to offer biometric unlock: once to each employee, on a phone that can do it. */
export const selectBiometricOffer = state =>
  Boolean(selectEmployee(state)) &&
  selectBiometricsEnrolled(state) &&
  biometricChoice(state) === undefined;
