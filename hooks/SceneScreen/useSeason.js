import { dateAt } from "../../rules/time/calendar";
import { seasonOn } from "../../rules/time/seasons";
import { useAccountStore } from "../../stores/account/accountStore";
import { readClock, useClockStore } from "../../stores/timer/clockStore";

/** The season where the camp is, so that campmates share it, or else where the phone is. */
export function useSeason() {
  const campZone = useAccountStore(({ camp }) => camp?.timeZone);
  return useClockStore(({ now, timeZone }) => {
    const zone = campZone ?? timeZone ?? readClock().timeZone;
    return seasonOn(dateAt(now, zone), zone);
  });
}
