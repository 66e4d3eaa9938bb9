// A mark stands for something that a phone keeps of the server's. Each side works it out
// from what it holds, so they agree only if nothing was missed, whatever happened between.
import MurmurHash3 from "imurmurhash";
import * as v from "valibot";

import { PROFILE_FIELD_NAMES } from "../account/profile.js";
import { FIRE_FIELD_NAMES, REPLIES } from "./replies.js";

const me = REPLIES.me.entries;
const MemberSchema = v.object({
  ...me,
  profile: v.pick(me.profile, PROFILE_FIELD_NAMES),
  // The fire comes with the camp's list.
  camp: v.nullable(v.omit(v.unwrap(me.camp), FIRE_FIELD_NAMES)),
  ...REPLIES.blocks.entries,
});
const NightsSchema = v.object({
  lastNightDate: v.string(),
  earlierDate: v.nullable(v.string()),
  footprints: v.array(REPLIES.firewood.entries.footprint),
});

// A schema puts the fields in one order, and drops the rest. What was never fetched has no mark.
function markOf(schema, value) {
  const { success, output } = v.safeParse(schema, value);
  return success ? MurmurHash3(JSON.stringify(output)).result() : null;
}

/** Today's and last night's footprints, from a reply that has both. */
export function footprintsIn({ footprints, lastNight }) {
  return [...(footprints ?? []), ...(lastNight?.footprints ?? [])];
}

/** Each mark, from the fields of the replies that it stands for. */
export const MARK_OF = {
  /** `GET /me` and `GET /blocks`. */
  member: (replies) => markOf(MemberSchema, replies),
  /** `POST /sessions/sync`. */
  sessions: ({ cursor }) => cursor ?? null,
  /** `GET /me/sparks`. */
  sparks: ({ sparks }) => markOf(REPLIES.sparks, { sparks }),
  /** `GET /camps/:id/footprints?include=lastNight`, as far as campmates see the same. */
  footprints: (reply) =>
    markOf(NightsSchema, {
      lastNightDate: reply.lastNight?.date,
      earlierDate: reply.earlierDate,
      footprints: footprintsIn(reply).sort((a, b) => (a.id < b.id ? -1 : 1)),
    }),
  /** Which of those the member has sparked. */
  sparked: ({ sparkedIds }) =>
    markOf(v.array(v.string()), [...sparkedIds].sort()),
};

/** All the marks, from those replies' fields in one object. `sparkedIds` may say more than the footprints do. */
export function marksOf(replies) {
  const sparked = footprintsIn(replies).filter(({ isSparked }) => isSparked);
  const held = { sparkedIds: sparked.map(({ id }) => id), ...replies };
  return Object.fromEntries(
    Object.entries(MARK_OF).map(([name, mark]) => [name, mark(held)]),
  );
}

/** What a phone fetches when it can't tell what it missed. */
export const MISSED_ALL = {
  member: true,
  sessions: true,
  sparks: true,
  footprints: true,
};

/** What a phone with the `own` marks has to fetch. An older server sends no `marks`, which means all. */
export function findMissed(own, marks) {
  if (!marks) return MISSED_ALL;
  const differs = (name) => own[name] !== marks[name];
  return {
    member: differs("member"),
    sessions: differs("sessions"),
    sparks: differs("sparks"),
    footprints: differs("footprints") || differs("sparked"),
  };
}
