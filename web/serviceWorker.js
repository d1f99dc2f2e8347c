/* global BUILD -- written above this code by serviceWorkerPlugin.js */

const PAGE = '/';
const PAGE_TIMEOUT_MS = 3000;

const fromCache = path => caches.match(path, { cacheName: BUILD.id, ignoreVary: true });

const keepBuild = async () => {
  const cache = await caches.open(BUILD.id);
  await cache.addAll([new Request(PAGE, { cache: 'no-cache' }), ...BUILD.files]);
  await self.skipWaiting();
};

const dropOlderBuilds = async () => {
  const names = await caches.keys();
  await Promise.all(names.filter(name => name !== BUILD.id).map(name => caches.delete(name)));
  await self.clients.claim();
};

// The server is asked first, so that a reload brings a new build. A failure, a long wait or
// somebody else's answer (a proxy's error, a Wi-Fi login page) gives the kept page.
const loadPage = async () => {
  const fresh = fetch(PAGE, { cache: 'no-cache' }).catch(() => null);
  const tooLate = new Promise(resolve => setTimeout(resolve, PAGE_TIMEOUT_MS));
  const answer = await Promise.race([fresh, tooLate]);
  if (answer?.ok && answer.headers.has('x-store-warehouse')) return answer;
  return (await fromCache(PAGE)) ?? fresh;
};

const loadAsset = async path => (await fromCache(path)) ?? fetch(path);

self.addEventListener('install', event => event.waitUntil(keepBuild()));
self.addEventListener('activate', event => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', event => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin) return;
  if (pathname === PAGE) event.respondWith(loadPage());
  else if (BUILD.files.includes(pathname)) event.respondWith(loadAsset(pathname));
});
