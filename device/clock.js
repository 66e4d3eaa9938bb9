import { isKnownZone, ownOffsetAt, zoneOfOffset } from "../rules/time/zones";

/** The phone's zone, or its clock's offset if the zone has no usable name. */
export function currentTimeZone() {
  // Hermes's Date keeps the old zone after travel; Intl doesn't.
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  if (timeZone && isKnownZone(timeZone)) return timeZone;
  return zoneOfOffset(ownOffsetAt(Date.now()));
}

/** Milliseconds on a clock that nobody can set. It may pause while the phone sleeps. */
export function steadyNow() {
  return performance.now();
}
