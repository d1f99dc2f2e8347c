/** Keeps a field apart from the others for a browser's autofill. A phone needs nothing. */
export const OwnForm = ({ children }) => children;
