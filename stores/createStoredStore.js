import { create } from "zustand";

import { readDocuments, updateDocuments } from "../device/documents";
import { persist } from "./storageStore";

const storedStores = [];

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

  async function change(edit) {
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

  storedStores.push({ document, take, reset });
  return { useStore, change, document };
}

/** Reads the stores' documents: all, or the named ones. */
export async function loadStoredStores(names) {
  const wanted = storedStores.filter(
    ({ document }) => names?.includes(document.name) ?? true,
  );
  if (wanted.length === 0) return;
  const values = await readDocuments(wanted.map(({ document }) => document));
  wanted.forEach(({ take }, index) => take(values[index]));
}

export function resetStoredStores() {
  storedStores.forEach(({ reset }) => reset());
}
