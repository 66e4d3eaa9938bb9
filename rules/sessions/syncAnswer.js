// How a server answers a sync. Each change to an account's sessions takes its
// next version number, and a phone's cursor is the last one that it has seen.
import { withEchoedSubjectRedated } from "../subjects/subject.js";
import { toIsoTime } from "../time/units.js";
import { isFinished } from "./session.js";
import { toExchangedSession } from "./sessionExchange.js";
import { isSameVersion, mergeVersions } from "./sessionMerge.js";
import {
  cursorAt,
  MOST_SESSIONS_PER_ACCOUNT,
  rejection,
  takeBatch,
} from "./sessionSync.js";

const VERSIONS_PER_MILLISECOND = 1000;

const byId = (sessions) =>
  new Map(sessions.map((session) => [session.id, session]));

/**
 * Merges an upload into the `held` sessions with the same ids. Gives the upload
 * as `merged`, the sessions to store as `changed`, the rejections `turnedAway`,
 * and the account's new `tally`: { sessionCount, sessionVersion }.
 */
export function mergeUpload(uploaded, { held, tally, now }) {
  const merged = byId(held);
  const changed = new Map();
  const turnedAway = [];
  let { sessionCount, sessionVersion } = tally;

  for (const incoming of uploaded) {
    const before = merged.get(incoming.id);
    if (!before && sessionCount >= MOST_SESSIONS_PER_ACCOUNT) {
      turnedAway.push(rejection(incoming.id, "too_many_sessions"));
      continue;
    }
    const winner = mergeVersions(
      before,
      withEchoedSubjectRedated(before, incoming),
    );
    if (before && isSameVersion(before, winner)) continue;
    if (!before) sessionCount++;
    // Versions keep up with the clock, so that once the database is restored from
    // a backup, new ones still come after the cursors that phones hold.
    sessionVersion =
      Math.max(sessionVersion, now * VERSIONS_PER_MILLISECOND) + 1;
    const session = { ...winner, syncedAt: now, version: sessionVersion };
    merged.set(session.id, session);
    changed.set(session.id, session);
  }

  return {
    merged: [...merged.values()],
    changed: [...changed.values()],
    turnedAway,
    tally: { sessionCount, sessionVersion },
  };
}

/**
 * The leading `changes` that one reply downloads, and the `version` that they
 * reach. The `merged` upload goes back anyway, so it takes up no room.
 */
export function takePage(changes, { after, merged, limit }) {
  const uploaded = byId(merged);
  const others = changes.filter(({ id }) => !uploaded.has(id));
  const firstLeftOut = others[takeBatch(others, limit).length];
  const page = firstLeftOut
    ? changes.slice(0, changes.indexOf(firstLeftOut))
    : changes;
  return { page, version: page.at(-1)?.version ?? after };
}

function toDownload(session, now) {
  const sent = toExchangedSession(session);
  if (isFinished(session) || session.clockAhead === undefined) return sent;
  return { ...sent, clockTime: toIsoTime(now + session.clockAhead) };
}

/** The reply to a sync. `account` is { id, sessionVersion } as before the upload. */
export function syncReply(
  account,
  { after, merged, rejected, page, version, remaining, now },
) {
  return {
    sessions: [...byId([...merged, ...page]).values()].map((session) =>
      toDownload(session, now),
    ),
    cursor: cursorAt(account.id, version),
    rejected,
    hasMore: remaining > 0,
    remaining,
    // Only a database restored from a backup can be behind a cursor that it gave out.
    hasLostSessions: after > account.sessionVersion,
  };
}
