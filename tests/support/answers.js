/** As much of a `fetch` response as the app's client reads. */
export const responseOf = (status, headers, text) => ({
  status,
  headers: { get: name => headers[name] ?? null },
  json: async () => JSON.parse(text),
});

/** An error as our server sends it. */
export const answerOf = (status, code) =>
  responseOf(
    status,
    { 'x-store-warehouse': '1' },
    JSON.stringify({ error: { code, message: code, details: {} } })
  );

/** What a Wi-Fi login page answers to any request. */
export const loginPage = () => responseOf(200, {}, '<html>Sign in to this network</html>');
