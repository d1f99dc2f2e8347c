import { PROTOCOL, PROTOCOL_HEADER } from '../../domain/protocol.js';

/** The headers by which the app knows its server. */
export const OURS = { 'x-store-warehouse': '1', [PROTOCOL_HEADER]: String(PROTOCOL) };

/** As much of a `fetch` response as the app's client reads. */
export const responseOf = (status, headers, text) => ({
  status,
  headers: { get: name => headers[name] ?? null },
  json: async () => JSON.parse(text),
});

/** An error as our server sends it. */
export const answerOf = (status, code) =>
  responseOf(status, OURS, JSON.stringify({ error: { code, message: code, details: {} } }));

/** What a Wi-Fi login page answers to any request. */
export const loginPage = () => responseOf(200, {}, '<html>Sign in to this network</html>');
