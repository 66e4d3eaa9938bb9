// Takes in what another tab of the browser has stored or erased.
import { onDocumentsChanged } from "../../device/documents";
import { shelvesAmong } from "../../device/sessionArchive";
import { OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { startOver } from "../launch/loadStores";
import { reloadShelves, useHistoryStore } from "../sessions/historyStore";
import { persist } from "../storage/storageStore";
import { loadStoredStores } from "../storage/storedStores";

function takeChanges({ names, wereErased }) {
  if (wereErased) return startOver();
  const { loadedShelves } = useHistoryStore.getState();
  const shelves = shelvesAmong(names);
  // A session that left the open shelf is now on a month's, loaded or not.
  const wanted = shelves.filter(
    (name) => shelves.includes(OPEN_SHELF) || loadedShelves.has(name),
  );
  persist(() => Promise.all([loadStoredStores(names), reloadShelves(wanted)]));
}

export function followOtherTabs() {
  onDocumentsChanged(takeChanges);
}
