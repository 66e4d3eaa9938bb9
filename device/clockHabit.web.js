// A browser tells its habit only when it is asked for an hour.
const { hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: "numeric",
}).resolvedOptions();

/** Whether the browser shows times as 21:05 rather than 9:05 pm. */
export function uses24HourClock() {
  return !hour12;
}
