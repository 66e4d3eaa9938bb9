// A browser may clear a site's storage to make room, unless it has agreed to keep it.
import { create } from "zustand";

import { askToKeepStorage, isStorageKept } from "../../device/storage";

export const useLastingStore = create(() => ({ mayBeCleared: false }));

async function note(answer) {
  useLastingStore.setState({
    mayBeCleared: !(await answer.catch(() => false)),
  });
}

/** Looks without asking. */
export function checkLastingStorage() {
  return note(isStorageKept());
}

/** Some browsers put this question to the member, so it waits until there is something to keep. */
export function askForLastingStorage() {
  return note(askToKeepStorage());
}
