// Adds the cross-origin isolation headers to pages and worker scripts. It caches nothing.
self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate' || request.destination === 'worker') event.respondWith(fetchIsolated(request));
});

async function fetchIsolated(request) {
  let response = await fetch(request);
  if (response.type === 'opaqueredirect') return response;
  // A static host has no file for a route such as /history.
  if (response.status === 404 && request.mode === 'navigate') response = await fetch('/');

  const headers = new Headers(response.headers);
  headers.set('Cross-Origin-Opener-Policy', 'same-origin');
  headers.set('Cross-Origin-Embedder-Policy', 'require-corp');
  return new Response(response.body, { status: response.status, statusText: response.statusText, headers });
}
