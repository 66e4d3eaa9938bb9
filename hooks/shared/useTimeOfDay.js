import { useCallback, useState } from "react";

import { uses24HourClock } from "../../device/clockHabit";
import { wallClockAt } from "../../rules/time/calendar";
import { useClockStore } from "../../stores/timer/clockStore";

/** A function that shows an instant as 21:05 or 9:05 pm, as the phone does. */
export function useTimeOfDay() {
  const phoneZone = useClockStore(({ timeZone }) => timeZone);
  const [pattern] = useState(() => (uses24HourClock() ? "HH:mm" : "h:mm a"));
  return useCallback(
    (instant, timeZone = phoneZone) =>
      wallClockAt(instant, timeZone).format(pattern),
    [pattern, phoneZone],
  );
}
