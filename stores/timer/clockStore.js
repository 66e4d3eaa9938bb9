// The time as the screen last saw it. Ticks only redraw: nothing is counted from them.
import { create } from "zustand";

import { isInForeground } from "../../device/appState";
import { currentTimeZone } from "../../device/clock";
import { dateAt } from "../../rules/time/calendar";
import { wholeMinutes } from "../../rules/time/units";

export const useClockStore = create(() => ({
  now: Date.now(),
  timeZone: null,
  today: null,
  isInForeground: isInForeground(),
}));

/** Reads the clock into the store, and gives { now, timeZone, today }. */
export function readClock({ rereadZone = false } = {}) {
  const now = Date.now();
  const last = useClockStore.getState();
  // Asking for the zone is slow, so once a minute will do.
  const isZoneStale =
    rereadZone ||
    !last.timeZone ||
    wholeMinutes(now) !== wholeMinutes(last.now);
  const timeZone = isZoneStale ? currentTimeZone() : last.timeZone;
  const reading = { now, timeZone, today: dateAt(now, timeZone) };
  useClockStore.setState(reading);
  return reading;
}
