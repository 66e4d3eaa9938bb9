// The app's stores on a pretend phone: its storage, clock and pending
// notifications outlast a kill, and its memory doesn't.
import {
  buttonPress,
  createNativeNotifee,
  NOTIFEE_EVENT,
  show,
} from "./nativeNotifee";

// notifee holds each event back this long on iOS.
const IOS_EVENT_DELAY = 1000;

/** AsyncStorage as on iOS, where a write of several keys can stop between any two. */
function createStorage(phone) {
  const life = phone.life;
  async function writeEach(items, write) {
    for (const item of items) {
      if (phone.isDiskFull) throw new Error("database or disk is full");
      if (life !== phone.life || phone.writesLeft-- <= 0)
        await new Promise(() => {});
      write(item);
    }
  }
  const storage = {
    getAllKeys: async () => [...phone.disk.keys()],
    getItem: async (key) => phone.disk.get(key) ?? null,
    multiGet: async (keys) =>
      keys.map((key) => [key, phone.disk.get(key) ?? null]),
    multiSet: (pairs) =>
      writeEach(pairs, ([key, text]) => phone.disk.set(key, text)),
    multiRemove: (keys) => writeEach(keys, (key) => phone.disk.delete(key)),
    setItem: (key, text) => storage.multiSet([[key, text]]),
    removeItem: (key) => storage.multiRemove([key]),
  };
  return storage;
}

/** Lets everything that needs no time finish. */
export function settle() {
  return jest.advanceTimersByTimeAsync(0);
}

/** A phone whose clock starts `at` an instant, or that shares the clock of the one that it is `beside`. */
export function createPhone({
  at,
  beside,
  timeZone = "Asia/Tokyo",
  os = "android",
}) {
  if (!beside) jest.useFakeTimers({ now: at });
  const phone = {
    sharingClock: beside?.sharingClock ?? [],
    os,
    timeZone,
    life: 0,
    disk: new Map(),
    writesLeft: Infinity,
    isDiskFull: false,
    channels: [],
    categories: [],
    triggers: new Map(),
    displayed: new Map(),
    notificationSettings: { authorizationStatus: 1, android: { alarm: 1 } },
    vibrate: jest.fn(),
  };
  phone.sharingClock.push(phone);
  let appStateListeners = [];
  let headlessTasks = {};
  let ReactNative;

  function startProcess(appState) {
    phone.kill();
    jest.resetModules();
    ReactNative = require("react-native");
    // These are looked up at each use, which would find those of a phone opened later.
    for (const name of ["AppState", "Platform", "Vibration"])
      Object.defineProperty(ReactNative, name, { value: ReactNative[name] });
    Object.defineProperty(ReactNative, "AppRegistry", {
      value: {
        registerComponent() {},
        registerHeadlessTask: (name, getTask) =>
          (headlessTasks[name] = getTask),
      },
    });
    phone.notifee = createNativeNotifee(phone);
    jest.doMock("@react-native-async-storage/async-storage", () =>
      createStorage(phone),
    );
    ReactNative.NativeModules.NotifeeApiModule = phone.notifee;
    ReactNative.Platform.OS = os;
    ReactNative.Vibration.vibrate = phone.vibrate;
    ReactNative.AppState.currentState = appState;
    ReactNative.AppState.addEventListener = (_, listener) => {
      appStateListeners.push(listener);
      const isOther = (other) => other !== listener;
      return {
        remove: () => (appStateListeners = appStateListeners.filter(isOther)),
      };
    };
    jest.doMock("../../device/clock", () => ({
      currentTimeZone: () => phone.timeZone,
      steadyNow: () => performance.now(),
    }));

    jest.doMock("../../device/fonts", () => ({ loadFonts: async () => {} }));
    // Frames come at once, so that opening the app takes no time.
    global.requestAnimationFrame = (callback) => callback();
  }

  function runEntryFile(appState) {
    startProcess(appState);
    jest.doMock("../../App", () => () => null);
    require("../../index");
  }

  /**
   * Presses a shown notification's button with the app dead. Android runs
   * index.js with no screen, and ends it the moment that its task resolves.
   * iOS runs it only for a button that opens the app.
   */
  phone.pressWhileDead = async function pressWhileDead(id, title) {
    const { event, opensApp } = buttonPress(phone, id, title);
    if (os === "android") {
      runEntryFile("background");
      const running = headlessTasks[NOTIFEE_EVENT]()(event).then(phone.kill);
      await settle();
      await running;
    } else if (opensApp) {
      runEntryFile("active");
      await jest.advanceTimersByTimeAsync(IOS_EVENT_DELAY);
      ReactNative.DeviceEventEmitter.emit(NOTIFEE_EVENT, event);
      await settle();
    }
  };

  /** Gives an event to the task that Android runs while the app is in the background. */
  phone.onNotificationEvent = (event) => headlessTasks[NOTIFEE_EVENT]()(event);

  /** Starts the app from nothing, and gives its stores. Its code may load `from` the background, as it comes forward. */
  phone.open = async function open({ from = "active" } = {}) {
    startProcess(from);
    const { listMonths, readShelves } = require("../../device/sessionArchive");
    const app = {
      ...require("../../stores/timer/timerStore"),
      ...require("../../stores/settings/preferencesStore"),
      ...require("../../stores/settings/profileStore"),
      ...require("../../stores/storage/storageStore"),
      ...require("../../stores/timer/alertsStore"),
      dial: require("../../stores/timer/currentDial").currentDial,
      today: require("../../stores/sessions/todayStore").useTodayStore.getState,
      async storedSessions() {
        return Object.values(
          await readShelves(["open", ...(await listMonths())]),
        ).flat();
      },
    };
    const launching = require("../../stores/managers/launch").launch();
    ReactNative.AppState.currentState = "active";
    appStateListeners.forEach((listener) => listener("active"));
    await settle();
    await launching;
    await settle();
    return app;
  };

  phone.kill = function kill() {
    phone.life++;
    phone.writesLeft = Infinity;
    appStateListeners = [];
    headlessTasks = {};
    // Timers can't be told apart, so beside another phone a dead app's run on, and reach nothing.
    if (phone.sharingClock.length > 1) return;
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
  };

  phone.setAppState = function setAppState(state) {
    ReactNative.AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
    return settle();
  };

  /** Real time passes until an instant, with the app's timers running. */
  phone.runUntil = (instant) =>
    jest.advanceTimersByTimeAsync(instant - Date.now());

  /** The clock shows another time, and no timer has run. Alerts that were due have fired. */
  phone.jumpTo = function jumpTo(instant) {
    jest.setSystemTime(instant);
    for (const [id, { notification, trigger }] of phone.triggers) {
      if (trigger.timestamp > instant) continue;
      phone.triggers.delete(id);
      show(phone, notification);
    }
  };

  /** When each pending alert is due, by id. */
  phone.pendingAlerts = () =>
    Object.fromEntries(
      [...phone.triggers].map(([id, { trigger }]) => [id, trigger.timestamp]),
    );

  return phone;
}
