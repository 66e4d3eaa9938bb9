// The account's sessions that were last heard of running on another device.
import memoizeOne from "memoize-one";

import { newId } from "../../device/ids";
import { isFinished, withFinish } from "../../rules/sessions/session";
import { countsFor, OPEN_SHELF } from "../../rules/storage/sessionShelves";
import { currentSession, finishAt } from "../timer/timerStore";
import { saveSessions, useHistoryStore } from "./historyStore";
import { selectLatestVersion } from "./recordsStore";

const openByShelf = new WeakMap();

// Start changes only the open shelf, so the months aren't sifted again for it.
function openOn(shelf) {
  if (!openByShelf.has(shelf))
    openByShelf.set(
      shelf,
      shelf.filter((session) => !isFinished(session)),
    );
  return openByShelf.get(shelf);
}

/** Those among the shelves in memory. */
export const openElsewhere = memoizeOne((shelves, accountId) =>
  Object.entries(shelves)
    .flatMap(([name, shelf]) => (name === OPEN_SHELF ? [] : openOn(shelf)))
    .filter((session) => countsFor(session, accountId)),
);

/** Finishes an open session, whichever device runs it. */
export function finishAnywhere(session, endAt) {
  if (session.id === currentSession()?.id) return finishAt(endAt);
  const latest = selectLatestVersion(useHistoryStore.getState(), session);
  if (!isFinished(latest)) saveSessions([withFinish(latest, endAt, newId)]);
}
