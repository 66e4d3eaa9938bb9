// Sessions are kept on shelves: "open" for the ones on this phone's dial, and
// one per UTC month of starting ("2027-01") for all others.
import { isFinished, lastTap, startOf } from "../sessions/session.js";
import { mergeVersions } from "../sessions/sessionMerge.js";
import { withHeardMark } from "../sessions/watching.js";
import { dateAt } from "../time/calendar.js";

export const OPEN_SHELF = "open";

/** The month whose shelf holds sessions that start at an instant. */
export function monthAt(instant) {
  return dateAt(instant, "UTC").slice(0, 7);
}

/** The month that a session is filed under. */
export function monthOf(session) {
  return monthAt(startOf(session));
}

/** Every month from one instant to another. */
export function monthsBetween({ from, to }) {
  const months = [];
  const cursor = new Date(`${monthAt(from)}-01`);
  for (; cursor <= to; cursor.setUTCMonth(cursor.getUTCMonth() + 1)) {
    months.push(monthAt(cursor.getTime()));
  }
  return months;
}

/** Whether a session is among the records of an account, or of null when signed out. */
export function countsFor(session, accountId) {
  if (session.deletedAt) return false;
  return !accountId || !session.userId || session.userId === accountId;
}

// An open session on a month's shelf was never worked here.
function knowsTap(tapId, running, filed) {
  const held = running ?? (filed && isFinished(filed) ? filed : null);
  return held?.events.some(({ id }) => id === tapId);
}

// The dial keeps the clock that it took the session with, as each reading of it differs a little.
function withoutClock({ seenAt, clockSkew, ...session }) {
  return session;
}

/**
 * Merges sessions into shelves. Gives the shelves that `changed` and the
 * `merged` sessions. Unfinished ones come onto the dial if they `areOwn`, or
 * `areHeard` from the account, and leave it if they `areLeft` to another device.
 * A heard tap with the id `ownTapId` counts as made here.
 */
export function shelve(
  shelves,
  sessions,
  { areOwn, areHeard, areLeft, ownTapId } = {},
) {
  const contents = new Map();
  const changedNames = new Set();

  function shelf(name) {
    if (!contents.has(name)) {
      contents.set(
        name,
        new Map(shelves[name]?.map((held) => [held.id, held])),
      );
    }
    return contents.get(name);
  }

  const merged = sessions.map((incoming) => {
    const { id } = incoming;
    const month = monthOf(incoming);
    const [running, filed] = [shelf(OPEN_SHELF).get(id), shelf(month).get(id)];
    const taken = areHeard && running ? withoutClock(incoming) : incoming;
    const version = mergeVersions(running, mergeVersions(filed, taken));
    const tapId = lastTap(version).id;
    const session = withHeardMark(
      version,
      [running, filed, incoming],
      areHeard && tapId !== ownTapId && !knowsTap(tapId, running, filed),
    );
    const isOnDial = (areOwn || areHeard || running) && !areLeft;
    const isOpen = isOnDial && !isFinished(session) && !session.deletedAt;
    const [home, other] = isOpen ? [OPEN_SHELF, month] : [month, OPEN_SHELF];
    shelf(home).set(id, session);
    changedNames.add(home);
    if (shelf(other).delete(id)) changedNames.add(other);
    return session;
  });

  const changed = {};
  for (const name of changedNames) changed[name] = [...shelf(name).values()];
  return { changed, merged };
}
