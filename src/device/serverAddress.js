/** A phone has no server until the first-use page is given one. */
export const defaultServerUrl = null;

export const canChangeServer = true;
