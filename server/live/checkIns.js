import {
  checkInAfterSync,
  givesWay,
  isHeld,
  toCheckIn,
} from "../../rules/presence/presence.js";

// Enough of a token's hash to tell one account's devices apart.
const DEVICE_LENGTH = 8;

/**
 * Each person's latest check-in. `refresh(userId)` loads a newcomer's account, and
 * `share(userId, checkIn, before)` passes a check-in made here to the other servers.
 */
export function createCheckIns({ people, rooms, now }, { refresh, share }) {
  const latestOf = (userId) => people.byId.get(userId)?.checkIn;

  function lacksRoom({ room, account: { campId }, isFromPeer }) {
    return !room && campId && (!isFromPeer || rooms.byCampId.has(campId));
  }

  function take(userId, checkIn, isFromPeer) {
    const person = people.meet(userId);
    people.setCheckIn(person, checkIn, isFromPeer);
    if (!person.account || lacksRoom(person)) return refresh(userId);
  }

  function publish(userId, checkIn) {
    share(userId, checkIn, latestOf(userId));
    return take(userId, checkIn, false);
  }

  /** Takes a member's own word, as PresenceSchema has read it, from the device with that token. */
  function update(userId, body, tokenHash) {
    const checkIn = toCheckIn(body, now(), tokenHash?.slice(0, DEVICE_LENGTH));
    if (!givesWay(checkIn, latestOf(userId))) return publish(userId, checkIn);
  }

  /** Takes [userId, checkIn] pairs from the database or another server, unless they are outdated. */
  function takeNewer(checkIns, isFromPeer) {
    for (const [userId, checkIn] of checkIns) {
      const latest = latestOf(userId);
      // One of our own may come back from a peer, and stays ours.
      if (latest?.checkedInAt === checkIn.checkedInAt) take(userId, checkIn);
      else if (!latest || latest.checkedInAt < checkIn.checkedInAt)
        take(userId, checkIn, isFromPeer);
    }
  }

  function list() {
    return [...people.byId.values()]
      .filter(({ checkIn }) => checkIn)
      .map(({ id, checkIn }) => [id, checkIn]);
  }

  function isHolding(userId) {
    const checkIn = latestOf(userId);
    return Boolean(checkIn) && isHeld(checkIn);
  }

  /** Ends a held check-in if the account's newest `session` has stopped. */
  function noteSyncedSession(userId, session) {
    const { checkIn, account } = people.byId.get(userId) ?? {};
    if (!account) return;
    const next = checkInAfterSync(checkIn, session, {
      calendar: account,
      now: now(),
    });
    if (next) publish(userId, next);
  }

  return { update, takeNewer, list, isHolding, noteSyncedSession };
}
