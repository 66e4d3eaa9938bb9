// Keeps the phone's notifications equal to what rules/timer/alerts wants.
import { create } from "zustand";

import * as notifier from "../../device/notifier";
import { vibrate } from "../../device/vibration";
import { nextMidnight } from "../../rules/time/calendar";
import { SECOND } from "../../rules/time/units";
import {
  ALERT_IDS,
  wantedAlerts,
  wantedStatus,
} from "../../rules/timer/alerts";
import { useHistoryStore } from "../sessions/historyStore";
import { todayFocusTime } from "../sessions/todayStore";
import { usePreferencesStore } from "../settings/preferencesStore";
import { useProfileStore } from "../settings/profileStore";
import { readClock, useClockStore } from "./clockStore";
import { changeTimer, currentSession, useTimerStore } from "./timerStore";

const STILL_NEWS = 5 * SECOND;

/** `permission` is "granted", "denied" or "unasked", and null until it is known. */
export const useAlertsStore = create(() => ({ permission: null }));

let scheduled = null;
let shownStatus;
let lastDelivery = Promise.resolve();
let isWaiting = false;

function isSame(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

function wantedNow() {
  const { now, timeZone } = readClock();
  const session = currentSession();
  const alerts = wantedAlerts({
    session,
    timer: useTimerStore.getState(),
    today: {
      focusTime: todayFocusTime(),
      goalMinutes: useProfileStore.getState().goalMinutes,
      endsAt: nextMidnight(now, timeZone),
    },
    allowed: usePreferencesStore.getState().notifications,
    now,
  });
  return { now, alerts, status: wantedStatus(session, now) };
}

async function deliver({ afresh }) {
  const { now, alerts, status } = wantedNow();
  const before = scheduled;
  const isUnknown = afresh || before === null;
  scheduled = alerts;
  for (const id of ALERT_IDS) {
    const [wanted, held] = [alerts, before].map((list) =>
      list?.find((alert) => alert.id === id),
    );
    // One whose time has just come is being shown, and cancelling would race with that.
    const isBeingShown =
      held && held.at <= now && (!afresh || now - held.at < STILL_NEWS);
    if (!isUnknown && isSame(wanted, held)) continue;
    if (wanted) await notifier.scheduleAt(wanted.at, wanted.text, wanted);
    else if (!isBeingShown) await notifier.cancel(id);
  }
  if (isUnknown || !isSame(status, shownStatus))
    await notifier.showStatus(status);
  shownStatus = status;
}

/** Works the notifications out anew. `afresh` sets them all again, as the system may have dropped some. */
export function refreshAlerts({ afresh = false } = {}) {
  if (isWaiting && !afresh) return lastDelivery;
  isWaiting = true;
  lastDelivery = lastDelivery
    .then(() => {
      isWaiting = false;
      return deliver({ afresh });
    })
    .catch((error) => {
      scheduled = null;
      console.warn("Notifications failed", error);
    });
  return lastDelivery;
}

async function takePermission(asking) {
  useAlertsStore.setState({ permission: await asking.catch(() => "denied") });
  await refreshAlerts({ afresh: true });
}

export function askForAlerts() {
  changeTimer(() => ({ hasAskedForAlerts: true }));
  return takePermission(notifier.requestPermission());
}

function askAtFirstEnd() {
  const { lastEnded, hasAskedForAlerts } = useTimerStore.getState();
  const { permission } = useAlertsStore.getState();
  const canAsk =
    permission &&
    permission !== "granted" &&
    useClockStore.getState().isInForeground;
  if (lastEnded && !hasAskedForAlerts && canAsk) askForAlerts();
}

function vibrateInsteadOfAlert({ now }, last) {
  if (useAlertsStore.getState().permission === "granted") return;
  if (
    scheduled?.some(
      ({ at }) => at > last.now && at <= now && now - at < STILL_NEWS,
    )
  )
    vibrate();
}

/** Follows the timer from now on. */
export function followAlerts() {
  for (const store of [
    useHistoryStore,
    useTimerStore,
    usePreferencesStore,
    useProfileStore,
  ]) {
    store.subscribe(() => refreshAlerts());
  }
  useTimerStore.subscribe(askAtFirstEnd);
  useAlertsStore.subscribe(askAtFirstEnd);
  useClockStore.subscribe(vibrateInsteadOfAlert);
  useClockStore.subscribe(({ isInForeground }, last) => {
    if (isInForeground && !last.isInForeground)
      takePermission(notifier.readPermission());
  });
  takePermission(notifier.readPermission());
}
