// Sessions are kept on shelves: "open" for the ones on this phone's dial, and
// one per UTC month of starting ("2027-01") for all others.
import {
  firstStartOf,
  isFinished,
  lastTap,
  LONGEST_MOVE,
  startOf,
} from "../sessions/session.js";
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

/** The months that may hold some version of these sessions, since an edit can move a start. */
export function monthsHolding(sessions) {
  const months = new Set();
  for (const session of sessions) {
    const first = firstStartOf(session);
    months.add(monthOf(session));
    months.add(monthAt(first - LONGEST_MOVE));
    months.add(monthAt(first + LONGEST_MOVE));
  }
  return [...months];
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
 * Merges sessions into shelves, which must include the `monthsHolding` them.
 * Gives the shelves that `changed` and the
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
    const months = monthsHolding([incoming]);
    const running = shelf(OPEN_SHELF).get(id);
    const filed = months
      .flatMap((name) => shelf(name).get(id) ?? [])
      .reduce((one, other) => mergeVersions(one, other), undefined);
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
    // Filing it under a month that wasn't read would overwrite that month.
    const month = monthOf(
      months.includes(monthOf(session)) ? session : incoming,
    );
    const home = isOpen ? OPEN_SHELF : month;
    shelf(home).set(id, session);
    changedNames.add(home);
    for (const name of [OPEN_SHELF, ...months])
      if (name !== home && shelf(name).delete(id)) changedNames.add(name);
    return session;
  });

  const changed = {};
  for (const name of changedNames) changed[name] = [...shelf(name).values()];
  return { changed, merged };
}
