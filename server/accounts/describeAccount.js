import { describeRight } from "../../rules/account/ownerRight.js";
import { describeCamp } from "../camps/camps.js";
import { editTimesOf, pastGoalsOf } from "./users.js";

/** The reply to `GET /me`, from an account's rows. */
export function describeAccount(
  user,
  { camp, right, ownedCamps, lastFootprint },
  now,
) {
  const { id, email, timeZone, lastLogDate } = user;
  return {
    profile: user,
    pastGoals: pastGoalsOf(user),
    editedAt: editTimesOf(user),
    email,
    timeZone,
    camp: describeCamp(camp, id, now),
    ownerRight: describeRight(right, now),
    ownedCamps: ownedCamps.map((owned) => describeCamp(owned, id, now)),
    lastLogDate,
    lastFootprint,
  };
}
