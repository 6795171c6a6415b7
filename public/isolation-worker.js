// Adds the cross-origin isolation headers to pages and worker scripts, and keeps the engine for use without a network.

/** Named after the pinned @ffmpeg/core-mt, whose files are fetched only once. */
const CACHE = 'engine-0.12.10';
const PINNED_FILES = ['js', 'wasm', 'worker.js'].map((ending) => `/ffmpeg/ffmpeg-core.${ending}`);
const OWN_FILES = ['/write-worker.js', ...['worker', 'core', 'mounts', 'thread'].map((name) => `/engine/${name}.js`)];

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('message', (event) => {
  if (event.data === 'cache-engine') event.waitUntil(cacheEngine());
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.mode === 'navigate') event.respondWith(fetchPage(request).then(isolated));
  else if (origin === location.origin && [...PINNED_FILES, ...OWN_FILES].includes(pathname)) {
    const response = fetchEngineFile(request, pathname);
    event.respondWith(request.destination === 'worker' ? response.then(isolated) : response);
  }
});

async function cacheEngine() {
  for (const name of await caches.keys()) if (name.startsWith('engine-') && name !== CACHE) await caches.delete(name);
  const cache = await caches.open(CACHE);
  await cache.addAll((await cache.match(PINNED_FILES[0])) ? OWN_FILES : [...OWN_FILES, ...PINNED_FILES]);
}

async function fetchPage(request) {
  const response = await fetch(request);
  // A static host has no file for a route such as /history.
  return response.status === 404 ? fetch('/') : response;
}

/** For our own files the network comes first, so that a new release never runs with old workers. */
async function fetchEngineFile(request, path) {
  if (PINNED_FILES.includes(path)) return (await caches.match(path, { cacheName: CACHE })) ?? fetch(request);
  return fetch(request).catch(async (error) => (await caches.match(path)) ?? Promise.reject(error));
}

function isolated(response) {
  if (response.type === 'opaqueredirect') return response;
  const headers = new Headers(response.headers);
  headers.set('Cross-Origin-Opener-Policy', 'same-origin');
  headers.set('Cross-Origin-Embedder-Policy', 'require-corp');
  return new Response(response.body, { status: response.status, statusText: response.statusText, headers });
}
