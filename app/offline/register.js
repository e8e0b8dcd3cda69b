// Installs worker.js once the app has started, so that its downloads do not slow the first load.
const SETTLE_MS = 3000;

addEventListener('load', () => {
  // Only https and localhost have service workers. Without one, the app needs a network to start.
  setTimeout(() => navigator.serviceWorker?.register('/offline-worker.js').catch(() => {}), SETTLE_MS);
});
