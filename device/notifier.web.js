// The Notifier in a browser, where alerts need the tab to stay open.
const pending = new Map();

function permissionNamed(name) {
  return name === "default" ? "unasked" : name;
}

/** "granted", "denied" or "unasked". */
export async function readPermission() {
  return permissionNamed(window.Notification?.permission ?? "denied");
}

/** Shows the browser's prompt, and gives the permission that results. */
export async function requestPermission() {
  return permissionNamed(
    (await window.Notification?.requestPermission()) ?? "denied",
  );
}

/** A page can't open the browser's settings. */
export const openPermissionSettings = null;

/** Shows an alert at once. `details` is { id, title }. */
export async function showNow(text, { id, title }) {
  if (window.Notification?.permission !== "granted") return;
  const options = { body: text, tag: id, renotify: true, icon: "/favicon.ico" };
  try {
    new Notification(title, options).onclick = () => window.focus();
  } catch {
    // Browsers on phones show notifications only through a service worker.
    const registration = await navigator.serviceWorker?.getRegistration();
    await registration?.showNotification(title, options);
  }
}

/** Sets an alert for an instant, in place of any pending one with the same id. */
export async function scheduleAt(time, text, details) {
  clearTimeout(pending.get(details.id));
  pending.set(
    details.id,
    setTimeout(() => showNow(text, details), time - Date.now()),
  );
}

/** Cancels a pending alert. One already shown stays. */
export async function cancel(id) {
  clearTimeout(pending.get(id));
}

/** Browsers have no ongoing notification. */
export async function showStatus() {}

/** A page's notifications have no buttons. */
export function onAction() {}
