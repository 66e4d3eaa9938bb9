import { getCalendars } from "expo-localization";

/** Whether the phone shows times as 21:05 rather than 9:05 pm. */
export function uses24HourClock() {
  return getCalendars()[0].uses24hourClock ?? true;
}
