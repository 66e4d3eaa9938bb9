import {
  AlarmType,
  AndroidImportance,
  EventType,
} from "@notifee/react-native/jest-mock";

import { createPhone, settle } from "../../test/support/phone";
import { tokyo } from "../../test/support/sessions";

let phone;
let app;

async function act(action, time) {
  await phone.runUntil(tokyo(time));
  action();
  await settle();
}

async function pressInBackground(notification, id) {
  require("../../device/notifier").onAction(app.pressNotificationButton);
  await phone.onNotificationEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id } },
  });
  await settle();
}

beforeEach(async () => {
  phone = createPhone({ at: tokyo("09:00") });
  app = await phone.open();
});

test("the alert at zero follows breaks, and goes with Finish", async () => {
  await act(app.start, "09:00");
  expect(phone.pendingAlerts()).toEqual({ "session-end": tokyo("09:25") });
  await act(app.takeBreak, "09:10");
  expect(phone.pendingAlerts()).toEqual({ "break-end": tokyo("09:15") });
  await phone.runUntil(tokyo("09:17"));
  phone.jumpTo(tokyo("09:17"));
  await act(app.resume, "09:17");
  expect(phone.pendingAlerts()).toEqual({ "session-end": tokyo("09:32") });
  await act(app.finish, "09:28");
  expect(phone.pendingAlerts()).toEqual({});
  expect(app.today().minutes).toBe(21);
});

test("reaching zero with the app open doesn't cancel the alert that is due", async () => {
  await act(app.start, "09:00");
  await phone.runUntil(tokyo("09:25"));
  expect(app.currentSession()).toBeNull();
  expect(phone.pendingAlerts()).toEqual({ "session-end": tokyo("09:25") });
});

test("the goal has an alert, which follows the goal and its switch", async () => {
  app.allowNotification("logReminder", false);
  app.changeSetup({ mode: "countUp" });
  await act(app.start, "09:00");
  expect(phone.pendingAlerts()).toEqual({ goal: tokyo("10:00") });
  await act(() => app.editProfile({ goalMinutes: 90 }), "09:01");
  expect(phone.pendingAlerts()).toEqual({ goal: tokyo("10:30") });
  await act(() => app.allowNotification("goalReached", false), "09:02");
  expect(phone.pendingAlerts()).toEqual({});
});

test("alerts are exact where that is allowed, and are set again on return", async () => {
  const alarmType = () =>
    phone.triggers.get("session-end").trigger.alarmManager.type;
  await act(app.start, "09:00");
  expect(alarmType()).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
  await phone.setAppState("background");
  phone.triggers.clear();
  phone.notificationSettings.android.alarm = 0;
  await phone.setAppState("active");
  expect(alarmType()).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test("the ongoing countdown is quiet, and its buttons work the timer", async () => {
  const status = () => phone.displayed.get("session-status");
  const buttons = () => status().android.actions.map(({ title }) => title);
  await act(app.start, "09:00");
  expect(status().android).toMatchObject({
    ongoing: true,
    chronometerDirection: "down",
    timestamp: tokyo("09:25"),
  });
  expect(
    phone.channels.find(({ id }) => id === status().android.channelId)
      .importance,
  ).toBe(AndroidImportance.LOW);
  expect(buttons()).toEqual(["Break", "Add 5 minutes", "Finish"]);
  await pressInBackground(status(), "break");
  expect(buttons()).toEqual(["Resume", "Finish"]);
  await pressInBackground(status(), "finish");
  expect(status()).toBeUndefined();
  expect(app.currentSession()).toBeNull();
});

test("Start again works from a dead app, and never acts on a newer session", async () => {
  await act(app.start, "09:00");
  const { notification } = phone.triggers.get("session-end");
  const oldStatus = phone.displayed.get("session-status");
  expect(notification.android.actions[0].title).toBe("Start again");
  phone.kill();
  phone.jumpTo(tokyo("09:26"));
  app = await phone.open();
  await pressInBackground(notification, "startAgain");
  expect(phone.pendingAlerts()).toEqual({ "session-end": tokyo("09:51") });

  await pressInBackground(oldStatus, "finish");
  expect(app.dial().phase).toBe("focus");
  await act(app.finish, "09:27");
  await pressInBackground(notification, "startAgain");
  expect(app.currentSession()).toBeNull();
});
