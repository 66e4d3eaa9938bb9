import { onForegroundChange } from "./appState";

/**
 * Has a service worker keep the app's files, so that it opens without the
 * network, and calls `onNewVersion` when it holds newer ones than this page
 * runs. Needs https or localhost; elsewhere every visit asks the server.
 */
export function keepOfflineCopy(onNewVersion) {
  const { serviceWorker } = navigator;
  if (!serviceWorker) return;
  // The first worker of all brings the files that this page already runs.
  let hadWorker = Boolean(serviceWorker.controller);
  serviceWorker.addEventListener("controllerchange", () => {
    if (hadWorker) onNewVersion();
    hadWorker = true;
  });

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
