import { calendarDay } from "../rules/time/calendar";
import { formatHoursAndMinutes } from "../rules/time/durations";

/** 1 h 5 min · Pine Hollow, or 25 min · Your meadow. */
export function describeNight({ minutesThatDay, campName }) {
  return `${formatHoursAndMinutes(minutesThatDay)} · ${campName ?? "Your meadow"}`;
}

/** Who sent sparks, by name and never by number. */
export function describeSparks(sparks, hasOthers) {
  const names = sparks.map(({ displayName }) => displayName);
  const last = hasOthers ? "others" : names.pop();
  const who = names.length > 0 ? `${names.join(", ")} and ${last}` : last;
  return `${who} warmed their paws`;
}

/** A month's nights with their places in its sky: `across` and `height`, each 0–1. */
export function starsOf(nights) {
  const minutes = nights.map((night) => night.minutes);
  const [least, most] = [Math.min(...minutes), Math.max(...minutes)];
  return nights.map((night) => {
    const day = calendarDay(night.date);
    return {
      ...night,
      across: (day.date() - 1) / (day.daysInMonth() - 1),
      height: most > least ? (night.minutes - least) / (most - least) : 0.5,
    };
  });
}
