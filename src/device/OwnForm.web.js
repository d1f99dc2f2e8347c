const NO_BOX = { display: 'contents' };

/**
 * Keeps a field apart from the others. At each focus Chromium's autofill styles every field of the
 * same form, in hidden tabs too. With this `method`, a submit goes nowhere.
 */
export const OwnForm = ({ children }) => (
  <form method="dialog" style={NO_BOX}>
    {children}
  </form>
);
