/** A phone already presses as the finger lifts. */
export function pressOnRelease(handlers) {
  return handlers;
}
