// A phone's view of who is present. Only the time since a message arrived is
// used, so a phone whose clock is wrong still counts rightly.
import { countOn } from "./presence.js";

/**
 * The members, as an object by userId, after one `presence:list` message.
 * Members that the message doesn't mention stay the same objects. Someone
 * first heard of in a full list `wasHere` before this phone came.
 */
export function foldPresenceList(members, message, receivedAt) {
  const folded = message.isFull ? {} : { ...members };
  for (const change of message.members ?? []) {
    const member = { ...folded[change.userId], ...change, receivedAt };
    if (message.isFull) member.wasHere = true;
    // A change of state says nothing of who it is, so it can't introduce anyone.
    if (member.animal) folded[change.userId] = member;
  }
  for (const userId of message.gone ?? []) delete folded[userId];
  return folded;
}

/** A member's whole minutes today. `now` is on the clock that gave `receivedAt`. */
export function memberMinutes(member, now) {
  return Math.floor(countOn(member, now - member.receivedAt));
}
