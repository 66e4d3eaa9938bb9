import { FRESH_FOR, isHeld } from "../../rules/presence/presence.js";

const NO_ONE = new Set();

/**
 * Everyone who has a socket here, or a check-in on any server. A person's
 * `account`, `card`, `blockedIds` and `room` are filled in by refreshPeople.
 */
export function createPeople({ rooms, roster, now, onHoldChanged }) {
  const byId = new Map();

  function meet(id) {
    if (!byId.has(id)) {
      byId.set(id, {
        id,
        sockets: new Set(),
        checkIn: null,
        account: null,
        card: null,
        blockedIds: NO_ONE,
        room: null,
      });
    }
    return byId.get(id);
  }

  function setCheckIn(person, checkIn) {
    if ([person.checkIn, checkIn].some((one) => one && isHeld(one)))
      onHoldChanged(person.id);
    person.checkIn = checkIn;
    roster.update(person);
  }

  function forget(person) {
    setCheckIn(person, null);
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
      if (checkIn && checkIn.checkedInAt + FRESH_FOR > at) roster.hide(person);
      else if (sockets.size === 0) forget(person);
      else if (checkIn) setCheckIn(person, null);
    }
  }

  return { byId, meet, setCheckIn, forget, expireCheckIns };
}
