// Opens the stores, in the order that gets Start on screen soonest.
import { create } from "zustand";

import { isInForeground } from "../../device/appState";
import {
  eraseDocuments,
  onDamage,
  onDocumentsChanged,
} from "../../device/documents";
import { loadFonts } from "../../device/fonts";
import { afterNextFrame } from "../../device/frames";
import { shelvesAmong } from "../../device/sessionArchive";
import { OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { followActivity } from "../presence/activityStore";
import {
  forgetHistory,
  loadShelves,
  reloadShelves,
  useHistoryStore,
} from "../sessions/historyStore";
import { followToday, loadToday } from "../sessions/todayStore";
import { changeStoredProfile } from "../settings/profileStore";
import { noteSetAsideData, persist, whenStored } from "../storage/storageStore";
import { loadStoredStores, resetStoredStores } from "../storage/storedStores";
import { followAlerts } from "../timer/alertsStore";
import { lookAtClock, currentSession } from "../timer/timerStore";
import { startTicker } from "./ticker";

export const useLaunchStore = create(() => ({ isTimerReady: false }));

let launching = null;

function loadTimer() {
  return Promise.all([loadStoredStores(), loadShelves([OPEN_SHELF])]);
}

// If storage can't be read, the timer works from memory while the queue retries.
function tryThenPersist(job) {
  return job().catch(() => void persist(job));
}

// A made-up name and animal must be the same ones next time.
function keepProfile() {
  return changeStoredProfile(() => ({}));
}

async function startOver() {
  resetStoredStores();
  forgetHistory();
  await Promise.all([keepProfile(), persist(loadTimer), persist(loadToday)]);
}

function followOtherTabs({ names, wereErased }) {
  if (wereErased) return startOver();
  const { loadedShelves } = useHistoryStore.getState();
  const shelves = shelvesAmong(names);
  // A session that left the open shelf is now on a month's, loaded or not.
  const wanted = shelves.filter(
    (name) => shelves.includes(OPEN_SHELF) || loadedShelves.has(name),
  );
  persist(() => Promise.all([loadStoredStores(names), reloadShelves(wanted)]));
}

async function open() {
  onDamage(() => noteSetAsideData(true));
  onDocumentsChanged(followOtherTabs);
  await Promise.all([tryThenPersist(loadTimer), loadFonts()]);
  // The first reading of the zone is slow, and an idle timer can be drawn without it.
  if (currentSession()) lookAtClock();
  followActivity();
  useLaunchStore.setState({ isTimerReady: true });
  if (isInForeground()) await afterNextFrame();

  startTicker();
  await tryThenPersist(loadToday);
  followToday();
  followAlerts();
  keepProfile();
}

/** Resolves once the timer and today are loaded. Only the first call does the work. */
export function launch() {
  launching ??= open();
  return launching;
}

/** Removes everything stored and starts as a fresh install. Rejects if storage fails. */
export async function eraseStoredData() {
  await whenStored();
  await eraseDocuments();
  await startOver();
}
