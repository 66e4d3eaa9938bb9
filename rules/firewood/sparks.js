// A spark is one member's wordless answer to another's footprint. Only its author learns of it.
import * as v from "valibot";

import { Refusal } from "../api/refusals.js";
import { requireMember } from "../camps/camp.js";
import { DateSchema, IdSchema, NOT_A_LIST } from "../input/fields.js";
import { requireSomeoneElse } from "../safety/targets.js";

/** How many untold sparks are listed, or marked as told, in one request. */
export const SPARKS_AT_ONCE = 200;
export const OWN_FOOTPRINTS_PER_PAGE = 20;

export const ToldSparksSchema = v.object({
  ids: v.pipe(
    v.array(IdSchema, NOT_A_LIST),
    v.maxLength(SPARKS_AT_ONCE, `At most ${SPARKS_AT_ONCE} sparks`),
  ),
});

export const OwnFootprintsQuerySchema = v.object({
  cursor: v.optional(
    v.pipe(
      v.unknown(),
      v.check(
        (cursor) => cursor === "" || v.is(DateSchema, cursor),
        "Must be the nextCursor of an earlier page",
      ),
    ),
  ),
});

/**
 * Refuses a spark, or its taking back, by the member `userId`, whose `status` is in the
 * footprint's camp. `footprint` is missing if it is gone or the camp no longer sees it.
 */
export function requireMaySpark({ footprint, status, userId }) {
  if (!footprint) throw new Refusal("footprint_not_found");
  requireMember({ camp: { id: footprint.campId }, status });
  requireSomeoneElse(userId, footprint.userId);
}

/** A page of a member's footprints, newest first, from those after the cursor. Each date has one at most. */
export function pageOfOwnFootprints(following) {
  const footprints = following.slice(0, OWN_FOOTPRINTS_PER_PAGE);
  const hasMore = following.length > footprints.length;
  return { footprints, nextCursor: hasMore ? footprints.at(-1).date : null };
}
