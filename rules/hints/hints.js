// The three things that a newcomer is told, each once.
import { DAY } from "../time/units.js";

const NEW_FOR = 3 * DAY;

/** The hint that each page or sheet makes needless, once it has been opened. */
export const HINT_OF_SCREEN = {
  Goal: "goal",
  Firewood: "fire",
  Camps: "camps",
};

/**
 * The hint that fits this moment, or null. None comes before a first Start.
 * A profile's `age` goes back to its account's or its backup's beginning, so
 * someone on a new phone is no newcomer.
 */
export function hintDue({
  seen,
  age,
  isFocusing,
  hasFinishedToday,
  isNight,
  isSignedIn,
  canAddFirstLog,
}) {
  const isNew = age < NEW_FOR;
  const fits = {
    goal: isNew && isFocusing && !isNight,
    fire: canAddFirstLog && !isFocusing,
    camps: isNew && hasFinishedToday && !isFocusing && !isSignedIn,
  };
  return (
    Object.keys(fits).find((hint) => fits[hint] && !seen.includes(hint)) ?? null
  );
}
