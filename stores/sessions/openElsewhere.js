// The account's sessions that were last heard of running on another device,
// and the countdowns among them that this one has only presumed to reach zero.
import memoizeOne from "memoize-one";

import { newId } from "../../device/ids";
import { isFinished, withFinish } from "../../rules/sessions/session";
import { asStillOpen } from "../../rules/sessions/unheard";
import { isWatched } from "../../rules/sessions/watching";
import { countsFor, OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { currentSession, finishAt } from "../timer/timerStore";
import { saveSessions, useHistoryStore } from "./historyStore";
import { selectLatestVersion } from "./recordsStore";

const openByShelf = new WeakMap();

/** Whether no device has told of its end. */
export function mayRunOn(session) {
  return !isFinished(session) || isWatched(session);
}

// Start changes only the open shelf, so the months aren't sifted again for it.
function openOn(shelf) {
  if (!openByShelf.has(shelf))
    openByShelf.set(shelf, shelf.filter(mayRunOn).map(asStillOpen));
  return openByShelf.get(shelf);
}

/** Those among the shelves in memory. */
export const openElsewhere = memoizeOne((shelves, accountId) =>
  Object.entries(shelves)
    .flatMap(([name, shelf]) =>
      name === OPEN_SHELF ? shelf.filter(isWatched) : openOn(shelf),
    )
    .filter((session) => countsFor(session, accountId)),
);

/** Finishes an open session, whichever device runs it. */
export function finishAnywhere(session, endAt) {
  if (session.id === currentSession()?.id) return finishAt(endAt);
  const latest = selectLatestVersion(useHistoryStore.getState(), session);
  if (mayRunOn(latest)) saveSessions([withFinish(latest, endAt, newId)]);
}
