import {
  cursorAt,
  readUpload,
  versionOfCursor,
} from "../../rules/sessions/sessionSync.js";
import { mergeUpload, takePage } from "../../rules/sessions/syncAnswer.js";
import { lockUser, updateUser } from "../accounts/users.js";
import { findNextGap, storeGap } from "./gaps.js";
import {
  countChangesAfter,
  findChangesAfter,
  findNewestSession,
  findSessions,
  storeSessions,
} from "./sessions.js";
import { giveWay, inSlices } from "./slices.js";
import { writeReply } from "./writeReply.js";

// How long they are isn't known until they are read.
const SESSIONS_READ_AT_ONCE = 20;

async function storeUpload(trx, userId, uploaded, now) {
  const tally = await lockUser(trx, userId);
  const ids = uploaded.map(({ id }) => id);
  const held = await findSessions(trx, userId, ids);
  const upload = mergeUpload(uploaded, { held, tally, now });
  if (upload.changed.length > 0) {
    await storeSessions(trx, upload.changed);
    await storeGap(trx, userId, upload.gap);
    await updateUser(trx, userId, upload.tally);
  }
  return upload;
}

async function announceUpload({ db, user, live }, changed) {
  const userId = user.id;
  if (live.isHolding(userId)) {
    const newest = await findNewestSession(db, userId);
    if (changed.some(({ id }) => id === newest?.id))
      live.noteSyncedSession(userId, newest);
  }
  const cursor = cursorAt(
    userId,
    Math.max(...changed.map(({ version }) => version)),
  );
  await live.announce({ kind: "sessions", userId, cursor });
}

// Each slice is stored by itself. After a failure the phone sends them all again, which changes nothing twice.
async function upload(call) {
  const { user, body, write } = call;
  const [userId, now] = [user.id, call.now()];
  const [merged, changed, rejected] = [[], [], []];
  try {
    for await (const slice of inSlices(body.sessions)) {
      const { accepted, rejected: unreadable } = readUpload(slice, {
        userId,
        now,
      });
      rejected.push(...unreadable);
      if (accepted.length === 0) continue;
      const stored = await write((trx) =>
        storeUpload(trx, userId, accepted, now),
      );
      merged.push(...stored.merged);
      changed.push(...stored.changed);
      rejected.push(...stored.turnedAway);
    }
  } finally {
    if (changed.length > 0) await announceUpload(call, changed);
  }
  return { merged, rejected };
}

async function download(db, userId, { after, merged, limit }) {
  const changes = [];
  for (;;) {
    const last = changes.at(-1)?.version ?? after;
    const more = await findChangesAfter(
      db,
      userId,
      last,
      SESSIONS_READ_AT_ONCE,
    );
    changes.push(...more);
    const { page, version } = takePage(changes, { after, merged, limit });
    if (page.length < changes.length)
      return {
        page,
        version,
        remaining: await countChangesAfter(db, userId, version),
      };
    if (more.length < SESSIONS_READ_AT_ONCE)
      return { page, version, remaining: 0 };
    await giveWay();
  }
}

async function sync(call) {
  const { db, user, body, now } = call;
  const { merged, rejected } = await upload(call);
  const after = versionOfCursor(user.id, body.cursor);
  return writeReply(user, {
    after,
    merged,
    rejected,
    nextGap: await findNextGap(db, user.id, after),
    ...(await download(db, user.id, { after, merged, limit: body.limit })),
    now: now(),
  });
}

export const syncRoutes = { "POST /sessions/sync": sync };
