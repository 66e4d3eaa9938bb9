import { cursorAt, versionOfCursor } from "../../rules/sessions/sessionSync.js";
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
import { giveWay, oneByOne } from "./slices.js";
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
async function upload(call, slices, { userId, now }) {
  const { write } = call;
  const [merged, changed, turnedAway] = [[], [], []];
  try {
    for await (const accepted of oneByOne(slices)) {
      const stored = await write((trx) =>
        storeUpload(trx, userId, accepted, now),
      );
      merged.push(...stored.merged);
      changed.push(...stored.changed);
      turnedAway.push(...stored.turnedAway);
    }
  } finally {
    if (changed.length > 0) await announceUpload(call, changed);
  }
  return { merged, turnedAway };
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
  const { db, user, body, uploads, now } = call;
  const uploader = { userId: user.id, now: now() };
  const { slices, rejected, cursor, limit } = await uploads.read(
    body,
    uploader,
  );
  const { merged, turnedAway } = await upload(call, slices, uploader);
  const after = versionOfCursor(user.id, cursor);
  return writeReply(user, {
    after,
    merged,
    rejected: [...rejected, ...turnedAway],
    nextGap: await findNextGap(db, user.id, after),
    ...(await download(db, user.id, { after, merged, limit })),
    now: now(),
  });
}

export const syncRoutes = { "POST /sessions/sync": sync };
