/** Where a server on the shop's Wi-Fi hands out its authority's certificate, over plain HTTP. */
export const JOIN_PATH = '/join';

const JOIN_URL = new RegExp(`^(?:https?://)?([^\\s/]+)${JOIN_PATH}/?(?:\\?\\S*)?$`, 'i');

/** What the QR code of such a server says. The page shares the server's port. */
export const joinUrlOf = serverUrl => serverUrl.replace(/^https:/, 'http:') + JOIN_PATH;

/** The server's address in what was scanned or typed. One that has a join page is always HTTPS. */
export const serverAddressIn = text => text.trim().replace(JOIN_URL, 'https://$1');
