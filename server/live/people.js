import {
  FRESH_FOR,
  isHeld,
  isSeenWorking,
} from "../../rules/presence/presence.js";
import { NEVER_SEEN } from "../../rules/presence/traces.js";
import { SECOND } from "../../rules/time/units.js";

export const NO_ONE = new Set();
const LOOK_AHEAD = 20 * SECOND;

/** Whether a person has a socket here or checked in here. Only for them does this server open a room. */
export function isOurs({ sockets, checkIn, isFromPeer }) {
  return sockets.size > 0 || (checkIn !== null && !isFromPeer);
}

/**
 * Everyone who has a socket here or a check-in on any server, and their campmates who
 * have left a trace. A person's `account`, `card`, `blockedIds` and `room`
 * are filled in by refreshPeople. A check-in made on another server `isFromPeer`.
 */
export function createPeople({ rooms, roster, now, onHoldChanged }) {
  const byId = new Map();
  // Unlike the rooms, this has the camps whose people are all on other servers.
  const byCampId = new Map();
  // Those whom the clock alone may change before `horizon`, so that a tick can pass over the rest.
  let watched = new Set();
  let horizon = 0;

  function meet(id) {
    if (!byId.has(id)) {
      byId.set(id, {
        id,
        sockets: new Set(),
        checkIn: null,
        isFromPeer: false,
        account: null,
        card: null,
        blockedIds: NO_ONE,
        room: null,
        seenDate: NEVER_SEEN,
      });
      watched.add(byId.get(id));
    }
    return byId.get(id);
  }

  function mayChangeSoon({ checkIn }) {
    if (!checkIn || checkIn.turns) return true;
    return checkIn.expiresAt <= horizon || checkIn.focusEndsAt <= horizon;
  }

  function setCheckIn(person, checkIn, isFromPeer = person.isFromPeer) {
    if (
      !isFromPeer &&
      [person.checkIn, checkIn].some((one) => one && isHeld(one))
    )
      onHoldChanged(person.id);
    person.checkIn = checkIn;
    person.isFromPeer = isFromPeer;
    if (mayChangeSoon(person)) watched.add(person);
    roster.update(person);
  }

  function takeOutOfCamp(person) {
    const campId = person.account?.campId;
    const campmates = byCampId.get(campId);
    campmates?.delete(person);
    if (campmates?.size === 0) byCampId.delete(campId);
  }

  function setAccount(person, account) {
    const { campId } = account;
    takeOutOfCamp(person);
    person.account = account;
    if (campId)
      byCampId.set(campId, (byCampId.get(campId) ?? new Set()).add(person));
  }

  /** The same for everyone: leaving out the blocked would let a stranger block a member to learn when they work. */
  function countWorking(campId) {
    const at = now();
    let count = 0;
    for (const { checkIn, account } of byCampId.get(campId) ?? NO_ONE) {
      if (isSeenWorking(checkIn, account.appearMode, at)) count++;
    }
    return count;
  }

  function forget(person) {
    setCheckIn(person, null);
    roster.hide(person);
    rooms.leave(person);
    takeOutOfCamp(person);
    byId.delete(person.id);
    watched.delete(person);
  }

  function expireCheckIns() {
    const at = now();
    // The second case is a clock that was set back.
    if (at > horizon || at < horizon - LOOK_AHEAD) {
      horizon = at + LOOK_AHEAD;
      watched = new Set([...byId.values()].filter(mayChangeSoon));
    }
    for (const person of watched) {
      const { checkIn, sockets } = person;
      if (checkIn?.expiresAt > at) {
        if (checkIn.turns || checkIn.focusEndsAt <= at) roster.update(person);
        continue;
      }
      // A check-in to leave is kept a while, to outrank older ones from other servers.
      if (checkIn?.checkedInAt + FRESH_FOR > at) roster.update(person);
      else if (checkIn) setCheckIn(person, null);
      else if (sockets.size === 0 && !person.room?.traces.has(person.id))
        forget(person);
    }
  }

  /** Lets go of the camps in which nobody is ours. Their members are read again for the next to come. */
  function forgetDesertedCamps() {
    for (const room of rooms.byCampId.values()) {
      if (room.unsavedIds.size > 0 || [...room.people].some(isOurs)) continue;
      room.people.forEach(rooms.leave);
    }
  }

  return {
    byId,
    meet,
    setCheckIn,
    setAccount,
    countWorking,
    forget,
    expireCheckIns,
    forgetDesertedCamps,
  };
}
