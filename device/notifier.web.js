// The Notifier in a browser, where alerts need the tab to stay open.
import { SECOND } from "../rules/time/units";
import { pause } from "./pause";
import { showNewsInTab } from "./tabTitle";

const pending = new Map();

/** Why notifications can't be had at all: "insecure", "unsupported", or null if they can. */
export const whyNoNotifications = findObstacle();

function findObstacle() {
  if (!window.isSecureContext) return "insecure";
  return window.Notification ? null : "unsupported";
}

function isAllowed() {
  return window.Notification?.permission === "granted";
}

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

/** Shows an alert at once. `details` is { id, title, isQuiet?, isSilent? }. */
export async function showNow(text, { id, title, isQuiet, isSilent }) {
  if (!isAllowed()) return;
  const options = {
    body: text,
    tag: id,
    renotify: true,
    silent: isQuiet || isSilent || null,
    icon: "/favicon.ico",
  };
  try {
    new Notification(title, options).onclick = () => window.focus();
  } catch {
    // Browsers on phones show notifications only through a service worker.
    const registration = await navigator.serviceWorker?.getRegistration();
    await registration?.showNotification(title, options);
  }
}

// Timers stand still while the computer sleeps, so the clock is read every second.
async function deliverAt(time, text, details) {
  const alert = { time };
  pending.set(details.id, alert);
  do {
    await pause(Math.min(time - Date.now(), SECOND));
    if (pending.get(details.id) !== alert) return;
  } while (Date.now() < time);

  if (Date.now() >= details.lapsesAt) return;
  if (!details.isSilent) showNewsInTab(details.title);
  await showNow(text, details);
}

/**
 * Sets an alert for an instant, in place of any pending one with the same id.
 * Unless silent, it shows in the tab's title too. One slept through until it `lapsesAt` is dropped.
 */
export async function scheduleAt(time, text, details) {
  deliverAt(time, text, details).catch(console.warn);
}

/** Cancels a pending alert. One whose time has come is on its way, and stays. */
export async function cancel(id) {
  if (pending.get(id)?.time > Date.now()) pending.delete(id);
}

/** Browsers have no ongoing notification. */
export async function showStatus() {}

/** A page's notifications have no buttons. */
export function onAction() {}
