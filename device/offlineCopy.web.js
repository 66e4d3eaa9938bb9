/** Has a service worker keep the app's files, so that it opens without the network. Needs https or localhost. */
export function keepOfflineCopy() {
  navigator.serviceWorker?.register("/sw.js").catch(console.warn);
}
