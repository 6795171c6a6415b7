import type { OfflineModule } from './types';

/** public/isolation-worker.js keeps the workers and FFmpeg. The AV1 decoder is the one part of the app that loads late. */
export const prepareForOffline: OfflineModule['prepareForOffline'] = async () => {
  // On a host that isolates the page itself, nothing has registered it yet.
  await navigator.serviceWorker.register('/isolation-worker.js');
  (await navigator.serviceWorker.ready).active?.postMessage('cache-engine');
  await import('mediabunny');
};
