// The Notifier: it delivers what rules/timer/alerts asks for, and decides nothing.
import { Linking, Platform } from "react-native";

import { SECOND } from "../rules/time/units";
import {
  ACTION_TITLES,
  ALERT_CHANNEL,
  categoryOf,
  library,
  notifee,
  prepareNotifee,
  QUIET_CHANNEL,
  REMINDER_CHANNEL,
  STATUS_CHANNEL,
} from "./notifee";

const STATUS_ID = "session-status";

// Android reads a notification's words as HTML, and campmates write some of them.
function asPlainText(text) {
  if (Platform.OS !== "android") return text;
  return text?.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

// iOS drops the milliseconds, which would ring early, or never within this second.
function triggerTimeOf(time) {
  return Platform.OS === "ios" ? Math.ceil(time / SECOND) * SECOND : time;
}

function notificationOf(
  text,
  {
    id,
    title,
    actions = [],
    sessionId = "",
    isUrgent,
    isQuiet,
    isSilent,
    at,
    lapsesAt,
  },
  android,
) {
  return {
    id,
    title,
    body: asPlainText(text),
    data: { sessionId },
    android: {
      channelId: isQuiet ? QUIET_CHANNEL : ALERT_CHANNEL,
      smallIcon: "notification_icon",
      pressAction: { id: "default" },
      actions: actions.map((action) => ({
        title: ACTION_TITLES[action],
        pressAction: { id: action },
      })),
      ...(isUrgent && { category: library.AndroidCategory.ALARM }),
      ...(isSilent && { channelId: REMINDER_CHANNEL }),
      ...(lapsesAt && { timeoutAfter: lapsesAt - at }),
      ...android,
    },
    ios: {
      ...(!isQuiet && !isSilent && { sound: "default" }),
      ...(isSilent && { interruptionLevel: "passive" }),
      ...(isUrgent && { interruptionLevel: "timeSensitive" }),
      ...(actions.length > 0 && { categoryId: categoryOf(actions) }),
    },
  };
}

function permissionIn({ authorizationStatus }) {
  const { AUTHORIZED, NOT_DETERMINED } = library.AuthorizationStatus;
  if (authorizationStatus >= AUTHORIZED) return "granted";
  return authorizationStatus === NOT_DETERMINED ? "unasked" : "denied";
}

/** "granted", "denied" or "unasked". Android says "denied" before it has asked, too. */
export async function readPermission() {
  return notifee
    ? permissionIn(await notifee.getNotificationSettings())
    : "denied";
}

/** Shows the system's prompt, and gives the permission that results. */
export async function requestPermission() {
  return notifee ? permissionIn(await notifee.requestPermission()) : "denied";
}

/** Why notifications can't be had at all. On a phone they always can. */
export const whyNoNotifications = null;

/** Opens the place where a refused permission can be given; null where there is none. */
export const openPermissionSettings = () => Linking.openSettings();

// iOS rejects alerts without permission. That is the user's choice, and no fault.
async function ignoreIfNotPermitted(error) {
  if ((await readPermission()) === "granted") throw error;
}

/**
 * Shows an alert at once. `details` is { id, title, actions?, sessionId?, isUrgent?, isQuiet?, isSilent? }.
 * An urgent one asks to pass Focus and Do Not Disturb, and a quiet one has no sound.
 * A silent one neither sounds, vibrates nor lights the screen.
 */
export async function showNow(text, details) {
  if (!notifee) return;
  await prepareNotifee();
  await notifee
    .displayNotification(notificationOf(text, details))
    .catch(ignoreIfNotPermitted);
}

/** Sets an alert for an instant, in place of any pending one with the same id. */
export async function scheduleAt(time, text, details) {
  if (!notifee) return;
  const { AlarmType, AndroidNotificationSetting, TriggerType } = library;
  const [{ android }] = await Promise.all([
    notifee.getNotificationSettings(),
    prepareNotifee(),
  ]);
  // notifee throws on a time that has passed, and drops exact alarms that aren't allowed.
  if (time <= Date.now()) return showNow(text, details);
  const mayBeExact = android?.alarm !== AndroidNotificationSetting.DISABLED;
  await notifee
    .createTriggerNotification(notificationOf(text, details), {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerTimeOf(time),
      alarmManager: {
        type: mayBeExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    })
    .catch(ignoreIfNotPermitted);
}

/** Cancels a pending alert. One already shown stays. */
export async function cancel(id) {
  await notifee?.cancelTriggerNotification(id);
}

/** Shows Android's quiet ongoing countdown, or clears it when given null. */
export async function showStatus(status) {
  if (!notifee || Platform.OS !== "android") return;
  if (!status) return notifee.cancelDisplayedNotification(STATUS_ID);
  await prepareNotifee();
  const { countsAt, countsDown, clearsAt } = status;
  await notifee.displayNotification(
    notificationOf(
      undefined,
      { ...status, id: STATUS_ID },
      {
        channelId: STATUS_CHANNEL,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        showChronometer: true,
        chronometerDirection: countsDown ? "down" : "up",
        timestamp: countsAt,
        ...(clearsAt && { timeoutAfter: Math.max(1, clearsAt - Date.now()) }),
      },
    ),
  );
}

/**
 * Calls `handler({ action, sessionId })` for a notification's button, with the
 * app open or not. Call it once, from the entry file.
 */
export function onAction(handler) {
  if (!notifee) return;
  async function onEvent({ type, detail: { notification, pressAction } }) {
    if (type !== library.EventType.ACTION_PRESS) return;
    if (notification.id !== STATUS_ID)
      await notifee.cancelDisplayedNotification(notification.id);
    await handler({
      action: pressAction.id,
      sessionId: notification.data?.sessionId,
    });
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}
