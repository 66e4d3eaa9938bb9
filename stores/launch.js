// Opens the stores, in the order that gets Start on screen soonest.
import { create } from "zustand";

import {
  eraseDocuments,
  onDamage,
  onDocumentsChanged,
} from "../device/documents";
import { shelvesAmong } from "../device/sessionArchive";
import { OPEN_SHELF } from "../rules/sessionShelves";
import { followAlerts } from "./alertsStore";
import { readClock } from "./clockStore";
import { loadStoredStores, resetStoredStores } from "./storedStores";
import {
  forgetHistory,
  loadShelves,
  reloadShelves,
  useHistoryStore,
} from "./historyStore";
import { changeStoredProfile } from "./profileStore";
import { noteSetAsideData, persist, whenStored } from "./storageStore";
import { startTicker } from "./ticker";
import { followToday, loadToday } from "./todayStore";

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
  const loadingTimer = tryThenPersist(loadTimer);
  // The first use of Intl is slow, and overlaps with storage here.
  readClock();
  await loadingTimer;
  startTicker();
  useLaunchStore.setState({ isTimerReady: true });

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
