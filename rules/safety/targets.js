// The member at whom a block, ban or report is aimed.
import * as v from "valibot";

import { Refusal } from "../api/refusals.js";
import { IdSchema } from "../input/fields.js";

/** The body of a block, ban or unban. */
export const MemberChoiceSchema = v.object({ userId: IdSchema });

/** Refuses a block, ban or report that is aimed at its own sender. */
export function requireSomeoneElse(userId, targetUserId) {
  if (userId === targetUserId) throw new Refusal("yourself");
}
