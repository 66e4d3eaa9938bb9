// What the meadow has earned, and which arrivals have been seen on this phone.
import { create } from "zustand";

import { readDocuments } from "../../device/documents";
import { GROWTH } from "../../rules/storage/growthDocument";
import { createStoredStore } from "../storage/createStoredStore";
import { persist } from "../storage/storageStore";

const stored = createStoredStore(GROWTH);

export const useGrowthStore = stored.useStore;
/** The first frame does without this document, so it is read later than the others. */
export const useIsGrowthLoaded = create(() => false);

export async function loadGrowth() {
  const [growth] = await persist(() => readDocuments([GROWTH]));
  stored.take(growth);
  useIsGrowthLoaded.setState(true, true);
}

/** Notes that all which some nights built in a place, a camp's id or the meadow, has been seen. */
export function noteSeen(place, nights) {
  return stored.change(({ seenNights }) => ({
    seenNights: {
      ...seenNights,
      [place]: Math.max(nights, seenNights[place] ?? 0),
    },
  }));
}
