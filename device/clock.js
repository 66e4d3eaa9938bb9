import { usableZone } from "../rules/time/zones";

/** The phone's zone, or its clock's offset if the zone has no usable name. */
export function currentTimeZone() {
  // Hermes's Date keeps the old zone after travel; Intl doesn't.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return usableZone(timeZone, Date.now());
}

/** Milliseconds on a clock that nobody can set. It may pause while the phone sleeps. */
export function steadyNow() {
  return performance.now();
}
