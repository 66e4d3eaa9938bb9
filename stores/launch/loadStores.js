// Fills the stores from storage, at launch and again after an erase.
import { OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { forgetHistory, loadShelves } from "../sessions/historyStore";
import { loadToday } from "../sessions/todayStore";
import { changeStoredProfile } from "../settings/profileStore";
import { persist } from "../storage/storageStore";
import { loadStoredStores, resetStoredStores } from "../storage/storedStores";

export function loadTimer() {
  return Promise.all([loadStoredStores(), loadShelves([OPEN_SHELF])]);
}

// A made-up name and animal must be the same ones next time.
export function keepProfile() {
  return changeStoredProfile(() => ({}));
}

export async function startOver() {
  resetStoredStores();
  forgetHistory();
  await Promise.all([keepProfile(), persist(loadTimer), persist(loadToday)]);
}
