/* global window */

// Browsers offer service workers only over HTTPS and on localhost. Without one the app still runs,
// but needs a connection to start.
window.addEventListener('load', () => {
  navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
});
