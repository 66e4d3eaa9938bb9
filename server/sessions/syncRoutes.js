import { toExchangedSession } from "../../rules/sessions/sessionExchange.js";
import {
  isSameVersion,
  mergeVersions,
} from "../../rules/sessions/sessionMerge.js";
import {
  cursorAt,
  MOST_SESSIONS_PER_ACCOUNT,
  readUpload,
  rejection,
  SYNC_PAGE,
  takeBatch,
  versionOfCursor,
} from "../../rules/sessions/sessionSync.js";
import { lockUser, updateUser } from "../accounts/users.js";
import {
  countChangesAfter,
  findChangesAfter,
  findNewestSession,
  findSessions,
  storeSessions,
} from "./sessions.js";

const VERSIONS_PER_MILLISECOND = 1000;

const byId = (sessions) =>
  new Map(sessions.map((session) => [session.id, session]));

async function mergeUpload(trx, userId, uploaded, now) {
  const user = await lockUser(trx, userId);
  const merged = byId(
    await findSessions(
      trx,
      userId,
      uploaded.map(({ id }) => id),
    ),
  );
  const changed = new Map();
  const turnedAway = [];
  let { sessionCount } = user;
  // Versions keep up with the clock, so that once the database is restored from
  // a backup, new ones still come after the cursors that phones hold.
  let version = Math.max(user.sessionVersion, now * VERSIONS_PER_MILLISECOND);

  for (const incoming of uploaded) {
    const held = merged.get(incoming.id);
    if (!held && sessionCount >= MOST_SESSIONS_PER_ACCOUNT) {
      turnedAway.push(rejection(incoming.id, "too_many_sessions"));
      continue;
    }
    const winner = mergeVersions(held, incoming);
    if (held && isSameVersion(held, winner)) continue;
    if (!held) sessionCount++;
    const session = { ...winner, syncedAt: now, version: ++version };
    merged.set(session.id, session);
    changed.set(session.id, session);
  }

  if (changed.size > 0) {
    await storeSessions(trx, [...changed.values()]);
    await updateUser(trx, userId, { sessionCount, sessionVersion: version });
  }
  return { merged, changed, turnedAway };
}

/** The next page of changes. The upload goes back anyway, so it takes up no room. */
async function download(db, userId, after, merged) {
  const limit = SYNC_PAGE.sessions + merged.size;
  const changes = await findChangesAfter(db, userId, after, limit);
  const others = changes.filter(({ id }) => !merged.has(id));
  const firstLeftOut = others[takeBatch(others, SYNC_PAGE).length];
  const page = firstLeftOut
    ? changes.slice(0, changes.indexOf(firstLeftOut))
    : changes;
  const version = page.at(-1)?.version ?? after;
  const isWhole = !firstLeftOut && changes.length < limit;
  return {
    page,
    version,
    remaining: isWhole ? 0 : await countChangesAfter(db, userId, version),
  };
}

async function sync({ db, user, body, write, live, now }) {
  const userId = user.id;
  const { accepted, rejected } = readUpload(body.sessions, {
    userId,
    now: now(),
  });
  const { merged, changed, turnedAway } = accepted.length
    ? await write((trx) => mergeUpload(trx, userId, accepted, now()))
    : { merged: new Map(), changed: new Map(), turnedAway: [] };
  if (changed.size > 0 && live.isHolding(userId)) {
    const newest = await findNewestSession(db, userId);
    if (changed.has(newest?.id)) live.noteSyncedSession(userId, newest);
  }
  if (changed.size > 0) {
    const newest = Math.max(
      ...[...changed.values()].map(({ version }) => version),
    );
    await live.announce({
      synced: { userId, cursor: cursorAt(userId, newest) },
    });
  }
  const after = versionOfCursor(userId, body.cursor);
  const { page, version, remaining } = await download(
    db,
    userId,
    after,
    merged,
  );
  return {
    sessions: [...byId([...merged.values(), ...page]).values()].map(
      toExchangedSession,
    ),
    cursor: cursorAt(userId, version),
    rejected: [...rejected, ...turnedAway],
    hasMore: remaining > 0,
    remaining,
    // Only a database restored from a backup can be behind a cursor that it gave out.
    hasLostSessions: after > user.sessionVersion,
  };
}

export const syncRoutes = { "POST /sessions/sync": sync };
