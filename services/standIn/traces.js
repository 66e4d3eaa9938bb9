import { isShown, presenceOfCheckIn } from "../../rules/presence/presence.js";
import {
  leavesTraces,
  NEVER_SEEN,
  traceCardOf,
} from "../../rules/presence/traces.js";
import { dateAt } from "../../rules/time/calendar.js";
import { findCamp } from "./tables.js";

function isSeenWorking(account, now) {
  const { checkIn, appearMode } = account;
  return (
    isShown(checkIn, appearMode, now) &&
    presenceOfCheckIn(checkIn, account, now).state === "focus"
  );
}

/** Brings each account's `seenDate` up to now. */
export function noteWhoIsSeen(tables, now) {
  for (const account of tables.accounts) {
    const camp = findCamp(tables, account.campId);
    if (!leavesTraces(account.appearMode)) account.seenDate = NEVER_SEEN;
    else if (camp && isSeenWorking(account, now))
      account.seenDate = dateAt(now, camp.timeZone);
  }
}

/** The traces that some of a camp's members have left. */
export function tracesOf(members, camp, now) {
  return members
    .filter(
      ({ seenDate, checkIn, appearMode }) =>
        seenDate === dateAt(now, camp.timeZone) &&
        !isShown(checkIn, appearMode, now),
    )
    .map((member) => ({ userId: member.id, ...traceCardOf(member) }));
}
