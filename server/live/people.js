import { FRESH_FOR, isHeld } from "../../rules/presence/presence.js";
import { NEVER_SEEN } from "../../rules/presence/traces.js";

const NO_ONE = new Set();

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
    }
    return byId.get(id);
  }

  function setCheckIn(person, checkIn, isFromPeer = person.isFromPeer) {
    if (
      !isFromPeer &&
      [person.checkIn, checkIn].some((one) => one && isHeld(one))
    )
      onHoldChanged(person.id);
    person.checkIn = checkIn;
    person.isFromPeer = isFromPeer;
    roster.update(person);
  }

  function forget(person) {
    setCheckIn(person, null);
    roster.hide(person);
    rooms.leave(person);
    byId.delete(person.id);
  }

  function expireCheckIns() {
    const at = now();
    for (const person of byId.values()) {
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
    forget,
    expireCheckIns,
    forgetDesertedCamps,
  };
}
