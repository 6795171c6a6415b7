// One of FFmpeg's threads.

// With waitAsync, a thread now and then misses its wake-up and the run hangs.
Atomics.waitAsync = undefined;

// The parent worker is blocked inside FFmpeg and can't hear of a crash, so the page is told directly.
const crashes = new BroadcastChannel(new URLSearchParams(location.search).get('crashes'));
self.addEventListener('error', (event) => {
  event.preventDefault();
  crashes.postMessage(event.error?.stack ?? event.message);
});

importScripts('/ffmpeg/ffmpeg-core.worker.js');
