import { onForegroundChange } from "./appState";

const { serviceWorker } = navigator;
let newVersion = null;

/** Starts listening for a newer copy. Call it at launch, as the browser may fetch one at once. */
export function watchForNewVersion() {
  // The first worker of all brings the files that this page already runs.
  let hadWorker = Boolean(serviceWorker?.controller);
  newVersion = new Promise((resolve) => {
    serviceWorker?.addEventListener("controllerchange", () => {
      if (hadWorker) resolve();
      hadWorker = true;
    });
  });
}

/**
 * Has a service worker keep the app's files, so that it opens without the
 * network, and calls `onNewVersion` when it holds newer ones than this page
 * runs. Needs https or localhost; elsewhere every visit asks the server.
 */
export function keepOfflineCopy(onNewVersion) {
  if (!serviceWorker) return;
  newVersion.then(onNewVersion);
  const lookForNewVersion = () =>
    serviceWorker
      .register("/sw.js")
      .then((registration) => registration?.active && registration.update())
      .catch(console.warn);
  lookForNewVersion();
  onForegroundChange((isInForeground) => isInForeground && lookForNewVersion());
}

/** Loads the page again, from the newest copy. */
export function openNewVersion() {
  window.location.reload();
}
