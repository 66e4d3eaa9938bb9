/** The phone's IANA zone. Hermes's Date keeps the old one after travel; Intl doesn't. */
export function currentTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone ?? "UTC";
}

/** Milliseconds on a clock that nobody can set. It may pause while the phone sleeps. */
export function steadyNow() {
  return performance.now();
}
