import {
  cursorAt,
  readUpload,
  versionOfCursor,
} from "../../rules/sessions/sessionSync.js";
import {
  mergeUpload,
  syncReply,
  takePage,
} from "../../rules/sessions/syncAnswer.js";
import { lockUser, updateUser } from "../accounts/users.js";
import { findNextGap, storeGap } from "./gaps.js";
import {
  countChangesAfter,
  findChangesAfter,
  findNewestSession,
  findSessions,
  storeSessions,
} from "./sessions.js";

const NO_UPLOAD = { merged: [], changed: [], turnedAway: [] };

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

async function announceUpload({ db, user, live }, { changed, tally }) {
  const userId = user.id;
  if (live.isHolding(userId)) {
    const newest = await findNewestSession(db, userId);
    if (changed.some(({ id }) => id === newest?.id))
      live.noteSyncedSession(userId, newest);
  }
  const cursor = cursorAt(userId, tally.sessionVersion);
  await live.announce({ kind: "sessions", userId, cursor });
}

async function download(db, userId, { after, merged, limit }) {
  const most = limit + merged.length;
  const changes = await findChangesAfter(db, userId, after, most);
  const { page, version } = takePage(changes, { after, merged, limit });
  const isWhole = page.length === changes.length && changes.length < most;
  const remaining = isWhole ? 0 : await countChangesAfter(db, userId, version);
  return { page, version, remaining };
}

async function sync(call) {
  const { db, user, body, write, now } = call;
  const userId = user.id;
  const { accepted, rejected } = readUpload(body.sessions, {
    userId,
    now: now(),
  });
  const upload = accepted.length
    ? await write((trx) => storeUpload(trx, userId, accepted, now()))
    : NO_UPLOAD;
  if (upload.changed.length > 0) await announceUpload(call, upload);

  const { merged, turnedAway } = upload;
  const after = versionOfCursor(userId, body.cursor);
  return syncReply(user, {
    now: now(),
    after,
    nextGap: await findNextGap(db, userId, after),
    merged,
    rejected: [...rejected, ...turnedAway],
    ...(await download(db, userId, { after, merged, limit: body.limit })),
  });
}

export const syncRoutes = { "POST /sessions/sync": sync };
