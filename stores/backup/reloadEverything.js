import { reloadShelves, useHistoryStore } from "../sessions/historyStore";
import { loadStoredStores } from "../storage/storedStores";

/** Brings memory up to date after storage has been changed behind the stores. */
export async function reloadEverything() {
  await loadStoredStores();
  await reloadShelves([...useHistoryStore.getState().loadedShelves]);
}
