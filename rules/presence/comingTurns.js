// The turns of an automatic set that a locked phone will take without checking in.
// A check-in keeps them as `turns`: { state, from, until } back to back, the present one first.
import * as v from "valibot";

import { InstantSchema, NOT_A_LIST } from "../input/fields.js";
import { LONGEST_OPEN } from "../sessions/session.js";
import { MINUTE } from "../time/units.js";

/** The furthest ahead that `until` is honoured, and the longest that a turn after it lasts. */
export const LONGEST_HOLD = 180 * MINUTE;
const MOST_TURNS = 16;

export const ComingTurnsSchema = v.pipe(
  v.array(
    v.object({
      state: v.picklist(["focus", "break"], "Must be focus or break"),
      until: InstantSchema,
    }),
    NOT_A_LIST,
  ),
  v.maxLength(MOST_TURNS, `At most ${MOST_TURNS} turns`),
);

/** The `present` turn and the `coming` ones, which follow `until` on the phone's clock, all on the server's. */
export function turnsFrom(present, coming, until) {
  const latest = present.from + LONGEST_OPEN;
  const turns = [present];
  coming.forEach(({ state, until: ownEnd }, index) => {
    const length = ownEnd - (coming[index - 1]?.until ?? until);
    const from = turns.at(-1).until;
    const end = Math.min(from + length, from + LONGEST_HOLD, latest);
    if (end > from) turns.push({ state, from, until: end });
  });
  return turns;
}

/** The turn under way, or the last one once all are over. */
export function turnAt(turns, now) {
  return turns.find(({ until }) => now < until) ?? turns.at(-1);
}

/** The minutes of focus that the turns hold between two instants. */
export function focusMinutesIn(turns, since, now) {
  const lengths = turns
    .filter(({ state }) => state === "focus")
    .map(({ from, until }) => Math.min(until, now) - Math.max(from, since));
  return lengths.reduce((sum, one) => sum + Math.max(0, one), 0) / MINUTE;
}
