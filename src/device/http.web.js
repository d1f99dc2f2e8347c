export const fetchJson = (url, init) => fetch(url, init);
