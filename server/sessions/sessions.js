// Each change to an account's sessions takes its next version number, under the
// account's lock. So versions commit in order, and a cursor can't skip one.
import { startsTouching } from "../../rules/records/days.js";
import { startOf } from "../../rules/sessions/session.js";
import { countRows } from "../database/queries.js";

// More than fit in a day at one a minute, so that only a flood is cut short.
const MOST_SESSIONS_A_DAY = 3000;

function selectOwn(db, userId) {
  return db.selectFrom("sessions").where("userId", "=", userId);
}

async function read(query) {
  const rows = await query.select(["version", "content"]).execute();
  return rows.map(({ version, content }) => ({
    ...JSON.parse(content),
    version,
  }));
}

export function findSessions(db, userId, ids) {
  return ids.length ? read(selectOwn(db, userId).where("id", "in", ids)) : [];
}

/** The sessions that may have minutes on a date. */
export function findSessionsTouching(db, userId, date) {
  const { from, to } = startsTouching(date);
  return read(
    selectOwn(db, userId)
      .where("startedAt", ">=", from)
      .where("startedAt", "<", to)
      .orderBy("startedAt", "desc")
      .limit(MOST_SESSIONS_A_DAY),
  );
}

export async function findNewestSession(db, userId) {
  const [newest] = await read(
    selectOwn(db, userId).orderBy("startedAt", "desc").limit(1),
  );
  return newest;
}

export function findChangesAfter(db, userId, version, limit) {
  return read(
    selectOwn(db, userId)
      .where("version", ">", version)
      .orderBy("version")
      .limit(limit),
  );
}

export function countChangesAfter(db, userId, version) {
  return countRows(selectOwn(db, userId).where("version", ">", version));
}

/** Stores sessions, each of which has its new `version`. */
export function storeSessions(trx, sessions) {
  const rows = sessions.map(({ version, ...session }) => ({
    userId: session.userId,
    id: session.id,
    version,
    startedAt: startOf(session),
    content: JSON.stringify(session),
  }));
  return trx
    .insertInto("sessions")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["userId", "id"]).doUpdateSet(({ ref }) => ({
        version: ref("excluded.version"),
        startedAt: ref("excluded.startedAt"),
        content: ref("excluded.content"),
      })),
    )
    .execute();
}
