// Loads notifee where its native half exists (importing it throws in Expo Go), and sets it up once.
import { NativeModules } from "react-native";

export const ALERT_CHANNEL = "alerts";
export const QUIET_CHANNEL = "quiet-alerts";
export const REMINDER_CHANNEL = "log-reminder";
export const STATUS_CHANNEL = "running-session";
export const ACTION_TITLES = {
  startAgain: "Start again",
  break: "Break",
  addMinutes: "Add 5 minutes",
  resume: "Resume",
  finish: "Finish",
};
const BUTTON_SETS = [["startAgain"], ["resume", "finish"]];

export const library = NativeModules.NotifeeApiModule
  ? require("@notifee/react-native")
  : null;
export const notifee = library?.default;

let preparation = null;

/** The iOS category that carries a set of buttons. */
export function categoryOf(actions) {
  return actions.join("+");
}

/** Creates Android's channels and iOS's button categories. */
export function prepareNotifee() {
  preparation ??= Promise.all([
    notifee.createChannels([
      {
        id: ALERT_CHANNEL,
        name: "Session, goal and fire alerts",
        importance: library.AndroidImportance.HIGH,
        sound: "default",
        vibration: true,
      },
      {
        id: QUIET_CHANNEL,
        name: "Alerts while the app chimes",
        importance: library.AndroidImportance.HIGH,
        vibration: true,
      },
      {
        id: REMINDER_CHANNEL,
        name: "Log reminder",
        importance: library.AndroidImportance.LOW,
        vibration: false,
      },
      {
        id: STATUS_CHANNEL,
        name: "Running session",
        importance: library.AndroidImportance.LOW,
        vibration: false,
        badge: false,
      },
    ]),
    notifee.setNotificationCategories(
      BUTTON_SETS.map((actions) => ({
        id: categoryOf(actions),
        // React Native starts only with a scene, so a button must open the app to be heard.
        actions: actions.map((id) => ({
          id,
          title: ACTION_TITLES[id],
          foreground: true,
        })),
      })),
    ),
  ]).catch((error) => {
    preparation = null;
    throw error;
  });
  return preparation;
}
