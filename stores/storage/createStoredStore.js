import isEqual from "fast-deep-equal";
import { create } from "zustand";

import { updateDocuments } from "../../device/documents";
import { withEditTimes } from "../../rules/storage/editTimes";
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
    if (unwrittenChanges === 0 && !isEqual(stored, useStore.getState()))
      useStore.setState(stored, true);
  }

  async function change(editFields) {
    const dating = { paths: document.datedPaths, now: Date.now() };
    const edit = (held) => withEditTimes(held, editFields(held), dating);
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
