import { dateAt } from "../../rules/time/calendar";
import { seasonOn } from "../../rules/time/seasons";
import { useAccountStore } from "../../stores/account/accountStore";
import { readClock, useClockStore } from "../../stores/timer/clockStore";

// By the camp's zone, so that campmates share it, or else by the phone's.
function usePlaceCalendar(read) {
  const campZone = useAccountStore(({ camp }) => camp?.timeZone);
  return useClockStore(({ now, timeZone }) => {
    const zone = campZone ?? timeZone ?? readClock().timeZone;
    return read(dateAt(now, zone), zone);
  });
}

/** The season where the camp is, or else where the phone is. */
export function useSeason() {
  return usePlaceCalendar(seasonOn);
}

/** The date there. */
export function usePlaceDate() {
  return usePlaceCalendar((date) => date);
}
