// Opens the stores, in the order that gets Start on screen soonest.
import { isInForeground } from "../../device/appState";
import { onDamage, onNewerData } from "../../device/documents";
import { loadFonts } from "../../device/fonts";
import { afterNextFrame } from "../../device/frames";
import { recoverSetAside } from "../backup/recoverSetAside";
import { useLaunchStore } from "../launch/launchStore";
import { keepProfile, loadTimer } from "../launch/loadStores";
import { loadToday } from "../sessions/todayStore";
import {
  noteNewerData,
  noteSetAsideData,
  persist,
} from "../storage/storageStore";
import {
  currentSession,
  lookAtClock,
  useTimerStore,
} from "../timer/timerStore";
import { followActivity } from "./activity";
import { followAlerts } from "./alerts";
import { followDayEnd } from "./dayEnd";
import { followFirstRecords } from "./lastingStorage";
import { followOtherTabs } from "./otherTabs";
import { startTicker } from "./ticker";
import { followToday } from "./today";

let launching = null;

// If storage can't be read, the timer works from memory while the queue retries.
function tryThenPersist(job) {
  return job().catch(() => void persist(job));
}

async function open() {
  onDamage(() => noteSetAsideData(true));
  onNewerData(() => noteNewerData(true));
  followOtherTabs();
  await Promise.all([tryThenPersist(loadTimer), loadFonts()]);
  followDayEnd();
  // The first reading of the zone is slow, and an idle timer can be drawn without it.
  if (currentSession() || useTimerStore.getState().restEndsAt) lookAtClock();
  followActivity();
  useLaunchStore.setState({ isTimerReady: true });
  if (isInForeground()) await afterNextFrame();

  startTicker();
  await tryThenPersist(loadToday);
  followToday();
  followAlerts();
  followFirstRecords();
  keepProfile();
  persist(recoverSetAside);
}

/** Resolves once the timer and today are loaded. Only the first call does the work. */
export function launch() {
  launching ??= open();
  return launching;
}
