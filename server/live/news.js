// When rooms are told of their changes. After a restart everyone arrives at once, and telling
// whole camps of each handful would hold up those still to come. So the more
// arrivals there lately were, the longer the next ones are gathered.
import { SECOND } from "../../rules/time/units.js";
import { watchRush } from "./rush.js";

const GATHER_FOR = 150;

/** Calls `tell(room)` a moment after `note(room)`, unless `forget(room)` comes first. */
export function createNews(tell) {
  const changes = { rooms: new Set(), timer: null };
  const arrivals = { rooms: new Set(), timer: null };
  const noteArrival = watchRush({ each: 15, longest: 4 * SECOND });

  function gather(pile, room, wait) {
    pile.rooms.add(room);
    pile.timer ??= setTimeout(() => {
      pile.timer = null;
      pile.rooms.forEach((one) => tell(one));
    }, wait).unref();
  }

  function note(room, { isArrival }) {
    if (!isArrival) return gather(changes, room, GATHER_FOR);
    gather(arrivals, room, Math.max(GATHER_FOR, noteArrival()));
  }

  function forget(room) {
    changes.rooms.delete(room);
    arrivals.rooms.delete(room);
  }

  return { note, forget };
}
