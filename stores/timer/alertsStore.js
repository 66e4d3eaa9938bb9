// Keeps the phone's notifications equal to what rules/timer/alerts wants.
import isEqual from "fast-deep-equal";
import { create } from "zustand";

import * as notifier from "../../device/notifier";
import { endOfDayAt } from "../../rules/time/memberDay";
import { SECOND } from "../../rules/time/units";
import {
  ALERT_IDS,
  wantedAlerts,
  wantedStatus,
} from "../../rules/timer/alerts";
import { useAccountStore } from "../account/accountStore";
import { hasSoloLog, useMeadowStore } from "../nights/meadowStore";
import { todayFocusTime } from "../sessions/todayStore";
import { usePreferencesStore } from "../settings/preferencesStore";
import { useProfileStore } from "../settings/profileStore";
import { updateClock } from "./clockStore";
import { changeTimer, currentSession, useTimerStore } from "./timerStore";

const STILL_NEWS = 5 * SECOND;

/**
 * `permission` is "granted", "denied" or "unasked", and null until it is known.
 * Alerts due at `quietAt` make no sound, since the app chimes then.
 */
export const useAlertsStore = create(() => ({
  permission: null,
  quietAt: null,
}));

let scheduled = [];
// What the system holds is in doubt at launch, and after it has rejected a call.
let isInDoubt = true;
let shownStatus;
let lastDelivery = Promise.resolve();
let isWaiting = false;

function hasLogOn(date) {
  return (
    useAccountStore.getState().lastLogDate >= date ||
    hasSoloLog(useMeadowStore.getState(), date)
  );
}

function wantedNow() {
  // An alert that has just come due must vibrate before it is dropped from the list.
  const { now, ...calendar } = updateClock();
  const session = currentSession();
  const { quietAt } = useAlertsStore.getState();
  const alerts = wantedAlerts({
    session,
    timer: useTimerStore.getState(),
    today: {
      focusTime: todayFocusTime(),
      goalMinutes: useProfileStore.getState().goalMinutes,
      endsAt: endOfDayAt(now, calendar),
      calendar,
      hasLog: hasLogOn(calendar.today),
    },
    allowed: usePreferencesStore.getState().notifications,
    now,
  }).map((alert) => ({ ...alert, isQuiet: alert.at === quietAt }));
  return { now, alerts, status: wantedStatus(session, now) };
}

function noteFailure(error) {
  isInDoubt = true;
  console.warn("Notifications failed", error);
}

async function deliver({ afresh }) {
  const { now, alerts, status } = wantedNow();
  const before = scheduled;
  const isUnknown = afresh || isInDoubt;
  isInDoubt = false;
  scheduled = alerts;
  for (const id of ALERT_IDS) {
    const [wanted, held] = [alerts, before].map((list) =>
      list.find((alert) => alert.id === id),
    );
    // One whose time has just come is being shown, and cancelling would race with that.
    const isBeingShown =
      held && held.at <= now && (!afresh || now - held.at < STILL_NEWS);
    if (!isUnknown && isEqual(wanted, held)) continue;
    if (wanted)
      await notifier
        .scheduleAt(wanted.at, wanted.text, wanted)
        .catch(noteFailure);
    else if (!isBeingShown) await notifier.cancel(id).catch(noteFailure);
  }
  if (isUnknown || !isEqual(status, shownStatus))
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
    .catch(noteFailure);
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

/** Asks the system, since the user may have changed it there. */
export function checkAlertPermission() {
  return takePermission(notifier.readPermission());
}

/** Whether an alert that isn't silent has just come due, between two readings of the clock. */
export function hasAlertComeDue(since, now) {
  return scheduled.some(
    ({ at, isSilent }) =>
      !isSilent && at > since && at <= now && now - at < STILL_NEWS,
  );
}

export { whyNoNotifications } from "../../device/notifier";
