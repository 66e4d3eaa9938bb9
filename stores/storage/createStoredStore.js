import { create } from "zustand";

import { updateDocuments } from "../../device/documents";
import { withEditTimes } from "../../rules/storage/storedData";
import { persist } from "./storageStore";

/**
 * A store that mirrors one stored document. `change(edit)` takes the fields
 * that `edit(state)` returns: at once in memory, then on what storage holds, so
 * that another tab's changes stay. `firstValues` makes the fields that have no
 * default.
 */
export function createStoredStore(definition, firstValues = () => ({})) {
  const makeDefaults = () => ({ ...definition.defaults, ...firstValues() });
  const document = { ...definition, defaults: makeDefaults() };
  const useStore = create(() => document.defaults);
  let unwrittenChanges = 0;

  function take(stored) {
    const isSame =
      JSON.stringify(stored) === JSON.stringify(useStore.getState());
    if (unwrittenChanges === 0 && !isSame) useStore.setState(stored, true);
  }

  async function change(editFields) {
    const now = Date.now();
    const edit = (held) => withEditTimes(held, editFields(held), now);
    unwrittenChanges++;
    const writing = persist(() =>
      updateDocuments([document], ([held]) => [{ ...held, ...edit(held) }]),
    );
    useStore.setState(edit);
    const [stored] = await writing;
    unwrittenChanges--;
    take(stored);
  }

  function reset() {
    document.defaults = makeDefaults();
    useStore.setState(document.defaults, true);
  }

  return { useStore, change, document, take, reset };
}
