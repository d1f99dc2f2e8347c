/**
 * As much of `fetch` as the client uses. React Native's own ends in a timer, which Android stops in
 * the background, and it drops the system's reason for a failure.
 */
export const fetchJson = (url, { method, headers, body, signal }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.onload = () =>
      resolve({
        status: request.status,
        headers: { get: name => request.getResponseHeader(name) },
        json: async () => JSON.parse(request.responseText),
      });
    request.onerror =
      request.ontimeout =
      request.onabort =
        () => reject(new Error(request.responseText));
    signal.addEventListener('abort', () => request.abort());
    request.open(method, url);
    Object.entries(headers).forEach(header => request.setRequestHeader(...header));
    request.send(body);
  });
