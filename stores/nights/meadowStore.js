// The solo logs of the last few nights, so that neither the Scene nor the reminder reads any month.
import { MEADOW } from "../../rules/storage/storedData";
import { createStoredStore } from "../storage/createStoredStore";

export const storedMeadow = createStoredStore(MEADOW);
export const useMeadowStore = storedMeadow.useStore;

/** Whether the meadow has a log of a date. A later one, as from a wrong clock, stands in nobody's way. */
export function hasSoloLog({ recentLogs }, date) {
  return recentLogs.some((log) => log.date === date);
}
