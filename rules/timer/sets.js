// Sessions come in sets. Each carries its `set`, so that every device works
// out the same rest and the same next session from it.
import * as v from "valibot";

import { wholeNumberSchema } from "../input/fields.js";
import { firstPlannedMinutes } from "../sessions/addedMinutes.js";
import { BREAK_LIMITS, endOf, focusTime } from "../sessions/session.js";
import { HOUR, MINUTE } from "../time/units.js";

export const SET_LIMITS = { min: 2, max: 8 };
/** So long after a rest would have ended, the set is over and the next begins afresh. */
export const SET_LAPSES_AFTER = HOUR;
const SHORTEST_COUNT_UP = 5 * MINUTE;

export const SetSizeSchema = wholeNumberSchema("Set", SET_LIMITS);
export const LongRestSchema = wholeNumberSchema("Long rest", BREAK_LIMITS);
const SwitchSchema = v.boolean("Must be true or false");

export const SetSchema = v.pipe(
  v.object(
    {
      place: wholeNumberSchema("Place", { ...SET_LIMITS, min: 1 }),
      size: SetSizeSchema,
      longRestMinutes: LongRestSchema,
      startsRests: SwitchSchema,
      startsSessions: SwitchSchema,
    },
    "Must be a set",
  ),
  v.check(({ place, size }) => place <= size, "Place must be within the set"),
);

/** `setSoFar`, which is { done, size, lapsesAt } or null, unless it has lapsed. */
export function liveSet(setSoFar, now) {
  return setSoFar?.lapsesAt > now ? setSoFar : null;
}

/** Whether all of a set's sessions are done. */
export function isComplete(progress) {
  return Boolean(progress) && progress.done >= progress.size;
}

/** The `set` of a session that is started by hand. */
export function setForStart({ setup, setSoFar, now }) {
  const { setSize, longRestMinutes, startsRests, startsSessions } = setup;
  const live = liveSet(setSoFar, now);
  const goesOn = live && !isComplete(live) && live.done < setSize;
  return {
    place: goesOn ? live.done + 1 : 1,
    size: setSize,
    longRestMinutes,
    startsRests,
    startsSessions,
  };
}

// A false start mustn't bring the long rest nearer.
function fillsItsPlace(session) {
  const least =
    session.mode === "remaining"
      ? (firstPlannedMinutes(session) * MINUTE) / 2
      : SHORTEST_COUNT_UP;
  return focusTime(session, endOf(session)) >= least;
}

/** How far a finished session leaves its set: { done, size }. */
export function progressAfter(session) {
  const { place, size } = session.set;
  return { done: fillsItsPlace(session) ? place : place - 1, size };
}

/** What the pips show: { done, size, isFocusing }, or null with no set under way. */
export function readPips({ session, setSoFar, now }) {
  if (session?.set) {
    const { place, size } = session.set;
    return { done: place - 1, size, isFocusing: true };
  }
  const live = liveSet(setSoFar, now);
  if (!live?.done) return null;
  return { done: live.done, size: live.size, isFocusing: false };
}
