// How a server answers a sync. Each change to an account's sessions takes its
// next version number, and a phone's cursor is the last one that it has seen.
import { withEchoedSubjectRedated } from "../subjects/subject.js";
import { toIsoTime } from "../time/units.js";
import { isFinished } from "./session.js";
import { toExchangedSession } from "./sessionExchange.js";
import { isSameVersion, mergeVersions } from "./sessionMerge.js";
import {
  cursorAt,
  MOST_SESSION_BYTES_PER_ACCOUNT,
  MOST_SESSIONS_PER_ACCOUNT,
  rejection,
  takeBatch,
} from "./sessionSync.js";
import { isLostVersion } from "./versionGaps.js";

const VERSIONS_PER_MILLISECOND = 1000;

const byId = (sessions) =>
  new Map(sessions.map((session) => [session.id, session]));

function bytesOf(session) {
  if (!session) return 0;
  const stored = JSON.stringify({ ...session, version: undefined });
  return new TextEncoder().encode(stored).length;
}

// What makes a session large. Finishing, trimming or deleting one adds nothing to it.
function lengthOf({ events, trimmedBreaks }) {
  const unfinished = events.filter(({ kind }) => kind !== "finish");
  return unfinished.length + (trimmedBreaks?.length ?? 0);
}

/** Whether an account may take a change, given its `tally` with that change in it. */
function hasRoom(tally, before, session) {
  const fits = tally.sessionBytes <= MOST_SESSION_BYTES_PER_ACCOUNT;
  return before
    ? fits || lengthOf(session) <= lengthOf(before)
    : fits && tally.sessionCount <= MOST_SESSIONS_PER_ACCOUNT;
}

/**
 * Merges an upload into the `held` sessions with the same ids. Gives the upload
 * as `merged`, the sessions to store as `changed`, the rejections `turnedAway`,
 * the `gap` in versions before the first change, and the account's new `tally`:
 * { sessionCount, sessionBytes, sessionVersion }.
 */
export function mergeUpload(uploaded, { held, tally, now }) {
  const merged = byId(held);
  const changed = new Map();
  const turnedAway = [];
  const { sessionCount, sessionBytes, sessionVersion } = tally;
  // Versions keep up with the clock, so that once the database is restored from
  // a backup, new ones still come after the cursors that phones hold.
  const start = Math.max(sessionVersion, now * VERSIONS_PER_MILLISECOND);
  let total = { sessionCount, sessionBytes, sessionVersion: start };

  for (const incoming of uploaded) {
    const before = merged.get(incoming.id);
    const winner = mergeVersions(
      before,
      withEchoedSubjectRedated(before, incoming),
    );
    // A restored database may get a session back from an older app first.
    const gainsOrigin = winner.origin && !before?.origin;
    if (before && isSameVersion(before, winner) && !gainsOrigin) continue;
    const version = total.sessionVersion + 1;
    const session = { ...winner, syncedAt: now, version };
    const next = {
      sessionCount: total.sessionCount + Number(!before),
      sessionBytes: total.sessionBytes + bytesOf(session) - bytesOf(before),
      sessionVersion: version,
    };
    if (!hasRoom(next, before, session)) {
      turnedAway.push(rejection(incoming.id, "too_many_sessions"));
      continue;
    }
    total = next;
    merged.set(session.id, session);
    changed.set(session.id, session);
  }

  const refused = byId(turnedAway);
  return {
    merged: [...merged.values()].filter(({ id }) => !refused.has(id)),
    changed: [...changed.values()],
    turnedAway,
    gap: { afterVersion: sessionVersion, beforeVersion: start + 1 },
    tally: total,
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

/** The sessions of a reply, once each: the `merged` upload, then the `page`. */
export function sessionsToSend({ merged, page }) {
  return [...byId([...merged, ...page]).values()];
}

/** A held session as a reply carries it. */
export function toDownload(session, now) {
  const sent = toExchangedSession(session);
  if (isFinished(session) || session.clockAhead === undefined) return sent;
  return { ...sent, clockTime: toIsoTime(now + session.clockAhead) };
}

/**
 * A reply but for its sessions. `account` is { id, sessionVersion } as before the upload,
 * and `nextGap` its first gap to end past the version `after`.
 */
export function syncSummary(
  account,
  { after, nextGap, rejected, version, remaining },
) {
  return {
    cursor: cursorAt(account.id, version),
    rejected,
    hasMore: remaining > 0,
    remaining,
    hasLostSessions: isLostVersion(after, { ...account, nextGap }),
  };
}

/** The whole reply to a sync. */
export function syncReply(account, answer) {
  return {
    sessions: sessionsToSend(answer).map((session) =>
      toDownload(session, answer.now),
    ),
    ...syncSummary(account, answer),
  };
}
