const SESSION_FORMAT = 1;
const KEY = 'session';

const NOTHING_SAVED = {
  format: SESSION_FORMAT,
  serverUrl: null,
  employee: null,
  lastLogin: '',
  isSignedIn: false,
  /** The last sign-in was made with no server, which has not yet accepted its token. */
  isUnconfirmed: false,
  /** By employee id: true once they turn biometric unlock on, false once they decline it. */
  biometricChoices: {},
};

/** The session as Redux holds it before the app has read its storage. No secret is ever in it. */
export const INITIAL_SESSION = {
  ...NOTHING_SAVED,
  stage: 'starting',
  isExpired: false,
  isEnrolled: false,
  startError: null,
};

/** The session's state: `save` is for the fields that outlive the app, and `show` for any. */
export const createSessionState = ({ storage, onChange }) => {
  let state = INITIAL_SESSION;

  const show = changes => {
    state = { ...state, ...changes };
    onChange(state);
  };

  return {
    get: () => state,
    show,
    load: async () => {
      const saved = await storage.readJson(KEY);
      show(saved?.format === SESSION_FORMAT ? saved : NOTHING_SAVED);
    },
    save: async changes => {
      const next = { ...state, ...changes };
      const saved = Object.keys(NOTHING_SAVED).map(field => [field, next[field]]);
      await storage.write({ [KEY]: JSON.stringify(Object.fromEntries(saved)) });
      show(changes);
    },
  };
};
