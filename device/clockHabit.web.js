/** Whether the browser shows times as 21:05 rather than 9:05 pm. It tells only when asked for an hour. */
export function uses24HourClock() {
  const clock = new Intl.DateTimeFormat(undefined, { hour: "numeric" });
  return !clock.resolvedOptions().hour12;
}
