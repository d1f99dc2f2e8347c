/** The browser build talks to the server that served it. */
export const defaultServerUrl = window.location.origin;

/** A server on the shop's Wi-Fi may move, while this site's queue stays under the old address. */
export const canChangeServer = /^https:\/\/[\d.]+(:\d+)?$/.test(defaultServerUrl);
