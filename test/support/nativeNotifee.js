// notifee's native half, as its Java and Objective-C behave. Its own JavaScript, validators included, runs on top.
const ACTION_PRESS = 2;
const DISPLAYED = 1;
const EXACT_ALARM_TYPES = [2, 3, 4];

export const NOTIFEE_EVENT = "app.notifee.notification-event";

export function isPermitted(phone) {
  return phone.notificationSettings.authorizationStatus >= 1;
}

/** What a press on a shown notification's button sends. Throws if it has no such button. */
export function buttonPress(phone, id, title) {
  const notification = phone.displayed.get(id);
  if (!notification) throw new Error(`"${id}" isn't shown`);
  const { android, ios } = notification;
  const buttons =
    phone.os === "ios"
      ? phone.categories.find(({ id }) => id === ios.categoryId)?.actions
      : android.actions;
  const button = buttons?.find((button) => button.title === title);
  if (!button) throw new Error(`"${id}" has no button "${title}"`);
  const pressAction = button.pressAction ?? { id: button.id };
  return {
    opensApp: Boolean(button.foreground || pressAction.launchActivity),
    event: { type: ACTION_PRESS, detail: { notification, pressAction } },
  };
}

/** Shows a notification if the system would. Android drops one whose channel doesn't exist. */
export function show(phone, notification) {
  const hasChannel =
    phone.os === "ios" ||
    phone.channels.some(({ id }) => id === notification.android.channelId);
  if (isPermitted(phone) && hasChannel)
    phone.displayed.set(notification.id, notification);
}

function iosCalls(phone) {
  function needPermission() {
    if (!isPermitted(phone)) throw new Error("UNErrorDomain error 2003");
  }
  return {
    setNotificationCategories: (categories) => (phone.categories = categories),
    displayNotification(notification) {
      needPermission();
      show(phone, notification);
    },
    createTriggerNotification(notification, trigger) {
      needPermission();
      // The calendar trigger has whole seconds, and one that has passed never fires.
      const timestamp = Math.floor(trigger.timestamp / 1000) * 1000;
      phone.triggers.delete(notification.id);
      if (timestamp <= Date.now()) return;
      phone.triggers.set(notification.id, {
        notification,
        trigger: { ...trigger, timestamp },
      });
    },
    cancelTriggerNotification: (id) => phone.triggers.delete(id),
    cancelDisplayedNotification: (id) => phone.displayed.delete(id),
  };
}

function androidCalls(phone) {
  return {
    createChannels: (channels) => (phone.channels = channels),
    displayNotification: (notification) => show(phone, notification),
    createTriggerNotification(notification, trigger) {
      const isExact = EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
      if (isExact && !phone.notificationSettings.android.alarm) return;
      phone.triggers.set(notification.id, { notification, trigger });
    },
    cancelAllNotificationsWithIds(ids, type) {
      const held = type === DISPLAYED ? phone.displayed : phone.triggers;
      ids.forEach((id) => held.delete(id));
    },
  };
}

/** The native module for one life of the app. Calls from a life that has ended never arrive. */
export function createNativeNotifee(phone) {
  const life = phone.life;
  const calls = {
    ...(phone.os === "ios" ? iosCalls(phone) : androidCalls(phone)),
    getNotificationSettings: () => phone.notificationSettings,
    requestPermission: () => phone.notificationSettings,
  };
  const overTheBridge = ([name, call]) => [
    name,
    jest.fn(async (...values) =>
      life === phone.life ? call(...values) : new Promise(() => {}),
    ),
  ];
  return {
    ...Object.fromEntries(Object.entries(calls).map(overTheBridge)),
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
  };
}
