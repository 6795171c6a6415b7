// FFmpeg's threads need a cross-origin isolated page. Neither Metro nor a plain static host sends the headers
// for that, so a service worker adds them, at the cost of one reload on the first visit.
(async () => {
  const RELOADED = 'reloaded-for-isolation';
  const alreadyReloaded = sessionStorage.getItem(RELOADED) !== null;
  sessionStorage.removeItem(RELOADED);
  if (window.crossOriginIsolated || alreadyReloaded || !navigator.serviceWorker) return;

  // Hidden, so that nobody starts work that the reload would lose.
  document.documentElement.hidden = true;
  try {
    await navigator.serviceWorker.register('/isolation-worker.js');
    await navigator.serviceWorker.ready;
    sessionStorage.setItem(RELOADED, 'yes');
    location.reload();
  } catch (error) {
    document.documentElement.hidden = false;
    throw error;
  }
})();
