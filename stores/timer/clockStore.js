// The time as the screen last saw it. Ticks only redraw: nothing is counted from them.
import { create } from "zustand";

import { isInForeground } from "../../device/appState";
import { currentTimeZone } from "../../device/clock";
import { dayAt } from "../../rules/time/memberDay";
import { wholeMinutes } from "../../rules/time/units";

export const useClockStore = create(() => ({
  now: Date.now(),
  timeZone: null,
  dayEndHour: 0,
  today: null,
  isInForeground: isInForeground(),
}));

/** Gives { now, timeZone, dayEndHour, today } as they are at this moment, and changes nothing. */
export function readClock({ rereadZone = false } = {}) {
  const now = Date.now();
  const last = useClockStore.getState();
  // Asking for the zone is slow, so once a minute will do.
  const isZoneStale =
    rereadZone ||
    !last.timeZone ||
    wholeMinutes(now) !== wholeMinutes(last.now);
  const timeZone = isZoneStale ? currentTimeZone() : last.timeZone;
  const calendar = { timeZone, dayEndHour: last.dayEndHour };
  return { now, ...calendar, today: dayAt(now, calendar) };
}

/** Puts a fresh reading in the store, which stirs all that follows the clock, and gives it. */
export function updateClock(options) {
  const reading = readClock(options);
  useClockStore.setState(reading);
  return reading;
}

/** Has the day end at this hour, which may make today another date. */
export function setDayEnd(dayEndHour) {
  const { now, timeZone, ...last } = useClockStore.getState();
  if (dayEndHour === last.dayEndHour) return;
  const today = timeZone && dayAt(now, { timeZone, dayEndHour });
  useClockStore.setState({ dayEndHour, today });
}
